use uuid::Uuid;

use crate::{
    api_types::cleaning_work::WorkAcknowledgement,
    domain::enums::PhotoPhase,
    error::{AppError, AppResult, ErrorCode},
    integrations::photo_store::delete_photo_objects,
    models::photos::removals::{delete_photo, find_submitted_phase},
    services::cleaning_work::lock_assigned_cleaning,
    state::AppState,
};

/// A submitted photo stays, because the owner may need it as evidence.
pub async fn remove_photo(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    cleaning_id: Uuid,
    photo_id: Uuid,
) -> AppResult<WorkAcknowledgement> {
    let mut transaction = state.pool.begin().await?;
    let (_, cleaning) =
        lock_assigned_cleaning(&mut transaction, owner_id, cleaner_id, cleaning_id).await?;
    if let Some(phase) = find_submitted_phase(&mut *transaction, &cleaning, photo_id).await? {
        return Err(build_submitted_photo_error(phase));
    }
    let storage_key = delete_photo(&mut *transaction, &cleaning, photo_id).await?;
    transaction.commit().await?;
    if let Some(storage_key) = storage_key {
        delete_photo_objects(&state.photo_store, &storage_key).await?;
    }
    Ok(cleaning.into())
}

fn build_submitted_photo_error(phase: PhotoPhase) -> AppError {
    match phase {
        PhotoPhase::Before | PhotoPhase::After => AppError::new(
            ErrorCode::CleaningFinished,
            "photo belongs to a finished cleaning",
        ),
        PhotoPhase::Evidence | PhotoPhase::Receipt => AppError::new(
            ErrorCode::Forbidden,
            "photo belongs to a submitted report or purchase",
        ),
    }
}
