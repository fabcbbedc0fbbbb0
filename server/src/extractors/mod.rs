//! Extractors that reject with `AppError`, so that every error response is this API's JSON.

mod authentication;
mod request_data;

pub use authentication::{
    AuthenticatedCleaner, AuthenticatedOwner, AuthenticatedUser, CleanerScope,
};
pub use request_data::{Path, ValidatedJson, ValidatedQuery};
