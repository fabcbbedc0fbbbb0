use futures_util::future::join_all;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpListener,
};
use wiremock::ResponseTemplate;

use super::{
    feeds::{build_feed, build_reservation},
    fixture::{CalendarFixture, TestConnection},
};

/// Runs "Sync now", whose fetch receives `events` only after `concurrent_action` has finished.
async fn sync_with_delayed_response(
    feed: &TestConnection,
    events: &[String],
    concurrent_action: impl Future,
) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let location = format!("http://{}", listener.local_addr().unwrap());
    feed.server
        .serve_response(ResponseTemplate::new(302).insert_header("Location", location))
        .await;
    let delayed_response = async {
        let (mut socket, _) = listener.accept().await.unwrap();
        let mut request_lines = BufReader::new(&mut socket).lines();
        while !request_lines.next_line().await.unwrap().unwrap().is_empty() {}
        concurrent_action.await;
        let response = format!("HTTP/1.0 200 OK\r\n\r\n{}", build_feed(events));
        socket.write_all(response.as_bytes()).await.unwrap();
    };
    let sync_path = format!("{}/sync", feed.path);
    let sync_request = feed.owner_api.post(&sync_path, &serde_json::Value::Null);
    let (_response, ()) = tokio::join!(sync_request, delayed_response);
}

#[tokio::test]
async fn concurrent_syncs_create_no_duplicate() {
    let fixture = CalendarFixture::new().await;
    let first_feed = fixture.connect_feed(&[]).await;
    let second_feed = fixture.connect_feed(&[]).await;
    first_feed
        .server
        .serve_events(&[build_reservation("a", "03-02", "03-05")])
        .await;
    second_feed
        .server
        .serve_events(&[build_reservation("b", "03-02", "03-05")])
        .await;

    join_all(
        [&first_feed, &second_feed]
            .repeat(4)
            .into_iter()
            .map(TestConnection::sync_now),
    )
    .await;

    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
    assert_eq!(fixture.list_cleaner_events().await, ["booked"]);
}

#[tokio::test]
async fn delayed_response_is_applied_when_only_another_connection_synced() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    let other_feed = fixture.connect_feed(&[]).await;

    sync_with_delayed_response(
        &feed,
        &[build_reservation("a", "03-02", "03-05")],
        other_feed.sync_now(),
    )
    .await;

    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}

#[tokio::test]
async fn response_of_an_older_fetch_is_discarded() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    let newer_events = [build_reservation("a", "03-02", "03-05")];

    sync_with_delayed_response(&feed, &[], feed.sync_events(&newer_events)).await;

    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}

#[tokio::test]
async fn response_for_a_removed_connection_is_discarded() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;

    sync_with_delayed_response(
        &feed,
        &[build_reservation("a", "03-02", "03-05")],
        feed.remove(),
    )
    .await;

    assert!(fixture.list_statuses().await.is_empty());
}
