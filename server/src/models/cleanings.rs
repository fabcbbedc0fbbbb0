//! A list selects ids in `selections`, and `list_cleanings` loads their summaries.

pub mod progress;
pub mod selections;
pub mod writes;

use jiff_sqlx::{Date, Timestamp};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{
    enums::{CancellationSource, CleaningStatus, ConfirmationStatus},
    notifications::NotificationPayload,
};

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CleaningSummary {
    pub id: Uuid,
    pub house_id: Uuid,
    pub house_name: String,
    pub address: String,
    pub timezone: String,
    /// Null for a cleaning that the owner added by hand.
    pub reservation_id: Option<Uuid>,
    pub cleaner_id: Option<Uuid>,
    pub cleaner_name: Option<String>,
    /// The house-local date of `checkoutAt`.
    pub checkout_date: Date,
    pub checkout_at: Timestamp,
    pub next_checkin_at: Option<Timestamp>,
    pub same_day: bool,
    pub status: CleaningStatus,
    pub cancelled_by: Option<CancellationSource>,
    pub confirmation_status: ConfirmationStatus,
    /// The date changed while the cleaning belonged to its current cleaner.
    pub date_changed: bool,
    pub started_at: Option<Timestamp>,
    pub finished_at: Option<Timestamp>,
    /// The fee frozen at Finish, and the house's current fee until then.
    pub fee_cents: i64,
    pub todo_count: i64,
}

impl CleaningSummary {
    pub fn build_payload(&self) -> NotificationPayload {
        NotificationPayload {
            house_id: Some(self.house_id),
            house_name: Some(self.house_name.clone()),
            timezone: Some(self.timezone.clone()),
            cleaning_id: Some(self.id),
            checkout_at: Some(self.checkout_at.to_jiff()),
            next_checkin_at: self.next_checkin_at.map(Timestamp::to_jiff),
            ..NotificationPayload::default()
        }
    }
}

pub async fn find_cleaning(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaning_id: Uuid,
) -> sqlx::Result<Option<CleaningSummary>> {
    Ok(list_cleanings(executor, owner_id, &[cleaning_id])
        .await?
        .pop())
}

/// The owner's cleanings among `cleaning_ids`, in that order.
pub async fn list_cleanings(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaning_ids: &[Uuid],
) -> sqlx::Result<Vec<CleaningSummary>> {
    sqlx::query_as!(
        CleaningSummary,
        r#"SELECT cleanings.id, house_id, houses.name AS house_name, address, timezone,
                  reservation_id, cleaner_id,
                  (SELECT display_name FROM cleaners WHERE id = cleaner_id) AS cleaner_name,
                  checkout_date, checkout_at, next_checkin_at, same_day, status, cancelled_by,
                  confirmation_status, date_changed, started_at, finished_at,
                  coalesce(cleanings.fee_cents, houses.fee_cents) AS "fee_cents!",
                  (SELECT count(*) FROM todo_instances WHERE cleaning_id = cleanings.id)
                      AS "todo_count!"
           FROM cleanings JOIN houses ON houses.id = house_id
           WHERE houses.owner_id = $1 AND cleanings.id = ANY($2)
           ORDER BY array_position($2, cleanings.id)"#,
        owner_id,
        cleaning_ids,
    )
    .fetch_all(executor)
    .await
}
