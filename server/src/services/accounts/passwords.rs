use sqlx::PgConnection;
use uuid::Uuid;

use super::attempt_limits::FAILED_SIGN_IN_LIMIT;
use crate::{
    api_types::accounts::ChangePasswordRequest,
    error::{AppError, AppResult, ErrorCode, OrNotFound},
    models::{
        accounts::password_resets,
        owners::{self, Credentials},
        sessions,
    },
    state::AppState,
};

/// Returns `None`, and counts a failed sign-in, when `email` is unknown or `password` is wrong.
pub(super) async fn verify_credentials(
    state: &AppState,
    email: &str,
    password: String,
) -> AppResult<Option<Credentials>> {
    FAILED_SIGN_IN_LIMIT
        .check_remaining_attempts(state, email)
        .await?;
    let credentials = owners::find_credentials_by_email(&state.pool, email).await?;
    let password_hash = credentials.as_ref().map(|row| row.password_hash.as_str());
    let is_verified = state
        .password_hasher
        .verify_password(password, password_hash)
        .await?;
    if !is_verified {
        FAILED_SIGN_IN_LIMIT.record_attempt(state, email).await?;
        return Ok(None);
    }
    // Concurrent guesses all pass the first check.
    FAILED_SIGN_IN_LIMIT
        .check_remaining_attempts(state, email)
        .await?;
    Ok(credentials)
}

pub(super) fn build_wrong_password_error(field_name: &str) -> AppError {
    AppError::for_field(
        ErrorCode::WrongPassword,
        field_name,
        format!("{field_name} is incorrect"),
    )
}

pub async fn change_password(
    state: &AppState,
    owner_id: Uuid,
    session_id: Uuid,
    request: ChangePasswordRequest,
) -> AppResult<()> {
    let account = owners::find_credentials(&state.pool, owner_id)
        .await?
        .or_not_found("owner")?;
    let verified = verify_credentials(state, &account.email, request.current_password).await?;
    if verified.is_none() {
        // A retry of a request that succeeded finds the new password already stored.
        let is_retry = state
            .password_hasher
            .verify_password(request.new_password, Some(&account.password_hash))
            .await?;
        return if is_retry {
            Ok(())
        } else {
            Err(build_wrong_password_error("currentPassword"))
        };
    }
    let password_hash = state
        .password_hasher
        .hash_password(request.new_password)
        .await?;
    let mut transaction = state.pool.begin().await?;
    password_resets::delete_reset(&mut *transaction, owner_id).await?;
    replace_password(&mut transaction, owner_id, &password_hash, Some(session_id)).await?;
    Ok(transaction.commit().await?)
}

/// Stores `password_hash` and ends the owner's sessions, except `kept_session_id`.
pub(super) async fn replace_password(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
) -> AppResult<()> {
    owners::update_password_hash(&mut *transaction, owner_id, password_hash).await?;
    Ok(sessions::delete_owner_sessions(transaction, owner_id, kept_session_id).await?)
}
