use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::requests::{create_purchase, review_purchase, send_purchase};
use crate::{
    cleaning_work::upload_photo, messages::spawn_app_with_fake_translator,
    reports::CleaningFixture, support::collect_field,
};

#[tokio::test]
async fn purchase_is_pending_in_the_owners_currency() {
    let fixture = CleaningFixture::create().await;
    let tenant = &fixture.tenant;
    tenant
        .owner
        .api
        .patch("/owner", &json!({ "currency": "BRL" }))
        .await
        .expect_success();

    let response = send_purchase(tenant, fixture.cleaning_id, json!({ "currency": "EUR" })).await;

    let purchase = response.expect_success();
    assert_eq!(purchase["status"], "pending");
    assert_eq!(purchase["currency"], "BRL");
}

#[tokio::test]
async fn purchase_alerts_the_owner() {
    let fixture = CleaningFixture::create().await;
    let fields = json!({ "description": "Rodo", "amountCents": 1200 });

    let purchase_id = create_purchase(&fixture.tenant, fixture.cleaning_id, fields).await;

    let expected_payload = json!({
        "reason": "purchase_pending",
        "houseId": fixture.tenant.house.id,
        "houseName": "Harbor Cottage",
        "cleanerId": fixture.tenant.cleaner.id,
        "actorName": "Ana Souza",
        "purchaseId": purchase_id,
        "purchaseStatus": "pending",
        "amountCents": 1200,
        "currency": "USD",
        "text": "Rodo",
    });
    let alerts = fixture.list_as_owner("/notifications").await;
    assert_eq!(collect_field(&alerts, "payload"), json!([expected_payload]));
}

#[tokio::test]
async fn concurrent_replays_store_one_purchase_and_one_alert() {
    let fixture = CleaningFixture::create().await;
    let fields = json!({ "id": Uuid::new_v4(), "photoIds": [Uuid::new_v4()] });
    let send_replay = |_| create_purchase(&fixture.tenant, fixture.cleaning_id, fields.clone());

    join_all((0..3).map(send_replay)).await;

    assert_eq!(fixture.list_as_owner("/purchases").await.len(), 1);
    assert_eq!(fixture.list_as_owner("/notifications").await.len(), 1);
}

#[tokio::test]
async fn purchase_does_not_start_its_cleaning() {
    let fixture = CleaningFixture::create().await;

    create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;

    let schedule = fixture.tenant.cleaner.api.list_items("/schedule").await;
    assert_eq!(collect_field(&schedule, "status"), json!(["scheduled"]));
}

#[tokio::test]
async fn purchase_after_reassignment_and_house_deletion_is_stored() {
    let fixture = CleaningFixture::create().await;
    fixture.reassign_cleaning().await;
    fixture.delete_house().await;

    create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;

    let purchases = fixture.list_as_owner("/purchases").await;
    assert_eq!(purchases[0]["cleanerId"], json!(fixture.tenant.cleaner.id));
}

#[tokio::test]
async fn receipt_may_arrive_after_the_purchase() {
    let fixture = CleaningFixture::create().await;
    let (tenant, photo_id) = (&fixture.tenant, Uuid::new_v4());
    let id = create_purchase(
        tenant,
        fixture.cleaning_id,
        json!({ "photoIds": [photo_id] }),
    )
    .await;
    let fields = json!({ "id": photo_id, "phase": "receipt", "purchaseId": id });

    let photo = upload_photo(&tenant.cleaner.api, fixture.cleaning_id, fields).await;

    let purchase = fixture.get_as_owner(&format!("/purchases/{id}")).await;
    let receipts = purchase["photos"].as_array().unwrap();
    assert_eq!(
        collect_field(receipts, "storageKey"),
        json!([photo["storageKey"]])
    );
}

#[tokio::test]
async fn description_and_receipt_are_required() {
    let fixture = CleaningFixture::create().await;
    for fields in [json!({ "description": " " }), json!({ "photoIds": [] })] {
        let response = send_purchase(&fixture.tenant, fixture.cleaning_id, fields).await;

        response.assert_error(422, "validation_failed");
    }
}

#[tokio::test]
async fn purchases_are_paged_newest_first() {
    let fixture = CleaningFixture::create().await;
    let first_id = create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;
    let second_id = create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;

    let purchase_ids = fixture.collect_paged_ids("/purchases").await;

    assert_eq!(purchase_ids, [second_id, first_id]);
}

#[tokio::test]
async fn purchases_are_filtered_by_status() {
    let fixture = CleaningFixture::create().await;
    let pending_id = create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;
    let approved_id = create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;
    review_purchase(&fixture.tenant, approved_id, "approved")
        .await
        .expect_success();

    let purchases = fixture.list_as_owner("/purchases?status=pending").await;

    assert_eq!(collect_field(&purchases, "id"), json!([pending_id]));
}

#[tokio::test]
async fn description_is_translated_for_the_owner() {
    let fixture = CleaningFixture::create_in(spawn_app_with_fake_translator().await).await;
    let tenant = &fixture.tenant;
    let id = create_purchase(
        tenant,
        fixture.cleaning_id,
        json!({ "description": "Rodo" }),
    )
    .await;

    for path in ["/purchases".to_owned(), format!("/purchases/{id}")] {
        let translations = fixture.get_translations(&tenant.owner.api, &path).await;

        assert_eq!(translations, json!({ "Rodo": "[en] Rodo" }), "{path}");
    }
}

#[tokio::test]
async fn cleaner_reads_only_her_own_purchases() {
    let fixture = CleaningFixture::create().await;
    let purchase_id = create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;
    let other_cleaner = fixture.reassign_cleaning().await;

    for (cleaner, expected_status, expected_count) in
        [(&fixture.tenant.cleaner, 200, 1), (&other_cleaner, 404, 0)]
    {
        let response = cleaner.api.get(&format!("/purchases/{purchase_id}")).await;

        assert_eq!(response.status, expected_status);
        assert_eq!(
            cleaner.api.list_items("/purchases").await.len(),
            expected_count
        );
    }
}

#[tokio::test]
async fn purchase_from_an_unassigned_cleaner_returns_404() {
    let mut fixture = CleaningFixture::create().await;
    fixture.tenant.cleaner = fixture.tenant.owner.create_cleaner().await;

    let response = send_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn id_of_another_cleaners_purchase_returns_409() {
    let mut fixture = CleaningFixture::create().await;
    let id = create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;
    fixture.tenant.cleaner = fixture.reassign_cleaning().await;

    let response = send_purchase(&fixture.tenant, fixture.cleaning_id, json!({ "id": id })).await;

    response.assert_error(409, "id_conflict");
}
