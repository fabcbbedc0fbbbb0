use jiff::Timestamp;
use serde_json::{Value, json};
use uuid::Uuid;

use super::helpers::{assert_fields, get_house, send_house_edit};
use crate::support::{Tenant, spawn_app};

fn get_checklist_updated_at(house: &Value) -> Timestamp {
    serde_json::from_value(house["checklistUpdatedAt"].clone()).unwrap()
}

async fn save_areas(tenant: &Tenant, areas: &Value) -> Value {
    let response = send_house_edit(tenant, json!({ "areas": areas })).await;
    response.expect_success()
}

#[tokio::test]
async fn renamed_and_reordered_areas_keep_their_ids() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let mut areas = tenant.house.request["areas"].clone();
    areas[0]["name"] = json!("Galley");
    areas[0]["items"].as_array_mut().unwrap().reverse();
    areas.as_array_mut().unwrap().reverse();

    let house = save_areas(&tenant, &areas).await;

    assert_eq!(house["areas"], areas);
}

#[tokio::test]
async fn item_can_move_to_another_area() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let mut areas = tenant.house.request["areas"].clone();
    areas[1]["items"] = std::mem::replace(&mut areas[0]["items"], json!([]));

    let house = save_areas(&tenant, &areas).await;

    assert_eq!(house["areas"], areas);
}

#[tokio::test]
async fn omitted_area_leaves_the_checklist() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let areas = json!([tenant.house.request["areas"][1]]);

    let house = save_areas(&tenant, &areas).await;

    assert_eq!(house["areas"], areas);
}

#[tokio::test]
async fn omitted_area_can_be_added_again() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    save_areas(&tenant, &json!([])).await;

    let house = save_areas(&tenant, &tenant.house.request["areas"]).await;

    assert_eq!(house["areas"], tenant.house.request["areas"]);
}

#[tokio::test]
async fn checklist_edit_advances_checklist_updated_at_on_a_frozen_clock() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let previous = get_house(&tenant).await;

    let house = save_areas(&tenant, &json!([])).await;

    assert!(get_checklist_updated_at(&house) > get_checklist_updated_at(&previous));
}

#[tokio::test]
async fn edit_of_another_field_keeps_checklist_updated_at() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let previous = get_house(&tenant).await;
    app.clock.set_time("2031-03-02T12:00:00Z");

    let response = send_house_edit(&tenant, json!({ "name": "Dune House" })).await;

    let house = response.expect_success();
    assert_eq!(house["checklistUpdatedAt"], previous["checklistUpdatedAt"]);
}

#[tokio::test]
async fn duplicate_area_id_returns_422() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let area = &tenant.house.request["areas"][0];

    let response = send_house_edit(&tenant, json!({ "areas": [area, area] })).await;

    response.assert_error(422, "validation_failed");
}

#[tokio::test]
async fn area_id_of_another_house_returns_409() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_tenant = app.create_tenant().await;
    let area = json!({ "id": tenant.house.request["areas"][0]["id"], "name": "Hall", "items": [] });

    let response = send_house_edit(&other_tenant, json!({ "areas": [area] })).await;

    response.assert_error(409, "id_conflict");
    assert_fields(&get_house(&tenant).await, tenant.house.request);
}

#[tokio::test]
async fn item_id_of_another_house_returns_409() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_tenant = app.create_tenant().await;
    let items = &tenant.house.request["areas"][0]["items"];
    let area = json!({ "id": Uuid::new_v4(), "name": "Hall", "items": items });

    let response = send_house_edit(&other_tenant, json!({ "areas": [area] })).await;

    response.assert_error(409, "id_conflict");
    assert_fields(&get_house(&tenant).await, tenant.house.request);
}
