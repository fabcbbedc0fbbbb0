use axum::{Json, extract::State, http::StatusCode};
use jiff_sqlx::ToSqlx;
use utoipa_axum::routes;

use super::ApiRouter;
use crate::{
    api_types::{
        notifications::{Notification, PushTokenRequest, ReadNotificationsRequest},
        pagination::{Page, PageQuery},
    },
    domain::notifications::PushDevice,
    error::AppResult,
    extractors::{AuthenticatedUser, ValidatedJson, ValidatedQuery},
    models,
    services::notifications,
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_notifications))
        .routes(routes!(mark_notifications_read))
        .routes(routes!(register_push_token, delete_push_token))
}

/// Lists the caller's notifications, newest first and 50 a page by default, whatever happened to
/// their push or email.
#[utoipa::path(get, path = "/notifications", params(PageQuery),
    responses((status = OK, body = Page<Notification>)))]
async fn list_notifications(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
    ValidatedQuery(query): ValidatedQuery<PageQuery>,
) -> AppResult<Json<Page<Notification>>> {
    notifications::list_notifications(&state, &session, &query)
        .await
        .map(Json)
}

/// Marks notifications read. An id that is not one of the caller's is ignored.
#[utoipa::path(post, path = "/notifications/read", request_body = ReadNotificationsRequest,
    responses((status = NO_CONTENT)))]
async fn mark_notifications_read(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
    ValidatedJson(request): ValidatedJson<ReadNotificationsRequest>,
) -> AppResult<StatusCode> {
    let (ids, now) = (request.ids.as_deref(), state.now().to_sqlx());
    models::notifications::mark_notifications_read(&state.pool, &session, ids, now).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sets the device that receives the caller's pushes for as long as this session lasts.
#[utoipa::path(put, path = "/push-token", request_body = PushTokenRequest,
    responses((status = NO_CONTENT)))]
async fn register_push_token(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
    ValidatedJson(PushTokenRequest { token, platform }): ValidatedJson<PushTokenRequest>,
) -> AppResult<StatusCode> {
    notifications::register_device(&state, &session, &PushDevice { token, platform }).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stops pushes to this session's device. An owner with no device gets email instead.
#[utoipa::path(delete, path = "/push-token", responses((status = NO_CONTENT)))]
async fn delete_push_token(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
) -> AppResult<StatusCode> {
    models::push_tokens::delete_session_token(&state.pool, session.id).await?;
    Ok(StatusCode::NO_CONTENT)
}
