use axum::{Json, extract::State};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::{
        cleanings::{
            AssignCleaningRequest, CreateCleaningRequest, HouseCleaningsQuery,
            OverrideCleaningTimesRequest, PastCleaningsQuery,
        },
        pagination::{Page, PageQuery},
    },
    error::AppResult,
    extractors::{AuthenticatedOwner, AuthenticatedUser, Path, ValidatedJson, ValidatedQuery},
    models::cleanings::CleaningSummary,
    services::cleanings::{assignment, cancellation, creation, lists, times},
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_house_cleanings, create_cleaning))
        .routes(routes!(list_past_cleanings))
        .routes(routes!(assign_cleaning))
        .routes(routes!(override_cleaning_times))
        .routes(routes!(cancel_cleaning))
        .routes(routes!(restore_cleaning))
}

/// Lists a house's cleanings by `checkoutAt`, cancelled ones included.
#[utoipa::path(get, path = "/houses/{id}/cleanings", params(HouseCleaningsQuery, PageQuery),
    responses((status = OK, body = Page<CleaningSummary>)))]
async fn list_house_cleanings(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedQuery(query): ValidatedQuery<HouseCleaningsQuery>,
    ValidatedQuery(page): ValidatedQuery<PageQuery>,
) -> AppResult<Json<Page<CleaningSummary>>> {
    lists::list_house_cleanings(&state, owner.id, id, query.from, &page)
        .await
        .map(Json)
}

/// Lists the caller's cleanings from before their house's today, newest first.
#[utoipa::path(get, path = "/past-cleanings", params(PastCleaningsQuery, PageQuery),
    responses((status = OK, body = Page<CleaningSummary>)))]
async fn list_past_cleanings(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
    ValidatedQuery(query): ValidatedQuery<PastCleaningsQuery>,
    ValidatedQuery(page): ValidatedQuery<PageQuery>,
) -> AppResult<Json<Page<CleaningSummary>>> {
    lists::list_past_cleanings(&state, &session, query.house_id, &page)
        .await
        .map(Json)
}

/// Adds a cleaning by hand, on a date that has none. Sync never moves or cancels it.
#[utoipa::path(post, path = "/houses/{id}/cleanings", request_body = CreateCleaningRequest,
    responses((status = OK, body = CleaningSummary)))]
async fn create_cleaning(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<CreateCleaningRequest>,
) -> AppResult<Json<CleaningSummary>> {
    creation::create_cleaning(&state, owner.id, id, request)
        .await
        .map(Json)
}

/// Gives a scheduled or in-progress cleaning to another cleaner, or to nobody.
#[utoipa::path(put, path = "/cleanings/{id}/cleaner", request_body = AssignCleaningRequest,
    responses((status = OK, body = CleaningSummary)))]
async fn assign_cleaning(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<AssignCleaningRequest>,
) -> AppResult<Json<CleaningSummary>> {
    assignment::assign_cleaning(&state, owner.id, id, request.cleaner_id)
        .await
        .map(Json)
}

/// Overrides a cleaning's checkout or next check-in time, until the cleaning changes date.
#[utoipa::path(put, path = "/cleanings/{id}/times", request_body = OverrideCleaningTimesRequest,
    responses((status = OK, body = CleaningSummary)))]
async fn override_cleaning_times(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<OverrideCleaningTimesRequest>,
) -> AppResult<Json<CleaningSummary>> {
    times::override_cleaning_times(&state, owner.id, id, request)
        .await
        .map(Json)
}

/// Cancels a cleaning that is not finished.
#[utoipa::path(post, path = "/cleanings/{id}/cancel",
    responses((status = OK, body = CleaningSummary)))]
async fn cancel_cleaning(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<Json<CleaningSummary>> {
    cancellation::cancel_cleaning(&state, owner.id, id)
        .await
        .map(Json)
}

/// Restores a cleaning that the owner cancelled.
#[utoipa::path(post, path = "/cleanings/{id}/restore",
    responses((status = OK, body = CleaningSummary)))]
async fn restore_cleaning(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<Json<CleaningSummary>> {
    cancellation::restore_cleaning(&state, owner.id, id)
        .await
        .map(Json)
}
