use serde_json::{Value, json};
use uuid::Uuid;

use super::helpers::{assert_fields, create_unassigned_cleaning, get_cleaning, get_house};
use crate::support::{list_field_values, spawn_app};

fn build_cleaner_request(display_name: &str, house_ids: &[Uuid]) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "displayName": display_name,
        "language": "en",
        "houseIds": house_ids,
    })
}

#[tokio::test]
async fn cleaners_are_listed_by_name() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    for name in ["Marta", "bia", "Ana"] {
        let request = build_cleaner_request(name, &[]);
        owner.api.post("/cleaners", &request).await.expect_success();
    }

    let cleaners = owner.api.list_items("/cleaners").await;

    let names = list_field_values(&cleaners, "displayName");
    assert_eq!(names, ["Ana", "bia", "Marta"]);
}

#[tokio::test]
async fn cleaner_requires_a_language() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let request = json!({ "id": Uuid::new_v4(), "displayName": "Marta" });

    let response = owner.api.post("/cleaners", &request).await;

    response.assert_error(422, "validation_failed");
}

#[tokio::test]
async fn display_name_has_1_to_60_characters() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    for (length, expected_status) in [(0, 422), (1, 200), (60, 200), (61, 422)] {
        let request = build_cleaner_request(&"a".repeat(length), &[]);
        let response = owner.api.post("/cleaners", &request).await;

        assert_eq!(response.status, expected_status, "length {length}");
    }
}

#[tokio::test]
async fn repeated_id_returns_the_existing_cleaner() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let request = build_cleaner_request("Marta", &[]);
    let expected = owner.api.post("/cleaners", &request).await.expect_success();

    let cleaner = owner.api.post("/cleaners", &request).await.expect_success();

    assert_eq!(cleaner, expected);
}

#[tokio::test]
async fn cleaner_id_of_another_owner_returns_409() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let other_owner = app.create_owner().await;
    let request = build_cleaner_request("Marta", &[]);
    owner.api.post("/cleaners", &request).await.expect_success();

    let response = other_owner.api.post("/cleaners", &request).await;

    response.assert_error(409, "id_conflict");
}

#[tokio::test]
async fn new_cleaner_takes_the_listed_houses_and_their_unassigned_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = create_unassigned_cleaning(&tenant, "2031-03-06").await;
    let request = build_cleaner_request("Marta", &[tenant.house.id]);

    let response = tenant.owner.api.post("/cleaners", &request).await;

    let cleaner = response.expect_success();
    assert_eq!(get_house(&tenant).await["defaultCleanerId"], cleaner["id"]);
    assert_eq!(get_cleaning(&tenant, id).await["cleanerId"], cleaner["id"]);
}

#[tokio::test]
async fn house_of_another_owner_returns_404_and_creates_no_cleaner() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_owner = app.create_owner().await;
    let request = build_cleaner_request("Marta", &[tenant.house.id]);

    let response = other_owner.api.post("/cleaners", &request).await;

    response.assert_error(404, "not_found");
    assert!(other_owner.api.list_items("/cleaners").await.is_empty());
}

#[tokio::test]
async fn edit_changes_only_the_given_field() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let path = format!("/cleaners/{}", tenant.cleaner.id);
    let request = json!({ "displayName": " Ana Lima " });

    let response = tenant.owner.api.patch(&path, &request).await;

    let expected = json!({ "displayName": "Ana Lima", "language": "pt-BR" });
    assert_fields(&response.expect_success(), expected);
}

#[tokio::test]
async fn cleaner_reads_her_own_profile() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    let cleaner = tenant.cleaner.api.get("/cleaner").await.expect_success();

    let expected = json!({ "id": tenant.cleaner.id, "ownerName": "Olivia Hart" });
    assert_fields(&cleaner, expected);
}

#[tokio::test]
async fn cleaner_changes_her_language_but_not_her_name() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let request = json!({ "language": "en", "displayName": "Marta" });

    let response = tenant.cleaner.api.patch("/cleaner", &request).await;

    let expected = json!({ "language": "en", "displayName": "Ana Souza" });
    assert_fields(&response.expect_success(), expected);
}
