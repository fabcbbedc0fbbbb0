use std::sync::{Arc, Mutex};

use anyhow::Context;
use async_trait::async_trait;
use jiff::civil::{date, time};
use serde_json::json;
use uuid::Uuid;
use virada_server::integrations::pms_adapter::{PmsAdapter, PmsListing, PmsReservation};

use super::fixture::CalendarFixture;
use crate::support::{ApiResponse, spawn_app_with};

const LISTING_ID: &str = "listing-1";

struct FakePmsAdapter {
    /// `None` makes `list_reservations` fail.
    reservation: Mutex<Option<PmsReservation>>,
}

impl FakePmsAdapter {
    fn set_reservation(&self, reservation: Option<PmsReservation>) {
        *self.reservation.lock().unwrap() = reservation;
    }
}

#[async_trait]
impl PmsAdapter for FakePmsAdapter {
    async fn list_listings(&self, _owner_id: Uuid) -> anyhow::Result<Vec<PmsListing>> {
        Ok(vec![PmsListing {
            id: LISTING_ID.to_owned(),
            name: "Harbor Cottage".to_owned(),
            provider_name: "Fake PMS".to_owned(),
        }])
    }

    async fn list_reservations(&self, _listing_id: &str) -> anyhow::Result<Vec<PmsReservation>> {
        let reservation = self.reservation.lock().unwrap().clone();
        Ok(vec![reservation.context("simulated outage")?])
    }
}

fn build_pms_reservation() -> PmsReservation {
    PmsReservation {
        id: "reservation-1".to_owned(),
        reservation_code: None,
        checkin_date: date(2031, 3, 2),
        checkin_time: None,
        checkout_date: date(2031, 3, 5),
        checkout_time: Some(time(10, 0, 0, 0)),
        cancelled: false,
    }
}

async fn create_pms_fixture() -> (CalendarFixture, Arc<FakePmsAdapter>) {
    let adapter = Arc::new(FakePmsAdapter {
        reservation: Mutex::new(Some(build_pms_reservation())),
    });
    let app = spawn_app_with(&[], |integrations| {
        integrations.pms_adapter = Some(adapter.clone())
    })
    .await;
    (CalendarFixture::from_app(app).await, adapter)
}

async fn connect_listing(fixture: &CalendarFixture, listing_id: &str) -> ApiResponse {
    let request = json!({ "id": Uuid::new_v4(), "kind": "pms", "externalListingId": listing_id });
    fixture.post_connection(&request).await
}

#[tokio::test]
async fn listings_are_empty_without_an_adapter() {
    let fixture = CalendarFixture::new().await;
    let listings = fixture.tenant.owner.api.list_items("/pms-listings").await;

    assert!(listings.is_empty());
}

#[tokio::test]
async fn listings_come_from_the_adapter() {
    let (fixture, _) = create_pms_fixture().await;

    let listings = fixture.tenant.owner.api.list_items("/pms-listings").await;

    assert_eq!(
        listings,
        [json!({ "id": LISTING_ID, "name": "Harbor Cottage", "providerName": "Fake PMS" })]
    );
}

#[tokio::test]
async fn connected_listing_gets_a_cleaning_at_its_checkout_time() {
    let (fixture, _) = create_pms_fixture().await;

    connect_listing(&fixture, LISTING_ID).await.expect_success();

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["checkoutAt"], "2031-03-05T15:00:00Z");
}

#[tokio::test]
async fn listing_that_the_adapter_does_not_offer_returns_404() {
    let (fixture, _) = create_pms_fixture().await;

    let response = connect_listing(&fixture, "listing-2").await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn same_listing_cannot_be_connected_twice() {
    let (fixture, _) = create_pms_fixture().await;
    connect_listing(&fixture, LISTING_ID).await.expect_success();

    let response = connect_listing(&fixture, LISTING_ID).await;

    response.assert_error(409, "calendar_already_connected");
}

#[tokio::test]
async fn changed_reservation_moves_its_cleaning() {
    let (fixture, adapter) = create_pms_fixture().await;
    connect_listing(&fixture, LISTING_ID).await.expect_success();
    adapter.set_reservation(Some(PmsReservation {
        checkout_date: date(2031, 3, 7),
        ..build_pms_reservation()
    }));

    fixture.run_job_after(30).await;

    assert_eq!(fixture.list_statuses().await, ["03-07 scheduled"]);
}

#[tokio::test]
async fn cancelled_reservation_cancels_its_cleaning() {
    let (fixture, adapter) = create_pms_fixture().await;
    connect_listing(&fixture, LISTING_ID).await.expect_success();
    adapter.set_reservation(Some(PmsReservation {
        cancelled: true,
        ..build_pms_reservation()
    }));

    fixture.run_job_after(30).await;

    assert_eq!(fixture.list_statuses().await, ["03-05 cancelled"]);
}

#[tokio::test]
async fn reservation_with_reversed_dates_keeps_its_cleaning() {
    let (fixture, adapter) = create_pms_fixture().await;
    connect_listing(&fixture, LISTING_ID).await.expect_success();
    adapter.set_reservation(Some(PmsReservation {
        checkout_date: date(2031, 2, 7),
        ..build_pms_reservation()
    }));

    fixture.run_job_after(30).await;

    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}

#[tokio::test]
async fn adapter_failure_sets_the_error_and_changes_no_cleaning() {
    let (fixture, adapter) = create_pms_fixture().await;
    connect_listing(&fixture, LISTING_ID).await.expect_success();
    adapter.set_reservation(None);

    fixture.run_job_after(30).await;

    assert_eq!(
        fixture.list_connections().await[0]["lastError"],
        "pms_unavailable"
    );
    assert_eq!(fixture.list_statuses().await, ["03-05 scheduled"]);
}
