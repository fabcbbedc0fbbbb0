use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{compute_item_key, operations::FlagOperation};
use crate::domain::enums::SupplyState;

/// An item of the house's supply list is in the owner's language, and free text in the sender's.
pub async fn insert_flag(
    executor: impl PgExecutor<'_>,
    operation: &FlagOperation<'_>,
    created_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO supply_flags
             (id, owner_id, house_id, item, item_key, flagged_by, created_at, language)
         SELECT $1, owner_id, houses.id, $3, $4, $5, $6,
                CASE WHEN $3 = ANY(supply_items) THEN owners.language ELSE $7 END
         FROM houses JOIN owners ON owners.id = owner_id
         WHERE houses.id = $2",
        operation.id,
        operation.house_id,
        operation.item,
        compute_item_key(operation.item),
        operation.cleaner_id,
        created_at,
        operation.sender_language,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn update_flag_state(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    flag_id: Uuid,
    supply_state: SupplyState,
    now: Timestamp,
) -> sqlx::Result<()> {
    let bought_at = (supply_state == SupplyState::Bought).then_some(now);
    sqlx::query!(
        "UPDATE supply_flags SET state = $3, bought_at = $4
         WHERE owner_id = $1 AND id = $2 AND state <> $3",
        owner_id,
        flag_id,
        supply_state,
        bought_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns `None` when the owner has no such flag. An archived flag is left unchanged.
pub async fn archive_flag(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    flag_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "WITH updated AS (
             UPDATE supply_flags SET archived = true
             WHERE owner_id = $1 AND id = $2 AND NOT archived
         )
         SELECT id FROM supply_flags WHERE owner_id = $1 AND id = $2",
        owner_id,
        flag_id,
    )
    .fetch_optional(executor)
    .await
}
