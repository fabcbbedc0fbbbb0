use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

/// A cleaner's right to read a house's entry notes, its open reports and the after photos of its
/// last finished cleaning.
pub struct HouseAccess {
    pub last_finished_cleaning_id: Option<Uuid>,
}

/// `None` unless she has a cleaning there that is scheduled, in progress or finished since
/// `day_start`. The server's time of the Finish is checked too, since a phone's clock may be ahead.
pub async fn find_house_access(
    executor: impl PgExecutor<'_>,
    cleaner_id: Uuid,
    house_id: Uuid,
    day_start: Timestamp,
) -> sqlx::Result<Option<HouseAccess>> {
    sqlx::query_as!(
        HouseAccess,
        "SELECT (
             SELECT id FROM cleanings WHERE house_id = $2 AND status = 'finished'
             ORDER BY checkout_date DESC, checkout_at DESC LIMIT 1
         ) AS last_finished_cleaning_id
         WHERE EXISTS (
             SELECT FROM cleanings
             WHERE cleaner_id = $1 AND house_id = $2 AND status IN ('scheduled', 'in_progress')
         ) OR EXISTS (
             SELECT FROM cleanings
             WHERE cleaner_id = $1 AND house_id = $2 AND status = 'finished'
               AND finished_at >= $3 AND finish_received_at >= $3
         )",
        cleaner_id,
        house_id,
        day_start,
    )
    .fetch_optional(executor)
    .await
}
