//! The owner edits the house while the cleaner is offline, or after her Finish.

use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::map_field;
use crate::reports::CleaningFixture;

async fn edit_areas(fixture: &CleaningFixture, edit: impl FnOnce(&mut Vec<Value>)) {
    let mut areas = fixture.tenant.house.request["areas"]
        .as_array()
        .unwrap()
        .clone();
    edit(&mut areas);
    fixture.update_house(json!({ "areas": areas })).await;
}

async fn add_porch(fixture: &CleaningFixture) {
    let porch = json!({ "id": Uuid::new_v4(), "name": "Porch", "items": [] });
    edit_areas(fixture, |areas| areas.push(porch)).await;
}

async fn remove_kitchen(fixture: &CleaningFixture) {
    edit_areas(fixture, |areas| {
        areas.retain(|area| area["name"] != "Kitchen")
    })
    .await;
}

/// The Finish of a phone that fetches the cleaning now, and photographs the two original areas.
async fn build_finish_request(fixture: &CleaningFixture) -> Value {
    let detail = fixture.get_cleaner_detail().await;
    json!({
        "photos": fixture.build_after_photos(),
        "checklistUpdatedAt": detail["checklistUpdatedAt"],
    })
}

#[tokio::test]
async fn finish_ignores_an_area_added_after_the_phone_fetched_the_checklist() {
    let fixture = CleaningFixture::create().await;
    let request = build_finish_request(&fixture).await;
    add_porch(&fixture).await;

    let detail = fixture.send_finish(request).await.expect_success();

    assert_eq!(
        map_field(&detail["areas"], "name"),
        json!(["Kitchen", "Bedroom"])
    );
}

#[tokio::test]
async fn finish_requires_an_area_added_before_the_phone_fetched_the_checklist() {
    let fixture = CleaningFixture::create().await;
    add_porch(&fixture).await;
    let request = build_finish_request(&fixture).await;

    let response = fixture.send_finish(request).await;

    response.assert_error(422, "after_photos_missing");
}

#[tokio::test]
async fn finish_does_not_require_an_archived_area() {
    let fixture = CleaningFixture::create().await;
    remove_kitchen(&fixture).await;

    let response = fixture
        .send_finish(json!({ "photos": [fixture.build_photo("Bedroom", "after")] }))
        .await;

    assert_eq!(
        map_field(&response.expect_success()["areas"], "name"),
        json!(["Bedroom"])
    );
}

#[tokio::test]
async fn finished_cleaning_keeps_an_archived_area_that_has_a_photo() {
    let fixture = CleaningFixture::create().await;
    let request = build_finish_request(&fixture).await;
    remove_kitchen(&fixture).await;
    fixture
        .send_photo(&request["photos"][0])
        .await
        .expect_success();

    let detail = fixture.send_finish(request).await.expect_success();

    assert_eq!(
        map_field(&detail["areas"], "name"),
        json!(["Bedroom", "Kitchen"])
    );
}

#[tokio::test]
async fn owner_reads_the_tick_of_an_archived_item() {
    let fixture = CleaningFixture::create().await;
    remove_kitchen(&fixture).await;

    fixture.set_tick(true).await;

    let detail = fixture.get_owner_detail().await;
    assert_eq!(
        map_field(&detail["areas"][1]["items"], "text"),
        json!(["Descale the kettle"])
    );
}

#[tokio::test]
async fn cleaner_does_not_receive_an_archived_area_before_finish() {
    let fixture = CleaningFixture::create().await;
    fixture.set_tick(true).await;

    remove_kitchen(&fixture).await;

    let detail = fixture.get_cleaner_detail().await;
    assert_eq!(map_field(&detail["areas"], "name"), json!(["Bedroom"]));
}

#[tokio::test]
async fn edit_after_finish_does_not_change_the_cleaning() {
    let fixture = CleaningFixture::create().await;
    fixture.set_tick(true).await;
    let finished_detail = fixture.finish_with_uploads().await;

    edit_areas(&fixture, |areas| {
        areas[0]["name"] = json!("Galley");
        areas[0]["items"][0]["text"] = json!("Replace the kettle");
        areas.pop();
    })
    .await;

    assert_eq!(
        fixture.get_owner_detail().await["areas"],
        finished_detail["areas"]
    );
}
