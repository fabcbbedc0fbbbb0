use serde::Serialize;
use utoipa::ToSchema;

/// The `data` of a server-sent event.
#[derive(Serialize, ToSchema)]
pub struct ResourceChange {
    /// The name of the table that changed, or `all` when any may have.
    pub resource: String,
}
