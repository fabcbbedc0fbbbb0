//! What a cleaner may read.

use serde_json::json;
use uuid::Uuid;

use super::fixture::map_field;
use crate::{reports::CleaningFixture, support::get_id};

const ENTRY_NOTES: &str = "Door code 4711";

async fn create_house_with_entry_notes() -> CleaningFixture {
    let fixture = CleaningFixture::create().await;
    fixture
        .update_house(json!({ "entryNotes": ENTRY_NOTES }))
        .await;
    fixture
}

/// Points the fixture at a new cleaning on `date`, and at a new cleaner who has only that one.
async fn switch_to_new_cleaner(fixture: &mut CleaningFixture, date: &str) {
    fixture.cleaning_id = fixture.tenant.create_cleaning(date).await;
    fixture.tenant.cleaner = fixture.reassign_cleaning().await;
}

async fn get_photo_status(fixture: &CleaningFixture, photo_id: Uuid) -> u16 {
    let path = format!("/photos/{photo_id}/content");
    fixture.tenant.cleaner.api.get(&path).await.status
}

#[tokio::test]
async fn cleaning_and_its_photos_return_404_to_other_users() {
    let fixture = CleaningFixture::create().await;
    let photo_id = fixture.upload_kitchen_photo("after").await;
    let unassigned_cleaner = fixture.tenant.owner.create_cleaner().await;
    let other_tenant = fixture.app.create_tenant().await;

    for api in [
        unassigned_cleaner.api,
        other_tenant.owner.api,
        other_tenant.cleaner.api,
    ] {
        for path in [
            fixture.build_path(""),
            format!("/photos/{photo_id}/content"),
        ] {
            api.get(&path).await.assert_error(404, "not_found");
        }
    }
}

#[tokio::test]
async fn scheduled_cleaning_shows_the_entry_notes() {
    let fixture = create_house_with_entry_notes().await;

    let detail = fixture.get_cleaner_detail().await;

    assert_eq!(detail["entryNotes"], ENTRY_NOTES);
}

#[tokio::test]
async fn reassignment_hides_the_entry_notes() {
    let fixture = create_house_with_entry_notes().await;

    fixture.reassign_cleaning().await;

    assert!(fixture.get_cleaner_detail().await["entryNotes"].is_null());
}

#[tokio::test]
async fn cancellation_hides_the_entry_notes() {
    let fixture = create_house_with_entry_notes().await;

    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;

    assert!(fixture.get_cleaner_detail().await["entryNotes"].is_null());
}

#[tokio::test]
async fn finished_cleaning_shows_the_entry_notes_until_local_midnight() {
    let fixture = create_house_with_entry_notes().await;
    fixture.finish_with_uploads().await;

    fixture.app.clock.set_time("2031-03-01T23:59:00-05:00");
    let before_midnight = fixture.get_cleaner_detail().await;
    fixture.app.clock.set_time("2031-03-02T00:00:00-05:00");
    let at_midnight = fixture.get_cleaner_detail().await;

    assert_eq!(before_midnight["entryNotes"], ENTRY_NOTES);
    assert!(at_midnight["entryNotes"].is_null());
}

#[tokio::test]
async fn future_phone_time_does_not_extend_access_to_the_entry_notes() {
    let fixture = create_house_with_entry_notes().await;
    let finished_at = "2031-04-01T17:00:00Z";
    let request = json!({ "finishedAt": finished_at, "photos": fixture.build_after_photos() });
    fixture.send_finish(request).await.expect_success();

    fixture.app.clock.set_time(finished_at);

    assert!(fixture.get_cleaner_detail().await["entryNotes"].is_null());
}

#[tokio::test]
async fn cleaner_still_reads_her_photos_after_a_reassignment() {
    let fixture = CleaningFixture::create().await;
    let photo_id = fixture.upload_kitchen_photo("before").await;

    fixture.reassign_cleaning().await;

    assert_eq!(get_photo_status(&fixture, photo_id).await, 200);
}

