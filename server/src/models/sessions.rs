use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::{language::Language, token::Token};

pub struct SessionRow {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub cleaner_id: Option<Uuid>,
    pub language: Language,
    pub cleaner_last_seen_at: Option<Timestamp>,
}

pub async fn insert_session(
    executor: impl PgExecutor<'_>,
    token: &Token,
    owner_id: Uuid,
    cleaner_id: Option<Uuid>,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sessions (id, token_hash, owner_id, cleaner_id, created_at)
         VALUES (gen_random_uuid(), $1, $2, $3, $4)",
        token.compute_hash(),
        owner_id,
        cleaner_id,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn find_session(
    executor: impl PgExecutor<'_>,
    token: &Token,
) -> sqlx::Result<Option<SessionRow>> {
    sqlx::query_as!(
        SessionRow,
        r#"SELECT sessions.id, sessions.owner_id, sessions.cleaner_id,
                  coalesce(cleaners.language, owners.language) AS "language!",
                  cleaners.last_seen_at AS cleaner_last_seen_at
           FROM sessions
           JOIN owners ON owners.id = sessions.owner_id
           LEFT JOIN cleaners ON cleaners.id = sessions.cleaner_id
           WHERE sessions.token_hash = $1"#,
        token.compute_hash(),
    )
    .fetch_optional(executor)
    .await
}

pub async fn is_session_active(
    executor: impl PgExecutor<'_>,
    session_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM sessions WHERE id = $1) AS "exists!""#,
        session_id
    )
    .fetch_one(executor)
    .await
}

pub async fn delete_session(executor: impl PgExecutor<'_>, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(executor)
        .await?;
    Ok(())
}

/// Deletes the owner's own sessions, except `kept_session_id`. Cleaners stay signed in.
pub async fn delete_owner_sessions(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions
         WHERE owner_id = $1 AND cleaner_id IS NULL AND id IS DISTINCT FROM $2",
        owner_id,
        kept_session_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_cleaner_sessions(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE owner_id = $1 AND cleaner_id = $2",
        owner_id,
        cleaner_id
    )
    .execute(executor)
    .await?;
    Ok(())
}
