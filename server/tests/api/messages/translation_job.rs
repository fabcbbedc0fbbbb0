use std::sync::Arc;

use jiff::SignedDuration;
use serde_json::{Value, json};
use virada_server::{
    domain::{language::Language, limits::MAX_TEXT_LENGTH},
    jobs::translations::translate_pending_texts,
    services::translations::load_translations,
};

use super::{FakeTranslator, spawn_app_with_fake_translator};
use crate::support::{TestApp, TestOwner};

/// The translation map of a Portuguese reader for the owner's English `texts`.
async fn read_texts(app: &TestApp, owner: &TestOwner, texts: &[&str]) -> Value {
    let texts: Vec<_> = texts
        .iter()
        .map(|&text| (text, Language::English))
        .collect();
    json!(
        load_translations(&app.state, owner.id, Language::Portuguese, &texts)
            .await
            .unwrap()
    )
}

async fn run_job_after(app: &TestApp, delay_seconds: i64) {
    app.clock
        .advance_time(SignedDuration::from_secs(delay_seconds));
    translate_pending_texts(&app.state).await.unwrap();
}

#[tokio::test]
async fn read_does_not_call_the_translator() {
    let translator = Arc::new(FakeTranslator::default());
    let app = translator.spawn_app().await;
    let owner = app.create_owner().await;

    let translations = read_texts(&app, &owner, &["Water the fern"]).await;

    assert_eq!(translations, json!({}));
    assert!(translator.list_requested_texts().is_empty());
}

#[tokio::test]
async fn repeated_text_is_translated_once() {
    let translator = Arc::new(FakeTranslator::default());
    let app = translator.spawn_app().await;
    let owner = app.create_owner().await;

    for _ in 0..2 {
        read_texts(&app, &owner, &["Water the fern", "Water the fern"]).await;
        run_job_after(&app, 3600).await;
    }

    assert_eq!(translator.list_requested_texts(), ["Water the fern"]);
}

#[tokio::test]
async fn concurrent_runs_translate_each_text_once() {
    let translator = Arc::new(FakeTranslator::default());
    let app = translator.spawn_app().await;
    let owner = app.create_owner().await;
    let texts: Vec<_> = (10..50)
        .map(|index| format!("Dust shelf {index}"))
        .collect();
    read_texts(
        &app,
        &owner,
        &texts.iter().map(String::as_str).collect::<Vec<_>>(),
    )
    .await;

    tokio::join!(run_job_after(&app, 0), run_job_after(&app, 0));

    let mut requested_texts = translator.list_requested_texts();
    requested_texts.sort();
    assert_eq!(requested_texts, texts);
}

#[tokio::test]
async fn text_larger_than_an_index_entry_is_translated() {
    let app = spawn_app_with_fake_translator().await;
    let owner = app.create_owner().await;
    let text: String = ('\u{4E00}'..).take(MAX_TEXT_LENGTH as usize).collect();
    read_texts(&app, &owner, &[&text]).await;

    run_job_after(&app, 0).await;

    let translations = read_texts(&app, &owner, &[&text]).await;
    assert_eq!(translations[&text], format!("[pt-BR] {text}"));
}

#[tokio::test]
async fn translation_is_not_shared_with_another_owner() {
    let app = spawn_app_with_fake_translator().await;
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    read_texts(&app, &owner, &["Water the fern"]).await;

    run_job_after(&app, 0).await;

    assert_eq!(
        read_texts(&app, &other_owner, &["Water the fern"]).await,
        json!({})
    );
}

#[tokio::test]
async fn failed_translation_is_completed_after_the_translator_recovers() {
    let translator = Arc::new(FakeTranslator::default());
    let app = translator.spawn_app().await;
    let owner = app.create_owner().await;
    read_texts(&app, &owner, &["Water the fern"]).await;
    translator.set_failing(true);
    run_job_after(&app, 0).await;

    translator.set_failing(false);
    run_job_after(&app, 60).await;

    assert_eq!(
        read_texts(&app, &owner, &["Water the fern"]).await,
        json!({ "Water the fern": "[pt-BR] Water the fern" })
    );
}

#[tokio::test]
async fn retry_delay_doubles_after_each_failure() {
    let translator = Arc::new(FakeTranslator::default());
    let app = translator.spawn_app().await;
    read_texts(&app, &app.create_owner().await, &["Water the fern"]).await;
    translator.set_failing(true);

    let mut attempt_counts = Vec::new();
    for delay_seconds in [0, 59, 1, 119, 1] {
        run_job_after(&app, delay_seconds).await;
        attempt_counts.push(translator.list_requested_texts().len());
    }

    assert_eq!(attempt_counts, [1, 1, 2, 2, 3]);
}
