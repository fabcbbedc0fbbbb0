use futures_util::future::join_all;
use serde_json::json;
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::{fixture::map_field, helpers::build_jpeg, upload_photo};
use crate::{
    reports::CleaningFixture,
    support::{START_TIME, merge_fields},
};

/// Asserts that the cleaning has one photo, and the store one object, with the expected bytes.
async fn assert_stored_once(fixture: &CleaningFixture, expected_file: &[u8]) {
    let stored_keys = fixture.list_stored_keys().await;
    let detail = fixture.get_owner_detail().await;
    assert_eq!(stored_keys.len(), 1);
    assert_eq!(
        map_field(&detail["photos"], "storageKey"),
        json!(stored_keys)
    );
    let path = fixture.app.photo_directory.path().join(&stored_keys[0]);
    assert_eq!(std::fs::read(path).unwrap(), expected_file);
}

#[tokio::test]
async fn owner_reads_the_metadata_of_an_uploaded_photo() {
    let fixture = CleaningFixture::create().await;
    let file = build_jpeg(8, 8);
    let metadata = json!({ "takenAt": "2031-03-01T11:30:00Z", "stampText": "Harbor Cottage" });
    let photo = merge_fields(fixture.build_photo("Kitchen", "before"), metadata);

    let response = fixture.send_file(&photo, &file).await.expect_success();

    let server_fields = json!({
        "cleaningId": fixture.cleaning_id,
        "cleanerId": fixture.tenant.cleaner.id,
        "reportId": null,
        "purchaseId": null,
        "uploadedAt": START_TIME,
        "sha256": hex::encode(Sha256::digest(&file)),
        "storageKey": response["storageKey"],
    });
    let expected = merge_fields(photo, server_fields);
    assert_eq!(
        fixture.get_owner_detail().await["photos"],
        json!([expected])
    );
}

#[tokio::test]
async fn storage_key_starts_with_the_owner_id() {
    let fixture = CleaningFixture::create().await;

    fixture.upload_kitchen_photo("before").await;

    let expected_prefix = format!("{}/", fixture.tenant.owner.id);
    assert!(fixture.list_stored_keys().await[0].starts_with(&expected_prefix));
}

#[tokio::test]
async fn first_photo_starts_the_cleaning() {
    let fixture = CleaningFixture::create().await;

    fixture.upload_kitchen_photo("before").await;

    assert_eq!(fixture.get_owner_detail().await["status"], "in_progress");
}

#[tokio::test]
async fn evidence_and_receipt_photos_do_not_start_the_cleaning() {
    let fixture = CleaningFixture::create().await;
    let evidence = json!({ "phase": "evidence", "reportId": Uuid::new_v4() });
    let receipt = json!({ "phase": "receipt", "purchaseId": Uuid::new_v4() });

    upload_photo(&fixture.tenant.cleaner.api, fixture.cleaning_id, evidence).await;
    upload_photo(&fixture.tenant.cleaner.api, fixture.cleaning_id, receipt).await;

    assert_eq!(fixture.get_owner_detail().await["status"], "scheduled");
}

#[tokio::test]
async fn retry_after_a_lost_response_stores_one_photo() {
    let fixture = CleaningFixture::create().await;
    let (photo, file) = (fixture.build_photo("Kitchen", "after"), build_jpeg(8, 8));
    let first_response = fixture.send_file(&photo, &file).await.expect_success();

    let second_response = fixture.send_file(&photo, &file).await.expect_success();

    assert_eq!(second_response, first_response);
    assert_stored_once(&fixture, &file).await;
}

#[tokio::test]
async fn concurrent_uploads_of_one_id_store_one_photo() {
    let fixture = CleaningFixture::create().await;
    let (photo, file) = (fixture.build_photo("Kitchen", "after"), build_jpeg(8, 8));

    let responses = join_all((0..8).map(|_| fixture.send_file(&photo, &file))).await;

    assert_stored_once(&fixture, &file).await;
    let expected = json!({ "id": photo["id"], "storageKey": fixture.list_stored_keys().await[0] });
    for response in responses {
        assert_eq!(response.expect_success(), expected);
    }
}

#[tokio::test]
async fn repeated_id_with_other_bytes_keeps_the_first_file() {
    let fixture = CleaningFixture::create().await;
    let (photo, file) = (fixture.build_photo("Kitchen", "after"), build_jpeg(8, 8));
    let first_response = fixture.send_file(&photo, &file).await.expect_success();

    let second_response = fixture.send_file(&photo, &build_jpeg(16, 16)).await;

    assert_eq!(second_response.expect_success(), first_response);
    assert_stored_once(&fixture, &file).await;
}

#[tokio::test]
async fn id_of_another_cleaners_photo_returns_409_and_keeps_that_photo() {
    let mut fixture = CleaningFixture::create().await;
    let (photo, file) = (fixture.build_photo("Kitchen", "after"), build_jpeg(8, 8));
    fixture.send_file(&photo, &file).await.expect_success();
    fixture.tenant.cleaner = fixture.reassign_cleaning().await;

    let response = fixture.send_file(&photo, &file).await;

    response.assert_error(409, "id_conflict");
    assert_stored_once(&fixture, &file).await;
}

#[tokio::test]
async fn queued_photo_uploads_under_a_new_link_after_a_401() {
    let mut fixture = CleaningFixture::create().await;
    let (photo, file) = (fixture.build_photo("Kitchen", "after"), build_jpeg(8, 8));
    let new_session = fixture
        .tenant
        .owner
        .sign_in_cleaner(fixture.tenant.cleaner.id)
        .await;
    fixture
        .send_file(&photo, &file)
        .await
        .assert_error(401, "unauthorized");
    fixture.tenant.cleaner = new_session;

    fixture.send_file(&photo, &file).await.expect_success();

    assert_stored_once(&fixture, &file).await;
}

#[tokio::test]
async fn photo_store_failure_returns_503_and_records_nothing() {
    let fixture = CleaningFixture::create().await;
    // A file at the path of the owner's directory makes every write fail.
    let owner_directory = fixture
        .app
        .photo_directory
        .path()
        .join(fixture.tenant.owner.id.to_string());
    std::fs::write(owner_directory, "").unwrap();

    let response = fixture
        .send_photo(&fixture.build_photo("Kitchen", "after"))
        .await;

    response.assert_error(503, "service_unavailable");
    assert_eq!(fixture.get_owner_detail().await["photos"], json!([]));
}

#[tokio::test]
async fn rejected_repeat_of_an_upload_keeps_the_stored_file() {
    let fixture = CleaningFixture::create().await;
    let (photo, file) = (fixture.build_photo("Kitchen", "after"), build_jpeg(8, 8));
    fixture.send_file(&photo, &file).await.expect_success();
    let invalid_photo = merge_fields(photo, json!({ "stampText": "Harbor\0Cottage" }));

    let response = fixture.send_file(&invalid_photo, &file).await;

    response.assert_error(422, "validation_failed");
    assert_stored_once(&fixture, &file).await;
}
