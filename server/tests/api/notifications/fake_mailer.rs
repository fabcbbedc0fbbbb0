use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use virada_server::{domain::notification_text::Email, integrations::mailer::Mailer};

use crate::support::Recorder;

/// Records emails in memory.
#[derive(Default)]
pub struct FakeMailer {
    emails: Recorder<Email>,
    is_failing: AtomicBool,
}

impl FakeMailer {
    pub fn list_emails(&self) -> Vec<Email> {
        self.emails.list_items()
    }

    /// Waits until a background task has sent at least `email_count` emails, and returns them all.
    pub async fn wait_for_emails(&self, email_count: usize) -> Vec<Email> {
        self.emails.wait_for_items(email_count).await
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_email(&self, email: &Email) -> anyhow::Result<()> {
        anyhow::ensure!(!self.is_failing.load(Ordering::SeqCst), "is_failing is set");
        self.emails.record_item(email.clone());
        Ok(())
    }
}
