use uuid::Uuid;

use crate::{
    api_types::reminders::CreateReminderRequest,
    error::{AppError, AppResult, OrNotFound},
    models::{
        houses::find_house,
        reminders::{self, Reminder},
    },
    state::AppState,
};

pub async fn list_reminders(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
) -> AppResult<Vec<Reminder>> {
    let house = find_house(&state.pool, owner_id, house_id)
        .await?
        .or_not_found("house")?;
    Ok(reminders::list_reminders(&state.pool, owner_id, house.id).await?)
}

pub async fn create_reminder(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
    request: CreateReminderRequest,
) -> AppResult<Reminder> {
    let house = find_house(&state.pool, owner_id, house_id)
        .await?
        .or_not_found("house")?;
    reminders::insert_reminder(&state.pool, owner_id, house.id, request.id, &request.text).await?;
    reminders::find_reminder(&state.pool, owner_id, request.id)
        .await?
        .filter(|reminder| reminder.house_id == house.id)
        .ok_or_else(AppError::id_conflict)
}
