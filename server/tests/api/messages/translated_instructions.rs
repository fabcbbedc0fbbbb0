use std::sync::Arc;

use serde_json::{Value, json};
use uuid::Uuid;
use virada_server::jobs::translations::translate_pending_texts;

use super::{EventStream, FakeTranslator, spawn_app_with_fake_translator};
use crate::support::{ApiClient, START_TIME, Tenant, TestApp, spawn_app};

async fn get_translations(reader: &ApiClient, cleaning_id: Uuid) -> Value {
    let cleaning = reader.get(&format!("/cleanings/{cleaning_id}")).await;
    cleaning.expect_success()["translations"].take()
}

/// The first read queues the cleaning's texts, and the job translates them.
async fn translate_cleaning(app: &TestApp, reader: &ApiClient, cleaning_id: Uuid) -> Value {
    get_translations(reader, cleaning_id).await;
    translate_pending_texts(&app.state).await.unwrap();
    get_translations(reader, cleaning_id).await
}

async fn update_house(tenant: &Tenant, edit_request: impl FnOnce(&mut Value)) {
    let mut request = tenant.house.request.clone();
    edit_request(&mut request);
    let path = format!("/houses/{}", tenant.house.id);
    tenant.owner.api.put(&path, &request).await.expect_success();
}

#[tokio::test]
async fn defaults_are_translated_without_a_translator() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let defaults = tenant
        .owner
        .api
        .get("/house-defaults")
        .await
        .expect_success();
    let default_item = defaults["areas"][0]["items"][0].as_str().unwrap();
    update_house(&tenant, |house| {
        house["areas"][0]["items"][0]["text"] = json!(default_item)
    })
    .await;
    let cleaning_id = tenant.create_cleaning("2031-03-02").await;

    let translations = get_translations(&tenant.cleaner.api, cleaning_id).await;

    assert_eq!(translations["Kitchen"], "Cozinha");
    assert_eq!(translations["Toilet paper"], "Papel higiênico");
    assert!(translations[default_item].is_string());
}

#[tokio::test]
async fn checklist_item_reaches_the_cleaner_in_her_language() {
    let app = spawn_app_with_fake_translator().await;
    let tenant = app.create_tenant().await;
    let cleaning_id = tenant.create_cleaning("2031-03-02").await;

    let translations = translate_cleaning(&app, &tenant.cleaner.api, cleaning_id).await;

    assert_eq!(translations["Fold the quilt"], "[pt-BR] Fold the quilt");
}

#[tokio::test]
async fn owner_gets_translations_of_only_the_texts_of_the_cleaner() {
    let app = spawn_app_with_fake_translator().await;
    let tenant = app.create_tenant().await;
    let cleaning_id = tenant.create_cleaning("2031-03-01").await;
    let path = format!("/cleanings/{cleaning_id}/notes");
    let request = json!({ "notes": "Tudo certo", "occurredAt": START_TIME });
    tenant
        .cleaner
        .api
        .put(&path, &request)
        .await
        .expect_success();

    let translations = translate_cleaning(&app, &tenant.owner.api, cleaning_id).await;

    assert_eq!(translations, json!({ "Tudo certo": "[en] Tudo certo" }));
}

#[tokio::test]
async fn translator_receives_neither_entry_notes_nor_defaults() {
    let translator = Arc::new(FakeTranslator::default());
    let app = translator.spawn_app().await;
    let tenant = app.create_tenant().await;
    update_house(&tenant, |house| {
        house["entryNotes"] = json!("Door code 4821")
    })
    .await;
    let cleaning_id = tenant.create_cleaning("2031-03-02").await;

    translate_cleaning(&app, &tenant.cleaner.api, cleaning_id).await;

    let mut requested_texts = translator.list_requested_texts();
    requested_texts.sort();
    assert_eq!(
        requested_texts,
        [
            "Descale the kettle",
            "Fold the quilt",
            "Oil the cutting board"
        ]
    );
}

#[tokio::test]
async fn completed_translation_sends_an_event() {
    let app = spawn_app_with_fake_translator().await;
    let tenant = app.create_tenant().await;
    let cleaning_id = tenant.create_cleaning("2031-03-02").await;
    let mut stream = EventStream::connect(&tenant.cleaner.api).await;
    get_translations(&tenant.cleaner.api, cleaning_id).await;
    stream.wait_for_resource("translations").await;

    translate_pending_texts(&app.state).await.unwrap();

    stream.wait_for_resource("translations").await;
}
