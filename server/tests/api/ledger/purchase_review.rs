use futures_util::future::join_all;
use serde_json::{Value, json};

use super::requests::{create_purchase, get_balance, list_entries, review_purchase, send_purchase};
use crate::{
    reports::CleaningFixture,
    support::{Tenant, collect_field},
};

async fn list_review_payloads(tenant: &Tenant) -> Vec<Value> {
    let notifications = tenant.cleaner.api.list_items("/notifications").await;
    notifications
        .iter()
        .filter(|notification| notification["event"] == "purchase_reviewed")
        .map(|notification| notification["payload"].clone())
        .collect()
}

#[tokio::test]
async fn purchase_is_always_listed_and_counts_only_while_approved() {
    let fixture = CleaningFixture::create().await;
    let tenant = &fixture.tenant;
    let id = create_purchase(tenant, fixture.cleaning_id, json!({ "amountCents": 1200 })).await;

    for (status, expected_cents) in [("rejected", 0), ("approved", 1200), ("pending", 0)] {
        review_purchase(tenant, id, status).await.expect_success();

        assert_eq!(list_entries(tenant).await[0]["purchaseStatus"], status);
        assert_eq!(get_balance(tenant).await["owedCents"], expected_cents);
    }
}

#[tokio::test]
async fn concurrent_approvals_count_and_notify_once() {
    let fixture = CleaningFixture::create().await;
    let tenant = &fixture.tenant;
    let id = create_purchase(tenant, fixture.cleaning_id, json!({ "amountCents": 1200 })).await;

    let responses = join_all((0..4).map(|_| review_purchase(tenant, id, "approved"))).await;

    for response in responses {
        assert_eq!(response.expect_success()["status"], "approved");
    }
    assert_eq!(get_balance(tenant).await["owedCents"], 1200);
    assert_eq!(list_review_payloads(tenant).await.len(), 1);
}

#[tokio::test]
async fn each_changed_decision_notifies_the_cleaner() {
    let fixture = CleaningFixture::create().await;
    let tenant = &fixture.tenant;
    let id = create_purchase(tenant, fixture.cleaning_id, json!({})).await;

    for status in ["approved", "rejected"] {
        review_purchase(tenant, id, status).await.expect_success();
    }

    let payloads = list_review_payloads(tenant).await;
    assert_eq!(
        collect_field(&payloads, "purchaseStatus"),
        json!(["rejected", "approved"])
    );
    assert_eq!(payloads[0]["actorName"], "Olivia Hart");
}

#[tokio::test]
async fn replayed_purchase_keeps_its_decision() {
    let fixture = CleaningFixture::create().await;
    let tenant = &fixture.tenant;
    let id = create_purchase(tenant, fixture.cleaning_id, json!({})).await;
    review_purchase(tenant, id, "approved")
        .await
        .expect_success();

    let response = send_purchase(tenant, fixture.cleaning_id, json!({ "id": id })).await;

    assert_eq!(response.expect_success()["status"], "approved");
}

#[tokio::test]
async fn cleaner_cannot_approve_her_purchase() {
    let fixture = CleaningFixture::create().await;
    let id = create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;
    let path = format!("/purchases/{id}/status");

    let response = fixture
        .tenant
        .cleaner
        .api
        .put(&path, &json!({ "status": "approved" }))
        .await;

    response.assert_error(403, "forbidden");
}

#[tokio::test]
async fn another_owner_cannot_review_a_purchase() {
    let fixture = CleaningFixture::create().await;
    let id = create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;

    let response = review_purchase(&fixture.app.create_tenant().await, id, "approved").await;

    response.assert_error(404, "not_found");
    assert_eq!(
        list_entries(&fixture.tenant).await[0]["purchaseStatus"],
        "pending"
    );
}
