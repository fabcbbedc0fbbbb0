use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::{
        ledger::{Balance, CreateExtraFeeRequest, CreatePaymentRequest, LedgerPage},
        pagination::{Page, PageQuery},
    },
    error::{AppResult, OrNotFound},
    extractors::{AuthenticatedOwner, CleanerScope, Path, ValidatedJson, ValidatedQuery},
    models::ledger::{
        extra_fees::{self, ExtraFee},
        payments::{self, Payment},
    },
    services::ledger::{self, entries},
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_balances))
        .routes(routes!(get_balance))
        .routes(routes!(list_ledger_entries))
        .routes(routes!(create_payment))
        .routes(routes!(void_payment))
        .routes(routes!(create_extra_fee))
        .routes(routes!(void_extra_fee))
}

/// Lists every cleaner's balance, by name. Archived cleaners come last, if they have entries.
#[utoipa::path(get, path = "/balances", responses((status = OK, body = Page<Balance>)))]
async fn list_balances(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
) -> AppResult<Json<Page<Balance>>> {
    let balances = ledger::list_balances(&state, owner.id).await?;
    Ok(Json(Page::from_items(balances)))
}

/// Computes the cleaner's balance from her ledger, for her or her owner.
#[utoipa::path(get, path = "/cleaners/{id}/balance", params(("id" = Uuid, Path)),
    responses((status = OK, body = Balance)))]
async fn get_balance(
    State(state): State<AppState>,
    scope: CleanerScope,
) -> AppResult<Json<Balance>> {
    ledger::get_balance(&state, scope.session.owner_id, scope.cleaner_id)
        .await
        .map(Json)
}

/// Lists the cleaner's ledger, newest first, for her or her owner.
///
/// Voided entries, and pending and rejected purchases, are listed and do not count.
#[utoipa::path(get, path = "/cleaners/{id}/ledger", params(("id" = Uuid, Path), PageQuery),
    responses((status = OK, body = LedgerPage)))]
async fn list_ledger_entries(
    State(state): State<AppState>,
    scope: CleanerScope,
    ValidatedQuery(page_query): ValidatedQuery<PageQuery>,
) -> AppResult<Json<LedgerPage>> {
    ledger::list_ledger_entries(&state, scope.session, scope.cleaner_id, page_query)
        .await
        .map(Json)
}

/// Records a payment to the cleaner and notifies her.
#[utoipa::path(post, path = "/cleaners/{id}/payments", request_body = CreatePaymentRequest,
    responses((status = OK, body = Payment)))]
async fn create_payment(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<CreatePaymentRequest>,
) -> AppResult<Json<Payment>> {
    entries::create_payment(&state, owner.id, id, request)
        .await
        .map(Json)
}

/// Voids a payment. It stays in the ledger and no longer counts.
#[utoipa::path(post, path = "/payments/{id}/void", responses((status = NO_CONTENT)))]
async fn void_payment(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    payments::void_payment(&state.pool, owner.id, id, state.now().into())
        .await?
        .or_not_found("payment")?;
    Ok(StatusCode::NO_CONTENT)
}

/// Records an extra fee for the cleaner.
///
/// `cleaningId` must name a cleaning that was ever hers. A second unvoided fee for it is
/// `extra_fee_exists`.
#[utoipa::path(post, path = "/cleaners/{id}/extra-fees", request_body = CreateExtraFeeRequest,
    responses((status = OK, body = ExtraFee)))]
async fn create_extra_fee(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<CreateExtraFeeRequest>,
) -> AppResult<Json<ExtraFee>> {
    entries::create_extra_fee(&state, owner.id, id, request)
        .await
        .map(Json)
}

/// Voids an extra fee. It stays in the ledger and no longer counts.
#[utoipa::path(post, path = "/extra-fees/{id}/void", responses((status = NO_CONTENT)))]
async fn void_extra_fee(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    extra_fees::void_extra_fee(&state.pool, owner.id, id, state.now().into())
        .await?
        .or_not_found("extra fee")?;
    Ok(StatusCode::NO_CONTENT)
}
