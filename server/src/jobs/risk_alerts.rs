use crate::{
    services::risk_alerts::{find_cleanings_to_alert, lock_and_alert_cleanings},
    state::AppState,
};

/// Alerts owners to their cleanings' new risks. An alert that fails is raised by the next run.
pub async fn raise_risk_alerts(state: &AppState) -> anyhow::Result<()> {
    for (owner_id, cleaning_ids) in find_cleanings_to_alert(state).await? {
        if let Err(error) = lock_and_alert_cleanings(state, owner_id, &cleaning_ids).await {
            tracing::error!(%owner_id, %error, "risk alert failed");
        }
    }
    Ok(())
}
