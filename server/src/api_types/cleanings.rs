use std::ops::RangeInclusive;

use jiff::civil::Date;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::houses::TimeOfDay;

const CLEANING_YEARS: RangeInclusive<i16> = 2000..=2999;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateCleaningRequest {
    pub id: Uuid,
    /// The house-local checkout date. It may be past.
    #[validate(custom(function = validate_cleaning_date))]
    pub date: Date,
    /// The house's default checkout time when absent.
    pub checkout_time: Option<TimeOfDay>,
    /// The house's default cleaner when absent.
    pub cleaner_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct AssignCleaningRequest {
    /// Null leaves the cleaning without a cleaner.
    pub cleaner_id: Option<Uuid>,
}

/// An absent time stays as it is.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct OverrideCleaningTimesRequest {
    pub checkout_time: Option<TimeOfDay>,
    /// On the date of the next check-in, or on the checkout date when there is none.
    pub checkin_time: Option<TimeOfDay>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct HouseCleaningsQuery {
    /// The first checkout date. The house's today when absent.
    pub from: Option<Date>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PastCleaningsQuery {
    pub house_id: Option<Uuid>,
}

fn validate_cleaning_date(date: &Date) -> Result<(), ValidationError> {
    if CLEANING_YEARS.contains(&date.year()) {
        return Ok(());
    }
    let mut error = ValidationError::new("year");
    error.add_param("min".into(), CLEANING_YEARS.start());
    error.add_param("max".into(), CLEANING_YEARS.end());
    Err(error)
}
