use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::{CleaningFixture, build_report_request};
use crate::{
    cleaning_work::upload_photo,
    support::{START_TIME, collect_field},
};

#[tokio::test]
async fn report_is_stored_with_its_answers() {
    let fixture = CleaningFixture::create().await;
    let area_id = fixture.get_area_id("Bedroom");
    let request = build_report_request(json!({ "areaId": area_id, "summary": "Rachou." }));

    let report = fixture.send_report(&request).await.expect_success();

    for name in [
        "id",
        "type",
        "areaId",
        "severity",
        "guestCaused",
        "description",
        "summary",
    ] {
        assert_eq!(report[name], request[name], "{name}");
    }
    assert_eq!(report["area"], "Bedroom");
    assert_eq!(report["status"], "open");
    assert_eq!(report["houseName"], "Harbor Cottage");
    assert_eq!(report["cleanerName"], "Ana Souza");
}

#[tokio::test]
async fn report_alerts_the_owner_with_its_first_line() {
    let fixture = CleaningFixture::create().await;

    let report_id = fixture
        .create_report(json!({ "description": "\n Pia vazando \r\nPinga." }))
        .await;

    let alerts = fixture.list_as_owner("/notifications").await;
    assert_eq!(collect_field(&alerts, "event"), json!(["attention"]));
    let payload = &alerts[0]["payload"];
    assert_eq!(payload["reason"], "report_created");
    assert_eq!(payload["reportId"], json!(report_id));
    assert_eq!(payload["actorName"], "Ana Souza");
    assert_eq!(payload["text"], "Pia vazando");
}

#[tokio::test]
async fn concurrent_replays_store_one_report_and_one_alert() {
    let fixture = CleaningFixture::create().await;
    let request = build_report_request(json!({}));

    let (first, second) =
        tokio::join!(fixture.send_report(&request), fixture.send_report(&request));

    assert_eq!(first.expect_success(), second.expect_success());
    assert_eq!(fixture.list_as_owner("/reports").await.len(), 1);
    assert_eq!(fixture.list_as_owner("/notifications").await.len(), 1);
}

#[tokio::test]
async fn report_lists_photos_uploaded_before_it_and_expected_ones() {
    let fixture = CleaningFixture::create().await;
    let photo_ids = [Uuid::new_v4(), Uuid::new_v4()];
    let request = build_report_request(json!({ "photoIds": photo_ids }));
    let fields = json!({ "id": photo_ids[0], "phase": "evidence", "reportId": request["id"] });
    upload_photo(&fixture.tenant.cleaner.api, fixture.cleaning_id, fields).await;

    let report = fixture.send_report(&request).await.expect_success();

    let photos = report["photos"].as_array().unwrap();
    assert_eq!(collect_field(photos, "id"), json!(photo_ids));
    assert!(photos[0]["storageKey"].is_string());
    assert!(photos[1]["storageKey"].is_null());
}

#[tokio::test]
async fn report_after_cancellation_is_stored() {
    let fixture = CleaningFixture::create().await;
    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;

    fixture.create_report(json!({})).await;

    assert_eq!(fixture.list_as_owner("/reports").await.len(), 1);
}

#[tokio::test]
async fn report_after_reassignment_names_its_sender() {
    let fixture = CleaningFixture::create().await;
    fixture.reassign_cleaning().await;

    fixture.create_report(json!({})).await;

    let reports = fixture.list_as_owner("/reports").await;
    assert_eq!(reports[0]["cleanerId"], json!(fixture.tenant.cleaner.id));
}

#[tokio::test]
async fn report_on_an_archived_area_is_stored() {
    let fixture = CleaningFixture::create().await;
    let kitchen = &fixture.tenant.house.request["areas"][0];
    fixture.update_house(json!({ "areas": [kitchen] })).await;
    let request = build_report_request(json!({ "areaId": fixture.get_area_id("Bedroom") }));

    let report = fixture.send_report(&request).await.expect_success();

    assert_eq!(report["area"], "Bedroom");
}

#[tokio::test]
async fn created_at_is_the_phone_time_capped_at_arrival() {
    let fixture = CleaningFixture::create().await;
    for (occurred_at, expected) in [
        ("0001-01-01T00:00:00Z", "0001-01-01T00:00:00Z"),
        ("9999-01-01T00:00:00Z", START_TIME),
    ] {
        let request = build_report_request(json!({ "occurredAt": occurred_at }));

        let report = fixture.send_report(&request).await.expect_success();

        assert_eq!(report["createdAt"], expected);
    }
}

#[tokio::test]
async fn blank_summary_is_stored_as_null() {
    let fixture = CleaningFixture::create().await;
    let request = build_report_request(json!({ "summary": " " }));

    let report = fixture.send_report(&request).await.expect_success();

    assert_eq!(report.get("summary"), Some(&Value::Null));
}

#[tokio::test]
async fn description_at_the_length_limit_is_accepted() {
    let fixture = CleaningFixture::create().await;
    let request = build_report_request(json!({ "description": "ç".repeat(4000) }));

    let report = fixture.send_report(&request).await.expect_success();

    assert_eq!(report["description"], request["description"]);
}

#[tokio::test]
async fn invalid_field_returns_422_naming_it() {
    let fixture = CleaningFixture::create().await;
    for (name, value) in [
        ("description", json!(" \n")),
        ("description", json!("a".repeat(4001))),
        ("summary", json!("a".repeat(4001))),
        ("photoIds", json!([])),
    ] {
        let request = build_report_request(json!({ name: value }));

        let response = fixture.send_report(&request).await;

        response.assert_error(422, "validation_failed");
        assert!(response.body["fieldErrors"][name].is_string(), "{name}");
    }
}

#[tokio::test]
async fn area_of_another_house_returns_404() {
    let fixture = CleaningFixture::create().await;
    let other_house = fixture.app.create_tenant().await.house;
    let request = build_report_request(json!({ "areaId": other_house.request["areas"][0]["id"] }));

    let response = fixture.send_report(&request).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn photo_of_another_report_returns_404_and_stores_nothing() {
    let fixture = CleaningFixture::create().await;
    let shared_photo = json!({ "photoIds": [Uuid::new_v4()] });
    fixture.create_report(shared_photo.clone()).await;

    let response = fixture
        .send_report(&build_report_request(shared_photo))
        .await;

    response.assert_error(404, "not_found");
    assert_eq!(fixture.list_as_owner("/reports").await.len(), 1);
}

#[tokio::test]
async fn report_from_an_unassigned_cleaner_returns_404() {
    let fixture = CleaningFixture::create().await;
    let other_cleaner = fixture.tenant.owner.create_cleaner().await;
    let path = format!("/cleanings/{}/reports", fixture.cleaning_id);

    let response = other_cleaner
        .api
        .post(&path, &build_report_request(json!({})))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn id_of_another_cleaners_report_returns_409() {
    let fixture = CleaningFixture::create().await;
    let request = build_report_request(json!({ "id": fixture.create_report(json!({})).await }));
    let other_cleaner = fixture.reassign_cleaning().await;
    let path = format!("/cleanings/{}/reports", fixture.cleaning_id);

    let response = other_cleaner.api.post(&path, &request).await;

    response.assert_error(409, "id_conflict");
}
