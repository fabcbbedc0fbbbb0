use serde_json::json;

use super::helpers::assert_fields;
use crate::support::{ApiResponse, Tenant, TestApp, spawn_app};

fn get_link_path(tenant: &Tenant) -> String {
    format!("/cleaners/{}/link", tenant.cleaner.id)
}

async fn send_link_token(app: &TestApp, link_token: &str) -> ApiResponse {
    let request = json!({ "linkToken": link_token });
    app.anonymous.post("/cleaner-sessions", &request).await
}

async fn revoke_link(tenant: &Tenant) {
    let path = get_link_path(tenant);
    tenant.owner.api.delete(&path).await.expect_success();
}

#[tokio::test]
async fn link_is_the_join_url_with_a_hex_token_in_its_fragment() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let path = get_link_path(&tenant);

    let response = tenant.owner.api.post(&path, &json!({})).await;

    let link = response.expect_success();
    let (page_url, token) = link["url"].as_str().unwrap().split_once('#').unwrap();
    assert_eq!(page_url, "https://virada.example/join");
    assert_eq!(hex::decode(token).unwrap().len(), 32);
}

#[tokio::test]
async fn link_opens_several_sessions() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    let response = send_link_token(&app, &tenant.cleaner.link_token).await;

    let session = response.expect_success();
    let second_api = app.anonymous.with_token(session["token"].as_str().unwrap());
    assert_eq!(second_api.get("/schedule").await.status, 200);
    assert_eq!(tenant.cleaner.api.get("/schedule").await.status, 200);
}

#[tokio::test]
async fn unknown_link_returns_401() {
    let app = spawn_app().await;

    let response = send_link_token(&app, &"0".repeat(64)).await;

    response.assert_error(401, "invalid_link");
}

#[tokio::test]
async fn link_token_is_not_a_bearer_token() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let api = app.anonymous.with_token(&tenant.cleaner.link_token);

    let response = api.get("/schedule").await;

    response.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn revoked_link_returns_401() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    revoke_link(&tenant).await;

    let response = send_link_token(&app, &tenant.cleaner.link_token).await;

    response.assert_error(401, "invalid_link");
}

#[tokio::test]
async fn revocation_ends_only_that_cleaners_sessions() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_cleaner = tenant.owner.create_cleaner().await;

    revoke_link(&tenant).await;

    assert_eq!(tenant.cleaner.api.get("/schedule").await.status, 401);
    assert_eq!(other_cleaner.api.get("/schedule").await.status, 200);
}

#[tokio::test]
async fn cleaner_list_shows_a_revoked_link() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    revoke_link(&tenant).await;

    let cleaners = tenant.owner.api.list_items("/cleaners").await;
    let expected = json!({ "hasActiveLink": false, "linkRevoked": true });
    assert_fields(&cleaners[0], expected);
}

#[tokio::test]
async fn new_link_revokes_the_previous_one() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    let renewed = tenant.owner.sign_in_cleaner(tenant.cleaner.id).await;

    let response = send_link_token(&app, &tenant.cleaner.link_token).await;
    response.assert_error(401, "invalid_link");
    assert_eq!(tenant.cleaner.api.get("/schedule").await.status, 401);
    assert_eq!(renewed.api.get("/schedule").await.status, 200);
}

#[tokio::test]
async fn another_owner_cannot_create_or_revoke_the_link() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_owner = app.create_owner().await;
    let path = get_link_path(&tenant);

    let creation = other_owner.api.post(&path, &json!({})).await;
    let revocation = other_owner.api.delete(&path).await;

    creation.assert_error(404, "not_found");
    revocation.assert_error(404, "not_found");
    assert_eq!(tenant.cleaner.api.get("/schedule").await.status, 200);
}
