use jiff::SignedDuration;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{build_thread_path, create_participants, send_message};
use crate::support::{ApiClient, START_TIME, TestCleaner, collect_field, get_id, spawn_app};

async fn mark_thread_read(reader: &ApiClient, cleaner: &TestCleaner) {
    let path = format!("{}/read", build_thread_path(cleaner));
    reader.post(&path, &json!({})).await.expect_success();
}

async fn get_unread_counts(reader: &ApiClient) -> Value {
    reader.get("/unread-counts").await.expect_success()
}

async fn create_report(cleaner: &TestCleaner, cleaning_id: Uuid, report_type: &str) -> Uuid {
    let request = json!({
        "id": Uuid::new_v4(),
        "type": report_type,
        "severity": "cosmetic",
        "guestCaused": "unsure",
        "description": "Porta solta",
        "photoIds": [Uuid::new_v4()],
        "occurredAt": START_TIME,
    });
    let path = format!("/cleanings/{cleaning_id}/reports");
    get_id(&cleaner.api.post(&path, &request).await.expect_success())
}

#[tokio::test]
async fn reading_marks_only_the_received_messages() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    send_message(&cleaner.api, &cleaner, "Bom dia").await;
    send_message(&owner.api, &cleaner, "Good morning").await;

    mark_thread_read(&owner.api, &cleaner).await;

    let messages = owner.api.list_items(&build_thread_path(&cleaner)).await;
    assert_eq!(
        collect_field(&messages, "readAt"),
        json!([null, START_TIME])
    );
}

#[tokio::test]
async fn reading_again_keeps_the_first_read_time() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    send_message(&owner.api, &cleaner, "Good morning").await;
    mark_thread_read(&cleaner.api, &cleaner).await;
    app.clock.advance_time(SignedDuration::from_hours(1));

    mark_thread_read(&cleaner.api, &cleaner).await;

    let messages = owner.api.list_items(&build_thread_path(&cleaner)).await;
    assert_eq!(messages[0]["readAt"], START_TIME);
}

#[tokio::test]
async fn reading_marks_only_the_notifications_of_that_thread_and_reader() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    let second_cleaner = owner.create_cleaner().await;
    send_message(&owner.api, &cleaner, "Good morning").await;
    send_message(&cleaner.api, &cleaner, "Bom dia").await;
    send_message(&second_cleaner.api, &second_cleaner, "Oi").await;

    mark_thread_read(&owner.api, &cleaner).await;

    for (reader, expected) in [
        (&owner.api, json!([null, START_TIME])),
        (&cleaner.api, json!([null])),
    ] {
        let notifications = reader.list_items("/notifications").await;
        assert_eq!(collect_field(&notifications, "readAt"), expected);
    }
}

#[tokio::test]
async fn message_count_covers_the_unread_messages_sent_to_the_caller() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    let second_cleaner = owner.create_cleaner().await;
    send_message(&cleaner.api, &cleaner, "Bom dia").await;
    mark_thread_read(&owner.api, &cleaner).await;

    send_message(&owner.api, &cleaner, "Good morning").await;
    send_message(&cleaner.api, &cleaner, "Cheguei").await;
    send_message(&second_cleaner.api, &second_cleaner, "Oi").await;

    for (reader, expected_count) in [(&owner.api, 2), (&cleaner.api, 1), (&second_cleaner.api, 0)] {
        assert_eq!(get_unread_counts(reader).await["messages"], expected_count);
    }
}

#[tokio::test]
async fn each_unread_item_is_in_one_count() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let cleaning_id = tenant.create_cleaning("2031-03-02").await;

    send_message(&tenant.cleaner.api, &tenant.cleaner, "Cheguei").await;
    for report_type in ["damage", "repair", "repair"] {
        create_report(&tenant.cleaner, cleaning_id, report_type).await;
    }

    assert_eq!(
        get_unread_counts(&tenant.owner.api).await,
        json!({ "messages": 1, "damageReports": 1, "repairReports": 2, "notifications": 0 })
    );
    assert_eq!(
        get_unread_counts(&tenant.cleaner.api).await,
        json!({ "messages": 0, "damageReports": 0, "repairReports": 0, "notifications": 1 })
    );
}

#[tokio::test]
async fn read_report_is_not_counted() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let cleaning_id = tenant.create_cleaning("2031-03-01").await;
    let report_id = create_report(&tenant.cleaner, cleaning_id, "damage").await;
    let api = &tenant.owner.api;

    api.patch(&format!("/reports/{report_id}"), &json!({ "read": true }))
        .await
        .expect_success();

    assert_eq!(get_unread_counts(api).await["damageReports"], 0);
}
