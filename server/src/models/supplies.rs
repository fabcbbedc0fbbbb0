pub mod operations;
mod writes;

use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{enums::SupplyState, language::Language};

pub use writes::{archive_flag, insert_flag, update_flag_state};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SupplyFlag {
    pub id: Uuid,
    pub house_id: Uuid,
    pub house_name: String,
    pub item: String,
    pub state: SupplyState,
    /// The cleaner's id. Null for an item that the owner added.
    pub flagged_by: Option<Uuid>,
    pub flagged_by_name: Option<String>,
    pub created_at: Timestamp,
    #[serde(skip)]
    pub language: Language,
    #[serde(skip)]
    pub archived: bool,
}

pub struct NeededSupply {
    pub item: String,
    pub language: Language,
}

/// The items of the house's open flags, oldest first.
pub async fn list_needed_supplies(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
) -> sqlx::Result<Vec<NeededSupply>> {
    sqlx::query_as!(
        NeededSupply,
        "SELECT item, language FROM supply_flags
         WHERE house_id = $1 AND state = 'needed' AND NOT archived
         ORDER BY created_at, sequence_number",
        house_id,
    )
    .fetch_all(executor)
    .await
}

/// Matches `item` in any letter case.
pub async fn find_open_flag_id(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
    item: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM supply_flags
         WHERE house_id = $1 AND item_key = $2 AND state = 'needed' AND NOT archived",
        house_id,
        compute_item_key(item),
    )
    .fetch_optional(executor)
    .await
}

/// Finds an archived flag too.
pub async fn find_flag(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    flag_id: Uuid,
) -> sqlx::Result<Option<SupplyFlag>> {
    Ok(load_flags(executor, owner_id, &[flag_id]).await?.pop())
}

/// The flags of unarchived houses that are needed, or were bought at `bought_since` or later.
pub async fn list_flags(
    pool: &PgPool,
    owner_id: Uuid,
    bought_since: Timestamp,
) -> sqlx::Result<Vec<SupplyFlag>> {
    let flag_ids = sqlx::query_scalar!(
        "SELECT flags.id FROM supply_flags AS flags JOIN houses ON houses.id = house_id
         WHERE flags.owner_id = $1 AND NOT flags.archived AND NOT houses.archived
           AND (bought_at IS NULL OR bought_at >= $2)",
        owner_id,
        bought_since,
    )
    .fetch_all(pool)
    .await?;
    load_flags(pool, owner_id, &flag_ids).await
}

/// By house name, then oldest first.
async fn load_flags(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    flag_ids: &[Uuid],
) -> sqlx::Result<Vec<SupplyFlag>> {
    sqlx::query_as!(
        SupplyFlag,
        r#"SELECT flags.id, house_id, houses.name AS house_name, item, state, flagged_by,
                  (SELECT display_name FROM cleaners WHERE id = flagged_by) AS flagged_by_name,
                  flags.created_at, flags.language, flags.archived
           FROM supply_flags AS flags JOIN houses ON houses.id = house_id
           WHERE flags.owner_id = $1 AND flags.id = ANY($2)
           ORDER BY lower(houses.name), house_id, flags.created_at, flags.sequence_number"#,
        owner_id,
        flag_ids,
    )
    .fetch_all(executor)
    .await
}

fn compute_item_key(item: &str) -> String {
    item.to_lowercase()
}
