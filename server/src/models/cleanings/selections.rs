//! Queries that choose cleanings and return their ids.

use std::{fmt, str::FromStr};

use anyhow::Context;
use jiff_sqlx::{Date, Timestamp};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::session::Session;

/// The sort key of the last cleaning of a page.
#[derive(Clone, Copy)]
pub struct CleaningCursor {
    pub checkout_at: Timestamp,
    pub id: Uuid,
}

impl fmt::Display for CleaningCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}_{}", self.checkout_at.to_jiff(), self.id)
    }
}

impl FromStr for CleaningCursor {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let (checkout_at, id) = text.split_once('_').context("cursor has no separator")?;
        Ok(Self {
            checkout_at: checkout_at.parse::<jiff::Timestamp>()?.into(),
            id: id.parse()?,
        })
    }
}

/// A query selects `limit + 1` rows after `cursor`, as `Page::from_rows` expects.
#[derive(Clone, Copy)]
pub struct PageBounds {
    pub cursor: Option<CleaningCursor>,
    pub limit: i64,
}

/// A page of the house's cleanings from `first_date` on, cancelled ones included.
pub async fn list_house_cleaning_ids(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
    first_date: Date,
    bounds: PageBounds,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM cleanings
         WHERE house_id = $1 AND checkout_date >= $2
             AND ($3::timestamptz IS NULL OR (checkout_at, id) > ($3, $4))
         ORDER BY checkout_at, id
         LIMIT $5",
        house_id,
        first_date,
        bounds.cursor.map(|cursor| cursor.checkout_at),
        bounds.cursor.map(|cursor| cursor.id),
        bounds.limit + 1,
    )
    .fetch_all(executor)
    .await
}

/// A page of the caller's cleanings before their house's today, newest first.
pub async fn list_past_cleaning_ids(
    executor: impl PgExecutor<'_>,
    session: &Session,
    house_id: Option<Uuid>,
    now: Timestamp,
    bounds: PageBounds,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM cleanings
         WHERE owner_id = $1
             AND ($2::uuid IS NULL OR cleaner_id = $2)
             AND ($3::uuid IS NULL OR house_id = $3)
             AND checkout_date < (
                 SELECT ($4::timestamptz AT TIME ZONE timezone)::date
                 FROM houses WHERE houses.id = house_id
             )
             AND checkout_at <= coalesce($5, $4)
             AND ($5 IS NULL OR (checkout_at, id) < ($5, $6))
         ORDER BY checkout_at DESC, id DESC
         LIMIT $7",
        session.owner_id,
        session.cleaner_id,
        house_id,
        now,
        bounds.cursor.map(|cursor| cursor.checkout_at),
        bounds.cursor.map(|cursor| cursor.id),
        bounds.limit + 1,
    )
    // A cached generic plan would sort the owner's whole history instead of following an index.
    .persistent(false)
    .fetch_all(executor)
    .await
}

/// The house's scheduled and in-progress cleanings.
pub async fn list_open_cleaning_ids_of_house(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM cleanings
         WHERE house_id = $1 AND status IN ('scheduled', 'in_progress')
         ORDER BY checkout_at",
        house_id,
    )
    .fetch_all(executor)
    .await
}

/// The cleaner's scheduled and in-progress cleanings.
pub async fn list_open_cleaning_ids_of_cleaner(
    executor: impl PgExecutor<'_>,
    cleaner_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM cleanings
         WHERE cleaner_id = $1 AND status IN ('scheduled', 'in_progress')
         ORDER BY checkout_at",
        cleaner_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_uncancelled_cleaning_ids_on_date(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
    checkout_date: Date,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM cleanings
         WHERE house_id = $1 AND checkout_date = $2 AND status <> 'cancelled'",
        house_id,
        checkout_date,
    )
    .fetch_all(executor)
    .await
}
