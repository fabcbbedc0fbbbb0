mod code;

use std::collections::BTreeMap;

use axum::{
    Json,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

pub use code::ErrorCode;

pub type AppResult<T> = Result<T, AppError>;

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// For developers. The app shows its translation of `code`.
    pub message: String,
    /// The violated constraint of each invalid request field.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    pub field_errors: BTreeMap<String, String>,
}

#[derive(Debug, thiserror::Error)]
pub enum AppError {
    #[error("{}", .0.message)]
    Rejected(ErrorBody),
    #[error("database failure: {0}")]
    Database(sqlx::Error),
    #[error("photo store failure: {0}")]
    PhotoStore(#[from] object_store::Error),
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

impl AppError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self::Rejected(ErrorBody {
            code,
            message: message.into(),
            field_errors: BTreeMap::new(),
        })
    }

    /// An error that the app shows beside the request field `field_name`.
    pub fn for_field(code: ErrorCode, field_name: &str, message: impl Into<String>) -> Self {
        let message = message.into();
        Self::Rejected(ErrorBody {
            code,
            field_errors: BTreeMap::from([(field_name.to_owned(), message.clone())]),
            message,
        })
    }

    /// Also the answer for a record of another tenant.
    pub fn not_found(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    /// A client-generated id names a record that the caller did not create.
    pub fn id_conflict() -> Self {
        Self::new(ErrorCode::IdConflict, "id is already in use")
    }
}

impl From<sqlx::Error> for AppError {
    fn from(error: sqlx::Error) -> Self {
        // The app retries a 503 forever, so input that PostgreSQL will always refuse is a 4xx.
        let sql_state = error.as_database_error().and_then(|error| error.code());
        match sql_state.as_deref() {
            Some("23503") => Self::not_found("referenced record"),
            Some("22021" | "22P05") => {
                Self::new(ErrorCode::ValidationFailed, "text contains a NUL character")
            }
            Some("22008") => Self::new(ErrorCode::ValidationFailed, "date is out of range"),
            _ => Self::Database(error),
        }
    }
}

impl From<jiff::Error> for AppError {
    fn from(error: jiff::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl IntoResponse for AppError {
    fn into_response(self) -> Response {
        let (code, message) = match self {
            Self::Rejected(body) => return (body.code.status(), Json(body)).into_response(),
            Self::Database(_) => (ErrorCode::ServiceUnavailable, "database is unavailable"),
            Self::PhotoStore(_) => (ErrorCode::ServiceUnavailable, "photo store is unavailable"),
            Self::Internal(_) => (ErrorCode::InternalError, "internal server error"),
        };
        tracing::error!(error = %self, "request failed");
        Self::new(code, message).into_response()
    }
}

pub trait OrNotFound<T> {
    /// Turns a missing row into a 404 that names `resource_name`.
    fn or_not_found(self, resource_name: &str) -> AppResult<T>;
}

impl<T> OrNotFound<T> for Option<T> {
    fn or_not_found(self, resource_name: &str) -> AppResult<T> {
        self.ok_or_else(|| AppError::not_found(resource_name))
    }
}
