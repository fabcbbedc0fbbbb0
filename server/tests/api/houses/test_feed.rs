use serde_json::json;
use uuid::Uuid;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::method};

use super::helpers::list_house_cleanings;
use crate::support::{Tenant, get_id};

/// The check-in and checkout dates of a reservation.
type ReservationDates<'a> = (&'a str, &'a str);

/// A calendar feed on loopback, connected to the tenant's house.
pub struct TestFeed {
    server: MockServer,
    connection_id: Uuid,
    /// The house's cleanings after the first sync, by checkout.
    pub cleaning_ids: Vec<Uuid>,
}

impl TestFeed {
    pub async fn connect(tenant: &Tenant, reservations: &[ReservationDates<'_>]) -> Self {
        let server = MockServer::start().await;
        serve_reservations(&server, reservations).await;
        let connection_id = Uuid::new_v4();
        let path = format!("/houses/{}/calendar-connections", tenant.house.id);
        let request = json!({ "id": connection_id, "kind": "ical", "feedUrl": server.uri() });
        tenant
            .owner
            .api
            .post(&path, &request)
            .await
            .expect_success();
        let cleanings = list_house_cleanings(tenant).await;
        Self {
            server,
            connection_id,
            cleaning_ids: cleanings.iter().map(get_id).collect(),
        }
    }

    /// A reservation's index is its UID, so new dates at the same index move it.
    pub async fn sync_reservations(&self, tenant: &Tenant, reservations: &[ReservationDates<'_>]) {
        serve_reservations(&self.server, reservations).await;
        let path = format!("/calendar-connections/{}/sync", self.connection_id);
        tenant
            .owner
            .api
            .post(&path, &json!({}))
            .await
            .expect_success();
    }
}

async fn serve_reservations(server: &MockServer, reservations: &[ReservationDates<'_>]) {
    let mut lines = vec!["BEGIN:VCALENDAR".to_owned()];
    for (index, (checkin_date, checkout_date)) in reservations.iter().enumerate() {
        lines.extend([
            "BEGIN:VEVENT".to_owned(),
            format!("UID:{index}"),
            format!("DTSTART;VALUE=DATE:{}", checkin_date.replace('-', "")),
            format!("DTEND;VALUE=DATE:{}", checkout_date.replace('-', "")),
            "SUMMARY:Reserved".to_owned(),
            "END:VEVENT".to_owned(),
        ]);
    }
    lines.push("END:VCALENDAR".to_owned());
    server.reset().await;
    Mock::given(method("GET"))
        .respond_with(ResponseTemplate::new(200).set_body_string(lines.join("\r\n")))
        .mount(server)
        .await;
}
