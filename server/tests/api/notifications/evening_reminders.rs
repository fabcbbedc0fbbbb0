use serde_json::{Value, json};
use uuid::Uuid;
use virada_server::{
    domain::enums::NotificationEvent, jobs::evening_reminders::create_evening_reminders,
};

use super::delivery_app::{DeliveryApp, spawn_delivery_app};
use crate::{
    calendars::{
        TestConnection,
        feeds::{FeedServer, build_reservation},
    },
    support::build_house_request,
};

/// Runs the job at `instant`, and returns all of the cleaner's reminders.
async fn run_job_at(app: &DeliveryApp, instant: &str) -> Vec<Value> {
    app.server.clock.set_time(instant);
    create_evening_reminders(&app.server.state).await.unwrap();
    let mut notifications = app.tenant.cleaner.api.list_items("/notifications").await;
    notifications.retain(|notification| notification["event"] == "reminder");
    notifications
}

async fn spawn_app_with_cleaning(date: &str) -> DeliveryApp {
    let app = spawn_delivery_app().await;
    app.tenant.create_cleaning(date).await;
    app
}

#[tokio::test]
async fn reminder_is_created_at_19_00_house_time() {
    let app = spawn_app_with_cleaning("2031-03-05").await;

    assert_eq!(run_job_at(&app, "2031-03-04T18:59:59-05:00").await.len(), 0);
    assert_eq!(run_job_at(&app, "2031-03-04T19:00:00-05:00").await.len(), 1);
}

#[tokio::test]
async fn reminder_describes_its_cleaning() {
    let app = spawn_delivery_app().await;
    let cleaning_id = app.tenant.create_cleaning("2031-03-05").await;

    let reminder = &run_job_at(&app, "2031-03-04T19:00:00-05:00").await[0];

    assert_eq!(reminder["payload"]["cleaningId"], json!(cleaning_id));
    assert_eq!(reminder["title"], "Amanhã tem limpeza");
    assert_eq!(
        reminder["body"],
        "Harbor Cottage, quarta, 5 de março, a partir das 11:00."
    );
}

#[tokio::test]
async fn reminder_is_at_19_00_on_the_day_daylight_saving_starts() {
    let app = spawn_app_with_cleaning("2031-03-10").await;

    assert_eq!(run_job_at(&app, "2031-03-09T18:59:00-04:00").await.len(), 0);
    assert_eq!(run_job_at(&app, "2031-03-09T19:00:00-04:00").await.len(), 1);
}

#[tokio::test]
async fn reminder_is_at_19_00_on_the_day_daylight_saving_ends() {
    let app = spawn_app_with_cleaning("2031-11-03").await;

    assert_eq!(run_job_at(&app, "2031-11-02T18:59:00-05:00").await.len(), 0);
    assert_eq!(run_job_at(&app, "2031-11-02T19:00:00-05:00").await.len(), 1);
}

#[tokio::test]
async fn checkout_at_the_end_of_a_25_hour_day_is_reminded_at_19_00() {
    let app = spawn_delivery_app().await;
    let path = format!("/houses/{}/cleanings", app.tenant.house.id);
    let request = json!({ "id": Uuid::new_v4(), "date": "2031-11-02", "checkoutTime": "23:59" });
    app.tenant
        .owner
        .api
        .post(&path, &request)
        .await
        .expect_success();

    assert_eq!(run_job_at(&app, "2031-11-01T19:00:00-04:00").await.len(), 1);
}

#[tokio::test]
async fn each_house_uses_its_own_time_zone() {
    let mut app = spawn_app_with_cleaning("2031-03-05").await;
    let mut request = build_house_request(Some(app.tenant.cleaner.id));
    request["timezone"] = json!("America/Sao_Paulo");
    app.tenant.house = app.tenant.owner.create_house(request).await;
    app.tenant.create_cleaning("2031-03-05").await;

    let reminders = run_job_at(&app, "2031-03-04T19:00:00-03:00").await;

    assert_eq!(reminders.len(), 1);
    assert_eq!(reminders[0]["payload"]["timezone"], "America/Sao_Paulo");
}

#[tokio::test]
async fn concurrent_and_repeated_runs_create_one_reminder() {
    let app = spawn_app_with_cleaning("2031-03-05").await;
    let runs = (0..4).map(|_| run_job_at(&app, "2031-03-04T19:00:00-05:00"));
    futures_util::future::join_all(runs).await;

    assert_eq!(run_job_at(&app, "2031-03-04T19:01:00-05:00").await.len(), 1);
}

#[tokio::test]
async fn reminder_is_created_late_after_downtime() {
    let app = spawn_app_with_cleaning("2031-03-05").await;

    assert_eq!(run_job_at(&app, "2031-03-04T23:59:59-05:00").await.len(), 1);
}

#[tokio::test]
async fn reminder_is_not_created_after_midnight() {
    let app = spawn_app_with_cleaning("2031-03-05").await;

    assert_eq!(run_job_at(&app, "2031-03-05T00:00:00-05:00").await.len(), 0);
}

#[tokio::test]
async fn reminder_is_pushed_before_midnight() {
    let app = spawn_app_with_cleaning("2031-03-05").await;
    run_job_at(&app, "2031-03-04T23:58:00-05:00").await;

    app.run_delivery_jobs_after(1).await;

    assert!(
        app.list_pushed_events()
            .contains(&NotificationEvent::Reminder)
    );
}

#[tokio::test]
async fn reminder_is_not_pushed_after_midnight() {
    let app = spawn_app_with_cleaning("2031-03-05").await;
    run_job_at(&app, "2031-03-04T23:59:00-05:00").await;

    app.run_delivery_jobs_after(1).await;

    assert_eq!(app.list_pushed_events(), [NotificationEvent::Booked]);
}

#[tokio::test]
async fn cancelled_cleaning_has_no_reminder() {
    let app = spawn_delivery_app().await;
    app.tenant
        .cancel_cleaning(app.tenant.create_cleaning("2031-03-05").await)
        .await;

    assert_eq!(run_job_at(&app, "2031-03-04T19:00:00-05:00").await.len(), 0);
}

#[tokio::test]
async fn cleaning_assigned_during_the_evening_is_still_reminded() {
    let app = spawn_delivery_app().await;
    let api = &app.tenant.owner.api;
    let path = format!(
        "/cleanings/{}/cleaner",
        app.tenant.create_cleaning("2031-03-05").await
    );
    api.put(&path, &json!({ "cleanerId": null }))
        .await
        .expect_success();
    run_job_at(&app, "2031-03-04T19:00:00-05:00").await;

    api.put(&path, &json!({ "cleanerId": app.tenant.cleaner.id }))
        .await
        .expect_success();

    assert_eq!(run_job_at(&app, "2031-03-04T21:00:00-05:00").await.len(), 1);
}

#[tokio::test]
async fn cleaning_moved_to_another_date_is_reminded_again() {
    let app = spawn_delivery_app().await;
    let feed_server = FeedServer::start(&[build_reservation("a", "03-02", "03-05")]).await;
    let connection = TestConnection::create(&app.tenant, feed_server).await;
    run_job_at(&app, "2031-03-04T19:00:00-05:00").await;
    connection
        .sync_events(&[build_reservation("a", "03-02", "03-06")])
        .await;

    let reminders = run_job_at(&app, "2031-03-05T19:00:00-05:00").await;

    assert_eq!(reminders.len(), 2);
    assert_eq!(
        reminders[0]["payload"]["cleaningId"],
        reminders[1]["payload"]["cleaningId"]
    );
}
