use std::time::Duration;

use serde_json::Value;
use tokio::net::TcpSocket;
use virada_server::integrations::feed_client::{AddressPolicy, FeedClient};
use wiremock::{Mock, ResponseTemplate, matchers::path};

use super::{
    feeds::{FeedServer, build_feed},
    fixture::{CalendarFixture, TestConnection, build_ical_request},
};
use crate::support::spawn_app_with;

const MAX_FEED_BYTES: usize = 5 * 1024 * 1024;

/// The connection's `lastError` after a sync that receives `response`.
async fn sync_response(feed: &TestConnection, response: ResponseTemplate) -> Value {
    feed.server.serve_response(response).await;
    feed.sync_now().await["lastError"].take()
}

async fn mount_redirects(server: &FeedServer, redirect_count: usize) {
    let mut source_path = "/feed.ics".to_owned();
    for index in 0..redirect_count {
        let location = format!("/redirect-{index}");
        Mock::given(path(source_path))
            .respond_with(ResponseTemplate::new(302).insert_header("Location", &location))
            .with_priority(1)
            .mount(&server.mock_server)
            .await;
        source_path = location;
    }
}

fn build_padded_response(byte_count: usize) -> ResponseTemplate {
    let mut body = build_feed(&[]).into_bytes();
    body.resize(byte_count, b' ');
    ResponseTemplate::new(200).set_body_bytes(body)
}

/// Connects a feed that answers one request with `Retry-After`, and then recovers.
async fn connect_rate_limited_feed(fixture: &CalendarFixture, retry_after: &str) -> TestConnection {
    let feed = fixture.connect_feed(&[]).await;
    sync_response(
        &feed,
        ResponseTemplate::new(429).insert_header("Retry-After", retry_after),
    )
    .await;
    feed.server.serve_events(&[]).await;
    feed
}

#[tokio::test]
async fn status_other_than_200_is_reported_as_its_error_code() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    let cases = [
        (206, "http_error"),
        (401, "feed_not_found"),
        (403, "feed_not_found"),
        (404, "feed_not_found"),
        (410, "feed_not_found"),
        (429, "rate_limited"),
        (503, "http_error"),
    ];

    for (status, expected_error) in cases {
        let response = ResponseTemplate::new(status).set_body_string(build_feed(&[]));
        assert_eq!(
            sync_response(&feed, response).await,
            expected_error,
            "status {status}"
        );
    }
}

#[tokio::test]
async fn content_type_is_ignored() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    let response =
        ResponseTemplate::new(200).set_body_raw(build_feed(&[]), "text/html; charset=utf-16");

    assert_eq!(sync_response(&feed, response).await, Value::Null);
}

#[tokio::test]
async fn host_name_is_resolved() {
    let fixture = CalendarFixture::new().await;
    let server = FeedServer::start(&[]).await;
    let request = build_ical_request(&server.url.replace("127.0.0.1", "localhost"));

    let connection = fixture.post_connection(&request).await.expect_success();

    assert_eq!(connection["status"], "active");
}

#[tokio::test]
async fn refused_connection_is_unreachable() {
    let fixture = CalendarFixture::new().await;
    let non_listening_socket = TcpSocket::new_v4().unwrap();
    non_listening_socket
        .bind(([127, 0, 0, 1], 0).into())
        .unwrap();
    let url = format!("http://{}", non_listening_socket.local_addr().unwrap());

    let connection = fixture
        .post_connection(&build_ical_request(&url))
        .await
        .expect_success();

    assert_eq!(connection["lastError"], "unreachable");
}

#[tokio::test]
async fn slow_response_times_out() {
    let app = spawn_app_with(&[], |integrations| {
        integrations.feed_client =
            FeedClient::with_timeout(AddressPolicy::PublicAndLoopback, Duration::from_millis(50))
                .unwrap();
    });
    let fixture = CalendarFixture::from_app(app.await).await;
    let feed = fixture.connect_feed(&[]).await;
    let response = ResponseTemplate::new(200).set_delay(Duration::from_secs(60));

    assert_eq!(sync_response(&feed, response).await, "timeout");
}

#[tokio::test]
async fn five_redirects_are_followed() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    mount_redirects(&feed.server, 5).await;

    assert_eq!(feed.sync_now().await["status"], "active");
}

#[tokio::test]
async fn sixth_redirect_is_an_error() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    mount_redirects(&feed.server, 6).await;

    assert_eq!(feed.sync_now().await["lastError"], "too_many_redirects");
}

#[tokio::test]
async fn redirected_request_has_a_user_agent_and_no_referer() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    mount_redirects(&feed.server, 1).await;

    feed.sync_now().await;

    let request = feed
        .server
        .mock_server
        .received_requests()
        .await
        .unwrap()
        .pop()
        .unwrap();
    assert_eq!(request.url.path(), "/redirect-0");
    assert!(
        request.headers["user-agent"]
            .as_bytes()
            .starts_with(b"Virada/")
    );
    assert!(!request.headers.contains_key("referer"));
}

#[tokio::test]
async fn feed_at_the_size_limit_is_accepted() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    let response = build_padded_response(MAX_FEED_BYTES);

    assert_eq!(sync_response(&feed, response).await, Value::Null);
}

#[tokio::test]
async fn feed_past_the_size_limit_is_an_error() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    let response = build_padded_response(MAX_FEED_BYTES + 1);

    assert_eq!(sync_response(&feed, response).await, "feed_too_large");
}

#[tokio::test]
async fn size_limit_applies_after_decompression() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    // An empty calendar, padded with spaces to MAX_FEED_BYTES + 1.
    let body = include_bytes!("../../fixtures/oversized-feed.ics.gz").as_slice();
    let response = ResponseTemplate::new(200)
        .insert_header("Content-Encoding", "gzip")
        .set_body_bytes(body);

    assert_eq!(sync_response(&feed, response).await, "feed_too_large");
}

#[tokio::test]
async fn feed_is_not_fetched_before_retry_after() {
    let fixture = CalendarFixture::new().await;
    let seconds_feed = connect_rate_limited_feed(&fixture, "7200").await;
    let date_feed = connect_rate_limited_feed(&fixture, "Sat, 01 Mar 2031 14:00:00 GMT").await;

    fixture.run_job_after(119).await;

    assert_eq!(seconds_feed.server.count_requests().await, 0);
    assert_eq!(date_feed.server.count_requests().await, 0);
}

#[tokio::test]
async fn sync_now_honours_retry_after() {
    let fixture = CalendarFixture::new().await;
    let feed = connect_rate_limited_feed(&fixture, "7200").await;

    let connection = feed.sync_now().await;

    assert_eq!(connection["retryAt"], "2031-03-01T14:00:00Z");
    assert_eq!(feed.server.count_requests().await, 0);
}

#[tokio::test]
async fn feed_is_fetched_again_at_retry_after() {
    let fixture = CalendarFixture::new().await;
    let feed = connect_rate_limited_feed(&fixture, "7200").await;

    fixture.run_job_after(120).await;

    assert_eq!(feed.server.count_requests().await, 1);
}

#[tokio::test]
async fn retry_after_is_limited_to_24_hours() {
    let fixture = CalendarFixture::new().await;
    let feed = connect_rate_limited_feed(&fixture, "999999999999999").await;

    fixture.run_job_after(24 * 60).await;

    assert_eq!(feed.server.count_requests().await, 1);
}
