use serde_json::json;
use uuid::Uuid;

use super::fixture::map_field;
use crate::{reports::CleaningFixture, support::get_id};

async fn assert_no_photo_remains(fixture: &CleaningFixture) {
    assert_eq!(fixture.get_owner_detail().await["photos"], json!([]));
    assert!(fixture.list_stored_keys().await.is_empty());
}

#[tokio::test]
async fn removal_deletes_the_photo_and_its_thumbnail() {
    let fixture = CleaningFixture::create().await;
    let photo_id = fixture.upload_kitchen_photo("after").await;
    fixture
        .get_as_owner(&format!("/photos/{photo_id}/content?size=thumbnail"))
        .await;

    fixture.send_photo_removal(photo_id).await.expect_success();

    assert_no_photo_remains(&fixture).await;
}

#[tokio::test]
async fn replayed_removal_succeeds() {
    let fixture = CleaningFixture::create().await;
    let photo_id = fixture.upload_kitchen_photo("after").await;
    fixture.send_photo_removal(photo_id).await.expect_success();

    let response = fixture.send_photo_removal(photo_id).await;

    response.expect_success();
}

#[tokio::test]
async fn upload_that_arrives_after_its_removal_is_acknowledged_and_discarded() {
    let fixture = CleaningFixture::create().await;
    let photo = fixture.build_photo("Kitchen", "after");
    fixture
        .send_photo_removal(get_id(&photo))
        .await
        .expect_success();

    let response = fixture.send_photo(&photo).await.expect_success();

    assert!(response["storageKey"].is_string());
    assert_no_photo_remains(&fixture).await;
}

#[tokio::test]
async fn removed_photo_does_not_satisfy_the_finish_rule() {
    let fixture = CleaningFixture::create().await;
    let photos = fixture.build_after_photos();
    fixture
        .send_photo_removal(get_id(&photos[0]))
        .await
        .expect_success();

    let response = fixture.send_finish(json!({ "photos": photos })).await;

    response.assert_error(422, "after_photos_missing");
}

#[tokio::test]
async fn removal_leaves_another_cleaners_photo() {
    let mut fixture = CleaningFixture::create().await;
    let photo_id = fixture.upload_kitchen_photo("after").await;
    fixture.tenant.cleaner = fixture.reassign_cleaning().await;

    fixture.send_photo_removal(photo_id).await.expect_success();

    let detail = fixture.get_owner_detail().await;
    assert_eq!(map_field(&detail["photos"], "id"), json!([photo_id]));
}

#[tokio::test]
async fn stored_photo_cannot_be_removed_after_finish() {
    let fixture = CleaningFixture::create().await;
    let detail = fixture.finish_with_uploads().await;

    let response = fixture
        .send_photo_removal(get_id(&detail["photos"][0]))
        .await;

    response.assert_error(409, "cleaning_finished");
}

#[tokio::test]
async fn expected_photo_can_be_discarded_after_finish() {
    let fixture = CleaningFixture::create().await;
    let photos = fixture.build_after_photos();
    fixture
        .send_finish(json!({ "photos": photos }))
        .await
        .expect_success();

    fixture
        .send_photo_removal(get_id(&photos[0]))
        .await
        .expect_success();

    let detail = fixture.get_owner_detail().await;
    assert_eq!(map_field(&detail["photos"], "id"), json!([photos[1]["id"]]));
}

#[tokio::test]
async fn photo_of_a_draft_report_can_be_removed_after_finish() {
    let fixture = CleaningFixture::create().await;
    fixture
        .send_finish(json!({ "photos": fixture.build_after_photos() }))
        .await
        .expect_success();
    let photo = json!({ "phase": "evidence", "reportId": Uuid::new_v4() });
    let photo_id = get_id(&fixture.send_photo(&photo).await.expect_success());

    fixture.send_photo_removal(photo_id).await.expect_success();

    assert!(fixture.list_stored_keys().await.is_empty());
}

#[tokio::test]
async fn photos_of_a_submitted_report_or_purchase_cannot_be_removed() {
    let fixture = CleaningFixture::create().await;
    let (_, evidence_id) = fixture.create_report_with_photo().await;
    let receipt_id = fixture.create_purchase_with_receipt().await;

    for photo_id in [evidence_id, receipt_id] {
        let response = fixture.send_photo_removal(photo_id).await;

        response.assert_error(403, "forbidden");
    }
}
