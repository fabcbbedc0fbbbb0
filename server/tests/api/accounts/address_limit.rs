use std::num::NonZeroU32;

use reqwest::Method;
use serde_json::json;

use crate::support::{ApiResponse, TestApp, spawn_app_with};

async fn spawn_app_with_limit(requests_per_minute: u32) -> TestApp {
    let limit = NonZeroU32::new(requests_per_minute);
    spawn_app_with(&[], |integrations| integrations.address_rate_limit = limit).await
}

/// Calls a public route as the proxy would. Within the limit, the response is `invalid_link`.
async fn send_forwarded_request(app: &TestApp, forwarded_for: &str) -> ApiResponse {
    let request = app
        .anonymous
        .build_request(Method::POST, "/cleaner-sessions")
        .header("x-forwarded-for", forwarded_for)
        .json(&json!({ "linkToken": "unknown" }));
    ApiResponse::from_request(request).await
}

async fn collect_statuses(app: &TestApp, forwarded_for_values: &[&str]) -> Vec<u16> {
    let mut statuses = Vec::new();
    for forwarded_for in forwarded_for_values {
        statuses.push(send_forwarded_request(app, forwarded_for).await.status);
    }
    statuses
}

#[tokio::test]
async fn request_past_the_limit_returns_429() {
    let app = spawn_app_with_limit(3).await;
    assert_eq!(collect_statuses(&app, &["203.0.113.1"; 3]).await, [401; 3]);

    let response = send_forwarded_request(&app, "203.0.113.1").await;

    response.assert_error(429, "too_many_attempts");
    assert_eq!(
        response.body["message"],
        "address exceeds requests_per_minute (3)"
    );
}

#[tokio::test]
async fn each_forwarded_address_has_its_own_limit() {
    let app = spawn_app_with_limit(1).await;

    let statuses = collect_statuses(&app, &["203.0.113.1", "203.0.113.2"]).await;

    assert_eq!(statuses, [401, 401]);
}

#[tokio::test]
async fn only_the_last_forwarded_entry_counts() {
    let app = spawn_app_with_limit(1).await;

    let statuses =
        collect_statuses(&app, &["192.0.2.1, 203.0.113.1", "192.0.2.2, 203.0.113.1"]).await;

    assert_eq!(statuses, [401, 429]);
}

#[tokio::test]
async fn addresses_of_one_ipv6_subnet_share_a_limit() {
    let app = spawn_app_with_limit(1).await;

    let statuses = collect_statuses(&app, &["2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"]).await;

    assert_eq!(statuses, [401, 429, 401]);
}

#[tokio::test]
async fn malformed_header_counts_against_the_peer() {
    let app = spawn_app_with_limit(1).await;

    assert_eq!(collect_statuses(&app, &["unknown", ""]).await, [401, 429]);
}

#[tokio::test]
async fn authenticated_routes_are_not_limited() {
    let app = spawn_app_with_limit(1).await;
    let owner = app.create_owner().await;

    owner.api.get("/owner").await.expect_success();
}
