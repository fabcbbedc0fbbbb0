use serde_json::json;

use super::{
    helpers::{
        assert_fields, get_house_path, list_events, send_cancel, send_restore, start_cleaning,
    },
    test_feed::TestFeed,
};
use crate::{cleaning_work::finish_cleaning, support::spawn_app};

const SAME_DAY_RESERVATIONS: &[(&str, &str)] =
    &[("2031-03-02", "2031-03-06"), ("2031-03-06", "2031-03-08")];

#[tokio::test]
async fn cancelled_cleaning_has_no_next_checkin() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let feed = TestFeed::connect(&tenant, SAME_DAY_RESERVATIONS).await;

    let response = send_cancel(&tenant, feed.cleaning_ids[0]).await;

    let expected = json!({
        "status": "cancelled",
        "cancelledBy": "owner",
        "nextCheckinAt": null,
        "sameDay": false,
    });
    assert_fields(&response.expect_success(), expected);
}

#[tokio::test]
async fn repeated_cancellation_notifies_the_cleaner_once() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;

    send_cancel(&tenant, id).await.expect_success();
    send_cancel(&tenant, id).await.expect_success();

    let events = list_events(&tenant.cleaner.api).await;
    assert_eq!(events, ["booked", "cancelled"]);
}

#[tokio::test]
async fn finished_cleaning_cannot_be_cancelled() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-01").await;
    finish_cleaning(&tenant, id).await;

    let response = send_cancel(&tenant, id).await;

    response.assert_error(409, "cleaning_finished");
}

#[tokio::test]
async fn cleaning_of_another_owner_cannot_be_cancelled() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_tenant = app.create_tenant().await;
    let id = other_tenant.create_cleaning("2031-03-06").await;

    let response = send_cancel(&tenant, id).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn restored_cleaning_has_its_next_checkin_again() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let feed = TestFeed::connect(&tenant, SAME_DAY_RESERVATIONS).await;
    let id = feed.cleaning_ids[0];
    send_cancel(&tenant, id).await.expect_success();

    let cleaning = send_restore(&tenant, id).await.expect_success();

    let expected = json!({
        "status": "scheduled",
        "cancelledBy": null,
        "nextCheckinAt": "2031-03-06T21:00:00Z",
        "sameDay": true,
    });
    assert_fields(&cleaning, expected);
}

#[tokio::test]
async fn repeated_restore_notifies_the_cleaner_once() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    send_cancel(&tenant, id).await.expect_success();

    send_restore(&tenant, id).await.expect_success();
    send_restore(&tenant, id).await.expect_success();

    let events = list_events(&tenant.cleaner.api).await;
    assert_eq!(events, ["booked", "cancelled", "booked"]);
}

#[tokio::test]
async fn started_cleaning_is_restored_as_in_progress() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-01").await;
    start_cleaning(&tenant, id).await;
    send_cancel(&tenant, id).await.expect_success();

    let cleaning = send_restore(&tenant, id).await.expect_success();

    assert_eq!(cleaning["status"], "in_progress");
}

#[tokio::test]
async fn restore_is_refused_when_the_date_has_another_cleaning() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    send_cancel(&tenant, id).await.expect_success();
    tenant.create_cleaning("2031-03-06").await;

    let response = send_restore(&tenant, id).await;

    response.assert_error(409, "cleaning_date_taken");
}

#[tokio::test]
async fn restore_is_refused_when_sync_cancelled_the_cleaning() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let feed = TestFeed::connect(&tenant, SAME_DAY_RESERVATIONS).await;
    feed.sync_reservations(&[]).await;

    let response = send_restore(&tenant, feed.cleaning_ids[0]).await;

    response.assert_error(409, "cleaning_not_restorable");
}

#[tokio::test]
async fn restore_is_refused_when_the_reservation_was_removed_since() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let feed = TestFeed::connect(&tenant, SAME_DAY_RESERVATIONS).await;
    let id = feed.cleaning_ids[0];
    send_cancel(&tenant, id).await.expect_success();
    feed.sync_reservations(&[]).await;

    let response = send_restore(&tenant, id).await;

    response.assert_error(409, "cleaning_not_restorable");
}

#[tokio::test]
async fn restore_is_refused_when_the_house_was_deleted() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    let path = get_house_path(&tenant);
    tenant.owner.api.delete(&path).await.expect_success();

    let response = send_restore(&tenant, id).await;

    response.assert_error(409, "cleaning_not_restorable");
}
