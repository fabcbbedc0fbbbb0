//! The to-dos of each cleaning.

use jiff_sqlx::Date;
use sqlx::{PgExecutor, types::Json};
use uuid::Uuid;

use crate::domain::{
    cleaning_work::checklist::CleaningTask,
    limits::MAX_TODO_INTERVAL,
    todos::{CandidateCleaning, Recurrence, TodoSchedule},
};

pub struct TodoInstanceKey {
    pub cleaning_id: Uuid,
    pub todo_id: Uuid,
}

pub async fn list_active_schedules(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
) -> sqlx::Result<Vec<TodoSchedule>> {
    sqlx::query!(
        r#"SELECT id, recurrence AS "recurrence: Json<Recurrence>", start_date,
                  (SELECT max(done_on) FROM todo_instances WHERE todo_id = todos.id) AS last_done_on
           FROM todos WHERE house_id = $1 AND active AND NOT archived"#,
        house_id,
    )
    .map(|row| TodoSchedule {
        todo_id: row.id,
        recurrence: row.recurrence.0,
        start_date: row.start_date.into(),
        last_done_on: row.last_done_on.map(Into::into),
    })
    .fetch_all(executor)
    .await
}

/// The cleanings from `today` on, after as many earlier ones as the longest interval can count.
pub async fn list_candidate_cleanings(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
    today: Date,
) -> sqlx::Result<Vec<CandidateCleaning>> {
    sqlx::query!(
        r#"SELECT id, checkout_date, status,
                  ARRAY(SELECT todo_id FROM todo_instances WHERE cleaning_id = id) AS "todo_ids!"
           FROM cleanings
           WHERE house_id = $1 AND status <> 'cancelled' AND checkout_date >= coalesce(
               (SELECT checkout_date FROM cleanings
                WHERE house_id = $1 AND status <> 'cancelled' AND checkout_date < $2
                ORDER BY checkout_date DESC OFFSET $3 LIMIT 1),
               '-infinity'
           )
           ORDER BY checkout_date, checkout_at, id"#,
        house_id,
        today,
        i64::from(MAX_TODO_INTERVAL),
    )
    .map(|row| CandidateCleaning {
        id: row.id,
        checkout_date: row.checkout_date.into(),
        status: row.status,
        todo_ids: row.todo_ids,
    })
    .fetch_all(executor)
    .await
}

/// Makes `planned` the only instances of `todo_ids` on cleanings that have not started.
/// An instance that is done is never deleted, and an unchanged one is not written.
pub async fn replace_planned_instances(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    todo_ids: &[Uuid],
    planned: &[TodoInstanceKey],
) -> sqlx::Result<()> {
    let (planned_cleaning_ids, planned_todo_ids): (Vec<_>, Vec<_>) = planned
        .iter()
        .map(|key| (key.cleaning_id, key.todo_id))
        .unzip();
    sqlx::query!(
        "WITH planned AS (
             SELECT * FROM unnest($3::uuid[], $4::uuid[]) AS planned (cleaning_id, todo_id)
         ), deleted AS (
             DELETE FROM todo_instances USING cleanings
             WHERE todo_id = ANY($2) AND done_on IS NULL AND cleanings.id = cleaning_id
               AND (status = 'scheduled' OR (status = 'cancelled' AND started_at IS NULL))
               AND (cleaning_id, todo_id) NOT IN (SELECT * FROM planned)
         )
         INSERT INTO todo_instances (cleaning_id, todo_id, owner_id)
         SELECT cleaning_id, todo_id, $1 FROM planned
         ON CONFLICT DO NOTHING",
        owner_id,
        todo_ids,
        &planned_cleaning_ids,
        &planned_todo_ids,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_cleaning_todos(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaning_id: Uuid,
) -> sqlx::Result<Vec<CleaningTask>> {
    sqlx::query_as!(
        CleaningTask,
        r#"SELECT id, coalesce(frozen_text, text) AS "text!", done
           FROM todo_instances JOIN todos ON todos.id = todo_id
           WHERE todos.owner_id = $1 AND cleaning_id = $2
           ORDER BY sequence_number"#,
        owner_id,
        cleaning_id,
    )
    .fetch_all(executor)
    .await
}
