use std::sync::Arc;

use async_trait::async_trait;

use crate::config::Config;

#[derive(Clone, Debug)]
pub struct Email {
    pub recipient: String,
    pub subject: String,
    pub text_body: String,
    pub html_body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_email(&self, email: &Email) -> anyhow::Result<()>;
}

pub fn create_mailer(_config: &Config) -> anyhow::Result<Option<Arc<dyn Mailer>>> {
    Ok(None)
}
