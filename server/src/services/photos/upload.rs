use object_store::ObjectStoreExt;
use uuid::Uuid;

use super::validation::{build_photo_reference, verify_file};
use crate::{
    api_types::photos::{UploadPhotoRequest, UploadedPhoto},
    error::{AppError, AppResult, OrNotFound},
    integrations::photo_store::{build_storage_key, delete_photo_objects},
    models::{
        cleaning_work::{AssignedCleaning, find_assigned_cleaning},
        photos::{
            content::{NewPhoto, find_storage_key, insert_photo, is_subject_valid},
            removals::is_photo_removed,
        },
    },
    services::cleaning_work::{lock_assigned_cleaning, progress::record_progress},
    state::AppState,
};

/// Writes the object before the row, so that a committed row always has its bytes.
pub async fn upload_photo(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    cleaning_id: Uuid,
    request: UploadPhotoRequest,
) -> AppResult<UploadedPhoto> {
    let cleaning = find_assigned_cleaning(&state.pool, owner_id, cleaner_id, cleaning_id)
        .await?
        .or_not_found("cleaning")?;
    let reference = build_photo_reference(&request)?;
    if !is_subject_valid(&state.pool, &cleaning, &reference).await? {
        return Err(AppError::not_found("area, report or purchase"));
    }
    let sha256 = verify_file(&request.file, &request.sha256)?;
    let photo = NewPhoto {
        reference,
        taken_at: request.taken_at,
        stamp_text: request.stamp_text,
        storage_key: build_storage_key(owner_id, cleaner_id, cleaning_id, request.id, &sha256),
        sha256,
    };
    let location = photo.storage_key.as_str().into();
    state
        .photo_store
        .put(&location, request.file.into())
        .await?;

    let recorded_key = record_photo(state, &cleaning, &photo).await;
    let is_object_unreferenced = match &recorded_key {
        Ok(storage_key) => storage_key.as_ref() != Some(&photo.storage_key),
        // An earlier upload of the same file has the same key.
        Err(AppError::Rejected(_)) => {
            let stored_key =
                find_storage_key(&state.pool, cleaner_id, cleaning_id, request.id).await?;
            stored_key.as_ref() != Some(&photo.storage_key)
        }
        // After a database failure the commit may have succeeded, so the object stays.
        Err(_) => false,
    };
    if is_object_unreferenced {
        delete_photo_objects(&state.photo_store, &photo.storage_key).await?;
    }
    Ok(UploadedPhoto {
        id: request.id,
        // A removed photo is acknowledged too, so that the phone stops retrying it.
        storage_key: recorded_key?.unwrap_or(photo.storage_key),
    })
}

/// Returns the storage key of the id's first upload, or `None` when the photo was removed.
async fn record_photo(
    state: &AppState,
    cleaning: &AssignedCleaning,
    photo: &NewPhoto,
) -> AppResult<Option<String>> {
    let now = state.now();
    let photo_id = photo.reference.id;
    let mut transaction = state.pool.begin().await?;
    // The cleaning may have changed while the object was written.
    let (house, mut cleaning) = lock_assigned_cleaning(
        &mut transaction,
        cleaning.owner_id,
        cleaning.cleaner_id,
        cleaning.id,
    )
    .await?;
    if is_photo_removed(&mut *transaction, &cleaning, photo_id).await? {
        return Ok(None);
    }
    if !insert_photo(&mut *transaction, &cleaning, photo, now.into()).await? {
        let first_key = find_storage_key(
            &mut *transaction,
            cleaning.cleaner_id,
            cleaning.id,
            photo_id,
        )
        .await?
        .ok_or_else(AppError::id_conflict)?;
        return Ok(Some(first_key));
    }
    // Reports and purchases raise their own alerts, and she may send them on another day.
    if photo.reference.area_id.is_some() {
        let taken_at = photo.taken_at.into();
        record_progress(&mut transaction, &house, &mut cleaning, taken_at, now).await?;
    }
    transaction.commit().await?;
    Ok(Some(photo.storage_key.clone()))
}
