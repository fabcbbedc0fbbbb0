use jiff::{SignedDuration, Timestamp};
use serde_json::{Value, json};
use virada_server::jobs::risk_alerts::raise_risk_alerts;

use super::{
    helpers::{
        assert_fields, create_answered_cleaning, create_unassigned_cleaning, get_house_card,
        get_last_payload, list_alert_reasons, run_risk_job, send_assignment, send_cancel,
        send_confirmation, start_cleaning,
    },
    test_feed::TestFeed,
};
use crate::{
    cleaning_work::finish_cleaning,
    support::{Tenant, TestApp, list_field_values, spawn_app},
};

/// Runs the risk job every 30 minutes until `end_instant`.
async fn run_risk_job_until(app: &TestApp, end_instant: &str) {
    let end_instant: Timestamp = end_instant.parse().unwrap();
    while app.state.now() < end_instant {
        app.clock.advance_time(SignedDuration::from_mins(30));
        raise_risk_alerts(&app.state).await.unwrap();
    }
}

async fn list_card_reasons(tenant: &Tenant) -> Vec<Value> {
    let card = get_house_card(tenant).await;
    list_field_values(card["risks"].as_array().unwrap(), "reason")
}

#[tokio::test]
async fn decline_alerts_without_waiting_for_the_job() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    create_answered_cleaning(&tenant, "2031-09-01", "declined").await;

    assert_eq!(list_alert_reasons(&tenant).await, ["declined"]);
}

#[tokio::test]
async fn decline_alerts_once() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_answered_cleaning(&tenant, "2031-03-06", "declined").await;

    let response = send_confirmation(&tenant.cleaner.api, &[id], "declined").await;
    raise_risk_alerts(&app.state).await.unwrap();

    response.expect_success();
    assert_eq!(list_alert_reasons(&tenant).await, ["declined"]);
}

#[tokio::test]
async fn decline_by_the_next_cleaner_alerts_again() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let successor = tenant.owner.create_cleaner().await;
    let id = create_answered_cleaning(&tenant, "2031-03-06", "declined").await;
    send_assignment(&tenant, id, Some(successor.id))
        .await
        .expect_success();

    let response = send_confirmation(&successor.api, &[id], "declined").await;

    response.expect_success();
    assert_eq!(list_alert_reasons(&tenant).await, ["declined", "declined"]);
}

#[tokio::test]
async fn confirmed_cleaning_raises_no_declined_alert() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_answered_cleaning(&tenant, "2031-03-06", "confirmed").await;

    raise_risk_alerts(&app.state).await.unwrap();

    assert!(list_alert_reasons(&tenant).await.is_empty());
}

#[tokio::test]
async fn concurrent_job_runs_alert_once() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_unassigned_cleaning(&tenant, "2031-03-03").await;

    tokio::try_join!(raise_risk_alerts(&app.state), raise_risk_alerts(&app.state)).unwrap();

    assert_eq!(list_alert_reasons(&tenant).await, ["unassigned"]);
}

#[tokio::test]
async fn cancelled_cleaning_raises_no_alert() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_unassigned_cleaning(&tenant, "2031-03-03").await;
    send_cancel(&tenant, id).await.expect_success();

    let reasons = run_risk_job(&app, &tenant, "2031-03-05T11:00-05:00").await;

    assert_eq!(reasons, json!([]));
}

#[tokio::test]
async fn week_of_on_time_cleanings_raises_no_alert() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let reservations = [
        ("2031-02-27", "2031-03-02"),
        ("2031-03-02", "2031-03-04"),
        ("2031-03-05", "2031-03-06"),
    ];
    let feed = TestFeed::connect(&tenant, &reservations).await;
    tenant.cleaner.api.list_items("/schedule").await;

    for (index, (_, date)) in reservations.iter().enumerate() {
        run_risk_job_until(&app, &format!("{date}T12:00-05:00")).await;
        start_cleaning(&tenant, feed.cleaning_ids[index]).await;
        run_risk_job_until(&app, &format!("{date}T15:00-05:00")).await;
        finish_cleaning(&tenant, feed.cleaning_ids[index]).await;
    }
    run_risk_job_until(&app, "2031-03-08T12:00-05:00").await;

    assert!(list_alert_reasons(&tenant).await.is_empty());
}

#[tokio::test]
async fn alert_names_the_cleaner_and_when_her_phone_was_last_online() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_answered_cleaning(&tenant, "2031-03-01", "confirmed").await;

    run_risk_job(&app, &tenant, "2031-03-03T11:00-05:00").await;

    let expected = json!({
        "reason": "finish_overdue",
        "houseName": "Harbor Cottage",
        "cleaningId": id,
        "cleanerId": tenant.cleaner.id,
        "actorName": "Ana Souza",
        "lastSeenAt": "2031-03-01T12:00:00Z",
    });
    assert_fields(&get_last_payload(&tenant.owner.api).await, expected);
}

#[tokio::test]
async fn card_shows_a_risk_before_the_job_has_run() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_answered_cleaning(&tenant, "2031-03-01", "confirmed").await;
    app.clock.set_time("2031-03-03T11:00-05:00");

    let card = get_house_card(&tenant).await;

    let expected = json!([{
        "cleaningId": id,
        "reason": "finish_overdue",
        "status": "scheduled",
        "checkoutAt": "2031-03-01T16:00:00Z",
        "nextCheckinAt": null,
        "cleanerId": tenant.cleaner.id,
        "cleanerName": "Ana Souza",
        "lastSeenAt": "2031-03-01T12:00:00Z",
    }]);
    assert_eq!(card["risks"], expected);
}

#[tokio::test]
async fn card_shows_a_decline_months_ahead() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-04-01").await;
    create_answered_cleaning(&tenant, "2031-09-01", "declined").await;

    assert_eq!(list_card_reasons(&tenant).await, ["declined"]);
}

#[tokio::test]
async fn card_prefers_declined_to_an_overdue_reason() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_answered_cleaning(&tenant, "2031-02-26", "declined").await;

    assert_eq!(list_card_reasons(&tenant).await, ["declined"]);
}

#[tokio::test]
async fn unassigned_cleaning_raises_no_overdue_alert() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_unassigned_cleaning(&tenant, "2031-03-03").await;

    let reasons = run_risk_job(&app, &tenant, "2031-03-05T11:00-05:00").await;

    assert_eq!(reasons, json!(["unassigned"]));
}

#[tokio::test]
async fn card_drops_a_risk_once_it_is_resolved() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_unassigned_cleaning(&tenant, "2031-03-03").await;

    let response = send_assignment(&tenant, id, Some(tenant.cleaner.id)).await;

    response.expect_success();
    assert!(list_card_reasons(&tenant).await.is_empty());
}

#[tokio::test]
async fn card_drops_a_risk_96_hours_after_checkout() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-03-01").await;

    app.clock.set_time("2031-03-05T11:00-05:00");

    assert!(list_card_reasons(&tenant).await.is_empty());
}
