use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    reports::finish_without_uploads,
    support::{ApiResponse, START_TIME, Tenant, get_id, merge_fields},
};

/// The path of a resource under the tenant's cleaner.
pub fn build_cleaner_path(tenant: &Tenant, resource: &str) -> String {
    format!("/cleaners/{}/{resource}", tenant.cleaner.id)
}

pub async fn get_balance(tenant: &Tenant) -> Value {
    let path = build_cleaner_path(tenant, "balance");
    tenant.owner.api.get(&path).await.expect_success()
}

pub async fn list_entries(tenant: &Tenant) -> Vec<Value> {
    let path = build_cleaner_path(tenant, "ledger");
    tenant.owner.api.list_items(&path).await
}

/// Adds a cleaning on `date` and finishes it that afternoon, at the house's fee.
pub async fn create_finished_cleaning(tenant: &Tenant, date: &str) -> Uuid {
    let cleaning_id = tenant.create_cleaning(date).await;
    finish_without_uploads(tenant, cleaning_id, &format!("{date}T18:00:00Z")).await;
    cleaning_id
}

pub async fn send_payment(tenant: &Tenant, overrides: Value) -> ApiResponse {
    let defaults = json!({ "id": Uuid::new_v4(), "amountCents": 6000, "paidOn": "2031-03-01" });
    let path = build_cleaner_path(tenant, "payments");
    tenant
        .owner
        .api
        .post(&path, &merge_fields(defaults, overrides))
        .await
}

pub async fn create_payment(tenant: &Tenant, overrides: Value) -> Uuid {
    get_id(&send_payment(tenant, overrides).await.expect_success())
}

pub async fn send_extra_fee(tenant: &Tenant, overrides: Value) -> ApiResponse {
    let defaults = json!({ "id": Uuid::new_v4(), "amountCents": 2500, "earnedOn": "2031-03-01" });
    let path = build_cleaner_path(tenant, "extra-fees");
    tenant
        .owner
        .api
        .post(&path, &merge_fields(defaults, overrides))
        .await
}

pub async fn create_extra_fee(tenant: &Tenant, overrides: Value) -> Uuid {
    get_id(&send_extra_fee(tenant, overrides).await.expect_success())
}

/// `resource` is `payments` or `extra-fees`.
pub async fn void_entry(tenant: &Tenant, resource: &str, entry_id: Uuid) -> ApiResponse {
    let path = format!("/{resource}/{entry_id}/void");
    tenant.owner.api.post(&path, &json!({})).await
}

pub async fn send_purchase(tenant: &Tenant, cleaning_id: Uuid, overrides: Value) -> ApiResponse {
    let defaults = json!({
        "id": Uuid::new_v4(),
        "description": "Rodo e pano de chão",
        "amountCents": 1200,
        "photoIds": [Uuid::new_v4()],
        "occurredAt": START_TIME,
    });
    let path = format!("/cleanings/{cleaning_id}/purchases");
    tenant
        .cleaner
        .api
        .post(&path, &merge_fields(defaults, overrides))
        .await
}

pub async fn create_purchase(tenant: &Tenant, cleaning_id: Uuid, overrides: Value) -> Uuid {
    get_id(
        &send_purchase(tenant, cleaning_id, overrides)
            .await
            .expect_success(),
    )
}

pub async fn review_purchase(tenant: &Tenant, purchase_id: Uuid, status: &str) -> ApiResponse {
    let path = format!("/purchases/{purchase_id}/status");
    tenant
        .owner
        .api
        .put(&path, &json!({ "status": status }))
        .await
}
