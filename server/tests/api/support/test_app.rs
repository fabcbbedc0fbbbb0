use std::sync::Arc;

use tempfile::TempDir;
use tokio::net::TcpListener;
use url::Url;
use virada_server::{
    config::Config,
    integrations::{
        Integrations,
        feed_client::{AddressPolicy, FeedClient},
    },
    serve_requests,
    state::AppState,
};

use super::{ApiClient, FakeClock, test_database::TestDatabase};

/// A Saturday, 07:00 in New York.
pub const START_TIME: &str = "2031-03-01T12:00:00Z";

/// A running server without its scheduler. A test calls a job's single-run function with `state`.
pub struct TestApp {
    pub state: AppState,
    pub clock: Arc<FakeClock>,
    pub origin: String,
    /// A client without a token.
    pub anonymous: ApiClient,
    pub photo_directory: TempDir,
    _database: TestDatabase,
}

pub async fn spawn_app() -> TestApp {
    spawn_app_with(&[], |_| {}).await
}

/// `variables` adds configuration, which selects real clients. `customize` replaces integrations.
pub async fn spawn_app_with(
    variables: &[(&str, &str)],
    customize: impl FnOnce(&mut Integrations),
) -> TestApp {
    let database = TestDatabase::create().await;
    let photo_directory = TempDir::new().unwrap();
    let photo_store_url = Url::from_directory_path(photo_directory.path()).unwrap();
    let base_variables = [
        ("DATABASE_URL", database.url.as_str()),
        ("PUBLIC_URL", "https://virada.example"),
        ("PHOTO_STORE_URL", photo_store_url.as_str()),
    ];
    let variables = base_variables
        .iter()
        .chain(variables)
        .map(|(name, value)| (name.to_string(), value.to_string()));
    let config = Config::from_variables(variables).unwrap();

    let clock = Arc::new(FakeClock::new(START_TIME));
    let mut integrations = Integrations {
        clock: clock.clone(),
        feed_client: FeedClient::new(AddressPolicy::PublicAndLoopback).unwrap(),
        address_rate_limit: None,
        ..Integrations::from_config(&config).unwrap()
    };
    customize(&mut integrations);

    let state = AppState::connect(config, integrations).await.unwrap();
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let origin = format!("http://{}", listener.local_addr().unwrap());
    tokio::spawn(serve_requests(listener, state.clone()));
    TestApp {
        state,
        clock,
        anonymous: ApiClient::new(&origin),
        origin,
        photo_directory,
        _database: database,
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
