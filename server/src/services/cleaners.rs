use uuid::Uuid;

use super::{
    cleaner_links::replace_link_token,
    cleanings::assignment::{assign_cleanings, require_assignable_cleaner},
    houses::default_cleaner::apply_default_cleaner,
};
use crate::{
    api_types::{cleaners::CreateCleanerRequest, houses::SetDefaultCleanerRequest},
    domain::{language::Language, notifications::NotificationBatch},
    error::{AppError, AppResult, ErrorCode, OrNotFound},
    models::{
        cleaners::{self, Cleaner, NewCleaner},
        cleanings::{list_cleanings, selections::list_open_cleaning_ids_of_cleaner},
        house_lock::lock_all_houses,
        houses,
        notifications::insert_notifications,
    },
    state::AppState,
};

pub async fn create_cleaner(
    state: &AppState,
    owner_id: Uuid,
    mut request: CreateCleanerRequest,
) -> AppResult<Cleaner> {
    let now = state.now();
    let new_cleaner = NewCleaner {
        id: request.id,
        owner_id,
        display_name: &request.display_name,
        language: request.language,
        created_at: now.into(),
    };
    let mut transaction = state.pool.begin().await?;
    if cleaners::insert_cleaner(&mut *transaction, new_cleaner).await? {
        let change = SetDefaultCleanerRequest {
            cleaner_id: Some(request.id),
            move_cleanings: false,
        };
        let mut batch = NotificationBatch::new(owner_id, now);
        // Houses are locked in id order, which prevents deadlocks.
        request.house_ids.sort();
        for house_id in request.house_ids {
            apply_default_cleaner(&mut transaction, owner_id, house_id, &change, &mut batch)
                .await?;
        }
        insert_notifications(&mut transaction, &batch).await?;
    }
    let cleaner = cleaners::find_cleaner(&mut *transaction, owner_id, request.id)
        .await?
        .ok_or_else(AppError::id_conflict)?;
    transaction.commit().await?;
    Ok(cleaner)
}

pub async fn update_cleaner(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    display_name: Option<&str>,
    language: Option<Language>,
) -> AppResult<Cleaner> {
    cleaners::update_cleaner(&state.pool, owner_id, cleaner_id, display_name, language).await?;
    cleaners::find_cleaner(&state.pool, owner_id, cleaner_id)
        .await?
        .filter(|cleaner| !cleaner.archived)
        .or_not_found("cleaner")
}

/// Revokes her link, gives her houses and open cleanings to `successor_id`, and archives her.
pub async fn remove_cleaner(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    successor_id: Option<Uuid>,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_all_houses(&mut transaction, owner_id).await?;
    let cleaner = cleaners::find_cleaner(&mut *transaction, owner_id, cleaner_id)
        .await?
        .or_not_found("cleaner")?;
    if cleaner.archived {
        return Ok(());
    }
    if successor_id == Some(cleaner_id) {
        let message = "successorId is the cleaner being removed";
        return Err(AppError::for_field(
            ErrorCode::ValidationFailed,
            "successorId",
            message,
        ));
    }
    require_assignable_cleaner(&mut transaction, owner_id, successor_id).await?;

    replace_link_token(&mut transaction, owner_id, cleaner_id, None).await?;
    cleaners::archive_cleaner(&mut *transaction, cleaner_id).await?;
    houses::replace_default_cleaner(&mut transaction, owner_id, cleaner_id, successor_id).await?;

    let cleaning_ids = list_open_cleaning_ids_of_cleaner(&mut *transaction, cleaner_id).await?;
    let cleanings = list_cleanings(&mut *transaction, owner_id, &cleaning_ids).await?;
    let mut batch = NotificationBatch::new(owner_id, state.now());
    assign_cleanings(&mut transaction, &cleanings, successor_id, &mut batch).await?;
    insert_notifications(&mut transaction, &batch).await?;
    Ok(transaction.commit().await?)
}
