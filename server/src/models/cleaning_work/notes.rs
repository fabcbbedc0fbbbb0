use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::AssignedCleaning;
use crate::domain::{cleaning_work::notes::CleanerNotes, language::Language, session::Session};

/// Returns whether the text changed.
pub async fn upsert_notes(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    text: &str,
    language: Language,
    written_at: Timestamp,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO cleaning_notes (cleaning_id, cleaner_id, owner_id, text, language, written_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (cleaning_id, cleaner_id) DO UPDATE
         SET text = $4, language = $5, written_at = $6
         WHERE cleaning_notes.text <> $4",
        cleaning.id,
        cleaning.cleaner_id,
        cleaning.owner_id,
        text,
        language,
        written_at,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// An owner reads every cleaner's notes, and a cleaner reads her own.
pub async fn list_notes(
    executor: impl PgExecutor<'_>,
    viewer: &Session,
    cleaning_id: Uuid,
) -> sqlx::Result<Vec<CleanerNotes>> {
    sqlx::query_as!(
        CleanerNotes,
        "SELECT display_name AS cleaner_name, text, notes.language
         FROM cleaning_notes AS notes JOIN cleaners ON cleaners.id = cleaner_id
         WHERE notes.owner_id = $1 AND cleaning_id = $2 AND text <> ''
           AND ($3::uuid IS NULL OR cleaner_id = $3)
         ORDER BY written_at, cleaner_id",
        viewer.owner_id,
        cleaning_id,
        viewer.cleaner_id,
    )
    .fetch_all(executor)
    .await
}
