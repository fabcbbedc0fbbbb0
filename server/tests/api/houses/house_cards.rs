use serde_json::json;
use uuid::Uuid;
use wiremock::MockServer;

use super::{
    helpers::{
        assert_fields, create_unassigned_cleaning, get_house_card, send_cancel, send_new_house,
    },
    test_feed::TestFeed,
};
use crate::support::{Tenant, build_house_request, list_field_values, spawn_app};

const RESERVATIONS: &[(&str, &str)] = &[
    ("2031-02-27", "2031-03-01"),
    ("2031-03-01", "2031-03-04"),
    ("2031-03-07", "2031-03-08"),
];

async fn create_report(tenant: &Tenant, cleaning_id: Uuid, status: &str) {
    let Tenant { owner, cleaner, .. } = tenant;
    let id = Uuid::new_v4();
    let report = json!({
        "id": id,
        "type": "repair",
        "severity": "cosmetic",
        "guestCaused": "no",
        "description": "Loose handle",
        "photoIds": [Uuid::new_v4()],
        "occurredAt": "2031-03-01T12:00:00Z",
    });
    let path = format!("/cleanings/{cleaning_id}/reports");
    cleaner.api.post(&path, &report).await.expect_success();
    let path = format!("/reports/{id}");
    let update = json!({ "status": status });
    owner.api.patch(&path, &update).await.expect_success();
}

#[tokio::test]
async fn cards_are_sorted_by_next_cleaning_then_by_name() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    tenant.create_cleaning("2031-09-01").await;
    for name in ["Dune House", "Birch Cabin"] {
        let response = send_new_house(&tenant.owner.api, json!({ "name": name })).await;
        response.expect_success();
    }
    let mut request = build_house_request(None);
    request["name"] = json!("Pine Loft");
    let house = tenant.owner.create_house(request).await;
    let tenant = Tenant { house, ..tenant };
    tenant.create_cleaning("2031-03-06").await;

    let cards = tenant.owner.api.list_items("/houses").await;

    let expected_names = ["Pine Loft", "Harbor Cottage", "Birch Cabin", "Dune House"];
    assert_eq!(list_field_values(&cards, "name"), expected_names);
}

#[tokio::test]
async fn card_describes_the_next_cleaning() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let feed = TestFeed::connect(&tenant, RESERVATIONS).await;

    let card = get_house_card(&tenant).await;

    let expected = json!({
        "id": feed.cleaning_ids[0],
        "checkoutAt": "2031-03-01T16:00:00Z",
        "nextCheckinAt": "2031-03-01T21:00:00Z",
        "sameDay": true,
        "status": "scheduled",
        "cleanerId": tenant.cleaner.id,
        "cleanerName": "Ana Souza",
        "confirmationStatus": "undelivered",
        "areaCount": 2,
        "photographedAreaCount": 0,
    });
    assert_eq!(card["nextCleaning"], expected);
}

#[tokio::test]
async fn occupied_nights_start_with_the_house_local_last_night() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    TestFeed::connect(&tenant, RESERVATIONS).await;
    app.clock.set_time("2031-03-01T23:30-05:00");

    let card = get_house_card(&tenant).await;

    assert_eq!(card["today"], "2031-03-01");
    let expected_nights = json!([true, true, true, true, false, false, false, true]);
    assert_eq!(card["occupiedNights"], expected_nights);
}

#[tokio::test]
async fn week_lists_the_cleanings_of_seven_days() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    TestFeed::connect(&tenant, RESERVATIONS).await;
    create_unassigned_cleaning(&tenant, "2031-03-07").await;

    let card = get_house_card(&tenant).await;

    let expected = json!([
        { "dayIndex": 0, "status": "scheduled", "sameDay": true, "assigned": true },
        { "dayIndex": 3, "status": "scheduled", "sameDay": false, "assigned": true },
        { "dayIndex": 6, "status": "scheduled", "sameDay": true, "assigned": false },
    ]);
    assert_eq!(card["weekCleanings"], expected);
}

#[tokio::test]
async fn card_omits_cancelled_cleanings() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-03-01").await;
    send_cancel(&tenant, id).await.expect_success();

    let card = get_house_card(&tenant).await;

    let expected = json!({ "nextCleaning": null, "weekCleanings": [], "risks": [] });
    assert_fields(&card, expected);
}

#[tokio::test]
async fn card_counts_failing_connections() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    TestFeed::connect(&tenant, RESERVATIONS).await;
    let empty_server = MockServer::start().await;
    let path = format!("/houses/{}/calendar-connections", tenant.house.id);
    let feed_url = format!("{}/missing.ics", empty_server.uri());
    let request = json!({ "id": Uuid::new_v4(), "kind": "ical", "feedUrl": feed_url });
    tenant
        .owner
        .api
        .post(&path, &request)
        .await
        .expect_success();

    let card = get_house_card(&tenant).await;

    let expected = json!({ "connectionCount": 2, "failingConnectionCount": 1 });
    assert_fields(&card, expected);
}

#[tokio::test]
async fn card_counts_unresolved_reports() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let cleaning_id = tenant.create_cleaning("2031-03-01").await;
    for status in ["open", "acknowledged", "resolved"] {
        create_report(&tenant, cleaning_id, status).await;
    }

    let card = get_house_card(&tenant).await;

    assert_eq!(card["openReportCount"], 2);
}
