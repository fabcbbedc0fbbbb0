//! The server's side of the offline queue: every operation may arrive late, twice or out of order.

mod checklist;
pub mod detail;
pub mod finish;
pub mod house_access;
pub mod notes;
pub mod progress;
pub mod ticks;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    error::{AppResult, OrNotFound},
    models::{
        cleaning_work::{AssignedCleaning, find_assigned_cleaning},
        house_lock::{LockedHouse, lock_house_of_cleaning},
    },
};

/// Locks the cleaning's house, then reads the cleaning. A 404 unless it was ever `cleaner_id`'s.
pub async fn lock_assigned_cleaning(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    cleaner_id: Uuid,
    cleaning_id: Uuid,
) -> AppResult<(LockedHouse, AssignedCleaning)> {
    let house = lock_house_of_cleaning(transaction, owner_id, cleaning_id)
        .await?
        .or_not_found("cleaning")?;
    let cleaning = find_assigned_cleaning(transaction, owner_id, cleaner_id, cleaning_id)
        .await?
        .or_not_found("cleaning")?;
    Ok((house, cleaning))
}
