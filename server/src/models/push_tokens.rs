use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::{notifications::PushDevice, session::Session};

pub async fn upsert_push_token(
    executor: impl PgExecutor<'_>,
    session: &Session,
    device: &PushDevice,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO push_tokens
             (session_id, owner_id, recipient_id, token, platform, registered_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (session_id) DO UPDATE SET token = $4, platform = $5, registered_at = $6",
        session.id,
        session.owner_id,
        session.user_id(),
        device.token,
        device.platform as _,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// The recipient's distinct devices, most recently registered first.
pub async fn list_devices(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    recipient_id: Uuid,
    limit: i64,
) -> sqlx::Result<Vec<PushDevice>> {
    sqlx::query_as!(
        PushDevice,
        r#"SELECT token, platform AS "platform: _" FROM push_tokens
           WHERE owner_id = $1 AND recipient_id = $2
           GROUP BY token, platform
           ORDER BY max(registered_at) DESC, token
           LIMIT $3"#,
        owner_id,
        recipient_id,
        limit,
    )
    .fetch_all(executor)
    .await
}

pub async fn delete_session_token(
    executor: impl PgExecutor<'_>,
    session_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM push_tokens WHERE session_id = $1", session_id)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn delete_tokens(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    tokens: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM push_tokens WHERE owner_id = $1 AND token = ANY($2)",
        owner_id,
        tokens,
    )
    .execute(executor)
    .await?;
    Ok(())
}
