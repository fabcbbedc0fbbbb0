pub mod claim_kit;
mod lists;
mod writes;

use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::photos::{Photo, list_photos};
use crate::domain::{
    enums::{GuestCaused, ReportSeverity, ReportStatus, ReportType},
    language::Language,
};

pub use lists::{ReportFilter, list_cleaning_reports, list_reports, list_unresolved_reports};
pub use writes::{
    NewReport, ReportChanges, find_area_name, insert_report, mark_report_alert_read, update_report,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub id: Uuid,
    pub cleaning_id: Uuid,
    pub checkout_at: Timestamp,
    pub house_id: Uuid,
    pub house_name: String,
    pub timezone: String,
    pub cleaner_id: Uuid,
    pub cleaner_name: String,
    #[serde(rename = "type")]
    pub report_type: ReportType,
    pub area_id: Option<Uuid>,
    /// The area's name when the report arrived. Null for a location outside the checklist.
    pub area: Option<String>,
    pub severity: ReportSeverity,
    pub guest_caused: GuestCaused,
    /// Its first line is the report's title.
    pub description: String,
    /// The AI-written summary that the cleaner confirmed.
    pub summary: Option<String>,
    pub status: ReportStatus,
    pub read_at: Option<Timestamp>,
    /// The phone's time, but never later than the report's arrival.
    pub created_at: Timestamp,
    pub photos: Vec<Photo>,
    #[serde(skip)]
    cleaner_language: Language,
    #[serde(skip)]
    owner_language: Language,
}

impl Report {
    /// The translatable texts, each with its author's language.
    pub fn list_source_texts(&self) -> impl Iterator<Item = (&str, Language)> {
        [
            (Some(self.description.as_str()), self.cleaner_language),
            (self.summary.as_deref(), self.cleaner_language),
            (self.area.as_deref(), self.owner_language),
        ]
        .into_iter()
        .filter_map(|(text, language)| Some((text?, language)))
    }
}

pub async fn find_report(
    pool: &PgPool,
    owner_id: Uuid,
    report_id: Uuid,
) -> sqlx::Result<Option<Report>> {
    Ok(load_reports(pool, owner_id, &[report_id]).await?.pop())
}

/// The reports with their photos, newest first.
async fn load_reports(
    pool: &PgPool,
    owner_id: Uuid,
    report_ids: &[Uuid],
) -> sqlx::Result<Vec<Report>> {
    if report_ids.is_empty() {
        return Ok(Vec::new());
    }
    let mut reports = sqlx::query!(
        "SELECT reports.id, cleaning_id, checkout_at, reports.house_id, houses.name AS house_name,
                timezone, reports.cleaner_id, cleaners.display_name AS cleaner_name, report_type,
                area_id, area_name, severity, guest_caused, description, summary, reports.status,
                read_at, reports.created_at, reports.language, owners.language AS owner_language
         FROM reports
         JOIN cleanings ON cleanings.id = reports.cleaning_id
         JOIN houses ON houses.id = reports.house_id
         JOIN cleaners ON cleaners.id = reports.cleaner_id
         JOIN owners ON owners.id = reports.owner_id
         WHERE reports.owner_id = $1 AND reports.id = ANY($2)
         ORDER BY reports.created_at DESC, reports.sequence_number DESC",
        owner_id,
        report_ids,
    )
    .map(|row| Report {
        id: row.id,
        cleaning_id: row.cleaning_id,
        checkout_at: row.checkout_at,
        house_id: row.house_id,
        house_name: row.house_name,
        timezone: row.timezone,
        cleaner_id: row.cleaner_id,
        cleaner_name: row.cleaner_name,
        report_type: row.report_type,
        area_id: row.area_id,
        area: row.area_name,
        severity: row.severity,
        guest_caused: row.guest_caused,
        description: row.description,
        summary: row.summary,
        status: row.status,
        read_at: row.read_at,
        created_at: row.created_at,
        photos: Vec::new(),
        cleaner_language: row.language,
        owner_language: row.owner_language,
    })
    .fetch_all(pool)
    .await?;

    let cleaning_ids: Vec<_> = reports.iter().map(|report| report.cleaning_id).collect();
    let mut photos = list_photos(pool, owner_id, &cleaning_ids).await?;
    for report in &mut reports {
        let is_evidence = |photo: &mut Photo| {
            photo.cleaning_id == report.cleaning_id && photo.report_id == Some(report.id)
        };
        report.photos = photos.extract_if(.., is_evidence).collect();
    }
    Ok(reports)
}
