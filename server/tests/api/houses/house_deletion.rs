use serde_json::json;

use super::helpers::{
    get_cleaning, get_house_path, list_events, send_new_cleaning, start_cleaning,
};
use crate::{
    cleaning_work::finish_cleaning,
    support::{ApiResponse, Tenant, spawn_app},
};

async fn send_deletion(tenant: &Tenant) -> ApiResponse {
    tenant.owner.api.delete(&get_house_path(tenant)).await
}

#[tokio::test]
async fn deleted_house_is_not_listed() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    send_deletion(&tenant).await.expect_success();

    assert!(tenant.owner.api.list_items("/houses").await.is_empty());
}

#[tokio::test]
async fn deletion_cancels_scheduled_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;

    send_deletion(&tenant).await.expect_success();

    assert_eq!(get_cleaning(&tenant, id).await["status"], "cancelled");
}

#[tokio::test]
async fn repeated_deletion_notifies_the_cleaner_once() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-03-06").await;

    send_deletion(&tenant).await.expect_success();
    send_deletion(&tenant).await.expect_success();

    let events = list_events(&tenant.cleaner.api).await;
    assert_eq!(events, ["booked", "cancelled"]);
}

#[tokio::test]
async fn deletion_is_refused_while_a_cleaning_is_in_progress() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    start_cleaning(&tenant, tenant.create_cleaning("2031-03-01").await).await;

    let response = send_deletion(&tenant).await;

    response.assert_error(409, "cleaning_in_progress");
}

#[tokio::test]
async fn deletion_keeps_the_cleaners_balance() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    finish_cleaning(&tenant, tenant.create_cleaning("2031-03-01").await).await;

    send_deletion(&tenant).await.expect_success();

    let path = format!("/cleaners/{}/balance", tenant.cleaner.id);
    let balance = tenant.owner.api.get(&path).await.expect_success();
    assert_eq!(balance["owedCents"], 5000);
}

#[tokio::test]
async fn deleted_house_accepts_no_new_cleaning() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    send_deletion(&tenant).await.expect_success();

    let response = send_new_cleaning(&tenant, json!({ "date": "2031-03-06" })).await;

    response.assert_error(404, "not_found");
}
