use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::language::Language;

/// A request to flag or unflag a supply item.
pub struct FlagOperation<'a> {
    /// Also the id of the flag, when the operation creates one.
    pub id: Uuid,
    pub owner_id: Uuid,
    pub house_id: Uuid,
    /// `None` for the owner's request.
    pub cleaner_id: Option<Uuid>,
    pub sender_language: Language,
    pub item: &'a str,
    pub needed: bool,
    pub occurred_at: Timestamp,
}

pub struct AppliedOperation {
    /// The item's open flag when the operation arrived.
    pub existing_flag_id: Option<Uuid>,
}

/// Returns false when the id exists.
pub async fn insert_operation(
    executor: impl PgExecutor<'_>,
    operation: &FlagOperation<'_>,
    existing_flag_id: Option<Uuid>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO supply_flag_operations
             (id, owner_id, house_id, cleaner_id, existing_flag_id, occurred_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT DO NOTHING",
        operation.id,
        operation.owner_id,
        operation.house_id,
        operation.cleaner_id,
        existing_flag_id,
        operation.occurred_at,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns `None` when the id belongs to another sender or house.
pub async fn find_applied_operation(
    executor: impl PgExecutor<'_>,
    operation: &FlagOperation<'_>,
) -> sqlx::Result<Option<AppliedOperation>> {
    sqlx::query_as!(
        AppliedOperation,
        "SELECT existing_flag_id FROM supply_flag_operations
         WHERE id = $1 AND house_id = $2 AND cleaner_id IS NOT DISTINCT FROM $3",
        operation.id,
        operation.house_id,
        operation.cleaner_id,
    )
    .fetch_optional(executor)
    .await
}
