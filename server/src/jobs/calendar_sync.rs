use tokio::task::JoinSet;

use crate::{
    models::calendar_sync::schedules::{DueHouse, claim_due_house},
    services::calendar_sync::{SyncTrigger, sync_house},
    state::AppState,
};

/// A sync spends nearly all its time on the fetch, during which it holds no database connection.
const MAX_CONCURRENT_HOUSES: usize = 48;

/// Syncs each house that is due. Runs may overlap, in one process or several: a house is claimed
/// just before its sync starts.
pub async fn sync_due_houses(state: &AppState) -> anyhow::Result<()> {
    let mut syncs = JoinSet::new();
    let result = start_due_syncs(state, &mut syncs).await;
    // Claimed houses are not due again for 30 minutes, so they finish even after a failed claim.
    while syncs.join_next().await.is_some() {}
    Ok(result?)
}

async fn start_due_syncs(state: &AppState, syncs: &mut JoinSet<()>) -> sqlx::Result<()> {
    while !state.shutdown.is_cancelled()
        && let Some(house) = claim_due_house(&state.pool, state.now().into()).await?
    {
        syncs.spawn(sync_claimed_house(state.clone(), house));
        if syncs.len() == MAX_CONCURRENT_HOUSES {
            syncs.join_next().await;
        }
    }
    Ok(())
}

async fn sync_claimed_house(state: AppState, DueHouse { owner_id, house_id }: DueHouse) {
    if let Err(error) = sync_house(&state, owner_id, house_id, SyncTrigger::Schedule).await {
        tracing::error!(%house_id, %error, "scheduled calendar sync failed");
    }
}
