use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, types::Json};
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

pub struct Credentials {
    pub owner_id: Uuid,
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
        owner.email, owner.password_hash, owner.display_name, owner.language, owner.currency, owner.created_at,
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
                  notify_prefs AS "notify_prefs: _", created_at
           FROM owners WHERE id = $1"#,
        owner_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_credentials(
    executor: impl PgExecutor<'_>,
    email: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS owner_id, password_hash FROM owners WHERE email = $1",
        email
    )
    .fetch_optional(executor)
    .await
}
