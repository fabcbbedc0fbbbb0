use jiff_sqlx::{Date, Timestamp};
use sqlx::PgExecutor;
use uuid::Uuid;

/// The house, the reservation and the previous finished cleaning of a reported cleaning.
pub struct ClaimContext {
    pub address: String,
    pub owner_name: String,
    pub checkin_date: Option<Date>,
    pub checkout_date: Date,
    pub reservation_code: Option<String>,
    pub provider_name: Option<String>,
    pub previous_cleaning_id: Option<Uuid>,
    pub previous_finished_at: Option<Timestamp>,
}

/// A manual cleaning has no `reservation_id`, and several calendars may list one reservation. So
/// this selects the most informative one that ends on the cleaning's date, else the cleaning's own.
pub async fn get_claim_context(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaning_id: Uuid,
) -> sqlx::Result<ClaimContext> {
    sqlx::query_as!(
        ClaimContext,
        r#"SELECT houses.address, owners.display_name AS owner_name, cleanings.checkout_date,
                  reservation.checkin_date AS "checkin_date?", reservation.reservation_code,
                  reservation.provider_name AS "provider_name?",
                  previous.id AS "previous_cleaning_id?",
                  previous.finished_at AS previous_finished_at
           FROM cleanings
           JOIN houses ON houses.id = cleanings.house_id
           JOIN owners ON owners.id = cleanings.owner_id
           LEFT JOIN LATERAL (
               SELECT checkin_date, reservation_code, provider_name
               FROM reservations
               JOIN calendar_connections ON calendar_connections.id = connection_id
               WHERE reservations.id = cleanings.reservation_id
                  OR (reservations.house_id = cleanings.house_id AND NOT cancelled
                      AND reservations.checkout_date = cleanings.checkout_date)
               ORDER BY cancelled, reservations.checkout_date <> cleanings.checkout_date,
                        ambiguous, reservation_code IS NULL, reservations.id
               LIMIT 1
           ) AS reservation ON true
           LEFT JOIN LATERAL (
               SELECT earlier.id, earlier.finished_at FROM cleanings AS earlier
               WHERE earlier.house_id = cleanings.house_id AND earlier.status = 'finished'
                 AND earlier.checkout_date < cleanings.checkout_date
               ORDER BY earlier.checkout_date DESC
               LIMIT 1
           ) AS previous ON true
           WHERE cleanings.owner_id = $1 AND cleanings.id = $2"#,
        owner_id,
        cleaning_id,
    )
    .fetch_one(executor)
    .await
}
