use sqlx::{PgExecutor, types::Json};
use uuid::Uuid;

use super::AssignedCleaning;
use crate::domain::cleaning_work::checklist::{ChecklistSnapshot, SnapshotArea, SnapshotItem};

/// Every area and item that the house has had, in checklist order with archived ones last.
pub async fn list_snapshot_areas(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
) -> sqlx::Result<Vec<SnapshotArea>> {
    sqlx::query!(
        r#"SELECT id, name, archived, added_at,
                  to_jsonb(ARRAY(
                      SELECT jsonb_build_object('id', id, 'text', text, 'archived', archived)
                      FROM checklist_items WHERE house_id = $1 AND area_id = areas.id
                      ORDER BY archived, sort_index, id
                  )) AS "items!: Json<Vec<SnapshotItem>>"
           FROM checklist_areas AS areas WHERE house_id = $1
           ORDER BY archived, sort_index, id"#,
        house_id,
    )
    .map(|row| SnapshotArea {
        id: row.id,
        name: row.name,
        archived: row.archived,
        added_at: row.added_at.into(),
        items: row.items.0,
    })
    .fetch_all(executor)
    .await
}

/// Stores `checklist` and copies the texts of the cleaning's to-dos, so that later edits to the
/// house do not change what the cleaning shows.
pub async fn freeze_texts(
    executor: impl PgExecutor<'_>,
    cleaning: &AssignedCleaning,
    checklist: &ChecklistSnapshot,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH frozen_todos AS (
             UPDATE todo_instances SET frozen_text = todos.text
             FROM todos WHERE cleaning_id = $1 AND todos.id = todo_id
         )
         INSERT INTO checklist_snapshots (cleaning_id, owner_id, checklist) VALUES ($1, $2, $3)",
        cleaning.id,
        cleaning.owner_id,
        Json(checklist) as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}
