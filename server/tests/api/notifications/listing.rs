use jiff::SignedDuration;
use serde_json::{Value, json};
use uuid::Uuid;
use virada_server::jobs::translations::translate_pending_texts;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::any};

use super::delivery_app::{spawn_delivery_app, spawn_delivery_app_with};
use crate::support::{ApiClient, START_TIME};

/// The value of `field_name` in each of the caller's notifications.
async fn list_field(api: &ApiClient, field_name: &str) -> Value {
    let notifications = api.list_items("/notifications").await;
    notifications
        .iter()
        .map(|item| item[field_name].clone())
        .collect()
}

async fn mark_read(api: &ApiClient, request: Value) {
    api.post("/notifications/read", &request)
        .await
        .expect_success();
}

#[tokio::test]
async fn each_caller_lists_only_their_own_notifications() {
    let app = spawn_delivery_app().await;
    let other_cleaner = app.tenant.owner.create_cleaner().await;
    let other_owner = app.server.create_owner().await;

    app.tenant.create_cleaning("2031-03-08").await;
    app.notify_owner().await;

    assert_eq!(
        list_field(&app.tenant.owner.api, "event").await,
        json!(["finished"])
    );
    assert_eq!(
        list_field(&app.tenant.cleaner.api, "event").await,
        json!(["booked"])
    );
    assert_eq!(list_field(&other_cleaner.api, "event").await, json!([]));
    assert_eq!(list_field(&other_owner.api, "event").await, json!([]));
}

#[tokio::test]
async fn pages_run_from_newest_to_oldest() {
    let app = spawn_delivery_app().await;
    let api = &app.tenant.cleaner.api;
    app.tenant
        .cancel_cleaning(app.tenant.create_cleaning("2031-03-08").await)
        .await;

    let first_page = api.get("/notifications?limit=1").await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let path = format!("/notifications?limit=1&cursor={cursor}");
    let second_page = api.get(&path).await.expect_success();

    assert_eq!(first_page["items"][0]["event"], "cancelled");
    assert_eq!(second_page["items"][0]["event"], "booked");
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn invalid_page_query_returns_422() {
    let app = spawn_delivery_app().await;

    for query in ["limit=0", "limit=201", "cursor=abc"] {
        let response = app
            .tenant
            .owner
            .api
            .get(&format!("/notifications?{query}"))
            .await;
        response.assert_error(422, "validation_failed");
    }
}

#[tokio::test]
async fn text_follows_a_change_of_language() {
    let app = spawn_delivery_app().await;
    let api = &app.tenant.owner.api;
    app.notify_owner().await;

    api.patch("/owner", &json!({ "language": "pt-BR" }))
        .await
        .expect_success();

    assert_eq!(list_field(api, "title").await, json!(["Limpeza concluída"]));
}

#[tokio::test]
async fn quoted_report_is_listed_with_its_stored_translation() {
    let translator = MockServer::start().await;
    let response = ResponseTemplate::new(200).set_body_json(json!({ "result": "Leaking tap" }));
    Mock::given(any())
        .respond_with(response)
        .mount(&translator)
        .await;
    let app = spawn_delivery_app_with(&[("TRANSLATOR_URL", &translator.uri())]).await;
    let path = format!(
        "/cleanings/{}/reports",
        app.tenant.create_cleaning("2031-03-01").await
    );
    let request = json!({
        "id": Uuid::new_v4(), "type": "repair", "severity": "functional", "guestCaused": "no",
        "description": "Torneira pingando", "photoIds": [Uuid::new_v4()], "occurredAt": START_TIME,
    });
    app.tenant
        .cleaner
        .api
        .post(&path, &request)
        .await
        .expect_success();
    // The first read queues the text for translation.
    list_field(&app.tenant.owner.api, "body").await;

    translate_pending_texts(&app.server.state).await.unwrap();

    let expected_body = "Harbor Cottage. Ana Souza found something to fix: Leaking tap";
    assert_eq!(
        list_field(&app.tenant.owner.api, "body").await,
        json!([expected_body])
    );
}

#[tokio::test]
async fn reading_by_id_leaves_the_others_unread() {
    let app = spawn_delivery_app().await;
    let api = &app.tenant.owner.api;
    app.notify_owner().await;
    app.notify_owner().await;
    let ids = list_field(api, "id").await;

    mark_read(api, json!({ "ids": [ids[0]] })).await;

    assert_eq!(list_field(api, "readAt").await, json!([START_TIME, null]));
}

#[tokio::test]
async fn reading_without_ids_marks_all_read() {
    let app = spawn_delivery_app().await;
    let api = &app.tenant.owner.api;
    app.notify_owner().await;
    app.notify_owner().await;

    mark_read(api, json!({})).await;

    assert_eq!(
        list_field(api, "readAt").await,
        json!([START_TIME, START_TIME])
    );
}

#[tokio::test]
async fn reading_again_keeps_the_first_read_time() {
    let app = spawn_delivery_app().await;
    let api = &app.tenant.owner.api;
    app.notify_owner().await;
    mark_read(api, json!({})).await;
    app.server.clock.advance_time(SignedDuration::from_hours(1));

    mark_read(api, json!({})).await;

    assert_eq!(list_field(api, "readAt").await, json!([START_TIME]));
}

#[tokio::test]
async fn notification_of_another_recipient_cannot_be_marked_read() {
    let app = spawn_delivery_app().await;
    app.notify_owner().await;
    let ids = list_field(&app.tenant.owner.api, "id").await;

    mark_read(&app.tenant.cleaner.api, json!({ "ids": ids })).await;
    mark_read(&app.server.create_owner().await.api, json!({ "ids": ids })).await;

    assert_eq!(
        list_field(&app.tenant.owner.api, "readAt").await,
        json!([null])
    );
}
