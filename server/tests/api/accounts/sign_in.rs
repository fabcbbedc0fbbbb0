use futures_util::future::join_all;
use jiff::SignedDuration;

use super::{WRONG_PASSWORD, create_second_session, fail_sign_ins, sign_in};
use crate::support::{TestOwner, get_id, spawn_app};

#[tokio::test]
async fn sign_in_ignores_the_case_and_padding_of_the_email() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let typed_email = format!(" {} ", owner.email.to_uppercase());

    let session = sign_in(&app, &typed_email, TestOwner::PASSWORD)
        .await
        .expect_success();

    assert_eq!(get_id(&session["owner"]), owner.id);
}

#[tokio::test]
async fn unknown_email_and_wrong_password_get_the_same_response() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let known_response = sign_in(&app, &owner.email, WRONG_PASSWORD).await;
    let unknown_response = sign_in(&app, "unknown@example.com", WRONG_PASSWORD).await;

    unknown_response.assert_error(401, "invalid_credentials");
    assert_eq!(known_response.body, unknown_response.body);
}

#[tokio::test]
async fn sign_in_succeeds_after_nine_failures() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    fail_sign_ins(&app, &owner.email, 9).await;

    sign_in(&app, &owner.email, TestOwner::PASSWORD)
        .await
        .expect_success();
}

#[tokio::test]
async fn correct_password_returns_429_after_ten_failures() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    fail_sign_ins(&app, &owner.email, 10).await;
    app.clock.advance_time(SignedDuration::from_mins(14));

    let response = sign_in(&app, &owner.email, TestOwner::PASSWORD).await;

    response.assert_error(429, "too_many_attempts");
    assert_eq!(
        response.body["message"],
        "email exceeds max_failed_sign_ins (10 in 15m)"
    );
}

#[tokio::test]
async fn limit_restarts_after_fifteen_minutes() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    fail_sign_ins(&app, &owner.email, 10).await;

    app.clock.advance_time(SignedDuration::from_mins(15));

    fail_sign_ins(&app, &owner.email, 10).await;
    sign_in(&app, &owner.email, WRONG_PASSWORD)
        .await
        .assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn unknown_email_has_the_same_limit() {
    let app = spawn_app().await;
    fail_sign_ins(&app, "unknown@example.com", 10).await;

    let response = sign_in(&app, "unknown@example.com", WRONG_PASSWORD).await;

    response.assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn failures_of_one_email_do_not_limit_another() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    fail_sign_ins(&app, "unknown@example.com", 10).await;

    sign_in(&app, &owner.email, TestOwner::PASSWORD)
        .await
        .expect_success();
}

#[tokio::test]
async fn concurrent_failures_do_not_exceed_the_limit() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let responses = join_all((0..14).map(|_| sign_in(&app, &owner.email, WRONG_PASSWORD))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(401), count_status(429)), (10, 4));
}

#[tokio::test]
async fn successful_sign_ins_are_not_limited() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let responses =
        join_all((0..12).map(|_| sign_in(&app, &owner.email, TestOwner::PASSWORD))).await;

    assert!(
        responses.iter().all(|response| response.status == 200),
        "{responses:?}"
    );
}

#[tokio::test]
async fn sign_out_ends_only_the_calling_session() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let second_session = create_second_session(&app, &owner).await;

    owner.api.delete("/session").await.expect_success();

    owner
        .api
        .get("/owner")
        .await
        .assert_error(401, "unauthorized");
    second_session.get("/owner").await.expect_success();
}
