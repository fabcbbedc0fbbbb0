use uuid::Uuid;

use crate::{
    api_types::cleaners::CreateCleanerRequest,
    error::{AppError, AppResult},
    models::cleaners::{self, Cleaner, NewCleaner},
    state::AppState,
};

pub async fn create_cleaner(
    state: &AppState,
    owner_id: Uuid,
    request: CreateCleanerRequest,
) -> AppResult<Cleaner> {
    let new_cleaner = NewCleaner {
        id: request.id,
        owner_id,
        display_name: &request.display_name,
        language: request.language,
        created_at: state.now().into(),
    };
    cleaners::insert_cleaner(&state.pool, new_cleaner).await?;
    cleaners::find_cleaner(&state.pool, owner_id, request.id)
        .await?
        .ok_or_else(AppError::id_conflict)
}
