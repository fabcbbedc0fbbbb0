use jiff::civil::Date;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::{
    api_types::pagination::{Page, PageQuery},
    domain::{limits::MAX_PAGE_SIZE, session::Session},
    error::{AppResult, OrNotFound},
    models::{
        cleanings::{
            CleaningSummary, list_cleanings,
            selections::{self, CleaningCursor, PageBounds},
        },
        house_lock::LockedHouse,
        houses::find_house,
    },
    state::AppState,
};

const PAST_CLEANINGS_PAGE_SIZE: i64 = 30;

pub async fn list_house_cleanings(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
    first_date: Option<Date>,
    page: &PageQuery,
) -> AppResult<Page<CleaningSummary>> {
    let bounds = parse_page_bounds(page, MAX_PAGE_SIZE)?;
    let mut connection = state.pool.acquire().await?;
    let house = find_house(&mut *connection, owner_id, house_id)
        .await?
        .or_not_found("house")?;
    let today = state.now().in_tz(&house.timezone)?.date();
    let first_date = first_date.unwrap_or(today).into();
    let ids =
        selections::list_house_cleaning_ids(&mut *connection, house_id, first_date, bounds).await?;
    load_cleaning_page(&mut *connection, owner_id, &ids, bounds).await
}

pub async fn list_past_cleanings(
    state: &AppState,
    session: &Session,
    house_id: Option<Uuid>,
    page: &PageQuery,
) -> AppResult<Page<CleaningSummary>> {
    let bounds = parse_page_bounds(page, PAST_CLEANINGS_PAGE_SIZE)?;
    let now = state.now().into();
    let mut connection = state.pool.acquire().await?;
    let ids = selections::list_past_cleaning_ids(&mut *connection, session, house_id, now, bounds)
        .await?;
    load_cleaning_page(&mut *connection, session.owner_id, &ids, bounds).await
}

/// The house's scheduled and in-progress cleanings.
pub async fn list_open_cleanings(
    transaction: &mut PgConnection,
    house: &LockedHouse,
) -> AppResult<Vec<CleaningSummary>> {
    let ids = selections::list_open_cleaning_ids_of_house(&mut *transaction, house.id).await?;
    Ok(list_cleanings(transaction, house.owner_id, &ids).await?)
}

pub fn parse_page_bounds(page: &PageQuery, default_limit: i64) -> AppResult<PageBounds> {
    Ok(PageBounds {
        cursor: page.parse_cursor()?,
        limit: page.limit.unwrap_or(default_limit),
    })
}

/// `cleaning_ids` were selected with `bounds`.
async fn load_cleaning_page(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaning_ids: &[Uuid],
    bounds: PageBounds,
) -> AppResult<Page<CleaningSummary>> {
    let cleanings = list_cleanings(executor, owner_id, cleaning_ids).await?;
    Ok(build_cleaning_page(cleanings, bounds))
}

/// `cleanings` were selected with `bounds`.
pub fn build_cleaning_page(
    cleanings: Vec<CleaningSummary>,
    bounds: PageBounds,
) -> Page<CleaningSummary> {
    Page::from_rows(cleanings, bounds.limit, |cleaning| {
        let cursor = CleaningCursor {
            checkout_at: cleaning.checkout_at,
            id: cleaning.id,
        };
        cursor.to_string()
    })
}
