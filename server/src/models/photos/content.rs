//! The link between a photo's row and its object in the photo store.

use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::PhotoReference;
use crate::{
    domain::{enums::PhotoPhase, session::Session},
    models::cleaning_work::AssignedCleaning,
};

pub struct NewPhoto {
    pub reference: PhotoReference,
    pub taken_at: Timestamp,
    pub stamp_text: String,
    pub sha256: String,
    pub storage_key: String,
}

/// A stored photo, with the facts that decide whether a cleaner may read it.
pub struct StoredPhoto {
    pub id: Uuid,
    pub storage_key: String,
    pub phase: PhotoPhase,
    pub cleaner_id: Uuid,
    pub cleaning_id: Uuid,
    pub house_id: Uuid,
    pub timezone: String,
    pub was_assigned_to_caller: bool,
    pub has_open_report: bool,
}

/// An area must belong to the cleaning's house. A report or purchase may not have arrived yet, and
/// otherwise must be this cleaner's, in this cleaning.
pub async fn is_subject_valid(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    reference: &PhotoReference,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT (
               $4::uuid IS NULL
               OR EXISTS (SELECT FROM checklist_areas WHERE house_id = $3 AND id = $4)
           ) AND NOT EXISTS (
               SELECT FROM reports WHERE id = $5 AND (cleaning_id, cleaner_id) <> ($1, $2)
           ) AND NOT EXISTS (
               SELECT FROM purchases WHERE id = $6 AND (cleaning_id, cleaner_id) <> ($1, $2)
           ) AS "is_valid!""#,
        cleaning.id,
        cleaning.cleaner_id,
        cleaning.house_id,
        reference.area_id,
        reference.report_id,
        reference.purchase_id,
    )
    .fetch_one(executor)
    .await
}

/// Inserts the photo, or completes an expected one, which keeps the subject it was listed with.
/// Returns false when the id is already stored, or belongs to another cleaning or cleaner.
pub async fn insert_photo(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    photo: &NewPhoto,
    uploaded_at: Timestamp,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO photos (
             owner_id, cleaning_id, cleaner_id, id, phase, area_id, report_id, purchase_id,
             taken_at, stamp_text, sha256, storage_key, uploaded_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
         ON CONFLICT (id) DO UPDATE
         SET taken_at = $9, stamp_text = $10, sha256 = $11, storage_key = $12, uploaded_at = $13
         WHERE photos.storage_key IS NULL AND photos.cleaning_id = $2 AND photos.cleaner_id = $3",
        cleaning.owner_id,
        cleaning.id,
        cleaning.cleaner_id,
        photo.reference.id,
        photo.reference.phase,
        photo.reference.area_id,
        photo.reference.report_id,
        photo.reference.purchase_id,
        photo.taken_at,
        photo.stamp_text,
        photo.sha256,
        photo.storage_key,
        uploaded_at,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn find_storage_key(
    executor: impl PgExecutor<'_>,
    cleaner_id: Uuid,
    cleaning_id: Uuid,
    photo_id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT storage_key FROM photos WHERE cleaner_id = $1 AND cleaning_id = $2 AND id = $3",
        cleaner_id,
        cleaning_id,
        photo_id,
    )
    .fetch_optional(executor)
    .await
    .map(Option::flatten)
}

pub async fn find_stored_photo(
    executor: impl PgExecutor<'_>,
    session: &Session,
    photo_id: Uuid,
) -> sqlx::Result<Option<StoredPhoto>> {
    sqlx::query_as!(
        StoredPhoto,
        r#"SELECT photos.id, storage_key AS "storage_key!", phase, photos.cleaner_id, cleaning_id,
                  house_id, timezone,
                  EXISTS (
                      SELECT FROM cleaning_assignments
                      WHERE cleaning_id = cleanings.id AND cleaner_id = $2
                  ) AS "was_assigned_to_caller!",
                  EXISTS (
                      SELECT FROM reports
                      WHERE id = report_id AND cleaning_id = cleanings.id AND status <> 'resolved'
                  ) AS "has_open_report!"
           FROM photos
           JOIN cleanings ON cleanings.id = cleaning_id
           JOIN houses ON houses.id = house_id
           WHERE photos.owner_id = $1 AND photos.id = $3 AND storage_key IS NOT NULL"#,
        session.owner_id,
        session.cleaner_id,
        photo_id,
    )
    .fetch_optional(executor)
    .await
}
