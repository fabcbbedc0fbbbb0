use jiff_sqlx::Timestamp;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::domain::{
    calendar::{ConnectionHealth, SyncError},
    enums::{ConnectionKind, ConnectionStatus},
};

/// What a fetch needs. It has no `Debug`, because a feed URL is a secret.
pub struct FetchTarget {
    pub connection_id: Uuid,
    pub kind: ConnectionKind,
    /// The feed URL or the PMS listing id, by `kind`.
    pub source: String,
    pub timezone: String,
    pub retry_at: Option<Timestamp>,
    pub fetch_number: i64,
}

/// The columns of a connection that a sync writes.
#[derive(Clone, PartialEq)]
pub struct ConnectionState {
    pub id: Uuid,
    pub provider_name: String,
    pub block_count: i32,
    pub applied_fetch_number: i64,
    pub health: ConnectionHealth,
}

/// Each connection of an unarchived house, with a new fetch number.
pub async fn list_fetch_targets(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    house_id: Uuid,
) -> sqlx::Result<Vec<FetchTarget>> {
    sqlx::query_as!(
        FetchTarget,
        r#"SELECT connections.id AS connection_id, kind, timezone, retry_at,
                  coalesce(feed_url, external_listing_id) AS "source!",
                  nextval('calendar_fetch_numbers') AS "fetch_number!"
           FROM calendar_connections AS connections JOIN houses ON houses.id = house_id
           WHERE houses.owner_id = $1 AND house_id = $2
             AND NOT connections.archived AND NOT houses.archived
           ORDER BY connections.created_at, connections.id"#,
        owner_id,
        house_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_connection_states(
    transaction: &mut PgConnection,
    house_id: Uuid,
) -> sqlx::Result<Vec<ConnectionState>> {
    sqlx::query!(
        r#"SELECT id, provider_name, block_count, applied_fetch_number, last_sync_at,
                  last_error AS "last_error: SyncError", failing_since, empty_since, retry_at,
                  failure_alerted
           FROM calendar_connections WHERE house_id = $1 AND NOT archived"#,
        house_id,
    )
    .map(|row| ConnectionState {
        id: row.id,
        provider_name: row.provider_name,
        block_count: row.block_count,
        applied_fetch_number: row.applied_fetch_number,
        health: ConnectionHealth {
            last_sync_at: row.last_sync_at.map(Into::into),
            last_error: row.last_error,
            failing_since: row.failing_since.map(Into::into),
            empty_since: row.empty_since.map(Into::into),
            retry_at: row.retry_at.map(Into::into),
            failure_alerted: row.failure_alerted,
        },
    })
    .fetch_all(transaction)
    .await
}

pub async fn update_connection_state(
    transaction: &mut PgConnection,
    connection: &ConnectionState,
) -> sqlx::Result<()> {
    let health = connection.health;
    let status = match health.last_error {
        Some(_) => ConnectionStatus::Error,
        None => ConnectionStatus::Active,
    };
    sqlx::query!(
        "UPDATE calendar_connections
         SET provider_name = $2, block_count = $3, applied_fetch_number = $4, status = $5,
             last_sync_at = $6, last_error = $7, failing_since = $8, empty_since = $9,
             retry_at = $10, failure_alerted = $11
         WHERE id = $1",
        connection.id,
        connection.provider_name,
        connection.block_count,
        connection.applied_fetch_number,
        status,
        health.last_sync_at.map(Timestamp::from),
        health.last_error as _,
        health.failing_since.map(Timestamp::from),
        health.empty_since.map(Timestamp::from),
        health.retry_at.map(Timestamp::from),
        health.failure_alerted,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
