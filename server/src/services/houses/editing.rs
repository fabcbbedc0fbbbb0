use std::collections::HashSet;

use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{load_house, lock_active_house};
use crate::{
    api_types::houses::{CreateHouseRequest, House, HouseRequest},
    domain::{
        house_defaults::build_house_defaults, language::Language, limits::MAX_HOUSES_PER_OWNER,
    },
    error::{AppError, AppResult, ErrorCode},
    models::{
        checklists::{self, ChecklistArea},
        houses::{self, HouseFields, NewHouse},
        owners::lock_owner,
    },
    services::cleanings::{
        assignment::require_assignable_cleaner, times::recompute_cleaning_times,
    },
    state::AppState,
};

pub async fn create_house(
    state: &AppState,
    owner_id: Uuid,
    language: Language,
    request: CreateHouseRequest,
) -> AppResult<House> {
    let now = state.now().into();
    let new_house = NewHouse {
        id: request.id,
        owner_id,
        fields: build_fields(&request.house, &build_house_defaults(language).supply_items),
        default_cleaner_id: request.default_cleaner_id,
        created_at: now,
    };
    let mut transaction = state.pool.begin().await?;
    let is_new = houses::insert_house(&mut *transaction, new_house)
        .await
        .map_err(map_write_error)?;
    if is_new {
        require_house_count_within_limit(&mut transaction, owner_id).await?;
        require_assignable_cleaner(&mut transaction, owner_id, request.default_cleaner_id).await?;
        let areas = build_areas(&request.house);
        replace_checklist(&mut transaction, owner_id, request.id, &areas, now).await?;
    } else if houses::find_house(&mut *transaction, owner_id, request.id)
        .await?
        .is_none()
    {
        return Err(AppError::id_conflict());
    }
    let house = load_house(&mut transaction, owner_id, request.id).await?;
    transaction.commit().await?;
    Ok(house)
}

pub async fn update_house(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
    request: HouseRequest,
) -> AppResult<House> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    lock_active_house(&mut transaction, owner_id, house_id).await?;
    let previous = load_house(&mut transaction, owner_id, house_id).await?;

    let fields = build_fields(&request, &previous.supply_items);
    houses::update_house(&mut transaction, house_id, fields)
        .await
        .map_err(map_write_error)?;
    let areas = build_areas(&request);
    if areas != previous.areas {
        let updated_at =
            houses::advance_checklist_updated_at(&mut transaction, house_id, now.into()).await?;
        replace_checklist(&mut transaction, owner_id, house_id, &areas, updated_at).await?;
    }
    if request.timezone != previous.timezone
        || request.default_checkout != previous.default_checkout
        || request.default_checkin != previous.default_checkin
    {
        let updated_house = lock_active_house(&mut transaction, owner_id, house_id).await?;
        recompute_cleaning_times(&mut transaction, &updated_house, &previous.timezone, now).await?;
    }

    let house = load_house(&mut transaction, owner_id, house_id).await?;
    transaction.commit().await?;
    Ok(house)
}

fn build_fields<'a>(
    request: &'a HouseRequest,
    fallback_supply_items: &[String],
) -> HouseFields<'a> {
    let supply_items = request
        .supply_items
        .as_deref()
        .unwrap_or(fallback_supply_items);
    HouseFields {
        name: &request.name,
        address: request.address.as_deref().unwrap_or_default(),
        entry_notes: request.entry_notes.as_deref().unwrap_or_default(),
        timezone: &request.timezone,
        default_checkout: request.default_checkout.0.into(),
        default_checkin: request.default_checkin.0.into(),
        fee_cents: request.fee_cents,
        supply_items: normalize_supply_items(supply_items),
    }
}

/// Trims each item and drops duplicates, whatever their letter case.
fn normalize_supply_items(items: &[String]) -> Vec<String> {
    let mut seen_items = HashSet::new();
    items
        .iter()
        .map(|item| item.trim().to_owned())
        .filter(|item| seen_items.insert(item.to_lowercase()))
        .collect()
}

fn build_areas(request: &HouseRequest) -> Vec<ChecklistArea> {
    request.areas.iter().map(ChecklistArea::from).collect()
}

async fn replace_checklist(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    house_id: Uuid,
    areas: &[ChecklistArea],
    updated_at: Timestamp,
) -> AppResult<()> {
    if !checklists::replace_areas(transaction, owner_id, house_id, areas, updated_at).await?
        || !checklists::replace_items(transaction, owner_id, house_id, areas).await?
    {
        return Err(AppError::id_conflict());
    }
    Ok(())
}

async fn require_house_count_within_limit(
    transaction: &mut PgConnection,
    owner_id: Uuid,
) -> AppResult<()> {
    // Without the lock, two concurrent requests would each count only their own new house.
    lock_owner(transaction, owner_id).await?;
    if houses::count_houses(transaction, owner_id).await? > MAX_HOUSES_PER_OWNER {
        let message = format!("house count exceeds max_houses_per_owner ({MAX_HOUSES_PER_OWNER})");
        return Err(AppError::new(ErrorCode::HouseLimitReached, message));
    }
    Ok(())
}

fn map_write_error(error: sqlx::Error) -> AppError {
    if houses::is_unknown_time_zone_error(&error) {
        return AppError::for_field(ErrorCode::ValidationFailed, "timezone", "invalid time zone");
    }
    error.into()
}
