use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// The machine-readable cause of an error. The app has a translation of each.
#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthorized,
    InvalidCredentials,
    InvalidLink,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    IdConflict,
    EmailTaken,
    CleaningInProgress,
    CleaningFinished,
    CleaningCancelled,
    CleaningNotRestorable,
    CleaningDateTaken,
    CurrencyLocked,
    ExtraFeeExists,
    CalendarAlreadyConnected,
    BodyTooLarge,
    PhotoTooLarge,
    ValidationFailed,
    InvalidFeedUrl,
    WrongPassword,
    InvalidResetCode,
    CheckinBeforeCheckout,
    AfterPhotosMissing,
    PhotoNotJpeg,
    PhotoDimensionsExceeded,
    PhotoChecksumMismatch,
    HouseLimitReached,
    ConnectionLimitReached,
    TooManyAttempts,
    InternalError,
    ServiceUnavailable,
}

impl ErrorCode {
    pub fn status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::Unauthorized | Self::InvalidCredentials | Self::InvalidLink => {
                StatusCode::UNAUTHORIZED
            }
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            Self::IdConflict
            | Self::EmailTaken
            | Self::CleaningInProgress
            | Self::CleaningFinished
            | Self::CleaningCancelled
            | Self::CleaningNotRestorable
            | Self::CleaningDateTaken
            | Self::CurrencyLocked
            | Self::ExtraFeeExists
            | Self::CalendarAlreadyConnected => StatusCode::CONFLICT,
            Self::BodyTooLarge | Self::PhotoTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::ValidationFailed
            | Self::InvalidFeedUrl
            | Self::WrongPassword
            | Self::InvalidResetCode
            | Self::CheckinBeforeCheckout
            | Self::AfterPhotosMissing
            | Self::PhotoNotJpeg
            | Self::PhotoDimensionsExceeded
            | Self::PhotoChecksumMismatch
            | Self::HouseLimitReached
            | Self::ConnectionLimitReached => StatusCode::UNPROCESSABLE_ENTITY,
            Self::TooManyAttempts => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}
