use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;

use super::ApiRouter;
use crate::{
    api_types::{
        messages::{CreateMessageRequest, Thread},
        pagination::{Page, PageQuery},
    },
    error::AppResult,
    extractors::{AuthenticatedUser, CleanerScope, ValidatedJson, ValidatedQuery},
    models::messages::{
        Message,
        unread_counts::{UnreadCounts, count_unread_items},
    },
    services::messages,
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_threads))
        .routes(routes!(list_messages, create_message))
        .routes(routes!(mark_thread_read))
        .routes(routes!(get_unread_counts))
}

/// Lists the caller's threads, the most recently active first.
///
/// A cleaner has one. An owner has one with each cleaner, except a removed one without messages.
#[utoipa::path(get, path = "/threads", responses((status = OK, body = Page<Thread>)))]
async fn list_threads(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
) -> AppResult<Json<Page<Thread>>> {
    messages::list_threads(&state, &session).await.map(Json)
}

/// Lists the messages between a cleaner and her owner, newest first. `limit` defaults to 30.
#[utoipa::path(get, path = "/cleaners/{id}/messages", params(("id" = Uuid, Path), PageQuery),
    responses((status = OK, body = Page<Message>)))]
async fn list_messages(
    State(state): State<AppState>,
    scope: CleanerScope,
    ValidatedQuery(query): ValidatedQuery<PageQuery>,
) -> AppResult<Json<Page<Message>>> {
    messages::list_messages(&state, scope.session.owner_id, scope.cleaner_id, query)
        .await
        .map(Json)
}

/// Sends a message, translated when the recipient's language differs from the sender's.
///
/// If the translator fails, the original is delivered and `translationStatus` is `failed`.
#[utoipa::path(post, path = "/cleaners/{id}/messages", params(("id" = Uuid, Path)),
    request_body = CreateMessageRequest, responses((status = OK, body = Message)))]
async fn create_message(
    State(state): State<AppState>,
    scope: CleanerScope,
    ValidatedJson(request): ValidatedJson<CreateMessageRequest>,
) -> AppResult<Json<Message>> {
    messages::send_message(&state, &scope.session, scope.cleaner_id, request)
        .await
        .map(Json)
}

/// Marks the other person's messages read, with their notifications.
#[utoipa::path(post, path = "/cleaners/{id}/messages/read", params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)))]
async fn mark_thread_read(
    State(state): State<AppState>,
    scope: CleanerScope,
) -> AppResult<StatusCode> {
    messages::mark_thread_read(&state, &scope.session, scope.cleaner_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Counts what the caller has not read, for the app's badges.
#[utoipa::path(get, path = "/unread-counts", responses((status = OK, body = UnreadCounts)))]
async fn get_unread_counts(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
) -> AppResult<Json<UnreadCounts>> {
    Ok(Json(count_unread_items(&state.pool, &session).await?))
}
