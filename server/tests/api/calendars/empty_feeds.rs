use wiremock::ResponseTemplate;

use super::{
    feeds::{build_labelled_event, build_reservation},
    fixture::{CalendarFixture, TestConnection},
};

/// Connects a feed with two reservations, which then serves an empty calendar.
async fn connect_emptied_feed(fixture: &CalendarFixture) -> TestConnection {
    let feed = fixture
        .connect_feed(&[
            build_reservation("a", "03-10", "03-12"),
            build_reservation("b", "03-20", "03-22"),
        ])
        .await;
    feed.server.serve_events(&[]).await;
    feed
}

#[tokio::test]
async fn scheduled_sync_rejects_an_empty_feed_that_would_cancel_two_cleanings() {
    let fixture = CalendarFixture::new().await;
    let _feed = connect_emptied_feed(&fixture).await;

    fixture.run_job_after(30).await;

    assert_eq!(
        fixture.list_connections().await[0]["lastError"],
        "unexpectedly_empty"
    );
    assert_eq!(
        fixture.list_statuses().await,
        ["03-12 scheduled", "03-22 scheduled"]
    );
}

#[tokio::test]
async fn scheduled_sync_applies_an_empty_feed_that_cancels_one_cleaning() {
    let fixture = CalendarFixture::new().await;
    let _feed = connect_emptied_feed(&fixture).await;
    let _other_feed = fixture
        .connect_feed(&[build_reservation("c", "03-10", "03-12")])
        .await;

    fixture.run_job_after(30).await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-12 scheduled", "03-22 cancelled"]
    );
}

#[tokio::test]
async fn feed_with_only_a_block_is_not_empty() {
    let fixture = CalendarFixture::new().await;
    let feed = connect_emptied_feed(&fixture).await;
    feed.server
        .serve_events(&[build_labelled_event("Blocked", "c", "03-10", "03-22")])
        .await;

    fixture.run_job_after(30).await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-12 cancelled", "03-22 cancelled"]
    );
}

#[tokio::test]
async fn two_empty_feeds_with_the_same_reservations_cancel_nothing() {
    let fixture = CalendarFixture::new().await;
    let _first_feed = connect_emptied_feed(&fixture).await;
    let _second_feed = connect_emptied_feed(&fixture).await;

    fixture.run_job_after(30).await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-12 scheduled", "03-22 scheduled"]
    );
}

#[tokio::test]
async fn empty_feed_is_still_rejected_before_12_hours() {
    let fixture = CalendarFixture::new().await;
    let _feed = connect_emptied_feed(&fixture).await;
    fixture.run_job_after(30).await;

    fixture.run_job_after(12 * 60 - 1).await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-12 scheduled", "03-22 scheduled"]
    );
}

#[tokio::test]
async fn empty_feed_is_applied_after_12_hours() {
    let fixture = CalendarFixture::new().await;
    let _feed = connect_emptied_feed(&fixture).await;
    fixture.run_job_after(30).await;
    fixture.run_job_after(6 * 60).await;

    fixture.run_job_after(6 * 60).await;

    assert_eq!(fixture.list_connections().await[0]["status"], "active");
    assert_eq!(
        fixture.list_statuses().await,
        ["03-12 cancelled", "03-22 cancelled"]
    );
}

#[tokio::test]
async fn different_answer_restarts_the_12_hours() {
    let fixture = CalendarFixture::new().await;
    let feed = connect_emptied_feed(&fixture).await;
    fixture.run_job_after(30).await;
    feed.server.serve_response(ResponseTemplate::new(500)).await;
    fixture.run_job_after(6 * 60).await;
    feed.server.serve_events(&[]).await;

    fixture.run_job_after(6 * 60).await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-12 scheduled", "03-22 scheduled"]
    );
}

#[tokio::test]
async fn sync_now_applies_a_rejected_empty_feed() {
    let fixture = CalendarFixture::new().await;
    let feed = connect_emptied_feed(&fixture).await;
    fixture.run_job_after(30).await;

    feed.sync_now().await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-12 cancelled", "03-22 cancelled"]
    );
}
