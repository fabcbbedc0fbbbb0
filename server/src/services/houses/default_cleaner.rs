use sqlx::PgConnection;
use uuid::Uuid;

use super::{load_house, lock_active_house};
use crate::{
    api_types::houses::{House, SetDefaultCleanerRequest},
    domain::{enums::CleaningStatus, notifications::NotificationBatch},
    error::AppResult,
    models::{houses, notifications::insert_notifications},
    services::cleanings::{
        assignment::{assign_cleanings, require_assignable_cleaner},
        lists::list_open_cleanings,
    },
    state::AppState,
};

pub async fn set_default_cleaner(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
    request: SetDefaultCleanerRequest,
) -> AppResult<House> {
    let mut transaction = state.pool.begin().await?;
    let mut batch = NotificationBatch::new(owner_id, state.now());
    apply_default_cleaner(&mut transaction, owner_id, house_id, &request, &mut batch).await?;
    insert_notifications(&mut transaction, &batch).await?;
    let house = load_house(&mut transaction, owner_id, house_id).await?;
    transaction.commit().await?;
    Ok(house)
}

/// Sets the default cleaner and gives her the unassigned scheduled cleanings or, with
/// `move_cleanings`, all the scheduled ones.
pub async fn apply_default_cleaner(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    house_id: Uuid,
    request: &SetDefaultCleanerRequest,
    batch: &mut NotificationBatch,
) -> AppResult<()> {
    let house = lock_active_house(transaction, owner_id, house_id).await?;
    require_assignable_cleaner(transaction, owner_id, request.cleaner_id).await?;
    houses::update_default_cleaner(transaction, house_id, request.cleaner_id).await?;

    let mut cleanings = list_open_cleanings(transaction, &house).await?;
    cleanings.retain(|cleaning| {
        cleaning.status == CleaningStatus::Scheduled
            && (request.move_cleanings || cleaning.cleaner_id.is_none())
    });
    assign_cleanings(transaction, &cleanings, request.cleaner_id, batch).await
}
