use serde_json::{Value, json};
use uuid::Uuid;

use super::helpers::send_new_house;
use crate::support::spawn_app;

/// `build_fields` returns the house fields that have the given size.
async fn assert_limit(limit: usize, build_fields: impl Fn(usize) -> Value) {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let at_limit = send_new_house(&owner.api, build_fields(limit)).await;
    let past_limit = send_new_house(&owner.api, build_fields(limit + 1)).await;

    at_limit.expect_success();
    past_limit.assert_error(422, "validation_failed");
    let message = past_limit.body["message"].as_str().unwrap();
    assert!(message.contains(&format!("max {limit}")), "{message}");
}

fn build_area(name: &str, item_texts: &[&str]) -> Value {
    let build_item = |text| json!({ "id": Uuid::new_v4(), "text": text });
    let items: Vec<_> = item_texts.iter().map(build_item).collect();
    json!({ "id": Uuid::new_v4(), "name": name, "items": items })
}

#[tokio::test]
async fn name_is_limited_to_60_characters() {
    assert_limit(60, |length| json!({ "name": "é".repeat(length) })).await;
}

#[tokio::test]
async fn address_is_limited_to_200_characters() {
    assert_limit(200, |length| json!({ "address": "a".repeat(length) })).await;
}

#[tokio::test]
async fn entry_notes_are_limited_to_4000_characters() {
    assert_limit(4_000, |length| json!({ "entryNotes": "a".repeat(length) })).await;
}

#[tokio::test]
async fn fee_is_limited_to_one_million() {
    assert_limit(100_000_000, |cents| json!({ "feeCents": cents })).await;
}

#[tokio::test]
async fn supply_list_is_limited_to_100_items() {
    assert_limit(100, |count| json!({ "supplyItems": vec!["Soap"; count] })).await;
}

#[tokio::test]
async fn supply_item_is_limited_to_60_characters() {
    assert_limit(60, |length| json!({ "supplyItems": ["a".repeat(length)] })).await;
}

#[tokio::test]
async fn checklist_is_limited_to_50_areas() {
    let build_fields = |count| {
        let areas: Vec<_> = (0..count).map(|_| build_area("Room", &[])).collect();
        json!({ "areas": areas })
    };

    assert_limit(50, build_fields).await;
}

#[tokio::test]
async fn checklist_is_limited_to_500_items_across_areas() {
    let build_fields = |count: usize| {
        let kitchen = build_area("Kitchen", &vec!["Wipe"; count - 1]);
        json!({ "areas": [kitchen, build_area("Hall", &["Mop"])] })
    };

    assert_limit(500, build_fields).await;
}

#[tokio::test]
async fn area_name_is_limited_to_60_characters() {
    let build_fields = |length| json!({ "areas": [build_area(&"a".repeat(length), &[])] });

    assert_limit(60, build_fields).await;
}

#[tokio::test]
async fn checklist_item_is_limited_to_200_characters() {
    let build_fields = |length| json!({ "areas": [build_area("Hall", &[&"a".repeat(length)])] });

    assert_limit(200, build_fields).await;
}

#[tokio::test]
async fn too_many_areas_with_invalid_names_return_422() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let areas: Vec<_> = (0..51).map(|_| build_area("", &[])).collect();

    let response = send_new_house(&owner.api, json!({ "areas": areas })).await;

    response.assert_error(422, "validation_failed");
}

#[tokio::test]
async fn only_one_of_two_concurrent_requests_creates_the_500th_house() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let send_request = || send_new_house(&owner.api, json!({ "areas": [] }));
    for _ in 0..499 {
        send_request().await.expect_success();
    }

    let mut responses: [_; 2] = tokio::join!(send_request(), send_request()).into();

    responses.sort_by_key(|response| response.status);
    assert_eq!(responses[0].status, 200);
    responses[1].assert_error(422, "house_limit_reached");
}
