use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::cleaning_work::checklist::{ChecklistSnapshot, CleaningReminder},
    error::AppResult,
    models::{
        cleaning_work::checklist::list_snapshot_areas,
        reminders::{Reminder, list_reminders},
    },
};

pub async fn load_current_checklist(
    connection: &mut PgConnection,
    owner_id: Uuid,
    house_id: Uuid,
) -> AppResult<ChecklistSnapshot> {
    let areas = list_snapshot_areas(&mut *connection, house_id).await?;
    let reminders = list_reminders(connection, owner_id, house_id)
        .await?
        .into_iter()
        .filter(|reminder| reminder.active)
        .map(|Reminder { id, text, .. }| CleaningReminder { id, text })
        .collect();
    Ok(ChecklistSnapshot { areas, reminders })
}
