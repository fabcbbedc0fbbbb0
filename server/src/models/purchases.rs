mod writes;

use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::photos::{Photo, list_photos};
use crate::domain::{enums::PurchaseStatus, language::Language};

pub use writes::{NewPurchase, insert_purchase, load_purchase_payload, update_purchase_status};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Purchase {
    pub id: Uuid,
    pub cleaning_id: Uuid,
    pub house_id: Uuid,
    pub house_name: String,
    pub cleaner_id: Uuid,
    pub cleaner_name: String,
    pub description: String,
    pub amount_cents: i64,
    pub currency: String,
    pub status: PurchaseStatus,
    /// The phone's time, but never later than the purchase's arrival.
    pub created_at: Timestamp,
    pub photos: Vec<Photo>,
    #[serde(skip)]
    language: Language,
}

impl Purchase {
    /// The description with its author's language.
    pub fn get_source_text(&self) -> (&str, Language) {
        (&self.description, self.language)
    }
}

pub struct PurchaseFilter {
    pub owner_id: Uuid,
    pub cleaner_id: Option<Uuid>,
    pub status: Option<PurchaseStatus>,
}

/// With a `cleaner_id`, finds only her purchase.
pub async fn find_purchase(
    pool: &PgPool,
    owner_id: Uuid,
    purchase_id: Uuid,
    cleaner_id: Option<Uuid>,
) -> sqlx::Result<Option<Purchase>> {
    let purchase = load_purchases(pool, owner_id, &[purchase_id]).await?.pop();
    Ok(purchase.filter(|purchase| cleaner_id.is_none_or(|id| id == purchase.cleaner_id)))
}

/// Newest first, starting after the purchase `cursor_id`.
pub async fn list_purchases(
    pool: &PgPool,
    filter: PurchaseFilter,
    cursor_id: Option<Uuid>,
    row_limit: i64,
) -> sqlx::Result<Vec<Purchase>> {
    let purchase_ids = sqlx::query_scalar!(
        "SELECT id FROM purchases
         WHERE owner_id = $1
           AND ($2::uuid IS NULL OR cleaner_id = $2)
           AND ($3::purchase_status IS NULL OR status = $3)
           AND ($4::uuid IS NULL OR (created_at, sequence_number) < (
               SELECT created_at, sequence_number FROM purchases WHERE owner_id = $1 AND id = $4))
         ORDER BY created_at DESC, sequence_number DESC
         LIMIT $5",
        filter.owner_id,
        filter.cleaner_id,
        filter.status,
        cursor_id,
        row_limit,
    )
    .fetch_all(pool)
    .await?;
    load_purchases(pool, filter.owner_id, &purchase_ids).await
}

/// With a `cleaner_id`, lists only her purchases.
pub async fn list_cleaning_purchases(
    pool: &PgPool,
    owner_id: Uuid,
    cleaning_id: Uuid,
    cleaner_id: Option<Uuid>,
) -> sqlx::Result<Vec<Purchase>> {
    let purchase_ids = sqlx::query_scalar!(
        "SELECT id FROM purchases WHERE cleaning_id = $1 AND ($2::uuid IS NULL OR cleaner_id = $2)",
        cleaning_id,
        cleaner_id,
    )
    .fetch_all(pool)
    .await?;
    load_purchases(pool, owner_id, &purchase_ids).await
}

/// The purchases with their receipts, newest first.
async fn load_purchases(
    pool: &PgPool,
    owner_id: Uuid,
    purchase_ids: &[Uuid],
) -> sqlx::Result<Vec<Purchase>> {
    if purchase_ids.is_empty() {
        return Ok(Vec::new());
    }
    let mut purchases = sqlx::query!(
        "SELECT purchases.id, cleaning_id, house_id, houses.name AS house_name, cleaner_id,
                cleaners.display_name AS cleaner_name, description, amount_cents, currency, status,
                purchases.created_at, purchases.language
         FROM purchases
         JOIN houses ON houses.id = house_id
         JOIN cleaners ON cleaners.id = cleaner_id
         WHERE purchases.owner_id = $1 AND purchases.id = ANY($2)
         ORDER BY purchases.created_at DESC, purchases.sequence_number DESC",
        owner_id,
        purchase_ids,
    )
    .map(|row| Purchase {
        id: row.id,
        cleaning_id: row.cleaning_id,
        house_id: row.house_id,
        house_name: row.house_name,
        cleaner_id: row.cleaner_id,
        cleaner_name: row.cleaner_name,
        description: row.description,
        amount_cents: row.amount_cents,
        currency: row.currency,
        status: row.status,
        created_at: row.created_at,
        photos: Vec::new(),
        language: row.language,
    })
    .fetch_all(pool)
    .await?;

    let cleaning_ids: Vec<_> = purchases.iter().map(|row| row.cleaning_id).collect();
    let mut photos = list_photos(pool, owner_id, &cleaning_ids).await?;
    for purchase in &mut purchases {
        let is_receipt = |photo: &mut Photo| {
            photo.cleaning_id == purchase.cleaning_id && photo.purchase_id == Some(purchase.id)
        };
        purchase.photos = photos.extract_if(.., is_receipt).collect();
    }
    Ok(purchases)
}
