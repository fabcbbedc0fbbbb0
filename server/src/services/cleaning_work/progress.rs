//! What new work does to its cleaning. Callers skip this for a replay, which changed nothing.

use jiff::Timestamp;
use sqlx::PgConnection;

use crate::{
    domain::{
        enums::CleaningStatus,
        notifications::{AttentionReason, NotificationBatch, NotificationPayload},
    },
    error::AppResult,
    models::{
        cleaning_work::{AssignedCleaning, late_work::insert_late_work, mark_started},
        house_lock::LockedHouse,
        notifications::insert_notifications,
    },
};

/// Starts the cleaning for a tick or photo from `occurred_at`, unless the work is late.
pub async fn record_progress(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    cleaning: &mut AssignedCleaning,
    occurred_at: Timestamp,
    now: Timestamp,
) -> AppResult<()> {
    if cleaning.is_work_late() {
        return record_late_work(transaction, house, cleaning, now).await;
    }
    if cleaning.status == CleaningStatus::Scheduled {
        cleaning.status = CleaningStatus::InProgress;
    }
    Ok(mark_started(transaction, cleaning, occurred_at.into()).await?)
}

/// Alerts the owner, once per cleaning and cleaner.
pub async fn record_late_work(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    cleaning: &AssignedCleaning,
    now: Timestamp,
) -> AppResult<()> {
    if insert_late_work(&mut *transaction, cleaning).await? {
        let mut batch = NotificationBatch::new(house.owner_id, now);
        batch.alert_owner(
            AttentionReason::LateWork,
            build_work_payload(house, cleaning),
        );
        insert_notifications(transaction, &batch).await?;
    }
    Ok(())
}

pub fn build_work_payload(house: &LockedHouse, cleaning: &AssignedCleaning) -> NotificationPayload {
    NotificationPayload {
        cleaner_id: Some(cleaning.cleaner_id),
        actor_name: Some(cleaning.cleaner_name.clone()),
        next_checkin_at: cleaning.next_checkin_at.map(Into::into),
        ..house.build_cleaning_payload(cleaning.id, cleaning.checkout_at.into())
    }
}
