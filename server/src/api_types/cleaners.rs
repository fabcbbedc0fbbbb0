use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::fields::trim_text;
use crate::{
    domain::{language::Language, limits::MAX_NAME_LENGTH, token::Token},
    models::cleaners::Cleaner,
};

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateCleanerRequest {
    pub id: Uuid,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub display_name: String,
    pub language: Language,
}

#[derive(Serialize, ToSchema)]
pub struct CleanerLink {
    /// `PUBLIC_URL/join#<token>`. Only its hash is stored, so it cannot be read again.
    pub url: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateCleanerSessionRequest {
    pub link_token: Token,
}

#[derive(Serialize, ToSchema)]
pub struct CleanerSession {
    pub token: Token,
    pub cleaner: Cleaner,
}
