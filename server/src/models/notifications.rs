use jiff_sqlx::{Timestamp, ToSqlx};
use sqlx::{PgConnection, PgExecutor, types::Json};
use uuid::Uuid;

use crate::domain::{
    delivery::compute_summarized_flags,
    enums::NotificationEvent,
    language::Language,
    notifications::{NotificationBatch, NotificationPayload},
    session::Session,
};

pub struct NotificationRow {
    pub id: Uuid,
    pub sequence_number: i64,
    pub event: NotificationEvent,
    pub payload: Json<NotificationPayload>,
    pub created_at: Timestamp,
    pub read_at: Option<Timestamp>,
    /// The language of `payload.text`, when that quotes a report or a purchase.
    pub text_language: Option<Language>,
}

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
    let ids: Vec<_> = notifications.iter().map(|_| Uuid::now_v7()).collect();
    let cleaner_ids: Vec<_> = notifications.iter().map(|row| row.cleaner_id).collect();
    let events: Vec<_> = notifications.iter().map(|row| row.event).collect();
    let payloads: Vec<_> = notifications.iter().map(|row| Json(&row.payload)).collect();
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO notifications
                 (owner_id, batch_id, created_at, id, cleaner_id, event, payload, summarized)
             SELECT $1, $2, $3, batch.*
             FROM unnest(
                 $4::uuid[], $5::uuid[], $6::notification_event[], $7::jsonb[], $8::boolean[]
             ) AS batch
             RETURNING id, sequence_number, cleaner_id, event, summarized
         ), first_summarized AS (
             SELECT min(sequence_number) FROM inserted WHERE summarized GROUP BY cleaner_id
         )
         INSERT INTO notification_deliveries (notification_id, channel, owner_id, next_attempt_at)
         SELECT inserted.id, channel, owners.id, CASE
             WHEN NOT summarized OR sequence_number IN (SELECT * FROM first_summarized) THEN $3
         END
         FROM inserted, owners, unnest(enum_range(NULL::delivery_channel)) AS channel
         WHERE owners.id = $1 AND CASE
             WHEN cleaner_id IS NULL THEN (notify_prefs -> event::text -> channel::text)::boolean
             ELSE channel = 'push'
         END",
        batch.owner_id,
        Uuid::now_v7(),
        batch.created_at.to_sqlx(),
        &ids,
        cleaner_ids as _,
        events as _,
        payloads as _,
        &compute_summarized_flags(notifications),
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// The caller's notifications below `before_sequence_number`, newest first.
pub async fn list_notifications(
    executor: impl PgExecutor<'_>,
    session: &Session,
    before_sequence_number: i64,
    limit: i64,
) -> sqlx::Result<Vec<NotificationRow>> {
    sqlx::query_as!(
        NotificationRow,
        r#"SELECT id, sequence_number, event, payload AS "payload: _", created_at, read_at,
                  coalesce(
                      (SELECT language FROM reports WHERE id = (payload ->> 'reportId')::uuid),
                      (SELECT language FROM purchases WHERE id = (payload ->> 'purchaseId')::uuid)
                  ) AS text_language
           FROM notifications
           WHERE owner_id = $1 AND recipient_id = $2 AND sequence_number < $3
           ORDER BY sequence_number DESC
           LIMIT $4"#,
        session.owner_id,
        session.user_id(),
        before_sequence_number,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Marks all of the caller's notifications read when `notification_ids` is `None`.
pub async fn mark_notifications_read(
    executor: impl PgExecutor<'_>,
    session: &Session,
    notification_ids: Option<&[Uuid]>,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET read_at = $4
         WHERE owner_id = $1 AND recipient_id = $2 AND read_at IS NULL
           AND ($3::uuid[] IS NULL OR id = ANY($3))",
        session.owner_id,
        session.user_id(),
        notification_ids,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
