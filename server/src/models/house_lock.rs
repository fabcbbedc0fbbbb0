//! Every transaction that changes a cleaning's status, date or cleaner locks its house first.
//!
//! To avoid deadlocks, rows are locked in this order: houses by id, cleaners, the owner.

use jiff::tz::TimeZone;
use jiff_sqlx::Time;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::notifications::NotificationPayload;

/// A house whose row the current transaction has locked. It may be archived.
pub struct LockedHouse {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub name: String,
    pub timezone: String,
    pub default_checkout: Time,
    pub default_checkin: Time,
    pub fee_cents: i64,
    pub default_cleaner_id: Option<Uuid>,
    pub archived: bool,
}

impl LockedHouse {
    pub fn load_time_zone(&self) -> Result<TimeZone, jiff::Error> {
        TimeZone::get(&self.timezone)
    }

    pub fn build_house_payload(&self) -> NotificationPayload {
        NotificationPayload {
            house_id: Some(self.id),
            house_name: Some(self.name.clone()),
            timezone: Some(self.timezone.clone()),
            ..NotificationPayload::default()
        }
    }

    pub fn build_cleaning_payload(
        &self,
        cleaning_id: Uuid,
        checkout_at: jiff::Timestamp,
    ) -> NotificationPayload {
        NotificationPayload {
            cleaning_id: Some(cleaning_id),
            checkout_at: Some(checkout_at),
            ..self.build_house_payload()
        }
    }
}

pub async fn lock_house(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    house_id: Uuid,
) -> sqlx::Result<Option<LockedHouse>> {
    sqlx::query_as!(
        LockedHouse,
        "SELECT id, owner_id, name, timezone, default_checkout, default_checkin, fee_cents,
                default_cleaner_id, archived
         FROM houses WHERE owner_id = $1 AND id = $2
         FOR NO KEY UPDATE",
        owner_id,
        house_id,
    )
    .fetch_optional(transaction)
    .await
}

pub async fn lock_house_of_cleaning(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    cleaning_id: Uuid,
) -> sqlx::Result<Option<LockedHouse>> {
    let house_id = sqlx::query_scalar!(
        "SELECT house_id FROM cleanings WHERE owner_id = $1 AND id = $2",
        owner_id,
        cleaning_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    match house_id {
        Some(house_id) => lock_house(transaction, owner_id, house_id).await,
        None => Ok(None),
    }
}

/// Takes the house lock of each of the owner's cleanings among `cleaning_ids`.
pub async fn lock_houses_of_cleanings(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    cleaning_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM houses
         WHERE owner_id = $1 AND id IN (SELECT house_id FROM cleanings WHERE id = ANY($2))
         ORDER BY id
         FOR NO KEY UPDATE",
        owner_id,
        cleaning_ids,
    )
    .fetch_all(transaction)
    .await?;
    Ok(())
}

/// Takes the house lock of each of the owner's houses.
pub async fn lock_all_houses(transaction: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM houses WHERE owner_id = $1 ORDER BY id FOR NO KEY UPDATE",
        owner_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
