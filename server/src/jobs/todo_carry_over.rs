use crate::{
    error::AppResult,
    models::{
        house_lock::lock_house,
        todos::carry_over::{OverdueCleaning, list_overdue_cleanings, mark_carried_over},
    },
    services::todos::recompute_todo_instances,
    state::AppState,
};

/// Once a cleaning's date passes without a Finish, the next cleaning gets its undone to-dos
/// too. Replanning is idempotent, so concurrent runs need no claim.
pub async fn carry_over_todos(state: &AppState) -> anyhow::Result<()> {
    for cleaning in list_overdue_cleanings(&state.pool, state.now().into()).await? {
        if let Err(error) = replan_house(state, &cleaning).await {
            tracing::error!(house_id = %cleaning.house_id, %error, "to-do carry-over failed");
        }
    }
    Ok(())
}

async fn replan_house(state: &AppState, cleaning: &OverdueCleaning) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    if let Some(house) = lock_house(&mut transaction, cleaning.owner_id, cleaning.house_id).await? {
        recompute_todo_instances(&mut transaction, &house, state.now()).await?;
        mark_carried_over(&mut *transaction, cleaning.id).await?;
    }
    Ok(transaction.commit().await?)
}
