use anyhow::Context;
use async_trait::async_trait;
use jiff::{Timestamp, ToSpan, civil::Weekday, tz::TimeZone};
use uuid::Uuid;
use virada_server::integrations::pms_adapter::{PmsAdapter, PmsListing, PmsReservation};

/// The id, the name and the check-in weekday of each listing.
const LISTINGS: [(&str, &str, Weekday); 2] = [
    ("lakeview", "Lakeview Cabin", Weekday::Friday),
    ("downtown", "Downtown Studio", Weekday::Monday),
];

/// Every owner has the same listings, each with a three-night stay in each of the next four weeks.
pub struct FakePmsAdapter;

#[async_trait]
impl PmsAdapter for FakePmsAdapter {
    async fn list_listings(&self, _owner_id: Uuid) -> anyhow::Result<Vec<PmsListing>> {
        let listings = LISTINGS.map(|(id, name, _)| PmsListing {
            id: id.to_owned(),
            name: name.to_owned(),
            provider_name: "Demo PMS".to_owned(),
        });
        Ok(listings.into())
    }

    async fn list_reservations(&self, listing_id: &str) -> anyhow::Result<Vec<PmsReservation>> {
        let (_, _, weekday) = LISTINGS
            .iter()
            .find(|(id, _, _)| *id == listing_id)
            .context("listing_id is unknown")?;
        let today = TimeZone::UTC.to_datetime(Timestamp::now()).date();
        let checkin_dates = today.nth_weekday(-1, *weekday)?.series(1.week()).take(5);
        Ok(checkin_dates
            .map(|checkin_date| PmsReservation {
                id: format!("{listing_id}-{checkin_date}"),
                reservation_code: None,
                checkin_date,
                checkin_time: None,
                checkout_date: checkin_date + 3.days(),
                checkout_time: None,
                cancelled: false,
            })
            .collect())
    }
}
