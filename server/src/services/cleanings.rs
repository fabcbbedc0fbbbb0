//! The owner's actions on cleanings, and the lists of cleanings.

pub mod assignment;
pub mod cancellation;
pub mod creation;
pub mod lists;
pub mod times;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::{
        enums::{CleaningStatus, NotificationEvent},
        notifications::NotificationBatch,
    },
    error::{AppError, AppResult, ErrorCode, OrNotFound},
    models::{
        cleanings::{CleaningSummary, find_cleaning},
        house_lock::{LockedHouse, lock_house_of_cleaning},
    },
};

/// Takes the house lock, then reads the cleaning.
async fn lock_cleaning(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    cleaning_id: Uuid,
) -> AppResult<(LockedHouse, CleaningSummary)> {
    let house = lock_house_of_cleaning(transaction, owner_id, cleaning_id)
        .await?
        .or_not_found("cleaning")?;
    let cleaning = load_cleaning(transaction, owner_id, cleaning_id).await?;
    Ok((house, cleaning))
}

async fn load_cleaning(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    cleaning_id: Uuid,
) -> AppResult<CleaningSummary> {
    find_cleaning(transaction, owner_id, cleaning_id)
        .await?
        .or_not_found("cleaning")
}

/// Rejects a finished or cancelled cleaning.
pub fn require_open_cleaning(cleaning: &CleaningSummary) -> AppResult<()> {
    match cleaning.status {
        CleaningStatus::Scheduled | CleaningStatus::InProgress => Ok(()),
        CleaningStatus::Finished => Err(AppError::new(
            ErrorCode::CleaningFinished,
            "cleaning is finished",
        )),
        CleaningStatus::Cancelled => Err(AppError::new(
            ErrorCode::CleaningCancelled,
            "cleaning is cancelled",
        )),
    }
}

fn notify_assigned_cleaner(
    batch: &mut NotificationBatch,
    cleaning: &CleaningSummary,
    event: NotificationEvent,
) {
    if let Some(cleaner_id) = cleaning.cleaner_id {
        batch.notify_cleaner(cleaner_id, event, cleaning.build_payload());
    }
}
