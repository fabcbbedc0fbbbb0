use std::collections::BTreeMap;

use axum::{
    Json,
    extract::{
        FromRequest, FromRequestParts, Query, Request,
        rejection::{JsonRejection, PathRejection},
    },
    http::{StatusCode, request::Parts},
};
use heck::ToLowerCamelCase;
use serde::de::DeserializeOwned;
use validator::{Validate, ValidationError, ValidationErrors, ValidationErrorsKind};

use crate::{
    domain::limits::MAX_JSON_BODY_BYTES,
    error::{AppError, AppResult, ErrorBody, ErrorCode},
};

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(AppError))]
pub struct Path<T>(pub T);

pub struct ValidatedJson<T>(pub T);

pub struct ValidatedQuery<T>(pub T);

impl<T: DeserializeOwned + Validate, S: Send + Sync> FromRequest<S> for ValidatedJson<T> {
    type Rejection = AppError;

    async fn from_request(request: Request, state: &S) -> AppResult<Self> {
        let Json(body) = Json::<T>::from_request(request, state).await?;
        body.validate()?;
        Ok(Self(body))
    }
}

impl<T: DeserializeOwned + Validate, S: Send + Sync> FromRequestParts<S> for ValidatedQuery<T> {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> AppResult<Self> {
        let Query(query) = Query::<T>::try_from_uri(&parts.uri).map_err(|rejection| {
            AppError::new(ErrorCode::ValidationFailed, rejection.body_text())
        })?;
        query.validate()?;
        Ok(Self(query))
    }
}

impl From<PathRejection> for AppError {
    fn from(rejection: PathRejection) -> Self {
        Self::new(ErrorCode::NotFound, rejection.body_text())
    }
}

impl From<JsonRejection> for AppError {
    fn from(rejection: JsonRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            let message = format!("body exceeds max_json_body_bytes ({MAX_JSON_BODY_BYTES})");
            return Self::new(ErrorCode::BodyTooLarge, message);
        }
        let code = match rejection {
            JsonRejection::JsonDataError(_) => ErrorCode::ValidationFailed,
            // The connection broke during the body, so the client should retry.
            JsonRejection::BytesRejection(_) => ErrorCode::RequestTimeout,
            _ => ErrorCode::MalformedRequest,
        };
        Self::new(code, rejection.body_text())
    }
}

impl From<ValidationErrors> for AppError {
    fn from(errors: ValidationErrors) -> Self {
        let mut field_errors = BTreeMap::new();
        collect_field_errors(&errors, "", &mut field_errors);
        let messages: Vec<_> = field_errors
            .iter()
            .map(|(path, error)| format!("{path}: {error}"))
            .collect();
        Self::Rejected(ErrorBody {
            code: ErrorCode::ValidationFailed,
            message: messages.join("; "),
            field_errors,
        })
    }
}

/// Flattens nested errors to paths such as `areas.0.name`.
fn collect_field_errors(
    errors: &ValidationErrors,
    prefix: &str,
    output: &mut BTreeMap<String, String>,
) {
    for (field_name, kind) in errors.errors() {
        let path = format!("{prefix}{}", field_name.to_lower_camel_case());
        match kind {
            ValidationErrorsKind::Field(errors) => {
                output.extend(
                    errors
                        .first()
                        .map(|error| (path, describe_constraint(error))),
                );
            }
            ValidationErrorsKind::Struct(errors) => {
                collect_field_errors(errors, &format!("{path}."), output)
            }
            ValidationErrorsKind::List(errors_by_index) => {
                for (index, errors) in errors_by_index {
                    collect_field_errors(errors, &format!("{path}.{index}."), output);
                }
            }
        }
    }
}

/// Omits the `value` parameter, which may be a password.
fn describe_constraint(error: &ValidationError) -> String {
    let bounds = ["min", "max", "equal"]
        .into_iter()
        .filter_map(|name| Some(format!(", {name} {}", error.params.get(name)?)));
    format!("invalid {}{}", error.code, bounds.collect::<String>())
}
