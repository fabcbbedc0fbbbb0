use serde_json::json;

use super::{NEW_PASSWORD, WRONG_PASSWORD, assert_field_error, create_second_session, sign_in};
use crate::support::{ApiResponse, TestOwner, spawn_app};

pub async fn change_password(
    owner: &TestOwner,
    current_password: &str,
    new_password: &str,
) -> ApiResponse {
    let request = json!({ "currentPassword": current_password, "newPassword": new_password });
    owner.api.put("/owner/password", &request).await
}

#[tokio::test]
async fn new_password_replaces_the_current_one() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    change_password(&owner, TestOwner::PASSWORD, NEW_PASSWORD)
        .await
        .expect_success();

    assert_eq!(sign_in(&app, &owner.email, NEW_PASSWORD).await.status, 200);
    assert_eq!(
        sign_in(&app, &owner.email, TestOwner::PASSWORD)
            .await
            .status,
        401
    );
}

#[tokio::test]
async fn change_ends_only_the_other_sessions_of_the_owner() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let cleaner = owner.create_cleaner().await;
    let second_session = create_second_session(&app, &owner).await;

    change_password(&owner, TestOwner::PASSWORD, NEW_PASSWORD)
        .await
        .expect_success();

    assert_eq!(second_session.get("/threads").await.status, 401);
    assert_eq!(owner.api.get("/threads").await.status, 200);
    assert_eq!(cleaner.api.get("/threads").await.status, 200);
}

#[tokio::test]
async fn repeated_change_succeeds() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    change_password(&owner, TestOwner::PASSWORD, NEW_PASSWORD)
        .await
        .expect_success();

    let response = change_password(&owner, TestOwner::PASSWORD, NEW_PASSWORD).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn wrong_current_password_returns_422_and_changes_nothing() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let response = change_password(&owner, WRONG_PASSWORD, NEW_PASSWORD).await;

    response.assert_error(422, "wrong_password");
    assert_eq!(
        sign_in(&app, &owner.email, TestOwner::PASSWORD)
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn ten_wrong_current_passwords_reach_the_sign_in_limit() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    for _ in 0..10 {
        assert_eq!(
            change_password(&owner, WRONG_PASSWORD, NEW_PASSWORD)
                .await
                .status,
            422
        );
    }

    let response = change_password(&owner, TestOwner::PASSWORD, NEW_PASSWORD).await;

    response.assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn short_new_password_is_a_field_error() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let response = change_password(&owner, TestOwner::PASSWORD, "1234567").await;

    assert_field_error(&response, "newPassword");
}
