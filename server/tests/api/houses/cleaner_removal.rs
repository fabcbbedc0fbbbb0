use serde_json::json;
use uuid::Uuid;

use super::helpers::{
    get_cleaning, get_house, list_events, send_assignment, send_cancel, send_restore,
};
use crate::{
    cleaning_work::finish_cleaning,
    support::{ApiResponse, Tenant, spawn_app},
};

async fn send_removal(tenant: &Tenant, successor_id: Option<Uuid>) -> ApiResponse {
    let query = successor_id.map_or(String::new(), |id| format!("?successorId={id}"));
    let path = format!("/cleaners/{}{query}", tenant.cleaner.id);
    tenant.owner.api.delete(&path).await
}

#[tokio::test]
async fn removed_cleaner_is_not_listed() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    send_removal(&tenant, None).await.expect_success();

    assert!(tenant.owner.api.list_items("/cleaners").await.is_empty());
}

#[tokio::test]
async fn removal_ends_the_cleaners_session() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    send_removal(&tenant, None).await.expect_success();

    let response = tenant.cleaner.api.get("/schedule").await;
    response.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn successor_takes_the_houses_and_open_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let successor = tenant.owner.create_cleaner().await;
    let id = tenant.create_cleaning("2031-03-06").await;

    send_removal(&tenant, Some(successor.id))
        .await
        .expect_success();

    let expected_id = json!(successor.id);
    assert_eq!(get_house(&tenant).await["defaultCleanerId"], expected_id);
    assert_eq!(get_cleaning(&tenant, id).await["cleanerId"], expected_id);
    assert_eq!(list_events(&successor.api).await, ["booked"]);
}

#[tokio::test]
async fn removal_without_a_successor_unassigns_the_houses_and_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;

    send_removal(&tenant, None).await.expect_success();

    assert!(get_house(&tenant).await["defaultCleanerId"].is_null());
    assert!(get_cleaning(&tenant, id).await["cleanerId"].is_null());
}

#[tokio::test]
async fn removal_keeps_the_cleaners_balance() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    finish_cleaning(&tenant, tenant.create_cleaning("2031-03-01").await).await;

    send_removal(&tenant, None).await.expect_success();

    let path = format!("/cleaners/{}/balance", tenant.cleaner.id);
    let balance = tenant.owner.api.get(&path).await.expect_success();
    assert_eq!(balance["owedCents"], 5000);
}

#[tokio::test]
async fn repeated_removal_succeeds() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    send_removal(&tenant, None).await.expect_success();

    let response = send_removal(&tenant, None).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn cleaner_cannot_be_her_own_successor() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    let response = send_removal(&tenant, Some(tenant.cleaner.id)).await;

    response.assert_error(422, "validation_failed");
}

#[tokio::test]
async fn successor_of_another_owner_returns_404() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_tenant = app.create_tenant().await;

    let response = send_removal(&tenant, Some(other_tenant.cleaner.id)).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn removed_cleaner_cannot_be_assigned() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    send_removal(&tenant, None).await.expect_success();
    let id = tenant.create_cleaning("2031-03-06").await;

    let response = send_assignment(&tenant, id, Some(tenant.cleaner.id)).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn restored_cleaning_of_a_removed_cleaner_goes_to_the_default_cleaner() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let successor = tenant.owner.create_cleaner().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    send_cancel(&tenant, id).await.expect_success();
    send_removal(&tenant, Some(successor.id))
        .await
        .expect_success();

    let cleaning = send_restore(&tenant, id).await.expect_success();

    assert_eq!(cleaning["cleanerId"], json!(successor.id));
}
