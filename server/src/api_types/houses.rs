mod checklist;
pub mod overview;
mod time_of_day;

use jiff::tz::TimeZone;
use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidateLength, ValidationError, ValidationErrors};

use super::fields::{trim_optional_text, trim_text};
use crate::{
    domain::limits::{
        MAX_AMOUNT_CENTS, MAX_AREAS_PER_HOUSE, MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH,
        MAX_SUPPLY_ITEMS_PER_HOUSE, MAX_TEXT_LENGTH,
    },
    models::checklists::ChecklistArea,
};
use checklist::{ChecklistAreaRequest, validate_checklist};

pub use time_of_day::TimeOfDay;

/// What the owner edits in the house form.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct HouseRequest {
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = MAX_SHORT_TEXT_LENGTH))]
    pub address: Option<String>,
    /// Door code, parking, Wi-Fi.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(max = MAX_TEXT_LENGTH))]
    pub entry_notes: Option<String>,
    /// An IANA time zone name.
    #[validate(custom(function = validate_time_zone))]
    pub timezone: String,
    pub default_checkout: TimeOfDay,
    pub default_checkin: TimeOfDay,
    #[validate(range(min = 0, max = MAX_AMOUNT_CENTS))]
    pub fee_cents: i64,
    /// When absent, a new house gets the default list and an existing house keeps its own.
    #[validate(length(max = MAX_SUPPLY_ITEMS_PER_HOUSE), custom(function = validate_supply_items))]
    pub supply_items: Option<Vec<String>>,
    /// An existing area or item that is not listed is archived.
    #[validate(length(max = MAX_AREAS_PER_HOUSE), custom(function = validate_checklist), nested)]
    pub areas: Vec<ChecklistAreaRequest>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateHouseRequest {
    pub id: Uuid,
    pub default_cleaner_id: Option<Uuid>,
    #[serde(flatten)]
    pub house: HouseRequest,
}

// A derived implementation would prefix the flattened fields' errors with `house.`.
impl Validate for CreateHouseRequest {
    fn validate(&self) -> Result<(), ValidationErrors> {
        self.house.validate()
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SetDefaultCleanerRequest {
    pub cleaner_id: Option<Uuid>,
    /// Whether the scheduled cleanings that have another cleaner move too.
    #[serde(default)]
    pub move_cleanings: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct House {
    pub id: Uuid,
    pub name: String,
    pub address: String,
    pub entry_notes: String,
    pub timezone: String,
    pub default_checkout: TimeOfDay,
    pub default_checkin: TimeOfDay,
    pub fee_cents: i64,
    pub default_cleaner_id: Option<Uuid>,
    pub supply_items: Vec<String>,
    pub areas: Vec<ChecklistArea>,
    /// Increases with each edit of `areas`.
    pub checklist_updated_at: Timestamp,
}

/// Requires the exact spelling, because the app looks the name up again.
fn validate_time_zone(name: &str) -> Result<(), ValidationError> {
    match TimeZone::get(name) {
        Ok(time_zone) if time_zone.iana_name() == Some(name) => Ok(()),
        _ => Err(ValidationError::new("time zone")),
    }
}

fn validate_supply_items(items: &[String]) -> Result<(), ValidationError> {
    let has_valid_length = |item: &String| {
        item.trim()
            .validate_length(Some(1), Some(MAX_NAME_LENGTH), None)
    };
    if items.iter().all(has_valid_length) {
        return Ok(());
    }
    let mut error = ValidationError::new("item length");
    error.add_param("min".into(), &1);
    error.add_param("max".into(), &MAX_NAME_LENGTH);
    Err(error)
}
