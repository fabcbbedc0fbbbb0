use virada_server::{
    domain::enums::{
        DeliveryChannel::Push,
        DeliveryStatus::{Failed, Pending, Sent},
        NotificationEvent,
    },
    jobs::delivery::send_due_deliveries,
};

use super::delivery_app::spawn_delivery_app;

#[tokio::test]
async fn booking_is_pushed_to_the_cleaner_in_her_language() {
    let app = spawn_delivery_app().await;
    let cleaning_id = app.tenant.create_cleaning("2031-03-08").await;

    app.run_delivery_jobs().await;

    let push = &app.list_pushes()[0];
    assert_eq!(push.recipient_id, app.tenant.cleaner.id);
    assert_eq!(push.event, NotificationEvent::Booked);
    assert_eq!(push.payload.cleaning_id, Some(cleaning_id));
    assert_eq!(push.title, "Nova limpeza");
    assert_eq!(
        push.body,
        "Harbor Cottage, sábado, 8 de março, a partir das 11:00."
    );
}

#[tokio::test]
async fn new_delivery_is_pending() {
    let app = spawn_delivery_app().await;

    app.notify_owner().await;

    assert_eq!(app.list_statuses(Push).await, [Pending]);
}

#[tokio::test]
async fn sent_push_is_not_repeated() {
    let app = spawn_delivery_app().await;
    app.notify_owner().await;
    app.run_delivery_jobs().await;

    app.run_delivery_jobs_after(60).await;

    assert_eq!(app.list_pushes().len(), 1);
    assert_eq!(app.list_statuses(Push).await, [Sent]);
}

#[tokio::test]
async fn push_without_a_device_fails_and_stays_listed() {
    let app = spawn_delivery_app().await;
    let api = &app.tenant.cleaner.api;
    api.delete("/push-token").await.expect_success();
    app.tenant.create_cleaning("2031-03-08").await;

    app.run_delivery_jobs().await;

    assert_eq!(app.list_statuses(Push).await, [Failed]);
    assert_eq!(api.list_items("/notifications").await.len(), 1);
}

#[tokio::test]
async fn longest_message_fits_the_push_size_limit() {
    let app = spawn_delivery_app().await;
    app.send_cleaner_message(&"🧹".repeat(4_000)).await;

    app.run_delivery_jobs().await;

    let push = &app.list_pushes()[0];
    assert!(push.body.ends_with("🧹…"));
    assert!(serde_json::to_vec(push).unwrap().len() < 4_096);
}

#[tokio::test]
async fn concurrent_workers_send_each_push_once() {
    let app = spawn_delivery_app().await;
    for _ in 0..100 {
        app.notify_owner().await;
    }

    let runs = (0..4).map(|_| send_due_deliveries(&app.server.state, Push));
    futures_util::future::try_join_all(runs).await.unwrap();

    assert_eq!(app.list_pushes().len(), 100);
    assert_eq!(app.list_statuses(Push).await, [Sent; 100]);
}
