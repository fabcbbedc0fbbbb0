use std::time::Duration;

use anyhow::{Context, anyhow};
use sqlx::{
    ConnectOptions, Connection, Executor, PgExecutor, PgPool,
    postgres::{PgConnectOptions, PgPoolOptions},
};

const MAX_CONNECTIONS: u32 = 16;
/// Below the request timeout, so that an exhausted pool is reported as a 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection that was idle for longer is pinged before use. SQLx's default, a ping before every
/// use, doubles the round trips of a one-statement read.
const MAX_UNVERIFIED_IDLE_TIME: Duration = Duration::from_secs(1);
/// Every query reads a few rows through an index. With the default page cost, which models a
/// spinning disk, the planner scans whole tables of a few thousand rows to join them.
const SESSION_SETTINGS: &str = "SET random_page_cost = 1.1; SET jit = off";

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
        .after_connect(|connection, _| {
            Box::pin(async move { connection.execute(SESSION_SETTINGS).await.map(drop) })
        })
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNVERIFIED_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options))
}

pub async fn ping_database(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query_scalar!("SELECT 1").fetch_one(executor).await?;
    Ok(())
}
