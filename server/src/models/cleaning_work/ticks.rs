//! The last tick to arrive wins, except that a replaced cleaner overwrites only her own ticks.

use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::AssignedCleaning;

/// Returns whether the tick changed, or `None` when the cleaning's house has no such item.
pub async fn upsert_item_tick(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    item_id: Uuid,
    done: bool,
    ticked_at: Timestamp,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        r#"WITH item AS (
               SELECT id, owner_id FROM checklist_items WHERE house_id = $1 AND id = $2
           ), written AS (
               INSERT INTO checklist_ticks AS ticks (
                   item_id, owner_id, cleaning_id, cleaner_id, done, ticked_at
               )
               SELECT id, owner_id, $3, $4, $5, $6 FROM item
               ON CONFLICT (cleaning_id, item_id) DO UPDATE
               SET cleaner_id = $4, done = $5, ticked_at = $6
               WHERE CASE ticks.cleaner_id WHEN $4 THEN ticks.done <> $5 ELSE NOT $7 END
               RETURNING item_id
           )
           SELECT EXISTS (SELECT FROM written) AS "is_changed!" FROM item"#,
        cleaning.house_id,
        item_id,
        cleaning.id,
        cleaning.cleaner_id,
        done,
        ticked_at,
        cleaning.is_reassigned,
    )
    .fetch_optional(executor)
    .await
}

/// Creates a missing instance. Returns whether the tick changed, or `None` when the cleaning's
/// house has no such to-do.
pub async fn upsert_todo_tick(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    todo_id: Uuid,
    done: bool,
    ticked_at: Timestamp,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        r#"WITH todo AS (
               SELECT id, owner_id FROM todos WHERE house_id = $1 AND id = $2
           ), written AS (
               INSERT INTO todo_instances AS instances (
                   todo_id, owner_id, cleaning_id, ticked_by, done, ticked_at, done_on
               )
               SELECT id, owner_id, $3, $4, $5, $6, $7 FROM todo
               ON CONFLICT (cleaning_id, todo_id) DO UPDATE
               SET ticked_by = $4, done = $5, ticked_at = $6, done_on = $7
               WHERE instances.ticked_by IS NULL
                  OR CASE instances.ticked_by WHEN $4 THEN instances.done <> $5 ELSE NOT $8 END
               RETURNING todo_id
           )
           SELECT EXISTS (SELECT FROM written) AS "is_changed!" FROM todo"#,
        cleaning.house_id,
        todo_id,
        cleaning.id,
        cleaning.cleaner_id,
        done,
        ticked_at,
        done.then_some(cleaning.checkout_date),
        cleaning.is_reassigned,
    )
    .fetch_optional(executor)
    .await
}
