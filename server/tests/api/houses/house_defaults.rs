use serde_json::json;
use virada_server::domain::{house_defaults::translate_default_text, language::Language};

use super::helpers::send_new_house;
use crate::support::{list_field_values, spawn_app};

#[test]
fn default_text_translates_in_both_directions() {
    let portuguese = translate_default_text("Toilet paper", Language::Portuguese);
    let english = translate_default_text("Tirar o lixo", Language::English);

    assert_eq!(portuguese.as_deref(), Some("Papel higiênico"));
    assert_eq!(english.as_deref(), Some("Take out the trash"));
}

#[test]
fn custom_text_has_no_default_translation() {
    assert_eq!(translate_default_text("Sauna", Language::Portuguese), None);
}

#[tokio::test]
async fn defaults_are_in_the_owners_language() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let request = json!({ "language": "pt-BR" });
    owner.api.patch("/owner", &request).await.expect_success();

    let defaults = owner.api.get("/house-defaults").await.expect_success();

    let area_names = list_field_values(defaults["areas"].as_array().unwrap(), "name");
    assert_eq!(
        area_names,
        ["Cozinha", "Banheiro", "Quarto", "Sala", "Área externa"]
    );
    assert_eq!(defaults["supplyItems"][0], "Papel higiênico");
}

#[tokio::test]
async fn every_default_key_has_a_text() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let defaults = owner.api.get("/house-defaults").await.expect_success();

    assert!(!defaults.to_string().contains("defaults."), "{defaults}");
}

#[tokio::test]
async fn house_without_supply_items_gets_the_default_list() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let defaults = owner.api.get("/house-defaults").await.expect_success();

    let house = send_new_house(&owner.api, json!({})).await.expect_success();

    assert_eq!(house["supplyItems"], defaults["supplyItems"]);
}
