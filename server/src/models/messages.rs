pub mod threads;
pub mod unread_counts;

use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{
    enums::{TranslationStatus, UserRole},
    language::Language,
    session::Session,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    #[serde(skip)]
    pub sequence_number: i64,
    pub cleaner_id: Uuid,
    pub sender_role: UserRole,
    pub text: String,
    /// The sender's language setting when the message was sent.
    pub lang: Language,
    pub translated_text: Option<String>,
    pub translation_status: TranslationStatus,
    pub created_at: Timestamp,
    /// When the recipient read it.
    pub read_at: Option<Timestamp>,
}

pub struct NewMessage<'a> {
    pub id: Uuid,
    pub cleaner_id: Uuid,
    pub text: &'a str,
    pub translated_text: Option<&'a str>,
    pub translation_status: TranslationStatus,
    pub created_at: Timestamp,
}

/// Returns `None` when the id exists.
pub async fn insert_message(
    executor: impl PgExecutor<'_>,
    sender: &Session,
    message: NewMessage<'_>,
) -> sqlx::Result<Option<Message>> {
    sqlx::query_as!(
        Message,
        "INSERT INTO messages (owner_id, sender_role, lang, id, cleaner_id, text, translated_text,
                               translation_status, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT DO NOTHING
         RETURNING id, sequence_number, cleaner_id, sender_role, text, lang, translated_text,
                   translation_status, created_at, read_at",
        sender.owner_id,
        sender.role(),
        sender.language,
        message.id,
        message.cleaner_id,
        message.text,
        message.translated_text,
        message.translation_status,
        message.created_at,
    )
    .fetch_optional(executor)
    .await
}

/// Finds a message only if `sender` sent it, in the thread of `cleaner_id`.
pub async fn find_sent_message(
    executor: impl PgExecutor<'_>,
    sender: &Session,
    cleaner_id: Uuid,
    message_id: Uuid,
) -> sqlx::Result<Option<Message>> {
    sqlx::query_as!(
        Message,
        "SELECT id, sequence_number, cleaner_id, sender_role, text, lang, translated_text,
                translation_status, created_at, read_at
         FROM messages
         WHERE owner_id = $1 AND sender_role = $2 AND cleaner_id = $3 AND id = $4",
        sender.owner_id,
        sender.role(),
        cleaner_id,
        message_id,
    )
    .fetch_optional(executor)
    .await
}

/// Newest first.
pub async fn list_messages(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
    before_sequence_number: Option<i64>,
    limit: i64,
) -> sqlx::Result<Vec<Message>> {
    sqlx::query_as!(
        Message,
        "SELECT id, sequence_number, cleaner_id, sender_role, text, lang, translated_text,
                translation_status, created_at, read_at
         FROM messages
         WHERE owner_id = $1 AND cleaner_id = $2 AND sequence_number < $3
         ORDER BY sequence_number DESC LIMIT $4",
        owner_id,
        cleaner_id,
        before_sequence_number.unwrap_or(i64::MAX),
        limit,
    )
    .fetch_all(executor)
    .await
}
