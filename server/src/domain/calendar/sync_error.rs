use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

/// Why the last sync of a connection failed. The app has an explanation of each.
#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema, sqlx::Type, thiserror::Error)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
#[error("calendar sync failed: {self:?}")]
pub enum SyncError {
    Unreachable,
    Timeout,
    FeedNotFound,
    RateLimited,
    HttpError,
    AddressRefused,
    TooManyRedirects,
    InvalidFeed,
    FeedTooLarge,
    TooManyEvents,
    NestingTooDeep,
    UnexpectedlyEmpty,
    PmsUnavailable,
}

#[derive(Clone, Copy, Debug)]
pub struct SyncFailure {
    pub error: SyncError,
    /// From the response's `Retry-After` header.
    pub retry_at: Option<Timestamp>,
}

impl From<SyncError> for SyncFailure {
    fn from(error: SyncError) -> Self {
        Self {
            error,
            retry_at: None,
        }
    }
}
