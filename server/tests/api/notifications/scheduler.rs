use std::time::Duration;

use tokio::{task::JoinHandle, time::timeout};
use virada_server::{domain::enums::NotificationEvent, jobs::scheduler::run_scheduler};

use super::{
    delivery_app::{DeliveryApp, spawn_delivery_app, spawn_delivery_app_with},
    fake_push_gateway::PushBehavior,
    mock_smtp_server::{MockSmtpServer, NO_REPLY},
};

fn start_scheduler(app: &DeliveryApp) -> JoinHandle<anyhow::Result<()>> {
    tokio::spawn(run_scheduler(app.server.state.clone()))
}

#[tokio::test]
async fn reminder_missed_during_downtime_is_pushed_at_start_up() {
    let app = spawn_delivery_app().await;
    app.tenant.create_cleaning("2031-03-05").await;
    app.server.clock.set_time("2031-03-04T19:30:00-05:00");

    start_scheduler(&app);

    app.gateway.attempts.wait_for_items(2).await;
    assert!(
        app.list_pushed_events()
            .contains(&NotificationEvent::Reminder)
    );
}

#[tokio::test]
async fn new_notification_is_pushed_without_waiting_for_a_tick() {
    let app = spawn_delivery_app().await;
    app.notify_owner().await;
    start_scheduler(&app);
    app.gateway.attempts.wait_for_items(1).await;

    app.tenant.create_cleaning("2031-03-08").await;

    let pushes = app.gateway.attempts.wait_for_items(2).await;
    assert_eq!(pushes[1].event, NotificationEvent::Booked);
}

#[tokio::test]
async fn fallback_email_is_sent_without_waiting_for_a_tick() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Fail);
    start_scheduler(&app);

    app.send_cleaner_message("Oi").await;

    assert_eq!(app.mailer.wait_for_emails(1).await.len(), 1);
}

#[tokio::test]
async fn stalled_push_gateway_does_not_delay_email() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Stall);
    app.notify_owner().await;
    start_scheduler(&app);
    app.gateway.attempts.wait_for_items(1).await;

    app.alert_owner().await;

    assert_eq!(app.mailer.wait_for_emails(1).await.len(), 1);
}

#[tokio::test]
async fn stalled_smtp_server_does_not_delay_push() {
    let smtp_server = MockSmtpServer::start(NO_REPLY).await;
    let app = spawn_delivery_app_with(&smtp_server.list_variables()).await;
    app.alert_owner().await;
    start_scheduler(&app);
    smtp_server.messages.wait_for_items(1).await;

    app.notify_owner().await;

    assert_eq!(app.gateway.attempts.wait_for_items(2).await.len(), 2);
}

#[tokio::test]
async fn shutdown_stops_the_scheduler_despite_a_stalled_job() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Stall);
    app.notify_owner().await;
    let scheduler = start_scheduler(&app);
    app.gateway.attempts.wait_for_items(1).await;

    app.server.state.shutdown.cancel();

    let result = timeout(Duration::from_secs(10), scheduler).await;
    assert!(matches!(result, Ok(Ok(Ok(())))), "{result:?}");
}
