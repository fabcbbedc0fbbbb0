use jiff::civil::Date;
use serde_json::json;
use uuid::Uuid;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::method};

use crate::support::Tenant;

/// A stay of one night.
pub struct Booking {
    pub uid: usize,
    pub checkout_date: Date,
}

/// A calendar feed on loopback, connected to a tenant's house.
pub struct BookingFeed {
    server: MockServer,
    connection_id: Uuid,
}

impl BookingFeed {
    pub async fn connect(tenant: &Tenant) -> Self {
        let feed = Self {
            server: MockServer::start().await,
            connection_id: Uuid::new_v4(),
        };
        feed.serve_bookings(&[]).await;
        let path = format!("/houses/{}/calendar-connections", tenant.house.id);
        let request =
            json!({ "id": feed.connection_id, "kind": "ical", "feedUrl": feed.server.uri() });
        tenant
            .owner
            .api
            .post(&path, &request)
            .await
            .expect_success();
        feed
    }

    pub async fn sync_bookings(&self, tenant: &Tenant, bookings: &[Booking]) {
        self.serve_bookings(bookings).await;
        let path = format!("/calendar-connections/{}/sync", self.connection_id);
        let connection = tenant
            .owner
            .api
            .post(&path, &json!({}))
            .await
            .expect_success();
        assert_eq!(connection["status"], "active");
    }

    async fn serve_bookings(&self, bookings: &[Booking]) {
        let events: String = bookings.iter().map(format_event).collect();
        let body = format!("BEGIN:VCALENDAR\nPRODID:-//Airbnb Inc//EN\n{events}END:VCALENDAR\n");
        self.server.reset().await;
        let response = ResponseTemplate::new(200).set_body_string(body);
        Mock::given(method("GET"))
            .respond_with(response)
            .mount(&self.server)
            .await;
    }
}

fn format_event(booking: &Booking) -> String {
    format!(
        "BEGIN:VEVENT\nUID:{}\nDTSTART;VALUE=DATE:{}\nDTEND;VALUE=DATE:{}\nEND:VEVENT\n",
        booking.uid,
        booking
            .checkout_date
            .yesterday()
            .unwrap()
            .strftime("%Y%m%d"),
        booking.checkout_date.strftime("%Y%m%d"),
    )
}
