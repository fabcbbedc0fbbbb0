use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::{CleaningFixture, finish_without_uploads};
use crate::{
    cleaning_work::upload_photo,
    support::{collect_field, get_id},
};

impl CleaningFixture {
    async fn upload_area_photo(&self, cleaning_id: Uuid, area_name: &str, phase: &str) -> Uuid {
        let fields = json!({ "phase": phase, "areaId": self.get_area_id(area_name) });
        get_id(&upload_photo(&self.tenant.cleaner.api, cleaning_id, fields).await)
    }

    /// Returns the ids of the cleaning and of its after photo of the bedroom.
    async fn create_photographed_cleaning(&self, date: &str) -> (Uuid, Uuid) {
        let cleaning_id = self.tenant.create_cleaning(date).await;
        self.upload_area_photo(cleaning_id, "Kitchen", "after")
            .await;
        let photo_id = self
            .upload_area_photo(cleaning_id, "Bedroom", "after")
            .await;
        let path = format!("/cleanings/{cleaning_id}/finish");
        let request = json!({ "finishedAt": format!("{date}T18:00:00Z"), "photos": [] });
        self.tenant
            .cleaner
            .api
            .post(&path, &request)
            .await
            .expect_success();
        (cleaning_id, photo_id)
    }

    /// Returns the ids of the report and of its stored evidence photo.
    async fn create_photographed_report(&self, area_name: Option<&str>) -> (Uuid, Uuid) {
        let photo_id = Uuid::new_v4();
        let area_id = area_name.map(|name| self.get_area_id(name));
        let report_id = self
            .create_report(json!({ "areaId": area_id, "photoIds": [photo_id] }))
            .await;
        let fields = json!({ "id": photo_id, "phase": "evidence", "reportId": report_id });
        upload_photo(&self.tenant.cleaner.api, self.cleaning_id, fields).await;
        (report_id, photo_id)
    }
}

fn collect_ids(photos: &Value) -> Value {
    collect_field(photos.as_array().unwrap(), "id")
}

#[tokio::test]
async fn before_side_preselects_the_areas_previous_after_photos() {
    let fixture = CleaningFixture::create().await;
    let (previous_id, cleaned_id) = fixture.create_photographed_cleaning("2031-02-24").await;
    let arrival_id = fixture
        .upload_area_photo(previous_id, "Bedroom", "before")
        .await;
    let (report_id, evidence_id) = fixture.create_photographed_report(Some("Bedroom")).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(
        collect_ids(&kit["beforePhotos"]),
        json!([cleaned_id, arrival_id])
    );
    assert_eq!(kit["preselectedPhotoIds"], json!([evidence_id, cleaned_id]));
    assert_eq!(kit["previousFinishedAt"], "2031-02-24T18:00:00Z");
}

#[tokio::test]
async fn after_side_preselects_the_evidence_and_the_areas_arrival_photos() {
    let fixture = CleaningFixture::create().await;
    let cleaning_id = fixture.cleaning_id;
    let cleaned_id = fixture
        .upload_area_photo(cleaning_id, "Bedroom", "after")
        .await;
    let arrival_id = fixture
        .upload_area_photo(cleaning_id, "Bedroom", "before")
        .await;
    fixture
        .upload_area_photo(cleaning_id, "Kitchen", "before")
        .await;
    let (report_id, evidence_id) = fixture.create_photographed_report(Some("Bedroom")).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(
        collect_ids(&kit["afterPhotos"]),
        json!([evidence_id, arrival_id, cleaned_id])
    );
    assert_eq!(kit["preselectedPhotoIds"], json!([evidence_id, arrival_id]));
}

#[tokio::test]
async fn before_side_is_empty_without_an_earlier_cleaning() {
    let fixture = CleaningFixture::create().await;
    let (report_id, _) = fixture.create_photographed_report(Some("Bedroom")).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(kit["beforePhotos"], json!([]));
    assert_eq!(kit.get("previousFinishedAt"), Some(&Value::Null));
}

