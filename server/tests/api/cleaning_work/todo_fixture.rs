//! Reminders and to-dos of the fixture's house. Today is Saturday, March 1, 2031.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    reports::CleaningFixture,
    support::{ApiResponse, START_TIME, get_id, merge_fields},
};

impl CleaningFixture {
    pub fn build_house_path(&self, suffix: &str) -> String {
        format!("/houses/{}{suffix}", self.tenant.house.id)
    }

    pub async fn send_reminder(&self, overrides: Value) -> ApiResponse {
        let request = merge_fields(
            json!({ "id": Uuid::new_v4(), "text": "Lock up" }),
            overrides,
        );
        self.tenant
            .owner
            .api
            .post(&self.build_house_path("/reminders"), &request)
            .await
    }

    pub async fn send_todo(&self, overrides: Value) -> ApiResponse {
        let defaults = json!({
            "id": Uuid::new_v4(),
            "text": "Wash the rug",
            "recurrence": { "type": "once", "date": "2031-03-01" },
        });
        let path = self.build_house_path("/todos");
        self.tenant
            .owner
            .api
            .post(&path, &merge_fields(defaults, overrides))
            .await
    }

    pub async fn create_todo(&self, recurrence: Value) -> Value {
        self.send_todo(json!({ "recurrence": recurrence }))
            .await
            .expect_success()
    }

    /// Creates a "once" to-do for today.
    pub async fn create_due_todo(&self) -> Value {
        self.send_todo(json!({})).await.expect_success()
    }

    pub async fn send_todo_tick(&self, todo: &Value, done: bool) -> ApiResponse {
        let path = self.build_path(&format!("/todo-ticks/{}", get_id(todo)));
        let request = json!({ "done": done, "occurredAt": START_TIME });
        self.tenant.cleaner.api.put(&path, &request).await
    }

    pub async fn create_cleanings(&self, dates: &[&str]) {
        for date in dates {
            self.tenant.create_cleaning(date).await;
        }
    }

    pub async fn list_scheduled_cleanings(&self) -> Vec<Value> {
        let mut cleanings = self
            .list_as_owner(&self.build_house_path("/cleanings?from=2031-01-01"))
            .await;
        cleanings.retain(|cleaning| cleaning["status"] == "scheduled");
        cleanings
    }

    /// The dates of the scheduled cleanings that have `todo`.
    pub async fn list_planned_dates(&self, todo: &Value) -> Vec<String> {
        let mut dates = Vec::new();
        for cleaning in self.list_scheduled_cleanings().await {
            let detail = self
                .get_as_owner(&format!("/cleanings/{}", get_id(&cleaning)))
                .await;
            for instance in detail["todos"].as_array().unwrap() {
                if instance["id"] == todo["id"] {
                    dates.push(detail["checkoutDate"].as_str().unwrap().to_owned());
                }
            }
        }
        dates
    }
}
