use std::collections::HashSet;

use uuid::Uuid;

use super::{
    cleanings::{
        lists::{build_cleaning_page, parse_page_bounds},
        require_open_cleaning,
    },
    risk_alerts::alert_new_risks,
};
use crate::{
    api_types::{
        pagination::{Page, PageQuery},
        schedule::ConfirmCleaningsRequest,
    },
    domain::{
        enums::{CleaningStatus, ConfirmationStatus},
        limits::MAX_PAGE_SIZE,
    },
    error::{AppError, AppResult, ErrorCode},
    models::{
        cleanings::{CleaningSummary, list_cleanings},
        house_lock::lock_houses_of_cleanings,
        schedule,
    },
    state::AppState,
};

/// Returns a page of the cleaner's schedule, and records that its cleanings reached her phone.
pub async fn deliver_schedule(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    query: &PageQuery,
) -> AppResult<Page<CleaningSummary>> {
    let bounds = parse_page_bounds(query, MAX_PAGE_SIZE)?;
    let now = state.now().into();
    let cleanings =
        schedule::list_schedule_cleanings(&state.pool, owner_id, cleaner_id, now, bounds).await?;
    let mut page = build_cleaning_page(cleanings, bounds);

    let mut newly_delivered = Vec::new();
    for cleaning in &mut page.items {
        if cleaning.confirmation_status == ConfirmationStatus::Undelivered {
            cleaning.confirmation_status = ConfirmationStatus::Delivered;
            newly_delivered.push(&*cleaning);
        }
    }
    if !newly_delivered.is_empty() {
        schedule::mark_delivered(&state.pool, cleaner_id, &newly_delivered).await?;
    }
    Ok(page)
}

/// Stores the cleaner's answer for all the cleanings, or for none. A decline alerts the owner.
pub async fn confirm_cleanings(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    request: ConfirmCleaningsRequest,
) -> AppResult<()> {
    let status = ConfirmationStatus::from(request.status);
    let ids = request.cleaning_ids;
    let mut transaction = state.pool.begin().await?;
    lock_houses_of_cleanings(&mut transaction, owner_id, &ids).await?;

    let mut cleanings = list_cleanings(&mut *transaction, owner_id, &ids).await?;
    cleanings.retain(|cleaning| cleaning.cleaner_id == Some(cleaner_id));
    let distinct_ids: HashSet<_> = ids.iter().collect();
    if cleanings.len() < distinct_ids.len() {
        return Err(AppError::not_found("cleaning"));
    }
    cleanings
        .iter()
        .filter(|cleaning| cleaning.confirmation_status != status)
        .try_for_each(require_unstarted_cleaning)?;

    schedule::update_confirmations(&mut transaction, &ids, status).await?;
    if status == ConfirmationStatus::Declined {
        alert_new_risks(&mut transaction, owner_id, &ids, state.now()).await?;
    }
    Ok(transaction.commit().await?)
}

fn require_unstarted_cleaning(cleaning: &CleaningSummary) -> AppResult<()> {
    if cleaning.status == CleaningStatus::InProgress {
        return Err(AppError::new(
            ErrorCode::CleaningInProgress,
            "cleaning is in progress",
        ));
    }
    require_open_cleaning(cleaning)
}
