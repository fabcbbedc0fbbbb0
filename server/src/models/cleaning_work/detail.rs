use jiff_sqlx::{Date, Timestamp};
use serde::Serialize;
use sqlx::{PgExecutor, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::{cleaning_work::checklist::ChecklistSnapshot, language::Language, session::Session},
    models::cleanings::CleaningSummary,
};

/// The parts of a cleaning's detail that one statement can read, before role-based filtering.
pub struct DetailRow {
    pub owner_language: Language,
    pub entry_notes: String,
    pub supply_items: Vec<String>,
    pub checklist_updated_at: Timestamp,
    /// `None` until Finish.
    pub frozen_checklist: Option<Json<ChecklistSnapshot>>,
    pub done_item_ids: Vec<Uuid>,
    pub paid_cleaner_ids: Vec<Uuid>,
}

/// A reservation that produced a cleaning.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CleaningSource {
    pub provider_name: String,
    pub checkin_date: Date,
    pub checkout_date: Date,
    pub reservation_code: Option<String>,
}

/// For a cleaner, `None` unless the cleaning was ever hers.
pub async fn find_detail_row(
    executor: impl PgExecutor<'_>,
    viewer: &Session,
    cleaning_id: Uuid,
) -> sqlx::Result<Option<DetailRow>> {
    sqlx::query_as!(
        DetailRow,
        r#"SELECT owners.language AS owner_language, entry_notes, supply_items,
                  checklist_updated_at,
                  (SELECT checklist FROM checklist_snapshots WHERE cleaning_id = $2)
                      AS "frozen_checklist: Json<ChecklistSnapshot>",
                  ARRAY(SELECT item_id FROM checklist_ticks WHERE cleaning_id = $2 AND done)
                      AS "done_item_ids!",
                  ARRAY(
                      SELECT cleaner_id FROM extra_fees WHERE cleaning_id = $2 AND voided_at IS NULL
                  ) AS "paid_cleaner_ids!"
           FROM cleanings
           JOIN houses ON houses.id = house_id
           JOIN owners ON owners.id = cleanings.owner_id
           WHERE owners.id = $1 AND cleanings.id = $2 AND (
               $3::uuid IS NULL
               OR $3 IN (SELECT cleaner_id FROM cleaning_assignments WHERE cleaning_id = $2)
           )"#,
        viewer.owner_id,
        cleaning_id,
        viewer.cleaner_id,
    )
    .fetch_optional(executor)
    .await
}

/// The cleaning's own reservation, even if cancelled, and the others that end on its date.
pub async fn list_sources(
    executor: impl PgExecutor<'_>,
    cleaning: &CleaningSummary,
) -> sqlx::Result<Vec<CleaningSource>> {
    sqlx::query_as!(
        CleaningSource,
        "SELECT provider_name, checkin_date, checkout_date, reservation_code
         FROM reservations JOIN calendar_connections ON calendar_connections.id = connection_id
         WHERE reservations.id = $1
            OR (reservations.house_id = $2 AND checkout_date = $3 AND NOT cancelled)
         ORDER BY ambiguous, provider_name, checkin_date",
        cleaning.reservation_id,
        cleaning.house_id,
        cleaning.checkout_date,
    )
    .fetch_all(executor)
    .await
}
