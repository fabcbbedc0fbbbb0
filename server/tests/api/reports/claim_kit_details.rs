use serde_json::{Value, json};

use super::fixture::CleaningFixture;
use crate::{
    calendars::{TestConnection, feeds::FeedServer},
    messages::spawn_app_with_fake_translator,
    support::{Tenant, get_id, spawn_app},
};

const AIRBNB_FEED: &str = "BEGIN:VCALENDAR
PRODID:-//Airbnb Inc//Hosting Calendar 1.0//EN
VERSION:2.0
BEGIN:VEVENT
DTSTART;VALUE=DATE:20310225
DTEND;VALUE=DATE:20310301
SUMMARY:Reserved
UID:reservation-1
DESCRIPTION:Reservation URL: https://www.airbnb.com/hosting/reservations/details/HMA018D61F
END:VEVENT
END:VCALENDAR
";

async fn connect_airbnb_feed(tenant: &Tenant) {
    let server = FeedServer::start(&[]).await;
    server.serve_body(AIRBNB_FEED).await;
    TestConnection::create(tenant, server).await;
}

#[tokio::test]
async fn synced_cleaning_names_its_reservation() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    connect_airbnb_feed(&tenant).await;
    let cleaning_id = get_id(&tenant.cleaner.api.list_items("/schedule").await[0]);
    let fixture = CleaningFixture {
        app,
        tenant,
        cleaning_id,
    };
    let report_id = fixture.create_report(json!({})).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(kit["checkinDate"], "2031-02-25");
    assert_eq!(kit["checkoutDate"], "2031-03-01");
    assert_eq!(kit["reservationCode"], "HMA018D61F");
    assert_eq!(kit["providerName"], "Airbnb");
}

#[tokio::test]
async fn manual_cleaning_names_the_reservation_that_ends_on_its_date() {
    let fixture = CleaningFixture::create().await;
    connect_airbnb_feed(&fixture.tenant).await;
    let report_id = fixture.create_report(json!({})).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(kit["reservationCode"], "HMA018D61F");
}

#[tokio::test]
async fn cleaning_without_a_reservation_has_only_a_checkout_date() {
    let fixture = CleaningFixture::create().await;
    let report_id = fixture.create_report(json!({})).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(kit["checkoutDate"], "2031-03-01");
    for name in ["checkinDate", "reservationCode", "providerName"] {
        assert_eq!(kit.get(name), Some(&Value::Null), "{name}");
    }
}

#[tokio::test]
async fn kit_has_the_address_and_not_the_entry_notes() {
    let fixture = CleaningFixture::create().await;
    fixture
        .update_house(json!({ "address": "12 Pier Road", "entryNotes": "Lockbox 4821" }))
        .await;
    let report_id = fixture.create_report(json!({})).await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(kit["address"], "12 Pier Road");
    assert!(!kit.to_string().contains("Lockbox"));
}

#[tokio::test]
async fn ai_summary_is_excluded_from_the_kit_and_its_translations() {
    let fixture = CleaningFixture::create_in(spawn_app_with_fake_translator().await).await;
    let texts = json!({ "description": "Pia quebrada", "summary": "Resumo" });
    let report_id = fixture.create_report(texts).await;
    let report_path = format!("/reports/{report_id}");
    fixture
        .get_translations(&fixture.tenant.owner.api, &report_path)
        .await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert!(!kit.to_string().contains("Resumo"));
    assert_eq!(
        kit["translations"],
        json!({ "Pia quebrada": "[en] Pia quebrada" })
    );
}

/// The app escapes the texts when it builds the HTML, so the server must not.
#[tokio::test]
async fn markup_in_the_description_and_house_name_is_returned_verbatim() {
    let fixture = CleaningFixture::create().await;
    let house_name = r#"<b>Casa</b> & "Mar""#;
    let description = "</td><h1>TV</h1> &amp; sofá";
    fixture.update_house(json!({ "name": house_name })).await;
    let report_id = fixture
        .create_report(json!({ "description": description }))
        .await;

    let kit = fixture.get_claim_kit(report_id).await;

    assert_eq!(kit["report"]["houseName"], house_name);
    assert_eq!(kit["report"]["description"], description);
}

#[tokio::test]
async fn kit_of_another_owner_returns_404() {
    let fixture = CleaningFixture::create().await;
    let report_id = fixture.create_report(json!({})).await;
    let other_owner = fixture.app.create_owner().await;

    let response = other_owner
        .api
        .get(&format!("/reports/{report_id}/claim-kit"))
        .await;

    response.assert_error(404, "not_found");
}
