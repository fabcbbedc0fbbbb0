use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::fields::trim_text;
use crate::{
    domain::{enums::SupplyState, limits::MAX_NAME_LENGTH, translations::TranslationMap},
    models::supplies::SupplyFlag,
};

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SetSupplyFlagRequest {
    /// Identifies this operation, so each flag and each unflag has a new one.
    pub id: Uuid,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub item: String,
    pub needed: bool,
    /// The phone's time.
    pub occurred_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct SupplyFlagAcknowledgement {
    /// The request's `id`.
    pub id: Uuid,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct CreateSupplyFlagRequest {
    pub id: Uuid,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub item: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct UpdateSupplyFlagRequest {
    pub state: SupplyState,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SupplyFlagPage {
    pub items: Vec<SupplyFlag>,
    /// Always null: the list is returned whole.
    pub next_cursor: Option<String>,
    pub translations: TranslationMap,
}
