use reqwest::{Method, header::CONTENT_TYPE};
use serde_json::{Value, json};
use uuid::Uuid;
use virada_server::routes::build_openapi_document;

use crate::support::{ApiResponse, spawn_app};

#[test]
fn openapi_file_matches_the_routes() {
    let committed: Value = serde_json::from_slice(&std::fs::read("openapi.json").unwrap()).unwrap();

    let generated = serde_json::to_value(build_openapi_document()).unwrap();

    assert!(
        committed == generated,
        "openapi.json is stale: run `npm run generate:api`"
    );
}

#[tokio::test]
async fn health_answers_without_a_token() {
    let app = spawn_app().await;

    assert_eq!(app.anonymous.get("/health").await.status, 200);
}

#[tokio::test]
async fn unknown_route_returns_a_json_404() {
    let app = spawn_app().await;

    app.anonymous
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn malformed_json_returns_400() {
    let app = spawn_app().await;
    let request = app
        .anonymous
        .build_request(Method::POST, "/owners")
        .header(CONTENT_TYPE, "application/json")
        .body("{");

    ApiResponse::from_request(request)
        .await
        .assert_error(400, "malformed_request");
}

#[tokio::test]
async fn nul_character_returns_422() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let request = json!({ "id": Uuid::new_v4(), "displayName": "A\0na", "language": "en" });

    owner
        .api
        .post("/cleaners", &request)
        .await
        .assert_error(422, "validation_failed");
}

#[tokio::test]
async fn wrong_role_returns_403() {
    let app = spawn_app().await;
    let cleaner = app.create_owner().await.create_cleaner().await;

    cleaner
        .api
        .post("/cleaners", &json!({}))
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn database_failure_returns_503_instead_of_401() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    sqlx::query("ALTER TABLE sessions RENAME TO unavailable_sessions")
        .execute(&app.state.pool)
        .await
        .unwrap();

    owner
        .api
        .delete("/session")
        .await
        .assert_error(503, "service_unavailable");
}

#[tokio::test]
async fn json_body_is_limited_to_256_kb() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let send_padded_body = |byte_count: usize| {
        let request = owner.api.build_request(Method::PATCH, "/owner");
        let body = format!("{{{}}}", " ".repeat(byte_count - 2));
        ApiResponse::from_request(request.header(CONTENT_TYPE, "application/json").body(body))
    };

    let at_limit = send_padded_body(256 * 1024).await;
    let past_limit = send_padded_body(256 * 1024 + 1).await;

    at_limit.expect_success();
    past_limit.assert_error(413, "body_too_large");
}
