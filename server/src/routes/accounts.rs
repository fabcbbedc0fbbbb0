use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;

use super::ApiRouter;
use crate::{
    api_types::accounts::{
        ChangePasswordRequest, ConfirmPasswordResetRequest, CreateOwnerRequest,
        CreateOwnerSessionRequest, CreatePasswordResetRequest, DeleteOwnerRequest, OwnerSession,
        UpdateOwnerRequest,
    },
    error::{AppResult, OrNotFound},
    extractors::{AuthenticatedOwner, AuthenticatedUser, ValidatedJson},
    models::{
        owners::{self, Owner},
        sessions,
    },
    services::accounts,
    state::AppState,
};

pub fn build_public_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_owner))
        .routes(routes!(create_owner_session))
        .routes(routes!(create_password_reset))
        .routes(routes!(confirm_password_reset))
}

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(delete_session))
        .routes(routes!(get_owner, update_owner))
        .routes(routes!(change_password))
        .routes(routes!(delete_owner))
}

/// Creates an owner's account and signs them in.
#[utoipa::path(post, path = "/owners", security(()), request_body = CreateOwnerRequest,
    responses((status = OK, body = OwnerSession)))]
async fn create_owner(
    State(state): State<AppState>,
    ValidatedJson(request): ValidatedJson<CreateOwnerRequest>,
) -> AppResult<Json<OwnerSession>> {
    accounts::sign_up_owner(&state, request).await.map(Json)
}

/// Signs an owner in. After 10 wrong passwords for an email in 15 minutes, it answers 429.
#[utoipa::path(post, path = "/owner-sessions", security(()),
    request_body = CreateOwnerSessionRequest, responses((status = OK, body = OwnerSession)))]
async fn create_owner_session(
    State(state): State<AppState>,
    ValidatedJson(request): ValidatedJson<CreateOwnerSessionRequest>,
) -> AppResult<Json<OwnerSession>> {
    accounts::sign_in_owner(&state, request).await.map(Json)
}

/// Emails a single-use code that lasts 30 minutes and replaces any earlier one.
///
/// The answer is the same when the email has no account. An email is limited to 5 codes an hour.
#[utoipa::path(post, path = "/password-resets", security(()),
    request_body = CreatePasswordResetRequest, responses((status = NO_CONTENT)))]
async fn create_password_reset(
    State(state): State<AppState>,
    ValidatedJson(request): ValidatedJson<CreatePasswordResetRequest>,
) -> AppResult<StatusCode> {
    accounts::request_password_reset(&state, &request.email).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sets a new password with the emailed code, ends the owner's sessions and signs them in.
///
/// A code stops working after 5 wrong attempts.
#[utoipa::path(post, path = "/password-resets/confirmation", security(()),
    request_body = ConfirmPasswordResetRequest, responses((status = OK, body = OwnerSession)))]
async fn confirm_password_reset(
    State(state): State<AppState>,
    ValidatedJson(request): ValidatedJson<ConfirmPasswordResetRequest>,
) -> AppResult<Json<OwnerSession>> {
    accounts::confirm_password_reset(&state, request)
        .await
        .map(Json)
}

/// Signs the caller out.
#[utoipa::path(delete, path = "/session", responses((status = NO_CONTENT)))]
async fn delete_session(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
) -> AppResult<StatusCode> {
    sessions::delete_session(&state.pool, session.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the caller's account.
#[utoipa::path(get, path = "/owner", responses((status = OK, body = Owner)))]
async fn get_owner(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
) -> AppResult<Json<Owner>> {
    owners::find_owner(&state.pool, owner.id)
        .await?
        .or_not_found("owner")
        .map(Json)
}

/// Changes the caller's settings. The currency locks at the first ledger entry.
#[utoipa::path(patch, path = "/owner", request_body = UpdateOwnerRequest,
    responses((status = OK, body = Owner)))]
async fn update_owner(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    ValidatedJson(request): ValidatedJson<UpdateOwnerRequest>,
) -> AppResult<Json<Owner>> {
    accounts::update_settings(&state, owner.id, request)
        .await
        .map(Json)
}

/// Changes the caller's password and signs their other phones out.
#[utoipa::path(put, path = "/owner/password", request_body = ChangePasswordRequest,
    responses((status = NO_CONTENT)))]
async fn change_password(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    ValidatedJson(request): ValidatedJson<ChangePasswordRequest>,
) -> AppResult<StatusCode> {
    accounts::change_password(&state, owner.id, owner.session_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Deletes the caller's account with all of its records and stored photos.
#[utoipa::path(post, path = "/owner/deletion", request_body = DeleteOwnerRequest,
    responses((status = NO_CONTENT)))]
async fn delete_owner(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    ValidatedJson(request): ValidatedJson<DeleteOwnerRequest>,
) -> AppResult<StatusCode> {
    accounts::delete_account(&state, owner.id, request.password).await?;
    Ok(StatusCode::NO_CONTENT)
}
