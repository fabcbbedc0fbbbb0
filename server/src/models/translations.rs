use std::collections::BTreeMap;

use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::language::Language;

pub struct StoredTranslation {
    pub source_text: String,
    /// `None` while the translation is pending.
    pub translated_text: Option<String>,
}

pub struct PendingTranslation {
    pub id: Uuid,
    pub source_text: String,
    pub source_language: Language,
    pub target_language: Language,
}

pub struct CompletedTranslation {
    pub id: Uuid,
    pub translated_text: String,
}

pub async fn list_translations(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    target_language: Language,
    source_texts: &[&str],
) -> sqlx::Result<Vec<StoredTranslation>> {
    sqlx::query_as!(
        StoredTranslation,
        "SELECT source_text, translated_text FROM translations
         WHERE owner_id = $1 AND target_language = $2
           AND source_hash = ANY (ARRAY(SELECT md5(unnest($3::text[]))))",
        owner_id,
        target_language,
        source_texts as _,
    )
    .fetch_all(executor)
    .await
}

/// The map's order is the insertion order, so two concurrent calls cannot deadlock.
pub async fn insert_pending_translations(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    target_language: Language,
    languages_by_text: BTreeMap<&str, Language>,
    now: Timestamp,
) -> sqlx::Result<()> {
    let (source_texts, source_languages): (Vec<_>, Vec<_>) = languages_by_text.into_iter().unzip();
    sqlx::query!(
        "INSERT INTO translations
             (id, owner_id, target_language, next_attempt_at, source_text, source_language)
         SELECT gen_random_uuid(), $1, $2, $3, source.*
         FROM unnest($4::text[], $5::language_tag[]) AS source
         ON CONFLICT DO NOTHING",
        owner_id,
        target_language,
        now,
        source_texts as _,
        source_languages as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Claims due rows by scheduling their next attempt: after 1 minute, doubling up to 64 minutes.
pub async fn claim_pending_translations(
    executor: impl PgExecutor<'_>,
    now: Timestamp,
    limit: i64,
) -> sqlx::Result<Vec<PendingTranslation>> {
    sqlx::query_as!(
        PendingTranslation,
        "WITH due AS (
             SELECT id FROM translations
             WHERE translated_text IS NULL AND next_attempt_at <= $1
             ORDER BY next_attempt_at LIMIT $2
             FOR UPDATE SKIP LOCKED
         )
         UPDATE translations
         SET attempt_count = attempt_count + 1,
             next_attempt_at = $1 + interval '1 minute' * 2 ^ least(attempt_count, 6)
         FROM due WHERE translations.id = due.id
         RETURNING translations.id, source_text, source_language, target_language",
        now,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// One statement, so that an app refetches once for the whole batch.
pub async fn update_translated_texts(
    executor: impl PgExecutor<'_>,
    translations: Vec<CompletedTranslation>,
) -> sqlx::Result<()> {
    let (ids, translated_texts): (Vec<_>, Vec<_>) = translations
        .into_iter()
        .map(|translation| (translation.id, translation.translated_text))
        .unzip();
    sqlx::query!(
        "UPDATE translations SET translated_text = completed.translated_text
         FROM unnest($1::uuid[], $2::text[]) AS completed (id, translated_text)
         WHERE translations.id = completed.id",
        &ids,
        &translated_texts,
    )
    .execute(executor)
    .await?;
    Ok(())
}
