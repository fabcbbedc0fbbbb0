use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::fields::trim_text;
use crate::{
    domain::{
        cleaning_work::checklist::{CleaningArea, CleaningReminder, CleaningTask},
        enums::{CleaningStatus, PhotoPhase},
        limits::MAX_TEXT_LENGTH,
        translations::TranslationMap,
    },
    models::{
        cleaning_work::{AssignedCleaning, detail::CleaningSource, late_work::LateWork},
        cleanings::CleaningSummary,
        photos::Photo,
        purchases::Purchase,
        reports::Report,
    },
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CleaningDetail {
    #[serde(flatten)]
    pub summary: CleaningSummary,
    /// Null for a cleaner who has no current cleaning at the house.
    pub entry_notes: Option<String>,
    /// A cleaner reads her own notes, and the owner every cleaner's.
    pub notes: String,
    pub checklist_updated_at: Timestamp,
    pub areas: Vec<CleaningArea>,
    pub reminders: Vec<CleaningReminder>,
    pub todos: Vec<CleaningTask>,
    /// Includes expected photos. A cleaner receives only her own receipts.
    pub photos: Vec<Photo>,
    pub reports: Vec<Report>,
    /// A cleaner receives only her own.
    pub purchases: Vec<Purchase>,
    pub supply_items: Vec<String>,
    /// The items of the house's open supply flags.
    pub needed_supplies: Vec<String>,
    /// For a cleaner: the house's unresolved reports from other cleanings.
    pub open_reports: Vec<Report>,
    /// For a cleaner: the after photos of the house's last finished cleaning, if not this one.
    pub previous_photos: Vec<Photo>,
    /// For the owner: the reservations that produced the cleaning.
    pub sources: Vec<CleaningSource>,
    /// A cleaner receives only her own.
    pub late_work: Vec<LateWork>,
    /// For the owner: the cleaners who have an unvoided extra fee for this cleaning.
    pub paid_cleaner_ids: Vec<Uuid>,
    pub translations: TranslationMap,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SetTickRequest {
    pub done: bool,
    /// The phone's time.
    pub occurred_at: Timestamp,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SetNotesRequest {
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(max = MAX_TEXT_LENGTH))]
    pub notes: String,
    /// The phone's time.
    pub occurred_at: Timestamp,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct FinishCleaningRequest {
    /// The phone's time.
    pub finished_at: Timestamp,
    /// The before and after photos, uploaded or not. Photos of other phases are ignored.
    #[serde(default)]
    pub photos: Vec<FinishPhoto>,
    /// As the phone fetched it. Areas added later need no after photo.
    pub checklist_updated_at: Option<Timestamp>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FinishPhoto {
    pub id: Uuid,
    pub area_id: Option<Uuid>,
    pub phase: PhotoPhase,
}

/// The cleaning after an operation from the phone's queue.
#[derive(Serialize, ToSchema)]
pub struct WorkAcknowledgement {
    pub id: Uuid,
    pub status: CleaningStatus,
}

impl From<AssignedCleaning> for WorkAcknowledgement {
    fn from(AssignedCleaning { id, status, .. }: AssignedCleaning) -> Self {
        Self { id, status }
    }
}
