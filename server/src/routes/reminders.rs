use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::{
        pagination::Page,
        reminders::{CreateReminderRequest, UpdateReminderRequest},
    },
    error::{AppError, AppResult, OrNotFound},
    extractors::{AuthenticatedOwner, Path, ValidatedJson},
    models::{self, reminders::Reminder},
    services::reminders,
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_reminders, create_reminder))
        .routes(routes!(update_reminder, delete_reminder))
}

/// Lists the house's reminders, paused ones included, oldest first.
#[utoipa::path(get, path = "/houses/{id}/reminders",
    responses((status = OK, body = Page<Reminder>)))]
async fn list_reminders(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<Json<Page<Reminder>>> {
    let items = reminders::list_reminders(&state, owner.id, id).await?;
    Ok(Json(Page::from_items(items)))
}

/// Adds a standing note to every unfinished cleaning of the house.
#[utoipa::path(post, path = "/houses/{id}/reminders", request_body = CreateReminderRequest,
    responses((status = OK, body = Reminder)))]
async fn create_reminder(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<CreateReminderRequest>,
) -> AppResult<Json<Reminder>> {
    reminders::create_reminder(&state, owner.id, id, request)
        .await
        .map(Json)
}

/// Edits, pauses or resumes a reminder. Finished cleanings keep the text that they had.
#[utoipa::path(put, path = "/reminders/{id}", request_body = UpdateReminderRequest,
    responses((status = OK, body = Reminder)))]
async fn update_reminder(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateReminderRequest>,
) -> AppResult<Json<Reminder>> {
    models::reminders::update_reminder(&state.pool, owner.id, id, &request.text, request.active)
        .await?
        .or_not_found("reminder")
        .map(Json)
}

/// Archives a reminder.
#[utoipa::path(delete, path = "/reminders/{id}", responses((status = NO_CONTENT)))]
async fn delete_reminder(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    if !models::reminders::archive_reminder(&state.pool, owner.id, id).await? {
        return Err(AppError::not_found("reminder"));
    }
    Ok(StatusCode::NO_CONTENT)
}
