use serde_json::json;
use virada_server::domain::enums::{DeliveryChannel::Push, DeliveryStatus::Sent};

use super::{
    delivery_app::{DeliveryApp, register_device, spawn_delivery_app},
    fake_push_gateway::PushBehavior,
};
use crate::support::{ApiClient, spawn_app};

async fn open_second_cleaner_session(app: &DeliveryApp) -> ApiClient {
    let api = &app.server.anonymous;
    let request = json!({ "linkToken": app.tenant.cleaner.link_token });
    let session = api
        .post("/cleaner-sessions", &request)
        .await
        .expect_success();
    api.with_token(session["token"].as_str().unwrap())
}

/// Books a cleaning, delivers its push, and returns the tokens of every push so far.
async fn push_booking(app: &DeliveryApp, date: &str) -> Vec<String> {
    app.tenant.create_cleaning(date).await;
    app.run_delivery_jobs().await;
    let devices = app.list_pushes().into_iter().flat_map(|push| push.devices);
    devices.map(|device| device.token).collect()
}

#[tokio::test]
async fn registration_reaches_the_gateway() {
    let app = spawn_delivery_app().await;

    register_device(&app.tenant.cleaner.api, "new-token").await;

    let expected_registration = (app.tenant.cleaner.id, "new-token".to_owned());
    assert_eq!(
        app.gateway.registrations.list_items().pop(),
        Some(expected_registration)
    );
}

#[tokio::test]
async fn new_token_replaces_the_token_of_its_session() {
    let app = spawn_delivery_app().await;

    register_device(&app.tenant.cleaner.api, "new-token").await;

    assert_eq!(push_booking(&app, "2031-03-08").await, ["new-token"]);
}

#[tokio::test]
async fn push_reaches_each_device_of_its_recipient() {
    let app = spawn_delivery_app().await;

    register_device(&open_second_cleaner_session(&app).await, "tablet-token").await;

    assert_eq!(
        push_booking(&app, "2031-03-08").await,
        ["cleaner-token", "tablet-token"]
    );
}

#[tokio::test]
async fn device_with_two_sessions_gets_one_push() {
    let app = spawn_delivery_app().await;

    register_device(&open_second_cleaner_session(&app).await, "cleaner-token").await;

    assert_eq!(push_booking(&app, "2031-03-08").await, ["cleaner-token"]);
}

#[tokio::test]
async fn registering_with_a_second_owner_keeps_the_first_registration() {
    let app = spawn_delivery_app().await;
    let second_tenant = app.server.create_tenant().await;

    register_device(&second_tenant.cleaner.api, "cleaner-token").await;

    assert_eq!(push_booking(&app, "2031-03-08").await, ["cleaner-token"]);
}

#[tokio::test]
async fn revoked_link_stops_pushes() {
    let app = spawn_delivery_app().await;

    let path = format!("/cleaners/{}/link", app.tenant.cleaner.id);
    app.tenant.owner.api.delete(&path).await.expect_success();

    assert!(push_booking(&app, "2031-03-08").await.is_empty());
}

#[tokio::test]
async fn unregistered_token_is_not_used_again() {
    let app = spawn_delivery_app().await;
    app.gateway
        .set_behavior(PushBehavior::UnregisterFirstDevice);
    push_booking(&app, "2031-03-08").await;

    push_booking(&app, "2031-03-09").await;

    assert_eq!(app.list_pushes().len(), 1);
}

#[tokio::test]
async fn push_is_sent_when_one_of_two_devices_accepts_it() {
    let app = spawn_delivery_app().await;
    register_device(&open_second_cleaner_session(&app).await, "tablet-token").await;
    app.gateway
        .set_behavior(PushBehavior::UnregisterFirstDevice);

    push_booking(&app, "2031-03-08").await;

    assert_eq!(app.list_statuses(Push).await, [Sent]);
}

#[tokio::test]
async fn token_at_the_length_limit_is_stored() {
    let app = spawn_delivery_app().await;
    let token = "a".repeat(4_096);

    register_device(&app.tenant.cleaner.api, &token).await;

    assert_eq!(push_booking(&app, "2031-03-08").await, [token]);
}

#[tokio::test]
async fn invalid_registration_returns_422() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    for (token, platform) in [(" ", "ios"), (&"a".repeat(4_097), "ios"), ("token", "web")] {
        let request = json!({ "token": token, "platform": platform });
        let response = owner.api.put("/push-token", &request).await;
        response.assert_error(422, "validation_failed");
    }
}
