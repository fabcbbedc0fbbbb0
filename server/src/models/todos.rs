pub mod carry_over;
pub mod instances;

use jiff_sqlx::Date;
use serde::Serialize;
use sqlx::{PgExecutor, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::house_lock::LockedHouse;
use crate::domain::todos::Recurrence;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Todo {
    pub id: Uuid,
    pub house_id: Uuid,
    pub text: String,
    pub recurrence: Recurrence,
    pub active: bool,
    /// The date of the next cleaning that has this to-do.
    pub next_date: Option<Date>,
    /// True for a "once" that was done.
    pub completed: bool,
}

pub struct TodoFields<'a> {
    pub id: Uuid,
    pub text: &'a str,
    pub recurrence: Recurrence,
    pub active: bool,
}

/// Returns false when the id exists.
pub async fn insert_todo(
    executor: impl PgExecutor<'_>,
    house: &LockedHouse,
    todo: TodoFields<'_>,
    today: Date,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO todos (owner_id, house_id, id, text, recurrence, active, start_date)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT DO NOTHING",
        house.owner_id,
        house.id,
        todo.id,
        todo.text,
        Json(todo.recurrence) as _,
        todo.active,
        today,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// A change to `recurrence` or `active` restarts the recurrence on `today`.
pub async fn update_todo(
    executor: impl PgExecutor<'_>,
    house: &LockedHouse,
    todo: TodoFields<'_>,
    today: Date,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE todos
         SET text = $3, recurrence = $4, active = $5,
             start_date = CASE WHEN (recurrence, active) = ($4, $5) THEN start_date ELSE $6 END
         WHERE house_id = $1 AND id = $2 AND (text, recurrence, active) <> ($3, $4, $5)",
        house.id,
        todo.id,
        todo.text,
        Json(todo.recurrence) as _,
        todo.active,
        today,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn archive_todo(
    executor: impl PgExecutor<'_>,
    house: &LockedHouse,
    todo_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE todos SET archived = true WHERE house_id = $1 AND id = $2 AND NOT archived",
        house.id,
        todo_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub struct TodoHeader {
    pub house_id: Uuid,
    pub archived: bool,
}

pub async fn find_todo_header(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    todo_id: Uuid,
) -> sqlx::Result<Option<TodoHeader>> {
    sqlx::query_as!(
        TodoHeader,
        "SELECT house_id, archived FROM todos WHERE owner_id = $1 AND id = $2",
        owner_id,
        todo_id,
    )
    .fetch_optional(executor)
    .await
}

/// The house's unarchived to-dos or, given `todo_id`, only that one, even if it is archived.
pub async fn list_todos(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
    todo_id: Option<Uuid>,
    today: Date,
) -> sqlx::Result<Vec<Todo>> {
    sqlx::query!(
        r#"SELECT id, text, recurrence AS "recurrence: Json<Recurrence>", active,
                  (SELECT min(checkout_date)
                   FROM todo_instances JOIN cleanings ON cleanings.id = cleaning_id
                   WHERE todo_id = todos.id AND done_on IS NULL
                     AND (status = 'in_progress' OR (status = 'scheduled' AND checkout_date >= $3))
                  ) AS next_date,
                  (SELECT max(done_on) FROM todo_instances WHERE todo_id = todos.id) AS last_done_on
           FROM todos WHERE house_id = $1 AND (id = $2 OR ($2 IS NULL AND NOT archived))
           ORDER BY sequence_number"#,
        house_id,
        todo_id,
        today,
    )
    .map(|row| Todo {
        id: row.id,
        house_id,
        text: row.text,
        recurrence: row.recurrence.0,
        active: row.active,
        next_date: row.next_date,
        completed: row
            .recurrence
            .is_completed(row.last_done_on.map(Into::into)),
    })
    .fetch_all(executor)
    .await
}
