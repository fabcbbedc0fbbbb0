use jiff_sqlx::Timestamp;
use sqlx::{PgExecutor, types::Json};
use uuid::Uuid;

use crate::domain::{
    enums::{DeliveryChannel, DeliveryStatus, NotificationEvent},
    language::Language,
    notifications::NotificationPayload,
};

/// A delivery that this process is attempting, with its notification and its recipient.
pub struct ClaimedDelivery {
    pub notification_id: Uuid,
    pub channel: DeliveryChannel,
    /// Includes the current attempt.
    pub attempt_count: i32,
    pub owner_id: Uuid,
    pub recipient_id: Uuid,
    pub is_for_owner: bool,
    pub sequence_number: i64,
    pub batch_id: Uuid,
    pub summarized: bool,
    pub event: NotificationEvent,
    pub payload: Json<NotificationPayload>,
    pub created_at: Timestamp,
    pub language: Language,
    pub owner_email: String,
}

pub struct DeliveryUpdate {
    pub status: DeliveryStatus,
    pub sent_at: Option<Timestamp>,
    pub next_attempt_at: Option<Timestamp>,
}

pub struct BatchSummary {
    pub events: Vec<NotificationEvent>,
    pub cleaning_count: i64,
    pub house_count: i64,
}

/// Claims up to `limit` due deliveries, oldest first. Unless an outcome is recorded, they are due
/// again at `claim_expires_at`.
pub async fn claim_due_deliveries(
    executor: impl PgExecutor<'_>,
    channel: DeliveryChannel,
    now: Timestamp,
    claim_expires_at: Timestamp,
    limit: i64,
) -> sqlx::Result<Vec<ClaimedDelivery>> {
    sqlx::query_as!(
        ClaimedDelivery,
        r#"WITH due AS (
               SELECT notification_id FROM notification_deliveries
               WHERE channel = $1 AND next_attempt_at <= $2
               ORDER BY next_attempt_at
               LIMIT $4
               FOR UPDATE SKIP LOCKED
           ), claimed AS (
               UPDATE notification_deliveries
               SET attempt_count = attempt_count + 1, next_attempt_at = $3
               WHERE channel = $1 AND notification_id IN (SELECT notification_id FROM due)
               RETURNING notification_id, channel, attempt_count
           )
           SELECT notification_id, channel, attempt_count, notifications.owner_id, recipient_id,
                  cleaner_id IS NULL AS "is_for_owner!", notifications.sequence_number, batch_id,
                  summarized, event, payload AS "payload: _", notifications.created_at,
                  coalesce(cleaners.language, owners.language) AS "language!",
                  owners.email AS owner_email
           FROM claimed
           JOIN notifications ON notifications.id = notification_id
           JOIN owners ON owners.id = notifications.owner_id
           LEFT JOIN cleaners ON cleaners.id = cleaner_id
           ORDER BY notifications.sequence_number"#,
        channel,
        now,
        claim_expires_at,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Describes the notifications that the push of a summarized `delivery` stands for.
pub async fn summarize_batch(
    executor: impl PgExecutor<'_>,
    delivery: &ClaimedDelivery,
) -> sqlx::Result<BatchSummary> {
    sqlx::query_as!(
        BatchSummary,
        r#"SELECT coalesce(array_agg(event), '{}') AS "events!: Vec<NotificationEvent>",
                  count(DISTINCT payload -> 'cleaningId') AS "cleaning_count!",
                  count(DISTINCT payload -> 'houseId') AS "house_count!"
           FROM notifications
           WHERE owner_id = $1 AND recipient_id = $2 AND sequence_number >= $3
             AND batch_id = $4 AND summarized"#,
        delivery.owner_id,
        delivery.recipient_id,
        delivery.sequence_number,
        delivery.batch_id,
    )
    .fetch_one(executor)
    .await
}

/// Whether the cleaning of `delivery` was booked, moved or cancelled after its notification.
pub async fn is_superseded(
    executor: impl PgExecutor<'_>,
    delivery: &ClaimedDelivery,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM notifications
               WHERE owner_id = $1 AND recipient_id = $2 AND sequence_number > $3
                 AND event IN ('booked', 'moved', 'cancelled')
                 AND (payload ->> 'cleaningId')::uuid = $4
           ) AS "exists!""#,
        delivery.owner_id,
        delivery.recipient_id,
        delivery.sequence_number,
        delivery.payload.cleaning_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn update_delivery(
    executor: impl PgExecutor<'_>,
    delivery: &ClaimedDelivery,
    update: &DeliveryUpdate,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notification_deliveries SET status = $3, sent_at = $4, next_attempt_at = $5
         WHERE notification_id = $1 AND channel = $2",
        delivery.notification_id,
        delivery.channel,
        update.status,
        update.sent_at,
        update.next_attempt_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Copies the outcome of a summarized `delivery` to the other deliveries that its push stands for.
pub async fn update_summarized_deliveries(
    executor: impl PgExecutor<'_>,
    delivery: &ClaimedDelivery,
    update: &DeliveryUpdate,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notification_deliveries SET status = $5, sent_at = $6
         WHERE channel = 'push' AND notification_id IN (
             SELECT id FROM notifications
             WHERE owner_id = $1 AND recipient_id = $2 AND sequence_number > $3
               AND batch_id = $4 AND summarized
         )",
        delivery.owner_id,
        delivery.recipient_id,
        delivery.sequence_number,
        delivery.batch_id,
        update.status,
        update.sent_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Adds an email delivery to the notification of `delivery`, unless it has one.
pub async fn insert_fallback_email(
    executor: impl PgExecutor<'_>,
    delivery: &ClaimedDelivery,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notification_deliveries (notification_id, channel, owner_id, next_attempt_at)
         VALUES ($1, 'email', $2, $3)
         ON CONFLICT DO NOTHING",
        delivery.notification_id,
        delivery.owner_id,
        delivery.created_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}
