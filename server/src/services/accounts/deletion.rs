use futures_util::{StreamExt, TryStreamExt};
use object_store::path::Path;
use uuid::Uuid;

use super::passwords::{build_wrong_password_error, verify_credentials};
use crate::{
    error::{AppResult, OrNotFound},
    models::{
        accounts::{attempt_counters, file_deletions},
        owners,
    },
    state::AppState,
};

pub async fn delete_account(state: &AppState, owner_id: Uuid, password: String) -> AppResult<()> {
    let account = owners::find_credentials(&state.pool, owner_id)
        .await?
        .or_not_found("owner")?;
    verify_credentials(state, &account.email, password)
        .await?
        .ok_or_else(|| build_wrong_password_error("password"))?;

    let mut transaction = state.pool.begin().await?;
    owners::delete_owner(&mut transaction, owner_id).await?;
    attempt_counters::delete_counters(&mut *transaction, &account.email).await?;
    file_deletions::insert_file_deletion(&mut *transaction, owner_id).await?;
    transaction.commit().await?;

    attempt_file_deletion(state, owner_id).await;
    Ok(())
}

/// Deletes the files of a deleted account. If this call fails or is dropped, the deletion stays
/// pending and `jobs::cleanup` repeats it.
pub async fn attempt_file_deletion(state: &AppState, owner_id: Uuid) {
    if let Err(error) = delete_files(state, owner_id).await {
        tracing::warn!(%error, %owner_id, "cannot delete the files of a deleted account");
    }
}

async fn delete_files(state: &AppState, owner_id: Uuid) -> AppResult<()> {
    let prefix = Path::from(owner_id.to_string());
    let paths = state
        .photo_store
        .list(Some(&prefix))
        .map_ok(|object| object.location);
    let mut results = state.photo_store.delete_stream(paths.boxed());
    while let Some(result) = results.next().await {
        match result {
            // Another process may be deleting the same files.
            Ok(_) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => return Err(error.into()),
        }
    }
    Ok(file_deletions::complete_file_deletion(&state.pool, owner_id).await?)
}
