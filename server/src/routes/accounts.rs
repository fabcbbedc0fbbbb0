use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;

use super::ApiRouter;
use crate::{
    api_types::accounts::{CreateOwnerRequest, CreateOwnerSessionRequest, OwnerSession},
    error::AppResult,
    extractors::{AuthenticatedUser, ValidatedJson},
    models::sessions,
    services::accounts,
    state::AppState,
};

pub fn build_public_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_owner))
        .routes(routes!(create_owner_session))
}

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(delete_session))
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

/// Signs an owner in.
#[utoipa::path(post, path = "/owner-sessions", security(()), request_body = CreateOwnerSessionRequest,
    responses((status = OK, body = OwnerSession)))]
async fn create_owner_session(
    State(state): State<AppState>,
    ValidatedJson(request): ValidatedJson<CreateOwnerSessionRequest>,
) -> AppResult<Json<OwnerSession>> {
    accounts::sign_in_owner(&state, request).await.map(Json)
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
