use serde_json::json;

use super::{create_participants, event_stream::EventStream, send_message};
use crate::{
    accounts::create_second_session,
    support::{TestApp, TestOwner, spawn_app},
};

/// Returns the resources received so far. Events arrive in commit order, so a final change to the
/// owner, which every stream of the tenant receives, marks the end.
async fn drain_stream(stream: &mut EventStream, owner: &TestOwner) -> Vec<String> {
    let request = json!({ "displayName": "Liv" });
    owner.api.patch("/owner", &request).await.expect_success();
    stream.wait_for_resource("owners").await
}

#[tokio::test]
async fn stream_requires_a_token() {
    let app = spawn_app().await;

    app.anonymous
        .get("/events")
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn message_reaches_the_streams_of_both_participants() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    let mut owner_stream = EventStream::connect(&owner.api).await;
    let mut cleaner_stream = EventStream::connect(&cleaner.api).await;

    send_message(&owner.api, &cleaner, "Hello").await;

    owner_stream.wait_for_resource("messages").await;
    cleaner_stream.wait_for_resource("messages").await;
}

#[tokio::test]
async fn cleaner_does_not_receive_the_changes_of_another_cleaner() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    let mut stream = EventStream::connect(&cleaner.api).await;

    send_message(&owner.api, &owner.create_cleaner().await, "Hello").await;

    let resources = drain_stream(&mut stream, &owner).await;
    assert!(!resources.contains(&"messages".to_owned()));
}

#[tokio::test]
async fn owner_does_not_receive_the_changes_of_another_owner() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let (other_owner, other_cleaner) = create_participants(&app).await;
    let mut stream = EventStream::connect(&owner.api).await;

    send_message(&other_owner.api, &other_cleaner, "Hello").await;

    assert!(drain_stream(&mut stream, &owner).await.is_empty());
}

#[tokio::test]
async fn unchanged_settings_send_no_event() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let mut stream = EventStream::connect(&owner.api).await;
    let settings = owner.api.get("/owner").await.expect_success();

    owner.api.patch("/owner", &settings).await.expect_success();

    owner.create_cleaner().await;
    assert!(stream.wait_for_resource("cleaners").await.is_empty());
}

#[tokio::test]
async fn revoking_the_link_closes_the_stream() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    let mut stream = EventStream::connect(&cleaner.api).await;

    owner
        .api
        .delete(&format!("/cleaners/{}/link", cleaner.id))
        .await
        .expect_success();

    stream.wait_until_closed().await;
}

#[tokio::test]
async fn sign_out_closes_only_the_stream_of_that_session() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let second_session = create_second_session(&app, &owner).await;
    let mut first_stream = EventStream::connect(&owner.api).await;
    let mut second_stream = EventStream::connect(&second_session).await;

    second_session.delete("/session").await.expect_success();

    second_stream.wait_until_closed().await;
    assert!(drain_stream(&mut first_stream, &owner).await.is_empty());
}

#[tokio::test]
async fn account_deletion_closes_the_streams_of_both_roles() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    let mut owner_stream = EventStream::connect(&owner.api).await;
    let mut cleaner_stream = EventStream::connect(&cleaner.api).await;

    let request = json!({ "password": TestOwner::PASSWORD });
    owner
        .api
        .post("/owner/deletion", &request)
        .await
        .expect_success();

    owner_stream.wait_until_closed().await;
    cleaner_stream.wait_until_closed().await;
}

#[tokio::test]
async fn shutdown_closes_the_stream() {
    let app = spawn_app().await;
    let mut stream = EventStream::connect(&app.create_owner().await.api).await;

    app.state.shutdown.cancel();

    stream.wait_until_closed().await;
}

#[tokio::test]
async fn listener_reconnection_sends_all() {
    let app = spawn_app().await;
    let mut stream = EventStream::connect(&app.create_owner().await.api).await;

    disconnect_listener(&app).await;

    stream.wait_for_resource("all").await;
}

#[tokio::test]
async fn listener_reconnection_closes_a_stream_whose_revocation_was_missed() {
    let app = spawn_app().await;
    let mut stream = EventStream::connect(&app.create_owner().await.api).await;
    // TRUNCATE fires no row trigger, like a deletion while the listener is disconnected.
    sqlx::query("TRUNCATE sessions CASCADE")
        .execute(&app.state.pool)
        .await
        .unwrap();

    disconnect_listener(&app).await;

    stream.wait_until_closed().await;
}

/// Drops the connection on which this test's server listens for row changes.
async fn disconnect_listener(app: &TestApp) {
    sqlx::query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    .fetch_one(&app.state.pool)
    .await
    .unwrap();
}
