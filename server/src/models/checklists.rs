use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct ChecklistArea {
    pub id: Uuid,
    pub name: String,
    pub items: Vec<ChecklistItem>,
}

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct ChecklistItem {
    pub id: Uuid,
    pub text: String,
}

/// The house's unarchived areas and items, in order.
pub async fn list_areas(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
) -> sqlx::Result<Vec<ChecklistArea>> {
    sqlx::query!(
        r#"SELECT id, name, (
               SELECT coalesce(
                   jsonb_agg(jsonb_build_object('id', id, 'text', text) ORDER BY sort_index), '[]'
               )
               FROM checklist_items
               WHERE house_id = $1 AND area_id = areas.id AND NOT archived
           ) AS "items!: Json<Vec<ChecklistItem>>"
           FROM checklist_areas AS areas
           WHERE house_id = $1 AND NOT archived
           ORDER BY sort_index"#,
        house_id,
    )
    .map(|row| ChecklistArea {
        id: row.id,
        name: row.name,
        items: row.items.0,
    })
    .fetch_all(executor)
    .await
}

/// Stores `areas` and archives the house's others. Returns false when an id is another house's.
pub async fn replace_areas(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    house_id: Uuid,
    areas: &[ChecklistArea],
    checklist_updated_at: Timestamp,
) -> sqlx::Result<bool> {
    let ids: Vec<_> = areas.iter().map(|area| area.id).collect();
    let names: Vec<_> = areas.iter().map(|area| area.name.clone()).collect();
    let result = sqlx::query!(
        "WITH removed AS (
             UPDATE checklist_areas SET archived = true
             WHERE house_id = $2 AND id <> ALL($4) AND NOT archived
         )
         INSERT INTO checklist_areas AS stored (owner_id, house_id, added_at, id, name, sort_index)
         SELECT $1, $2, $3, areas.*
         FROM unnest($4::uuid[], $5::text[]) WITH ORDINALITY AS areas
         ON CONFLICT (id) DO UPDATE
         SET name = excluded.name, sort_index = excluded.sort_index, archived = false,
             added_at = CASE WHEN stored.archived THEN excluded.added_at ELSE stored.added_at END
         WHERE stored.house_id = excluded.house_id",
        owner_id,
        house_id,
        checklist_updated_at,
        &ids,
        &names,
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() == ids.len() as u64)
}

/// Stores the items of `areas` and archives the house's others. Returns false when an id is
/// another house's.
pub async fn replace_items(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    house_id: Uuid,
    areas: &[ChecklistArea],
) -> sqlx::Result<bool> {
    let (ids, area_ids, texts): (Vec<_>, Vec<_>, Vec<_>) = areas
        .iter()
        .flat_map(|area| {
            area.items
                .iter()
                .map(|item| (item.id, area.id, item.text.clone()))
        })
        .collect();
    let result = sqlx::query!(
        "WITH removed AS (
             UPDATE checklist_items SET archived = true
             WHERE house_id = $2 AND id <> ALL($3) AND NOT archived
         )
         INSERT INTO checklist_items AS stored (owner_id, house_id, id, area_id, text, sort_index)
         SELECT $1, $2, items.*
         FROM unnest($3::uuid[], $4::uuid[], $5::text[]) WITH ORDINALITY AS items
         ON CONFLICT (id) DO UPDATE
         SET area_id = excluded.area_id, text = excluded.text, sort_index = excluded.sort_index,
             archived = false
         WHERE stored.house_id = excluded.house_id",
        owner_id,
        house_id,
        &ids,
        &area_ids,
        &texts,
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() == ids.len() as u64)
}
