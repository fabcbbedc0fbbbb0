use jiff_sqlx::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::fields::trim_optional_text;
use crate::{
    domain::{
        ledger::BalanceBreakdown,
        limits::{MAX_AMOUNT_CENTS, MAX_TEXT_LENGTH},
        translations::TranslationMap,
    },
    models::ledger::LedgerEntry,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Balance {
    pub cleaner_id: Uuid,
    pub cleaner_name: String,
    pub archived: bool,
    pub currency: String,
    #[serde(flatten)]
    pub breakdown: BalanceBreakdown,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerPage {
    pub items: Vec<LedgerEntry>,
    pub next_cursor: Option<String>,
    pub translations: TranslationMap,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreatePaymentRequest {
    pub id: Uuid,
    #[validate(range(min = 1, max = MAX_AMOUNT_CENTS))]
    pub amount_cents: i64,
    pub paid_on: Date,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = MAX_TEXT_LENGTH))]
    pub note: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateExtraFeeRequest {
    pub id: Uuid,
    #[validate(range(min = 1, max = MAX_AMOUNT_CENTS))]
    pub amount_cents: i64,
    pub earned_on: Date,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = MAX_TEXT_LENGTH))]
    pub note: Option<String>,
    /// The cancelled or reassigned cleaning that the fee pays for.
    pub cleaning_id: Option<Uuid>,
}
