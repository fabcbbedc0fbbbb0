//! The cleaner's operations on the fixture's cleaning, and the state that they leave.

use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    finish_cleaning,
    helpers::{build_jpeg, send_upload},
};
use crate::{
    reports::CleaningFixture,
    support::{
        ApiResponse, START_TIME, collect_field, get_id, merge_fields,
        stored_data::list_stored_files,
    },
};

/// The value of `field_name` in each element of a JSON array.
pub fn map_field(records: &Value, field_name: &str) -> Value {
    collect_field(records.as_array().unwrap(), field_name)
}

impl CleaningFixture {
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/cleanings/{}{suffix}", self.cleaning_id)
    }

    /// The path of the tick of the Kitchen's first item.
    pub fn build_tick_path(&self) -> String {
        let item_id = get_id(&self.tenant.house.request["areas"][0]["items"][0]);
        self.build_path(&format!("/ticks/{item_id}"))
    }

    pub async fn set_tick_at(&self, done: bool, occurred_at: &str) -> Value {
        let request = json!({ "done": done, "occurredAt": occurred_at });
        self.tenant
            .cleaner
            .api
            .put(&self.build_tick_path(), &request)
            .await
            .expect_success()
    }

    pub async fn set_tick(&self, done: bool) -> Value {
        self.set_tick_at(done, START_TIME).await
    }

    pub async fn send_notes(&self, notes: &str) -> ApiResponse {
        let request = json!({ "notes": notes, "occurredAt": START_TIME });
        self.tenant
            .cleaner
            .api
            .put(&self.build_path("/notes"), &request)
            .await
    }

    /// `{id, areaId, phase}`: an element of a Finish's `photos`, and the fields of its upload.
    pub fn build_photo(&self, area_name: &str, phase: &str) -> Value {
        json!({ "id": Uuid::new_v4(), "areaId": self.get_area_id(area_name), "phase": phase })
    }

    pub fn build_after_photos(&self) -> [Value; 2] {
        ["Kitchen", "Bedroom"].map(|area_name| self.build_photo(area_name, "after"))
    }

    pub async fn send_file(&self, photo: &Value, file: &[u8]) -> ApiResponse {
        send_upload(&self.tenant.cleaner.api, self.cleaning_id, photo, file).await
    }

    pub async fn send_photo(&self, photo: &Value) -> ApiResponse {
        self.send_file(photo, &build_jpeg(8, 8)).await
    }

    pub async fn upload_kitchen_photo(&self, phase: &str) -> Uuid {
        get_id(
            &self
                .send_photo(&self.build_photo("Kitchen", phase))
                .await
                .expect_success(),
        )
    }

    /// Returns the ids of the report and of its stored photo.
    pub async fn create_report_with_photo(&self) -> (Uuid, Uuid) {
        let photo_id = Uuid::new_v4();
        let report_id = self.create_report(json!({ "photoIds": [photo_id] })).await;
        let photo = json!({ "id": photo_id, "phase": "evidence", "reportId": report_id });
        self.send_photo(&photo).await.expect_success();
        (report_id, photo_id)
    }

    /// Returns the id of the stored receipt.
    pub async fn create_purchase_with_receipt(&self) -> Uuid {
        let (purchase_id, photo_id) = (Uuid::new_v4(), Uuid::new_v4());
        let photo = json!({ "id": photo_id, "phase": "receipt", "purchaseId": purchase_id });
        self.send_photo(&photo).await.expect_success();
        let request = json!({
            "id": purchase_id,
            "description": "Rodo",
            "amountCents": 1200,
            "photoIds": [photo_id],
            "occurredAt": START_TIME,
        });
        self.tenant
            .cleaner
            .api
            .post(&self.build_path("/purchases"), &request)
            .await
            .expect_success();
        photo_id
    }

    pub async fn send_photo_removal(&self, photo_id: Uuid) -> ApiResponse {
        let path = self.build_path(&format!("/photos/{photo_id}"));
        self.tenant.cleaner.api.delete(&path).await
    }

    pub async fn send_finish(&self, overrides: Value) -> ApiResponse {
        let request = merge_fields(json!({ "finishedAt": START_TIME, "photos": [] }), overrides);
        self.tenant
            .cleaner
            .api
            .post(&self.build_path("/finish"), &request)
            .await
    }

    pub async fn finish_with_uploads(&self) -> Value {
        finish_cleaning(&self.tenant, self.cleaning_id).await
    }

    pub async fn get_owner_detail(&self) -> Value {
        self.get_as_owner(&self.build_path("")).await
    }

    pub async fn get_cleaner_detail(&self) -> Value {
        self.tenant
            .cleaner
            .api
            .get(&self.build_path(""))
            .await
            .expect_success()
    }

    pub async fn get_owed_cents(&self) -> Value {
        let path = format!("/cleaners/{}/balance", self.tenant.cleaner.id);
        self.get_as_owner(&path).await["owedCents"].take()
    }

    /// The owner's notifications, oldest first: the reason of an alert, otherwise the event.
    pub async fn list_owner_events(&self) -> Value {
        let notifications = self.list_as_owner("/notifications").await;
        notifications
            .iter()
            .rev()
            .map(|item| {
                item["payload"]
                    .get("reason")
                    .unwrap_or(&item["event"])
                    .clone()
            })
            .collect()
    }

    pub async fn list_stored_keys(&self) -> Vec<String> {
        list_stored_files(&self.app).await
    }
}
