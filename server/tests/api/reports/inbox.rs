use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::{CleaningFixture, build_report_request};
use crate::{
    messages::spawn_app_with_fake_translator,
    support::{START_TIME, build_house_request, collect_field, get_id},
};

async fn update_report(fixture: &CleaningFixture, report_id: Uuid, changes: Value) -> Value {
    let path = format!("/reports/{report_id}");
    fixture
        .tenant
        .owner
        .api
        .patch(&path, &changes)
        .await
        .expect_success()
}

#[tokio::test]
async fn reports_are_paged_newest_first() {
    let fixture = CleaningFixture::create().await;
    let first_id = fixture.create_report(json!({})).await;
    let second_id = fixture.create_report(json!({})).await;
    let delayed_id = fixture
        .create_report(json!({ "occurredAt": "2031-02-28T12:00:00Z" }))
        .await;

    let report_ids = fixture.collect_paged_ids("/reports").await;

    assert_eq!(report_ids, [second_id, first_id, delayed_id]);
}

#[tokio::test]
async fn each_listed_report_has_only_its_own_photos() {
    let fixture = CleaningFixture::create().await;
    fixture.create_report(json!({})).await;
    fixture.create_report(json!({})).await;

    let reports = fixture.list_as_owner("/reports").await;

    assert_eq!(reports.len(), 2);
    for report in reports {
        let photos = report["photos"].as_array().unwrap();
        assert_eq!(collect_field(photos, "reportId"), json!([report["id"]]));
    }
}

#[tokio::test]
async fn reports_are_filtered_by_type() {
    let fixture = CleaningFixture::create().await;
    fixture.create_report(json!({ "type": "damage" })).await;
    let repair_id = fixture.create_report(json!({ "type": "repair" })).await;

    let reports = fixture.list_as_owner("/reports?type=repair").await;

    assert_eq!(collect_field(&reports, "id"), json!([repair_id]));
}

#[tokio::test]
async fn reports_are_filtered_by_house() {
    let fixture = CleaningFixture::create().await;
    fixture.create_report(json!({})).await;
    let other_house = fixture
        .tenant
        .owner
        .create_house(build_house_request(None))
        .await;

    for (house_id, expected_count) in [(fixture.tenant.house.id, 1), (other_house.id, 0)] {
        let reports = fixture
            .list_as_owner(&format!("/reports?houseId={house_id}"))
            .await;

        assert_eq!(reports.len(), expected_count);
    }
}

#[tokio::test]
async fn owner_acknowledges_resolves_and_reopens_a_report() {
    let fixture = CleaningFixture::create().await;
    let report_id = fixture.create_report(json!({})).await;

    for status in ["acknowledged", "resolved", "open"] {
        let report = update_report(&fixture, report_id, json!({ "status": status })).await;

        assert_eq!(report["status"], status);
    }
}

#[tokio::test]
async fn type_change_leaves_the_other_fields() {
    let fixture = CleaningFixture::create().await;
    let report_id = fixture.create_report(json!({ "type": "damage" })).await;
    let mut expected = update_report(&fixture, report_id, json!({ "status": "resolved" })).await;
    expected["type"] = json!("repair");

    let report = update_report(&fixture, report_id, json!({ "type": "repair" })).await;

    assert_eq!(report, expected);
}

#[tokio::test]
async fn replayed_report_keeps_the_owners_changes() {
    let fixture = CleaningFixture::create().await;
    let request = build_report_request(json!({}));
    fixture.send_report(&request).await.expect_success();
    update_report(&fixture, get_id(&request), json!({ "status": "resolved" })).await;

    let report = fixture.send_report(&request).await.expect_success();

    assert_eq!(report["status"], "resolved");
}

#[tokio::test]
async fn read_at_keeps_the_time_of_the_first_read() {
    let fixture = CleaningFixture::create().await;
    let report_id = fixture.create_report(json!({})).await;
    update_report(&fixture, report_id, json!({ "read": true })).await;
    fixture.app.clock.set_time("2031-03-02T12:00:00Z");

    let report = update_report(&fixture, report_id, json!({ "read": true })).await;

    assert_eq!(report["readAt"], START_TIME);
}

#[tokio::test]
async fn reading_a_report_marks_only_its_alert_read() {
    let fixture = CleaningFixture::create().await;
    let older_report_id = fixture.create_report(json!({})).await;
    fixture.create_report(json!({})).await;

    update_report(&fixture, older_report_id, json!({ "read": true })).await;

    let alerts = fixture.list_as_owner("/notifications").await;
    assert_eq!(collect_field(&alerts, "readAt"), json!([null, START_TIME]));
}

#[tokio::test]
async fn description_and_summary_are_translated_for_the_owner() {
    let fixture = CleaningFixture::create_in(spawn_app_with_fake_translator().await).await;
    let texts = json!({ "description": "Pia vazando", "summary": "A pia vaza." });
    let report_id = fixture.create_report(texts).await;
    let expected = json!({ "Pia vazando": "[en] Pia vazando", "A pia vaza.": "[en] A pia vaza." });

    for path in ["/reports".to_owned(), format!("/reports/{report_id}")] {
        let translations = fixture
            .get_translations(&fixture.tenant.owner.api, &path)
            .await;

        assert_eq!(translations, expected, "{path}");
    }
}

#[tokio::test]
async fn another_owner_cannot_read_a_report() {
    let fixture = CleaningFixture::create().await;
    let path = format!("/reports/{}", fixture.create_report(json!({})).await);
    let other_owner = fixture.app.create_owner().await;

    let response = other_owner.api.get(&path).await;

    response.assert_error(404, "not_found");
    assert!(other_owner.api.list_items("/reports").await.is_empty());
}

#[tokio::test]
async fn another_owner_cannot_change_a_report() {
    let fixture = CleaningFixture::create().await;
    let path = format!("/reports/{}", fixture.create_report(json!({})).await);
    let other_owner = fixture.app.create_owner().await;

    let response = other_owner
        .api
        .patch(&path, &json!({ "status": "resolved" }))
        .await;

    response.assert_error(404, "not_found");
    assert_eq!(fixture.get_as_owner(&path).await["status"], "open");
}
