use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    helpers::{
        assert_fields, create_answered_cleaning, create_unassigned_cleaning, get_cleaning,
        list_house_cleanings, send_assignment, send_cancel, send_confirmation, send_restore,
        send_times, start_cleaning,
    },
    test_feed::TestFeed,
};
use crate::{
    cleaning_work::finish_cleaning,
    support::{Tenant, list_field_values, spawn_app},
};

async fn list_statuses(tenant: &Tenant) -> Vec<Value> {
    list_field_values(&list_house_cleanings(tenant).await, "confirmationStatus")
}

async fn confirm_cleanings(tenant: &Tenant, cleaning_ids: &[Uuid]) {
    let response = send_confirmation(&tenant.cleaner.api, cleaning_ids, "confirmed").await;
    response.expect_success();
}

#[tokio::test]
async fn cleaner_confirms_several_cleanings_at_once() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let first_id = tenant.create_cleaning("2031-03-05").await;
    let second_id = tenant.create_cleaning("2031-03-06").await;

    confirm_cleanings(&tenant, &[first_id, second_id]).await;

    assert_eq!(list_statuses(&tenant).await, ["confirmed", "confirmed"]);
}

#[tokio::test]
async fn answer_can_change_before_the_start() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_answered_cleaning(&tenant, "2031-03-06", "declined").await;

    confirm_cleanings(&tenant, &[id]).await;

    assert_eq!(list_statuses(&tenant).await, ["confirmed"]);
}

#[tokio::test]
async fn answer_cannot_change_after_the_start() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_answered_cleaning(&tenant, "2031-03-01", "confirmed").await;
    start_cleaning(&tenant, id).await;

    let response = send_confirmation(&tenant.cleaner.api, &[id], "declined").await;

    response.assert_error(409, "cleaning_in_progress");
}

#[tokio::test]
async fn repeated_answer_succeeds_after_the_start() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_answered_cleaning(&tenant, "2031-03-01", "confirmed").await;
    start_cleaning(&tenant, id).await;

    let response = send_confirmation(&tenant.cleaner.api, &[id], "confirmed").await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn declined_cleaning_can_still_be_finished() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_answered_cleaning(&tenant, "2031-03-01", "declined").await;

    let cleaning = finish_cleaning(&tenant, id).await;

    assert_eq!(cleaning["status"], "finished");
}

#[tokio::test]
async fn request_with_an_unassigned_cleaning_changes_none() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let own_id = tenant.create_cleaning("2031-03-05").await;
    let other_id = create_unassigned_cleaning(&tenant, "2031-03-06").await;

    let response = send_confirmation(&tenant.cleaner.api, &[own_id, other_id], "confirmed").await;

    response.assert_error(404, "not_found");
    assert_eq!(list_statuses(&tenant).await, ["undelivered", "undelivered"]);
}

#[tokio::test]
async fn new_cleaner_resets_the_confirmation() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let successor = tenant.owner.create_cleaner().await;
    let id = create_answered_cleaning(&tenant, "2031-03-06", "confirmed").await;

    let response = send_assignment(&tenant, id, Some(successor.id)).await;

    let expected = json!({ "confirmationStatus": "undelivered", "dateChanged": false });
    assert_fields(&response.expect_success(), expected);
}

#[tokio::test]
async fn new_date_resets_the_confirmation() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let feed = TestFeed::connect(&tenant, &[("2031-03-02", "2031-03-06")]).await;
    confirm_cleanings(&tenant, &feed.cleaning_ids).await;

    feed.sync_reservations(&[("2031-03-02", "2031-03-07")])
        .await;

    let expected = json!({ "confirmationStatus": "undelivered", "dateChanged": true });
    assert_fields(&get_cleaning(&tenant, feed.cleaning_ids[0]).await, expected);
}

#[tokio::test]
async fn restore_resets_the_confirmation() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_answered_cleaning(&tenant, "2031-03-06", "confirmed").await;
    send_cancel(&tenant, id).await.expect_success();

    let cleaning = send_restore(&tenant, id).await.expect_success();

    assert_eq!(cleaning["confirmationStatus"], "undelivered");
}

#[tokio::test]
async fn new_time_keeps_the_confirmation() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_answered_cleaning(&tenant, "2031-03-06", "confirmed").await;

    let response = send_times(&tenant, id, json!({ "checkoutTime": "12:00" })).await;

    assert_eq!(response.expect_success()["confirmationStatus"], "confirmed");
}
