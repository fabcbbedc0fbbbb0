use wiremock::ResponseTemplate;

use super::{
    feeds::{build_range, build_reservation},
    fixture::{CalendarFixture, TestConnection},
};
use crate::support::START_TIME;

async fn start_failing(feed: &TestConnection) {
    feed.server.serve_response(ResponseTemplate::new(500)).await;
    feed.sync_now().await;
}

#[tokio::test]
async fn failure_keeps_the_cleanings_and_the_time_of_the_last_success() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    feed.server.serve_response(ResponseTemplate::new(500)).await;

    fixture.run_job_after(30).await;

    let connection = &fixture.list_connections().await[0];
    assert_eq!(connection["status"], "error");
    assert_eq!(connection["lastSyncAt"], START_TIME);
    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}

#[tokio::test]
async fn feed_failing_for_less_than_6_hours_raises_no_alert() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    start_failing(&feed).await;

    fixture.run_job_after(6 * 60 - 1).await;

    assert!(fixture.list_alert_reasons().await.is_empty());
}

#[tokio::test]
async fn feed_failing_for_6_hours_alerts_the_owner() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    start_failing(&feed).await;

    fixture.run_job_after(6 * 60).await;

    assert_eq!(fixture.list_alert_reasons().await, ["feed_failing"]);
}

#[tokio::test]
async fn continued_failure_does_not_alert_again() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    start_failing(&feed).await;
    fixture.run_job_after(6 * 60).await;

    fixture.run_job_after(6 * 60).await;

    assert_eq!(fixture.list_alert_reasons().await, ["feed_failing"]);
}

#[tokio::test]
async fn new_failure_after_a_recovery_alerts_again() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    start_failing(&feed).await;
    fixture.run_job_after(6 * 60).await;
    feed.sync_events(&[]).await;
    start_failing(&feed).await;

    fixture.run_job_after(6 * 60).await;

    assert_eq!(
        fixture.list_alert_reasons().await,
        ["feed_failing", "feed_failing"]
    );
}

#[tokio::test]
async fn alert_is_raised_while_retry_after_suspends_the_fetches() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    feed.server
        .serve_response(ResponseTemplate::new(429).insert_header("Retry-After", "86400"))
        .await;
    feed.sync_now().await;

    fixture.run_job_after(6 * 60).await;

    assert_eq!(fixture.list_alert_reasons().await, ["feed_failing"]);
}

#[tokio::test]
async fn reservation_of_a_recently_failing_feed_is_subtracted_from_ranges() {
    let fixture = CalendarFixture::new().await;
    let airbnb = fixture
        .connect_feed(&[build_reservation("a", "03-10", "03-20")])
        .await;
    start_failing(&airbnb).await;
    let _booking = fixture.connect_feed(&[build_range("03-12", "03-15")]).await;

    fixture.run_job_after(6 * 60 - 1).await;

    assert_eq!(fixture.list_statuses().await, ["03-20 scheduled"]);
}

#[tokio::test]
async fn reservation_of_a_feed_failing_for_6_hours_is_not_subtracted_from_ranges() {
    let fixture = CalendarFixture::new().await;
    let airbnb = fixture
        .connect_feed(&[build_reservation("a", "03-10", "03-20")])
        .await;
    start_failing(&airbnb).await;
    let _booking = fixture.connect_feed(&[build_range("03-12", "03-15")]).await;

    fixture.run_job_after(6 * 60).await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-15 scheduled", "03-20 scheduled"]
    );
}

#[tokio::test]
async fn reservation_of_a_feed_rejected_as_empty_for_6_hours_is_not_subtracted() {
    let fixture = CalendarFixture::new().await;
    let airbnb = fixture
        .connect_feed(&[
            build_reservation("a", "03-10", "03-20"),
            build_reservation("b", "03-20", "03-22"),
        ])
        .await;
    let _booking = fixture.connect_feed(&[build_range("03-12", "03-15")]).await;
    airbnb.server.serve_events(&[]).await;
    fixture.run_job_after(30).await;

    fixture.run_job_after(6 * 60).await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-15 scheduled", "03-20 scheduled", "03-22 scheduled"]
    );
}
