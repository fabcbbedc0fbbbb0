use std::sync::Arc;

use serde_json::{Value, json};
use uuid::Uuid;
use virada_server::{
    domain::enums::{
        DeliveryChannel::{Email, Push},
        DeliveryStatus::{Failed, Sent},
    },
    jobs::delivery::send_due_deliveries,
};

use super::{
    FakeMailer,
    delivery_app::{DeliveryApp, spawn_delivery_app},
    fake_push_gateway::PushBehavior,
};
use crate::support::spawn_app_with;

async fn set_finished_prefs(app: &DeliveryApp, channel_prefs: Value) {
    let api = &app.tenant.owner.api;
    let mut notify_prefs = api.get("/owner").await.expect_success()["notifyPrefs"].take();
    notify_prefs["finished"] = channel_prefs;
    api.patch("/owner", &json!({ "notifyPrefs": notify_prefs }))
        .await
        .expect_success();
}

fn count_pushes_and_emails(app: &DeliveryApp) -> (usize, usize) {
    (app.list_pushes().len(), app.mailer.list_emails().len())
}

#[tokio::test]
async fn finished_is_pushed_but_not_emailed_by_default() {
    let app = spawn_delivery_app().await;
    app.notify_owner().await;

    app.run_delivery_jobs().await;

    assert_eq!(count_pushes_and_emails(&app), (1, 0));
}

#[tokio::test]
async fn attention_is_pushed_and_emailed_by_default() {
    let app = spawn_delivery_app().await;
    app.alert_owner().await;

    app.run_delivery_jobs().await;

    assert_eq!(count_pushes_and_emails(&app), (1, 1));
}

#[tokio::test]
async fn owner_who_prefers_email_gets_no_push() {
    let app = spawn_delivery_app().await;
    set_finished_prefs(&app, json!({ "push": false, "email": true })).await;
    app.notify_owner().await;

    app.run_delivery_jobs().await;

    assert_eq!(count_pushes_and_emails(&app), (0, 1));
}

#[tokio::test]
async fn event_with_both_channels_off_is_only_listed() {
    let app = spawn_delivery_app().await;
    set_finished_prefs(&app, json!({ "push": false, "email": false })).await;
    app.notify_owner().await;

    app.run_delivery_jobs().await;

    assert_eq!(count_pushes_and_emails(&app), (0, 0));
    assert_eq!(
        app.tenant
            .owner
            .api
            .list_items("/notifications")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn email_goes_to_the_owner_in_their_language() {
    let app = spawn_delivery_app().await;
    let owner = &app.tenant.owner;
    owner
        .api
        .patch("/owner", &json!({ "language": "pt-BR" }))
        .await
        .expect_success();
    app.alert_owner().await;

    app.run_delivery_jobs().await;

    let email = &app.mailer.list_emails()[0];
    assert_eq!(email.recipient, owner.email);
    assert_eq!(email.subject, "Limpeza recusada: Harbor Cottage");
    assert!(email.text_body.contains("Ana não pode ir."));
}

#[tokio::test]
async fn owner_without_a_device_gets_email() {
    let app = spawn_delivery_app().await;
    app.tenant
        .owner
        .api
        .delete("/push-token")
        .await
        .expect_success();
    app.notify_owner().await;

    app.run_delivery_jobs().await;

    assert_eq!(count_pushes_and_emails(&app), (0, 1));
}

#[tokio::test]
async fn owner_gets_email_when_no_push_relay_is_configured() {
    let mailer = Arc::new(FakeMailer::default());
    let app = spawn_app_with(&[], |integrations| {
        integrations.mailer = Some(mailer.clone())
    })
    .await;
    let cleaner = app.create_owner().await.create_cleaner().await;
    let request = json!({ "id": Uuid::new_v4(), "text": "Oi" });
    let path = format!("/cleaners/{}/messages", cleaner.id);
    cleaner.api.post(&path, &request).await.expect_success();

    send_due_deliveries(&app.state, Push).await.unwrap();
    send_due_deliveries(&app.state, Email).await.unwrap();

    assert_eq!(mailer.list_emails().len(), 1);
}

#[tokio::test]
async fn repeatedly_failing_push_causes_one_email() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Fail);
    app.notify_owner().await;

    app.run_delivery_jobs().await;
    app.run_delivery_jobs_after(1).await;

    assert_eq!(count_pushes_and_emails(&app), (2, 1));
}

#[tokio::test]
async fn failed_push_to_a_cleaner_causes_no_email() {
    let app = spawn_delivery_app().await;
    app.gateway.set_behavior(PushBehavior::Fail);
    app.tenant.create_cleaning("2031-03-08").await;

    app.run_delivery_jobs().await;

    assert_eq!(count_pushes_and_emails(&app), (1, 0));
}

#[tokio::test]
async fn rejected_email_is_marked_failed() {
    let app = spawn_delivery_app().await;
    app.mailer.set_failing(true);
    app.alert_owner().await;

    app.run_delivery_jobs().await;

    assert_eq!(app.list_statuses(Email).await, [Failed]);
}

#[tokio::test]
async fn email_is_sent_after_a_20_hour_outage() {
    let app = spawn_delivery_app().await;
    app.mailer.set_failing(true);
    app.alert_owner().await;
    for _ in 0..20 {
        app.run_delivery_jobs_after(60).await;
    }
    app.mailer.set_failing(false);

    app.run_delivery_jobs_after(60).await;

    assert_eq!(app.mailer.list_emails().len(), 1);
    assert_eq!(app.list_statuses(Email).await, [Sent]);
}
