//! One attempt at a claimed delivery, and the record of its outcome.

mod push;

use anyhow::Context;
use jiff_sqlx::ToSqlx;

use crate::{
    domain::{
        delivery::{DeliveryOutcome, compute_retry_time},
        enums::{DeliveryChannel, DeliveryStatus},
        notification_text::{render_notification, render_notification_email},
    },
    models::deliveries::{self, ClaimedDelivery, DeliveryUpdate},
    state::AppState,
};

/// Fails only when the outcome cannot be recorded.
pub async fn attempt_delivery(state: &AppState, delivery: &ClaimedDelivery) -> sqlx::Result<()> {
    let result = match delivery.channel {
        DeliveryChannel::Push => push::send_push(state, delivery).await,
        DeliveryChannel::Email => send_email(state, delivery).await,
    };
    let outcome = result.unwrap_or_else(|error| {
        tracing::warn!(
            notification_id = %delivery.notification_id,
            channel = ?delivery.channel,
            attempt_count = delivery.attempt_count,
            "delivery failed: {error:#}"
        );
        DeliveryOutcome::TransientFailure
    });
    record_outcome(state, delivery, outcome).await
}

async fn send_email(
    state: &AppState,
    delivery: &ClaimedDelivery,
) -> anyhow::Result<DeliveryOutcome> {
    let mailer = state.integrations.mailer.as_ref();
    let mailer = mailer.context("SMTP_URL is not set")?;
    let (payload, language) = (&delivery.payload, delivery.language);
    let created_at = delivery.created_at.to_jiff();
    let text = render_notification(delivery.event, payload, created_at, language);
    let email = render_notification_email(&delivery.owner_email, &text, payload, language);
    mailer.send_email(&email).await?;
    Ok(DeliveryOutcome::Sent)
}

async fn record_outcome(
    state: &AppState,
    delivery: &ClaimedDelivery,
    outcome: DeliveryOutcome,
) -> sqlx::Result<()> {
    let now = state.now();
    let (status, sent_at, next_attempt_at) = match outcome {
        DeliveryOutcome::Sent => (DeliveryStatus::Sent, Some(now), None),
        DeliveryOutcome::PermanentFailure => (DeliveryStatus::Failed, None, None),
        DeliveryOutcome::TransientFailure => {
            let retry_time = compute_retry_time(delivery.channel, delivery.attempt_count, now);
            (DeliveryStatus::Failed, None, retry_time)
        }
    };
    let update = DeliveryUpdate {
        status,
        sent_at: sent_at.map(ToSqlx::to_sqlx),
        next_attempt_at: next_attempt_at.map(ToSqlx::to_sqlx),
    };

    let mut transaction = state.pool.begin().await?;
    deliveries::update_delivery(&mut *transaction, delivery, &update).await?;
    if delivery.summarized {
        deliveries::update_summarized_deliveries(&mut *transaction, delivery, &update).await?;
    }
    let is_push = delivery.channel == DeliveryChannel::Push;
    if is_push && delivery.is_for_owner && status == DeliveryStatus::Failed {
        deliveries::insert_fallback_email(&mut *transaction, delivery).await?;
    }
    transaction.commit().await
}
