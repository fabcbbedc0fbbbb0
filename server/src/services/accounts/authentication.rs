use sqlx::PgConnection;
use uuid::Uuid;

use super::passwords::verify_credentials;
use crate::{
    api_types::accounts::{CreateOwnerRequest, CreateOwnerSessionRequest, OwnerSession},
    error::{AppError, AppResult, ErrorCode, OrNotFound},
    models::owners::{self, NewOwner},
    services::sessions::create_session,
    state::AppState,
};

pub async fn sign_up_owner(
    state: &AppState,
    request: CreateOwnerRequest,
) -> AppResult<OwnerSession> {
    let password_hash = state
        .password_hasher
        .hash_password(request.password)
        .await?;
    let new_owner = NewOwner {
        email: &request.email,
        password_hash: &password_hash,
        display_name: &request.display_name,
        language: request.language,
        currency: &request.currency,
        created_at: state.now().into(),
    };
    let mut transaction = state.pool.begin().await?;
    let owner_id = owners::insert_owner(&mut *transaction, new_owner)
        .await?
        .ok_or_else(|| {
            AppError::for_field(
                ErrorCode::EmailTaken,
                "email",
                "email already has an account",
            )
        })?;
    let session = create_owner_session(state, &mut transaction, owner_id).await?;
    transaction.commit().await?;
    Ok(session)
}

pub async fn sign_in_owner(
    state: &AppState,
    request: CreateOwnerSessionRequest,
) -> AppResult<OwnerSession> {
    let build_error = || {
        AppError::new(
            ErrorCode::InvalidCredentials,
            "email or password is incorrect",
        )
    };
    let credentials = verify_credentials(state, &request.email, request.password)
        .await?
        .ok_or_else(build_error)?;
    let mut transaction = state.pool.begin().await?;
    if !owners::lock_credentials(&mut transaction, &credentials).await? {
        return Err(build_error());
    }
    let session = create_owner_session(state, &mut transaction, credentials.owner_id).await?;
    transaction.commit().await?;
    Ok(session)
}

pub(super) async fn create_owner_session(
    state: &AppState,
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> AppResult<OwnerSession> {
    let token = create_session(&mut *connection, owner_id, None, state.now()).await?;
    let owner = owners::find_owner(connection, owner_id)
        .await?
        .or_not_found("owner")?;
    Ok(OwnerSession { token, owner })
}
