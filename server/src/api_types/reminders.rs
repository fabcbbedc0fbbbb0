use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::fields::trim_text;
use crate::domain::limits::MAX_TEXT_LENGTH;

#[derive(Deserialize, ToSchema, Validate)]
pub struct CreateReminderRequest {
    pub id: Uuid,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_TEXT_LENGTH))]
    pub text: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct UpdateReminderRequest {
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_TEXT_LENGTH))]
    pub text: String,
    pub active: bool,
}
