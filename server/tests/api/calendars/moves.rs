//! The identity of reservations, and the one cleaning of each date.

use serde_json::json;

use super::{
    feeds::{build_event, build_labelled_event, build_reservation},
    fixture::CalendarFixture,
};

#[tokio::test]
async fn moved_event_names_both_checkout_times() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;

    feed.sync_events(&[build_reservation("a", "03-02", "03-07")])
        .await;

    let notifications = fixture
        .tenant
        .cleaner
        .api
        .list_items("/notifications")
        .await;
    let payload = &notifications[0]["payload"];
    assert_eq!(payload["previousCheckoutAt"], "2031-03-05T16:00:00Z");
    assert_eq!(payload["checkoutAt"], "2031-03-07T16:00:00Z");
}

#[tokio::test]
async fn cleaning_follows_whichever_connection_still_supplies_it() {
    let fixture = CalendarFixture::new().await;
    let first_feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    let second_feed = fixture
        .connect_feed(&[build_reservation("b", "03-02", "03-05")])
        .await;
    first_feed.server.serve_events(&[]).await;
    second_feed
        .server
        .serve_events(&[build_reservation("b", "03-02", "03-07")])
        .await;

    fixture.run_job_after(30).await;

    assert_eq!(fixture.list_statuses().await, ["03-07 scheduled"]);
    assert_eq!(fixture.list_cleaner_events().await, ["booked", "moved"]);
}

#[tokio::test]
async fn move_to_the_date_of_a_cancelled_cleaning_restores_that_cleaning() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[
            build_reservation("a", "03-02", "03-05"),
            build_reservation("b", "03-05", "03-08"),
        ])
        .await;
    feed.sync_events(&[build_reservation("a", "03-02", "03-05")])
        .await;

    feed.sync_events(&[build_reservation("a", "03-02", "03-08")])
        .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 cancelled", "03-08 scheduled"]
    );
}

#[tokio::test]
async fn reservations_that_swap_dates_change_no_cleaning() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[
            build_reservation("a", "03-02", "03-05"),
            build_reservation("b", "03-10", "03-12"),
        ])
        .await;

    feed.sync_events(&[
        build_reservation("b", "03-02", "03-05"),
        build_reservation("a", "03-10", "03-12"),
    ])
    .await;

    assert_eq!(fixture.list_cleaner_events().await, ["booked", "booked"]);
}

#[tokio::test]
async fn early_departure_yesterday_moves_the_cleaning() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-08")])
        .await;
    fixture.app.clock.set_time("2031-03-05T12:00:00Z");

    feed.sync_events(&[build_reservation("a", "03-02", "03-04")])
        .await;

    assert_eq!(fixture.list_statuses().await, ["03-04 scheduled"]);
}

#[tokio::test]
async fn overlapping_event_does_not_take_the_reservation_that_ends_today() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[
            build_reservation("", "03-02", "03-05"),
            build_reservation("", "03-04", "03-08"),
        ])
        .await;
    fixture.app.clock.set_time("2031-03-05T12:00:00Z");

    feed.sync_events(&[build_reservation("", "03-04", "03-08")])
        .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 scheduled", "03-08 scheduled"]
    );
}

#[tokio::test]
async fn overlapping_event_does_not_take_the_reservation_of_an_unreadable_event() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;

    feed.sync_events(&[
        build_reservation("a", "03-02", "99-99"),
        build_reservation("b", "03-04", "03-08"),
    ])
    .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 scheduled", "03-08 scheduled"]
    );
}

#[tokio::test]
async fn reservation_that_becomes_a_block_is_cancelled() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;

    feed.sync_events(&[build_labelled_event("Blocked", "a", "03-02", "03-05")])
        .await;

    assert_eq!(fixture.list_statuses().await, ["03-05 cancelled"]);
}

#[tokio::test]
async fn latest_explicit_checkout_and_earliest_explicit_checkin_apply() {
    let fixture = CalendarFixture::new().await;
    let events = [
        build_event(&["DTSTART:20310302T150000", "DTEND:20310305T090000"]),
        build_event(&["DTSTART:20310302T150000", "DTEND:20310305T100000"]),
        build_reservation("a", "03-02", "03-05"),
        build_event(&["DTSTART:20310305T170000", "DTEND:20310308T100000"]),
        build_event(&["DTSTART:20310305T180000", "DTEND:20310308T100000"]),
        build_reservation("b", "03-05", "03-08"),
    ];

    fixture.connect_feed(&events).await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["checkoutAt"], "2031-03-05T15:00:00Z");
    assert_eq!(cleaning["nextCheckinAt"], "2031-03-05T22:00:00Z");
}

#[tokio::test]
async fn reservation_in_the_last_supported_year_gets_a_cleaning() {
    let fixture = CalendarFixture::new().await;
    let event = build_event(&["DTSTART:99981230", "DTEND:99981231"]);

    fixture.connect_feed(&[event]).await;

    assert_eq!(fixture.list_statuses().await, ["9998-12-31 scheduled"]);
}

#[tokio::test]
async fn restored_cleaning_of_a_removed_cleaner_goes_to_the_default_cleaner() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    feed.sync_events(&[]).await;
    let owner = &fixture.tenant.owner;
    let successor = owner.create_cleaner().await;
    let path = format!(
        "/cleaners/{}?successorId={}",
        fixture.tenant.cleaner.id, successor.id
    );
    owner.api.delete(&path).await.expect_success();

    feed.sync_events(&[build_reservation("a", "03-02", "03-05")])
        .await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["cleanerId"], json!(successor.id));
}

#[tokio::test]
async fn restored_cleaning_needs_a_new_confirmation() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    let cleaning_id = &fixture.get_first_cleaning().await["id"];
    let request = json!({ "cleaningIds": [cleaning_id], "status": "confirmed" });
    fixture
        .tenant
        .cleaner
        .api
        .put("/cleaning-confirmations", &request)
        .await
        .expect_success();
    feed.sync_events(&[]).await;

    feed.sync_events(&[build_reservation("a", "03-02", "03-05")])
        .await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["confirmationStatus"], "undelivered");
}

#[tokio::test]
async fn booked_cleaning_gets_the_todos_of_its_house() {
    let fixture = CalendarFixture::new().await;
    let path = format!("/houses/{}/todos", fixture.tenant.house.id);
    let request = json!({
        "id": uuid::Uuid::new_v4(),
        "text": "Replace the filter",
        "recurrence": { "type": "once", "date": "2031-03-03" },
    });
    fixture
        .tenant
        .owner
        .api
        .post(&path, &request)
        .await
        .expect_success();

    fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["todoCount"], 1);
}
