use serde_json::json;

use super::helpers::{assert_fields, list_events, send_assignment, send_cancel, start_cleaning};
use crate::{cleaning_work::finish_cleaning, support::spawn_app};

#[tokio::test]
async fn reassignment_notifies_both_cleaners_once() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let successor = tenant.owner.create_cleaner().await;
    let id = tenant.create_cleaning("2031-03-06").await;

    for _ in 0..2 {
        let response = send_assignment(&tenant, id, Some(successor.id)).await;
        assert_eq!(response.expect_success()["cleanerId"], json!(successor.id));
    }

    let events = list_events(&tenant.cleaner.api).await;
    assert_eq!(events, ["booked", "cancelled"]);
    assert_eq!(list_events(&successor.api).await, ["booked"]);
}

#[tokio::test]
async fn reassignment_moves_the_cleaning_between_schedules() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let successor = tenant.owner.create_cleaner().await;
    let id = tenant.create_cleaning("2031-03-06").await;

    send_assignment(&tenant, id, Some(successor.id))
        .await
        .expect_success();

    assert!(tenant.cleaner.api.list_items("/schedule").await.is_empty());
    assert_eq!(successor.api.list_items("/schedule").await.len(), 1);
}

#[tokio::test]
async fn started_cleaning_can_be_reassigned() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let successor = tenant.owner.create_cleaner().await;
    let id = tenant.create_cleaning("2031-03-01").await;
    start_cleaning(&tenant, id).await;

    let response = send_assignment(&tenant, id, Some(successor.id)).await;

    let expected = json!({ "cleanerId": successor.id, "status": "in_progress" });
    assert_fields(&response.expect_success(), expected);
}

#[tokio::test]
async fn finished_cleaning_cannot_be_reassigned() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-01").await;
    finish_cleaning(&tenant, id).await;

    let response = send_assignment(&tenant, id, None).await;

    response.assert_error(409, "cleaning_finished");
}

#[tokio::test]
async fn cancelled_cleaning_cannot_be_reassigned() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    send_cancel(&tenant, id).await.expect_success();

    let response = send_assignment(&tenant, id, None).await;

    response.assert_error(409, "cleaning_cancelled");
}

#[tokio::test]
async fn cleaner_of_another_owner_returns_404() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;

    let response = send_assignment(&tenant, id, Some(other_tenant.cleaner.id)).await;

    response.assert_error(404, "not_found");
}
