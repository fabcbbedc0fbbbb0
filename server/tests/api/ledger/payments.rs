use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::requests::{
    build_cleaner_path, create_finished_cleaning, create_payment, get_balance, list_entries,
    send_payment, void_entry,
};
use crate::support::{Tenant, collect_field, spawn_app};

#[tokio::test]
async fn payment_is_returned_as_recorded() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = Uuid::new_v4();

    let response = send_payment(&tenant, json!({ "id": id, "note": " Zelle " })).await;

    let expected = json!({
        "id": id,
        "cleanerId": tenant.cleaner.id,
        "amountCents": 6000,
        "paidOn": "2031-03-01",
        "note": "Zelle",
        "voided": false,
    });
    assert_eq!(response.expect_success(), expected);
}

#[tokio::test]
async fn payment_notifies_the_cleaner() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    create_payment(&tenant, json!({ "amountCents": 6000 })).await;

    let notifications = tenant.cleaner.api.list_items("/notifications").await;
    assert_eq!(collect_field(&notifications, "event"), json!(["payment"]));
    let payload = &notifications[0]["payload"];
    assert_eq!(payload["amountCents"], 6000);
    assert_eq!(payload["currency"], "USD");
    assert_eq!(payload["actorName"], "Olivia Hart");
}

#[tokio::test]
async fn repeated_payment_counts_and_notifies_once() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let fields = json!({ "id": Uuid::new_v4(), "amountCents": 6000 });

    join_all((0..4).map(|_| create_payment(&tenant, fields.clone()))).await;
    create_payment(&tenant, fields).await;

    assert_eq!(get_balance(&tenant).await["creditCents"], 6000);
    assert_eq!(
        tenant.cleaner.api.list_items("/notifications").await.len(),
        1
    );
}

#[tokio::test]
async fn voided_payment_is_listed_and_not_counted() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let payment_id = create_payment(&tenant, json!({})).await;

    void_entry(&tenant, "payments", payment_id)
        .await
        .expect_success();

    assert_eq!(
        collect_field(&list_entries(&tenant).await, "voided"),
        json!([true])
    );
    assert_eq!(get_balance(&tenant).await["creditCents"], 0);
}

#[tokio::test]
async fn repeated_void_returns_204() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let payment_id = create_payment(&tenant, json!({})).await;
    void_entry(&tenant, "payments", payment_id)
        .await
        .expect_success();

    let response = void_entry(&tenant, "payments", payment_id).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn replay_does_not_restore_a_voided_payment() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let payment_id = create_payment(&tenant, json!({})).await;
    void_entry(&tenant, "payments", payment_id)
        .await
        .expect_success();

    let response = send_payment(&tenant, json!({ "id": payment_id })).await;

    assert_eq!(response.expect_success()["voided"], true);
}

#[tokio::test]
async fn archived_cleaner_can_be_paid() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_finished_cleaning(&tenant, "2031-02-20").await;
    let path = format!("/cleaners/{}", tenant.cleaner.id);
    tenant.owner.api.delete(&path).await.expect_success();

    create_payment(&tenant, json!({ "amountCents": 4000 })).await;

    assert_eq!(get_balance(&tenant).await["owedCents"], 1000);
}

#[tokio::test]
async fn invalid_date_returns_422() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    for paid_on in ["2031-02-30", "03/01/2031", "-009999-01-01"] {
        let response = send_payment(&tenant, json!({ "paidOn": paid_on })).await;

        response.assert_error(422, "validation_failed");
    }
}

#[tokio::test]
async fn cleaner_cannot_record_a_payment() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let path = build_cleaner_path(&tenant, "payments");

    let response = tenant.cleaner.api.post(&path, &json!({})).await;

    response.assert_error(403, "forbidden");
}

#[tokio::test]
async fn payment_to_another_owners_cleaner_returns_404() {
    let app = spawn_app().await;
    let mismatched_tenant = Tenant {
        owner: app.create_owner().await,
        ..app.create_tenant().await
    };

    let response = send_payment(&mismatched_tenant, json!({})).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn id_of_another_owners_payment_returns_409() {
    let app = spawn_app().await;
    let payment_id = create_payment(&app.create_tenant().await, json!({})).await;

    let response = send_payment(&app.create_tenant().await, json!({ "id": payment_id })).await;

    response.assert_error(409, "id_conflict");
}

#[tokio::test]
async fn another_owner_cannot_void_a_payment() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let payment_id = create_payment(&tenant, json!({})).await;

    let response = void_entry(&app.create_tenant().await, "payments", payment_id).await;

    response.assert_error(404, "not_found");
    assert_eq!(list_entries(&tenant).await[0]["voided"], false);
}
