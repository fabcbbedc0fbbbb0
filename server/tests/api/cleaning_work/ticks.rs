use serde_json::json;

use super::fixture::map_field;
use crate::{
    reports::CleaningFixture,
    support::{START_TIME, build_house_request, get_id},
};

#[tokio::test]
async fn first_tick_starts_the_cleaning() {
    let fixture = CleaningFixture::create().await;

    let response = fixture.set_tick(true).await;

    assert_eq!(
        response,
        json!({ "id": fixture.cleaning_id, "status": "in_progress" })
    );
    assert_eq!(fixture.get_owner_detail().await["status"], "in_progress");
}

#[tokio::test]
async fn replayed_tick_does_not_toggle() {
    let fixture = CleaningFixture::create().await;
    fixture.set_tick(true).await;

    fixture.set_tick(true).await;

    let detail = fixture.get_owner_detail().await;
    assert_eq!(
        map_field(&detail["areas"][0]["items"], "done"),
        json!([true, false])
    );
}

#[tokio::test]
async fn last_tick_to_arrive_wins_over_a_later_phone_time() {
    let fixture = CleaningFixture::create().await;
    fixture.set_tick_at(true, "2031-03-01T17:00:00Z").await;

    fixture.set_tick_at(false, "2031-03-01T16:00:00Z").await;

    let detail = fixture.get_owner_detail().await;
    assert_eq!(detail["areas"][0]["items"][0]["done"], false);
}

#[tokio::test]
async fn started_at_is_the_earliest_phone_time() {
    let fixture = CleaningFixture::create().await;

    fixture.set_tick_at(true, "2031-03-01T17:00:00Z").await;
    fixture.set_tick_at(false, "2031-03-01T16:00:00Z").await;
    fixture.set_tick_at(true, "2031-03-01T18:00:00Z").await;

    assert_eq!(
        fixture.get_owner_detail().await["startedAt"],
        "2031-03-01T16:00:00Z"
    );
}

#[tokio::test]
async fn wrong_phone_clock_is_stored_and_not_rejected() {
    let fixture = CleaningFixture::create().await;

    for (done, time) in [
        (true, "9999-12-30T00:00:00Z"),
        (false, "0001-01-01T00:00:00Z"),
    ] {
        fixture.set_tick_at(done, time).await;

        assert_eq!(fixture.get_owner_detail().await["startedAt"], time);
    }
}

#[tokio::test]
async fn tick_after_finish_is_stored_and_changes_no_status() {
    let fixture = CleaningFixture::create().await;
    fixture.finish_with_uploads().await;

    fixture.set_tick(true).await;

    let detail = fixture.get_owner_detail().await;
    assert_eq!(detail["status"], "finished");
    assert_eq!(detail["areas"][0]["items"][0]["done"], true);
}

#[tokio::test]
async fn tick_for_an_item_of_another_house_returns_404() {
    let fixture = CleaningFixture::create().await;
    let other_house = fixture
        .tenant
        .owner
        .create_house(build_house_request(None))
        .await;
    let item_id = get_id(&other_house.request["areas"][0]["items"][0]);
    let path = fixture.build_path(&format!("/ticks/{item_id}"));
    let request = json!({ "done": true, "occurredAt": START_TIME });

    let response = fixture.tenant.cleaner.api.put(&path, &request).await;

    response.assert_error(404, "not_found");
    assert_eq!(fixture.get_owner_detail().await["status"], "scheduled");
}

#[tokio::test]
async fn tick_from_an_unassigned_cleaner_returns_404() {
    let fixture = CleaningFixture::create().await;
    let other_cleaner = fixture.tenant.owner.create_cleaner().await;
    let request = json!({ "done": true, "occurredAt": START_TIME });

    let response = other_cleaner
        .api
        .put(&fixture.build_tick_path(), &request)
        .await;

    response.assert_error(404, "not_found");
}
