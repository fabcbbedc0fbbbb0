use std::sync::Arc;

use jiff::civil::date;
use serde_json::json;
use uuid::Uuid;

use super::{
    booking_feed::{Booking, BookingFeed},
    fixture::map_field,
};
use crate::{
    messages::{FakeTranslator, spawn_app_with_fake_translator},
    reports::CleaningFixture,
    support::get_id,
};

#[tokio::test]
async fn detail_lists_the_supplies_and_those_that_are_needed() {
    let fixture = CleaningFixture::create().await;
    fixture
        .update_house(json!({ "supplyItems": ["Coffee", "Sponges"] }))
        .await;
    fixture.flag_item("Coffee").await;

    let detail = fixture.get_cleaner_detail().await;

    assert_eq!(detail["supplyItems"], json!(["Coffee", "Sponges"]));
    assert_eq!(detail["neededSupplies"], json!(["Coffee"]));
}

#[tokio::test]
async fn own_report_and_photos_are_not_repeated_as_those_of_other_cleanings() {
    let fixture = CleaningFixture::create().await;
    let report_id = fixture.create_report(json!({})).await;

    let detail = fixture.finish_with_uploads().await;

    assert_eq!(map_field(&detail["reports"], "id"), json!([report_id]));
    assert_eq!(detail["openReports"], json!([]));
    assert_eq!(detail["previousPhotos"], json!([]));
}

#[tokio::test]
async fn only_the_owner_reads_the_reservation_that_produced_the_cleaning() {
    let mut fixture = CleaningFixture::create().await;
    let booking = Booking {
        uid: 1,
        checkout_date: date(2031, 3, 8),
    };
    let feed = BookingFeed::connect(&fixture.tenant).await;
    feed.sync_bookings(&[booking]).await;
    let path = format!("/houses/{}/cleanings", fixture.tenant.house.id);
    fixture.cleaning_id = get_id(&fixture.list_as_owner(&path).await[1]);

    let owner_detail = fixture.get_owner_detail().await;
    let cleaner_detail = fixture.get_cleaner_detail().await;

    let expected = json!({
        "providerName": "Airbnb",
        "checkinDate": "2031-03-07",
        "checkoutDate": "2031-03-08",
        "reservationCode": null,
    });
    assert_eq!(owner_detail["sources"], json!([expected]));
    assert_eq!(cleaner_detail["sources"], json!([]));
}

#[tokio::test]
async fn only_the_owner_reads_who_has_an_extra_fee_for_the_cleaning() {
    let fixture = CleaningFixture::create().await;
    let cleaner_id = fixture.tenant.cleaner.id;
    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;
    let path = format!("/cleaners/{cleaner_id}/extra-fees");
    let request = json!({
        "id": Uuid::new_v4(),
        "amountCents": 5000,
        "earnedOn": "2031-03-01",
        "cleaningId": fixture.cleaning_id,
    });

    fixture
        .tenant
        .owner
        .api
        .post(&path, &request)
        .await
        .expect_success();

    assert_eq!(
        fixture.get_owner_detail().await["paidCleanerIds"],
        json!([cleaner_id])
    );
    assert_eq!(
        fixture.get_cleaner_detail().await["paidCleanerIds"],
        json!([])
    );
}

#[tokio::test]
async fn default_texts_reach_the_cleaner_in_portuguese_without_a_translator() {
    let fixture = CleaningFixture::create().await;

    let detail = fixture.get_cleaner_detail().await;

    assert_eq!(detail["translations"]["Kitchen"], "Cozinha");
    assert_eq!(detail["translations"]["Toilet paper"], "Papel higiênico");
}

#[tokio::test]
async fn instructions_reach_the_cleaner_in_her_language() {
    let fixture = CleaningFixture::create_in(spawn_app_with_fake_translator().await).await;
    fixture
        .update_house(json!({ "supplyItems": ["Firewood"] }))
        .await;
    fixture
        .send_reminder(json!({ "text": "Lock the shed" }))
        .await
        .expect_success();
    fixture
        .send_todo(json!({ "text": "Wash the rug" }))
        .await
        .expect_success();

    let translations = fixture
        .get_translations(&fixture.tenant.cleaner.api, &fixture.build_path(""))
        .await;

    for text in [
        "Descale the kettle",
        "Firewood",
        "Lock the shed",
        "Wash the rug",
    ] {
        assert_eq!(translations[text], format!("[pt-BR] {text}"));
    }
}

#[tokio::test]
async fn cleaners_texts_reach_the_owner_in_their_language() {
    let fixture = CleaningFixture::create_in(spawn_app_with_fake_translator().await).await;
    fixture.send_notes("Tudo certo").await.expect_success();
    fixture
        .create_report(json!({ "description": "Ralo entupido" }))
        .await;
    fixture.create_purchase_with_receipt().await;
    fixture.flag_item("Lenha").await;

    let translations = fixture
        .get_translations(&fixture.tenant.owner.api, &fixture.build_path(""))
        .await;

    for text in ["Tudo certo", "Ralo entupido", "Rodo", "Lenha"] {
        assert_eq!(translations[text], format!("[en] {text}"));
    }
}

#[tokio::test]
async fn entry_notes_never_reach_the_translator() {
    let translator = Arc::new(FakeTranslator::default());
    let fixture = CleaningFixture::create_in(translator.spawn_app().await).await;
    fixture
        .update_house(json!({ "entryNotes": "Door code 4711" }))
        .await;

    fixture
        .get_translations(&fixture.tenant.cleaner.api, &fixture.build_path(""))
        .await;

    let requested_texts = translator.list_requested_texts().join("\n");
    assert!(requested_texts.contains("Descale the kettle"));
    assert!(!requested_texts.contains("4711"));
}
