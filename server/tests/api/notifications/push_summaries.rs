use serde_json::json;
use virada_server::{
    domain::enums::{
        DeliveryChannel::Push,
        DeliveryStatus::Sent,
        NotificationEvent::{self, Booked, Cancelled, Moved, Payment, SameDay},
    },
    jobs::delivery::send_due_deliveries,
};

use super::{
    delivery_app::{DeliveryApp, build_cleaning_payload, register_device, spawn_delivery_app},
    fake_push_gateway::PushBehavior,
};

/// Stores one batch in which each event is about a different cleaning and house.
async fn notify_cleaner(app: &DeliveryApp, events: &[NotificationEvent]) {
    app.store_batch(|batch| {
        for event in events {
            batch.notify_cleaner(app.tenant.cleaner.id, *event, build_cleaning_payload());
        }
    })
    .await;
}

#[tokio::test]
async fn three_changed_cleanings_are_pushed_separately() {
    let app = spawn_delivery_app().await;
    notify_cleaner(&app, &[Booked; 3]).await;

    app.run_delivery_jobs().await;

    assert_eq!(app.list_pushes().len(), 3);
}

#[tokio::test]
async fn four_changed_cleanings_share_one_push() {
    let app = spawn_delivery_app().await;
    notify_cleaner(&app, &[Booked, Cancelled, Booked, Moved]).await;

    app.run_delivery_jobs().await;

    let pushes = app.list_pushes();
    assert_eq!(pushes.len(), 1);
    assert_eq!(pushes[0].title, "Sua agenda mudou");
    assert_eq!(
        pushes[0].body,
        "2 limpezas novas, 1 limpeza remarcada, 1 limpeza cancelada."
    );
    assert_eq!(json!(pushes[0].payload), json!({ "cleaningCount": 4 }));
}

#[tokio::test]
async fn summarized_notifications_are_each_listed_and_marked_sent() {
    let app = spawn_delivery_app().await;
    notify_cleaner(&app, &[Booked; 4]).await;

    app.run_delivery_jobs().await;

    let notifications = app.tenant.cleaner.api.list_items("/notifications").await;
    assert_eq!(notifications.len(), 4);
    assert_eq!(app.list_statuses(Push).await, [Sent; 4]);
}

#[tokio::test]
async fn several_events_of_one_cleaning_count_as_one_cleaning() {
    let app = spawn_delivery_app().await;
    app.store_batch(|batch| {
        for payload in [build_cleaning_payload(), build_cleaning_payload()] {
            batch.notify_cleaner(app.tenant.cleaner.id, Moved, payload.clone());
            batch.notify_cleaner(app.tenant.cleaner.id, SameDay, payload);
        }
    })
    .await;

    app.run_delivery_jobs().await;

    assert_eq!(app.list_pushes().len(), 4);
}

#[tokio::test]
async fn other_events_of_the_batch_keep_their_own_push() {
    let app = spawn_delivery_app().await;
    notify_cleaner(&app, &[Booked, Booked, Payment, Booked, Booked]).await;

    app.run_delivery_jobs().await;

    let events = app.list_pushed_events();
    assert_eq!(events.len(), 2);
    assert!(events.contains(&Payment));
}

#[tokio::test]
async fn each_batch_has_its_own_summary() {
    let app = spawn_delivery_app().await;
    notify_cleaner(&app, &[Booked; 4]).await;
    notify_cleaner(&app, &[Booked; 4]).await;

    app.run_delivery_jobs().await;

    let bodies: Vec<_> = app
        .list_pushes()
        .into_iter()
        .map(|push| push.body)
        .collect();
    assert_eq!(bodies, ["4 limpezas novas."; 2]);
}

#[tokio::test]
async fn moving_a_house_to_another_cleaner_sends_each_her_own_summary() {
    let app = spawn_delivery_app().await;
    let successor = app.tenant.owner.create_cleaner().await;
    register_device(&successor.api, "successor-token").await;
    for day in 10..14 {
        app.tenant.create_cleaning(&format!("2031-03-{day}")).await;
    }
    app.run_delivery_jobs().await;
    let path = format!("/houses/{}/default-cleaner", app.tenant.house.id);
    let request = json!({ "cleanerId": successor.id, "moveCleanings": true });
    app.tenant
        .owner
        .api
        .put(&path, &request)
        .await
        .expect_success();

    app.run_delivery_jobs().await;

    let summaries = app.list_pushes().split_off(4);
    let find_body = |id| {
        &summaries
            .iter()
            .find(|push| push.recipient_id == id)
            .unwrap()
            .body
    };
    assert_eq!(summaries.len(), 2);
    assert_eq!(find_body(successor.id), "Harbor Cottage: 4 limpezas novas.");
    assert_eq!(
        find_body(app.tenant.cleaner.id),
        "Harbor Cottage: 4 limpezas canceladas."
    );
}

#[tokio::test]
async fn failed_summary_is_retried_as_one_push() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Fail);
    notify_cleaner(&app, &[Booked; 4]).await;
    app.run_delivery_jobs().await;
    app.gateway.set_behavior(PushBehavior::Accept);

    app.run_delivery_jobs_after(1).await;

    assert_eq!(app.list_pushes().len(), 2);
    assert_eq!(app.list_statuses(Push).await, [Sent; 4]);
}

#[tokio::test]
async fn concurrent_workers_do_not_split_a_large_batch() {
    let app = spawn_delivery_app().await;
    notify_cleaner(&app, &[Booked; 200]).await;

    let runs = (0..4).map(|_| send_due_deliveries(&app.server.state, Push));
    futures_util::future::try_join_all(runs).await.unwrap();

    let pushes = app.list_pushes();
    assert_eq!(pushes.len(), 1);
    assert_eq!(pushes[0].body, "200 limpezas novas.");
}
