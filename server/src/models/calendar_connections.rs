use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::house_lock::LockedHouse;
use crate::domain::{
    calendar::{MAX_AMBIGUOUS_NIGHTS, SyncError},
    enums::{ConnectionKind, ConnectionStatus},
};

/// A calendar feed or PMS listing of a house. The feed URL is a secret and is never returned.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CalendarConnection {
    pub id: Uuid,
    pub house_id: Uuid,
    pub kind: ConnectionKind,
    pub provider_name: String,
    pub external_listing_id: Option<String>,
    pub status: ConnectionStatus,
    /// The last successful sync.
    pub last_sync_at: Option<Timestamp>,
    pub last_error: Option<SyncError>,
    /// The provider asked for no request before this instant, so a sync fetches nothing until then.
    pub retry_at: Option<Timestamp>,
    /// Reservations that end today or later.
    pub reservation_count: i64,
    /// Blocks and long closures, which create no cleaning.
    pub block_count: i64,
}

pub struct NewConnection {
    pub id: Uuid,
    pub kind: ConnectionKind,
    pub provider_name: String,
    pub feed_url: Option<String>,
    pub external_listing_id: Option<String>,
}

pub struct ConnectionCounts {
    pub total_count: i64,
    /// Distinct feed URLs and listing ids.
    pub source_count: i64,
}

pub async fn list_connections(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    house_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Vec<CalendarConnection>> {
    sqlx::query_as!(
        CalendarConnection,
        r#"SELECT connections.id, house_id, kind, provider_name, external_listing_id, status,
                  last_sync_at, last_error AS "last_error: SyncError", retry_at,
                  upcoming.total_count - upcoming.closure_count AS "reservation_count!",
                  block_count + upcoming.closure_count AS "block_count!"
           FROM calendar_connections AS connections
           JOIN houses ON houses.id = house_id
           CROSS JOIN LATERAL (
               SELECT count(*) AS total_count,
                      count(*) FILTER (WHERE ambiguous AND checkout_date - checkin_date > $4)
                          AS closure_count
               FROM reservations
               WHERE reservations.house_id = houses.id AND connection_id = connections.id
                 AND checkout_date >= ($3::timestamptz AT TIME ZONE timezone)::date
                 AND NOT cancelled
           ) AS upcoming
           WHERE houses.owner_id = $1 AND house_id = $2
             AND NOT connections.archived AND NOT houses.archived
           ORDER BY connections.created_at, connections.id"#,
        owner_id,
        house_id,
        now,
        MAX_AMBIGUOUS_NIGHTS,
    )
    .fetch_all(executor)
    .await
}

/// Finds the house of a removed connection too.
pub async fn find_house_id(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    connection_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT house_id FROM calendar_connections WHERE owner_id = $1 AND id = $2",
        owner_id,
        connection_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn count_connections(
    transaction: &mut PgConnection,
    house_id: Uuid,
) -> sqlx::Result<ConnectionCounts> {
    sqlx::query_as!(
        ConnectionCounts,
        r#"SELECT count(*) AS "total_count!",
                  count(DISTINCT coalesce(feed_url, external_listing_id)) AS "source_count!"
           FROM calendar_connections WHERE house_id = $1 AND NOT archived"#,
        house_id,
    )
    .fetch_one(transaction)
    .await
}

/// Returns false when the id exists.
pub async fn insert_connection(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    connection: &NewConnection,
    now: Timestamp,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO calendar_connections (
             id, owner_id, house_id, kind, provider_name, feed_url, external_listing_id, created_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT DO NOTHING",
        connection.id,
        house.owner_id,
        house.id,
        connection.kind,
        connection.provider_name,
        connection.feed_url,
        connection.external_listing_id,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// A PMS connection becomes a feed connection. The new fetch number discards any fetch of the
/// previous source that is still running.
pub async fn update_feed_url(
    transaction: &mut PgConnection,
    connection_id: Uuid,
    feed_url: &str,
    provider_name: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE calendar_connections
         SET kind = 'ical', feed_url = $2, external_listing_id = NULL, provider_name = $3,
             retry_at = NULL, applied_fetch_number = nextval('calendar_fetch_numbers')
         WHERE id = $1 AND NOT archived AND feed_url IS DISTINCT FROM $2",
        connection_id,
        feed_url,
        provider_name,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Erases the feed URL. Returns false when the connection was already archived.
pub async fn archive_connection(
    transaction: &mut PgConnection,
    connection_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE calendar_connections SET archived = true, feed_url = NULL
         WHERE id = $1 AND NOT archived",
        connection_id,
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() == 1)
}
