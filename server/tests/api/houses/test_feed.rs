use uuid::Uuid;

use super::helpers::list_house_cleanings;
use crate::{
    calendars::{
        TestConnection,
        feeds::{FeedServer, build_dated_event},
    },
    support::{Tenant, get_id},
};

/// The check-in and checkout dates of a reservation.
type ReservationDates<'a> = (&'a str, &'a str);

/// A calendar feed on loopback, connected to the tenant's house.
pub struct TestFeed {
    connection: TestConnection,
    /// The house's cleanings after the first sync, by checkout.
    pub cleaning_ids: Vec<Uuid>,
}

impl TestFeed {
    pub async fn connect(tenant: &Tenant, reservations: &[ReservationDates<'_>]) -> Self {
        let server = FeedServer::start(&build_events(reservations)).await;
        let connection = TestConnection::create(tenant, server).await;
        let cleanings = list_house_cleanings(tenant).await;
        Self {
            connection,
            cleaning_ids: cleanings.iter().map(get_id).collect(),
        }
    }

    pub async fn sync_reservations(&self, reservations: &[ReservationDates<'_>]) {
        self.connection
            .sync_events(&build_events(reservations))
            .await;
    }
}

/// A reservation's index is its UID, so new dates at the same index move it.
fn build_events(reservations: &[ReservationDates<'_>]) -> Vec<String> {
    reservations
        .iter()
        .enumerate()
        .map(|(index, (checkin, checkout))| build_dated_event(index, checkin, checkout))
        .collect()
}
