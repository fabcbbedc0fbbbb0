use uuid::Uuid;

use super::{cleaning_work::lock_assigned_cleaning, translations::load_translations};
use crate::{
    api_types::{
        pagination::{Page, PageQuery},
        purchases::{CreatePurchaseRequest, PurchaseDetail, PurchasePage},
    },
    domain::{
        enums::{NotificationEvent, PhotoPhase, PurchaseStatus},
        language::Language,
        notifications::{AttentionReason, NotificationBatch},
        session::Session,
    },
    error::{AppError, AppResult, OrNotFound},
    models::{
        ledger::lock_currency,
        notifications::insert_notifications,
        photos::{PhotoReference, insert_expected_photos},
        purchases::{self, NewPurchase, Purchase, PurchaseFilter, load_purchase_payload},
    },
    state::AppState,
};

const DEFAULT_PAGE_SIZE: i64 = 50;

pub async fn create_purchase(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    language: Language,
    cleaning_id: Uuid,
    request: CreatePurchaseRequest,
) -> AppResult<Purchase> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let (house, cleaning) =
        lock_assigned_cleaning(&mut transaction, owner_id, cleaner_id, cleaning_id).await?;
    let currency = lock_currency(&mut transaction, owner_id).await?;
    let new_purchase = NewPurchase {
        id: request.id,
        owner_id,
        house_id: house.id,
        cleaning_id,
        cleaner_id,
        description: &request.description,
        language,
        amount_cents: request.amount_cents,
        currency: &currency,
        occurred_at: request.occurred_at,
        received_at: now.into(),
    };
    if purchases::insert_purchase(&mut *transaction, new_purchase).await? {
        let receipts = list_receipts(&request);
        if !insert_expected_photos(&mut *transaction, &cleaning, &receipts).await? {
            return Err(AppError::not_found("photo"));
        }
        let mut batch = NotificationBatch::new(owner_id, now);
        let payload = load_purchase_payload(&mut *transaction, owner_id, request.id).await?;
        batch.alert_owner(AttentionReason::PurchasePending, payload);
        insert_notifications(&mut transaction, &batch).await?;
    }
    transaction.commit().await?;

    purchases::find_purchase(&state.pool, owner_id, request.id, Some(cleaner_id))
        .await?
        .filter(|purchase| purchase.cleaning_id == cleaning_id)
        .ok_or_else(AppError::id_conflict)
}

fn list_receipts(request: &CreatePurchaseRequest) -> Vec<PhotoReference> {
    let build_reference = |&id| PhotoReference {
        id,
        phase: PhotoPhase::Receipt,
        area_id: None,
        report_id: None,
        purchase_id: Some(request.id),
    };
    request.photo_ids.iter().map(build_reference).collect()
}

/// Any status may follow any other, so a decision can be reversed. Only a change notifies.
pub async fn review_purchase(
    state: &AppState,
    owner_id: Uuid,
    purchase_id: Uuid,
    status: PurchaseStatus,
) -> AppResult<Purchase> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let affected_cleaner_id = purchases::update_purchase_status(
        &mut *transaction,
        owner_id,
        purchase_id,
        status,
        now.into(),
    )
    .await?;
    if let Some(cleaner_id) = affected_cleaner_id {
        let mut batch = NotificationBatch::new(owner_id, now);
        let payload = load_purchase_payload(&mut *transaction, owner_id, purchase_id).await?;
        batch.notify_cleaner(cleaner_id, NotificationEvent::PurchaseReviewed, payload);
        insert_notifications(&mut transaction, &batch).await?;
    }
    transaction.commit().await?;

    purchases::find_purchase(&state.pool, owner_id, purchase_id, None)
        .await?
        .or_not_found("purchase")
}

pub async fn list_purchases(
    state: &AppState,
    session: Session,
    status: Option<PurchaseStatus>,
    page_query: PageQuery,
) -> AppResult<PurchasePage> {
    let filter = PurchaseFilter {
        owner_id: session.owner_id,
        cleaner_id: session.cleaner_id,
        status,
    };
    let limit = page_query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let cursor_id = page_query.parse_cursor()?;
    let rows = purchases::list_purchases(&state.pool, filter, cursor_id, limit + 1).await?;
    let Page { items, next_cursor } = Page::from_rows(rows, limit, |row| row.id.to_string());
    let texts: Vec<_> = items.iter().map(Purchase::get_source_text).collect();
    let translations = load_translations(state, session.owner_id, session.language, &texts).await?;
    Ok(PurchasePage {
        items,
        next_cursor,
        translations,
    })
}

pub async fn get_purchase(
    state: &AppState,
    session: Session,
    purchase_id: Uuid,
) -> AppResult<PurchaseDetail> {
    let purchase = purchases::find_purchase(
        &state.pool,
        session.owner_id,
        purchase_id,
        session.cleaner_id,
    )
    .await?
    .or_not_found("purchase")?;
    let texts = [purchase.get_source_text()];
    let translations = load_translations(state, session.owner_id, session.language, &texts).await?;
    Ok(PurchaseDetail {
        purchase,
        translations,
    })
}
