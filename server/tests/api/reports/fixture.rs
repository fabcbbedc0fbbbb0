use serde_json::{Value, json};
use uuid::Uuid;
use virada_server::jobs::translations::translate_pending_texts;

use crate::support::{
    ApiClient, ApiResponse, START_TIME, Tenant, TestApp, TestCleaner, get_id, merge_fields,
    spawn_app,
};

/// A running server with one tenant, whose cleaner has a cleaning today.
pub struct CleaningFixture {
    pub app: TestApp,
    pub tenant: Tenant,
    pub cleaning_id: Uuid,
}

pub fn build_report_request(overrides: Value) -> Value {
    let request = json!({
        "id": Uuid::new_v4(),
        "type": "damage",
        "severity": "functional",
        "guestCaused": "yes",
        "description": "Cabeceira rachada\nA madeira soltou do lado esquerdo.",
        "photoIds": [Uuid::new_v4()],
        "occurredAt": START_TIME,
    });
    merge_fields(request, overrides)
}

pub fn build_flag_request(item: &str, needed: bool) -> Value {
    json!({ "id": Uuid::new_v4(), "item": item, "needed": needed, "occurredAt": START_TIME })
}

impl CleaningFixture {
    pub async fn create() -> Self {
        Self::create_in(spawn_app().await).await
    }

    pub async fn create_in(app: TestApp) -> Self {
        let tenant = app.create_tenant().await;
        let cleaning_id = tenant.create_cleaning("2031-03-01").await;
        Self {
            app,
            tenant,
            cleaning_id,
        }
    }

    pub fn get_area_id(&self, name: &str) -> Uuid {
        let areas = self.tenant.house.request["areas"].as_array().unwrap();
        get_id(areas.iter().find(|area| area["name"] == name).unwrap())
    }

    pub async fn update_house(&self, overrides: Value) {
        let Tenant { owner, house, .. } = &self.tenant;
        let request = merge_fields(house.request.clone(), overrides);
        let path = format!("/houses/{}", house.id);
        owner.api.put(&path, &request).await.expect_success();
    }

    pub async fn delete_house(&self) {
        let path = format!("/houses/{}", self.tenant.house.id);
        self.tenant.owner.api.delete(&path).await.expect_success();
    }

    /// Returns the new cleaner who now has the cleaning.
    pub async fn reassign_cleaning(&self) -> TestCleaner {
        let owner = &self.tenant.owner;
        let cleaner = owner.create_cleaner().await;
        let path = format!("/cleanings/{}/cleaner", self.cleaning_id);
        let request = json!({ "cleanerId": cleaner.id });
        owner.api.put(&path, &request).await.expect_success();
        cleaner
    }

    pub async fn get_as_owner(&self, path: &str) -> Value {
        self.tenant.owner.api.get(path).await.expect_success()
    }

    pub async fn list_as_owner(&self, path: &str) -> Vec<Value> {
        self.tenant.owner.api.list_items(path).await
    }

    /// Reads the list at `path` one item a page, and returns the ids in order.
    pub async fn collect_paged_ids(&self, path: &str) -> Vec<Uuid> {
        let mut ids = Vec::new();
        let mut page_path = format!("{path}?limit=1");
        loop {
            let page = self.get_as_owner(&page_path).await;
            ids.push(get_id(&page["items"][0]));
            match page["nextCursor"].as_str() {
                Some(cursor) => page_path = format!("{path}?limit=1&cursor={cursor}"),
                None => return ids,
            }
        }
    }

    pub async fn send_report(&self, request: &Value) -> ApiResponse {
        let path = format!("/cleanings/{}/reports", self.cleaning_id);
        self.tenant.cleaner.api.post(&path, request).await
    }

    pub async fn create_report(&self, overrides: Value) -> Uuid {
        let request = build_report_request(overrides);
        get_id(&self.send_report(&request).await.expect_success())
    }

    pub async fn get_claim_kit(&self, report_id: Uuid) -> Value {
        self.get_as_owner(&format!("/reports/{report_id}/claim-kit"))
            .await
    }

    pub async fn send_flag(&self, request: &Value) -> ApiResponse {
        let path = format!("/cleanings/{}/supply-flags", self.cleaning_id);
        self.tenant.cleaner.api.put(&path, request).await
    }

    pub async fn flag_item(&self, item: &str) -> Uuid {
        let request = build_flag_request(item, true);
        get_id(&self.send_flag(&request).await.expect_success())
    }

    pub async fn set_flag_state(&self, flag_id: Uuid, state: &str) -> ApiResponse {
        let path = format!("/supply-flags/{flag_id}");
        self.tenant
            .owner
            .api
            .patch(&path, &json!({ "state": state }))
            .await
    }

    /// Reads `path`, which queues its texts, runs the translation job, and reads it again.
    pub async fn get_translations(&self, api: &ApiClient, path: &str) -> Value {
        api.get(path).await.expect_success();
        translate_pending_texts(&self.app.state).await.unwrap();
        api.get(path).await.expect_success()["translations"].take()
    }
}

/// Sends a Finish that lists one after photo per area, none of which is uploaded.
pub async fn finish_without_uploads(tenant: &Tenant, cleaning_id: Uuid, finished_at: &str) {
    let areas = tenant.house.request["areas"].as_array().unwrap();
    let photos: Value = areas
        .iter()
        .map(|area| json!({ "id": Uuid::new_v4(), "areaId": area["id"], "phase": "after" }))
        .collect();
    let path = format!("/cleanings/{cleaning_id}/finish");
    let request = json!({ "finishedAt": finished_at, "photos": photos });
    tenant
        .cleaner
        .api
        .post(&path, &request)
        .await
        .expect_success();
}
