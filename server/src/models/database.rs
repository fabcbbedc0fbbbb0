use std::time::Duration;

use anyhow::{Context, anyhow};
use sqlx::{
    ConnectOptions, Connection, PgExecutor, PgPool,
    postgres::{PgConnectOptions, PgPoolOptions},
};

const MAX_CONNECTIONS: u32 = 16;
/// Below the request timeout, so that an exhausted pool is reported as a 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

/// Applies pending migrations and opens the connection pool.
pub async fn connect_database(database_url: &str) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = database_url.parse().context("invalid DATABASE_URL")?;
    // A pool would retry until its timeout and then hide the cause.
    let mut connection = options.connect().await.map_err(|error| {
        let (host, port) = (options.get_host(), options.get_port());
        anyhow!("cannot connect to PostgreSQL at {host}:{port} (DATABASE_URL): {error}")
    })?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database")?;
    connection.close().await?;
    Ok(PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_lazy_with(options))
}

pub async fn ping_database(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query_scalar!("SELECT 1").fetch_one(executor).await?;
    Ok(())
}
