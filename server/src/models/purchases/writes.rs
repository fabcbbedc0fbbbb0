use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::{
    enums::PurchaseStatus, language::Language, notifications::NotificationPayload,
};

pub struct NewPurchase<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub house_id: Uuid,
    pub cleaning_id: Uuid,
    pub cleaner_id: Uuid,
    pub description: &'a str,
    pub language: Language,
    pub amount_cents: i64,
    pub currency: &'a str,
    pub occurred_at: Timestamp,
    pub received_at: Timestamp,
}

/// Returns false when the id exists.
pub async fn insert_purchase(
    executor: impl PgExecutor<'_>,
    purchase: NewPurchase<'_>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO purchases (id, owner_id, house_id, cleaning_id, cleaner_id, description,
                                language, amount_cents, currency, occurred_at, received_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT DO NOTHING",
        purchase.id,
        purchase.owner_id,
        purchase.house_id,
        purchase.cleaning_id,
        purchase.cleaner_id,
        purchase.description,
        purchase.language,
        purchase.amount_cents,
        purchase.currency,
        purchase.occurred_at,
        purchase.received_at,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns the purchase's cleaner id when the status changed. Of concurrent calls with the same
/// `status`, only the first changes it.
pub async fn update_purchase_status(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    purchase_id: Uuid,
    status: PurchaseStatus,
    now: Timestamp,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE purchases SET status = $3, reviewed_at = $4
         WHERE owner_id = $1 AND id = $2 AND status <> $3
         RETURNING cleaner_id",
        owner_id,
        purchase_id,
        status,
        now,
    )
    .fetch_optional(executor)
    .await
}

/// The notification payload for the purchase's current state. The actor is the cleaner until the
/// owner has reviewed the purchase.
pub async fn load_purchase_payload(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    purchase_id: Uuid,
) -> sqlx::Result<NotificationPayload> {
    let row = sqlx::query!(
        "SELECT house_id, houses.name AS house_name, cleaner_id, description, amount_cents,
                purchases.currency, status,
                CASE WHEN reviewed_at IS NULL THEN cleaners.display_name
                     ELSE owners.display_name END AS actor_name
         FROM purchases
         JOIN houses ON houses.id = house_id
         JOIN cleaners ON cleaners.id = cleaner_id
         JOIN owners ON owners.id = purchases.owner_id
         WHERE purchases.owner_id = $1 AND purchases.id = $2",
        owner_id,
        purchase_id,
    )
    .fetch_one(executor)
    .await?;
    Ok(NotificationPayload {
        house_id: Some(row.house_id),
        house_name: Some(row.house_name),
        cleaner_id: Some(row.cleaner_id),
        actor_name: row.actor_name,
        purchase_id: Some(purchase_id),
        purchase_status: Some(row.status),
        amount_cents: Some(row.amount_cents),
        currency: Some(row.currency),
        text: Some(row.description),
        ..NotificationPayload::default()
    })
}
