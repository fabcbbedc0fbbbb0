use jiff_sqlx::{Date, Timestamp};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::TimeOfDay;
use crate::domain::{
    enums::{CleaningStatus, ConfirmationStatus},
    house_overview::HouseState,
    risk::RiskReason,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HouseCard {
    pub id: Uuid,
    pub name: String,
    pub timezone: String,
    pub default_checkout: TimeOfDay,
    pub default_checkin: TimeOfDay,
    pub fee_cents: i64,
    pub default_cleaner_id: Option<Uuid>,
    pub state: HouseState,
    /// The reports that are not resolved.
    pub open_report_count: i64,
    pub connection_count: i64,
    pub failing_connection_count: i64,
    /// The house-local date.
    pub today: Date,
    pub next_cleaning: Option<NextCleaning>,
    /// Eight nights: index 0 is last night, and index 1 is tonight.
    pub occupied_nights: Vec<bool>,
    /// The uncancelled cleanings of the seven days from `today`.
    pub week_cleanings: Vec<WeekCleaning>,
    /// At most one for each cleaning, by checkout.
    pub risks: Vec<CleaningRisk>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NextCleaning {
    pub id: Uuid,
    pub checkout_at: Timestamp,
    pub next_checkin_at: Option<Timestamp>,
    pub same_day: bool,
    pub status: CleaningStatus,
    pub cleaner_id: Option<Uuid>,
    pub cleaner_name: Option<String>,
    pub confirmation_status: ConfirmationStatus,
    pub area_count: i64,
    /// The areas that have an after photo.
    pub photographed_area_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeekCleaning {
    /// From 0, which is `today`, to 6.
    pub day_index: usize,
    pub status: CleaningStatus,
    pub same_day: bool,
    /// It has a cleaner, and her link is not revoked.
    pub assigned: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CleaningRisk {
    pub cleaning_id: Uuid,
    pub reason: RiskReason,
    pub status: CleaningStatus,
    pub checkout_at: Timestamp,
    pub next_checkin_at: Option<Timestamp>,
    pub cleaner_id: Option<Uuid>,
    pub cleaner_name: Option<String>,
    /// When the cleaner's phone was last online.
    pub last_seen_at: Option<Timestamp>,
}
