use std::sync::Arc;

use jiff::SignedDuration;
use serde_json::json;
use uuid::Uuid;
use virada_server::{
    domain::{
        enums::{DeliveryChannel, DeliveryStatus, NotificationEvent},
        notifications::{AttentionReason, NotificationBatch, NotificationPayload},
    },
    integrations::push_gateway::PushMessage,
    jobs::delivery::send_due_deliveries,
    models::notifications::insert_notifications,
};

use super::{FakeMailer, fake_push_gateway::FakePushGateway};
use crate::{
    messages::send_message,
    support::{ApiClient, Tenant, TestApp, spawn_app_with},
};

/// A server with one tenant, whose owner and cleaner have each registered a device.
pub struct DeliveryApp {
    pub server: TestApp,
    pub tenant: Tenant,
    pub gateway: Arc<FakePushGateway>,
    pub mailer: Arc<FakeMailer>,
}

pub async fn spawn_delivery_app() -> DeliveryApp {
    spawn_delivery_app_with(&[]).await
}

/// The fakes stand in for the push gateway and the mailer, unless `variables` configures them.
pub async fn spawn_delivery_app_with(variables: &[(&str, &str)]) -> DeliveryApp {
    let gateway = Arc::new(FakePushGateway::default());
    let mailer = Arc::new(FakeMailer::default());
    let server = spawn_app_with(variables, |integrations| {
        integrations.push_gateway.get_or_insert(gateway.clone());
        integrations.mailer.get_or_insert(mailer.clone());
    })
    .await;
    let tenant = server.create_tenant().await;
    register_device(&tenant.owner.api, "owner-token").await;
    register_device(&tenant.cleaner.api, "cleaner-token").await;
    DeliveryApp {
        server,
        tenant,
        gateway,
        mailer,
    }
}

pub async fn register_device(api: &ApiClient, token: &str) {
    let request = json!({ "token": token, "platform": "android" });
    api.put("/push-token", &request).await.expect_success();
}

/// A cleaning of its own house on Saturday, March 8, at 11:00 in New York.
pub fn build_cleaning_payload() -> NotificationPayload {
    NotificationPayload {
        house_id: Some(Uuid::new_v4()),
        house_name: Some("Harbor Cottage".into()),
        timezone: Some("America/New_York".into()),
        cleaning_id: Some(Uuid::new_v4()),
        checkout_at: "2031-03-08T16:00:00Z".parse().ok(),
        actor_name: Some("Ana".into()),
        ..NotificationPayload::default()
    }
}

impl DeliveryApp {
    pub async fn store_batch(&self, add_notifications: impl FnOnce(&mut NotificationBatch)) {
        let mut batch = NotificationBatch::new(self.tenant.owner.id, self.server.state.now());
        add_notifications(&mut batch);
        let mut connection = self.server.state.pool.acquire().await.unwrap();
        insert_notifications(&mut connection, &batch).await.unwrap();
    }

    /// Stores a `finished` event, which by default the owner gets by push only.
    pub async fn notify_owner(&self) {
        let payload = build_cleaning_payload();
        self.store_batch(|batch| batch.notify_owner(NotificationEvent::Finished, payload))
            .await;
    }

    /// Stores an `attention` event, which by default the owner gets by push and email.
    pub async fn alert_owner(&self) {
        let payload = build_cleaning_payload();
        self.store_batch(|batch| batch.alert_owner(AttentionReason::Declined, payload))
            .await;
    }

    pub async fn send_cleaner_message(&self, text: &str) {
        let cleaner = &self.tenant.cleaner;
        send_message(&cleaner.api, cleaner, text).await;
    }

    pub async fn run_delivery_jobs(&self) {
        for channel in [DeliveryChannel::Push, DeliveryChannel::Email] {
            send_due_deliveries(&self.server.state, channel)
                .await
                .unwrap();
        }
    }

    pub async fn run_delivery_jobs_after(&self, delay_minutes: i64) {
        self.server
            .clock
            .advance_time(SignedDuration::from_mins(delay_minutes));
        self.run_delivery_jobs().await;
    }

    pub fn list_pushes(&self) -> Vec<PushMessage> {
        self.gateway.attempts.list_items()
    }

    pub fn list_pushed_events(&self) -> Vec<NotificationEvent> {
        self.list_pushes().iter().map(|push| push.event).collect()
    }

    pub async fn list_statuses(&self, channel: DeliveryChannel) -> Vec<DeliveryStatus> {
        sqlx::query_scalar("SELECT status FROM notification_deliveries WHERE channel = $1")
            .bind(channel)
            .fetch_all(&self.server.state.pool)
            .await
            .unwrap()
    }
}
