//! Two processes of the production binary on one database. Each runs its jobs at start-up.

use std::sync::Arc;

use futures_util::future::join_all;
use jiff::{Timestamp, tz::TimeZone};
use serde_json::json;
use sqlx::AssertSqlSafe;
use wiremock::{Mock, MockServer, Request, ResponseTemplate, matchers::any};

use crate::{
    calendars::{TestConnection, feeds::FeedServer},
    messages::{EventStream, send_message},
    support::{
        Recorder, ServerProcess, TestApp, build_house_request, merge_fields, spawn_app,
        wait_for_blocked_statements,
    },
};

const HOUSE_COUNT: usize = 8;

async fn start_processes(app: &TestApp, variables: &[(&str, &str)]) -> [ServerProcess; 2] {
    tokio::join!(
        ServerProcess::start(app, variables),
        ServerProcess::start(app, variables)
    )
    .into()
}

/// Blocks the job that reads `table_name` in both processes, then releases both at once.
async fn start_racing_processes(
    app: &TestApp,
    variables: &[(&str, &str)],
    table_name: &str,
) -> [ServerProcess; 2] {
    let mut transaction = app.state.pool.begin().await.unwrap();
    sqlx::query(AssertSqlSafe(format!("LOCK TABLE {table_name}")))
        .execute(&mut *transaction)
        .await
        .unwrap();
    let processes = start_processes(app, variables).await;
    wait_for_blocked_statements(&app.state.pool, 2).await;
    transaction.commit().await.unwrap();
    processes
}

/// Returns both logs.
async fn stop_processes(processes: [ServerProcess; 2]) -> String {
    join_all(processes.map(ServerProcess::stop))
        .await
        .join("\n")
}

/// The processes use the system clock, so the test needs a zone where it is past 21:00 now.
fn find_evening_time_zone(now: Timestamp) -> TimeZone {
    (-12..=11)
        .map(|offset| TimeZone::get(&format!("Etc/GMT{offset:+}")).unwrap())
        .find(|time_zone| time_zone.to_datetime(now).hour() == 21)
        .unwrap()
}

/// Returns a push relay on loopback, and the bodies of the requests that it accepts.
async fn start_push_relay() -> (MockServer, Arc<Recorder<String>>) {
    let (relay, bodies) = (
        MockServer::builder().start().await,
        Arc::new(Recorder::default()),
    );
    let recorder = bodies.clone();
    let accept_push = move |request: &Request| {
        recorder.record_item(String::from_utf8_lossy(&request.body).into_owned());
        ResponseTemplate::new(200).set_body_json(json!({ "counts": 1, "logs": [] }))
    };
    Mock::given(any())
        .respond_with(accept_push)
        .mount(&relay)
        .await;
    (relay, bodies)
}

fn count_reminders(push_bodies: &[String]) -> usize {
    push_bodies
        .concat()
        .matches(r#""event":"reminder""#)
        .count()
}

#[tokio::test]
async fn each_feed_is_synced_by_one_process() {
    let app = spawn_app().await;
    let mut tenant = app.create_tenant().await;
    let mut connections = Vec::new();
    for _ in 0..HOUSE_COUNT {
        tenant.house = tenant.owner.create_house(build_house_request(None)).await;
        connections.push(TestConnection::create(&tenant, FeedServer::start(&[]).await).await);
    }
    sqlx::query("UPDATE calendar_sync_schedules SET next_sync_at = now() - interval '1 minute'")
        .execute(&app.state.pool)
        .await
        .unwrap();
    let mut stream = EventStream::connect(&tenant.owner.api).await;

    let processes = start_racing_processes(&app, &[], "calendar_sync_schedules").await;
    for _ in 0..HOUSE_COUNT {
        stream.wait_for_resource("calendar_connections").await;
    }

    // The production binary refuses a loopback feed, so each sync logs its connection's id.
    let log = stop_processes(processes).await;
    for connection in connections {
        assert_eq!(log.matches(&connection.id.to_string()).count(), 1);
    }
}

#[tokio::test]
async fn each_reminder_is_pushed_by_one_process() {
    let (app, now) = (spawn_app().await, Timestamp::now());
    let mut tenant = app.create_tenant().await;
    let time_zone = find_evening_time_zone(now);
    let tomorrow = time_zone.to_datetime(now).date().tomorrow().unwrap();
    for _ in 0..HOUSE_COUNT {
        let fields = json!({ "timezone": time_zone.iana_name() });
        let request = merge_fields(build_house_request(Some(tenant.cleaner.id)), fields);
        tenant.house = tenant.owner.create_house(request).await;
        tenant.create_cleaning(&tomorrow.to_string()).await;
    }
    let device = json!({ "token": "cleaner-token", "platform": "android" });
    tenant
        .cleaner
        .api
        .put("/push-token", &device)
        .await
        .expect_success();
    let (relay, pushes) = start_push_relay().await;

    let processes = start_racing_processes(
        &app,
        &[("PUSH_RELAY_URL", &relay.uri())],
        "evening_reminders",
    )
    .await;
    pushes
        .wait_until(|bodies| count_reminders(bodies) >= HOUSE_COUNT)
        .await;
    stop_processes(processes).await;

    let mut notifications = tenant.cleaner.api.list_items("/notifications").await;
    notifications.retain(|notification| notification["event"] == "reminder");
    assert_eq!(notifications.len(), HOUSE_COUNT);
    assert_eq!(count_reminders(&pushes.list_items()), HOUSE_COUNT);
}

#[tokio::test]
async fn event_from_one_process_reaches_a_stream_on_the_other() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let [first, second] = start_processes(&app, &[]).await;
    let mut stream = EventStream::connect(&second.build_client(&tenant.cleaner.api)).await;

    send_message(
        &first.build_client(&tenant.owner.api),
        &tenant.cleaner,
        "Hello",
    )
    .await;

    stream.wait_for_resource("messages").await;
}

#[tokio::test]
async fn revocation_on_one_process_closes_a_stream_on_the_other() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let [first, second] = start_processes(&app, &[]).await;
    let mut stream = EventStream::connect(&second.build_client(&tenant.cleaner.api)).await;
    let path = format!("/cleaners/{}/link", tenant.cleaner.id);

    first
        .build_client(&tenant.owner.api)
        .delete(&path)
        .await
        .expect_success();

    stream.wait_until_closed().await;
}
