use jiff::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::{
    error::AppResult,
    models::cleaning_work::house_access::{HouseAccess, find_house_access},
};

/// `None` unless she has a cleaning at the house that is scheduled, in progress or finished today.
pub async fn load_house_access(
    executor: impl PgExecutor<'_>,
    cleaner_id: Uuid,
    house_id: Uuid,
    timezone: &str,
    now: Timestamp,
) -> AppResult<Option<HouseAccess>> {
    let day_start = now.in_tz(timezone)?.start_of_day()?.timestamp();
    Ok(find_house_access(executor, cleaner_id, house_id, day_start.into()).await?)
}
