use std::sync::Arc;

use anyhow::Context;
use jiff::Timestamp;
use object_store::ObjectStore;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::{
    config::Config,
    integrations::{Integrations, photo_store::open_photo_store},
    models::database::connect_database,
    services::{change_broker::ChangeBroker, password_hasher::PasswordHasher},
};

/// What handlers, services and jobs share. Cloning it is cheap.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub photo_store: Arc<dyn ObjectStore>,
    pub integrations: Arc<Integrations>,
    pub password_hasher: PasswordHasher,
    pub change_broker: ChangeBroker,
    /// Cancelled to stop the server, its jobs and its event streams.
    pub shutdown: CancellationToken,
}

impl AppState {
    /// Connects to the database, migrates it and opens the photo store.
    pub async fn connect(config: Config, integrations: Integrations) -> anyhow::Result<Self> {
        let pool = connect_database(&config.database_url).await?;
        let photo_store =
            open_photo_store(&config.photo_store_url).context("cannot open PHOTO_STORE_URL")?;
        let shutdown = CancellationToken::new();
        let change_broker = ChangeBroker::start(&pool, shutdown.clone()).await?;
        Ok(Self {
            config: Arc::new(config),
            pool,
            photo_store,
            integrations: Arc::new(integrations),
            password_hasher: PasswordHasher::default(),
            change_broker,
            shutdown,
        })
    }

    pub fn now(&self) -> Timestamp {
        self.integrations.clock.now()
    }
}
