use crate::{
    models::accounts::{attempt_counters, file_deletions, password_resets},
    services::accounts::attempt_file_deletion,
    state::AppState,
};

/// Deletes expired counters and reset codes, and the files that an account deletion left.
/// Each step is idempotent, so concurrent runs need no claim.
pub async fn delete_expired_data(state: &AppState) -> anyhow::Result<()> {
    let now = state.now().into();
    attempt_counters::delete_expired_counters(&state.pool, now).await?;
    password_resets::delete_expired_resets(&state.pool, now).await?;
    for owner_id in file_deletions::list_deleted_owner_ids(&state.pool).await? {
        attempt_file_deletion(state, owner_id).await;
    }
    Ok(())
}
