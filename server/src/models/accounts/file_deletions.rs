use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

pub async fn insert_file_deletion(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    repeat_until: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO pending_file_deletions (deleted_owner_id, repeat_until) VALUES ($1, $2)
         ON CONFLICT DO NOTHING",
        owner_id,
        repeat_until,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_deleted_owner_ids(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT deleted_owner_id FROM pending_file_deletions")
        .fetch_all(executor)
        .await
}

/// Keeps the row when the files were listed at a `started_at` before its `repeat_until`.
pub async fn complete_file_deletion(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    started_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM pending_file_deletions WHERE deleted_owner_id = $1 AND repeat_until <= $2",
        owner_id,
        started_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}
