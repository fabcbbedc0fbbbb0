use serde_json::{Value, json};

use super::{
    helpers::{
        assert_fields, get_cleaning, get_house, list_events, list_house_cleanings, send_house_edit,
        send_times, start_cleaning,
    },
    test_feed::TestFeed,
};
use crate::{
    cleaning_work::finish_cleaning,
    support::{Tenant, list_field_values, spawn_app},
};

async fn edit_house(tenant: &Tenant, fields: Value) -> Value {
    send_house_edit(tenant, fields).await.expect_success()
}

#[tokio::test]
async fn edit_stores_every_field() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let fields = json!({
        "name": "Dune House",
        "address": "4 Shore Rd",
        "entryNotes": "Code 1234",
        "timezone": "America/Sao_Paulo",
        "defaultCheckout": "09:30",
        "defaultCheckin": "15:00",
        "feeCents": 12000,
        "supplyItems": ["Firewood"],
    });

    edit_house(&tenant, fields.clone()).await;

    assert_fields(&get_house(&tenant).await, fields);
}

#[tokio::test]
async fn edit_without_supply_items_keeps_the_list() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    edit_house(&tenant, json!({ "supplyItems": ["Firewood"] })).await;

    let house = edit_house(&tenant, json!({ "name": "Dune House" })).await;

    assert_eq!(house["supplyItems"], json!(["Firewood"]));
}

#[tokio::test]
async fn new_default_checkout_moves_synced_and_manual_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    TestFeed::connect(&tenant, &[("2031-03-02", "2031-03-05")]).await;
    tenant.create_cleaning("2031-03-06").await;

    edit_house(&tenant, json!({ "defaultCheckout": "10:00" })).await;

    let checkouts = list_field_values(&list_house_cleanings(&tenant).await, "checkoutAt");
    assert_eq!(checkouts, ["2031-03-05T15:00:00Z", "2031-03-06T15:00:00Z"]);
    let events = list_events(&tenant.cleaner.api).await;
    assert_eq!(events, ["booked", "booked", "moved", "moved"]);
}

#[tokio::test]
async fn new_default_checkin_updates_the_next_checkin() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    TestFeed::connect(&tenant, &[("2031-03-06", "2031-03-08")]).await;

    edit_house(&tenant, json!({ "defaultCheckin": "15:00" })).await;

    let cleaning = get_cleaning(&tenant, id).await;
    assert_eq!(cleaning["nextCheckinAt"], "2031-03-06T20:00:00Z");
}

#[tokio::test]
async fn new_default_checkout_keeps_an_overridden_time() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    let times = json!({ "checkoutTime": "13:00" });
    send_times(&tenant, id, times).await.expect_success();

    edit_house(&tenant, json!({ "defaultCheckout": "10:00" })).await;

    let cleaning = get_cleaning(&tenant, id).await;
    assert_eq!(cleaning["checkoutAt"], "2031-03-06T18:00:00Z");
}

#[tokio::test]
async fn new_default_checkout_keeps_the_time_of_a_started_cleaning() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-01").await;
    start_cleaning(&tenant, id).await;

    edit_house(&tenant, json!({ "defaultCheckout": "10:00" })).await;

    let cleaning = get_cleaning(&tenant, id).await;
    assert_eq!(cleaning["checkoutAt"], "2031-03-01T16:00:00Z");
}

#[tokio::test]
async fn new_time_zone_keeps_the_default_local_time() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    TestFeed::connect(&tenant, &[("2031-03-02", "2031-03-05")]).await;
    tenant.create_cleaning("2031-03-06").await;

    edit_house(&tenant, json!({ "timezone": "Europe/Lisbon" })).await;

    let checkouts = list_field_values(&list_house_cleanings(&tenant).await, "checkoutAt");
    assert_eq!(checkouts, ["2031-03-05T11:00:00Z", "2031-03-06T11:00:00Z"]);
}

#[tokio::test]
async fn new_time_zone_keeps_overridden_local_times() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-06").await;
    let times = json!({ "checkoutTime": "13:00", "checkinTime": "18:00" });
    send_times(&tenant, id, times).await.expect_success();

    edit_house(&tenant, json!({ "timezone": "Europe/Lisbon" })).await;

    let cleaning = get_cleaning(&tenant, id).await;
    assert_eq!(cleaning["checkoutAt"], "2031-03-06T13:00:00Z");
    assert_eq!(cleaning["nextCheckinAt"], "2031-03-06T18:00:00Z");
}

#[tokio::test]
async fn new_fee_applies_only_to_unfinished_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    finish_cleaning(&tenant, tenant.create_cleaning("2031-03-01").await).await;
    tenant.create_cleaning("2031-03-06").await;

    edit_house(&tenant, json!({ "feeCents": 7000 })).await;

    let cleanings = list_house_cleanings(&tenant).await;
    assert_eq!(list_field_values(&cleanings, "feeCents"), [5000, 7000]);
}
