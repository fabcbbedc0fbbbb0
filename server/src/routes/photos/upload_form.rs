use axum::{
    extract::{FromRequest, Multipart, Request, multipart::MultipartError},
    http::StatusCode,
};
use serde_json::{Map, Value};
use validator::Validate;

use crate::{
    api_types::photos::UploadPhotoRequest,
    domain::limits::MAX_PHOTO_BYTES,
    error::{AppError, AppResult, ErrorCode},
};

/// Reads the multipart form of an upload. Its parts may come in any order.
pub struct UploadForm(pub UploadPhotoRequest);

impl<S: Send + Sync> FromRequest<S> for UploadForm {
    type Rejection = AppError;

    async fn from_request(request: Request, state: &S) -> AppResult<Self> {
        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(|error| AppError::new(ErrorCode::MalformedRequest, error.body_text()))?;
        let mut file = None;
        let mut text_fields = Map::new();
        while let Some(field) = multipart.next_field().await? {
            let field_name = field.name().unwrap_or_default().to_owned();
            if field_name == "file" {
                file = Some(field.bytes().await?);
            } else {
                text_fields.insert(field_name, field.text().await?.into());
            }
        }

        let file = file.ok_or_else(|| {
            AppError::for_field(ErrorCode::ValidationFailed, "file", "file is required")
        })?;
        if file.len() > MAX_PHOTO_BYTES {
            return Err(build_photo_too_large_error());
        }
        let mut upload: UploadPhotoRequest = serde_json::from_value(Value::Object(text_fields))
            .map_err(|error| AppError::new(ErrorCode::ValidationFailed, error.to_string()))?;
        upload.validate()?;
        upload.file = file.into();
        Ok(Self(upload))
    }
}

impl From<MultipartError> for AppError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => build_photo_too_large_error(),
            StatusCode::BAD_REQUEST => Self::new(ErrorCode::MalformedRequest, error.body_text()),
            // The transfer stalled or broke, so the client should retry.
            _ => Self::new(ErrorCode::RequestTimeout, error.body_text()),
        }
    }
}

fn build_photo_too_large_error() -> AppError {
    let message = format!("file exceeds max_photo_bytes ({MAX_PHOTO_BYTES})");
    AppError::new(ErrorCode::PhotoTooLarge, message)
}
