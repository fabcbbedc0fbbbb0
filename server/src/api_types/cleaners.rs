use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::fields::{trim_optional_text, trim_text};
use crate::{
    domain::{
        language::Language,
        limits::{MAX_HOUSES_PER_OWNER, MAX_NAME_LENGTH},
        token::Token,
    },
    models::cleaners::Cleaner,
};

const MAX_HOUSE_ID_COUNT: u64 = MAX_HOUSES_PER_OWNER as u64;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateCleanerRequest {
    pub id: Uuid,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub display_name: String,
    pub language: Language,
    /// The houses whose default cleaner she becomes.
    #[serde(default)]
    #[validate(length(max = MAX_HOUSE_ID_COUNT))]
    pub house_ids: Vec<Uuid>,
}

/// An absent field stays as it is.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCleanerRequest {
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub display_name: Option<String>,
    pub language: Option<Language>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct UpdateCurrentCleanerRequest {
    pub language: Language,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RemoveCleanerQuery {
    /// Who takes her houses and cleanings. Nobody when absent.
    pub successor_id: Option<Uuid>,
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
