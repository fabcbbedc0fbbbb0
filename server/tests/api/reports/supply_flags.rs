//! The cleaner's queued flag and unflag operations.

use serde_json::{Value, json};

use super::fixture::{CleaningFixture, build_flag_request};
use crate::support::collect_field;

async fn collect_flag_field(fixture: &CleaningFixture, field_name: &str) -> Value {
    collect_field(&fixture.list_as_owner("/supply-flags").await, field_name)
}

#[tokio::test]
async fn flagged_item_is_needed_on_the_shopping_list() {
    let fixture = CleaningFixture::create().await;

    fixture.flag_item(" Toilet paper ").await;

    let flags = fixture.list_as_owner("/supply-flags").await;
    assert_eq!(collect_field(&flags, "item"), json!(["Toilet paper"]));
    assert_eq!(flags[0]["state"], "needed");
    assert_eq!(flags[0]["houseName"], "Harbor Cottage");
    assert_eq!(flags[0]["flaggedByName"], "Ana Souza");
}

#[tokio::test]
async fn concurrent_flags_in_different_letter_case_open_one_flag() {
    let fixture = CleaningFixture::create().await;

    tokio::join!(
        fixture.flag_item("Água sanitária"),
        fixture.flag_item("água SANITÁRIA")
    );

    assert_eq!(
        collect_flag_field(&fixture, "state").await,
        json!(["needed"])
    );
}

#[tokio::test]
async fn unflag_removes_only_that_item() {
    let fixture = CleaningFixture::create().await;
    fixture.flag_item("Coffee").await;
    fixture.flag_item("Sponges").await;

    fixture
        .send_flag(&build_flag_request("COFFEE", false))
        .await
        .expect_success();

    assert_eq!(
        collect_flag_field(&fixture, "item").await,
        json!(["Sponges"])
    );
}

#[tokio::test]
async fn unflag_leaves_a_bought_item() {
    let fixture = CleaningFixture::create().await;
    let flag_id = fixture.flag_item("Coffee").await;
    fixture
        .set_flag_state(flag_id, "bought")
        .await
        .expect_success();

    fixture
        .send_flag(&build_flag_request("Coffee", false))
        .await
        .expect_success();

    assert_eq!(
        collect_flag_field(&fixture, "state").await,
        json!(["bought"])
    );
}

#[tokio::test]
async fn bought_item_can_be_flagged_again() {
    let fixture = CleaningFixture::create().await;
    let flag_id = fixture.flag_item("Coffee").await;
    fixture
        .set_flag_state(flag_id, "bought")
        .await
        .expect_success();

    fixture.flag_item("Coffee").await;

    assert_eq!(
        collect_flag_field(&fixture, "state").await,
        json!(["bought", "needed"])
    );
}

#[tokio::test]
async fn replayed_flag_does_not_undo_an_unflag() {
    let fixture = CleaningFixture::create().await;
    let request = build_flag_request("Coffee", true);
    fixture.send_flag(&request).await.expect_success();
    fixture
        .send_flag(&build_flag_request("Coffee", false))
        .await
        .expect_success();

    fixture.send_flag(&request).await.expect_success();

    assert_eq!(collect_flag_field(&fixture, "item").await, json!([]));
}

#[tokio::test]
async fn replayed_duplicate_flag_does_not_reopen_a_bought_item() {
    let fixture = CleaningFixture::create().await;
    let flag_id = fixture.flag_item("Coffee").await;
    let duplicate = build_flag_request("Coffee", true);
    fixture.send_flag(&duplicate).await.expect_success();
    fixture
        .set_flag_state(flag_id, "bought")
        .await
        .expect_success();

    fixture.send_flag(&duplicate).await.expect_success();

    assert_eq!(
        collect_flag_field(&fixture, "state").await,
        json!(["bought"])
    );
}

#[tokio::test]
async fn replayed_unflag_does_not_remove_a_newer_flag() {
    let fixture = CleaningFixture::create().await;
    let request = build_flag_request("Coffee", false);
    fixture.send_flag(&request).await.expect_success();
    fixture.flag_item("Coffee").await;

    fixture.send_flag(&request).await.expect_success();

    assert_eq!(
        collect_flag_field(&fixture, "item").await,
        json!(["Coffee"])
    );
}

#[tokio::test]
async fn flag_after_reassignment_and_cancellation_is_stored() {
    let fixture = CleaningFixture::create().await;
    fixture.reassign_cleaning().await;
    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;

    fixture.flag_item("Coffee").await;

    assert_eq!(
        collect_flag_field(&fixture, "item").await,
        json!(["Coffee"])
    );
}

#[tokio::test]
async fn item_has_1_to_60_characters() {
    let fixture = CleaningFixture::create().await;
    for (length, expected_status) in [(0, 422), (1, 200), (60, 200), (61, 422)] {
        let response = fixture
            .send_flag(&build_flag_request(&"ç".repeat(length), true))
            .await;

        assert_eq!(response.status, expected_status, "length {length}");
    }
}

#[tokio::test]
async fn flag_from_an_unassigned_cleaner_returns_404() {
    let fixture = CleaningFixture::create().await;
    let other_cleaner = fixture.tenant.owner.create_cleaner().await;
    let path = format!("/cleanings/{}/supply-flags", fixture.cleaning_id);

    let response = other_cleaner
        .api
        .put(&path, &build_flag_request("Coffee", true))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn id_of_another_cleaners_operation_returns_409() {
    let fixture = CleaningFixture::create().await;
    let request = build_flag_request("Coffee", true);
    fixture.send_flag(&request).await.expect_success();
    let other_cleaner = fixture.reassign_cleaning().await;
    let path = format!("/cleanings/{}/supply-flags", fixture.cleaning_id);

    let response = other_cleaner.api.put(&path, &request).await;

    response.assert_error(409, "id_conflict");
}
