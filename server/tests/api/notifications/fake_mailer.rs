#![allow(dead_code)]
use std::{
    sync::atomic::{AtomicBool, Ordering},
    time::Duration,
};

use async_trait::async_trait;
use tokio::{sync::watch, time::timeout};
use virada_server::{domain::notification_text::Email, integrations::mailer::Mailer};

const WAIT_TIMEOUT: Duration = Duration::from_secs(10);

/// Records emails in memory.
#[derive(Default)]
pub struct FakeMailer {
    emails: watch::Sender<Vec<Email>>,
    is_failing: AtomicBool,
}

impl FakeMailer {
    pub fn list_emails(&self) -> Vec<Email> {
        self.emails.borrow().clone()
    }

    /// Waits until a background task has sent at least `email_count` emails, and returns them all.
    pub async fn wait_for_emails(&self, email_count: usize) -> Vec<Email> {
        let mut receiver = self.emails.subscribe();
        let emails = receiver.wait_for(|emails| emails.len() >= email_count);
        let emails = timeout(WAIT_TIMEOUT, emails)
            .await
            .expect("emails are sent");
        emails.unwrap().clone()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_email(&self, email: &Email) -> anyhow::Result<()> {
        anyhow::ensure!(!self.is_failing.load(Ordering::SeqCst), "is_failing is set");
        self.emails.send_modify(|emails| emails.push(email.clone()));
        Ok(())
    }
}
