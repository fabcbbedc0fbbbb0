use std::sync::Arc;

use serde_json::{Value, json};

use super::{
    FakeTranslator, build_message_request, build_thread_path, create_participants, remove_cleaner,
    send_message, spawn_app_with_fake_translator,
};
use crate::support::{START_TIME, collect_field, spawn_app};

#[tokio::test]
async fn owner_message_reaches_the_cleaner_with_its_translation() {
    let app = spawn_app_with_fake_translator().await;
    let (owner, cleaner) = create_participants(&app).await;

    let message = send_message(&owner.api, &cleaner, "Please check the drain").await;

    let expected = json!({
        "id": message["id"],
        "cleanerId": cleaner.id,
        "senderRole": "owner",
        "text": "Please check the drain",
        "lang": "en",
        "translatedText": "[pt-BR] Please check the drain",
        "translationStatus": "translated",
        "createdAt": START_TIME,
        "readAt": null,
    });
    assert_eq!(message, expected);
    assert_eq!(
        cleaner.api.list_items(&build_thread_path(&cleaner)).await,
        [expected]
    );
}

#[tokio::test]
async fn cleaner_message_is_translated_for_the_owner() {
    let app = spawn_app_with_fake_translator().await;
    let (_, cleaner) = create_participants(&app).await;

    let message = send_message(&cleaner.api, &cleaner, "O ralo está limpo").await;

    assert_eq!(message["lang"], "pt-BR");
    assert_eq!(message["translatedText"], "[en] O ralo está limpo");
}

#[tokio::test]
async fn shared_language_needs_no_translation() {
    let translator = Arc::new(FakeTranslator::default());
    let app = translator.spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    owner
        .api
        .patch("/owner", &json!({ "language": "pt-BR" }))
        .await
        .expect_success();

    let message = send_message(&owner.api, &cleaner, "Bom dia").await;

    assert_eq!(message["translationStatus"], "not_required");
    assert!(translator.list_requested_texts().is_empty());
}

#[tokio::test]
async fn original_is_delivered_without_a_translator() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;

    let message = send_message(&owner.api, &cleaner, "Good morning").await;

    assert_eq!(message["translationStatus"], "failed");
    assert_eq!(message["translatedText"], Value::Null);
    let notifications = cleaner.api.list_items("/notifications").await;
    assert_eq!(notifications[0]["payload"]["text"], "Good morning");
}

#[tokio::test]
async fn each_recipient_is_notified_in_their_own_language() {
    let app = spawn_app_with_fake_translator().await;
    let (owner, cleaner) = create_participants(&app).await;

    send_message(&owner.api, &cleaner, "Good morning").await;
    send_message(&cleaner.api, &cleaner, "Bom dia").await;

    for (recipient, sender_name, text) in [
        (&cleaner.api, "Olivia Hart", "[pt-BR] Good morning"),
        (&owner.api, "Ana Souza", "[en] Bom dia"),
    ] {
        let notifications = recipient.list_items("/notifications").await;
        assert_eq!(collect_field(&notifications, "event"), json!(["message"]));
        assert_eq!(
            notifications[0]["payload"],
            json!({ "cleanerId": cleaner.id, "actorName": sender_name, "text": text })
        );
    }
}

#[tokio::test]
async fn repeated_id_has_no_second_effect() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    let (path, request) = (build_thread_path(&cleaner), build_message_request("Hello"));

    let (first, second) = tokio::join!(
        owner.api.post(&path, &request),
        owner.api.post(&path, &request)
    );

    assert_eq!(first.expect_success(), second.expect_success());
    assert_eq!(cleaner.api.list_items(&path).await.len(), 1);
    assert_eq!(cleaner.api.list_items("/notifications").await.len(), 1);
}

#[tokio::test]
async fn text_is_trimmed_and_keeps_its_line_breaks() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;

    let message = send_message(&owner.api, &cleaner, " Towels\n<b>Sheets</b> 👍\n").await;

    assert_eq!(message["text"], "Towels\n<b>Sheets</b> 👍");
}

#[tokio::test]
async fn text_has_1_to_4000_characters() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;

    for (length, expected_status) in [(0, 422), (1, 200), (4000, 200), (4001, 422)] {
        let request = build_message_request(&format!(" {} ", "ã".repeat(length)));

        let response = owner.api.post(&build_thread_path(&cleaner), &request).await;

        assert_eq!(response.status, expected_status, "length {length}");
    }
}

#[tokio::test]
async fn message_to_a_removed_cleaner_returns_404() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    remove_cleaner(&owner, &cleaner).await;

    let response = owner
        .api
        .post(
            &build_thread_path(&cleaner),
            &build_message_request("Hello"),
        )
        .await;

    response.assert_error(404, "not_found");
}
