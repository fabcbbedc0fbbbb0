use serde_json::json;
use uuid::Uuid;

use super::requests::{
    build_cleaner_path, create_extra_fee, create_finished_cleaning, create_payment,
    create_purchase, get_balance, review_purchase,
};
use crate::{
    reports::{CleaningFixture, finish_without_uploads},
    support::{START_TIME, collect_field, spawn_app},
};

#[tokio::test]
async fn balance_is_fees_plus_approved_purchases_minus_payments() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_finished_cleaning(&tenant, "2031-02-20").await;
    let cleaning_id = create_finished_cleaning(&tenant, "2031-02-24").await;
    let purchase_id = create_purchase(&tenant, cleaning_id, json!({ "amountCents": 1200 })).await;
    review_purchase(&tenant, purchase_id, "approved")
        .await
        .expect_success();

    create_payment(&tenant, json!({ "amountCents": 6000 })).await;

    let balance = get_balance(&tenant).await;
    assert_eq!(balance["owedCents"], 5200);
    assert_eq!(balance["creditCents"], 0);
}

#[tokio::test]
async fn overpayment_is_a_credit() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_finished_cleaning(&tenant, "2031-02-20").await;

    create_payment(&tenant, json!({ "amountCents": 6000 })).await;

    let balance = get_balance(&tenant).await;
    assert_eq!(balance["owedCents"], 0);
    assert_eq!(balance["creditCents"], 1000);
}

#[tokio::test]
async fn breakdown_starts_at_the_last_payment() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_finished_cleaning(&tenant, "2031-02-10").await;
    create_finished_cleaning(&tenant, "2031-02-20").await;
    create_extra_fee(
        &tenant,
        json!({ "amountCents": 700, "earnedOn": "2031-02-21" }),
    )
    .await;

    create_payment(
        &tenant,
        json!({ "amountCents": 3000, "paidOn": "2031-02-15" }),
    )
    .await;

    let expected = json!({
        "cleanerId": tenant.cleaner.id,
        "cleanerName": "Ana Souza",
        "archived": false,
        "currency": "USD",
        "owedCents": 7700,
        "creditCents": 0,
        "lastPaidOn": "2031-02-15",
        "carriedOverCents": 2000,
        "cleaningCount": 1,
        "cleaningCents": 5000,
        "extraFeeCents": 700,
        "reimbursementCents": 0,
    });
    assert_eq!(get_balance(&tenant).await, expected);
}

#[tokio::test]
async fn finish_received_after_a_payment_of_its_date_is_in_the_breakdown() {
    let fixture = CleaningFixture::create().await;
    create_payment(&fixture.tenant, json!({ "paidOn": "2031-03-01" })).await;
    fixture.app.clock.set_time("2031-03-01T13:00:00Z");

    finish_without_uploads(&fixture.tenant, fixture.cleaning_id, "2031-03-01T11:00:00Z").await;

    assert_eq!(get_balance(&fixture.tenant).await["cleaningCount"], 1);
}

#[tokio::test]
async fn fee_change_does_not_affect_a_finished_cleaning() {
    let fixture = CleaningFixture::create().await;
    create_finished_cleaning(&fixture.tenant, "2031-02-20").await;

    fixture.update_house(json!({ "feeCents": 9000 })).await;

    assert_eq!(get_balance(&fixture.tenant).await["owedCents"], 5000);
}

#[tokio::test]
async fn finish_after_cancellation_earns_no_fee() {
    let fixture = CleaningFixture::create().await;
    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;

    finish_without_uploads(&fixture.tenant, fixture.cleaning_id, START_TIME).await;

    assert_eq!(get_balance(&fixture.tenant).await["owedCents"], 0);
}

#[tokio::test]
async fn deleting_a_house_keeps_what_is_owed() {
    let fixture = CleaningFixture::create().await;
    create_finished_cleaning(&fixture.tenant, "2031-02-20").await;

    fixture.delete_house().await;

    assert_eq!(get_balance(&fixture.tenant).await["owedCents"], 5000);
}

#[tokio::test]
async fn balance_list_has_each_cleaners_own_balance() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let request = json!({ "id": Uuid::new_v4(), "displayName": "Bia Lima", "language": "pt-BR" });
    tenant
        .owner
        .api
        .post("/cleaners", &request)
        .await
        .expect_success();
    create_finished_cleaning(&tenant, "2031-02-20").await;

    let balances = tenant.owner.api.list_items("/balances").await;

    assert_eq!(
        collect_field(&balances, "cleanerName"),
        json!(["Ana Souza", "Bia Lima"])
    );
    assert_eq!(collect_field(&balances, "owedCents"), json!([5000, 0]));
}

#[tokio::test]
async fn archived_cleaner_is_listed_only_with_entries() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_finished_cleaning(&tenant, "2031-02-20").await;
    for cleaner_id in [tenant.cleaner.id, tenant.owner.create_cleaner().await.id] {
        let path = format!("/cleaners/{cleaner_id}");
        tenant.owner.api.delete(&path).await.expect_success();
    }

    let balances = tenant.owner.api.list_items("/balances").await;

    assert_eq!(collect_field(&balances, "owedCents"), json!([5000]));
    assert_eq!(balances[0]["archived"], true);
}

#[tokio::test]
async fn cleaner_reads_the_same_balance_and_ledger_as_her_owner() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    create_finished_cleaning(&tenant, "2031-02-20").await;
    create_payment(&tenant, json!({})).await;

    for resource in ["balance", "ledger"] {
        let path = build_cleaner_path(&tenant, resource);

        let body = tenant.cleaner.api.get(&path).await.expect_success();

        assert_eq!(body, tenant.owner.api.get(&path).await.expect_success());
    }
}

#[tokio::test]
async fn balance_and_ledger_return_404_to_anyone_else() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let other_owner = app.create_owner().await;
    let other_cleaner = tenant.owner.create_cleaner().await;

    for api in [other_owner.api, other_cleaner.api] {
        for resource in ["balance", "ledger"] {
            let response = api.get(&build_cleaner_path(&tenant, resource)).await;

            response.assert_error(404, "not_found");
        }
    }
}
