use jiff_sqlx::{Date, Timestamp, ToSqlx};
use sqlx::PgConnection;
use uuid::Uuid;

use super::collect_column;
use crate::{
    domain::calendar::{Period, Reservation, ReservationEvent},
    models::house_lock::LockedHouse,
};

/// The uncancelled reservations that end on or after `first_date`.
pub async fn list_reservations(
    transaction: &mut PgConnection,
    house_id: Uuid,
    first_date: Date,
) -> sqlx::Result<Vec<Reservation>> {
    sqlx::query!(
        "SELECT id, connection_id, external_uid, reservation_code, checkin_date, checkout_date,
                explicit_checkin_at, explicit_checkout_at, ambiguous, missing_from_feed
         FROM reservations
         WHERE house_id = $1 AND checkout_date >= $2 AND NOT cancelled
         ORDER BY checkout_date, id",
        house_id,
        first_date,
    )
    .map(|row| Reservation {
        id: row.id,
        connection_id: row.connection_id,
        event: ReservationEvent {
            period: Period {
                checkin_date: row.checkin_date.into(),
                checkout_date: row.checkout_date.into(),
                explicit_checkin_at: row.explicit_checkin_at.map(Into::into),
                explicit_checkout_at: row.explicit_checkout_at.map(Into::into),
            },
            uid: row.external_uid,
            reservation_code: row.reservation_code,
            ambiguous: row.ambiguous,
        },
        missing_from_feed: row.missing_from_feed,
        cancelled: false,
    })
    .fetch_all(transaction)
    .await
}

pub async fn upsert_reservations(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    rows: &[Reservation],
) -> sqlx::Result<()> {
    if rows.is_empty() {
        return Ok(());
    }
    let periods = &collect_column(rows, |row| row.event.period);
    sqlx::query!(
        "INSERT INTO reservations (
             owner_id, house_id, id, connection_id, external_uid, reservation_code, checkin_date,
             checkout_date, explicit_checkin_at, explicit_checkout_at, ambiguous,
             missing_from_feed, cancelled
         )
         SELECT $1, $2, planned.*
         FROM unnest(
             $3::uuid[], $4::uuid[], $5::text[], $6::text[], $7::date[], $8::date[],
             $9::timestamptz[], $10::timestamptz[], $11::boolean[], $12::boolean[], $13::boolean[]
         ) AS planned
         ON CONFLICT (id) DO UPDATE SET
             external_uid = excluded.external_uid,
             reservation_code = excluded.reservation_code,
             checkin_date = excluded.checkin_date,
             checkout_date = excluded.checkout_date,
             explicit_checkin_at = excluded.explicit_checkin_at,
             explicit_checkout_at = excluded.explicit_checkout_at,
             ambiguous = excluded.ambiguous,
             missing_from_feed = excluded.missing_from_feed,
             cancelled = excluded.cancelled",
        house.owner_id,
        house.id,
        collect_column(rows, |row| row.id) as _,
        collect_column(rows, |row| row.connection_id) as _,
        collect_column(rows, |row| row.event.uid.clone()) as _,
        collect_column(rows, |row| row.event.reservation_code.clone()) as _,
        collect_column(periods, |row| row.checkin_date.to_sqlx()) as _,
        collect_column(periods, |row| row.checkout_date.to_sqlx()) as _,
        collect_column(periods, |row| row.explicit_checkin_at.map(Timestamp::from)) as _,
        collect_column(periods, |row| row.explicit_checkout_at.map(Timestamp::from)) as _,
        collect_column(rows, |row| row.event.ambiguous) as _,
        collect_column(rows, |row| row.missing_from_feed) as _,
        collect_column(rows, |row| row.cancelled) as _,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
