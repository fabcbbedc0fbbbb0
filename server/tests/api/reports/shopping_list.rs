use serde_json::json;
use uuid::Uuid;

use super::fixture::CleaningFixture;
use crate::{
    messages::spawn_app_with_fake_translator,
    support::{ApiResponse, TestOwner, build_house_request, collect_field, get_id, merge_fields},
};

async fn add_item(owner: &TestOwner, house_id: Uuid, item: &str) -> ApiResponse {
    let path = format!("/houses/{house_id}/supply-flags");
    owner
        .api
        .post(&path, &json!({ "id": Uuid::new_v4(), "item": item }))
        .await
}

#[tokio::test]
async fn list_is_sorted_by_house_name_then_age() {
    let fixture = CleaningFixture::create().await;
    let owner = &fixture.tenant.owner;
    let request = merge_fields(build_house_request(None), json!({ "name": "dune house" }));
    let other_house = owner.create_house(request).await;
    fixture.flag_item("Sponges").await;
    fixture.flag_item("Coffee").await;
    add_item(owner, other_house.id, "coffee")
        .await
        .expect_success();

    let flags = fixture.list_as_owner("/supply-flags").await;

    assert_eq!(
        collect_field(&flags, "item"),
        json!(["coffee", "Sponges", "Coffee"])
    );
}

#[tokio::test]
async fn repeated_addition_returns_the_same_flag() {
    let fixture = CleaningFixture::create().await;
    let api = &fixture.tenant.owner.api;
    let path = format!("/houses/{}/supply-flags", fixture.tenant.house.id);
    let request = json!({ "id": Uuid::new_v4(), "item": "Coffee" });
    let expected = api.post(&path, &request).await.expect_success();

    let flag = api.post(&path, &request).await.expect_success();

    assert_eq!(flag, expected);
    assert_eq!(fixture.list_as_owner("/supply-flags").await, [expected]);
}

#[tokio::test]
async fn adding_a_needed_item_returns_its_open_flag() {
    let fixture = CleaningFixture::create().await;
    let flag_id = fixture.flag_item("Coffee").await;

    let response = add_item(&fixture.tenant.owner, fixture.tenant.house.id, "coffee").await;

    assert_eq!(get_id(&response.expect_success()), flag_id);
}

#[tokio::test]
async fn bought_item_is_listed_for_seven_days() {
    let fixture = CleaningFixture::create().await;
    let flag_id = fixture.flag_item("Coffee").await;
    fixture.app.clock.set_time("2031-03-10T12:00:00Z");
    fixture
        .set_flag_state(flag_id, "bought")
        .await
        .expect_success();

    for (now, expected_count) in [("2031-03-17T12:00:00Z", 1), ("2031-03-17T12:00:01Z", 0)] {
        fixture.app.clock.set_time(now);

        assert_eq!(
            fixture.list_as_owner("/supply-flags").await.len(),
            expected_count,
            "{now}"
        );
    }
}

#[tokio::test]
async fn undo_replaces_a_flag_opened_in_the_meantime() {
    let fixture = CleaningFixture::create().await;
    let flag_id = fixture.flag_item("Coffee").await;
    fixture
        .set_flag_state(flag_id, "bought")
        .await
        .expect_success();
    fixture.flag_item("coffee").await;

    let flag = fixture
        .set_flag_state(flag_id, "needed")
        .await
        .expect_success();

    assert_eq!(flag["state"], "needed");
    assert_eq!(fixture.list_as_owner("/supply-flags").await, [flag]);
}

#[tokio::test]
async fn repeated_undo_keeps_the_flag_open() {
    let fixture = CleaningFixture::create().await;
    let flag_id = fixture.flag_item("Coffee").await;

    for state in ["bought", "needed", "needed"] {
        fixture
            .set_flag_state(flag_id, state)
            .await
            .expect_success();
    }

    let flags = fixture.list_as_owner("/supply-flags").await;
    assert_eq!(collect_field(&flags, "state"), json!(["needed"]));
}

#[tokio::test]
async fn deletion_is_idempotent() {
    let fixture = CleaningFixture::create().await;
    let path = format!("/supply-flags/{}", fixture.flag_item("Coffee").await);
    fixture
        .tenant
        .owner
        .api
        .delete(&path)
        .await
        .expect_success();

    let response = fixture.tenant.owner.api.delete(&path).await;

    assert_eq!(response.status, 204);
    assert!(fixture.list_as_owner("/supply-flags").await.is_empty());
}

#[tokio::test]
async fn items_of_a_deleted_house_are_not_listed() {
    let fixture = CleaningFixture::create().await;
    fixture.flag_item("Coffee").await;

    fixture.delete_house().await;

    assert!(fixture.list_as_owner("/supply-flags").await.is_empty());
}

#[tokio::test]
async fn only_the_cleaners_free_text_is_translated() {
    let fixture = CleaningFixture::create_in(spawn_app_with_fake_translator().await).await;
    fixture
        .update_house(json!({ "supplyItems": ["Firewood"] }))
        .await;
    fixture.flag_item("Firewood").await;
    fixture.flag_item("Rodo").await;

    let translations = fixture
        .get_translations(&fixture.tenant.owner.api, "/supply-flags")
        .await;

    assert_eq!(translations, json!({ "Rodo": "[en] Rodo" }));
}

#[tokio::test]
async fn another_owner_cannot_change_the_list() {
    let fixture = CleaningFixture::create().await;
    let path = format!("/supply-flags/{}", fixture.flag_item("Coffee").await);
    let expected = fixture.list_as_owner("/supply-flags").await;
    let other_owner = fixture.app.create_owner().await;

    let responses = [
        add_item(&other_owner, fixture.tenant.house.id, "Sponges").await,
        other_owner
            .api
            .patch(&path, &json!({ "state": "bought" }))
            .await,
        other_owner.api.delete(&path).await,
    ];

    for response in responses {
        response.assert_error(404, "not_found");
    }
    assert_eq!(fixture.list_as_owner("/supply-flags").await, expected);
}
