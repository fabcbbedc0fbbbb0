use jiff_sqlx::Timestamp;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::cleanings::{CleaningSummary, selections::PageBounds};
use crate::domain::enums::ConfirmationStatus;

/// A page of the cleaner's cleanings that are in progress, finished today, or scheduled from
/// 7 days ago onward. It is the most frequent read, so it loads the summaries in the same statement.
pub async fn list_schedule_cleanings(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
    now: Timestamp,
    bounds: PageBounds,
) -> sqlx::Result<Vec<CleaningSummary>> {
    // An index cannot serve a house-local date, so `candidates` has wider bounds on instants.
    sqlx::query_as!(
        CleaningSummary,
        r#"WITH candidates AS (
               SELECT * FROM cleanings WHERE owner_id = $1 AND status = 'in_progress'
               UNION ALL
               SELECT * FROM cleanings
               WHERE checkout_at > $3::timestamptz - interval '9 days'
                   AND status NOT IN ('in_progress', 'finished')
               UNION ALL
               SELECT * FROM cleanings WHERE finish_received_at > $3 - interval '2 days'
           )
           SELECT candidates.id AS "id!", house_id AS "house_id!", houses.name AS house_name,
                  address, timezone, reservation_id, cleaner_id,
                  (SELECT display_name FROM cleaners WHERE id = $2) AS cleaner_name,
                  checkout_date AS "checkout_date!", checkout_at AS "checkout_at!", next_checkin_at,
                  same_day AS "same_day!", status AS "status!", cancelled_by,
                  confirmation_status AS "confirmation_status!", date_changed AS "date_changed!",
                  started_at, finished_at,
                  coalesce(candidates.fee_cents, houses.fee_cents) AS "fee_cents!",
                  (SELECT count(*) FROM todo_instances WHERE cleaning_id = candidates.id)
                      AS "todo_count!"
           FROM candidates JOIN houses ON houses.id = house_id,
               LATERAL (SELECT ($3 AT TIME ZONE timezone)::date AS today) AS local
           WHERE houses.owner_id = $1 AND cleaner_id = $2
               AND CASE status
                   WHEN 'in_progress' THEN true
                   WHEN 'scheduled' THEN checkout_date >= today - 7
                   WHEN 'finished'
                       THEN least(finished_at, finish_received_at) AT TIME ZONE timezone >= today
               END
               AND ($4::timestamptz IS NULL OR (checkout_at, candidates.id) > ($4, $5))
           ORDER BY checkout_at, candidates.id
           LIMIT $6"#,
        owner_id,
        cleaner_id,
        now,
        bounds.cursor.map(|cursor| cursor.checkout_at),
        bounds.cursor.map(|cursor| cursor.id),
        bounds.limit + 1,
    )
    .fetch_all(executor)
    .await
}

/// Skips a cleaning that has changed date or cleaner since it was read, or is being changed: the
/// change makes her phone fetch the schedule again.
pub async fn mark_delivered(
    executor: impl PgExecutor<'_>,
    cleaner_id: Uuid,
    cleanings: &[&CleaningSummary],
) -> sqlx::Result<()> {
    let (ids, checkout_dates): (Vec<_>, Vec<_>) = cleanings
        .iter()
        .map(|cleaning| (cleaning.id, cleaning.checkout_date))
        .unzip();
    sqlx::query!(
        "UPDATE cleanings SET confirmation_status = 'delivered'
         WHERE id IN (
             SELECT id FROM cleanings
             WHERE (id, checkout_date) IN (SELECT * FROM unnest($2::uuid[], $3::date[]))
                 AND cleaner_id = $1 AND confirmation_status = 'undelivered'
             FOR NO KEY UPDATE SKIP LOCKED
         )",
        cleaner_id,
        &ids,
        &checkout_dates,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn update_confirmations(
    transaction: &mut PgConnection,
    cleaning_ids: &[Uuid],
    status: ConfirmationStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cleanings SET confirmation_status = $2
         WHERE id = ANY($1) AND confirmation_status <> $2",
        cleaning_ids,
        status,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
