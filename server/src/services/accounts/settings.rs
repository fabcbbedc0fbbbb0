use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    api_types::accounts::UpdateOwnerRequest,
    error::{AppError, AppResult, ErrorCode, OrNotFound},
    models::owners::{Owner, OwnerChanges, find_owner, lock_owner, update_owner},
    state::AppState,
};

pub async fn update_settings(
    state: &AppState,
    owner_id: Uuid,
    request: UpdateOwnerRequest,
) -> AppResult<Owner> {
    let mut transaction = state.pool.begin().await?;
    if let Some(currency) = &request.currency {
        check_currency_change(&mut transaction, owner_id, currency).await?;
    }
    let changes = OwnerChanges {
        display_name: request.display_name,
        language: request.language,
        currency: request.currency,
        notify_prefs: request.notify_prefs,
    };
    update_owner(&mut *transaction, owner_id, changes).await?;
    transaction.commit().await?;
    find_owner(&state.pool, owner_id)
        .await?
        .or_not_found("owner")
}

async fn check_currency_change(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    currency: &str,
) -> AppResult<()> {
    lock_owner(transaction, owner_id).await?;
    let owner = find_owner(transaction, owner_id)
        .await?
        .or_not_found("owner")?;
    if owner.currency_locked && owner.currency != currency {
        let message = format!("currency is locked: the ledger is in {}", owner.currency);
        return Err(AppError::for_field(
            ErrorCode::CurrencyLocked,
            "currency",
            message,
        ));
    }
    Ok(())
}
