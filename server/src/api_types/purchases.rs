use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::fields::trim_text;
use crate::{
    domain::{
        enums::PurchaseStatus,
        limits::{MAX_AMOUNT_CENTS, MAX_TEXT_LENGTH},
        translations::TranslationMap,
    },
    models::purchases::Purchase,
};

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreatePurchaseRequest {
    pub id: Uuid,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_TEXT_LENGTH))]
    pub description: String,
    /// In the owner's currency.
    #[validate(range(min = 1, max = MAX_AMOUNT_CENTS))]
    pub amount_cents: i64,
    /// The receipt photos, whose bytes may arrive before or after the purchase.
    #[validate(length(min = 1))]
    pub photo_ids: Vec<Uuid>,
    /// The phone's time.
    pub occurred_at: Timestamp,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ReviewPurchaseRequest {
    pub status: PurchaseStatus,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PurchaseQuery {
    pub status: Option<PurchaseStatus>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchasePage {
    pub items: Vec<Purchase>,
    pub next_cursor: Option<String>,
    pub translations: TranslationMap,
}

#[derive(Serialize, ToSchema)]
pub struct PurchaseDetail {
    #[serde(flatten)]
    pub purchase: Purchase,
    pub translations: TranslationMap,
}
