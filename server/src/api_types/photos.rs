use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::fields::trim_text;
use crate::domain::{enums::PhotoPhase, limits::MAX_SHORT_TEXT_LENGTH};

/// The parts of the multipart form.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UploadPhotoRequest {
    pub id: Uuid,
    pub phase: PhotoPhase,
    /// Required for a `before` or `after` photo.
    pub area_id: Option<Uuid>,
    /// Required for an `evidence` photo.
    pub report_id: Option<Uuid>,
    /// Required for a `receipt` photo.
    pub purchase_id: Option<Uuid>,
    pub taken_at: Timestamp,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(max = MAX_SHORT_TEXT_LENGTH))]
    pub stamp_text: String,
    /// The hexadecimal SHA-256 digest of `file`.
    pub sha256: String,
    /// The JPEG.
    #[serde(default)]
    #[schema(value_type = String, format = Binary, required = true)]
    pub file: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UploadedPhoto {
    pub id: Uuid,
    pub storage_key: String,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PhotoSize {
    #[default]
    Original,
    Thumbnail,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PhotoContentQuery {
    #[serde(default)]
    #[param(inline)]
    pub size: PhotoSize,
}
