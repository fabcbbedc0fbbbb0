use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::fields::trim_text;
use crate::domain::{
    enums::NotificationEvent,
    notifications::{NotificationPayload, PushPlatform},
};

const MAX_PUSH_TOKEN_LENGTH: u64 = 4_096;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub event: NotificationEvent,
    pub payload: NotificationPayload,
    /// In the caller's language, as is `body`.
    pub title: String,
    pub body: String,
    pub created_at: Timestamp,
    pub read_at: Option<Timestamp>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ReadNotificationsRequest {
    /// When absent, all of the caller's notifications.
    pub ids: Option<Vec<Uuid>>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PushTokenRequest {
    /// The APNs or FCM device token.
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_PUSH_TOKEN_LENGTH))]
    pub token: String,
    pub platform: PushPlatform,
}
