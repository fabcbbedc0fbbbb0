use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::{
        pagination::Page,
        todos::{CreateTodoRequest, UpdateTodoRequest},
    },
    error::AppResult,
    extractors::{AuthenticatedOwner, Path, ValidatedJson},
    models::todos::Todo,
    services::todos,
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_todos, create_todo))
        .routes(routes!(update_todo, delete_todo))
}

/// Lists the house's to-dos, paused and completed ones included, oldest first.
#[utoipa::path(get, path = "/houses/{id}/todos", responses((status = OK, body = Page<Todo>)))]
async fn list_todos(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<Json<Page<Todo>>> {
    let items = todos::list_todos(&state, owner.id, id).await?;
    Ok(Json(Page::from_items(items)))
}

/// Adds a to-do, and attaches it to the scheduled cleanings on which it is due.
#[utoipa::path(post, path = "/houses/{id}/todos", request_body = CreateTodoRequest,
    responses((status = OK, body = Todo)))]
async fn create_todo(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<CreateTodoRequest>,
) -> AppResult<Json<Todo>> {
    todos::create_todo(&state, owner.id, id, request)
        .await
        .map(Json)
}

/// Edits, pauses or resumes a to-do. A cleaning that has started keeps its to-dos.
#[utoipa::path(put, path = "/todos/{id}", request_body = UpdateTodoRequest,
    responses((status = OK, body = Todo)))]
async fn update_todo(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateTodoRequest>,
) -> AppResult<Json<Todo>> {
    todos::update_todo(&state, owner.id, id, request)
        .await
        .map(Json)
}

/// Archives a to-do, and detaches it from the cleanings that have not started.
#[utoipa::path(delete, path = "/todos/{id}", responses((status = NO_CONTENT)))]
async fn delete_todo(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    todos::archive_todo(&state, owner.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
