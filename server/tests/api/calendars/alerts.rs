use super::{
    feeds::{build_range, build_reservation},
    fixture::CalendarFixture,
};

#[tokio::test]
async fn reservation_removed_during_its_cleaning_alerts_the_owner() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    fixture.start_first_cleaning().await;

    feed.sync_events(&[]).await;

    assert_eq!(
        fixture.list_alert_reasons().await,
        ["reservation_changed_during_cleaning"]
    );
}

#[tokio::test]
async fn reservation_removed_during_its_cleaning_on_the_checkout_date_alerts_once() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    fixture.app.clock.set_time("2031-03-05T17:00:00Z");
    fixture.start_first_cleaning().await;

    feed.sync_events(&[]).await;
    feed.sync_now().await;

    assert_eq!(
        fixture.list_alert_reasons().await,
        ["reservation_changed_during_cleaning"]
    );
}

#[tokio::test]
async fn reservation_extended_during_its_cleaning_alerts_once() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    fixture.app.clock.set_time("2031-03-05T17:00:00Z");
    fixture.start_first_cleaning().await;

    feed.sync_events(&[build_reservation("a", "03-02", "03-07")])
        .await;
    feed.sync_now().await;

    assert_eq!(
        fixture.list_alert_reasons().await,
        ["reservation_changed_during_cleaning"]
    );
}

#[tokio::test]
async fn range_dropped_before_its_cleaning_starts_raises_no_alert() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[build_range("03-02", "03-05")]).await;
    fixture.app.clock.set_time("2031-03-05T06:00:00Z");
    feed.sync_events(&[]).await;
    fixture.start_first_cleaning().await;

    feed.sync_events(&[build_range("03-20", "03-22")]).await;

    assert!(fixture.list_alert_reasons().await.is_empty());
}

#[tokio::test]
async fn reservation_cancelled_after_its_checkin_alerts_once() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-08")])
        .await;
    fixture.app.clock.set_time("2031-03-04T12:00:00Z");

    feed.sync_events(&[]).await;
    feed.sync_now().await;

    assert_eq!(
        fixture.list_alert_reasons().await,
        ["started_reservation_cancelled"]
    );
}

#[tokio::test]
async fn reservation_cancelled_before_its_checkin_raises_no_alert() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-08")])
        .await;

    feed.sync_events(&[]).await;

    assert!(fixture.list_alert_reasons().await.is_empty());
}

#[tokio::test]
async fn reservation_extended_after_its_checkin_raises_no_alert() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-08")])
        .await;
    fixture.app.clock.set_time("2031-03-04T12:00:00Z");

    feed.sync_events(&[build_reservation("a", "03-02", "03-09")])
        .await;

    assert!(fixture.list_alert_reasons().await.is_empty());
}

#[tokio::test]
async fn range_that_gains_nights_at_its_end_alerts_once() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[build_range("03-02", "03-05")]).await;

    feed.sync_events(&[build_range("03-02", "03-08")]).await;
    feed.sync_now().await;

    assert_eq!(fixture.list_alert_reasons().await, ["range_extended"]);
}

#[tokio::test]
async fn closure_that_gains_nights_at_its_start_alerts_the_owner() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[build_range("03-10", "10-01")]).await;

    feed.sync_events(&[build_range("03-06", "10-01")]).await;

    assert_eq!(fixture.list_alert_reasons().await, ["range_extended"]);
}

#[tokio::test]
async fn separate_new_range_raises_no_alert() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[build_range("03-02", "03-05")]).await;

    feed.sync_events(&[build_range("03-02", "03-05"), build_range("03-05", "03-08")])
        .await;

    assert!(fixture.list_alert_reasons().await.is_empty());
}

#[tokio::test]
async fn range_that_gains_the_nights_of_another_feed_raises_no_alert() {
    let fixture = CalendarFixture::new().await;
    let booking = fixture.connect_feed(&[build_range("03-02", "03-05")]).await;
    let airbnb = fixture.connect_feed(&[]).await;
    booking
        .server
        .serve_events(&[build_range("03-02", "03-08")])
        .await;
    airbnb
        .server
        .serve_events(&[build_reservation("a", "03-05", "03-08")])
        .await;

    fixture.run_job_after(30).await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 scheduled", "03-08 scheduled"]
    );
    assert!(fixture.list_alert_reasons().await.is_empty());
}

#[tokio::test]
async fn cleaner_is_told_when_a_cleaning_in_3_days_becomes_same_day() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-04")])
        .await;

    feed.sync_events(&[
        build_reservation("a", "03-02", "03-04"),
        build_reservation("b", "03-04", "03-08"),
    ])
    .await;

    assert_eq!(
        fixture.list_cleaner_events().await,
        ["booked", "same_day", "booked"]
    );
}

#[tokio::test]
async fn cleaner_is_not_told_when_a_cleaning_in_4_days_becomes_same_day() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;

    feed.sync_events(&[
        build_reservation("a", "03-02", "03-05"),
        build_reservation("b", "03-05", "03-08"),
    ])
    .await;

    assert_eq!(fixture.list_cleaner_events().await, ["booked", "booked"]);
}
