use serde_json::json;

use super::{
    feeds::{FeedServer, build_labelled_event, build_range, build_reservation},
    fixture::{CalendarFixture, build_ical_request},
};
use crate::support::START_TIME;

#[tokio::test]
async fn new_connection_is_returned_after_its_first_sync_without_its_url() {
    let fixture = CalendarFixture::new().await;
    let server = FeedServer::start(&[
        "PRODID:-//Airbnb Inc//Hosting Calendar 1.0//EN\r\n".to_owned(),
        build_reservation("past", "02-02", "02-05"),
        build_reservation("upcoming", "03-02", "03-05"),
        build_labelled_event("Blocked", "block", "03-10", "03-12"),
        build_range("04-01", "12-01"),
    ])
    .await;
    let request = build_ical_request(&server.url);

    let connection = fixture.post_connection(&request).await.expect_success();

    let expected_connection = json!({
        "id": request["id"],
        "houseId": fixture.tenant.house.id,
        "kind": "ical",
        "providerName": "Airbnb",
        "externalListingId": null,
        "status": "active",
        "lastSyncAt": START_TIME,
        "lastError": null,
        "retryAt": null,
        "reservationCount": 1,
        "blockCount": 2,
    });
    assert_eq!(connection, expected_connection);
}

#[tokio::test]
async fn repeated_create_returns_the_connection_without_a_second_fetch() {
    let fixture = CalendarFixture::new().await;
    let server = FeedServer::start(&[]).await;
    let request = build_ical_request(&server.url);
    let expected_connection = fixture.post_connection(&request).await.expect_success();

    let connection = fixture.post_connection(&request).await.expect_success();

    assert_eq!(connection, expected_connection);
    assert_eq!(server.count_requests().await, 1);
}

#[tokio::test]
async fn id_of_another_owners_connection_is_a_conflict() {
    let fixture = CalendarFixture::new().await;
    let server = FeedServer::start(&[]).await;
    let request = build_ical_request(&server.url);
    fixture.post_connection(&request).await.expect_success();
    let other_fixture = CalendarFixture::from_app(fixture.app).await;

    let response = other_fixture.post_connection(&request).await;

    response.assert_error(409, "id_conflict");
}

#[tokio::test]
async fn invalid_url_is_a_field_error() {
    let fixture = CalendarFixture::new().await;
    let request = build_ical_request("my calendar");

    let response = fixture.post_connection(&request).await;

    response.assert_error(422, "invalid_feed_url");
    assert!(response.body["fieldErrors"]["feedUrl"].is_string());
}

#[tokio::test]
async fn same_url_cannot_be_connected_twice() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;

    let response = fixture
        .post_connection(&build_ical_request(&feed.server.url))
        .await;

    response.assert_error(409, "calendar_already_connected");
    assert_eq!(fixture.list_connections().await.len(), 1);
}

#[tokio::test]
async fn house_has_at_most_10_connections() {
    let fixture = CalendarFixture::new().await;
    let server = FeedServer::start(&[]).await;
    for index in 0..10 {
        let request = build_ical_request(&format!("{}{index}", server.url));
        fixture.post_connection(&request).await.expect_success();
    }

    let response = fixture
        .post_connection(&build_ical_request(&server.url))
        .await;

    response.assert_error(422, "connection_limit_reached");
}

#[tokio::test]
async fn another_owner_gets_404_from_every_route() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    let api = fixture.app.create_owner().await.api;
    let list_path = fixture.get_connections_path();
    let request = build_ical_request(&feed.server.url);

    let responses = [
        api.get(&list_path).await,
        api.post(&list_path, &request).await,
        api.post(&format!("{}/sync", feed.path), &request).await,
        api.put(&feed.path, &request).await,
        api.delete(&feed.path).await,
    ];

    for response in responses {
        response.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn replaced_url_is_matched_to_the_stored_reservations() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    let new_server = FeedServer::start(&[build_reservation("b", "03-02", "03-07")]).await;

    feed.replace_url(&new_server.url).await.expect_success();

    assert_eq!(fixture.list_cleaner_events().await, ["booked", "moved"]);
}

#[tokio::test]
async fn replacing_with_a_failing_url_keeps_the_cleanings() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    let new_server = FeedServer::start(&[]).await;
    new_server.serve_body("<html></html>").await;

    let connection = feed.replace_url(&new_server.url).await.expect_success();

    assert_eq!(connection["lastError"], "invalid_feed");
    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}

#[tokio::test]
async fn url_cannot_be_replaced_with_that_of_another_connection() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    let other_feed = fixture.connect_feed(&[]).await;

    let response = feed.replace_url(&other_feed.server.url).await;

    response.assert_error(409, "calendar_already_connected");
}

#[tokio::test]
async fn removal_cancels_the_cleanings_after_today() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[
            build_reservation("a", "03-02", "03-05"),
            build_reservation("b", "03-10", "03-12"),
        ])
        .await;
    fixture.app.clock.set_time("2031-03-05T12:00:00Z");

    feed.remove().await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 scheduled", "03-12 cancelled"]
    );
}

#[tokio::test]
async fn removal_keeps_a_cleaning_that_another_connection_supplies() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    let _other_feed = fixture.connect_feed(&[build_range("03-02", "03-05")]).await;

    feed.remove().await;

    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}

#[tokio::test]
async fn repeated_removal_has_no_second_effect() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    feed.remove().await;

    feed.remove().await;

    assert!(fixture.list_connections().await.is_empty());
    assert_eq!(fixture.list_cleaner_events().await, ["booked", "cancelled"]);
}

#[tokio::test]
async fn reconnecting_a_removed_feed_restores_its_cleanings() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_reservation("a", "03-02", "03-05")])
        .await;
    feed.remove().await;

    fixture.connect_server(feed.server).await;

    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}
