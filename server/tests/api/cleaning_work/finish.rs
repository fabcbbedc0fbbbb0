use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::{fixture::map_field, upload_photo};
use crate::{reports::CleaningFixture, support::START_TIME};

#[tokio::test]
async fn finish_names_the_areas_without_an_after_photo() {
    let fixture = CleaningFixture::create().await;
    fixture.upload_kitchen_photo("after").await;
    let before_photo = fixture.build_photo("Bedroom", "before");

    let response = fixture
        .send_finish(json!({ "photos": [before_photo] }))
        .await;

    response.assert_error(422, "after_photos_missing");
    let bedroom_id = fixture.get_area_id("Bedroom").to_string();
    assert_eq!(
        response.body["fieldErrors"],
        json!({ bedroom_id: "Bedroom" })
    );
    assert_eq!(fixture.get_owner_detail().await["status"], "in_progress");
}

#[tokio::test]
async fn finish_counts_stored_and_listed_photos_together() {
    let fixture = CleaningFixture::create().await;
    fixture.upload_kitchen_photo("after").await;
    let listed_photo = fixture.build_photo("Bedroom", "after");

    let response = fixture
        .send_finish(json!({ "photos": [listed_photo] }))
        .await;

    assert_eq!(response.expect_success()["status"], "finished");
}

#[tokio::test]
async fn finish_notifies_the_owner() {
    let fixture = CleaningFixture::create().await;

    fixture.finish_with_uploads().await;

    let notification = &fixture.list_as_owner("/notifications").await[0];
    assert_eq!(notification["event"], "finished");
    assert_eq!(
        notification["payload"]["cleaningId"],
        json!(fixture.cleaning_id)
    );
    assert_eq!(notification["payload"]["actorName"], "Ana Souza");
}

#[tokio::test]
async fn finish_before_its_photos_counts_the_fee_and_lists_them_as_expected() {
    let fixture = CleaningFixture::create().await;

    fixture
        .send_finish(json!({ "photos": fixture.build_after_photos() }))
        .await
        .expect_success();

    let detail = fixture.get_owner_detail().await;
    assert_eq!(
        map_field(&detail["photos"], "storageKey"),
        json!([null, null])
    );
    assert_eq!(fixture.get_owed_cents().await, 5000);
}

#[tokio::test]
async fn upload_after_finish_completes_its_expected_photo() {
    let fixture = CleaningFixture::create().await;
    let photos = fixture.build_after_photos();
    fixture
        .send_finish(json!({ "photos": photos }))
        .await
        .expect_success();

    let upload = fixture.send_photo(&photos[0]).await.expect_success();

    let detail = fixture.get_owner_detail().await;
    assert_eq!(
        map_field(&detail["photos"], "storageKey"),
        json!([upload["storageKey"], null])
    );
    assert_eq!(detail["status"], "finished");
}

#[tokio::test]
async fn finish_that_lists_a_stored_photo_leaves_it_stored() {
    let fixture = CleaningFixture::create().await;
    let photos = fixture.build_after_photos();
    let upload = fixture.send_photo(&photos[0]).await.expect_success();

    let detail = fixture
        .send_finish(json!({ "photos": photos }))
        .await
        .expect_success();

    assert_eq!(
        map_field(&detail["photos"], "storageKey"),
        json!([upload["storageKey"], null])
    );
}

#[tokio::test]
async fn finish_is_accepted_from_scheduled_before_the_checkout_date() {
    let mut fixture = CleaningFixture::create().await;
    fixture.cleaning_id = fixture.tenant.create_cleaning("2031-06-01").await;

    let response = fixture
        .send_finish(json!({ "photos": fixture.build_after_photos() }))
        .await;

    let detail = response.expect_success();
    assert_eq!(detail["status"], "finished");
    assert_eq!(
        [&detail["startedAt"], &detail["finishedAt"]],
        [START_TIME, START_TIME]
    );
}

#[tokio::test]
async fn second_finish_has_no_effect() {
    let fixture = CleaningFixture::create().await;
    let first_detail = fixture.finish_with_uploads().await;
    fixture.update_house(json!({ "feeCents": 9000 })).await;

    let response = fixture
        .send_finish(json!({ "finishedAt": "2031-03-01T23:00:00Z" }))
        .await;

    assert_eq!(response.expect_success(), first_detail);
    assert_eq!(fixture.get_owed_cents().await, 5000);
    assert_eq!(fixture.list_owner_events().await, json!(["finished"]));
}

#[tokio::test]
async fn concurrent_finishes_count_one_fee_and_one_notification() {
    let fixture = CleaningFixture::create().await;
    let request = json!({ "photos": fixture.build_after_photos() });

    let responses = join_all((0..8).map(|_| fixture.send_finish(request.clone()))).await;

    assert!(
        responses.iter().all(|response| response.status == 200),
        "{responses:?}"
    );
    assert_eq!(fixture.get_owed_cents().await, 5000);
    assert_eq!(fixture.list_owner_events().await, json!(["finished"]));
}

#[tokio::test]
async fn fee_is_frozen_at_finish() {
    let fixture = CleaningFixture::create().await;
    fixture.update_house(json!({ "feeCents": 6000 })).await;
    fixture.finish_with_uploads().await;

    fixture.update_house(json!({ "feeCents": 9000 })).await;

    assert_eq!(fixture.get_owner_detail().await["feeCents"], 6000);
}

#[tokio::test]
async fn finish_ignores_listed_photos_of_reports() {
    let fixture = CleaningFixture::create().await;
    let [kitchen_photo, bedroom_photo] = fixture.build_after_photos();
    let evidence = json!({ "id": Uuid::new_v4(), "areaId": null, "phase": "evidence" });

    let response = fixture
        .send_finish(json!({ "photos": [kitchen_photo, bedroom_photo, evidence] }))
        .await;

    assert_eq!(
        map_field(&response.expect_success()["photos"], "phase"),
        json!(["after", "after"])
    );
}

#[tokio::test]
async fn finish_that_lists_an_area_or_photo_of_another_tenant_returns_404() {
    let fixture = CleaningFixture::create().await;
    let other_tenant = fixture.app.create_tenant().await;
    let other_cleaning_id = other_tenant.create_cleaning("2031-03-01").await;
    let area_id = &other_tenant.house.request["areas"][0]["id"];
    let other_photo = json!({ "id": Uuid::new_v4(), "areaId": area_id, "phase": "after" });
    upload_photo(
        &other_tenant.cleaner.api,
        other_cleaning_id,
        other_photo.clone(),
    )
    .await;

    for field_name in ["id", "areaId"] {
        let mut photos = fixture.build_after_photos();
        photos[0][field_name] = other_photo[field_name].clone();

        let response = fixture.send_finish(json!({ "photos": photos })).await;

        response.assert_error(404, "not_found");
    }
}
