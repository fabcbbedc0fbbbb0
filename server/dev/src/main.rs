//! The development entry point: the real server with fake integrations and working defaults.

mod fake_pms_adapter;
mod fake_push_gateway;
mod fake_report_summarizer;
mod fake_translator;

use std::{collections::HashMap, process::ExitCode, sync::Arc, time::Duration};

use anyhow::anyhow;
use sqlx::{Postgres, migrate::MigrateDatabase};
use tower_http::cors::CorsLayer;
use url::Url;
use virada_server::{
    config::Config,
    integrations::{
        Integrations,
        feed_client::{AddressPolicy, FeedClient},
    },
    logging::init_logging,
    run_server,
};

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    init_logging();
    if let Err(error) = start_dev_server().await {
        eprintln!("{error:#}");
        return ExitCode::FAILURE;
    }
    ExitCode::SUCCESS
}

async fn start_dev_server() -> anyhow::Result<()> {
    let config = load_config()?;
    // An unreachable server is reported by `run_server`.
    if let Ok(false) = Postgres::database_exists(&config.database_url).await {
        Postgres::create_database(&config.database_url).await?;
    }
    let mut integrations = Integrations {
        feed_client: FeedClient::new(AddressPolicy::PublicAndLoopback)?,
        pms_adapter: Some(Arc::new(fake_pms_adapter::FakePmsAdapter)),
        translator: Some(Arc::new(fake_translator::FakeTranslator::new()?)),
        report_summarizer: Some(Arc::new(fake_report_summarizer::FakeReportSummarizer)),
        cors: Some(CorsLayer::very_permissive().max_age(Duration::from_secs(3600))),
        address_rate_limit: None,
        ..Integrations::from_config(&config)?
    };
    if let Ok(base_url) = std::env::var("FAKE_PUSH_URL") {
        integrations.push_gateway =
            Some(Arc::new(fake_push_gateway::FakePushGateway::new(base_url)?));
    }
    run_server(config, integrations).await
}

fn load_config() -> anyhow::Result<Config> {
    let photo_directory = concat!(env!("CARGO_MANIFEST_DIR"), "/../../.cache/photos");
    let photo_store_url = Url::from_directory_path(photo_directory)
        .map_err(|()| anyhow!("{photo_directory} is not absolute"))?;
    let defaults = [
        ("DATABASE_URL", "postgres://postgres@127.0.0.1:5432/virada"),
        ("PUBLIC_URL", "http://localhost:3000"),
        ("PHOTO_STORE_URL", photo_store_url.as_str()),
        ("MAIL_FROM", "Virada <virada@example.com>"),
    ];
    let mut variables =
        HashMap::from(defaults.map(|(name, value)| (name.to_owned(), value.to_owned())));
    variables.extend(std::env::vars());
    Config::from_variables(variables)
}
