use jiff::SignedDuration;
use serde_json::{Value, json};
use uuid::Uuid;
use virada_server::jobs::calendar_sync::sync_due_houses;

use super::feeds::FeedServer;
use crate::support::{ApiClient, ApiResponse, Tenant, TestApp, get_id, spawn_app};

/// A server with one house in New York and its default cleaner, on 1 March 2031 at 07:00.
pub struct CalendarFixture {
    pub app: TestApp,
    pub tenant: Tenant,
}

pub struct TestConnection {
    pub id: Uuid,
    pub path: String,
    pub server: FeedServer,
    pub owner_api: ApiClient,
}

impl CalendarFixture {
    pub async fn new() -> Self {
        Self::from_app(spawn_app().await).await
    }

    pub async fn from_app(app: TestApp) -> Self {
        Self {
            tenant: app.create_tenant().await,
            app,
        }
    }

    pub fn get_connections_path(&self) -> String {
        format!("/houses/{}/calendar-connections", self.tenant.house.id)
    }

    pub async fn post_connection(&self, request: &Value) -> ApiResponse {
        self.tenant
            .owner
            .api
            .post(&self.get_connections_path(), request)
            .await
    }

    pub async fn connect_server(&self, server: FeedServer) -> TestConnection {
        TestConnection::create(&self.tenant, server).await
    }

    pub async fn connect_feed(&self, events: &[String]) -> TestConnection {
        self.connect_server(FeedServer::start(events).await).await
    }

    pub async fn list_connections(&self) -> Vec<Value> {
        self.tenant
            .owner
            .api
            .list_items(&self.get_connections_path())
            .await
    }

    pub async fn run_job_after(&self, minutes: i64) {
        self.app
            .clock
            .advance_time(SignedDuration::from_mins(minutes));
        sync_due_houses(&self.app.state).await.unwrap();
    }

    pub async fn list_cleanings(&self) -> Vec<Value> {
        let path = format!("/houses/{}/cleanings?from=2030-01-01", self.tenant.house.id);
        self.tenant.owner.api.list_items(&path).await
    }

    pub async fn get_first_cleaning(&self) -> Value {
        self.list_cleanings().await.remove(0)
    }

    /// `<MM-DD> <status>` of each cleaning, by checkout.
    pub async fn list_statuses(&self) -> Vec<String> {
        let format_status = |cleaning: &Value| {
            let date = cleaning["checkoutDate"].as_str().unwrap();
            format!(
                "{} {}",
                date.trim_start_matches("2031-"),
                cleaning["status"].as_str().unwrap()
            )
        };
        self.list_cleanings()
            .await
            .iter()
            .map(format_status)
            .collect()
    }

    /// Oldest first.
    pub async fn list_cleaner_events(&self) -> Vec<String> {
        list_notification_values(&self.tenant.cleaner.api, "/event").await
    }

    /// The reasons of the owner's `attention` events, oldest first.
    pub async fn list_alert_reasons(&self) -> Vec<String> {
        list_notification_values(&self.tenant.owner.api, "/payload/reason").await
    }

    pub async fn start_first_cleaning(&self) {
        let cleaning_id = get_id(&self.get_first_cleaning().await);
        let item_id = get_id(&self.tenant.house.request["areas"][0]["items"][0]);
        let path = format!("/cleanings/{cleaning_id}/ticks/{item_id}");
        let request = json!({ "done": true, "occurredAt": self.app.state.now() });
        self.tenant
            .cleaner
            .api
            .put(&path, &request)
            .await
            .expect_success();
    }
}

impl TestConnection {
    /// Connects the feed of `server` to the tenant's house.
    pub async fn create(tenant: &Tenant, server: FeedServer) -> Self {
        let owner_api = tenant.owner.api.clone();
        let path = format!("/houses/{}/calendar-connections", tenant.house.id);
        let response = owner_api
            .post(&path, &build_ical_request(&server.url))
            .await;
        let id = get_id(&response.expect_success());
        Self {
            id,
            path: format!("/calendar-connections/{id}"),
            server,
            owner_api,
        }
    }

    /// Returns the connection after the sync.
    pub async fn sync_now(&self) -> Value {
        self.owner_api
            .post(&format!("{}/sync", self.path), &json!({}))
            .await
            .expect_success()
    }

    pub async fn sync_events(&self, events: &[String]) -> Value {
        self.server.serve_events(events).await;
        self.sync_now().await
    }

    pub async fn replace_url(&self, feed_url: &str) -> ApiResponse {
        self.owner_api
            .put(&self.path, &json!({ "feedUrl": feed_url }))
            .await
    }

    pub async fn remove(&self) {
        self.owner_api.delete(&self.path).await.expect_success();
    }
}

pub fn build_ical_request(feed_url: &str) -> Value {
    json!({ "id": Uuid::new_v4(), "kind": "ical", "feedUrl": feed_url })
}

async fn list_notification_values(api: &ApiClient, json_pointer: &str) -> Vec<String> {
    let notifications = api.list_items("/notifications?limit=200").await;
    notifications
        .iter()
        .rev()
        .filter_map(|notification| notification.pointer(json_pointer)?.as_str())
        .map(str::to_owned)
        .collect()
}
