use serde_json::json;
use uuid::Uuid;

use super::requests::{create_extra_fee, get_balance, list_entries, send_extra_fee, void_entry};
use crate::{
    reports::CleaningFixture,
    support::{collect_field, spawn_app},
};

#[tokio::test]
async fn fee_for_a_cancelled_cleaning_counts_and_names_its_house() {
    let fixture = CleaningFixture::create().await;
    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;
    let fields = json!({ "cleaningId": fixture.cleaning_id, "amountCents": 5000 });

    create_extra_fee(&fixture.tenant, fields).await;

    assert_eq!(get_balance(&fixture.tenant).await["owedCents"], 5000);
    assert_eq!(
        list_entries(&fixture.tenant).await[0]["houseName"],
        "Harbor Cottage"
    );
}

#[tokio::test]
async fn replayed_fee_for_a_cleaning_is_stored_once() {
    let fixture = CleaningFixture::create().await;
    let fields = json!({ "id": Uuid::new_v4(), "cleaningId": fixture.cleaning_id });
    create_extra_fee(&fixture.tenant, fields.clone()).await;

    create_extra_fee(&fixture.tenant, fields).await;

    assert_eq!(list_entries(&fixture.tenant).await.len(), 1);
}

#[tokio::test]
async fn second_fee_for_a_cleaning_returns_409() {
    let fixture = CleaningFixture::create().await;
    let fields = json!({ "cleaningId": fixture.cleaning_id });
    create_extra_fee(&fixture.tenant, fields.clone()).await;

    let response = send_extra_fee(&fixture.tenant, fields).await;

    response.assert_error(409, "extra_fee_exists");
}

#[tokio::test]
async fn each_cleaner_of_a_cleaning_can_have_a_fee_for_it() {
    let mut fixture = CleaningFixture::create().await;
    let fields = json!({ "cleaningId": fixture.cleaning_id });
    create_extra_fee(&fixture.tenant, fields.clone()).await;
    fixture.tenant.cleaner = fixture.reassign_cleaning().await;

    let response = send_extra_fee(&fixture.tenant, fields).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn voided_fee_can_be_replaced() {
    let fixture = CleaningFixture::create().await;
    let fields = json!({ "cleaningId": fixture.cleaning_id });
    let fee_id = create_extra_fee(&fixture.tenant, fields.clone()).await;
    void_entry(&fixture.tenant, "extra-fees", fee_id)
        .await
        .expect_success();

    let response = send_extra_fee(&fixture.tenant, fields).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn fee_voided_twice_is_listed_and_not_counted() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let fee_id = create_extra_fee(&tenant, json!({})).await;

    for _ in 0..2 {
        void_entry(&tenant, "extra-fees", fee_id)
            .await
            .expect_success();
    }

    assert_eq!(
        collect_field(&list_entries(&tenant).await, "voided"),
        json!([true])
    );
    assert_eq!(get_balance(&tenant).await["owedCents"], 0);
}

#[tokio::test]
async fn fee_for_another_owners_cleaning_returns_404() {
    let fixture = CleaningFixture::create().await;
    let other_tenant = fixture.app.create_tenant().await;

    let response =
        send_extra_fee(&other_tenant, json!({ "cleaningId": fixture.cleaning_id })).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn id_of_another_owners_fee_returns_409() {
    let app = spawn_app().await;
    let fee_id = create_extra_fee(&app.create_tenant().await, json!({})).await;

    let response = send_extra_fee(&app.create_tenant().await, json!({ "id": fee_id })).await;

    response.assert_error(409, "id_conflict");
}

#[tokio::test]
async fn another_owner_cannot_void_a_fee() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let fee_id = create_extra_fee(&tenant, json!({})).await;

    let response = void_entry(&app.create_tenant().await, "extra-fees", fee_id).await;

    response.assert_error(404, "not_found");
    assert_eq!(list_entries(&tenant).await[0]["voided"], false);
}
