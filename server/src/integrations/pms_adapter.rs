use async_trait::async_trait;
use jiff::civil::{Date, Time};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PmsListing {
    pub id: String,
    pub name: String,
    pub provider_name: String,
}

/// Dates and times are house-local. Without a time, the house's default applies.
#[derive(Clone, Debug)]
pub struct PmsReservation {
    pub id: String,
    pub reservation_code: Option<String>,
    pub checkin_date: Date,
    pub checkin_time: Option<Time>,
    pub checkout_date: Date,
    pub checkout_time: Option<Time>,
    pub cancelled: bool,
}

/// A property management system.
#[async_trait]
pub trait PmsAdapter: Send + Sync {
    /// The listings that the owner may connect.
    async fn list_listings(&self, owner_id: Uuid) -> anyhow::Result<Vec<PmsListing>>;

    /// Returns the complete list or an error, because a missing reservation cancels its cleaning.
    async fn list_reservations(&self, listing_id: &str) -> anyhow::Result<Vec<PmsReservation>>;
}
