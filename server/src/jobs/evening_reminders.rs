use jiff::tz::TimeZone;
use jiff_sqlx::ToSqlx;

use crate::{
    domain::{
        enums::NotificationEvent,
        evening_reminder::{MAX_REMINDER_LEAD_TIME, is_reminder_due},
        notifications::{NotificationBatch, NotificationPayload},
    },
    models::{
        evening_reminders::{ReminderCandidate, claim_reminder, list_candidates},
        house_lock::lock_house,
        notifications::insert_notifications,
    },
    state::AppState,
};

/// Notifies the cleaner of each of tomorrow's cleanings, from 19:00 house-local time.
pub async fn create_evening_reminders(state: &AppState) -> anyhow::Result<()> {
    let now = state.now();
    let max_checkout_at = now + MAX_REMINDER_LEAD_TIME;
    for candidate in list_candidates(&state.pool, now.to_sqlx(), max_checkout_at.to_sqlx()).await? {
        if let Err(error) = create_reminder_if_due(state, &candidate).await {
            let cleaning_id = candidate.cleaning_id;
            tracing::error!(%cleaning_id, "cannot create the evening reminder: {error:#}");
        }
    }
    Ok(())
}

async fn create_reminder_if_due(
    state: &AppState,
    candidate: &ReminderCandidate,
) -> anyhow::Result<()> {
    let (checkout_at, now) = (candidate.checkout_at.to_jiff(), state.now());
    if !is_reminder_due(checkout_at, &TimeZone::get(&candidate.timezone)?, now) {
        return Ok(());
    }
    let mut transaction = state.pool.begin().await?;
    if let Some(house) =
        lock_house(&mut transaction, candidate.owner_id, candidate.house_id).await?
        && let Some(reminder) = claim_reminder(&mut *transaction, candidate).await?
    {
        let payload = NotificationPayload {
            next_checkin_at: reminder.next_checkin_at.map(|instant| instant.to_jiff()),
            ..house.build_cleaning_payload(candidate.cleaning_id, checkout_at)
        };
        let mut batch = NotificationBatch::new(house.owner_id, now);
        batch.notify_cleaner(reminder.cleaner_id, NotificationEvent::Reminder, payload);
        insert_notifications(&mut transaction, &batch).await?;
    }
    Ok(transaction.commit().await?)
}
