//! How an owner's overrides and cancellations outlast a sync.

use serde_json::{Value, json};

use super::{
    feeds::{build_range, build_reservation},
    fixture::CalendarFixture,
};
use crate::support::get_id;

async fn override_first_cleaning(fixture: &CalendarFixture, request: Value) {
    let path = format!(
        "/cleanings/{}/times",
        get_id(&fixture.get_first_cleaning().await)
    );
    fixture
        .tenant
        .owner
        .api
        .put(&path, &request)
        .await
        .expect_success();
}

async fn cancel_first_cleaning(fixture: &CalendarFixture) {
    let path = format!(
        "/cleanings/{}/cancel",
        get_id(&fixture.get_first_cleaning().await)
    );
    fixture
        .tenant
        .owner
        .api
        .post(&path, &json!({}))
        .await
        .expect_success();
}

#[tokio::test]
async fn overridden_times_hold_while_the_date_is_unchanged() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[
            build_reservation("a", "03-02", "03-05"),
            build_reservation("b", "03-05", "03-08"),
        ])
        .await;
    override_first_cleaning(
        &fixture,
        json!({ "checkoutTime": "12:30", "checkinTime": "14:00" }),
    )
    .await;

    feed.sync_now().await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["checkoutAt"], "2031-03-05T17:30:00Z");
    assert_eq!(cleaning["nextCheckinAt"], "2031-03-05T19:00:00Z");
}

#[tokio::test]
async fn overridden_times_end_when_the_cleaning_changes_date() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[
            build_reservation("a", "03-02", "03-05"),
            build_reservation("b", "03-05", "03-08"),
        ])
        .await;
    override_first_cleaning(
        &fixture,
        json!({ "checkoutTime": "12:30", "checkinTime": "14:00" }),
    )
    .await;

    feed.sync_events(&[
        build_reservation("a", "03-02", "03-04"),
        build_reservation("b", "03-05", "03-08"),
    ])
    .await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["checkoutAt"], "2031-03-04T16:00:00Z");
    assert_eq!(cleaning["nextCheckinAt"], "2031-03-05T21:00:00Z");
}

#[tokio::test]
async fn overridden_checkin_time_follows_the_date_of_the_next_checkin() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[
            build_reservation("a", "03-02", "03-05"),
            build_reservation("b", "03-07", "03-08"),
        ])
        .await;
    override_first_cleaning(&fixture, json!({ "checkinTime": "14:00" })).await;

    feed.sync_events(&[
        build_reservation("a", "03-02", "03-05"),
        build_reservation("b", "03-05", "03-08"),
    ])
    .await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["nextCheckinAt"], "2031-03-05T19:00:00Z");
    assert_eq!(cleaning["sameDay"], true);
}

#[tokio::test]
async fn overridden_checkin_ends_when_no_guest_arrives_any_more() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[
            build_reservation("a", "03-02", "03-05"),
            build_reservation("b", "03-05", "03-08"),
        ])
        .await;
    override_first_cleaning(&fixture, json!({ "checkinTime": "14:00" })).await;

    feed.sync_events(&[build_reservation("a", "03-02", "03-05")])
        .await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["nextCheckinAt"], Value::Null);
    assert_eq!(cleaning["sameDay"], false);
}

#[tokio::test]
async fn checkin_that_only_the_owner_knows_survives_a_later_booking() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    override_first_cleaning(&fixture, json!({ "checkinTime": "14:00" })).await;

    feed.sync_events(&[
        build_reservation("a", "03-02", "03-05"),
        build_reservation("b", "03-20", "03-22"),
    ])
    .await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["nextCheckinAt"], "2031-03-05T19:00:00Z");
    assert_eq!(cleaning["sameDay"], true);
}

#[tokio::test]
async fn owner_cancellation_holds_when_the_uid_is_reissued() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    cancel_first_cleaning(&fixture).await;

    feed.sync_events(&[build_reservation("reissued", "03-02", "03-05")])
        .await;

    assert_eq!(fixture.list_statuses().await, ["03-05 cancelled"]);
}

#[tokio::test]
async fn owner_cancellation_holds_when_two_feeds_list_the_reservation() {
    let fixture = CalendarFixture::new().await;
    let first_feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    let second_feed = fixture
        .connect_feed(&[build_reservation("b", "03-02", "03-05")])
        .await;
    cancel_first_cleaning(&fixture).await;

    first_feed.sync_now().await;
    second_feed.sync_now().await;

    assert_eq!(fixture.list_statuses().await, ["03-05 cancelled"]);
}

#[tokio::test]
async fn owner_cancellation_of_a_range_remainder_holds() {
    let fixture = CalendarFixture::new().await;
    let _airbnb = fixture
        .connect_feed(&[build_reservation("a", "03-05", "03-08")])
        .await;
    let booking = fixture.connect_feed(&[build_range("03-02", "03-08")]).await;
    cancel_first_cleaning(&fixture).await;

    booking.sync_now().await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 cancelled", "03-08 scheduled"]
    );
}

#[tokio::test]
async fn different_reservation_restores_an_owner_cancelled_cleaning() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    cancel_first_cleaning(&fixture).await;
    feed.sync_events(&[]).await;

    feed.sync_events(&[build_reservation("b", "03-03", "03-05")])
        .await;

    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
    assert_eq!(
        fixture.list_cleaner_events().await,
        ["booked", "cancelled", "booked"]
    );
}

#[tokio::test]
async fn owner_cancellation_does_not_follow_a_reservation_to_another_date() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    cancel_first_cleaning(&fixture).await;

    feed.sync_events(&[build_reservation("a", "03-02", "03-07")])
        .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 cancelled", "03-07 scheduled"]
    );
}
