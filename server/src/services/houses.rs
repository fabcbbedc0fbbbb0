pub mod default_cleaner;
pub mod editing;
pub mod overview;

use sqlx::PgConnection;
use uuid::Uuid;

use super::cleanings::{cancellation::cancel_cleanings, lists::list_open_cleanings};
use crate::{
    api_types::houses::{House, TimeOfDay},
    domain::{enums::CleaningStatus, notifications::NotificationBatch},
    error::{AppError, AppResult, ErrorCode, OrNotFound},
    models::{
        checklists,
        house_lock::{LockedHouse, lock_house},
        houses,
        notifications::insert_notifications,
    },
    state::AppState,
};

/// The owner's unarchived house, with its checklist.
pub async fn load_house(
    connection: &mut PgConnection,
    owner_id: Uuid,
    house_id: Uuid,
) -> AppResult<House> {
    let row = houses::find_house(&mut *connection, owner_id, house_id)
        .await?
        .or_not_found("house")?;
    Ok(House {
        id: row.id,
        name: row.name,
        address: row.address,
        entry_notes: row.entry_notes,
        timezone: row.timezone,
        default_checkout: TimeOfDay(row.default_checkout.to_jiff()),
        default_checkin: TimeOfDay(row.default_checkin.to_jiff()),
        fee_cents: row.fee_cents,
        default_cleaner_id: row.default_cleaner_id,
        supply_items: row.supply_items,
        areas: checklists::list_areas(connection, house_id).await?,
        checklist_updated_at: row.checklist_updated_at,
    })
}

/// Takes the house lock. An archived house is a 404.
pub async fn lock_active_house(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    house_id: Uuid,
) -> AppResult<LockedHouse> {
    lock_house(transaction, owner_id, house_id)
        .await?
        .filter(|house| !house.archived)
        .or_not_found("house")
}

/// Archives the house and cancels its scheduled cleanings.
pub async fn archive_house(state: &AppState, owner_id: Uuid, house_id: Uuid) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let house = lock_house(&mut transaction, owner_id, house_id)
        .await?
        .or_not_found("house")?;
    let cleanings = list_open_cleanings(&mut transaction, &house).await?;
    if cleanings
        .iter()
        .any(|cleaning| cleaning.status == CleaningStatus::InProgress)
    {
        return Err(AppError::new(
            ErrorCode::CleaningInProgress,
            "house has a cleaning in progress",
        ));
    }

    let mut batch = NotificationBatch::new(owner_id, state.now());
    cancel_cleanings(&mut transaction, &cleanings, &mut batch).await?;
    houses::archive_house(&mut transaction, house_id).await?;
    insert_notifications(&mut transaction, &batch).await?;
    Ok(transaction.commit().await?)
}
