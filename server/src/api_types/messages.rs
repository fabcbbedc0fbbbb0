use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::fields::trim_text;
use crate::{domain::limits::MAX_TEXT_LENGTH, models::messages::Message};

#[derive(Deserialize, ToSchema, Validate)]
pub struct CreateMessageRequest {
    pub id: Uuid,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_TEXT_LENGTH))]
    pub text: String,
}

/// The conversation between an owner and one cleaner.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Thread {
    pub cleaner_id: Uuid,
    pub cleaner_name: String,
    /// The cleaner was removed, so the thread accepts no new message.
    pub archived: bool,
    pub last_message: Option<Message>,
    /// The other person's messages that the caller has not read.
    pub unread_count: i64,
}
