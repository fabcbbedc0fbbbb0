use std::{sync::Arc, time::Duration};

use anyhow::Context;
use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, MultiPart},
    transport::smtp::PoolConfig,
};
use uuid::Uuid;

use crate::{config::Config, domain::notification_text::Email};

const SEND_TIMEOUT: Duration = Duration::from_secs(15);

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_email(&self, email: &Email) -> anyhow::Result<()>;
}

pub fn create_mailer(config: &Config) -> anyhow::Result<Option<Arc<dyn Mailer>>> {
    let Some(smtp_url) = &config.smtp_url else {
        return Ok(None);
    };
    let mail_from = config
        .mail_from
        .as_deref()
        .context("SMTP_URL requires MAIL_FROM")?;
    let mailer = SmtpMailer::new(smtp_url, mail_from, SEND_TIMEOUT)?;
    Ok(Some(Arc::new(mailer)))
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    timeout: Duration,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, mail_from: &str, timeout: Duration) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("invalid SMTP_URL")?
            // A connection whose send timed out still owes a reply, so none is reused.
            .pool_config(PoolConfig::new().max_size(0))
            .build();
        Ok(Self {
            transport,
            sender: mail_from.parse().context("invalid MAIL_FROM")?,
            timeout,
        })
    }

    fn build_message(&self, email: &Email) -> anyhow::Result<Message> {
        let message_id = format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain());
        let body =
            MultiPart::alternative_plain_html(email.text_body.clone(), email.html_body.clone());
        Ok(Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(email.recipient.parse().context("invalid recipient")?)
            .subject(&email.subject)
            .multipart(body)?)
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_email(&self, email: &Email) -> anyhow::Result<()> {
        let message = self.build_message(email)?;
        // lettre's own timeout covers only the connection.
        tokio::time::timeout(self.timeout, self.transport.send(message))
            .await
            .with_context(|| format!("SMTP send timed out after {:?}", self.timeout))??;
        Ok(())
    }
}
