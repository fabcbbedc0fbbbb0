use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::{
        houses::{
            CreateHouseRequest, House, HouseRequest, SetDefaultCleanerRequest, overview::HouseCard,
        },
        pagination::Page,
    },
    domain::house_defaults::{HouseDefaults, build_house_defaults},
    error::AppResult,
    extractors::{AuthenticatedOwner, Path, ValidatedJson},
    services::houses::{self, default_cleaner, editing, overview},
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_house_defaults))
        .routes(routes!(list_houses, create_house))
        .routes(routes!(get_house, update_house, delete_house))
        .routes(routes!(set_default_cleaner))
}

/// Returns the checklist and supply list for a new house, in the owner's language.
#[utoipa::path(get, path = "/house-defaults", responses((status = OK, body = HouseDefaults)))]
async fn get_house_defaults(owner: AuthenticatedOwner) -> Json<HouseDefaults> {
    Json(build_house_defaults(owner.language))
}

/// Lists every house with its state, week and risks, sorted by next cleaning.
#[utoipa::path(get, path = "/houses", responses((status = OK, body = Page<HouseCard>)))]
async fn list_houses(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
) -> AppResult<Json<Page<HouseCard>>> {
    let cards = overview::list_house_cards(&state, owner.id).await?;
    Ok(Json(Page::from_items(cards)))
}

/// Adds a house with its checklist.
#[utoipa::path(post, path = "/houses", request_body = CreateHouseRequest,
    responses((status = OK, body = House)))]
async fn create_house(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    ValidatedJson(request): ValidatedJson<CreateHouseRequest>,
) -> AppResult<Json<House>> {
    editing::create_house(&state, owner.id, owner.language, request)
        .await
        .map(Json)
}

/// Returns a house with its checklist.
#[utoipa::path(get, path = "/houses/{id}", responses((status = OK, body = House)))]
async fn get_house(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<Json<House>> {
    let mut connection = state.pool.acquire().await?;
    houses::load_house(&mut connection, owner.id, id)
        .await
        .map(Json)
}

/// Edits a house. A new time zone or default time recomputes its scheduled cleanings.
#[utoipa::path(put, path = "/houses/{id}", request_body = HouseRequest,
    responses((status = OK, body = House)))]
async fn update_house(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<HouseRequest>,
) -> AppResult<Json<House>> {
    editing::update_house(&state, owner.id, id, request)
        .await
        .map(Json)
}

/// Archives a house and cancels its scheduled cleanings. Refused while one is in progress.
#[utoipa::path(delete, path = "/houses/{id}", responses((status = NO_CONTENT)))]
async fn delete_house(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<StatusCode> {
    houses::archive_house(&state, owner.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sets who gets the house's new cleanings, and its scheduled ones that have no cleaner.
#[utoipa::path(put, path = "/houses/{id}/default-cleaner", request_body = SetDefaultCleanerRequest,
    responses((status = OK, body = House)))]
async fn set_default_cleaner(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<SetDefaultCleanerRequest>,
) -> AppResult<Json<House>> {
    default_cleaner::set_default_cleaner(&state, owner.id, id, request)
        .await
        .map(Json)
}
