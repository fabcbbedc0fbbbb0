//! The owner's changes to cleanings. The caller holds the house lock.

use jiff_sqlx::{Date, Timestamp};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::models::house_lock::LockedHouse;

pub struct ManualCleaning {
    pub id: Uuid,
    pub cleaner_id: Option<Uuid>,
    pub checkout_date: Date,
    pub checkout_at: Timestamp,
    pub checkout_overridden: bool,
    pub created_at: Timestamp,
}

pub struct CleaningTimes {
    pub checkout_at: Timestamp,
    pub next_checkin_at: Option<Timestamp>,
}

/// Returns false when the id exists.
pub async fn insert_manual_cleaning(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    cleaning: ManualCleaning,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO cleanings (
             id, owner_id, house_id, cleaner_id, checkout_date, checkout_at, checkout_overridden,
             created_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT DO NOTHING",
        cleaning.id,
        house.owner_id,
        house.id,
        cleaning.cleaner_id,
        cleaning.checkout_date,
        cleaning.checkout_at,
        cleaning.checkout_overridden,
        cleaning.created_at,
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_cleaner(
    transaction: &mut PgConnection,
    cleaning_ids: &[Uuid],
    cleaner_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cleanings SET cleaner_id = $2 WHERE id = ANY($1)",
        cleaning_ids,
        cleaner_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn mark_cancelled(
    transaction: &mut PgConnection,
    cleaning_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cleanings
         SET status = 'cancelled', cancelled_by = 'owner', next_checkin_at = NULL,
             checkin_overridden = false, same_day = false
         WHERE id = ANY($1)",
        cleaning_ids,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// A cleaning that had started is in progress again.
pub async fn mark_restored(
    transaction: &mut PgConnection,
    cleaning_id: Uuid,
    cleaner_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cleanings
         SET cancelled_by = NULL, cleaner_id = $2, status = CASE
             WHEN started_at IS NULL THEN 'scheduled'::cleaning_status ELSE 'in_progress'
         END
         WHERE id = $1",
        cleaning_id,
        cleaner_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Marks each time that changes as overridden. Returns false when neither changes.
pub async fn override_times(
    transaction: &mut PgConnection,
    cleaning_id: Uuid,
    times: CleaningTimes,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE cleanings
         SET checkout_at = $2, next_checkin_at = $3,
             checkout_overridden = checkout_overridden OR checkout_at <> $2,
             checkin_overridden = checkin_overridden OR next_checkin_at IS DISTINCT FROM $3
         WHERE id = $1 AND (checkout_at, next_checkin_at) IS DISTINCT FROM ($2, $3)",
        cleaning_id,
        times.checkout_at,
        times.next_checkin_at,
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Applies the house's time zone and default checkout time to the upcoming times that sync never
/// moves: an overridden time keeps its local time, and a manual cleaning follows the default.
pub async fn recompute_manual_times(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    previous_timezone: &str,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cleanings
         SET checkout_at = CASE
                 WHEN checkout_overridden THEN checkout_at AT TIME ZONE $3 AT TIME ZONE $2
                 WHEN reservation_id IS NULL THEN (checkout_date + $4::time) AT TIME ZONE $2
                 ELSE checkout_at
             END,
             next_checkin_at = CASE
                 WHEN checkin_overridden THEN next_checkin_at AT TIME ZONE $3 AT TIME ZONE $2
                 ELSE next_checkin_at
             END
         WHERE house_id = $1 AND status = 'scheduled'
             AND checkout_date >= ($5::timestamptz AT TIME ZONE $2)::date
             AND (reservation_id IS NULL OR checkout_overridden OR checkin_overridden)",
        house.id,
        house.timezone,
        previous_timezone,
        house.default_checkout,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
