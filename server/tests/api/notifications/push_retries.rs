use virada_server::domain::enums::{
    DeliveryChannel::Push,
    DeliveryStatus::{Failed, Sent},
    NotificationEvent::{Booked, Cancelled},
};

use super::{delivery_app::spawn_delivery_app, fake_push_gateway::PushBehavior};

#[tokio::test]
async fn failed_push_is_sent_once_the_gateway_recovers() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Fail);
    app.tenant.create_cleaning("2031-03-08").await;
    app.run_delivery_jobs().await;
    app.gateway.set_behavior(PushBehavior::Accept);

    app.run_delivery_jobs_after(1).await;

    assert_eq!(app.list_statuses(Push).await, [Sent]);
}

#[tokio::test]
async fn retry_delay_doubles() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Fail);
    app.notify_owner().await;
    app.run_delivery_jobs().await;

    let mut attempt_counts_by_minute = Vec::new();
    for _ in 0..7 {
        app.run_delivery_jobs_after(1).await;
        attempt_counts_by_minute.push(app.list_pushes().len());
    }

    assert_eq!(attempt_counts_by_minute, [2, 2, 3, 3, 3, 3, 4]);
}

#[tokio::test]
async fn push_stays_failed_after_10_attempts() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Fail);
    app.notify_owner().await;

    for _ in 0..12 {
        app.run_delivery_jobs_after(60).await;
    }

    assert_eq!(app.list_pushes().len(), 10);
    assert_eq!(app.list_statuses(Push).await, [Failed]);
}

#[tokio::test]
async fn failed_booking_is_not_retried_after_the_cancellation() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Fail);
    let cleaning_id = app.tenant.create_cleaning("2031-03-08").await;
    app.run_delivery_jobs().await;
    app.gateway.set_behavior(PushBehavior::Accept);
    app.tenant.cancel_cleaning(cleaning_id).await;

    app.run_delivery_jobs_after(1).await;

    assert_eq!(app.list_pushed_events(), [Booked, Cancelled]);
}

#[tokio::test]
async fn interrupted_attempt_is_repeated_when_its_claim_expires() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Stall);
    app.notify_owner().await;
    tokio::select! {
        () = app.run_delivery_jobs() => panic!("the stalled run ended"),
        _ = app.gateway.attempts.wait_for_items(1) => {}
    }
    app.gateway.set_behavior(PushBehavior::Accept);

    app.run_delivery_jobs_after(2).await;

    assert_eq!(app.list_statuses(Push).await, [Sent]);
}