#[tokio::test]
async fn before_side_uses_the_last_cleaning_that_precedes_the_reports() {
    let fixture = CleaningFixture::create().await;
    let (_, expected_id) = fixture.create_photographed_cleaning("2031-02-24").await;
    fixture.create_photographed_cleaning("2031-02-10").await;
    fixture.create_photographed_cleaning("2031-03-05").await;
    let (report_id, _) = fixture.create_photographed_report(Some("Bedroom")).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(collect_ids(&kit["beforePhotos"]), json!([expected_id]));
}

#[tokio::test]
async fn cancelled_cleaning_in_between_is_skipped() {
    let fixture = CleaningFixture::create().await;
    let (_, expected_id) = fixture.create_photographed_cleaning("2031-02-20").await;
    let cancelled_id = fixture.tenant.create_cleaning("2031-02-24").await;
    fixture
        .upload_area_photo(cancelled_id, "Bedroom", "after")
        .await;
    fixture.tenant.cancel_cleaning(cancelled_id).await;
    let (report_id, _) = fixture.create_photographed_report(Some("Bedroom")).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(collect_ids(&kit["beforePhotos"]), json!([expected_id]));
}

#[tokio::test]
async fn renamed_area_keeps_its_earlier_photos() {
    let fixture = CleaningFixture::create().await;
    let (_, expected_id) = fixture.create_photographed_cleaning("2031-02-24").await;
    let mut areas = fixture.tenant.house.request["areas"].clone();
    areas[1]["name"] = json!("Main suite");
    fixture.update_house(json!({ "areas": areas })).await;
    let report_id = fixture
        .create_report(json!({ "areaId": areas[1]["id"] }))
        .await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(kit["report"]["area"], "Main suite");
    assert_eq!(collect_ids(&kit["beforePhotos"]), json!([expected_id]));
}

#[tokio::test]
async fn photos_still_uploading_are_counted_and_not_offered() {
    let fixture = CleaningFixture::create().await;
    let previous_id = fixture.tenant.create_cleaning("2031-02-24").await;
    finish_without_uploads(&fixture.tenant, previous_id, "2031-02-24T18:00:00Z").await;
    let report_id = fixture
        .create_report(json!({ "areaId": fixture.get_area_id("Bedroom") }))
        .await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(kit["pendingPhotoCount"], 2);
    for name in ["beforePhotos", "afterPhotos", "preselectedPhotoIds"] {
        assert_eq!(kit[name], json!([]), "{name}");
    }
}

#[tokio::test]
async fn report_without_an_area_offers_every_area_and_preselects_only_its_evidence() {
    let fixture = CleaningFixture::create().await;
    fixture.create_photographed_cleaning("2031-02-24").await;
    let (report_id, evidence_id) = fixture.create_photographed_report(None).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(kit["beforePhotos"].as_array().unwrap().len(), 2);
    assert_eq!(kit["preselectedPhotoIds"], json!([evidence_id]));
}

#[tokio::test]
async fn receipts_and_evidence_of_other_reports_are_excluded() {
    let fixture = CleaningFixture::create().await;
    let receipt = json!({ "phase": "receipt", "purchaseId": Uuid::new_v4() });
    upload_photo(&fixture.tenant.cleaner.api, fixture.cleaning_id, receipt).await;
    fixture.create_photographed_report(None).await;
    let (report_id, evidence_id) = fixture.create_photographed_report(None).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(collect_ids(&kit["afterPhotos"]), json!([evidence_id]));
}

#[tokio::test]
async fn photo_has_its_capture_time_upload_time_and_checksum() {
    let fixture = CleaningFixture::create().await;
    let (report_id, _) = fixture.create_photographed_report(Some("Bedroom")).await;

    let kit = fixture.get_claim_kit(report_id).await;

    for name in ["takenAt", "uploadedAt", "sha256"] {
        assert!(kit["afterPhotos"][0][name].is_string(), "{name}");
    }
}
