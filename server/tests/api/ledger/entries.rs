use serde_json::json;

use super::requests::{
    build_cleaner_path, create_extra_fee, create_finished_cleaning, create_payment,
    create_purchase, list_entries, send_extra_fee, send_payment, send_purchase,
};
use crate::{
    messages::spawn_app_with_fake_translator,
    reports::{CleaningFixture, finish_without_uploads},
    support::{collect_field, spawn_app},
};

#[tokio::test]
async fn finished_cleaning_is_an_entry() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    let cleaning_id = create_finished_cleaning(&tenant, "2031-02-20").await;

    let expected = json!({
        "id": cleaning_id,
        "kind": "cleaning",
        "date": "2031-02-20",
        "amountCents": 5000,
        "houseName": "Harbor Cottage",
        "cleaningId": cleaning_id,
        "note": "",
        "voided": false,
        "purchaseStatus": null,
    });
    assert_eq!(list_entries(&tenant).await, [expected]);
}

#[tokio::test]
async fn entries_are_paged_by_date_then_time_recorded() {
    let fixture = CleaningFixture::create().await;
    let tenant = &fixture.tenant;
    let purchase_id = create_purchase(tenant, fixture.cleaning_id, json!({})).await;
    let payment_id = create_payment(tenant, json!({})).await;
    fixture.app.clock.set_time("2031-03-01T13:00:00Z");
    let extra_fee_id = create_extra_fee(tenant, json!({})).await;
    let cleaning_id = create_finished_cleaning(tenant, "2031-02-20").await;

    let entry_ids = fixture
        .collect_paged_ids(&build_cleaner_path(tenant, "ledger"))
        .await;

    assert_eq!(
        entry_ids,
        [extra_fee_id, payment_id, purchase_id, cleaning_id]
    );
}

#[tokio::test]
async fn entry_date_is_house_local_and_clamped_between_the_epoch_and_arrival() {
    let app = spawn_app().await;
    for (phone_time, expected_date) in [
        ("2031-02-21T03:00:00Z", "2031-02-20"),
        ("-004713-11-24T00:00:00Z", "1969-12-31"),
        ("9999-01-01T00:00:00Z", "2031-03-01"),
    ] {
        let tenant = app.create_tenant().await;
        let cleaning_id = tenant.create_cleaning("2031-02-19").await;

        finish_without_uploads(&tenant, cleaning_id, phone_time).await;
        create_purchase(&tenant, cleaning_id, json!({ "occurredAt": phone_time })).await;

        let dates = collect_field(&list_entries(&tenant).await, "date");
        assert_eq!(dates, json!([expected_date, expected_date]));
    }
}

#[tokio::test]
async fn each_role_gets_translations_of_the_others_notes() {
    let fixture = CleaningFixture::create_in(spawn_app_with_fake_translator().await).await;
    let tenant = &fixture.tenant;
    create_purchase(
        tenant,
        fixture.cleaning_id,
        json!({ "description": "Rodo" }),
    )
    .await;
    create_extra_fee(tenant, json!({ "note": "Tip" })).await;
    let path = build_cleaner_path(tenant, "ledger");

    let owner_translations = fixture.get_translations(&tenant.owner.api, &path).await;
    let cleaner_translations = fixture.get_translations(&tenant.cleaner.api, &path).await;

    assert_eq!(owner_translations, json!({ "Rodo": "[en] Rodo" }));
    assert_eq!(cleaner_translations, json!({ "Tip": "[pt-BR] Tip" }));
}

#[tokio::test]
async fn every_amount_is_between_one_cent_and_the_limit() {
    let fixture = CleaningFixture::create().await;
    for (amount_cents, expected_status) in
        [(0, 422), (1, 200), (100_000_000, 200), (100_000_001, 422)]
    {
        let amount = json!({ "amountCents": amount_cents });

        let responses = [
            send_payment(&fixture.tenant, amount.clone()).await,
            send_extra_fee(&fixture.tenant, amount.clone()).await,
            send_purchase(&fixture.tenant, fixture.cleaning_id, amount).await,
        ];

        let statuses = responses.map(|response| response.status);
        assert_eq!(statuses, [expected_status; 3], "amountCents {amount_cents}");
    }
}

#[tokio::test]
async fn every_note_has_at_most_4000_characters() {
    let fixture = CleaningFixture::create().await;
    let tenant = &fixture.tenant;
    for (length, expected_status) in [(4000, 200), (4001, 422)] {
        let text = "ç".repeat(length);

        let responses = [
            send_payment(tenant, json!({ "note": text })).await,
            send_extra_fee(tenant, json!({ "note": text })).await,
            send_purchase(tenant, fixture.cleaning_id, json!({ "description": text })).await,
        ];

        let statuses = responses.map(|response| response.status);
        assert_eq!(statuses, [expected_status; 3], "length {length}");
    }
}

#[tokio::test]
async fn first_entry_locks_the_currency() {
    let fixture = CleaningFixture::create().await;
    create_purchase(&fixture.tenant, fixture.cleaning_id, json!({})).await;

    let response = fixture
        .tenant
        .owner
        .api
        .patch("/owner", &json!({ "currency": "BRL" }))
        .await;

    response.assert_error(409, "currency_locked");
}
