use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::supplies::{
        CreateSupplyFlagRequest, SetSupplyFlagRequest, SupplyFlagAcknowledgement, SupplyFlagPage,
        UpdateSupplyFlagRequest,
    },
    error::{AppResult, OrNotFound},
    extractors::{AuthenticatedCleaner, AuthenticatedOwner, Path, ValidatedJson},
    models::supplies::{SupplyFlag, archive_flag},
    services::supplies,
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(set_supply_flag))
        .routes(routes!(list_supply_flags))
        .routes(routes!(create_supply_flag))
        .routes(routes!(update_supply_flag, delete_supply_flag))
}

/// Flags or unflags a supply item, in any letter case, at the house of the cleaner's cleaning.
#[utoipa::path(put, path = "/cleanings/{id}/supply-flags", request_body = SetSupplyFlagRequest,
    responses((status = OK, body = SupplyFlagAcknowledgement)))]
async fn set_supply_flag(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<SetSupplyFlagRequest>,
) -> AppResult<Json<SupplyFlagAcknowledgement>> {
    supplies::set_supply_flag(
        &state,
        cleaner.owner_id,
        cleaner.id,
        cleaner.language,
        id,
        &request,
    )
    .await?;
    Ok(Json(SupplyFlagAcknowledgement { id: request.id }))
}

/// Returns the shopping list by house name, then age: needed items, and those bought within 7 days.
#[utoipa::path(get, path = "/supply-flags", responses((status = OK, body = SupplyFlagPage)))]
async fn list_supply_flags(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
) -> AppResult<Json<SupplyFlagPage>> {
    supplies::list_supply_flags(&state, owner.id, owner.language)
        .await
        .map(Json)
}

/// Adds an item to the house's shopping list. If it is already needed, returns its open flag.
#[utoipa::path(post, path = "/houses/{id}/supply-flags", request_body = CreateSupplyFlagRequest,
    responses((status = OK, body = SupplyFlag)))]
async fn create_supply_flag(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<CreateSupplyFlagRequest>,
) -> AppResult<Json<SupplyFlag>> {
    supplies::create_supply_flag(&state, owner.id, owner.language, id, request)
        .await
        .map(Json)
}

/// Checks an item off as bought, or undoes that.
#[utoipa::path(patch, path = "/supply-flags/{id}", request_body = UpdateSupplyFlagRequest,
    responses((status = OK, body = SupplyFlag)))]
async fn update_supply_flag(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateSupplyFlagRequest>,
) -> AppResult<Json<SupplyFlag>> {
    supplies::update_supply_flag(&state, owner.id, id, request.state)
        .await
        .map(Json)
}

/// Removes an item from the shopping list.
#[utoipa::path(delete, path = "/supply-flags/{id}", responses((status = NO_CONTENT)))]
async fn delete_supply_flag(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    archive_flag(&state.pool, owner.id, id)
        .await?
        .or_not_found("supply flag")?;
    Ok(StatusCode::NO_CONTENT)
}
