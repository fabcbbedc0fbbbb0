use futures_util::future::join_all;
use jiff::SignedDuration;
use jiff_sqlx::ToSqlx;

use crate::{
    domain::enums::DeliveryChannel, models::deliveries::claim_due_deliveries,
    services::delivery::attempt_delivery, state::AppState,
};

/// Longer than any attempt. After it, the deliveries of a process that died are due again.
const CLAIM_DURATION: SignedDuration = SignedDuration::from_mins(2);
const MAX_CONCURRENT_PUSHES: i64 = 32;
/// SMTP servers limit the connections of one client.
const MAX_CONCURRENT_EMAILS: i64 = 4;

/// Attempts every delivery of `channel` that is due.
pub async fn send_due_deliveries(state: &AppState, channel: DeliveryChannel) -> anyhow::Result<()> {
    let limit = match channel {
        DeliveryChannel::Push => MAX_CONCURRENT_PUSHES,
        DeliveryChannel::Email => MAX_CONCURRENT_EMAILS,
    };
    while !state.shutdown.is_cancelled() {
        let now = state.now();
        let expires_at = (now + CLAIM_DURATION).to_sqlx();
        let deliveries =
            claim_due_deliveries(&state.pool, channel, now.to_sqlx(), expires_at, limit).await?;
        if deliveries.is_empty() {
            break;
        }
        let attempts = deliveries
            .iter()
            .map(|delivery| attempt_delivery(state, delivery));
        // Unlike `try_join_all`, this lets the other attempts record their outcome after an error.
        for result in join_all(attempts).await {
            result?;
        }
    }
    Ok(())
}
