use axum::{Json, extract::State};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::cleaning_work::{
        CleaningDetail, FinishCleaningRequest, SetNotesRequest, SetTickRequest, WorkAcknowledgement,
    },
    error::AppResult,
    extractors::{AuthenticatedCleaner, AuthenticatedUser, Path, ValidatedJson},
    services::cleaning_work::{
        detail::load_cleaning_detail,
        finish, notes,
        ticks::{TickTarget, set_tick},
    },
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_cleaning))
        .routes(routes!(set_item_tick))
        .routes(routes!(set_todo_tick))
        .routes(routes!(set_notes))
        .routes(routes!(finish_cleaning))
}

/// Returns a cleaning with all its work, to the owner or to a cleaner who has ever had it.
#[utoipa::path(get, path = "/cleanings/{id}", responses((status = OK, body = CleaningDetail)))]
async fn get_cleaning(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> AppResult<Json<CleaningDetail>> {
    load_cleaning_detail(&state, &session, id).await.map(Json)
}

/// Sets a checklist item's tick, and starts the cleaning. The item may be archived.
#[utoipa::path(put, path = "/cleanings/{id}/ticks/{itemId}", request_body = SetTickRequest,
    responses((status = OK, body = WorkAcknowledgement)))]
async fn set_item_tick(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    Path((id, item_id)): Path<(Uuid, Uuid)>,
    ValidatedJson(request): ValidatedJson<SetTickRequest>,
) -> AppResult<Json<WorkAcknowledgement>> {
    let target = TickTarget::Item(item_id);
    set_tick(&state, cleaner.owner_id, cleaner.id, id, target, request)
        .await
        .map(Json)
}

/// Sets a to-do's tick, and starts the cleaning. The to-do may be archived or no longer attached.
#[utoipa::path(put, path = "/cleanings/{id}/todo-ticks/{todoId}", request_body = SetTickRequest,
    responses((status = OK, body = WorkAcknowledgement)))]
async fn set_todo_tick(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    Path((id, todo_id)): Path<(Uuid, Uuid)>,
    ValidatedJson(request): ValidatedJson<SetTickRequest>,
) -> AppResult<Json<WorkAcknowledgement>> {
    let target = TickTarget::Todo(todo_id);
    set_tick(&state, cleaner.owner_id, cleaner.id, id, target, request)
        .await
        .map(Json)
}

/// Replaces the cleaner's notes on the cleaning. It does not start the cleaning.
#[utoipa::path(put, path = "/cleanings/{id}/notes", request_body = SetNotesRequest,
    responses((status = OK, body = WorkAcknowledgement)))]
async fn set_notes(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<SetNotesRequest>,
) -> AppResult<Json<WorkAcknowledgement>> {
    notes::set_notes(
        &state,
        cleaner.owner_id,
        cleaner.id,
        id,
        cleaner.language,
        request,
    )
    .await
    .map(Json)
}

/// Finishes the cleaning, freezes its fee and checklist, and notifies the owner.
///
/// Every area needs a stored or listed after photo. Otherwise the error is `after_photos_missing`,
/// and its `fieldErrors` maps the id of each such area to its name. After a cancellation or
/// reassignment, a Finish changes no status and alerts the owner.
#[utoipa::path(post, path = "/cleanings/{id}/finish", request_body = FinishCleaningRequest,
    responses((status = OK, body = CleaningDetail)))]
async fn finish_cleaning(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<FinishCleaningRequest>,
) -> AppResult<Json<CleaningDetail>> {
    finish::finish_cleaning(&state, cleaner.owner_id, cleaner.id, id, request).await?;
    load_cleaning_detail(&state, &cleaner.to_session(), id)
        .await
        .map(Json)
}
