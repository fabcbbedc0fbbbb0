use serde_json::json;
use uuid::Uuid;

use super::{
    helpers::{assert_fields, list_events, list_house_cleanings, send_cancel, send_new_cleaning},
    test_feed::TestFeed,
};
use crate::support::{get_id, spawn_app};

#[tokio::test]
async fn manual_cleaning_takes_the_house_defaults() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    let response = send_new_cleaning(&tenant, json!({ "date": "2031-03-06" })).await;

    let expected = json!({
        "houseName": "Harbor Cottage",
        "reservationId": null,
        "cleanerId": tenant.cleaner.id,
        "cleanerName": "Ana Souza",
        "checkoutAt": "2031-03-06T16:00:00Z",
        "status": "scheduled",
        "confirmationStatus": "undelivered",
        "feeCents": 5000,
    });
    assert_fields(&response.expect_success(), expected);
}

#[tokio::test]
async fn manual_cleaning_takes_the_requested_time_and_cleaner() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let cleaner = tenant.owner.create_cleaner().await;
    let fields = json!({ "date": "2031-03-06", "checkoutTime": "09:15", "cleanerId": cleaner.id });

    let cleaning = send_new_cleaning(&tenant, fields).await.expect_success();

    assert_eq!(cleaning["checkoutAt"], "2031-03-06T14:15:00Z");
    assert_eq!(cleaning["cleanerId"], json!(cleaner.id));
}

#[tokio::test]
async fn manual_cleaning_gets_the_next_checkin_from_the_calendars() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    TestFeed::connect(&tenant, &[("2031-03-06", "2031-03-08")]).await;

    let response = send_new_cleaning(&tenant, json!({ "date": "2031-03-06" })).await;

    let expected = json!({ "nextCheckinAt": "2031-03-06T21:00:00Z", "sameDay": true });
    assert_fields(&response.expect_success(), expected);
}

#[tokio::test]
async fn manual_cleaning_gets_the_due_todos() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let path = format!("/houses/{}/todos", tenant.house.id);
    let recurrence = json!({ "type": "once", "date": "2031-03-02" });
    let todo = json!({ "id": Uuid::new_v4(), "text": "Flip the rug", "recurrence": recurrence });
    tenant.owner.api.post(&path, &todo).await.expect_success();

    let response = send_new_cleaning(&tenant, json!({ "date": "2031-03-06" })).await;

    assert_eq!(response.expect_success()["todoCount"], 1);
}

#[tokio::test]
async fn repeated_request_notifies_the_cleaner_once() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;

    let response = send_new_cleaning(&tenant, json!({ "id": id, "date": "2031-03-06" })).await;

    assert_eq!(get_id(&response.expect_success()), id);
    assert_eq!(list_events(&tenant.cleaner.api).await, ["booked"]);
}

#[tokio::test]
async fn date_with_a_cleaning_returns_409() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-03-06").await;

    let response = send_new_cleaning(&tenant, json!({ "date": "2031-03-06" })).await;

    response.assert_error(409, "cleaning_date_taken");
    assert_eq!(list_house_cleanings(&tenant).await.len(), 1);
}

#[tokio::test]
async fn date_with_a_cancelled_cleaning_is_accepted() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    send_cancel(&tenant, id).await.expect_success();

    let response = send_new_cleaning(&tenant, json!({ "date": "2031-03-06" })).await;

    assert_eq!(response.expect_success()["status"], "scheduled");
}

#[tokio::test]
async fn extreme_date_returns_422() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    for date in ["9999-12-31", "0000-01-01"] {
        let response = send_new_cleaning(&tenant, json!({ "date": date })).await;

        response.assert_error(422, "validation_failed");
    }
}

#[tokio::test]
async fn cleaning_id_of_another_owner_returns_409() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_tenant = app.create_tenant().await;
    let id = other_tenant.create_cleaning("2031-03-06").await;

    let response = send_new_cleaning(&tenant, json!({ "id": id, "date": "2031-03-06" })).await;

    response.assert_error(409, "id_conflict");
}
