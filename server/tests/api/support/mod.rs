mod api_client;
mod fake_clock;
mod fixtures;
mod test_app;
mod test_database;

pub use api_client::{ApiClient, ApiResponse};
pub use fake_clock::FakeClock;
pub use fixtures::{Tenant, TestCleaner, TestHouse, TestOwner, build_house_request, get_id};
pub use test_app::{START_TIME, TestApp, spawn_app, spawn_app_with};
