use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::AssignedCleaning;
use crate::domain::session::Session;

/// A cleaner whose work arrived after a cancellation or reassignment.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LateWork {
    pub cleaner_id: Uuid,
    pub cleaner_name: String,
    /// Null unless she sent a Finish.
    pub finished_at: Option<Timestamp>,
}

/// Returns false when late work of this cleaner is already recorded.
pub async fn insert_late_work(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO late_work (cleaning_id, cleaner_id, owner_id) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        cleaning.id,
        cleaning.cleaner_id,
        cleaning.owner_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns false when a late Finish of this cleaner is already recorded.
pub async fn insert_late_finish(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    finished_at: Timestamp,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO late_work (cleaning_id, cleaner_id, owner_id, finished_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (cleaning_id, cleaner_id) DO UPDATE SET finished_at = $4
         WHERE late_work.finished_at IS NULL",
        cleaning.id,
        cleaning.cleaner_id,
        cleaning.owner_id,
        finished_at,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// An owner reads every cleaner's late work, and a cleaner reads her own.
pub async fn list_late_work(
    executor: impl PgExecutor<'_>,
    viewer: &Session,
    cleaning_id: Uuid,
) -> sqlx::Result<Vec<LateWork>> {
    sqlx::query_as!(
        LateWork,
        "SELECT cleaner_id, display_name AS cleaner_name, finished_at
         FROM late_work JOIN cleaners ON cleaners.id = cleaner_id
         WHERE late_work.owner_id = $1 AND cleaning_id = $2
           AND ($3::uuid IS NULL OR cleaner_id = $3)
         ORDER BY display_name, cleaner_id",
        viewer.owner_id,
        cleaning_id,
        viewer.cleaner_id,
    )
    .fetch_all(executor)
    .await
}
