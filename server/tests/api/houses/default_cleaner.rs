use serde_json::{Value, json};

use super::helpers::{
    create_unassigned_cleaning, list_events, list_house_cleanings, start_cleaning,
};
use crate::support::{ApiResponse, Tenant, list_field_values, spawn_app};

async fn send_default_cleaner(tenant: &Tenant, request: Value) -> ApiResponse {
    let path = format!("/houses/{}/default-cleaner", tenant.house.id);
    tenant.owner.api.put(&path, &request).await
}

async fn set_default_cleaner(tenant: &Tenant, request: Value) {
    send_default_cleaner(tenant, request).await.expect_success();
}

async fn list_cleaner_ids(tenant: &Tenant) -> Value {
    let cleanings = list_house_cleanings(tenant).await;
    json!(list_field_values(&cleanings, "cleanerId"))
}

#[tokio::test]
async fn default_cleaner_gets_only_the_unassigned_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let successor = tenant.owner.create_cleaner().await;
    tenant.create_cleaning("2031-03-05").await;
    create_unassigned_cleaning(&tenant, "2031-03-06").await;
    let request = json!({ "cleanerId": successor.id, "moveCleanings": false });

    set_default_cleaner(&tenant, request).await;

    let expected_ids = json!([tenant.cleaner.id, successor.id]);
    assert_eq!(list_cleaner_ids(&tenant).await, expected_ids);
    assert_eq!(list_events(&successor.api).await, ["booked"]);
}

#[tokio::test]
async fn move_cleanings_reassigns_scheduled_but_not_started_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let successor = tenant.owner.create_cleaner().await;
    start_cleaning(&tenant, tenant.create_cleaning("2031-03-01").await).await;
    tenant.create_cleaning("2031-03-06").await;
    let request = json!({ "cleanerId": successor.id, "moveCleanings": true });

    set_default_cleaner(&tenant, request).await;

    let expected_ids = json!([tenant.cleaner.id, successor.id]);
    assert_eq!(list_cleaner_ids(&tenant).await, expected_ids);
}

#[tokio::test]
async fn cleared_default_cleaner_leaves_only_new_cleanings_unassigned() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-03-05").await;
    let request = json!({ "cleanerId": null, "moveCleanings": false });

    set_default_cleaner(&tenant, request).await;
    tenant.create_cleaning("2031-03-06").await;

    let expected_ids = json!([tenant.cleaner.id, null]);
    assert_eq!(list_cleaner_ids(&tenant).await, expected_ids);
}

#[tokio::test]
async fn cleaner_of_another_owner_returns_404() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_tenant = app.create_tenant().await;
    let request = json!({ "cleanerId": other_tenant.cleaner.id, "moveCleanings": true });

    let response = send_default_cleaner(&tenant, request).await;

    response.assert_error(404, "not_found");
}
