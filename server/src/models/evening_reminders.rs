use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

pub struct ReminderCandidate {
    pub cleaning_id: Uuid,
    pub owner_id: Uuid,
    pub house_id: Uuid,
    pub checkout_at: Timestamp,
    pub timezone: String,
}

pub struct ClaimedReminder {
    pub cleaner_id: Uuid,
    pub next_checkin_at: Option<Timestamp>,
}

/// Every owner's assigned, scheduled cleanings in the interval that lack their date's reminder.
pub async fn list_candidates(
    executor: impl PgExecutor<'_>,
    min_checkout_at: Timestamp,
    max_checkout_at: Timestamp,
) -> sqlx::Result<Vec<ReminderCandidate>> {
    sqlx::query_as!(
        ReminderCandidate,
        "SELECT cleanings.id AS cleaning_id, cleanings.owner_id, house_id, checkout_at, timezone
         FROM cleanings JOIN houses ON houses.id = house_id
         WHERE status = 'scheduled' AND cleaner_id IS NOT NULL AND checkout_at BETWEEN $1 AND $2
           AND NOT EXISTS (
               SELECT FROM evening_reminders
               WHERE cleaning_id = cleanings.id AND checkout_date = cleanings.checkout_date
           )
         ORDER BY checkout_at",
        min_checkout_at,
        max_checkout_at,
    )
    .fetch_all(executor)
    .await
}

/// Records the reminder. Returns `None` when another process has, or when the cleaning was moved,
/// started, cancelled or unassigned after `candidate` was read.
pub async fn claim_reminder(
    executor: impl PgExecutor<'_>,
    candidate: &ReminderCandidate,
) -> sqlx::Result<Option<ClaimedReminder>> {
    sqlx::query_as!(
        ClaimedReminder,
        r#"WITH inserted AS (
               INSERT INTO evening_reminders (cleaning_id, checkout_date, owner_id)
               SELECT id, checkout_date, owner_id FROM cleanings
               WHERE id = $1 AND checkout_at = $2
                 AND status = 'scheduled' AND cleaner_id IS NOT NULL
               ON CONFLICT DO NOTHING
               RETURNING cleaning_id
           )
           SELECT cleaner_id AS "cleaner_id!", next_checkin_at
           FROM inserted JOIN cleanings ON cleanings.id = cleaning_id"#,
        candidate.cleaning_id,
        candidate.checkout_at,
    )
    .fetch_optional(executor)
    .await
}
