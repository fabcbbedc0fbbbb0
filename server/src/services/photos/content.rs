use anyhow::Context;
use object_store::ObjectStoreExt;
use tokio::sync::Semaphore;
use uuid::Uuid;

use crate::{
    api_types::photos::PhotoSize,
    domain::{cleaning_work::jpeg::create_thumbnail, enums::PhotoPhase, session::Session},
    error::{AppError, AppResult, OrNotFound},
    integrations::photo_store::{build_thumbnail_key, delete_photo_objects, read_object},
    models::photos::content::{StoredPhoto, find_storage_key, find_stored_photo},
    services::cleaning_work::house_access::load_house_access,
    state::AppState,
};

/// Decoding one photo occupies a core and, at the maximum dimensions, 200 MB.
static THUMBNAIL_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn load_photo_content(
    state: &AppState,
    session: &Session,
    photo_id: Uuid,
    size: PhotoSize,
) -> AppResult<Vec<u8>> {
    let photo = find_stored_photo(&state.pool, session, photo_id)
        .await?
        .or_not_found("photo")?;
    if let Some(cleaner_id) = session.cleaner_id
        && !is_readable_by_cleaner(state, &photo, cleaner_id).await?
    {
        return Err(AppError::not_found("photo"));
    }
    match size {
        PhotoSize::Original => load_original(state, &photo).await,
        PhotoSize::Thumbnail => load_thumbnail(state, &photo).await,
    }
}

async fn is_readable_by_cleaner(
    state: &AppState,
    photo: &StoredPhoto,
    cleaner_id: Uuid,
) -> AppResult<bool> {
    if photo.phase == PhotoPhase::Receipt {
        return Ok(photo.cleaner_id == cleaner_id);
    }
    if photo.was_assigned_to_caller {
        return Ok(true);
    }
    let now = state.now();
    let access = load_house_access(
        &state.pool,
        cleaner_id,
        photo.house_id,
        &photo.timezone,
        now,
    )
    .await?;
    Ok(access.is_some_and(|access| {
        let is_from_last_cleaning = access.last_finished_cleaning_id == Some(photo.cleaning_id);
        photo.has_open_report || (is_from_last_cleaning && photo.phase == PhotoPhase::After)
    }))
}

async fn load_original(state: &AppState, photo: &StoredPhoto) -> AppResult<Vec<u8>> {
    read_object(&state.photo_store, &photo.storage_key)
        .await?
        .or_not_found("photo")
}

/// The first request creates and stores the thumbnail, which keeps that cost out of the upload.
async fn load_thumbnail(state: &AppState, photo: &StoredPhoto) -> AppResult<Vec<u8>> {
    let thumbnail_key = build_thumbnail_key(&photo.storage_key);
    if let Some(thumbnail) = read_object(&state.photo_store, &thumbnail_key).await? {
        return Ok(thumbnail);
    }
    let permit = THUMBNAIL_PERMITS
        .acquire()
        .await
        .context("THUMBNAIL_PERMITS is closed")?;
    let original = load_original(state, photo).await?;
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        // An upload verifies only the header. The phone may still decode what this decoder cannot.
        create_thumbnail(&original).unwrap_or(original)
    });
    let thumbnail = task.await.context("thumbnail task failed")?;
    state
        .photo_store
        .put(&thumbnail_key.into(), thumbnail.clone().into())
        .await?;

    // A removal or an account deletion in the meantime must not leave this object behind.
    let storage_key =
        find_storage_key(&state.pool, photo.cleaner_id, photo.cleaning_id, photo.id).await?;
    if storage_key.is_none() {
        delete_photo_objects(&state.photo_store, &photo.storage_key).await?;
    }
    Ok(thumbnail)
}
