mod address_limit;
mod cleanup;
mod deletion;
mod deletion_races;
mod password_change;
mod password_reset;
mod reset_fixture;
mod settings;
mod sign_in;
mod sign_up;

use serde_json::{Value, json};

use crate::support::{ApiClient, ApiResponse, TestApp, TestOwner};

const NEW_PASSWORD: &str = "a brand new password";
const WRONG_PASSWORD: &str = "not the password";

async fn sign_in(app: &TestApp, email: &str, password: &str) -> ApiResponse {
    app.anonymous
        .post(
            "/owner-sessions",
            &json!({ "email": email, "password": password }),
        )
        .await
}

async fn fail_sign_ins(app: &TestApp, email: &str, attempt_count: usize) {
    for _ in 0..attempt_count {
        sign_in(app, email, WRONG_PASSWORD)
            .await
            .assert_error(401, "invalid_credentials");
    }
}

async fn request_reset(app: &TestApp, email: &str) -> ApiResponse {
    app.anonymous
        .post("/password-resets", &json!({ "email": email }))
        .await
}

fn build_session_client(app: &TestApp, session: &Value) -> ApiClient {
    app.anonymous.with_token(session["token"].as_str().unwrap())
}

pub async fn create_second_session(app: &TestApp, owner: &TestOwner) -> ApiClient {
    let session = sign_in(app, &owner.email, TestOwner::PASSWORD)
        .await
        .expect_success();
    build_session_client(app, &session)
}

#[track_caller]
fn assert_field_error(response: &ApiResponse, field_name: &str) {
    response.assert_error(422, "validation_failed");
    assert!(
        response.body["fieldErrors"][field_name].is_string(),
        "{response:?}"
    );
}
