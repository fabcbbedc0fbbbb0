use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::domain::enums::ConnectionKind;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateCalendarConnectionRequest {
    pub id: Uuid,
    pub kind: ConnectionKind,
    /// Required for `ical`: an `http`, `https` or `webcal` URL.
    pub feed_url: Option<String>,
    /// Required for `pms`: an id from `GET /pms-listings`.
    pub external_listing_id: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ReplaceFeedUrlRequest {
    /// An `http`, `https` or `webcal` URL.
    pub feed_url: String,
}
