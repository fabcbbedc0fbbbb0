use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::language::Language;

#[derive(Deserialize, Serialize, ToSchema)]
pub struct ChannelPrefs {
    pub push: bool,
    pub email: bool,
}

#[derive(Deserialize, Serialize, ToSchema)]
pub struct NotifyPrefs {
    pub finished: ChannelPrefs,
    pub message: ChannelPrefs,
    pub attention: ChannelPrefs,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Owner {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    pub language: Language,
    pub currency: String,
    /// The ledger has an entry, so `currency` can no longer change.
    pub currency_locked: bool,
    #[schema(value_type = NotifyPrefs)]
    pub notify_prefs: Json<NotifyPrefs>,
    pub created_at: Timestamp,
}

pub struct NewOwner<'a> {
    pub email: &'a str,
    pub password_hash: &'a str,
    pub display_name: &'a str,
    pub language: Language,
    pub currency: &'a str,
    pub created_at: Timestamp,
}

/// A `None` field keeps its stored value.
pub struct OwnerChanges {
    pub display_name: Option<String>,
    pub language: Option<Language>,
    pub currency: Option<String>,
    pub notify_prefs: Option<NotifyPrefs>,
}

pub struct Credentials {
    pub owner_id: Uuid,
    pub email: String,
    pub password_hash: String,
}

/// Returns `None` when the email already has an account.
pub async fn insert_owner(
    executor: impl PgExecutor<'_>,
    owner: NewOwner<'_>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO owners (id, email, password_hash, display_name, language, currency, created_at)
         VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6)
         ON CONFLICT (email) DO NOTHING
         RETURNING id",
        owner.email,
        owner.password_hash,
        owner.display_name,
        owner.language,
        owner.currency,
        owner.created_at,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_owner(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<Option<Owner>> {
    sqlx::query_as!(
        Owner,
        r#"SELECT id, email, display_name, language, currency,
                  notify_prefs AS "notify_prefs: _", created_at,
                  EXISTS (SELECT FROM ledger_entries WHERE owner_id = $1) AS "currency_locked!"
           FROM owners WHERE id = $1"#,
        owner_id,
    )
    .fetch_optional(executor)
    .await
}

/// Waits for any transaction that holds this lock or `ledger::lock_currency`.
pub async fn lock_owner(transaction: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM owners WHERE id = $1 FOR NO KEY UPDATE",
        owner_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn update_owner(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    changes: OwnerChanges,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE owners
         SET display_name = coalesce($2, display_name), language = coalesce($3, language),
             currency = coalesce($4, currency), notify_prefs = coalesce($5, notify_prefs)
         WHERE id = $1
           AND (display_name <> $2 OR language <> $3 OR currency <> $4 OR notify_prefs <> $5)",
        owner_id,
        changes.display_name,
        changes.language,
        changes.currency,
        changes.notify_prefs.map(Json) as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Every row of the tenant cascades from the owner's.
pub async fn delete_owner(transaction: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM owners WHERE id = $1", owner_id)
        .execute(transaction)
        .await?;
    Ok(())
}

pub async fn find_credentials(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS owner_id, email, password_hash FROM owners WHERE id = $1",
        owner_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_credentials_by_email(
    executor: impl PgExecutor<'_>,
    email: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS owner_id, email, password_hash FROM owners WHERE email = $1",
        email,
    )
    .fetch_optional(executor)
    .await
}

/// Returns false when the password has changed since `credentials` were read. The row lock makes
/// a concurrent change wait, so that it also deletes a session created in this transaction.
pub async fn lock_credentials(
    transaction: &mut PgConnection,
    credentials: &Credentials,
) -> sqlx::Result<bool> {
    let owner_id = sqlx::query_scalar!(
        "SELECT id FROM owners WHERE id = $1 AND password_hash = $2 FOR SHARE",
        credentials.owner_id,
        credentials.password_hash,
    )
    .fetch_optional(transaction)
    .await?;
    Ok(owner_id.is_some())
}

pub async fn update_password_hash(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE owners SET password_hash = $2 WHERE id = $1",
        owner_id,
        password_hash
    )
    .execute(executor)
    .await?;
    Ok(())
}
