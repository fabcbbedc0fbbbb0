pub mod overview;

use jiff_sqlx::{Time, Timestamp};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

pub struct HouseRow {
    pub id: Uuid,
    pub name: String,
    pub address: String,
    pub entry_notes: String,
    pub timezone: String,
    pub default_checkout: Time,
    pub default_checkin: Time,
    pub fee_cents: i64,
    pub default_cleaner_id: Option<Uuid>,
    pub supply_items: Vec<String>,
    pub checklist_updated_at: Timestamp,
}

/// The columns that the house form writes.
pub struct HouseFields<'a> {
    pub name: &'a str,
    pub address: &'a str,
    pub entry_notes: &'a str,
    pub timezone: &'a str,
    pub default_checkout: Time,
    pub default_checkin: Time,
    pub fee_cents: i64,
    pub supply_items: Vec<String>,
}

pub struct NewHouse<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub fields: HouseFields<'a>,
    pub default_cleaner_id: Option<Uuid>,
    pub created_at: Timestamp,
}

/// Returns false when the id exists.
pub async fn insert_house(
    executor: impl PgExecutor<'_>,
    house: NewHouse<'_>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO houses (
             id, owner_id, name, address, entry_notes, timezone, default_checkout, default_checkin,
             fee_cents, supply_items, default_cleaner_id, checklist_updated_at, created_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $12)
         ON CONFLICT DO NOTHING",
        house.id,
        house.owner_id,
        house.fields.name,
        house.fields.address,
        house.fields.entry_notes,
        house.fields.timezone,
        house.fields.default_checkout,
        house.fields.default_checkin,
        house.fields.fee_cents,
        &house.fields.supply_items,
        house.default_cleaner_id,
        house.created_at,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Does not find an archived house.
pub async fn find_house(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    house_id: Uuid,
) -> sqlx::Result<Option<HouseRow>> {
    sqlx::query_as!(
        HouseRow,
        "SELECT id, name, address, entry_notes, timezone, default_checkout, default_checkin,
                fee_cents, default_cleaner_id, supply_items, checklist_updated_at
         FROM houses WHERE owner_id = $1 AND id = $2 AND NOT archived",
        owner_id,
        house_id,
    )
    .fetch_optional(executor)
    .await
}

/// Does not count archived houses.
pub async fn count_houses(executor: impl PgExecutor<'_>, owner_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM houses WHERE owner_id = $1 AND NOT archived"#,
        owner_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn update_house(
    transaction: &mut PgConnection,
    house_id: Uuid,
    fields: HouseFields<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE houses
         SET name = $2, address = $3, entry_notes = $4, timezone = $5, default_checkout = $6,
             default_checkin = $7, fee_cents = $8, supply_items = $9
         WHERE id = $1 AND (
             name, address, entry_notes, timezone, default_checkout, default_checkin, fee_cents,
             supply_items
         ) <> ($2, $3, $4, $5, $6, $7, $8, $9)",
        house_id,
        fields.name,
        fields.address,
        fields.entry_notes,
        fields.timezone,
        fields.default_checkout,
        fields.default_checkin,
        fields.fee_cents,
        &fields.supply_items,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// The result is later than the previous value even if the clock is not: Finish compares the two
/// to tell which areas the cleaner's phone had.
pub async fn advance_checklist_updated_at(
    transaction: &mut PgConnection,
    house_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Timestamp> {
    sqlx::query_scalar!(
        "UPDATE houses
         SET checklist_updated_at = greatest($2, checklist_updated_at + interval '1 millisecond')
         WHERE id = $1
         RETURNING checklist_updated_at",
        house_id,
        now,
    )
    .fetch_one(transaction)
    .await
}

pub async fn update_default_cleaner(
    transaction: &mut PgConnection,
    house_id: Uuid,
    cleaner_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE houses SET default_cleaner_id = $2
         WHERE id = $1 AND default_cleaner_id IS DISTINCT FROM $2",
        house_id,
        cleaner_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Makes `successor_id` the default cleaner of every house that has `cleaner_id`.
pub async fn replace_default_cleaner(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    cleaner_id: Uuid,
    successor_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE houses SET default_cleaner_id = $3
         WHERE owner_id = $1 AND default_cleaner_id = $2 AND NOT archived",
        owner_id,
        cleaner_id,
        successor_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn archive_house(transaction: &mut PgConnection, house_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE houses SET archived = true WHERE id = $1 AND NOT archived",
        house_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Whether a write failed because PostgreSQL's time zone database lacks the house's `timezone`.
pub fn is_unknown_time_zone_error(error: &sqlx::Error) -> bool {
    const INVALID_PARAMETER_VALUE: &str = "22023";
    let sql_state = error.as_database_error().and_then(|error| error.code());
    sql_state.as_deref() == Some(INVALID_PARAMETER_VALUE)
}
