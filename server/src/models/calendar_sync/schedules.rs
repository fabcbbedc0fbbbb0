use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::models::house_lock::LockedHouse;

const SYNC_INTERVAL_MINUTES: i32 = 30;

pub struct DueHouse {
    pub owner_id: Uuid,
    pub house_id: Uuid,
}

/// The first sync is at a random offset within the interval, which spreads houses across it.
pub async fn insert_schedule(
    executor: impl PgExecutor<'_>,
    house: &LockedHouse,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO calendar_sync_schedules (house_id, owner_id, next_sync_at)
         VALUES ($1, $2, $3::timestamptz + random() * make_interval(mins => $4))
         ON CONFLICT DO NOTHING",
        house.id,
        house.owner_id,
        now,
        SYNC_INTERVAL_MINUTES,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Advances the due time by whole intervals, so that houses keep their offsets after downtime.
pub async fn claim_due_house(
    executor: impl PgExecutor<'_>,
    now: Timestamp,
) -> sqlx::Result<Option<DueHouse>> {
    sqlx::query_as!(
        DueHouse,
        "UPDATE calendar_sync_schedules
         SET next_sync_at =
             date_bin(make_interval(mins => $2), $1, next_sync_at) + make_interval(mins => $2)
         WHERE house_id = (
             SELECT house_id FROM calendar_sync_schedules
             WHERE next_sync_at <= $1
             ORDER BY next_sync_at LIMIT 1
             FOR UPDATE SKIP LOCKED
         )
         RETURNING owner_id, house_id",
        now,
        SYNC_INTERVAL_MINUTES,
    )
    .fetch_optional(executor)
    .await
}
