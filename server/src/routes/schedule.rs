use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;

use super::ApiRouter;
use crate::{
    api_types::{
        pagination::{Page, PageQuery},
        schedule::ConfirmCleaningsRequest,
    },
    error::AppResult,
    extractors::{AuthenticatedCleaner, ValidatedJson, ValidatedQuery},
    models::cleanings::CleaningSummary,
    services::schedule,
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_schedule))
        .routes(routes!(confirm_cleanings))
}

/// Lists the cleaner's cleanings that are in progress, finished today, or scheduled from 7 days
/// ago onward, by `checkoutAt`. An `undelivered` one becomes `delivered`.
#[utoipa::path(get, path = "/schedule", params(PageQuery),
    responses((status = OK, body = Page<CleaningSummary>)))]
async fn get_schedule(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    ValidatedQuery(query): ValidatedQuery<PageQuery>,
) -> AppResult<Json<Page<CleaningSummary>>> {
    schedule::deliver_schedule(&state, cleaner.owner_id, cleaner.id, &query)
        .await
        .map(Json)
}

/// Confirms or declines cleanings. The cleaner can change her answer until a cleaning starts.
#[utoipa::path(put, path = "/cleaning-confirmations", request_body = ConfirmCleaningsRequest,
    responses((status = NO_CONTENT)))]
async fn confirm_cleanings(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    ValidatedJson(request): ValidatedJson<ConfirmCleaningsRequest>,
) -> AppResult<StatusCode> {
    schedule::confirm_cleanings(&state, cleaner.owner_id, cleaner.id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}
