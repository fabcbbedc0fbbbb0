use serde_json::json;

use super::helpers::{assert_fields, get_house, get_house_path, send_new_house};
use crate::support::spawn_app;

#[tokio::test]
async fn created_house_has_the_fields_of_its_request() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    let house = get_house(&tenant).await;

    assert_fields(&house, tenant.house.request);
}

#[tokio::test]
async fn text_fields_are_trimmed() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let fields = json!({ "name": " Dune ", "address": " 4 Shore Rd\n", "entryNotes": " 1234 " });

    let house = send_new_house(&owner.api, fields).await.expect_success();

    let expected = json!({ "name": "Dune", "address": "4 Shore Rd", "entryNotes": "1234" });
    assert_fields(&house, expected);
}

#[tokio::test]
async fn supply_items_are_deduplicated_ignoring_case() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let fields = json!({ "supplyItems": [" Café ", "Soap", "CAFÉ"] });

    let house = send_new_house(&owner.api, fields).await.expect_success();

    assert_eq!(house["supplyItems"], json!(["Café", "Soap"]));
}

#[tokio::test]
async fn repeated_id_returns_the_existing_house() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let fields = json!({ "id": tenant.house.id, "name": "Dune House" });

    let response = send_new_house(&tenant.owner.api, fields).await;

    assert_fields(&response.expect_success(), tenant.house.request);
}

#[tokio::test]
async fn house_id_of_another_owner_returns_409() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_owner = app.create_owner().await;

    let response = send_new_house(&other_owner.api, json!({ "id": tenant.house.id })).await;

    response.assert_error(409, "id_conflict");
}

#[tokio::test]
async fn default_cleaner_of_another_owner_returns_404() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_owner = app.create_owner().await;
    let fields = json!({ "defaultCleanerId": tenant.cleaner.id });

    let response = send_new_house(&other_owner.api, fields).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn house_of_another_owner_returns_404() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_owner = app.create_owner().await;

    let response = other_owner.api.get(&get_house_path(&tenant)).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn invalid_field_is_named_in_the_error() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    for (field_name, value) in [
        ("name", json!("  ")),
        ("timezone", json!("Mars/Olympus")),
        ("timezone", json!("america/new_york")),
        ("feeCents", json!(-1)),
        ("supplyItems", json!([" "])),
    ] {
        let response = send_new_house(&owner.api, json!({ field_name: value })).await;

        response.assert_error(422, "validation_failed");
        assert!(response.body["fieldErrors"][field_name].is_string());
    }
}

#[tokio::test]
async fn invalid_time_of_day_returns_422() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    for time in ["24:00", "11:60", "11:00:00", "noon", ""] {
        let response = send_new_house(&owner.api, json!({ "defaultCheckout": time })).await;

        response.assert_error(422, "validation_failed");
    }
}
