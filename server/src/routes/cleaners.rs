use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::{
        cleaners::{
            CleanerLink, CleanerSession, CreateCleanerRequest, CreateCleanerSessionRequest,
            RemoveCleanerQuery, UpdateCleanerRequest, UpdateCurrentCleanerRequest,
        },
        pagination::Page,
    },
    error::{AppResult, OrNotFound},
    extractors::{AuthenticatedCleaner, AuthenticatedOwner, Path, ValidatedJson, ValidatedQuery},
    models::{self, cleaners::Cleaner},
    services::{cleaner_links, cleaners},
    state::AppState,
};

pub fn build_public_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(create_cleaner_session))
}

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_cleaners, create_cleaner))
        .routes(routes!(update_cleaner, remove_cleaner))
        .routes(routes!(get_current_cleaner, update_current_cleaner))
        .routes(routes!(create_cleaner_link, revoke_cleaner_link))
}

/// Lists the owner's cleaners by name, without the removed ones.
#[utoipa::path(get, path = "/cleaners", responses((status = OK, body = Page<Cleaner>)))]
async fn list_cleaners(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
) -> AppResult<Json<Page<Cleaner>>> {
    let cleaners = models::cleaners::list_cleaners(&state.pool, owner.id).await?;
    Ok(Json(Page::from_items(cleaners)))
}

/// Adds a cleaner. She has no link yet.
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

/// Changes a cleaner's name or language.
#[utoipa::path(patch, path = "/cleaners/{id}", request_body = UpdateCleanerRequest,
    responses((status = OK, body = Cleaner)))]
async fn update_cleaner(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateCleanerRequest>,
) -> AppResult<Json<Cleaner>> {
    let display_name = request.display_name.as_deref();
    cleaners::update_cleaner(&state, owner.id, id, display_name, request.language)
        .await
        .map(Json)
}

/// Revokes the cleaner's link, hands over her houses and cleanings, and archives her.
#[utoipa::path(delete, path = "/cleaners/{id}", params(RemoveCleanerQuery),
    responses((status = NO_CONTENT)))]
async fn remove_cleaner(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedQuery(query): ValidatedQuery<RemoveCleanerQuery>,
) -> AppResult<StatusCode> {
    cleaners::remove_cleaner(&state, owner.id, id, query.successor_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the cleaner who is calling.
#[utoipa::path(get, path = "/cleaner", responses((status = OK, body = Cleaner)))]
async fn get_current_cleaner(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
) -> AppResult<Json<Cleaner>> {
    models::cleaners::find_cleaner(&state.pool, cleaner.owner_id, cleaner.id)
        .await?
        .or_not_found("cleaner")
        .map(Json)
}

/// Changes the language of the cleaner who is calling.
#[utoipa::path(patch, path = "/cleaner", request_body = UpdateCurrentCleanerRequest,
    responses((status = OK, body = Cleaner)))]
async fn update_current_cleaner(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    ValidatedJson(request): ValidatedJson<UpdateCurrentCleanerRequest>,
) -> AppResult<Json<Cleaner>> {
    let language = Some(request.language);
    cleaners::update_cleaner(&state, cleaner.owner_id, cleaner.id, None, language)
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
#[utoipa::path(post, path = "/cleaner-sessions", security(()),
    request_body = CreateCleanerSessionRequest, responses((status = OK, body = CleanerSession)))]
async fn create_cleaner_session(
    State(state): State<AppState>,
    ValidatedJson(request): ValidatedJson<CreateCleanerSessionRequest>,
) -> AppResult<Json<CleanerSession>> {
    cleaner_links::exchange_link_token(&state, &request.link_token)
        .await
        .map(Json)
}
