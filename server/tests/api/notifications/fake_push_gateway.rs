use std::sync::Mutex;

use anyhow::bail;
use async_trait::async_trait;
use uuid::Uuid;
use virada_server::{
    domain::notifications::PushDevice,
    integrations::push_gateway::{PushGateway, PushMessage, PushReceipt},
};

use crate::support::Recorder;

#[derive(Clone, Copy, Default)]
pub enum PushBehavior {
    #[default]
    Accept,
    Fail,
    Stall,
    /// Reports the first device as unregistered and accepts the others.
    UnregisterFirstDevice,
}

#[derive(Default)]
pub struct FakePushGateway {
    pub registrations: Recorder<(Uuid, String)>,
    /// Every call of `send`, whatever its result.
    pub attempts: Recorder<PushMessage>,
    behavior: Mutex<PushBehavior>,
}

impl FakePushGateway {
    pub fn set_behavior(&self, behavior: PushBehavior) {
        *self.behavior.lock().unwrap() = behavior;
    }
}

#[async_trait]
impl PushGateway for FakePushGateway {
    async fn register(&self, recipient_id: Uuid, device: &PushDevice) -> anyhow::Result<()> {
        self.registrations
            .record_item((recipient_id, device.token.clone()));
        Ok(())
    }

    async fn send(&self, message: &PushMessage) -> anyhow::Result<PushReceipt> {
        let behavior = *self.behavior.lock().unwrap();
        self.attempts.record_item(message.clone());
        let unregistered_tokens = match behavior {
            PushBehavior::Accept => vec![],
            PushBehavior::UnregisterFirstDevice => vec![message.devices[0].token.clone()],
            PushBehavior::Fail => bail!("behavior is Fail"),
            PushBehavior::Stall => std::future::pending().await,
        };
        Ok(PushReceipt {
            accepted_count: message.devices.len() - unregistered_tokens.len(),
            unregistered_tokens,
        })
    }
}
