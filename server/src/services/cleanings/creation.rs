use jiff_sqlx::Date;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{assignment::require_assignable_cleaner, load_cleaning, notify_assigned_cleaner};
use crate::{
    api_types::cleanings::CreateCleaningRequest,
    domain::{enums::NotificationEvent, notifications::NotificationBatch},
    error::{AppError, AppResult, ErrorCode},
    models::{
        cleanings::{
            CleaningSummary, find_cleaning, selections,
            writes::{self, ManualCleaning},
        },
        house_lock::LockedHouse,
        notifications::insert_notifications,
    },
    services::{calendar_sync::replan_cleanings, houses::lock_active_house},
    state::AppState,
};

pub async fn create_cleaning(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
    request: CreateCleaningRequest,
) -> AppResult<CleaningSummary> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let house = lock_active_house(&mut transaction, owner_id, house_id).await?;
    let new_cleaning = build_manual_cleaning(&house, &request, now)?;
    if !writes::insert_manual_cleaning(&mut transaction, &house, new_cleaning).await? {
        return find_cleaning(&mut *transaction, owner_id, request.id)
            .await?
            .filter(|cleaning| cleaning.house_id == house_id)
            .ok_or_else(AppError::id_conflict);
    }
    require_assignable_cleaner(&mut transaction, owner_id, request.cleaner_id).await?;
    require_single_cleaning_on_date(&mut transaction, house_id, request.date.into()).await?;

    let mut batch = NotificationBatch::new(owner_id, now);
    replan_cleanings(&mut transaction, &house, now, &mut batch).await?;
    let cleaning = load_cleaning(&mut transaction, owner_id, request.id).await?;
    notify_assigned_cleaner(&mut batch, &cleaning, NotificationEvent::Booked);
    insert_notifications(&mut transaction, &batch).await?;
    transaction.commit().await?;
    Ok(cleaning)
}

/// Call it after the write that adds or restores a cleaning on `checkout_date`.
pub(super) async fn require_single_cleaning_on_date(
    transaction: &mut PgConnection,
    house_id: Uuid,
    checkout_date: Date,
) -> AppResult<()> {
    let cleaning_ids =
        selections::list_uncancelled_cleaning_ids_on_date(transaction, house_id, checkout_date)
            .await?;
    if cleaning_ids.len() > 1 {
        let message = format!(
            "house already has a cleaning on {}",
            checkout_date.to_jiff()
        );
        return Err(AppError::for_field(
            ErrorCode::CleaningDateTaken,
            "date",
            message,
        ));
    }
    Ok(())
}

fn build_manual_cleaning(
    house: &LockedHouse,
    request: &CreateCleaningRequest,
    now: jiff::Timestamp,
) -> AppResult<ManualCleaning> {
    let default_time = house.default_checkout.to_jiff();
    let checkout_time = request.checkout_time.map_or(default_time, |time| time.0);
    let checkout_at = house
        .load_time_zone()?
        .to_timestamp(request.date.to_datetime(checkout_time))?;
    Ok(ManualCleaning {
        id: request.id,
        cleaner_id: request.cleaner_id.or(house.default_cleaner_id),
        checkout_date: request.date.into(),
        checkout_at: checkout_at.into(),
        checkout_overridden: checkout_time != default_time,
        created_at: now.into(),
    })
}
