//! A sync fetches first, then locks the house and applies the responses in one transaction.

mod fetching;
mod planning;
mod pms;
mod responses;

use futures_util::future::try_join_all;
use uuid::Uuid;

use crate::{error::AppResult, models::calendar_sync::connections, state::AppState};

pub use planning::{remove_reservations, replan_cleanings};
pub use pms::list_pms_listings;

#[derive(Clone, Copy, Eq, PartialEq)]
pub enum SyncTrigger {
    /// Fetches every connection of the house.
    Schedule,
    /// "Sync now": fetches one connection, and applies an empty feed at once.
    Owner { connection_id: Uuid },
}

/// A failed fetch is not an error: it is recorded on its connection.
pub async fn sync_house(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
    trigger: SyncTrigger,
) -> AppResult<()> {
    let mut targets = connections::list_fetch_targets(&state.pool, owner_id, house_id).await?;
    if let SyncTrigger::Owner { connection_id } = trigger {
        targets.retain(|target| target.connection_id == connection_id);
    }
    if targets.is_empty() {
        return Ok(());
    }
    // The sync continues when no target remains, because a `feed_failing` alert may be due.
    let now = state.now().into();
    targets.retain(|target| target.retry_at.is_none_or(|retry_at| retry_at <= now));
    let fetches = targets
        .into_iter()
        .map(|target| fetching::fetch_connection(state, target));
    let responses = try_join_all(fetches).await?;
    responses::apply_responses(state, owner_id, house_id, responses, trigger).await
}
