//! What a cleaner records inside a cleaning.

pub mod checklist;
pub mod detail;
pub mod house_access;
pub mod late_work;
pub mod notes;
pub mod ticks;

use jiff_sqlx::{Date, Timestamp};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::enums::CleaningStatus;

/// A cleaning together with a cleaner to whom it is, or once was, assigned.
pub struct AssignedCleaning {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub house_id: Uuid,
    pub cleaner_id: Uuid,
    pub cleaner_name: String,
    /// The cleaning now has another cleaner, or none.
    pub is_reassigned: bool,
    pub status: CleaningStatus,
    pub checkout_date: Date,
    pub checkout_at: Timestamp,
    pub next_checkin_at: Option<Timestamp>,
}

impl AssignedCleaning {
    /// Whether this cleaner's work arrives after a cancellation or reassignment.
    pub fn is_work_late(&self) -> bool {
        self.is_reassigned || self.status == CleaningStatus::Cancelled
    }
}

pub async fn find_assigned_cleaning(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
    cleaning_id: Uuid,
) -> sqlx::Result<Option<AssignedCleaning>> {
    sqlx::query_as!(
        AssignedCleaning,
        r#"SELECT cleanings.id, cleanings.owner_id, house_id, assignments.cleaner_id,
                  cleaners.display_name AS cleaner_name,
                  cleanings.cleaner_id IS DISTINCT FROM $2 AS "is_reassigned!",
                  status, checkout_date, checkout_at, next_checkin_at
           FROM cleanings
           JOIN cleaning_assignments AS assignments ON assignments.cleaning_id = cleanings.id
           JOIN cleaners ON cleaners.id = assignments.cleaner_id
           WHERE cleanings.owner_id = $1 AND assignments.cleaner_id = $2 AND cleanings.id = $3"#,
        owner_id,
        cleaner_id,
        cleaning_id,
    )
    .fetch_optional(executor)
    .await
}

/// Moves a scheduled cleaning to `in_progress`. In any status, keeps the earliest `started_at`.
pub async fn mark_started(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    started_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cleanings
         SET status = CASE status WHEN 'scheduled' THEN 'in_progress' ELSE status END,
             started_at = least(started_at, $2)
         WHERE id = $1 AND (status = 'scheduled' OR started_at > $2)",
        cleaning.id,
        started_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn mark_finished(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    fee_cents: i64,
    finished_at: Timestamp,
    received_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cleanings
         SET status = 'finished', fee_cents = $2, started_at = least(started_at, $3),
             finished_at = $3, finish_received_at = $4
         WHERE id = $1",
        cleaning.id,
        fee_cents,
        finished_at,
        received_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}
