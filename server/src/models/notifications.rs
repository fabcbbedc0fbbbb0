use jiff_sqlx::ToSqlx;
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use crate::domain::notifications::NotificationBatch;

/// Stores each notification, and one delivery for each channel that its recipient uses.
/// Call it once, in the transaction of the cause.
pub async fn insert_notifications(
    transaction: &mut PgConnection,
    batch: &NotificationBatch,
) -> sqlx::Result<()> {
    let notifications = &batch.notifications;
    if notifications.is_empty() {
        return Ok(());
    }
    let cleaner_ids: Vec<_> = notifications.iter().map(|row| row.cleaner_id).collect();
    let events: Vec<_> = notifications.iter().map(|row| row.event).collect();
    let payloads: Vec<_> = notifications.iter().map(|row| Json(&row.payload)).collect();
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO notifications (id, owner_id, batch_id, created_at, cleaner_id, event, payload)
             SELECT gen_random_uuid(), $1, $2, $3, batch.*
             FROM unnest($4::uuid[], $5::notification_event[], $6::jsonb[]) AS batch
             RETURNING id, cleaner_id, event
         )
         INSERT INTO notification_deliveries (notification_id, channel, owner_id, next_attempt_at)
         SELECT inserted.id, channel, owners.id, $3
         FROM inserted, owners, unnest(enum_range(NULL::delivery_channel)) AS channel
         WHERE owners.id = $1 AND CASE
             WHEN cleaner_id IS NULL THEN (notify_prefs -> event::text -> channel::text)::boolean
             ELSE channel = 'push'
         END",
        batch.owner_id,
        Uuid::now_v7(),
        batch.created_at.to_sqlx(),
        cleaner_ids as _,
        events as _,
        payloads as _,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
