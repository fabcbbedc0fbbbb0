use serde_json::json;

use super::{assert_field_error, build_session_client};
use crate::support::{
    ApiResponse, TestApp, TestOwner, spawn_app, stored_data::list_tables_containing,
};

/// Signs up with a valid request in which `field_name` is set to `value`.
async fn sign_up_with(app: &TestApp, field_name: &str, value: &str) -> ApiResponse {
    let mut request = json!({
        "email": format!("{}@example.com", uuid::Uuid::new_v4()),
        "password": TestOwner::PASSWORD,
        "displayName": "Olivia Hart",
        "language": "en",
        "currency": "USD",
    });
    request[field_name] = json!(value);
    app.anonymous.post("/owners", &request).await
}

#[tokio::test]
async fn sign_up_returns_a_working_session() {
    let app = spawn_app().await;

    let session = sign_up_with(&app, "currency", "BRL").await.expect_success();

    let owner = build_session_client(&app, &session)
        .get("/owner")
        .await
        .expect_success();
    assert_eq!(owner, session["owner"]);
    assert_eq!(owner["currency"], "BRL");
}

#[tokio::test]
async fn email_is_trimmed_and_lowercased() {
    let app = spawn_app().await;

    let session = sign_up_with(&app, "email", " Olivia@Example.COM ")
        .await
        .expect_success();

    assert_eq!(session["owner"]["email"], "olivia@example.com");
}

#[tokio::test]
async fn existing_email_in_another_case_returns_409() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let response = sign_up_with(&app, "email", &owner.email.to_uppercase()).await;

    response.assert_error(409, "email_taken");
}

#[tokio::test]
async fn lengths_at_the_limits_are_accepted() {
    let app = spawn_app().await;

    for (field_name, length) in [("password", 8), ("password", 128), ("displayName", 60)] {
        sign_up_with(&app, field_name, &"ç".repeat(length))
            .await
            .expect_success();
    }
}

#[tokio::test]
async fn lengths_past_the_limits_are_field_errors() {
    let app = spawn_app().await;

    for (field_name, length) in [("password", 7), ("password", 129), ("displayName", 61)] {
        let response = sign_up_with(&app, field_name, &"ç".repeat(length)).await;

        assert_field_error(&response, field_name);
    }
}

#[tokio::test]
async fn invalid_values_are_field_errors() {
    let app = spawn_app().await;

    for (field_name, value) in [
        ("email", "olivia"),
        ("displayName", "  "),
        ("currency", "JPY"),
    ] {
        assert_field_error(&sign_up_with(&app, field_name, value).await, field_name);
    }
}

#[tokio::test]
async fn password_and_token_are_not_stored() {
    let app = spawn_app().await;

    let owner = app.create_owner().await;

    for secret in [TestOwner::PASSWORD, owner.api.token.as_deref().unwrap()] {
        assert!(list_tables_containing(&app, secret).await.is_empty());
    }
}
