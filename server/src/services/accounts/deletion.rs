use jiff::SignedDuration;
use uuid::Uuid;

use super::passwords::{build_wrong_password_error, verify_credentials};
use crate::{
    error::{AppResult, OrNotFound},
    integrations::photo_store::{delete_owner_objects, delete_staging_files},
    models::{
        accounts::{attempt_counters, file_deletions},
        cleaners::lock_all_cleaners,
        house_lock::lock_all_houses,
        owners,
    },
    state::AppState,
};

/// Longer than a write to the photo store, with its retries.
const FILE_DELETION_REPEAT_PERIOD: SignedDuration = SignedDuration::from_mins(10);

pub async fn delete_account(state: &AppState, owner_id: Uuid, password: String) -> AppResult<()> {
    let account = owners::find_credentials(&state.pool, owner_id)
        .await?
        .or_not_found("owner")?;
    verify_credentials(state, &account.email, password)
        .await?
        .ok_or_else(|| build_wrong_password_error("password"))?;

    let repeat_until = (state.now() + FILE_DELETION_REPEAT_PERIOD).into();
    let mut transaction = state.pool.begin().await?;
    // The cascade alone would lock the owner first, against the order in `models::house_lock`.
    lock_all_houses(&mut transaction, owner_id).await?;
    lock_all_cleaners(&mut *transaction, owner_id).await?;
    owners::delete_owner(&mut transaction, owner_id).await?;
    attempt_counters::delete_counters(&mut *transaction, &account.email).await?;
    file_deletions::insert_file_deletion(&mut *transaction, owner_id, repeat_until).await?;
    transaction.commit().await?;

    attempt_file_deletion(state, owner_id).await;
    Ok(())
}

/// Deletes the files of a deleted account. `jobs::cleanup` repeats the call until one succeeds after
/// `FILE_DELETION_REPEAT_PERIOD`, because an upload in progress may write its file later.
pub async fn attempt_file_deletion(state: &AppState, owner_id: Uuid) {
    if let Err(error) = delete_files(state, owner_id).await {
        tracing::warn!(%error, %owner_id, "cannot delete the files of a deleted account");
    }
}

async fn delete_files(state: &AppState, owner_id: Uuid) -> AppResult<()> {
    let started_at = state.now().into();
    delete_owner_objects(&state.photo_store, owner_id).await?;
    delete_staging_files(&state.config.photo_store_url, owner_id).await?;
    Ok(file_deletions::complete_file_deletion(&state.pool, owner_id, started_at).await?)
}
