use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{language::Language, token::Token};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Cleaner {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub owner_name: String,
    pub owner_language: Language,
    pub currency: String,
    pub display_name: String,
    pub language: Language,
    pub has_active_link: bool,
    pub link_revoked: bool,
    pub archived: bool,
    pub last_seen_at: Option<Timestamp>,
}

pub struct NewCleaner<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub display_name: &'a str,
    pub language: Language,
    pub created_at: Timestamp,
}

pub struct CleanerKey {
    pub id: Uuid,
    pub owner_id: Uuid,
}

/// Returns false when the id exists.
pub async fn insert_cleaner(
    executor: impl PgExecutor<'_>,
    cleaner: NewCleaner<'_>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO cleaners (id, owner_id, display_name, language, created_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING",
        cleaner.id,
        cleaner.owner_id,
        cleaner.display_name,
        cleaner.language,
        cleaner.created_at,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Finds an archived cleaner too.
pub async fn find_cleaner(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
) -> sqlx::Result<Option<Cleaner>> {
    Ok(select_cleaners(executor, owner_id, Some(cleaner_id))
        .await?
        .pop())
}

/// The owner's unarchived cleaners, by name.
pub async fn list_cleaners(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Cleaner>> {
    select_cleaners(executor, owner_id, None).await
}

async fn select_cleaners(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Option<Uuid>,
) -> sqlx::Result<Vec<Cleaner>> {
    sqlx::query_as!(
        Cleaner,
        r#"SELECT cleaners.id, owner_id, owners.display_name AS owner_name,
                  owners.language AS owner_language, owners.currency, cleaners.display_name,
                  cleaners.language, link_token_hash IS NOT NULL AS "has_active_link!",
                  link_revoked, archived, last_seen_at
           FROM cleaners JOIN owners ON owners.id = owner_id
           WHERE owner_id = $1 AND (cleaners.id = $2 OR ($2 IS NULL AND NOT archived))
           ORDER BY lower(cleaners.display_name), cleaners.id"#,
        owner_id,
        cleaner_id,
    )
    .fetch_all(executor)
    .await
}

/// A `None` keeps the stored value.
pub async fn update_cleaner(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
    display_name: Option<&str>,
    language: Option<Language>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cleaners
         SET display_name = coalesce($3, display_name), language = coalesce($4, language)
         WHERE owner_id = $1 AND id = $2 AND NOT archived
             AND (display_name <> $3 OR language <> $4)",
        owner_id,
        cleaner_id,
        display_name,
        language,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn archive_cleaner(executor: impl PgExecutor<'_>, cleaner_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cleaners SET archived = true WHERE id = $1",
        cleaner_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns false when the owner has no such unarchived cleaner. The row lock makes a concurrent
/// removal wait, so that it also hands over what this transaction gives her.
pub async fn lock_active_cleaner(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM cleaners WHERE owner_id = $1 AND id = $2 AND NOT archived FOR SHARE",
        owner_id,
        cleaner_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.is_some())
}

/// Also waits for the transactions that have inserted a reference to one of the cleaners.
pub async fn lock_all_cleaners(executor: impl PgExecutor<'_>, owner_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM cleaners WHERE owner_id = $1 ORDER BY id FOR UPDATE",
        owner_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// The row lock makes a concurrent revocation wait, so that it also deletes the new session.
pub async fn lock_cleaner_by_link(
    executor: impl PgExecutor<'_>,
    link_token: &Token,
) -> sqlx::Result<Option<CleanerKey>> {
    sqlx::query_as!(
        CleanerKey,
        "SELECT id, owner_id FROM cleaners WHERE link_token_hash = $1 FOR SHARE",
        link_token.compute_hash(),
    )
    .fetch_optional(executor)
    .await
}

/// A `link_token` of `None` revokes the link. Returns false when the owner has no such cleaner.
pub async fn update_link_token(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
    link_token: Option<&Token>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE cleaners SET link_token_hash = $3, link_revoked = $3::bytea IS NULL
         WHERE owner_id = $1 AND id = $2 AND NOT archived",
        owner_id,
        cleaner_id,
        link_token.map(Token::compute_hash),
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_last_seen(
    executor: impl PgExecutor<'_>,
    cleaner_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cleaners SET last_seen_at = $2 WHERE id = $1",
        cleaner_id,
        now
    )
    .execute(executor)
    .await?;
    Ok(())
}
