use jiff_sqlx::{Date, Time, Timestamp};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::{
    calendar::MAX_AMBIGUOUS_NIGHTS,
    house_overview::{ReservedPeriod, WEEK_DAY_COUNT},
};

pub struct HouseOverviewRow {
    pub id: Uuid,
    pub name: String,
    pub timezone: String,
    pub default_checkout: Time,
    pub default_checkin: Time,
    pub fee_cents: i64,
    pub default_cleaner_id: Option<Uuid>,
    pub today: Date,
    pub area_count: i64,
    pub open_report_count: i64,
    pub connection_count: i64,
    pub failing_connection_count: i64,
    /// The uncancelled cleanings that the house's card may show.
    pub cleaning_ids: Vec<Uuid>,
}

/// The owner's unarchived houses, by name.
pub async fn list_house_overviews(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Vec<HouseOverviewRow>> {
    sqlx::query_as!(
        HouseOverviewRow,
        r#"SELECT id, name, timezone, default_checkout, default_checkin, fee_cents,
                  default_cleaner_id, today AS "today!",
                  (SELECT count(*) FROM checklist_areas WHERE house_id = houses.id AND NOT archived)
                      AS "area_count!",
                  (SELECT count(*) FROM reports WHERE house_id = houses.id AND status <> 'resolved')
                      AS "open_report_count!",
                  connections.total_count AS "connection_count!",
                  connections.failing_count AS "failing_connection_count!",
                  ARRAY(
                      -- The coming week, the nearest cleaning on either side of today, and the open
                      -- cleanings that may be at risk.
                      SELECT id FROM cleanings
                      WHERE house_id = houses.id AND status <> 'cancelled'
                          AND checkout_date > today - $3::int AND checkout_date < today + $3
                          AND (checkout_date >= today OR status <> 'finished')
                      UNION ALL (
                          SELECT id FROM cleanings
                          WHERE house_id = houses.id AND status <> 'cancelled'
                              AND checkout_date < today
                          ORDER BY checkout_date DESC LIMIT 1
                      )
                      UNION ALL (
                          SELECT id FROM cleanings
                          WHERE house_id = houses.id AND status = 'scheduled'
                              AND checkout_date > today
                          ORDER BY checkout_date LIMIT 1
                      )
                      UNION ALL
                      SELECT id FROM cleanings
                      WHERE owner_id = $1 AND house_id = houses.id AND (
                          status = 'in_progress'
                          OR (status = 'scheduled' AND confirmation_status = 'declined')
                      )
                  ) AS "cleaning_ids!"
           FROM houses,
               LATERAL (SELECT ($2::timestamptz AT TIME ZONE timezone)::date AS today) AS local,
               LATERAL (
                   SELECT count(*) AS total_count,
                          count(*) FILTER (WHERE status = 'error') AS failing_count
                   FROM calendar_connections WHERE house_id = houses.id AND NOT archived
               ) AS connections
           WHERE owner_id = $1 AND NOT archived
           ORDER BY lower(name), id"#,
        owner_id,
        now,
        WEEK_DAY_COUNT as i32,
    )
    .fetch_all(executor)
    .await
}

/// The reservations from last night to the end of the week, each with its house's id. An
/// ambiguous range of more than `MAX_AMBIGUOUS_NIGHTS` is closed dates, not guests.
pub async fn list_week_reservations(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Vec<(Uuid, ReservedPeriod)>> {
    sqlx::query!(
        r#"SELECT house_id, checkin_date, checkout_date,
                  coalesce(
                      explicit_checkin_at, (checkin_date + default_checkin) AT TIME ZONE timezone
                  ) AS "checkin_at!",
                  coalesce(
                      explicit_checkout_at, (checkout_date + default_checkout) AT TIME ZONE timezone
                  ) AS "checkout_at!"
           FROM houses JOIN reservations ON house_id = houses.id,
               LATERAL (SELECT ($2::timestamptz AT TIME ZONE timezone)::date AS today) AS local
           WHERE houses.owner_id = $1 AND NOT houses.archived AND NOT cancelled
               AND checkout_date >= today AND checkin_date < today + $3::int
               AND NOT (ambiguous AND checkout_date - checkin_date > $4)"#,
        owner_id,
        now,
        WEEK_DAY_COUNT as i32,
        MAX_AMBIGUOUS_NIGHTS,
    )
    .map(|row| {
        let period = ReservedPeriod {
            checkin_date: row.checkin_date.to_jiff(),
            checkout_date: row.checkout_date.to_jiff(),
            checkin_at: row.checkin_at.to_jiff(),
            checkout_at: row.checkout_at.to_jiff(),
        };
        (row.house_id, period)
    })
    .fetch_all(executor)
    .await
}
