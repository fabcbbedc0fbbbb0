use serde_json::json;

use super::{
    helpers::{assert_fields, get_cleaning, get_last_payload, list_events, send_times},
    test_feed::TestFeed,
};
use crate::{cleaning_work::finish_cleaning, support::spawn_app};

const RESERVATIONS: &[(&str, &str)] = &[("2031-03-02", "2031-03-06"), ("2031-03-07", "2031-03-08")];

#[tokio::test]
async fn checkout_override_sends_moved_with_both_times() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    let times = json!({ "checkoutTime": "13:00" });

    send_times(&tenant, id, times).await.expect_success();

    assert_eq!(list_events(&tenant.cleaner.api).await, ["booked", "moved"]);
    let payload = get_last_payload(&tenant.cleaner.api).await;
    assert_eq!(payload["previousCheckoutAt"], "2031-03-06T16:00:00Z");
    assert_eq!(payload["checkoutAt"], "2031-03-06T18:00:00Z");
}

#[tokio::test]
async fn checkin_override_sends_moved() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    let times = json!({ "checkinTime": "14:00" });

    send_times(&tenant, id, times).await.expect_success();

    assert_eq!(list_events(&tenant.cleaner.api).await, ["booked", "moved"]);
}

#[tokio::test]
async fn unchanged_time_sends_no_notification() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    let times = json!({ "checkoutTime": "11:00" });

    send_times(&tenant, id, times).await.expect_success();

    assert_eq!(list_events(&tenant.cleaner.api).await, ["booked"]);
}

#[tokio::test]
async fn checkin_override_is_on_the_date_of_the_next_checkin() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let feed = TestFeed::connect(&tenant, RESERVATIONS).await;
    let times = json!({ "checkinTime": "09:00" });

    let response = send_times(&tenant, feed.cleaning_ids[0], times).await;

    let expected = json!({ "nextCheckinAt": "2031-03-07T14:00:00Z", "sameDay": false });
    assert_fields(&response.expect_success(), expected);
}

#[tokio::test]
async fn checkin_override_without_a_next_reservation_is_same_day() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;

    let response = send_times(&tenant, id, json!({ "checkinTime": "14:00" })).await;

    let expected = json!({ "nextCheckinAt": "2031-03-06T19:00:00Z", "sameDay": true });
    assert_fields(&response.expect_success(), expected);
}

#[tokio::test]
async fn checkin_before_checkout_returns_422() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;

    let response = send_times(&tenant, id, json!({ "checkinTime": "10:59" })).await;

    response.assert_error(422, "checkin_before_checkout");
}

#[tokio::test]
async fn overridden_times_survive_a_sync() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let feed = TestFeed::connect(&tenant, RESERVATIONS).await;
    let id = feed.cleaning_ids[0];
    let times = json!({ "checkoutTime": "13:00", "checkinTime": "09:00" });
    let overridden = send_times(&tenant, id, times).await.expect_success();

    feed.sync_reservations(RESERVATIONS).await;

    assert_fields(&get_cleaning(&tenant, id).await, overridden);
}

#[tokio::test]
async fn times_of_a_finished_cleaning_cannot_change() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-01").await;
    finish_cleaning(&tenant, id).await;

    let response = send_times(&tenant, id, json!({ "checkoutTime": "13:00" })).await;

    response.assert_error(409, "cleaning_finished");
}
