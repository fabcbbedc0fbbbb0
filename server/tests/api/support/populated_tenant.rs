use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::method};

use super::{fail_sign_ins, request_reset};
use crate::{
    cleaning_work::finish_cleaning,
    messages::send_message,
    support::{ApiClient, START_TIME, Tenant, TestApp, get_id},
};

const FEED: &str = "BEGIN:VCALENDAR
VERSION:2.0
BEGIN:VEVENT
UID:reservation-1
DTSTART;VALUE=DATE:20310305
DTEND;VALUE=DATE:20310308
SUMMARY:Reserved
END:VEVENT
END:VCALENDAR
";

/// A tenant with a calendar, a finished cleaning with photos, a ledger, messages and a reset code.
pub async fn create_populated_tenant(app: &TestApp) -> Tenant {
    let tenant = app.create_tenant().await;
    let cleaning_id = tenant.create_cleaning("2031-03-01").await;
    connect_calendar(&tenant).await;
    create_owner_records(&tenant).await;
    record_cleaner_activity(&tenant, cleaning_id).await;
    create_cleaner_records(&tenant.cleaner.api, cleaning_id).await;
    finish_cleaning(&tenant, cleaning_id).await;
    send_message(&tenant.owner.api, &tenant.cleaner, "Thank you").await;
    fail_sign_ins(app, &tenant.owner.email, 1).await;
    request_reset(app, &tenant.owner.email)
        .await
        .expect_success();
    tenant
}

async fn connect_calendar(tenant: &Tenant) {
    let server = MockServer::start().await;
    let response = ResponseTemplate::new(200).set_body_string(FEED);
    Mock::given(method("GET"))
        .respond_with(response)
        .mount(&server)
        .await;
    let path = format!("/houses/{}/calendar-connections", tenant.house.id);
    let request = json!({ "kind": "ical", "feedUrl": server.uri() });
    create_record(&tenant.owner.api, &path, request).await;
}

async fn create_owner_records(tenant: &Tenant) {
    let (house_id, cleaner_id) = (tenant.house.id, tenant.cleaner.id);
    let reminder = json!({ "text": "Lock the gate" });
    let todo = json!({ "text": "Water the fern", "recurrence": { "type": "everyN", "n": 1 } });
    let payment = json!({ "amountCents": 2000, "paidOn": "2031-03-01" });
    let extra_fee = json!({ "amountCents": 1000, "earnedOn": "2031-03-01" });
    for (path, request) in [
        (format!("/houses/{house_id}/reminders"), reminder),
        (format!("/houses/{house_id}/todos"), todo),
        (
            format!("/houses/{house_id}/supply-flags"),
            json!({ "item": "Coffee" }),
        ),
        (format!("/cleaners/{cleaner_id}/payments"), payment),
        (format!("/cleaners/{cleaner_id}/extra-fees"), extra_fee),
    ] {
        create_record(&tenant.owner.api, &path, request).await;
    }
}

async fn record_cleaner_activity(tenant: &Tenant, cleaning_id: Uuid) {
    let item_id = get_id(&tenant.house.request["areas"][0]["items"][0]);
    let push_token = json!({ "token": "a1b2c3", "platform": "ios" });
    let tick = json!({ "done": true, "occurredAt": START_TIME });
    let notes = json!({ "notes": "Tudo certo", "occurredAt": START_TIME });
    for (path, request) in [
        ("/push-token".to_owned(), push_token),
        (format!("/cleanings/{cleaning_id}/ticks/{item_id}"), tick),
        (format!("/cleanings/{cleaning_id}/notes"), notes),
    ] {
        tenant
            .cleaner
            .api
            .put(&path, &request)
            .await
            .expect_success();
    }
}

async fn create_cleaner_records(api: &ApiClient, cleaning_id: Uuid) {
    let report = json!({
        "type": "damage",
        "severity": "cosmetic",
        "guestCaused": "yes",
        "description": "Mesa riscada",
        "photoIds": [Uuid::new_v4()],
        "occurredAt": START_TIME,
    });
    let purchase = json!({
        "description": "Rodo",
        "amountCents": 1200,
        "photoIds": [Uuid::new_v4()],
        "occurredAt": START_TIME,
    });
    for (resource, request) in [("reports", report), ("purchases", purchase)] {
        let path = format!("/cleanings/{cleaning_id}/{resource}");
        create_record(api, &path, request).await;
    }
}

async fn create_record(api: &ApiClient, path: &str, mut request: Value) {
    request["id"] = json!(Uuid::new_v4());
    api.post(path, &request).await.expect_success();
}
