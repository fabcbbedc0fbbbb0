use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::{
        calendar_connections::{CreateCalendarConnectionRequest, ReplaceFeedUrlRequest},
        pagination::Page,
    },
    error::AppResult,
    extractors::{AuthenticatedOwner, Path, ValidatedJson},
    integrations::pms_adapter::PmsListing,
    models::calendar_connections::CalendarConnection,
    services::{calendar_connections, calendar_sync},
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(
            list_calendar_connections,
            create_calendar_connection
        ))
        .routes(routes!(replace_feed_url, remove_calendar_connection))
        .routes(routes!(sync_calendar_connection))
        .routes(routes!(list_pms_listings))
}

/// Lists the house's connections, oldest first.
#[utoipa::path(get, path = "/houses/{id}/calendar-connections",
    responses((status = OK, body = Page<CalendarConnection>)))]
async fn list_calendar_connections(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<Json<Page<CalendarConnection>>> {
    let connections = calendar_connections::list_connections(&state, owner.id, id).await?;
    Ok(Json(Page::from_items(connections)))
}

/// Connects a feed or a PMS listing, and returns the connection after its first sync, also when
/// that sync failed.
#[utoipa::path(post, path = "/houses/{id}/calendar-connections",
    request_body = CreateCalendarConnectionRequest,
    responses((status = OK, body = CalendarConnection)))]
async fn create_calendar_connection(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<CreateCalendarConnectionRequest>,
) -> AppResult<Json<CalendarConnection>> {
    calendar_connections::create_connection(&state, owner.id, id, request)
        .await
        .map(Json)
}

/// "Sync now". Returns the connection after the sync, also when its `status` is `error`.
#[utoipa::path(post, path = "/calendar-connections/{id}/sync",
    responses((status = OK, body = CalendarConnection)))]
async fn sync_calendar_connection(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<Json<CalendarConnection>> {
    calendar_connections::sync_connection(&state, owner.id, id)
        .await
        .map(Json)
}

/// Replaces the feed URL and syncs. The new feed is matched to the stored reservations.
#[utoipa::path(put, path = "/calendar-connections/{id}", request_body = ReplaceFeedUrlRequest,
    responses((status = OK, body = CalendarConnection)))]
async fn replace_feed_url(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<ReplaceFeedUrlRequest>,
) -> AppResult<Json<CalendarConnection>> {
    calendar_connections::replace_feed_url(&state, owner.id, id, &request.feed_url)
        .await
        .map(Json)
}

/// Removes the connection and cancels the future cleanings that no other connection supplies.
#[utoipa::path(delete, path = "/calendar-connections/{id}", responses((status = NO_CONTENT)))]
async fn remove_calendar_connection(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    calendar_connections::remove_connection(&state, owner.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lists the PMS listings that the owner can connect. Empty when the server has no PMS adapter.
#[utoipa::path(get, path = "/pms-listings", responses((status = OK, body = Page<PmsListing>)))]
async fn list_pms_listings(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
) -> AppResult<Json<Page<PmsListing>>> {
    let listings = calendar_sync::list_pms_listings(&state, owner.id).await?;
    Ok(Json(Page::from_items(listings)))
}