#[tokio::test]
async fn next_cleaner_reads_only_the_after_photos_of_the_last_finished_cleaning() {
    let mut fixture = CleaningFixture::create().await;
    let before_photo_id = fixture.upload_kitchen_photo("before").await;
    fixture.finish_with_uploads().await;

    switch_to_new_cleaner(&mut fixture, "2031-03-05").await;

    let photos = &fixture.get_cleaner_detail().await["previousPhotos"];
    assert_eq!(map_field(photos, "phase"), json!(["after", "after"]));
    assert_eq!(get_photo_status(&fixture, get_id(&photos[0])).await, 200);
    assert_eq!(get_photo_status(&fixture, before_photo_id).await, 404);
}

#[tokio::test]
async fn after_photo_of_an_older_cleaning_returns_404() {
    let mut fixture = CleaningFixture::create().await;
    let photo_id = get_id(&fixture.finish_with_uploads().await["photos"][0]);
    switch_to_new_cleaner(&mut fixture, "2031-03-03").await;
    fixture.finish_with_uploads().await;

    switch_to_new_cleaner(&mut fixture, "2031-03-05").await;

    assert_eq!(get_photo_status(&fixture, photo_id).await, 404);
}

#[tokio::test]
async fn next_cleaner_reads_an_open_report_and_its_photo() {
    let mut fixture = CleaningFixture::create().await;
    let (report_id, photo_id) = fixture.create_report_with_photo().await;

    switch_to_new_cleaner(&mut fixture, "2031-03-05").await;

    let detail = fixture.get_cleaner_detail().await;
    assert_eq!(map_field(&detail["openReports"], "id"), json!([report_id]));
    assert_eq!(get_photo_status(&fixture, photo_id).await, 200);
}

#[tokio::test]
async fn resolved_report_is_hidden_from_the_next_cleaner() {
    let mut fixture = CleaningFixture::create().await;
    let (report_id, photo_id) = fixture.create_report_with_photo().await;
    switch_to_new_cleaner(&mut fixture, "2031-03-05").await;
    let (path, request) = (
        format!("/reports/{report_id}"),
        json!({ "status": "resolved" }),
    );

    fixture
        .tenant
        .owner
        .api
        .patch(&path, &request)
        .await
        .expect_success();

    assert_eq!(fixture.get_cleaner_detail().await["openReports"], json!([]));
    assert_eq!(get_photo_status(&fixture, photo_id).await, 404);
}

#[tokio::test]
async fn cancellation_hides_the_reports_and_photos_of_other_cleanings() {
    let mut fixture = CleaningFixture::create().await;
    let after_photo_id = get_id(&fixture.finish_with_uploads().await["photos"][0]);
    let (_, evidence_id) = fixture.create_report_with_photo().await;
    switch_to_new_cleaner(&mut fixture, "2031-03-05").await;

    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;

    let detail = fixture.get_cleaner_detail().await;
    assert_eq!(detail["openReports"], json!([]));
    assert_eq!(detail["previousPhotos"], json!([]));
    assert_eq!(get_photo_status(&fixture, after_photo_id).await, 404);
    assert_eq!(get_photo_status(&fixture, evidence_id).await, 404);
}

#[tokio::test]
async fn cleaner_reads_her_own_purchase_and_receipt() {
    let fixture = CleaningFixture::create().await;

    let receipt_id = fixture.create_purchase_with_receipt().await;

    let detail = fixture.get_cleaner_detail().await;
    assert_eq!(
        map_field(&detail["purchases"], "amountCents"),
        json!([1200])
    );
    assert_eq!(map_field(&detail["photos"], "id"), json!([receipt_id]));
    assert_eq!(get_photo_status(&fixture, receipt_id).await, 200);
}

#[tokio::test]
async fn new_cleaner_does_not_read_the_previous_cleaners_purchase_or_receipt() {
    let mut fixture = CleaningFixture::create().await;
    let receipt_id = fixture.create_purchase_with_receipt().await;

    fixture.tenant.cleaner = fixture.reassign_cleaning().await;

    let detail = fixture.get_cleaner_detail().await;
    assert_eq!(detail["purchases"], json!([]));
    assert_eq!(detail["photos"], json!([]));
    assert_eq!(get_photo_status(&fixture, receipt_id).await, 404);
}
