use sqlx::PgExecutor;
use uuid::Uuid;

use crate::{
    domain::enums::{CleaningStatus, PhotoPhase},
    models::cleaning_work::AssignedCleaning,
};

/// The phase of this cleaner's photo, if it is stored and its Finish, report or purchase arrived.
pub async fn find_submitted_phase(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    photo_id: Uuid,
) -> sqlx::Result<Option<PhotoPhase>> {
    sqlx::query_scalar!(
        "SELECT phase FROM photos
         WHERE cleaning_id = $1 AND cleaner_id = $2 AND id = $3 AND storage_key IS NOT NULL
           AND CASE phase
               WHEN 'evidence' THEN EXISTS (SELECT FROM reports WHERE id = report_id)
               WHEN 'receipt' THEN EXISTS (SELECT FROM purchases WHERE id = purchase_id)
               ELSE $4
           END",
        cleaning.id,
        cleaning.cleaner_id,
        photo_id,
        cleaning.status == CleaningStatus::Finished,
    )
    .fetch_optional(executor)
    .await
}

/// Replaces this cleaner's photo, which may be absent, with a tombstone. Returns the storage key
/// that the photo had, on a replay too.
pub async fn delete_photo(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    photo_id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "WITH deleted AS (
             DELETE FROM photos WHERE cleaning_id = $1 AND cleaner_id = $2 AND id = $3
             RETURNING storage_key
         )
         INSERT INTO removed_photos (cleaning_id, cleaner_id, photo_id, owner_id, storage_key)
         VALUES ($1, $2, $3, $4, (SELECT storage_key FROM deleted))
         ON CONFLICT (cleaning_id, cleaner_id, photo_id) DO UPDATE
         SET storage_key = removed_photos.storage_key
         RETURNING storage_key",
        cleaning.id,
        cleaning.cleaner_id,
        photo_id,
        cleaning.owner_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn is_photo_removed(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    photo_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM removed_photos
               WHERE cleaning_id = $1 AND cleaner_id = $2 AND photo_id = $3
           ) AS "exists!""#,
        cleaning.id,
        cleaning.cleaner_id,
        photo_id,
    )
    .fetch_one(executor)
    .await
}
