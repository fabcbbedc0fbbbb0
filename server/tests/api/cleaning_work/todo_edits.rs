use serde_json::{Value, json};

use super::fixture::map_field;
use crate::{
    reports::CleaningFixture,
    support::{get_id, merge_fields},
};

fn build_todo_path(todo: &Value) -> String {
    format!("/todos/{}", get_id(todo))
}

async fn update_todo(fixture: &CleaningFixture, todo: &Value, overrides: Value) -> Value {
    let request = merge_fields(todo.clone(), overrides);
    fixture
        .tenant
        .owner
        .api
        .put(&build_todo_path(todo), &request)
        .await
        .expect_success()
}

async fn delete_todo(fixture: &CleaningFixture, todo: &Value) {
    fixture
        .tenant
        .owner
        .api
        .delete(&build_todo_path(todo))
        .await
        .expect_success();
}

async fn list_cleaning_todo_texts(fixture: &CleaningFixture) -> Value {
    map_field(&fixture.get_cleaner_detail().await["todos"], "text")
}

#[tokio::test]
async fn replayed_creation_returns_the_same_todo() {
    let fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;

    let response = fixture.send_todo(todo.clone()).await;

    assert_eq!(response.expect_success(), todo);
    assert_eq!(
        fixture
            .list_as_owner(&fixture.build_house_path("/todos"))
            .await,
        [todo]
    );
}

#[tokio::test]
async fn paused_todo_leaves_the_scheduled_cleanings() {
    let fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;

    update_todo(&fixture, &todo, json!({ "active": false })).await;

    assert!(fixture.list_planned_dates(&todo).await.is_empty());
}

#[tokio::test]
async fn resumed_todo_is_planned_again() {
    let fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;
    update_todo(&fixture, &todo, json!({ "active": false })).await;

    update_todo(&fixture, &todo, json!({ "active": true })).await;

    assert_eq!(fixture.list_planned_dates(&todo).await, ["2031-03-01"]);
}

#[tokio::test]
async fn completed_todo_reopens_with_a_later_date() {
    let fixture = CleaningFixture::create().await;
    fixture.create_cleanings(&["2031-03-09"]).await;
    let todo = fixture.create_due_todo().await;
    fixture.send_todo_tick(&todo, true).await.expect_success();
    let recurrence = json!({ "type": "once", "date": "2031-03-08" });

    let updated_todo = update_todo(&fixture, &todo, json!({ "recurrence": recurrence })).await;

    assert_eq!(updated_todo["completed"], false);
    assert_eq!(updated_todo["nextDate"], "2031-03-09");
}

#[tokio::test]
async fn deletion_removes_the_todo_and_can_be_replayed() {
    let fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;

    delete_todo(&fixture, &todo).await;
    delete_todo(&fixture, &todo).await;

    assert!(
        fixture
            .list_as_owner(&fixture.build_house_path("/todos"))
            .await
            .is_empty()
    );
    assert!(fixture.list_planned_dates(&todo).await.is_empty());
}

#[tokio::test]
async fn todos_of_a_cleaning_are_frozen_at_its_start() {
    let fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;
    fixture.set_tick(true).await;

    delete_todo(&fixture, &todo).await;
    fixture
        .send_todo(json!({ "text": "Oil the gate" }))
        .await
        .expect_success();

    assert_eq!(
        list_cleaning_todo_texts(&fixture).await,
        json!(["Wash the rug"])
    );
}

#[tokio::test]
async fn finished_cleaning_keeps_the_text_of_an_edited_todo() {
    let fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;
    fixture.finish_with_uploads().await;

    update_todo(&fixture, &todo, json!({ "text": "Replace the rug" })).await;

    assert_eq!(
        list_cleaning_todo_texts(&fixture).await,
        json!(["Wash the rug"])
    );
}

#[tokio::test]
async fn todo_tick_starts_the_cleaning() {
    let fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;

    fixture.send_todo_tick(&todo, true).await.expect_success();

    assert_eq!(fixture.get_owner_detail().await["status"], "in_progress");
}

#[tokio::test]
async fn tick_for_a_deleted_todo_creates_its_instance() {
    let fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;
    delete_todo(&fixture, &todo).await;

    fixture.send_todo_tick(&todo, true).await.expect_success();

    let expected = json!([{ "id": todo["id"], "text": "Wash the rug", "done": true }]);
    assert_eq!(fixture.get_owner_detail().await["todos"], expected);
}

#[tokio::test]
async fn tick_for_another_tenants_todo_returns_404() {
    let mut fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;
    fixture.tenant = fixture.app.create_tenant().await;
    fixture.cleaning_id = fixture.tenant.create_cleaning("2031-03-01").await;

    let response = fixture.send_todo_tick(&todo, true).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn text_has_1_to_4000_characters() {
    let fixture = CleaningFixture::create().await;

    for (length, expected_status) in [(0, 422), (1, 200), (4000, 200), (4001, 422)] {
        let response = fixture
            .send_todo(json!({ "text": "ã".repeat(length) }))
            .await;

        assert_eq!(response.status, expected_status, "length {length}");
    }
}

#[tokio::test]
async fn id_of_another_tenants_todo_returns_409() {
    let mut fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;
    fixture.tenant = fixture.app.create_tenant().await;

    let response = fixture.send_todo(todo).await;

    response.assert_error(409, "id_conflict");
}

#[tokio::test]
async fn todos_return_404_to_another_owner() {
    let fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;
    let (list_path, path) = (fixture.build_house_path("/todos"), build_todo_path(&todo));
    let api = fixture.app.create_owner().await.api;

    api.get(&list_path).await.assert_error(404, "not_found");
    api.post(&list_path, &todo)
        .await
        .assert_error(404, "not_found");
    api.put(&path, &todo).await.assert_error(404, "not_found");
    api.delete(&path).await.assert_error(404, "not_found");
}
