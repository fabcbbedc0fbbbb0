use jiff_sqlx::{Date, Timestamp};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExtraFee {
    pub id: Uuid,
    pub cleaner_id: Uuid,
    pub cleaning_id: Option<Uuid>,
    pub amount_cents: i64,
    pub earned_on: Date,
    pub note: String,
    pub voided: bool,
}

pub struct NewExtraFee<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub cleaner_id: Uuid,
    pub cleaning_id: Option<Uuid>,
    pub amount_cents: i64,
    pub earned_on: Date,
    pub note: &'a str,
    pub created_at: Timestamp,
}

/// Inserts nothing when the id exists, or when the cleaner has an unvoided fee for the cleaning.
pub async fn insert_extra_fee(
    executor: impl PgExecutor<'_>,
    extra_fee: NewExtraFee<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO extra_fees
             (id, owner_id, cleaner_id, cleaning_id, amount_cents, earned_on, note, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT DO NOTHING",
        extra_fee.id,
        extra_fee.owner_id,
        extra_fee.cleaner_id,
        extra_fee.cleaning_id,
        extra_fee.amount_cents,
        extra_fee.earned_on,
        extra_fee.note,
        extra_fee.created_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn find_extra_fee(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
    extra_fee_id: Uuid,
) -> sqlx::Result<Option<ExtraFee>> {
    sqlx::query_as!(
        ExtraFee,
        r#"SELECT id, cleaner_id, cleaning_id, amount_cents, earned_on, note,
                  voided_at IS NOT NULL AS "voided!"
           FROM extra_fees WHERE owner_id = $1 AND cleaner_id = $2 AND id = $3"#,
        owner_id,
        cleaner_id,
        extra_fee_id,
    )
    .fetch_optional(executor)
    .await
}

/// Checks every tenant, as the primary key does.
pub async fn is_extra_fee_id_taken(
    executor: impl PgExecutor<'_>,
    extra_fee_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM extra_fees WHERE id = $1) AS "is_taken!""#,
        extra_fee_id,
    )
    .fetch_one(executor)
    .await
}

/// Returns `None` when the owner has no such extra fee. A voided fee is left unchanged.
pub async fn void_extra_fee(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    extra_fee_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "WITH updated AS (
             UPDATE extra_fees SET voided_at = $3
             WHERE owner_id = $1 AND id = $2 AND voided_at IS NULL
         )
         SELECT id FROM extra_fees WHERE owner_id = $1 AND id = $2",
        owner_id,
        extra_fee_id,
        now,
    )
    .fetch_optional(executor)
    .await
}
