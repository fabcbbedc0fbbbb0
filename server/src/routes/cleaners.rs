use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::cleaners::{
        CleanerLink, CleanerSession, CreateCleanerRequest, CreateCleanerSessionRequest,
    },
    error::AppResult,
    extractors::{AuthenticatedOwner, Path, ValidatedJson},
    models::cleaners::Cleaner,
    services::{cleaner_links, cleaners},
    state::AppState,
};

pub fn build_public_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(create_cleaner_session))
}

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_cleaner))
        .routes(routes!(create_cleaner_link, revoke_cleaner_link))
}

#[utoipa::path(post, path = "/cleaners", request_body = CreateCleanerRequest,
    responses((status = OK, body = Cleaner)))]
async fn create_cleaner(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    ValidatedJson(request): ValidatedJson<CreateCleanerRequest>,
) -> AppResult<Json<Cleaner>> {
    cleaners::create_cleaner(&state, owner.id, request)
        .await
        .map(Json)
}

/// Creates the cleaner's private link and revokes the previous one.
#[utoipa::path(post, path = "/cleaners/{id}/link", responses((status = OK, body = CleanerLink)))]
async fn create_cleaner_link(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<Json<CleanerLink>> {
    cleaner_links::create_link(&state, owner.id, id)
        .await
        .map(Json)
}

/// Ends the cleaner's link and every session opened with it.
#[utoipa::path(delete, path = "/cleaners/{id}/link", responses((status = NO_CONTENT)))]
async fn revoke_cleaner_link(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    cleaner_links::revoke_link(&state, owner.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchanges a link's token for a session token.
#[utoipa::path(post, path = "/cleaner-sessions", security(()), request_body = CreateCleanerSessionRequest,
    responses((status = OK, body = CleanerSession)))]
async fn create_cleaner_session(
    State(state): State<AppState>,
    ValidatedJson(request): ValidatedJson<CreateCleanerSessionRequest>,
) -> AppResult<Json<CleanerSession>> {
    cleaner_links::exchange_link_token(&state, &request.link_token)
        .await
        .map(Json)
}
