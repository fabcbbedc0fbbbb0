//! Normalization and validation shared by request fields.

use serde::{Deserialize, Deserializer};
use validator::ValidationError;

use crate::domain::limits::CURRENCIES;

pub fn trim_text<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?.trim().to_owned())
}

pub fn trim_optional_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    Ok(Option::<String>::deserialize(deserializer)?.map(|text| text.trim().to_owned()))
}

pub fn normalize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(trim_text(deserializer)?.to_lowercase())
}

pub fn validate_currency(currency: &str) -> Result<(), ValidationError> {
    if CURRENCIES.contains(&currency) {
        Ok(())
    } else {
        Err(ValidationError::new("currency"))
    }
}
