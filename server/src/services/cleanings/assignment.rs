use sqlx::PgConnection;
use uuid::Uuid;

use super::{load_cleaning, lock_cleaning, notify_assigned_cleaner, require_open_cleaning};
use crate::{
    domain::{enums::NotificationEvent, notifications::NotificationBatch},
    error::{AppError, AppResult},
    models::{
        cleaners::lock_active_cleaner,
        cleanings::{CleaningSummary, writes},
        notifications::insert_notifications,
    },
    state::AppState,
};

pub async fn assign_cleaning(
    state: &AppState,
    owner_id: Uuid,
    cleaning_id: Uuid,
    cleaner_id: Option<Uuid>,
) -> AppResult<CleaningSummary> {
    let mut transaction = state.pool.begin().await?;
    let (_, cleaning) = lock_cleaning(&mut transaction, owner_id, cleaning_id).await?;
    if cleaning.cleaner_id == cleaner_id {
        return Ok(cleaning);
    }
    require_assignable_cleaner(&mut transaction, owner_id, cleaner_id).await?;
    require_open_cleaning(&cleaning)?;

    let mut batch = NotificationBatch::new(owner_id, state.now());
    assign_cleanings(&mut transaction, &[cleaning], cleaner_id, &mut batch).await?;
    insert_notifications(&mut transaction, &batch).await?;
    let cleaning = load_cleaning(&mut transaction, owner_id, cleaning_id).await?;
    transaction.commit().await?;
    Ok(cleaning)
}

/// Gives `cleanings` to `cleaner_id`, who gets `booked`. A previous cleaner gets `cancelled`.
pub async fn assign_cleanings(
    transaction: &mut PgConnection,
    cleanings: &[CleaningSummary],
    cleaner_id: Option<Uuid>,
    batch: &mut NotificationBatch,
) -> AppResult<()> {
    let mut changed_ids = Vec::new();
    for cleaning in cleanings
        .iter()
        .filter(|cleaning| cleaning.cleaner_id != cleaner_id)
    {
        changed_ids.push(cleaning.id);
        notify_assigned_cleaner(batch, cleaning, NotificationEvent::Cancelled);
        if let Some(cleaner_id) = cleaner_id {
            batch.notify_cleaner(
                cleaner_id,
                NotificationEvent::Booked,
                cleaning.build_payload(),
            );
        }
    }
    Ok(writes::update_cleaner(transaction, &changed_ids, cleaner_id).await?)
}

/// Accepts no cleaner, or an unarchived cleaner of this owner.
pub async fn require_assignable_cleaner(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    cleaner_id: Option<Uuid>,
) -> AppResult<()> {
    if let Some(cleaner_id) = cleaner_id
        && !lock_active_cleaner(transaction, owner_id, cleaner_id).await?
    {
        return Err(AppError::not_found("cleaner"));
    }
    Ok(())
}
