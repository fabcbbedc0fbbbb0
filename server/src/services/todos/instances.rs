use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::todos::plan_todo_instances,
    error::AppResult,
    models::{
        house_lock::LockedHouse,
        todos::instances::{self, TodoInstanceKey},
    },
};

/// Attaches the house's active to-dos to its scheduled cleanings. Call it after any change to a
/// to-do, or to a cleaning's date or status.
pub async fn recompute_todo_instances(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    now: Timestamp,
) -> AppResult<()> {
    let schedules = instances::list_active_schedules(&mut *transaction, house.id).await?;
    if schedules.is_empty() {
        return Ok(());
    }
    let today = now.in_tz(&house.timezone)?.date();
    let cleanings =
        instances::list_candidate_cleanings(&mut *transaction, house.id, today.into()).await?;
    let mut todo_ids = Vec::new();
    let mut planned = Vec::new();
    for schedule in schedules {
        let todo_id = schedule.todo_id;
        todo_ids.push(todo_id);
        for cleaning_id in plan_todo_instances(schedule, &cleanings, today) {
            planned.push(TodoInstanceKey {
                cleaning_id,
                todo_id,
            });
        }
    }
    instances::replace_planned_instances(transaction, house.owner_id, &todo_ids, &planned).await?;
    Ok(())
}

/// Detaches a paused or archived to-do from the cleanings that have not started.
pub async fn detach_todo(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    todo_id: Uuid,
) -> AppResult<()> {
    Ok(instances::replace_planned_instances(transaction, house.owner_id, &[todo_id], &[]).await?)
}
