use sqlx::PgExecutor;
use uuid::Uuid;

pub async fn insert_file_deletion(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO pending_file_deletions (deleted_owner_id) VALUES ($1) ON CONFLICT DO NOTHING",
        owner_id,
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

pub async fn complete_file_deletion(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM pending_file_deletions WHERE deleted_owner_id = $1",
        owner_id
    )
    .execute(executor)
    .await?;
    Ok(())
}
