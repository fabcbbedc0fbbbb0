//! The entries that an owner records. An archived cleaner can still receive them.

use uuid::Uuid;

use crate::{
    api_types::ledger::{CreateExtraFeeRequest, CreatePaymentRequest},
    domain::{
        enums::NotificationEvent,
        notifications::{NotificationBatch, NotificationPayload},
    },
    error::{AppError, AppResult, ErrorCode, OrNotFound},
    models::{
        cleaners::find_cleaner,
        cleaning_work::find_assigned_cleaning,
        ledger::{
            extra_fees::{self, ExtraFee, NewExtraFee},
            payments::{self, NewPayment, Payment},
        },
        notifications::insert_notifications,
    },
    state::AppState,
};

pub async fn create_payment(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    request: CreatePaymentRequest,
) -> AppResult<Payment> {
    let now = state.now();
    let cleaner = find_cleaner(&state.pool, owner_id, cleaner_id)
        .await?
        .or_not_found("cleaner")?;
    let new_payment = NewPayment {
        id: request.id,
        owner_id,
        cleaner_id,
        amount_cents: request.amount_cents,
        paid_on: request.paid_on,
        note: request.note.as_deref().unwrap_or_default(),
        created_at: now.into(),
    };
    let mut transaction = state.pool.begin().await?;
    if payments::insert_payment(&mut *transaction, new_payment).await? {
        let mut batch = NotificationBatch::new(owner_id, now);
        let payload = NotificationPayload {
            cleaner_id: Some(cleaner_id),
            actor_name: Some(cleaner.owner_name),
            amount_cents: Some(request.amount_cents),
            currency: Some(cleaner.currency),
            ..NotificationPayload::default()
        };
        batch.notify_cleaner(cleaner_id, NotificationEvent::Payment, payload);
        insert_notifications(&mut transaction, &batch).await?;
    }
    transaction.commit().await?;

    payments::find_payment(&state.pool, owner_id, cleaner_id, request.id)
        .await?
        .ok_or_else(AppError::id_conflict)
}

pub async fn create_extra_fee(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    request: CreateExtraFeeRequest,
) -> AppResult<ExtraFee> {
    let pool = &state.pool;
    find_cleaner(pool, owner_id, cleaner_id)
        .await?
        .or_not_found("cleaner")?;
    if let Some(cleaning_id) = request.cleaning_id {
        find_assigned_cleaning(pool, owner_id, cleaner_id, cleaning_id)
            .await?
            .or_not_found("cleaning")?;
    }
    let new_extra_fee = NewExtraFee {
        id: request.id,
        owner_id,
        cleaner_id,
        cleaning_id: request.cleaning_id,
        amount_cents: request.amount_cents,
        earned_on: request.earned_on,
        note: request.note.as_deref().unwrap_or_default(),
        created_at: state.now().into(),
    };
    extra_fees::insert_extra_fee(pool, new_extra_fee).await?;

    if let Some(fee) = extra_fees::find_extra_fee(pool, owner_id, cleaner_id, request.id).await? {
        return Ok(fee);
    }
    if extra_fees::is_extra_fee_id_taken(pool, request.id).await? {
        return Err(AppError::id_conflict());
    }
    Err(AppError::new(
        ErrorCode::ExtraFeeExists,
        "the cleaner already has an unvoided extra fee for cleaningId",
    ))
}
