use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

pub struct OverdueCleaning {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub house_id: Uuid,
}

/// The last week's unfinished cleanings whose date has passed, with a to-do not yet carried over.
pub async fn list_overdue_cleanings(
    executor: impl PgExecutor<'_>,
    now: Timestamp,
) -> sqlx::Result<Vec<OverdueCleaning>> {
    sqlx::query_as!(
        OverdueCleaning,
        "SELECT cleanings.id, cleanings.owner_id, house_id
         FROM cleanings JOIN houses ON houses.id = house_id
         WHERE status IN ('scheduled', 'in_progress')
           AND checkout_at BETWEEN $1::timestamptz - interval '7 days' AND $1
           AND checkout_date < ($1 AT TIME ZONE timezone)::date
           AND EXISTS (
               SELECT FROM todo_instances
               WHERE cleaning_id = cleanings.id AND NOT done AND NOT carried_over
           )",
        now,
    )
    .fetch_all(executor)
    .await
}

pub async fn mark_carried_over(
    executor: impl PgExecutor<'_>,
    cleaning_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE todo_instances SET carried_over = true
         WHERE cleaning_id = $1 AND NOT done AND NOT carried_over",
        cleaning_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}
