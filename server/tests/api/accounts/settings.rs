use serde_json::json;
use uuid::Uuid;

use super::assert_field_error;
use crate::{
    cleaning_work::finish_cleaning,
    support::{START_TIME, TestOwner, spawn_app},
};

async fn record_payment(owner: &TestOwner) {
    let path = format!("/cleaners/{}/payments", owner.create_cleaner().await.id);
    let request = json!({ "id": Uuid::new_v4(), "amountCents": 5000, "paidOn": "2031-03-01" });
    owner.api.post(&path, &request).await.expect_success();
}

#[tokio::test]
async fn new_account_has_the_default_settings() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let account = owner.api.get("/owner").await.expect_success();

    let expected = json!({
        "id": owner.id,
        "email": owner.email,
        "displayName": "Olivia Hart",
        "language": "en",
        "currency": "USD",
        "currencyLocked": false,
        "notifyPrefs": {
            "finished": { "push": true, "email": false },
            "message": { "push": true, "email": false },
            "attention": { "push": true, "email": true },
        },
        "createdAt": START_TIME,
    });
    assert_eq!(account, expected);
}

#[tokio::test]
async fn update_changes_only_the_given_field() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let mut expected = owner.api.get("/owner").await.expect_success();
    let channels = json!({ "push": false, "email": true });
    let notify_prefs = json!({ "finished": channels, "message": channels, "attention": channels });

    for (field_name, value) in [
        ("displayName", json!("Liv")),
        ("language", json!("pt-BR")),
        ("currency", json!("BRL")),
        ("notifyPrefs", notify_prefs),
    ] {
        let response = owner
            .api
            .patch("/owner", &json!({ field_name: value }))
            .await;

        expected[field_name] = value;
        assert_eq!(response.expect_success(), expected);
    }
}

#[tokio::test]
async fn invalid_values_are_field_errors() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let long_name = "a".repeat(61);

    for (field_name, value) in [
        ("displayName", " "),
        ("displayName", &long_name),
        ("currency", "JPY"),
    ] {
        let response = owner
            .api
            .patch("/owner", &json!({ field_name: value }))
            .await;

        assert_field_error(&response, field_name);
    }
}

#[tokio::test]
async fn currency_locks_when_the_first_cleaning_finishes() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let cleaning_id = tenant.create_cleaning("2031-03-01").await;
    let account_before = tenant.owner.api.get("/owner").await.expect_success();

    finish_cleaning(&tenant, cleaning_id).await;

    let account_after = tenant.owner.api.get("/owner").await.expect_success();
    assert_eq!(account_before["currencyLocked"], false);
    assert_eq!(account_after["currencyLocked"], true);
}

#[tokio::test]
async fn changing_a_locked_currency_returns_409() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    record_payment(&owner).await;

    let response = owner
        .api
        .patch("/owner", &json!({ "currency": "BRL" }))
        .await;

    response.assert_error(409, "currency_locked");
}

#[tokio::test]
async fn locked_currency_may_be_sent_unchanged() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    record_payment(&owner).await;
    let request = json!({ "currency": "USD", "displayName": "Liv" });

    let account = owner.api.patch("/owner", &request).await.expect_success();

    assert_eq!(account["displayName"], "Liv");
}
