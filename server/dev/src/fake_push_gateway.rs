use std::time::Duration;

use async_trait::async_trait;
use reqwest::Client;
use serde::Serialize;
use uuid::Uuid;
use virada_server::{
    domain::notifications::PushDevice,
    integrations::push_gateway::{PushGateway, PushMessage, PushReceipt},
};

/// Forwards both calls to `dev/fakePush.js`.
pub struct FakePushGateway {
    http_client: Client,
    base_url: String,
}

impl FakePushGateway {
    pub fn new(base_url: String) -> reqwest::Result<Self> {
        let http_client = Client::builder()
            .no_proxy()
            .timeout(Duration::from_secs(5))
            .build()?;
        Ok(Self {
            http_client,
            base_url,
        })
    }

    async fn forward_call(&self, path: &str, body: &impl Serialize) -> reqwest::Result<()> {
        let request = self.http_client.post(format!("{}{path}", self.base_url));
        request.json(body).send().await?.error_for_status()?;
        Ok(())
    }
}

#[async_trait]
impl PushGateway for FakePushGateway {
    async fn register(&self, _recipient_id: Uuid, device: &PushDevice) -> anyhow::Result<()> {
        Ok(self.forward_call("/register", device).await?)
    }

    async fn send(&self, message: &PushMessage) -> anyhow::Result<PushReceipt> {
        self.forward_call("/send", message).await?;
        Ok(PushReceipt {
            accepted_count: message.devices.len(),
            unregistered_tokens: Vec::new(),
        })
    }
}
