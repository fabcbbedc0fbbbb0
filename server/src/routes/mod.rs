//! One router per resource. `routes!` registers a handler and its OpenAPI operation together.

mod accounts;
mod calendar_connections;
mod cleaners;
mod cleaning_work;
mod cleanings;
mod events;
mod health;
mod houses;
mod ledger;
mod link_pages;
mod messages;
mod middleware;
mod notifications;
mod openapi;
mod photos;
mod purchases;
mod rate_limit;
mod reminders;
mod reports;
mod schedule;
mod supplies;
mod todos;

use std::num::NonZeroU32;

use axum::Router;
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::{AppError, ErrorCode},
    state::AppState,
};

pub use openapi::build_openapi_document;

type ApiRouter = OpenApiRouter<AppState>;

pub fn build_router(state: AppState) -> Router {
    let api_router = build_api_router(state.integrations.address_rate_limit);
    let router = link_pages::build_router()
        .nest("/api/v1", api_router.into())
        .fallback(async || AppError::not_found("route"))
        .method_not_allowed_fallback(async || {
            AppError::new(ErrorCode::MethodNotAllowed, "method is not allowed")
        });
    middleware::add_common_layers(router, state.integrations.cors.clone()).with_state(state)
}

fn build_api_router(address_rate_limit: Option<NonZeroU32>) -> ApiRouter {
    let public_router = accounts::build_public_router().merge(cleaners::build_public_router());
    let json_router = rate_limit::limit_requests_per_address(public_router, address_rate_limit)
        .merge(accounts::build_router())
        .merge(calendar_connections::build_router())
        .merge(cleaners::build_router())
        .merge(cleaning_work::build_router())
        .merge(cleanings::build_router())
        .merge(events::build_router())
        .merge(health::build_router())
        .merge(houses::build_router())
        .merge(ledger::build_router())
        .merge(messages::build_router())
        .merge(notifications::build_router())
        .merge(photos::build_router())
        .merge(purchases::build_router())
        .merge(reminders::build_router())
        .merge(reports::build_router())
        .merge(schedule::build_router())
        .merge(supplies::build_router())
        .merge(todos::build_router());
    // An upload has its own size limit, and a timeout that only a stalled transfer reaches.
    middleware::add_json_limits(json_router).merge(photos::build_upload_router())
}
