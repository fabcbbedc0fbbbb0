use jiff::{SignedDuration, Timestamp};
use serde_json::json;
use uuid::Uuid;

use super::{
    helpers::{
        create_answered_cleaning, create_unassigned_cleaning, run_risk_job, send_times,
        start_cleaning,
    },
    test_feed::TestFeed,
};
use crate::{
    cleaning_work::finish_cleaning,
    support::{Tenant, TestApp, spawn_app},
};

/// Runs the job a minute before `deadline`, at it, and a minute after it.
async fn assert_single_alert_at(app: &TestApp, tenant: &Tenant, deadline: &str, reason: &str) {
    let deadline: Timestamp = deadline.parse().unwrap();
    let minute = SignedDuration::from_mins(1);
    let mut reasons_by_run = Vec::new();
    for instant in [deadline - minute, deadline, deadline + minute] {
        reasons_by_run.push(run_risk_job(app, tenant, &instant.to_string()).await);
    }
    assert_eq!(json!(reasons_by_run), json!([[], [reason], []]));
}

/// A confirmed cleaning on March 6, from 11:00 to `checkin_time`.
async fn create_same_day_cleaning(tenant: &Tenant, checkin_time: &str) -> Uuid {
    let id = create_answered_cleaning(tenant, "2031-03-06", "confirmed").await;
    let times = json!({ "checkinTime": checkin_time });
    send_times(tenant, id, times).await.expect_success();
    id
}

#[tokio::test]
async fn unassigned_alerts_once_72_hours_before_checkout() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_unassigned_cleaning(&tenant, "2031-03-06").await;

    assert_single_alert_at(&app, &tenant, "2031-03-03T11:00-05:00", "unassigned").await;
}

#[tokio::test]
async fn revoked_link_counts_as_unassigned() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_answered_cleaning(&tenant, "2031-03-06", "confirmed").await;
    let path = format!("/cleaners/{}/link", tenant.cleaner.id);
    tenant.owner.api.delete(&path).await.expect_success();

    assert_single_alert_at(&app, &tenant, "2031-03-03T11:00-05:00", "unassigned").await;
}

#[tokio::test]
async fn assigned_cleaning_raises_no_unassigned_alert() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-03-06").await;

    let reasons = run_risk_job(&app, &tenant, "2031-03-03T11:00-05:00").await;

    assert_eq!(reasons, json!([]));
}

#[tokio::test]
async fn undelivered_alerts_once_at_20_00_the_evening_before() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-03-06").await;

    assert_single_alert_at(&app, &tenant, "2031-03-05T20:00-05:00", "undelivered").await;
}

#[tokio::test]
async fn undelivered_deadline_follows_daylight_saving_time() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-03-10").await;

    assert_single_alert_at(&app, &tenant, "2031-03-09T20:00-04:00", "undelivered").await;
}

#[tokio::test]
async fn delivered_cleaning_raises_no_undelivered_alert() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-03-06").await;
    tenant.cleaner.api.list_items("/schedule").await;

    let reasons = run_risk_job(&app, &tenant, "2031-03-05T20:00-05:00").await;

    assert_eq!(reasons, json!([]));
}

#[tokio::test]
async fn start_overdue_alerts_once_3_hours_before_checkin() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_same_day_cleaning(&tenant, "16:00").await;

    assert_single_alert_at(&app, &tenant, "2031-03-06T13:00-05:00", "start_overdue").await;
}

#[tokio::test]
async fn start_overdue_waits_until_30_minutes_after_checkout() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_same_day_cleaning(&tenant, "13:00").await;

    assert_single_alert_at(&app, &tenant, "2031-03-06T11:30-05:00", "start_overdue").await;
}

#[tokio::test]
async fn start_overdue_alerts_when_the_checkin_is_weeks_after_checkout() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_answered_cleaning(&tenant, "2031-03-06", "confirmed").await;
    TestFeed::connect(&tenant, &[("2031-04-10", "2031-04-20")]).await;

    assert_single_alert_at(&app, &tenant, "2031-04-10T13:00-04:00", "start_overdue").await;
}

#[tokio::test]
async fn started_cleaning_raises_no_start_overdue_alert() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    start_cleaning(&tenant, create_same_day_cleaning(&tenant, "16:00").await).await;

    let reasons = run_risk_job(&app, &tenant, "2031-03-06T13:00-05:00").await;

    assert_eq!(reasons, json!([]));
}

#[tokio::test]
async fn finish_overdue_alerts_once_30_minutes_before_checkin() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    start_cleaning(&tenant, create_same_day_cleaning(&tenant, "16:00").await).await;

    assert_single_alert_at(&app, &tenant, "2031-03-06T15:30-05:00", "finish_overdue").await;
}

#[tokio::test]
async fn finish_overdue_alerts_once_48_hours_after_checkout_without_a_checkin() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_answered_cleaning(&tenant, "2031-03-06", "confirmed").await;

    assert_single_alert_at(&app, &tenant, "2031-03-08T11:00-05:00", "finish_overdue").await;
}

#[tokio::test]
async fn finished_cleaning_raises_no_finish_overdue_alert() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    finish_cleaning(&tenant, create_same_day_cleaning(&tenant, "16:00").await).await;

    let reasons = run_risk_job(&app, &tenant, "2031-03-06T15:30-05:00").await;

    assert_eq!(reasons, json!([]));
}
