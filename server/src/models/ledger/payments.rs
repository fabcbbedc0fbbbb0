use jiff_sqlx::{Date, Timestamp};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub id: Uuid,
    pub cleaner_id: Uuid,
    pub amount_cents: i64,
    pub paid_on: Date,
    pub note: String,
    pub voided: bool,
}

pub struct NewPayment<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub cleaner_id: Uuid,
    pub amount_cents: i64,
    pub paid_on: Date,
    pub note: &'a str,
    pub created_at: Timestamp,
}

/// Returns false when the id exists.
pub async fn insert_payment(
    executor: impl PgExecutor<'_>,
    payment: NewPayment<'_>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO payments (id, owner_id, cleaner_id, amount_cents, paid_on, note, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT DO NOTHING",
        payment.id,
        payment.owner_id,
        payment.cleaner_id,
        payment.amount_cents,
        payment.paid_on,
        payment.note,
        payment.created_at,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn find_payment(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
    payment_id: Uuid,
) -> sqlx::Result<Option<Payment>> {
    sqlx::query_as!(
        Payment,
        r#"SELECT id, cleaner_id, amount_cents, paid_on, note, voided_at IS NOT NULL AS "voided!"
           FROM payments WHERE owner_id = $1 AND cleaner_id = $2 AND id = $3"#,
        owner_id,
        cleaner_id,
        payment_id,
    )
    .fetch_optional(executor)
    .await
}

/// Returns `None` when the owner has no such payment. A voided payment is left unchanged.
pub async fn void_payment(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    payment_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "WITH updated AS (
             UPDATE payments SET voided_at = $3
             WHERE owner_id = $1 AND id = $2 AND voided_at IS NULL
         )
         SELECT id FROM payments WHERE owner_id = $1 AND id = $2",
        owner_id,
        payment_id,
        now,
    )
    .fetch_optional(executor)
    .await
}
