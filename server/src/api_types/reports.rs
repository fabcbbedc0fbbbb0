use jiff_sqlx::{Date, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::fields::{trim_optional_text, trim_text};
use crate::{
    domain::{
        enums::{GuestCaused, ReportSeverity, ReportStatus, ReportType},
        limits::{MAX_SHORT_TEXT_LENGTH, MAX_TEXT_LENGTH},
        translations::TranslationMap,
    },
    models::{photos::Photo, reports::Report},
};

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateReportRequest {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub report_type: ReportType,
    /// Absent for a location outside the checklist.
    pub area_id: Option<Uuid>,
    pub severity: ReportSeverity,
    pub guest_caused: GuestCaused,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_TEXT_LENGTH))]
    pub description: String,
    /// The AI-written summary, if the cleaner confirmed one.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = MAX_TEXT_LENGTH))]
    pub summary: Option<String>,
    /// The evidence photos, whose bytes may arrive before or after the report.
    #[validate(length(min = 1))]
    pub photo_ids: Vec<Uuid>,
    /// The phone's time.
    pub occurred_at: Timestamp,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct UpdateReportRequest {
    pub status: Option<ReportStatus>,
    #[serde(rename = "type")]
    pub report_type: Option<ReportType>,
    /// True marks the report and its alert read.
    #[serde(default)]
    pub read: bool,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ReportQuery {
    #[serde(rename = "type")]
    pub report_type: Option<ReportType>,
    pub house_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportPage {
    pub items: Vec<Report>,
    pub next_cursor: Option<String>,
    pub translations: TranslationMap,
}

#[derive(Serialize, ToSchema)]
pub struct ReportDetail {
    #[serde(flatten)]
    pub report: Report,
    pub translations: TranslationMap,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateReportSummaryRequest {
    #[serde(rename = "type")]
    pub report_type: ReportType,
    /// The area's name as the cleaner sees it, which may be a translation.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = MAX_SHORT_TEXT_LENGTH))]
    pub area: Option<String>,
    pub severity: ReportSeverity,
    pub guest_caused: GuestCaused,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_TEXT_LENGTH))]
    pub description: String,
}

#[derive(Serialize, ToSchema)]
pub struct ReportSummary {
    /// Null when the summarizer is not configured or fails.
    pub summary: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClaimKit {
    /// Its `summary` is always null, because platforms reject AI-written evidence.
    pub report: Report,
    pub address: String,
    pub owner_name: String,
    pub checkin_date: Option<Date>,
    pub checkout_date: Date,
    pub reservation_code: Option<String>,
    pub provider_name: Option<String>,
    /// Null when the house has no earlier finished cleaning.
    pub previous_finished_at: Option<Timestamp>,
    /// The area as the guest received it. Stored photos only, the preselected ones first.
    pub before_photos: Vec<Photo>,
    /// The area as the guest left it. Stored photos only, the report's evidence first.
    pub after_photos: Vec<Photo>,
    pub preselected_photo_ids: Vec<Uuid>,
    /// Photos of either side whose bytes have not arrived.
    pub pending_photo_count: usize,
    pub translations: TranslationMap,
}
