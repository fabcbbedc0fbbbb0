//! The client of a gorush relay, which must run with `core.sync: true` to report failures.

use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use reqwest::Client;
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;
use uuid::Uuid;

use super::{PushGateway, PushMessage, PushReceipt};
use crate::domain::notifications::{PushDevice, PushPlatform};

const IOS_PLATFORM_CODE: u8 = 1;
const ANDROID_PLATFORM_CODE: u8 = 2;
const UNREGISTERED_TOKEN_ERRORS: [&str; 3] = [
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found.",
];

pub struct GorushGateway {
    http_client: Client,
    push_url: String,
    application_id: String,
}

#[derive(Deserialize)]
struct RelayResponse {
    counts: usize,
    /// One entry for each failed notification.
    logs: Vec<RelayFailure>,
}

#[derive(Deserialize)]
struct RelayFailure {
    notif_id: Option<String>,
    token: Option<String>,
    error: String,
}

impl GorushGateway {
    pub fn new(relay_url: &Url, application_id: &str, timeout: Duration) -> anyhow::Result<Self> {
        Ok(Self {
            http_client: Client::builder().no_proxy().timeout(timeout).build()?,
            push_url: format!("{}/api/push", relay_url.as_str().trim_end_matches('/')),
            application_id: application_id.to_owned(),
        })
    }

    fn build_notification(&self, message: &PushMessage, device_index: usize) -> Value {
        let device = &message.devices[device_index];
        let mut notification = json!({
            "notif_id": device_index.to_string(),
            "tokens": [device.token],
            "priority": "high",
            "title": message.title,
            "message": message.body,
            // expo-notifications exposes only `data.body` to the app.
            "data": { "body": {
                "recipientId": message.recipient_id,
                "event": message.event,
                "payload": message.payload,
            } },
        });
        match device.platform {
            PushPlatform::Ios => {
                notification["platform"] = json!(IOS_PLATFORM_CODE);
                notification["topic"] = json!(self.application_id);
                notification["push_type"] = json!("alert");
                notification["sound"] = json!("default");
            }
            // A `topic` would publish the message to an FCM topic.
            PushPlatform::Android => notification["platform"] = json!(ANDROID_PLATFORM_CODE),
        }
        notification
    }

    async fn post_notifications(&self, notifications: &[Value]) -> reqwest::Result<RelayResponse> {
        let body = json!({ "notifications": notifications });
        let response = self
            .http_client
            .post(&self.push_url)
            .json(&body)
            .send()
            .await?;
        response.error_for_status()?.json().await
    }
}

#[async_trait]
impl PushGateway for GorushGateway {
    /// gorush keeps no registry: each request carries its tokens.
    async fn register(&self, _recipient_id: Uuid, _device: &PushDevice) -> anyhow::Result<()> {
        Ok(())
    }

    async fn send(&self, message: &PushMessage) -> anyhow::Result<PushReceipt> {
        let device_count = message.devices.len();
        let notifications: Vec<_> = (0..device_count)
            .map(|device_index| self.build_notification(message, device_index))
            .collect();
        let RelayResponse { counts, logs } = self
            .post_notifications(&notifications)
            .await
            .map_err(reqwest::Error::without_url)
            .context("push relay request failed")?;
        ensure!(
            counts == device_count,
            "push relay processed {counts} of {device_count} notifications"
        );
        for failure in &logs {
            tracing::warn!(
                error = failure.error,
                "push service rejected a notification"
            );
        }
        Ok(PushReceipt {
            accepted_count: device_count.saturating_sub(logs.len()),
            unregistered_tokens: logs
                .iter()
                .filter(|failure| UNREGISTERED_TOKEN_ERRORS.contains(&failure.error.as_str()))
                .filter_map(|failure| failure.find_device(&message.devices))
                .map(|device| device.token.clone())
                .collect(),
        })
    }
}

impl RelayFailure {
    /// Prefers `notif_id`, because the relay masks `token` by default.
    fn find_device<'a>(&self, devices: &'a [PushDevice]) -> Option<&'a PushDevice> {
        match &self.notif_id {
            Some(device_index) => devices.get(device_index.parse::<usize>().ok()?),
            None => devices
                .iter()
                .find(|device| Some(&device.token) == self.token.as_ref()),
        }
    }
}
