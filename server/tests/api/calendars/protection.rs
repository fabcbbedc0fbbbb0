//! Cleanings that a sync must not move or cancel.

use super::{feeds::build_reservation, fixture::CalendarFixture};
use crate::{cleaning_work::finish_cleaning, support::get_id};

#[tokio::test]
async fn past_cleaning_is_not_moved_when_its_reservation_is_extended() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    fixture.app.clock.set_time("2031-03-06T12:00:00Z");

    feed.sync_events(&[build_reservation("a", "03-02", "03-09")])
        .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 scheduled", "03-09 scheduled"]
    );
}

#[tokio::test]
async fn past_cleaning_is_not_cancelled() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    fixture.app.clock.set_time("2031-03-06T12:00:00Z");

    feed.sync_events(&[]).await;

    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}

#[tokio::test]
async fn in_progress_cleaning_is_not_cancelled() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    fixture.start_first_cleaning().await;

    feed.sync_events(&[]).await;

    assert_eq!(fixture.list_statuses().await, ["03-05 in_progress"]);
}

#[tokio::test]
async fn in_progress_cleaning_is_not_moved_and_the_new_date_is_booked() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    fixture.start_first_cleaning().await;

    feed.sync_events(&[build_reservation("a", "03-02", "03-07")])
        .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 in_progress", "03-07 scheduled"]
    );
    assert_eq!(fixture.list_cleaner_events().await, ["booked", "booked"]);
}

#[tokio::test]
async fn finished_cleaning_is_not_cancelled() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    finish_first_cleaning(&fixture).await;

    feed.sync_events(&[]).await;

    assert_eq!(fixture.list_statuses().await, ["03-05 finished"]);
}

#[tokio::test]
async fn finished_cleaning_is_not_moved() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    finish_first_cleaning(&fixture).await;

    feed.sync_events(&[build_reservation("a", "03-02", "03-07")])
        .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 finished", "03-07 scheduled"]
    );
}

#[tokio::test]
async fn manual_cleaning_counts_as_the_cleaning_of_its_date() {
    let fixture = CalendarFixture::new().await;
    fixture.tenant.create_cleaning("2031-03-05").await;

    fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;

    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}

#[tokio::test]
async fn manual_cleaning_is_not_cancelled() {
    let fixture = CalendarFixture::new().await;
    fixture.tenant.create_cleaning("2031-03-05").await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;

    feed.sync_events(&[]).await;

    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}

#[tokio::test]
async fn manual_cleaning_is_not_moved() {
    let fixture = CalendarFixture::new().await;
    fixture.tenant.create_cleaning("2031-03-05").await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;

    feed.sync_events(&[build_reservation("a", "03-02", "03-07")])
        .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 scheduled", "03-07 scheduled"]
    );
}

#[tokio::test]
async fn cancelled_cleaning_is_not_restored_beside_a_manual_one() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    feed.sync_events(&[]).await;
    fixture.tenant.create_cleaning("2031-03-05").await;
    let expected_statuses = fixture.list_statuses().await;

    feed.sync_events(&[build_reservation("a", "03-02", "03-05")])
        .await;

    assert_eq!(fixture.list_statuses().await, expected_statuses);
}

#[tokio::test]
async fn manual_cleaning_gets_its_next_checkin() {
    let fixture = CalendarFixture::new().await;
    fixture.tenant.create_cleaning("2031-03-05").await;

    fixture
        .connect_feed(&[build_reservation("a", "03-05", "03-08")])
        .await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["nextCheckinAt"], "2031-03-05T21:00:00Z");
    assert_eq!(cleaning["sameDay"], true);
}

#[tokio::test]
async fn in_progress_cleaning_gets_its_next_checkin() {
    let fixture = CalendarFixture::new().await;
    let _first_feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    fixture.start_first_cleaning().await;

    fixture
        .connect_feed(&[build_reservation("b", "03-05", "03-08")])
        .await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["nextCheckinAt"], "2031-03-05T21:00:00Z");
    assert_eq!(cleaning["sameDay"], true);
}

#[tokio::test]
async fn old_scheduled_cleaning_keeps_its_next_checkin() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[
            build_reservation("a", "03-02", "03-05"),
            build_reservation("b", "03-06", "03-08"),
        ])
        .await;
    fixture.app.clock.set_time("2031-06-01T12:00:00Z");

    feed.sync_events(&[build_reservation("c", "06-10", "06-12")])
        .await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["nextCheckinAt"], "2031-03-06T21:00:00Z");
}

async fn finish_first_cleaning(fixture: &CalendarFixture) {
    let cleaning_id = get_id(&fixture.get_first_cleaning().await);
    finish_cleaning(&fixture.tenant, cleaning_id).await;
}
