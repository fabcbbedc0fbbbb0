use std::time::Duration;

use axum::{
    extract::State,
    response::{
        IntoResponse,
        sse::{Event, KeepAlive, Sse},
    },
};
use tokio_stream::StreamExt;
use utoipa_axum::routes;

use super::ApiRouter;
use crate::{
    api_types::events::ResourceChange, extractors::AuthenticatedUser,
    services::events::stream_changes, state::AppState,
};

const KEEP_ALIVE_INTERVAL: Duration = Duration::from_secs(15);

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(stream_events))
}

/// Streams the name of each resource that changes, as server-sent events.
///
/// The first event names `all`, and so does any that follows missed changes. A comment keeps an
/// idle stream alive every 15 seconds. The stream ends with its session.
#[utoipa::path(get, path = "/events",
    responses((status = OK, body = ResourceChange, content_type = "text/event-stream")))]
async fn stream_events(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
) -> impl IntoResponse {
    let events = stream_changes(state, session).map(|change| Event::default().json_data(change));
    let response = Sse::new(events).keep_alive(KeepAlive::new().interval(KEEP_ALIVE_INTERVAL));
    // Without this header, nginx buffers the events.
    ([("x-accel-buffering", "no")], response)
}
