use uuid::Uuid;

use super::{lock_assigned_cleaning, progress::record_progress};
use crate::{
    api_types::cleaning_work::{SetTickRequest, WorkAcknowledgement},
    error::{AppResult, OrNotFound},
    models::cleaning_work::ticks::{upsert_item_tick, upsert_todo_tick},
    services::todos::recompute_todo_instances,
    state::AppState,
};

#[derive(Clone, Copy)]
pub enum TickTarget {
    Item(Uuid),
    Todo(Uuid),
}

pub async fn set_tick(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    cleaning_id: Uuid,
    target: TickTarget,
    SetTickRequest { done, occurred_at }: SetTickRequest,
) -> AppResult<WorkAcknowledgement> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let (house, mut cleaning) =
        lock_assigned_cleaning(&mut transaction, owner_id, cleaner_id, cleaning_id).await?;
    let is_changed = match target {
        TickTarget::Item(item_id) => {
            upsert_item_tick(&mut *transaction, &cleaning, item_id, done, occurred_at)
                .await?
                .or_not_found("checklist item")?
        }
        TickTarget::Todo(todo_id) => {
            upsert_todo_tick(&mut *transaction, &cleaning, todo_id, done, occurred_at)
                .await?
                .or_not_found("to-do")?
        }
    };
    if is_changed {
        record_progress(
            &mut transaction,
            &house,
            &mut cleaning,
            occurred_at.into(),
            now,
        )
        .await?;
        if matches!(target, TickTarget::Todo(_)) {
            recompute_todo_instances(&mut transaction, &house, now).await?;
        }
    }
    transaction.commit().await?;
    Ok(cleaning.into())
}
