use jiff_sqlx::{Date, Timestamp, ToSqlx};
use sqlx::PgConnection;
use uuid::Uuid;

use super::collect_column;
use crate::{domain::calendar::Cleaning, models::house_lock::LockedHouse};

/// The cleanings from `first_date` on and the earlier ones that are still open, by date.
pub async fn list_cleanings(
    transaction: &mut PgConnection,
    house_id: Uuid,
    first_date: Date,
) -> sqlx::Result<Vec<Cleaning>> {
    sqlx::query!(
        r#"SELECT id, reservation_id, checkout_date, checkout_at, next_checkin_at, same_day,
                  checkout_overridden, checkin_overridden, status, cancelled_by,
                  -- A restored cleaning must not return to a cleaner who was removed.
                  CASE WHEN status = 'cancelled'
                            AND (SELECT archived FROM cleaners WHERE cleaners.id = cleaner_id)
                       THEN NULL ELSE cleaner_id
                  END AS cleaner_id
           FROM cleanings
           WHERE house_id = $1 AND (checkout_date >= $2 OR status IN ('scheduled', 'in_progress'))
           ORDER BY checkout_date, id"#,
        house_id,
        first_date,
    )
    .map(|row| Cleaning {
        id: row.id,
        reservation_id: row.reservation_id,
        cleaner_id: row.cleaner_id,
        checkout_date: row.checkout_date.into(),
        checkout_at: row.checkout_at.into(),
        next_checkin_at: row.next_checkin_at.map(Into::into),
        same_day: row.same_day,
        checkout_overridden: row.checkout_overridden,
        checkin_overridden: row.checkin_overridden,
        status: row.status,
        cancelled_by: row.cancelled_by,
    })
    .fetch_all(transaction)
    .await
}

/// A restored cleaning needs a new confirmation from its cleaner.
pub async fn upsert_cleanings(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    rows: &[Cleaning],
    now: Timestamp,
) -> sqlx::Result<()> {
    if rows.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO cleanings (
             owner_id, house_id, created_at, id, reservation_id, cleaner_id, checkout_date,
             checkout_at, next_checkin_at, same_day, checkout_overridden, checkin_overridden,
             status, cancelled_by
         )
         SELECT $1, $2, $3, planned.*
         FROM unnest(
             $4::uuid[], $5::uuid[], $6::uuid[], $7::date[], $8::timestamptz[], $9::timestamptz[],
             $10::boolean[], $11::boolean[], $12::boolean[], $13::cleaning_status[],
             $14::cancellation_source[]
         ) AS planned
         ON CONFLICT (id) DO UPDATE SET
             reservation_id = excluded.reservation_id,
             cleaner_id = excluded.cleaner_id,
             checkout_date = excluded.checkout_date,
             checkout_at = excluded.checkout_at,
             next_checkin_at = excluded.next_checkin_at,
             same_day = excluded.same_day,
             checkout_overridden = excluded.checkout_overridden,
             checkin_overridden = excluded.checkin_overridden,
             status = excluded.status,
             cancelled_by = excluded.cancelled_by",
        house.owner_id,
        house.id,
        now,
        collect_column(rows, |row| row.id) as _,
        collect_column(rows, |row| row.reservation_id) as _,
        collect_column(rows, |row| row.cleaner_id) as _,
        collect_column(rows, |row| row.checkout_date.to_sqlx()) as _,
        collect_column(rows, |row| row.checkout_at.to_sqlx()) as _,
        collect_column(rows, |row| row.next_checkin_at.map(Timestamp::from)) as _,
        collect_column(rows, |row| row.same_day) as _,
        collect_column(rows, |row| row.checkout_overridden) as _,
        collect_column(rows, |row| row.checkin_overridden) as _,
        collect_column(rows, |row| row.status) as _,
        collect_column(rows, |row| row.cancelled_by) as _,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
