use jiff::civil::Date;

use crate::{
    calendars::{
        TestConnection,
        feeds::{FeedServer, build_dated_event},
    },
    support::Tenant,
};

/// A reservation of one night.
pub struct Booking {
    pub uid: usize,
    pub checkout_date: Date,
}

/// A calendar feed on loopback, connected to a tenant's house.
pub struct BookingFeed(TestConnection);

impl BookingFeed {
    pub async fn connect(tenant: &Tenant) -> Self {
        Self(TestConnection::create(tenant, FeedServer::start(&[]).await).await)
    }

    pub async fn sync_bookings(&self, bookings: &[Booking]) {
        let mut content = vec!["PRODID:-//Airbnb Inc//EN\r\n".to_owned()];
        content.extend(bookings.iter().map(format_event));
        assert_eq!(self.0.sync_events(&content).await["status"], "active");
    }
}

fn format_event(Booking { uid, checkout_date }: &Booking) -> String {
    let checkin_date = checkout_date.yesterday().unwrap();
    build_dated_event(*uid, &checkin_date.to_string(), &checkout_date.to_string())
}
