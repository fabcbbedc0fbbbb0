use jiff::SignedDuration;

use super::{
    feeds::{FeedServer, build_reservation},
    fixture::{CalendarFixture, build_ical_request},
};
use crate::support::build_house_request;

async fn connect_houses(fixture: &CalendarFixture, house_count: usize) -> FeedServer {
    let server = FeedServer::start(&[]).await;
    let owner = &fixture.tenant.owner;
    for _ in 0..house_count {
        let house = owner.create_house(build_house_request(None)).await;
        let path = format!("/houses/{}/calendar-connections", house.id);
        owner
            .api
            .post(&path, &build_ical_request(&server.url))
            .await
            .expect_success();
    }
    server.serve_events(&[]).await;
    server
}

#[tokio::test]
async fn house_is_synced_once_in_each_30_minutes() {
    let fixture = CalendarFixture::new().await;
    let server = connect_houses(&fixture, 1).await;

    for _ in 0..90 {
        fixture.run_job_after(1).await;
    }

    assert_eq!(server.count_requests().await, 3);
}

#[tokio::test]
async fn house_is_synced_once_after_downtime() {
    let fixture = CalendarFixture::new().await;
    let server = connect_houses(&fixture, 1).await;

    fixture.run_job_after(24 * 60).await;

    assert_eq!(server.count_requests().await, 1);
}

#[tokio::test]
async fn houses_are_spread_across_the_30_minutes() {
    let fixture = CalendarFixture::new().await;
    let server = connect_houses(&fixture, 30).await;

    fixture.run_job_after(15).await;

    assert!((1..30).contains(&server.count_requests().await));
}

#[tokio::test]
async fn overlapping_runs_sync_each_house_once() {
    let fixture = CalendarFixture::new().await;
    let server = connect_houses(&fixture, 10).await;
    fixture
        .app
        .clock
        .advance_time(SignedDuration::from_mins(30));

    tokio::join!(fixture.run_job_after(0), fixture.run_job_after(0));

    assert_eq!(server.count_requests().await, 10);
}

#[tokio::test]
async fn one_run_syncs_more_houses_than_its_concurrency_limit() {
    let fixture = CalendarFixture::new().await;
    let server = connect_houses(&fixture, 50).await;

    fixture.run_job_after(30).await;

    assert_eq!(server.count_requests().await, 50);
}

#[tokio::test]
async fn scheduled_sync_plans_once_for_all_connections() {
    let fixture = CalendarFixture::new().await;
    let first_feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    let second_feed = fixture
        .connect_feed(&[build_reservation("b", "03-02", "03-05")])
        .await;
    first_feed
        .server
        .serve_events(&[build_reservation("a", "03-02", "03-07")])
        .await;
    second_feed
        .server
        .serve_events(&[build_reservation("b", "03-02", "03-07")])
        .await;

    fixture.run_job_after(30).await;

    assert_eq!(fixture.list_cleaner_events().await, ["booked", "moved"]);
}

#[tokio::test]
async fn archived_house_is_not_synced() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    let path = format!("/houses/{}", fixture.tenant.house.id);
    fixture
        .tenant
        .owner
        .api
        .delete(&path)
        .await
        .expect_success();
    feed.server
        .serve_events(&[build_reservation("a", "03-02", "03-05")])
        .await;

    fixture.run_job_after(30).await;

    assert_eq!(feed.server.count_requests().await, 0);
}
