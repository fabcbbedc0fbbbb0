use axum::{Json, extract::State};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::{
        pagination::PageQuery,
        purchases::{
            CreatePurchaseRequest, PurchaseDetail, PurchasePage, PurchaseQuery,
            ReviewPurchaseRequest,
        },
    },
    error::AppResult,
    extractors::{
        AuthenticatedCleaner, AuthenticatedOwner, AuthenticatedUser, Path, ValidatedJson,
        ValidatedQuery,
    },
    models::purchases::Purchase,
    services::purchases,
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_purchase))
        .routes(routes!(list_purchases))
        .routes(routes!(get_purchase))
        .routes(routes!(review_purchase))
}

/// Logs a purchase for reimbursement on a cleaning that was ever the caller's, and alerts the owner.
#[utoipa::path(post, path = "/cleanings/{id}/purchases", request_body = CreatePurchaseRequest,
    responses((status = OK, body = Purchase)))]
async fn create_purchase(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<CreatePurchaseRequest>,
) -> AppResult<Json<Purchase>> {
    purchases::create_purchase(
        &state,
        cleaner.owner_id,
        cleaner.id,
        cleaner.language,
        id,
        request,
    )
    .await
    .map(Json)
}

/// Lists purchases, newest first: all of them for an owner, her own for a cleaner.
#[utoipa::path(get, path = "/purchases", params(PurchaseQuery, PageQuery),
    responses((status = OK, body = PurchasePage)))]
async fn list_purchases(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
    ValidatedQuery(query): ValidatedQuery<PurchaseQuery>,
    ValidatedQuery(page_query): ValidatedQuery<PageQuery>,
) -> AppResult<Json<PurchasePage>> {
    purchases::list_purchases(&state, session, query.status, page_query)
        .await
        .map(Json)
}

/// Returns a purchase with its receipts, to the owner or to the cleaner who made it.
#[utoipa::path(get, path = "/purchases/{id}", responses((status = OK, body = PurchaseDetail)))]
async fn get_purchase(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> AppResult<Json<PurchaseDetail>> {
    purchases::get_purchase(&state, session, id).await.map(Json)
}

/// Approves or rejects a purchase, or reverses that decision, and notifies the cleaner of a change.
#[utoipa::path(put, path = "/purchases/{id}/status", request_body = ReviewPurchaseRequest,
    responses((status = OK, body = Purchase)))]
async fn review_purchase(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<ReviewPurchaseRequest>,
) -> AppResult<Json<Purchase>> {
    purchases::review_purchase(&state, owner.id, id, request.status)
        .await
        .map(Json)
}
