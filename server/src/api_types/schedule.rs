use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::domain::enums::ConfirmationStatus;

/// Several pages of the schedule.
const MAX_CLEANING_ID_COUNT: u64 = 2_000;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ConfirmCleaningsRequest {
    #[validate(length(min = 1, max = MAX_CLEANING_ID_COUNT))]
    pub cleaning_ids: Vec<Uuid>,
    pub status: ConfirmationAnswer,
}

/// The confirmation statuses that a cleaner can set.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ConfirmationAnswer {
    Confirmed,
    Declined,
}

impl From<ConfirmationAnswer> for ConfirmationStatus {
    fn from(answer: ConfirmationAnswer) -> Self {
        match answer {
            ConfirmationAnswer::Confirmed => Self::Confirmed,
            ConfirmationAnswer::Declined => Self::Declined,
        }
    }
}
