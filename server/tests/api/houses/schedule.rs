use serde_json::{Value, json};
use uuid::Uuid;

use super::helpers::{list_dates_by_page, list_house_cleanings, send_cancel, start_cleaning};
use crate::{
    cleaning_work::finish_cleaning,
    support::{Tenant, TestApp, list_field_values, spawn_app},
};

async fn list_schedule_field(tenant: &Tenant, field_name: &str) -> Vec<Value> {
    let cleanings = tenant.cleaner.api.list_items("/schedule").await;
    list_field_values(&cleanings, field_name)
}

/// The id of the transaction that last wrote the cleaning's row.
async fn get_row_version(app: &TestApp, cleaning_id: Uuid) -> String {
    sqlx::query_scalar("SELECT xmin::text FROM cleanings WHERE id = $1")
        .bind(cleaning_id)
        .fetch_one(&app.state.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn schedule_starts_7_days_before_the_house_local_date() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    for date in ["2031-09-01", "2031-02-22", "2031-02-21"] {
        tenant.create_cleaning(date).await;
    }
    app.clock.set_time("2031-03-01T23:30-05:00");

    let dates = list_schedule_field(&tenant, "checkoutDate").await;

    assert_eq!(dates, ["2031-02-22", "2031-09-01"]);
}

#[tokio::test]
async fn schedule_lists_an_in_progress_cleaning_of_any_date() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    start_cleaning(&tenant, tenant.create_cleaning("2031-01-10").await).await;

    let statuses = list_schedule_field(&tenant, "status").await;

    assert_eq!(statuses, ["in_progress"]);
}

#[tokio::test]
async fn schedule_lists_a_finished_cleaning_until_local_midnight() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    finish_cleaning(&tenant, tenant.create_cleaning("2031-03-01").await).await;

    app.clock.set_time("2031-03-01T23:59-05:00");
    let before_midnight = list_schedule_field(&tenant, "status").await;
    app.clock.set_time("2031-03-02T00:00-05:00");
    let at_midnight = list_schedule_field(&tenant, "status").await;

    assert_eq!(before_midnight, ["finished"]);
    assert!(at_midnight.is_empty());
}

#[tokio::test]
async fn schedule_omits_a_finish_of_yesterday_that_arrived_today() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    finish_cleaning(&tenant, tenant.create_cleaning("2031-02-28").await).await;

    let ids = list_schedule_field(&tenant, "id").await;

    assert!(ids.is_empty());
}

#[tokio::test]
async fn schedule_omits_cancelled_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    send_cancel(&tenant, id).await.expect_success();

    let ids = list_schedule_field(&tenant, "id").await;

    assert!(ids.is_empty());
}

#[tokio::test]
async fn schedule_is_paginated_by_checkout() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    for date in ["2031-03-06", "2031-03-04", "2031-03-05"] {
        tenant.create_cleaning(date).await;
    }

    let pages = list_dates_by_page(&tenant.cleaner.api, "/schedule?limit=2").await;

    assert_eq!(pages, json!([["2031-03-04", "2031-03-05"], ["2031-03-06"]]));
}

#[tokio::test]
async fn schedule_marks_only_the_returned_cleanings_as_delivered() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-03-05").await;
    tenant.create_cleaning("2031-03-06").await;

    let page = tenant.cleaner.api.list_items("/schedule?limit=1").await;

    assert_eq!(page[0]["confirmationStatus"], "delivered");
    let statuses = list_field_values(&list_house_cleanings(&tenant).await, "confirmationStatus");
    assert_eq!(statuses, ["delivered", "undelivered"]);
}

#[tokio::test]
async fn second_schedule_request_writes_no_cleaning() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    tenant.cleaner.api.list_items("/schedule").await;
    let expected_version = get_row_version(&app, id).await;

    tenant.cleaner.api.list_items("/schedule").await;

    assert_eq!(get_row_version(&app, id).await, expected_version);
}

#[tokio::test]
async fn schedule_requires_the_cleaner_role() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let response = owner.api.get("/schedule").await;

    response.assert_error(403, "forbidden");
}
