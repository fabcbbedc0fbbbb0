//! A house has one open flag per supply item. Every write that can open a flag locks the house.

use jiff::{SignedDuration, Timestamp};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    cleaning_work::lock_assigned_cleaning, houses::lock_active_house,
    translations::load_translations,
};
use crate::{
    api_types::supplies::{CreateSupplyFlagRequest, SetSupplyFlagRequest, SupplyFlagPage},
    domain::{enums::SupplyState, language::Language},
    error::{AppError, AppResult, OrNotFound},
    models::{
        house_lock::lock_house,
        supplies::{
            self, SupplyFlag,
            operations::{FlagOperation, find_applied_operation, insert_operation},
        },
    },
    state::AppState,
};

/// How long a bought item stays on the shopping list, so that the owner can undo it.
const BOUGHT_FLAG_RETENTION: SignedDuration = SignedDuration::from_hours(7 * 24);

pub async fn list_supply_flags(
    state: &AppState,
    owner_id: Uuid,
    reader_language: Language,
) -> AppResult<SupplyFlagPage> {
    let bought_since = state.now() - BOUGHT_FLAG_RETENTION;
    let items = supplies::list_flags(&state.pool, owner_id, bought_since.into()).await?;
    let texts: Vec<_> = items
        .iter()
        .map(|flag| (flag.item.as_str(), flag.language))
        .collect();
    let translations = load_translations(state, owner_id, reader_language, &texts).await?;
    Ok(SupplyFlagPage {
        items,
        next_cursor: None,
        translations,
    })
}

pub async fn set_supply_flag(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    language: Language,
    cleaning_id: Uuid,
    request: &SetSupplyFlagRequest,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let (house, _) =
        lock_assigned_cleaning(&mut transaction, owner_id, cleaner_id, cleaning_id).await?;
    let operation = FlagOperation {
        id: request.id,
        owner_id,
        house_id: house.id,
        cleaner_id: Some(cleaner_id),
        sender_language: language,
        item: &request.item,
        needed: request.needed,
        occurred_at: request.occurred_at,
    };
    apply_operation(&mut transaction, &operation, state.now()).await?;
    transaction.commit().await?;
    Ok(())
}

pub async fn create_supply_flag(
    state: &AppState,
    owner_id: Uuid,
    language: Language,
    house_id: Uuid,
    request: CreateSupplyFlagRequest,
) -> AppResult<SupplyFlag> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    lock_active_house(&mut transaction, owner_id, house_id).await?;
    let operation = FlagOperation {
        id: request.id,
        owner_id,
        house_id,
        cleaner_id: None,
        sender_language: language,
        item: &request.item,
        needed: true,
        occurred_at: now.into(),
    };
    let existing_flag_id = apply_operation(&mut transaction, &operation, now).await?;
    transaction.commit().await?;

    supplies::find_flag(
        &state.pool,
        owner_id,
        existing_flag_id.unwrap_or(request.id),
    )
    .await?
    .or_not_found("supply flag")
}

/// Applies `operation` unless it is a replay. Returns the id of the flag that was open for the item
/// when the operation first arrived.
async fn apply_operation(
    transaction: &mut PgConnection,
    operation: &FlagOperation<'_>,
    now: Timestamp,
) -> AppResult<Option<Uuid>> {
    let open_flag_id =
        supplies::find_open_flag_id(&mut *transaction, operation.house_id, operation.item).await?;
    if !insert_operation(&mut *transaction, operation, open_flag_id).await? {
        return find_applied_operation(transaction, operation)
            .await?
            .map(|applied| applied.existing_flag_id)
            .ok_or_else(AppError::id_conflict);
    }
    match (operation.needed, open_flag_id) {
        (true, None) => {
            let created_at = operation.occurred_at.min(now.into());
            supplies::insert_flag(transaction, operation, created_at).await?;
        }
        (false, Some(flag_id)) => {
            supplies::archive_flag(transaction, operation.owner_id, flag_id).await?;
        }
        (true, Some(_)) | (false, None) => {}
    }
    Ok(open_flag_id)
}

/// A flag that is needed again replaces the one opened for its item since it was bought.
pub async fn update_supply_flag(
    state: &AppState,
    owner_id: Uuid,
    flag_id: Uuid,
    supply_state: SupplyState,
) -> AppResult<SupplyFlag> {
    let mut transaction = state.pool.begin().await?;
    let flag = supplies::find_flag(&mut *transaction, owner_id, flag_id)
        .await?
        .filter(|flag| !flag.archived)
        .or_not_found("supply flag")?;
    if supply_state == SupplyState::Needed {
        lock_house(&mut transaction, owner_id, flag.house_id).await?;
        let open_flag_id =
            supplies::find_open_flag_id(&mut *transaction, flag.house_id, &flag.item).await?;
        if let Some(duplicate_id) = open_flag_id.filter(|&id| id != flag_id) {
            supplies::archive_flag(&mut *transaction, owner_id, duplicate_id).await?;
        }
    }
    let now = state.now().into();
    supplies::update_flag_state(&mut *transaction, owner_id, flag_id, supply_state, now).await?;
    transaction.commit().await?;
    Ok(SupplyFlag {
        state: supply_state,
        ..flag
    })
}
