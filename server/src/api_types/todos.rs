use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::fields::trim_text;
use crate::domain::{
    limits::{MAX_TEXT_LENGTH, MAX_TODO_INTERVAL},
    todos::Recurrence,
};

#[derive(Deserialize, ToSchema, Validate)]
pub struct CreateTodoRequest {
    pub id: Uuid,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_TEXT_LENGTH))]
    pub text: String,
    #[validate(custom(function = validate_recurrence))]
    pub recurrence: Recurrence,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct UpdateTodoRequest {
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_TEXT_LENGTH))]
    pub text: String,
    #[validate(custom(function = validate_recurrence))]
    pub recurrence: Recurrence,
    pub active: bool,
}

fn validate_recurrence(recurrence: &Recurrence) -> Result<(), ValidationError> {
    let (field_name, value, max) = match *recurrence {
        Recurrence::Once { .. } => return Ok(()),
        Recurrence::EveryN { n } => ("n", i64::from(n), i64::from(MAX_TODO_INTERVAL)),
        Recurrence::Weekly { weekday } => ("weekday", i64::from(weekday), 7),
    };
    if (1..=max).contains(&value) {
        return Ok(());
    }
    let mut error = ValidationError::new(field_name);
    error.add_param("min".into(), &1);
    error.add_param("max".into(), &max);
    Err(error)
}
