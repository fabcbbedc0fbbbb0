use axum::{Json, extract::State};
use serde_json::{Value, json};
use utoipa_axum::routes;

use super::ApiRouter;
use crate::{error::AppResult, models::database::ping_database, state::AppState};

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_health))
}

/// Answers after one database round trip.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, body = Object)))]
async fn get_health(State(state): State<AppState>) -> AppResult<Json<Value>> {
    ping_database(&state.pool).await?;
    Ok(Json(json!({ "status": "ok" })))
}
