use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::fields::{normalize_email, trim_optional_text, trim_text, validate_currency};
use crate::{
    domain::{
        language::Language,
        limits::{MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH},
        token::Token,
    },
    models::owners::{NotifyPrefs, Owner},
};

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateOwnerRequest {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(email, length(max = MAX_EMAIL_LENGTH))]
    pub email: String,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    pub password: String,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub display_name: String,
    pub language: Language,
    #[validate(custom(function = validate_currency))]
    pub currency: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct CreateOwnerSessionRequest {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(length(max = MAX_EMAIL_LENGTH))]
    pub email: String,
    pub password: String,
}

#[derive(Serialize, ToSchema)]
pub struct OwnerSession {
    pub token: Token,
    pub owner: Owner,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateOwnerRequest {
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub display_name: Option<String>,
    pub language: Option<Language>,
    #[validate(custom(function = validate_currency))]
    pub currency: Option<String>,
    pub notify_prefs: Option<NotifyPrefs>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    pub current_password: String,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    pub new_password: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct DeleteOwnerRequest {
    pub password: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct CreatePasswordResetRequest {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(email, length(max = MAX_EMAIL_LENGTH))]
    pub email: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ConfirmPasswordResetRequest {
    #[serde(deserialize_with = "normalize_email")]
    #[validate(length(max = MAX_EMAIL_LENGTH))]
    pub email: String,
    /// The emailed code. Whitespace is ignored.
    #[serde(deserialize_with = "remove_whitespace")]
    pub code: String,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    pub new_password: String,
}

fn remove_whitespace<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?
        .split_whitespace()
        .collect())
}
