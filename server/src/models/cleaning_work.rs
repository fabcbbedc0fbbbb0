//! What a cleaner records inside a cleaning.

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
