use serde_json::{Value, json};

use super::fixture::map_field;
use crate::{
    reports::CleaningFixture,
    support::{get_id, merge_fields},
};

/// Returns the fixture, its reminder and the reminder's path.
async fn create_house_with_reminder() -> (CleaningFixture, Value, String) {
    let fixture = CleaningFixture::create().await;
    let reminder = fixture.send_reminder(json!({})).await.expect_success();
    let path = format!("/reminders/{}", get_id(&reminder));
    (fixture, reminder, path)
}

async fn list_reminders(fixture: &CleaningFixture) -> Vec<Value> {
    fixture
        .list_as_owner(&fixture.build_house_path("/reminders"))
        .await
}

#[tokio::test]
async fn cleaning_shows_the_reminders_oldest_first() {
    let (fixture, ..) = create_house_with_reminder().await;

    fixture
        .send_reminder(json!({ "text": " Feed the fish " }))
        .await
        .expect_success();

    let detail = fixture.get_cleaner_detail().await;
    assert_eq!(
        map_field(&detail["reminders"], "text"),
        json!(["Lock up", "Feed the fish"])
    );
}

#[tokio::test]
async fn paused_reminder_is_listed_but_not_shown_on_the_cleaning() {
    let (fixture, reminder, path) = create_house_with_reminder().await;
    let paused_reminder = merge_fields(reminder, json!({ "active": false }));

    fixture
        .tenant
        .owner
        .api
        .put(&path, &paused_reminder)
        .await
        .expect_success();

    assert_eq!(list_reminders(&fixture).await, [paused_reminder]);
    assert_eq!(fixture.get_cleaner_detail().await["reminders"], json!([]));
}

#[tokio::test]
async fn finished_cleaning_keeps_a_deleted_reminder() {
    let (fixture, _, path) = create_house_with_reminder().await;
    fixture.finish_with_uploads().await;

    fixture
        .tenant
        .owner
        .api
        .delete(&path)
        .await
        .expect_success();

    let detail = fixture.get_owner_detail().await;
    assert_eq!(map_field(&detail["reminders"], "text"), json!(["Lock up"]));
}

#[tokio::test]
async fn replayed_creation_does_not_restore_a_deleted_reminder() {
    let (fixture, reminder, path) = create_house_with_reminder().await;
    fixture
        .tenant
        .owner
        .api
        .delete(&path)
        .await
        .expect_success();

    fixture.send_reminder(reminder).await.expect_success();

    assert!(list_reminders(&fixture).await.is_empty());
}

#[tokio::test]
async fn replayed_deletion_succeeds() {
    let (fixture, _, path) = create_house_with_reminder().await;
    fixture
        .tenant
        .owner
        .api
        .delete(&path)
        .await
        .expect_success();

    let response = fixture.tenant.owner.api.delete(&path).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn text_has_1_to_4000_characters() {
    let fixture = CleaningFixture::create().await;

    for (length, expected_status) in [(0, 422), (1, 200), (4000, 200), (4001, 422)] {
        let response = fixture
            .send_reminder(json!({ "text": "ã".repeat(length) }))
            .await;

        assert_eq!(response.status, expected_status, "length {length}");
    }
}

#[tokio::test]
async fn id_of_another_tenants_reminder_returns_409() {
    let (mut fixture, reminder, _) = create_house_with_reminder().await;
    fixture.tenant = fixture.app.create_tenant().await;

    let response = fixture.send_reminder(reminder).await;

    response.assert_error(409, "id_conflict");
}

#[tokio::test]
async fn reminders_return_404_to_another_owner() {
    let (fixture, reminder, path) = create_house_with_reminder().await;
    let list_path = fixture.build_house_path("/reminders");
    let api = fixture.app.create_owner().await.api;

    api.get(&list_path).await.assert_error(404, "not_found");
    api.post(&list_path, &reminder)
        .await
        .assert_error(404, "not_found");
    api.put(&path, &reminder)
        .await
        .assert_error(404, "not_found");
    api.delete(&path).await.assert_error(404, "not_found");
}
