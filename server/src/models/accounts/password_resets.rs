use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::language::Language;

pub struct PasswordReset {
    pub owner_id: Uuid,
    pub code_hash: String,
}

/// Returns the owner's language, or `None` when `email` has no account.
pub async fn upsert_reset(
    executor: impl PgExecutor<'_>,
    email: &str,
    code_hash: &str,
    expires_at: Timestamp,
) -> sqlx::Result<Option<Language>> {
    sqlx::query_scalar!(
        r#"INSERT INTO password_resets (owner_id, code_hash, expires_at)
           SELECT id, $2, $3 FROM owners WHERE email = $1
           ON CONFLICT (owner_id) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0
           RETURNING (SELECT language FROM owners WHERE id = owner_id) AS "language!""#,
        email,
        code_hash,
        expires_at,
    )
    .fetch_optional(executor)
    .await
}

/// Counts one attempt. Returns `None` when `email` has no unexpired code with an attempt left.
pub async fn claim_reset_attempt(
    executor: impl PgExecutor<'_>,
    email: &str,
    max_attempts: i32,
    now: Timestamp,
) -> sqlx::Result<Option<PasswordReset>> {
    sqlx::query_as!(
        PasswordReset,
        "UPDATE password_resets SET attempt_count = attempt_count + 1
         FROM owners
         WHERE owners.id = owner_id AND email = $1 AND attempt_count < $2 AND expires_at > $3
         RETURNING owner_id, code_hash",
        email,
        max_attempts,
        now,
    )
    .fetch_optional(executor)
    .await
}

/// Returns false when a concurrent request has used or replaced the code.
pub async fn consume_reset(
    executor: impl PgExecutor<'_>,
    reset: &PasswordReset,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM password_resets WHERE owner_id = $1 AND code_hash = $2",
        reset.owner_id,
        reset.code_hash,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_reset(executor: impl PgExecutor<'_>, owner_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM password_resets WHERE owner_id = $1", owner_id)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn delete_expired_resets(
    executor: impl PgExecutor<'_>,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM password_resets WHERE expires_at <= $1", now)
        .execute(executor)
        .await?;
    Ok(())
}
