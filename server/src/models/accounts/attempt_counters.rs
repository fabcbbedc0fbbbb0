use jiff_sqlx::Timestamp;
use sha2::{Digest, Sha256};
use sqlx::PgExecutor;

/// Returns 0 when the counter is absent or has expired.
pub async fn get_attempt_count(
    executor: impl PgExecutor<'_>,
    email: &str,
    action: &str,
    now: Timestamp,
) -> sqlx::Result<i32> {
    let attempt_count = sqlx::query_scalar!(
        "SELECT attempt_count FROM attempt_counters
         WHERE email_hash = $1 AND action = $2 AND expires_at > $3",
        hash_email(email),
        action,
        now,
    )
    .fetch_optional(executor)
    .await?;
    Ok(attempt_count.unwrap_or(0))
}

/// Returns the new count. An absent or expired counter starts at 1 and lasts until `expires_at`.
pub async fn increment_attempt_count(
    executor: impl PgExecutor<'_>,
    email: &str,
    action: &str,
    now: Timestamp,
    expires_at: Timestamp,
) -> sqlx::Result<i32> {
    sqlx::query_scalar!(
        "INSERT INTO attempt_counters AS counter (email_hash, action, attempt_count, expires_at)
         VALUES ($1, $2, 1, $4)
         ON CONFLICT (email_hash, action) DO UPDATE SET
             attempt_count =
                 CASE WHEN counter.expires_at > $3 THEN counter.attempt_count + 1 ELSE 1 END,
             expires_at = CASE WHEN counter.expires_at > $3 THEN counter.expires_at ELSE $4 END
         RETURNING attempt_count",
        hash_email(email),
        action,
        now,
        expires_at,
    )
    .fetch_one(executor)
    .await
}

pub async fn delete_counters(executor: impl PgExecutor<'_>, email: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM attempt_counters WHERE email_hash = $1",
        hash_email(email)
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_expired_counters(
    executor: impl PgExecutor<'_>,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM attempt_counters WHERE expires_at <= $1", now)
        .execute(executor)
        .await?;
    Ok(())
}

/// `email` is whatever was typed in that field, which may be a password.
fn hash_email(email: &str) -> Vec<u8> {
    Sha256::digest(email).to_vec()
}
