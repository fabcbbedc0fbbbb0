use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    creation::require_single_cleaning_on_date, load_cleaning, lock_cleaning,
    notify_assigned_cleaner, require_open_cleaning,
};
use crate::{
    domain::{
        enums::{CancellationSource, CleaningStatus, NotificationEvent},
        notifications::NotificationBatch,
    },
    error::{AppError, AppResult, ErrorCode},
    models::{
        cleaners::lock_active_cleaner,
        cleanings::{CleaningSummary, writes},
        notifications::insert_notifications,
    },
    services::calendar_sync::replan_cleanings,
    state::AppState,
};

pub async fn cancel_cleaning(
    state: &AppState,
    owner_id: Uuid,
    cleaning_id: Uuid,
) -> AppResult<CleaningSummary> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let (house, cleaning) = lock_cleaning(&mut transaction, owner_id, cleaning_id).await?;
    if cleaning.status == CleaningStatus::Cancelled {
        return Ok(cleaning);
    }
    require_open_cleaning(&cleaning)?;

    let mut batch = NotificationBatch::new(owner_id, now);
    cancel_cleanings(&mut transaction, &[cleaning], &mut batch).await?;
    replan_cleanings(&mut transaction, &house, now, &mut batch).await?;
    insert_notifications(&mut transaction, &batch).await?;
    let cleaning = load_cleaning(&mut transaction, owner_id, cleaning_id).await?;
    transaction.commit().await?;
    Ok(cleaning)
}

/// Cancels `cleanings` on the owner's behalf. Their cleaners get `cancelled`.
pub async fn cancel_cleanings(
    transaction: &mut PgConnection,
    cleanings: &[CleaningSummary],
    batch: &mut NotificationBatch,
) -> AppResult<()> {
    for cleaning in cleanings {
        notify_assigned_cleaner(batch, cleaning, NotificationEvent::Cancelled);
    }
    let cleaning_ids: Vec<_> = cleanings.iter().map(|cleaning| cleaning.id).collect();
    Ok(writes::mark_cancelled(transaction, &cleaning_ids).await?)
}

/// Undoes the owner's cancellation. If its cleaner has been removed since, the cleaning goes to
/// the house's default cleaner.
pub async fn restore_cleaning(
    state: &AppState,
    owner_id: Uuid,
    cleaning_id: Uuid,
) -> AppResult<CleaningSummary> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let (house, cleaning) = lock_cleaning(&mut transaction, owner_id, cleaning_id).await?;
    match cleaning.cancelled_by {
        None => return Ok(cleaning),
        Some(CancellationSource::Sync) => {
            return Err(build_not_restorable_error("sync cancelled it"));
        }
        Some(CancellationSource::Owner) if house.archived => {
            return Err(build_not_restorable_error("its house is archived"));
        }
        Some(CancellationSource::Owner) => {}
    }
    let cleaner_id = match cleaning.cleaner_id {
        Some(id) if lock_active_cleaner(&mut *transaction, owner_id, id).await? => Some(id),
        _ => house.default_cleaner_id,
    };
    writes::mark_restored(&mut transaction, cleaning_id, cleaner_id).await?;
    require_single_cleaning_on_date(&mut transaction, house.id, cleaning.checkout_date).await?;

    let mut batch = NotificationBatch::new(owner_id, now);
    replan_cleanings(&mut transaction, &house, now, &mut batch).await?;
    let cleaning = load_cleaning(&mut transaction, owner_id, cleaning_id).await?;
    if cleaning.status == CleaningStatus::Cancelled {
        return Err(build_not_restorable_error(
            "its reservation is no longer in a calendar",
        ));
    }
    notify_assigned_cleaner(&mut batch, &cleaning, NotificationEvent::Booked);
    insert_notifications(&mut transaction, &batch).await?;
    transaction.commit().await?;
    Ok(cleaning)
}

fn build_not_restorable_error(cause: &str) -> AppError {
    AppError::new(
        ErrorCode::CleaningNotRestorable,
        format!("cleaning cannot be restored: {cause}"),
    )
}
