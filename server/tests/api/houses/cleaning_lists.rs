use serde_json::{Value, json};
use uuid::Uuid;

use super::helpers::{
    create_unassigned_cleaning, get_house_path, list_dates_by_page, list_house_cleanings,
    send_cancel,
};
use crate::support::{ApiClient, Tenant, build_house_request, list_field_values, spawn_app};

async fn create_cleanings(tenant: &Tenant, dates: &[&str]) {
    for date in dates {
        tenant.create_cleaning(date).await;
    }
}

async fn list_dates(api: &ApiClient, path: &str) -> Vec<Value> {
    list_field_values(&api.list_items(path).await, "checkoutDate")
}

#[tokio::test]
async fn house_cleanings_start_on_the_house_local_date() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_cleanings(&tenant, &["2031-03-02", "2031-02-28", "2031-03-01"]).await;
    app.clock.set_time("2031-03-01T23:30-05:00");

    let cleanings = list_house_cleanings(&tenant).await;

    let dates = list_field_values(&cleanings, "checkoutDate");
    assert_eq!(dates, ["2031-03-01", "2031-03-02"]);
}

#[tokio::test]
async fn house_cleanings_include_cancelled_ones() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    send_cancel(&tenant, id).await.expect_success();

    let cleanings = list_house_cleanings(&tenant).await;

    assert_eq!(list_field_values(&cleanings, "status"), ["cancelled"]);
}

#[tokio::test]
async fn house_cleanings_are_paginated_from_the_requested_date() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let dates = ["2031-02-26", "2031-02-27", "2031-02-28", "2031-03-02"];
    create_cleanings(&tenant, &dates).await;
    let path = get_house_path(&tenant) + "/cleanings?from=2031-02-27&limit=2";

    let pages = list_dates_by_page(&tenant.owner.api, &path).await;

    assert_eq!(pages, json!([["2031-02-27", "2031-02-28"], ["2031-03-02"]]));
}

#[tokio::test]
async fn past_cleanings_end_before_the_house_local_date() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_cleanings(&tenant, &["2031-02-28", "2031-03-01"]).await;
    app.clock.set_time("2031-03-01T23:30-05:00");

    let dates = list_dates(&tenant.owner.api, "/past-cleanings").await;

    assert_eq!(dates, ["2031-02-28"]);
}

#[tokio::test]
async fn past_cleanings_are_paginated_newest_first() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_cleanings(&tenant, &["2031-02-27", "2031-02-26", "2031-02-28"]).await;

    let pages = list_dates_by_page(&tenant.owner.api, "/past-cleanings?limit=2").await;

    assert_eq!(pages, json!([["2031-02-28", "2031-02-27"], ["2031-02-26"]]));
}

#[tokio::test]
async fn past_cleanings_can_be_filtered_by_house() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-02-27").await;
    let house = tenant.owner.create_house(build_house_request(None)).await;
    let path = format!("/past-cleanings?houseId={}", house.id);
    let tenant = Tenant { house, ..tenant };
    tenant.create_cleaning("2031-02-28").await;

    let dates = list_dates(&tenant.owner.api, &path).await;

    assert_eq!(dates, ["2031-02-28"]);
}

#[tokio::test]
async fn cleaner_lists_only_her_own_past_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-02-27").await;
    create_unassigned_cleaning(&tenant, "2031-02-28").await;

    let dates = list_dates(&tenant.cleaner.api, "/past-cleanings").await;

    assert_eq!(dates, ["2031-02-27"]);
}

#[tokio::test]
async fn past_cleanings_of_another_owners_house_are_not_listed() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_owner = app.create_owner().await;
    tenant.create_cleaning("2031-02-27").await;
    let path = format!("/past-cleanings?houseId={}", tenant.house.id);

    let dates = list_dates(&other_owner.api, &path).await;

    assert!(dates.is_empty());
}

#[tokio::test]
async fn page_size_is_limited_to_200() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let at_limit = owner.api.get("/past-cleanings?limit=200").await;
    let past_limit = owner.api.get("/past-cleanings?limit=201").await;

    at_limit.expect_success();
    past_limit.assert_error(422, "validation_failed");
}

#[tokio::test]
async fn invalid_cursor_returns_422() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let out_of_range_cursor = format!("-009000-01-01T00:00:00Z_{}", Uuid::nil());

    for cursor in ["abc", "abc_def", &out_of_range_cursor] {
        let path = format!("/past-cleanings?cursor={cursor}");
        let response = owner.api.get(&path).await;

        response.assert_error(422, "validation_failed");
    }
}
