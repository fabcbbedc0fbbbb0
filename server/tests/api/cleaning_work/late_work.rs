//! The cleaning is cancelled or reassigned while the cleaner is offline.

use serde_json::json;

use super::fixture::map_field;
use crate::{reports::CleaningFixture, support::START_TIME};

async fn create_cancelled_cleaning() -> CleaningFixture {
    let fixture = CleaningFixture::create().await;
    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;
    fixture
}

async fn send_queued_work(fixture: &CleaningFixture) {
    fixture.set_tick(true).await;
    fixture.send_notes("Tudo certo").await.expect_success();
    fixture.upload_kitchen_photo("after").await;
}

async fn assert_queued_work_is_stored(fixture: &CleaningFixture, expected_status: &str) {
    let detail = fixture.get_owner_detail().await;
    assert_eq!(detail["areas"][0]["items"][0]["done"], true);
    assert_eq!(detail["notes"], "Tudo certo");
    assert!(detail["photos"][0]["storageKey"].is_string());
    assert_eq!(detail["status"], expected_status);
    assert!(detail["startedAt"].is_null());
}

#[tokio::test]
async fn work_after_a_cancellation_is_stored_and_changes_no_status() {
    let fixture = create_cancelled_cleaning().await;

    send_queued_work(&fixture).await;

    assert_queued_work_is_stored(&fixture, "cancelled").await;
}

#[tokio::test]
async fn work_after_a_reassignment_is_stored_and_changes_no_status() {
    let fixture = CleaningFixture::create().await;
    fixture.reassign_cleaning().await;

    send_queued_work(&fixture).await;

    assert_queued_work_is_stored(&fixture, "scheduled").await;
}

#[tokio::test]
async fn work_after_the_house_was_deleted_is_stored() {
    let fixture = CleaningFixture::create().await;
    fixture.delete_house().await;

    send_queued_work(&fixture).await;

    assert_queued_work_is_stored(&fixture, "cancelled").await;
}

#[tokio::test]
async fn late_work_and_a_late_finish_each_alert_once() {
    let fixture = create_cancelled_cleaning().await;

    for _ in 0..2 {
        send_queued_work(&fixture).await;
        fixture.send_finish(json!({})).await.expect_success();
    }

    assert_eq!(
        fixture.list_owner_events().await,
        json!(["late_work", "late_finish"])
    );
}

#[tokio::test]
async fn replay_of_work_from_before_the_cancellation_raises_no_alert() {
    let fixture = CleaningFixture::create().await;
    let photo = fixture.build_photo("Kitchen", "after");
    let send_operations = async || {
        fixture.set_tick(true).await;
        fixture.send_notes("Tudo certo").await.expect_success();
        fixture.send_photo(&photo).await.expect_success();
    };
    send_operations().await;
    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;

    send_operations().await;

    assert_eq!(fixture.list_owner_events().await, json!([]));
}

#[tokio::test]
async fn late_finish_changes_no_status_and_counts_no_fee() {
    let fixture = create_cancelled_cleaning().await;

    let detail = fixture.finish_with_uploads().await;

    assert_eq!(detail["status"], "cancelled");
    assert_eq!(fixture.get_owed_cents().await, 0);
}

#[tokio::test]
async fn owner_reads_who_finished_late_and_the_photos_still_expected() {
    let fixture = create_cancelled_cleaning().await;

    fixture
        .send_finish(json!({ "photos": fixture.build_after_photos() }))
        .await
        .expect_success();

    let detail = fixture.get_owner_detail().await;
    let expected = json!({
        "cleanerId": fixture.tenant.cleaner.id,
        "cleanerName": "Ana Souza",
        "finishedAt": START_TIME,
    });
    assert_eq!(detail["lateWork"], json!([expected]));
    assert_eq!(
        map_field(&detail["photos"], "storageKey"),
        json!([null, null])
    );
}

#[tokio::test]
async fn finish_after_the_new_cleaner_finished_is_late() {
    let fixture = CleaningFixture::create().await;
    let new_cleaner = fixture.reassign_cleaning().await;
    let request = json!({ "finishedAt": START_TIME, "photos": fixture.build_after_photos() });
    new_cleaner
        .api
        .post(&fixture.build_path("/finish"), &request)
        .await
        .expect_success();

    fixture
        .send_finish(json!({ "photos": fixture.build_after_photos() }))
        .await
        .expect_success();

    assert_eq!(
        fixture.list_owner_events().await,
        json!(["finished", "late_finish"])
    );
    assert_eq!(fixture.get_owed_cents().await, 0);
}

#[tokio::test]
async fn late_tick_does_not_overwrite_the_new_cleaners_tick() {
    let fixture = CleaningFixture::create().await;
    let new_cleaner = fixture.reassign_cleaning().await;
    let request = json!({ "done": true, "occurredAt": START_TIME });
    new_cleaner
        .api
        .put(&fixture.build_tick_path(), &request)
        .await
        .expect_success();

    fixture.set_tick(false).await;

    assert_eq!(
        fixture.get_owner_detail().await["areas"][0]["items"][0]["done"],
        true
    );
}

#[tokio::test]
async fn new_cleaner_does_not_read_the_previous_cleaners_late_finish() {
    let mut fixture = CleaningFixture::create().await;
    let new_cleaner = fixture.reassign_cleaning().await;
    fixture.send_finish(json!({})).await.expect_success();
    fixture.tenant.cleaner = new_cleaner;

    let detail = fixture.get_cleaner_detail().await;

    assert_eq!(detail["lateWork"], json!([]));
}
