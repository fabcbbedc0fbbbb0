use jiff::{Timestamp, tz::TimeZone};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{load_cleaning, lock_cleaning, require_open_cleaning};
use crate::{
    api_types::{cleanings::OverrideCleaningTimesRequest, houses::TimeOfDay},
    domain::{
        enums::NotificationEvent,
        notifications::{NotificationBatch, NotificationPayload},
    },
    error::{AppError, AppResult, ErrorCode},
    models::{
        cleanings::{
            CleaningSummary, list_cleanings, selections,
            writes::{self, CleaningTimes},
        },
        house_lock::LockedHouse,
        notifications::insert_notifications,
    },
    services::calendar_sync::replan_cleanings,
    state::AppState,
};

pub async fn override_cleaning_times(
    state: &AppState,
    owner_id: Uuid,
    cleaning_id: Uuid,
    request: OverrideCleaningTimesRequest,
) -> AppResult<CleaningSummary> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let (house, previous) = lock_cleaning(&mut transaction, owner_id, cleaning_id).await?;
    require_open_cleaning(&previous)?;
    let times = resolve_times(&previous, &request, &house.load_time_zone()?)?;
    if !writes::override_times(&mut transaction, cleaning_id, times).await? {
        return Ok(previous);
    }

    let mut batch = NotificationBatch::new(owner_id, now);
    replan_cleanings(&mut transaction, &house, now, &mut batch).await?;
    let cleaning = load_cleaning(&mut transaction, owner_id, cleaning_id).await?;
    notify_move(&mut batch, &previous, &cleaning);
    insert_notifications(&mut transaction, &batch).await?;
    transaction.commit().await?;
    Ok(cleaning)
}

/// Moves the scheduled cleanings after a change of the house's time zone or default times.
pub async fn recompute_cleaning_times(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    previous_timezone: &str,
    now: Timestamp,
) -> AppResult<()> {
    let cleaning_ids =
        selections::list_open_cleaning_ids_of_house(&mut *transaction, house.id).await?;
    let previous_cleanings =
        list_cleanings(&mut *transaction, house.owner_id, &cleaning_ids).await?;
    writes::recompute_manual_times(transaction, house, previous_timezone, now.into()).await?;
    let cleanings = list_cleanings(&mut *transaction, house.owner_id, &cleaning_ids).await?;

    let mut batch = NotificationBatch::new(house.owner_id, now);
    for (previous, cleaning) in previous_cleanings.iter().zip(&cleanings) {
        if cleaning.checkout_at != previous.checkout_at {
            notify_move(&mut batch, previous, cleaning);
        }
    }
    replan_cleanings(transaction, house, now, &mut batch).await?;
    Ok(insert_notifications(transaction, &batch).await?)
}

fn resolve_times(
    cleaning: &CleaningSummary,
    request: &OverrideCleaningTimesRequest,
    time_zone: &TimeZone,
) -> AppResult<CleaningTimes> {
    let checkout_date = cleaning.checkout_date.to_jiff();
    let checkin_date = cleaning
        .next_checkin_at
        .map_or(checkout_date, |checkin_at| {
            time_zone.to_datetime(checkin_at.to_jiff()).date()
        });
    let checkout_at = match request.checkout_time {
        Some(TimeOfDay(time)) => time_zone
            .to_timestamp(checkout_date.to_datetime(time))?
            .into(),
        None => cleaning.checkout_at,
    };
    let next_checkin_at = match request.checkin_time {
        Some(TimeOfDay(time)) => Some(
            time_zone
                .to_timestamp(checkin_date.to_datetime(time))?
                .into(),
        ),
        None => cleaning.next_checkin_at,
    };
    if next_checkin_at.is_some_and(|checkin_at| checkin_at < checkout_at) {
        return Err(AppError::for_field(
            ErrorCode::CheckinBeforeCheckout,
            "checkinTime",
            "nextCheckinAt is before checkoutAt",
        ));
    }
    Ok(CleaningTimes {
        checkout_at,
        next_checkin_at,
    })
}

fn notify_move(
    batch: &mut NotificationBatch,
    previous: &CleaningSummary,
    cleaning: &CleaningSummary,
) {
    if let Some(cleaner_id) = cleaning.cleaner_id {
        let payload = NotificationPayload {
            previous_checkout_at: Some(previous.checkout_at.to_jiff()),
            ..cleaning.build_payload()
        };
        batch.notify_cleaner(cleaner_id, NotificationEvent::Moved, payload);
    }
}
