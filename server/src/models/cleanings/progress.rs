use jiff_sqlx::{Date, Timestamp};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::{
    enums::{CleaningStatus, ConfirmationStatus},
    risk::CleaningFacts,
};

/// What is known about a cleaning and its cleaner, for the house cards and the risk alerts.
pub struct CleaningProgress {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub house_id: Uuid,
    pub house_name: String,
    pub timezone: String,
    pub checkout_date: Date,
    pub checkout_at: Timestamp,
    pub next_checkin_at: Option<Timestamp>,
    pub same_day: bool,
    pub status: CleaningStatus,
    pub confirmation_status: ConfirmationStatus,
    pub cleaner_id: Option<Uuid>,
    pub cleaner_name: Option<String>,
    pub last_seen_at: Option<Timestamp>,
    /// It has a cleaner, and her link is not revoked.
    pub is_assigned: bool,
    /// The areas with an after photo. Counted only while the cleaning is in progress.
    pub photographed_area_count: i64,
}

impl CleaningProgress {
    pub fn to_facts(&self) -> CleaningFacts {
        CleaningFacts {
            status: self.status,
            confirmation_status: self.confirmation_status,
            is_assigned: self.is_assigned,
            checkout_date: self.checkout_date.to_jiff(),
            checkout_at: self.checkout_at.to_jiff(),
            next_checkin_at: self.next_checkin_at.map(Timestamp::to_jiff),
        }
    }
}

/// Sorted by checkout. The caller has scoped `cleaning_ids`: the risk job reads across owners.
pub async fn list_cleaning_progress(
    executor: impl PgExecutor<'_>,
    cleaning_ids: &[Uuid],
) -> sqlx::Result<Vec<CleaningProgress>> {
    sqlx::query_as!(
        CleaningProgress,
        r#"SELECT cleanings.id, cleanings.owner_id, house_id, houses.name AS house_name, timezone,
                  checkout_date, checkout_at, next_checkin_at, same_day, status,
                  confirmation_status, cleaner_id, display_name AS "cleaner_name?", last_seen_at,
                  link_revoked IS FALSE AS "is_assigned!",
                  (
                      SELECT count(DISTINCT area_id)
                      FROM photos JOIN checklist_areas AS areas ON areas.id = area_id
                      WHERE cleanings.status = 'in_progress' AND cleaning_id = cleanings.id
                          AND phase = 'after' AND NOT areas.archived
                  ) AS "photographed_area_count!"
           FROM cleanings
           JOIN houses ON houses.id = house_id
           LEFT JOIN cleaners ON cleaners.id = cleaner_id
           WHERE cleanings.id = ANY($1)
           ORDER BY checkout_at, cleanings.id"#,
        cleaning_ids,
    )
    .fetch_all(executor)
    .await
}
