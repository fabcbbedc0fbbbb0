//! The requests that these tests share. A `send_` function returns the response to assert on.

use serde_json::{Value, json};
use uuid::Uuid;
use virada_server::jobs::risk_alerts::raise_risk_alerts;

use crate::{
    cleaning_work::upload_photo,
    support::{
        ApiClient, ApiResponse, Tenant, TestApp, build_house_request, list_field_values,
        merge_fields,
    },
};

/// Ignores the fields of `record` that `expected_fields` lacks.
#[track_caller]
pub fn assert_fields(record: &Value, expected_fields: Value) {
    for (name, expected) in expected_fields.as_object().unwrap() {
        assert_eq!(record.get(name), Some(expected), "{name} of {record}");
    }
}

/// Creates the standard test house, with `fields` replaced.
pub async fn send_new_house(api: &ApiClient, fields: Value) -> ApiResponse {
    api.post("/houses", &merge_fields(build_house_request(None), fields))
        .await
}

/// Saves the tenant's house as it was created, with `fields` replaced.
pub async fn send_house_edit(tenant: &Tenant, fields: Value) -> ApiResponse {
    let request = merge_fields(tenant.house.request.clone(), fields);
    tenant
        .owner
        .api
        .put(&get_house_path(tenant), &request)
        .await
}

pub async fn send_new_cleaning(tenant: &Tenant, fields: Value) -> ApiResponse {
    let path = format!("/houses/{}/cleanings", tenant.house.id);
    let request = merge_fields(json!({ "id": Uuid::new_v4() }), fields);
    tenant.owner.api.post(&path, &request).await
}

pub async fn send_assignment(
    tenant: &Tenant,
    cleaning_id: Uuid,
    cleaner_id: Option<Uuid>,
) -> ApiResponse {
    let path = format!("/cleanings/{cleaning_id}/cleaner");
    let request = json!({ "cleanerId": cleaner_id });
    tenant.owner.api.put(&path, &request).await
}

pub async fn send_times(tenant: &Tenant, cleaning_id: Uuid, times: Value) -> ApiResponse {
    let path = format!("/cleanings/{cleaning_id}/times");
    tenant.owner.api.put(&path, &times).await
}

pub async fn send_cancel(tenant: &Tenant, cleaning_id: Uuid) -> ApiResponse {
    let path = format!("/cleanings/{cleaning_id}/cancel");
    tenant.owner.api.post(&path, &json!({})).await
}

pub async fn send_restore(tenant: &Tenant, cleaning_id: Uuid) -> ApiResponse {
    let path = format!("/cleanings/{cleaning_id}/restore");
    tenant.owner.api.post(&path, &json!({})).await
}

pub async fn send_confirmation(
    api: &ApiClient,
    cleaning_ids: &[Uuid],
    status: &str,
) -> ApiResponse {
    let request = json!({ "cleaningIds": cleaning_ids, "status": status });
    api.put("/cleaning-confirmations", &request).await
}

pub async fn create_unassigned_cleaning(tenant: &Tenant, date: &str) -> Uuid {
    let id = tenant.create_cleaning(date).await;
    send_assignment(tenant, id, None).await.expect_success();
    id
}

/// Adds a cleaning on `date`, which the tenant's cleaner answers with `status`.
pub async fn create_answered_cleaning(tenant: &Tenant, date: &str, status: &str) -> Uuid {
    let id = tenant.create_cleaning(date).await;
    send_confirmation(&tenant.cleaner.api, &[id], status)
        .await
        .expect_success();
    id
}

/// Uploads an after photo of the first area.
pub async fn start_cleaning(tenant: &Tenant, cleaning_id: Uuid) {
    let fields = json!({ "phase": "after", "areaId": tenant.house.request["areas"][0]["id"] });
    upload_photo(&tenant.cleaner.api, cleaning_id, fields).await;
}

pub fn get_house_path(tenant: &Tenant) -> String {
    format!("/houses/{}", tenant.house.id)
}

pub async fn get_house(tenant: &Tenant) -> Value {
    let path = get_house_path(tenant);
    tenant.owner.api.get(&path).await.expect_success()
}

pub async fn get_house_card(tenant: &Tenant) -> Value {
    tenant.owner.api.list_items("/houses").await.remove(0)
}

pub async fn get_cleaning(tenant: &Tenant, cleaning_id: Uuid) -> Value {
    let path = format!("/cleanings/{cleaning_id}");
    tenant.owner.api.get(&path).await.expect_success()
}

pub async fn list_house_cleanings(tenant: &Tenant) -> Vec<Value> {
    let path = format!("/houses/{}/cleanings", tenant.house.id);
    tenant.owner.api.list_items(&path).await
}

/// The `checkoutDate` of each cleaning, page by page. `path` has a query string.
pub async fn list_dates_by_page(api: &ApiClient, path: &str) -> Value {
    let mut pages = Vec::new();
    let mut page_path = path.to_owned();
    loop {
        let page = api.get(&page_path).await.expect_success();
        pages.push(list_field_values(
            page["items"].as_array().unwrap(),
            "checkoutDate",
        ));
        match page["nextCursor"].as_str() {
            Some(cursor) => page_path = format!("{path}&cursor={cursor}"),
            None => return json!(pages),
        }
    }
}

/// The `event` of each of the caller's notifications, oldest first.
pub async fn list_events(api: &ApiClient) -> Vec<Value> {
    let mut notifications = api.list_items("/notifications").await;
    notifications.reverse();
    list_field_values(&notifications, "event")
}

pub async fn get_last_payload(api: &ApiClient) -> Value {
    api.list_items("/notifications").await[0]["payload"].clone()
}

/// The `reason` of each of the owner's `attention` alerts, oldest first.
pub async fn list_alert_reasons(tenant: &Tenant) -> Vec<Value> {
    let notifications = tenant.owner.api.list_items("/notifications").await;
    notifications
        .iter()
        .rev()
        .filter(|notification| notification["event"] == "attention")
        .map(|notification| notification["payload"]["reason"].clone())
        .collect()
}

/// Runs the risk job at `instant`, and returns the reasons of the alerts that this run raised.
pub async fn run_risk_job(app: &TestApp, tenant: &Tenant, instant: &str) -> Value {
    let previous_count = list_alert_reasons(tenant).await.len();
    app.clock.set_time(instant);
    raise_risk_alerts(&app.state).await.unwrap();
    json!(list_alert_reasons(tenant).await[previous_count..])
}
