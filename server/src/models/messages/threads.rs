//! An owner has a thread with each of their cleaners. A cleaner has only her own.

use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::Message;
use crate::domain::session::Session;

pub struct ThreadRow {
    pub cleaner_id: Uuid,
    pub cleaner_name: String,
    pub archived: bool,
    pub unread_count: i64,
}

/// The most recently active first, then the empty ones by name.
pub async fn list_threads(
    executor: impl PgExecutor<'_>,
    reader: &Session,
) -> sqlx::Result<Vec<ThreadRow>> {
    sqlx::query_as!(
        ThreadRow,
        r#"SELECT id AS cleaner_id, display_name AS cleaner_name, archived,
                  (SELECT count(*) FROM messages
                   WHERE owner_id = $1 AND cleaner_id = cleaners.id
                     AND sender_role <> $3 AND read_at IS NULL) AS "unread_count!"
           FROM cleaners, LATERAL (
               SELECT max(sequence_number) AS last_sequence_number FROM messages
               WHERE owner_id = $1 AND cleaner_id = cleaners.id
           ) AS thread
           WHERE owner_id = $1 AND ($2::uuid IS NULL OR id = $2)
             AND (NOT archived OR last_sequence_number IS NOT NULL)
           ORDER BY last_sequence_number DESC NULLS LAST, lower(display_name), id"#,
        reader.owner_id,
        reader.cleaner_id,
        reader.role(),
    )
    .fetch_all(executor)
    .await
}

/// The newest message of each thread.
pub async fn list_last_messages(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_ids: &[Uuid],
) -> sqlx::Result<Vec<Message>> {
    sqlx::query_as!(
        Message,
        "SELECT id, sequence_number, cleaner_id, sender_role, text, lang, translated_text,
                translation_status, created_at, read_at
         FROM unnest($2::uuid[]) AS thread_id, LATERAL (
             SELECT * FROM messages WHERE owner_id = $1 AND cleaner_id = thread_id
             ORDER BY sequence_number DESC LIMIT 1
         ) AS last_message",
        owner_id,
        cleaner_ids,
    )
    .fetch_all(executor)
    .await
}

/// Marks the other person's messages read, and the `message` notifications that announced them.
pub async fn mark_thread_read(
    executor: impl PgExecutor<'_>,
    reader: &Session,
    cleaner_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH read_messages AS (
             UPDATE messages SET read_at = $5
             WHERE owner_id = $1 AND cleaner_id = $2 AND sender_role <> $3 AND read_at IS NULL
         )
         UPDATE notifications SET read_at = $5
         WHERE owner_id = $1 AND recipient_id = $4 AND read_at IS NULL
           AND event = 'message' AND (payload ->> 'cleanerId')::uuid = $2",
        reader.owner_id,
        cleaner_id,
        reader.role(),
        reader.user_id(),
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
