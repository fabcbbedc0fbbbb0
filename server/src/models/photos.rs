pub mod content;
pub mod removals;

use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::{PgExecutor, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::cleaning_work::AssignedCleaning;
use crate::domain::enums::PhotoPhase;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    pub id: Uuid,
    pub cleaning_id: Uuid,
    pub cleaner_id: Uuid,
    pub phase: PhotoPhase,
    pub area_id: Option<Uuid>,
    pub report_id: Option<Uuid>,
    pub purchase_id: Option<Uuid>,
    pub taken_at: Option<Timestamp>,
    pub uploaded_at: Option<Timestamp>,
    pub stamp_text: Option<String>,
    pub sha256: Option<String>,
    /// Null while the photo is expected: it was listed, and its bytes have not arrived.
    pub storage_key: Option<String>,
}

/// A photo's id and subject. Of the three subject ids, only the one for `phase` is set.
#[derive(Clone, Copy, Serialize)]
pub struct PhotoReference {
    pub id: Uuid,
    pub phase: PhotoPhase,
    pub area_id: Option<Uuid>,
    pub report_id: Option<Uuid>,
    pub purchase_id: Option<Uuid>,
}

/// Records the photos that a Finish, report or purchase lists, except stored and removed ones.
/// Returns false when an id belongs to another cleaning, cleaner, report or purchase; the caller
/// then rolls back with a 404.
pub async fn insert_expected_photos(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    photos: &[PhotoReference],
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"WITH listed AS (
               SELECT * FROM jsonb_to_recordset($4) AS listed (
                   id uuid, phase photo_phase, area_id uuid, report_id uuid, purchase_id uuid
               )
           ), inserted AS (
               INSERT INTO photos (
                   owner_id, cleaning_id, cleaner_id, id, phase, area_id, report_id, purchase_id
               )
               SELECT $1, $2, $3, listed.* FROM listed
               WHERE id NOT IN (
                   SELECT photo_id FROM removed_photos WHERE cleaning_id = $2 AND cleaner_id = $3
               )
               ON CONFLICT DO NOTHING
           )
           SELECT NOT EXISTS (
               SELECT FROM listed JOIN photos USING (id)
               WHERE (cleaning_id, cleaner_id, photos.report_id, photos.purchase_id)
                   IS DISTINCT FROM ($2, $3, listed.report_id, listed.purchase_id)
           ) AS "are_ids_valid!""#,
        cleaning.owner_id,
        cleaning.id,
        cleaning.cleaner_id,
        Json(photos) as _,
    )
    .fetch_one(executor)
    .await
}

/// Stored photos in the order taken, then expected ones. Receipts are included.
pub async fn list_photos(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaning_ids: &[Uuid],
) -> sqlx::Result<Vec<Photo>> {
    sqlx::query_as!(
        Photo,
        "SELECT id, cleaning_id, cleaner_id, phase, area_id, report_id, purchase_id, taken_at,
                uploaded_at, stamp_text, sha256, storage_key
         FROM photos WHERE owner_id = $1 AND cleaning_id = ANY($2)
         ORDER BY taken_at, id",
        owner_id,
        cleaning_ids,
    )
    .fetch_all(executor)
    .await
}
