use crate::{
    domain::{
        delivery::{DeliveryOutcome, MAX_DEVICES_PER_PUSH},
        enums::NotificationEvent,
        evening_reminder::is_reminder_due,
        notification_text::{NotificationText, render_notification, render_summary, truncate_text},
        notifications::NotificationPayload,
    },
    integrations::push_gateway::PushMessage,
    models::{
        deliveries::{self, BatchSummary, ClaimedDelivery},
        push_tokens,
    },
    state::AppState,
};

/// APNs and FCM refuse a push over 4 KB, and the text is in both its body and its payload.
const MAX_PUSH_TEXT_LENGTH: usize = 200;

/// A push counts as sent when one device accepts it: a retry would repeat it on that device.
pub async fn send_push(
    state: &AppState,
    delivery: &ClaimedDelivery,
) -> anyhow::Result<DeliveryOutcome> {
    let Some(gateway) = &state.integrations.push_gateway else {
        return Ok(DeliveryOutcome::PermanentFailure);
    };
    let (pool, owner_id, recipient_id) = (&state.pool, delivery.owner_id, delivery.recipient_id);
    let devices =
        push_tokens::list_devices(pool, owner_id, recipient_id, MAX_DEVICES_PER_PUSH).await?;
    if devices.is_empty() || is_stale(state, delivery).await? {
        return Ok(DeliveryOutcome::PermanentFailure);
    }

    let (payload, text) = if delivery.summarized {
        build_summary_content(delivery, deliveries::summarize_batch(pool, delivery).await?)
    } else {
        build_single_content(delivery)
    };
    let message = PushMessage {
        recipient_id,
        event: delivery.event,
        payload,
        title: text.title,
        body: text.body,
        devices,
    };
    let receipt = gateway.send(&message).await?;

    if !receipt.unregistered_tokens.is_empty() {
        push_tokens::delete_tokens(pool, owner_id, &receipt.unregistered_tokens).await?;
    }
    Ok(if receipt.accepted_count > 0 {
        DeliveryOutcome::Sent
    } else if receipt.unregistered_tokens.len() == message.devices.len() {
        DeliveryOutcome::PermanentFailure
    } else {
        DeliveryOutcome::TransientFailure
    })
}

/// Whether the push would now mislead: "tomorrow" after midnight, or a retry that would arrive
/// after a later change to the same cleaning.
async fn is_stale(state: &AppState, delivery: &ClaimedDelivery) -> sqlx::Result<bool> {
    if delivery.event == NotificationEvent::Reminder
        && let Some(checkout_at) = delivery.payload.checkout_at
        && !is_reminder_due(checkout_at, &delivery.payload.load_time_zone(), state.now())
    {
        return Ok(true);
    }
    if delivery.attempt_count == 1 || delivery.summarized {
        return Ok(false);
    }
    deliveries::is_superseded(&state.pool, delivery).await
}

fn build_single_content(delivery: &ClaimedDelivery) -> (NotificationPayload, NotificationText) {
    let mut payload = delivery.payload.0.clone();
    payload.text = payload
        .text
        .map(|text| truncate_text(&text, MAX_PUSH_TEXT_LENGTH));
    let created_at = delivery.created_at.to_jiff();
    let text = render_notification(delivery.event, &payload, created_at, delivery.language);
    (payload, text)
}

fn build_summary_content(
    delivery: &ClaimedDelivery,
    summary: BatchSummary,
) -> (NotificationPayload, NotificationText) {
    let mut payload = NotificationPayload {
        cleaning_count: Some(summary.cleaning_count),
        ..NotificationPayload::default()
    };
    if summary.house_count == 1 {
        payload.house_id = delivery.payload.house_id;
        payload.house_name = delivery.payload.house_name.clone();
    }
    let text = render_summary(&summary.events, &payload, delivery.language);
    (payload, text)
}
