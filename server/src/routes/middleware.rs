use std::time::{Duration, Instant};

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request},
    http::{HeaderValue, StatusCode, header},
    middleware::{Next, from_fn, map_response},
    response::{IntoResponse, Response},
};
use tower_http::{
    CompressionLevel,
    catch_panic::CatchPanicLayer,
    compression::{CompressionLayer, DefaultPredicate, Predicate, predicate::SizeAbove},
    cors::CorsLayer,
    set_header::SetResponseHeaderLayer,
    timeout::TimeoutLayer,
};

use super::ApiRouter;
use crate::{
    domain::limits::MAX_JSON_BODY_BYTES,
    error::{AppError, ErrorCode},
    state::AppState,
};

/// Just below the app's 20 s timeout, and above a feed fetch's 15 s.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(19);

pub fn add_json_limits(router: ApiRouter) -> ApiRouter {
    router
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(TimeoutLayer::with_status_code(
            StatusCode::REQUEST_TIMEOUT,
            REQUEST_TIMEOUT,
        ))
        .layer(map_response(add_timeout_body))
}

pub fn add_common_layers(router: Router<AppState>, cors: Option<CorsLayer>) -> Router<AppState> {
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(DefaultPredicate::new().and(SizeAbove::new(1024)));
    let router = router
        .layer(CatchPanicLayer::custom(|_| {
            AppError::Internal(anyhow::anyhow!("handler panicked")).into_response()
        }))
        .layer(SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(compression)
        .layer(from_fn(log_request));
    match cors {
        Some(cors) => router.layer(cors),
        None => router,
    }
}

/// `TimeoutLayer` answers with an empty body.
async fn add_timeout_body(response: Response) -> Response {
    if response.status() != StatusCode::REQUEST_TIMEOUT {
        return response;
    }
    let message = format!("request did not complete within request_timeout ({REQUEST_TIMEOUT:?})");
    AppError::new(ErrorCode::RequestTimeout, message).into_response()
}

/// Logs the route template, never the URL, headers or body, which may hold secrets.
async fn log_request(route: Option<MatchedPath>, request: Request, next: Next) -> Response {
    let method = request.method().clone();
    let start_time = Instant::now();
    let response = next.run(request).await;
    tracing::info!(
        %method,
        route = route.as_ref().map(MatchedPath::as_str),
        status = response.status().as_u16(),
        duration_ms = start_time.elapsed().as_millis() as u64,
        "request completed"
    );
    response
}
