use jiff::SignedDuration;
use serde_json::json;

use super::{
    NEW_PASSWORD, assert_field_error, build_session_client, fail_sign_ins,
    password_change::change_password, request_reset, reset_fixture::ResetFixture, sign_in,
};
use crate::support::TestOwner;

#[tokio::test]
async fn emailed_code_sets_the_new_password() {
    let fixture = ResetFixture::new().await;
    let ResetFixture { app, owner, .. } = &fixture;
    let code = fixture.request_code().await;

    fixture.confirm_reset(&code).await.expect_success();

    assert_eq!(sign_in(app, &owner.email, NEW_PASSWORD).await.status, 200);
    assert_eq!(
        sign_in(app, &owner.email, TestOwner::PASSWORD).await.status,
        401
    );
}

#[tokio::test]
async fn reset_replaces_the_sessions_with_a_new_one() {
    let fixture = ResetFixture::new().await;
    let code = fixture.request_code().await;

    let session = fixture.confirm_reset(&code).await.expect_success();

    let new_session = build_session_client(&fixture.app, &session);
    assert_eq!(new_session.get("/owner").await.status, 200);
    assert_eq!(fixture.owner.api.get("/owner").await.status, 401);
}

#[tokio::test]
async fn email_is_in_the_language_of_the_owner() {
    let fixture = ResetFixture::new().await;
    let settings = json!({ "language": "pt-BR" });
    fixture
        .owner
        .api
        .patch("/owner", &settings)
        .await
        .expect_success();

    let email = fixture.request_email().await;

    assert_eq!(email.subject, "Seu código para redefinir a senha do Virada");
    assert!(email.html_body.contains("vale por 30 minutos"));
}

#[tokio::test]
async fn unknown_email_returns_204_and_sends_nothing() {
    let fixture = ResetFixture::new().await;

    let response = request_reset(&fixture.app, "unknown@example.com").await;

    assert_eq!(response.status, 204);
    // Emails are sent in the background, so a later one shows that none preceded it.
    fixture.request_email().await;
    assert_eq!(
        fixture.mailer.list_emails()[0].recipient,
        fixture.owner.email
    );
}

#[tokio::test]
async fn mailer_failure_does_not_change_the_response() {
    let fixture = ResetFixture::new().await;
    fixture.mailer.set_failing(true);

    let response = request_reset(&fixture.app, &fixture.owner.email).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn unknown_email_and_wrong_code_get_the_same_response() {
    let fixture = ResetFixture::new().await;
    let code = fixture.request_code().await;
    let request =
        json!({ "email": "unknown@example.com", "code": code, "newPassword": NEW_PASSWORD });

    let response = fixture
        .app
        .anonymous
        .post("/password-resets/confirmation", &request)
        .await;

    assert_eq!(response.body, fixture.confirm_reset("wrong").await.body);
}

#[tokio::test]
async fn code_typed_with_spaces_is_accepted() {
    let fixture = ResetFixture::new().await;
    let code = fixture.request_code().await;
    let typed_code = format!(" {} {} ", &code[..3], &code[3..]);

    assert_eq!(fixture.confirm_reset(&typed_code).await.status, 200);
}

#[tokio::test]
async fn code_works_once_under_concurrent_use() {
    let fixture = ResetFixture::new().await;
    let code = fixture.request_code().await;

    let (first, second) = tokio::join!(fixture.confirm_reset(&code), fixture.confirm_reset(&code));

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [200, 422]);
}

#[tokio::test]
async fn code_expires_after_thirty_minutes() {
    let fixture = ResetFixture::new().await;

    for (age_minutes, expected_status) in [(29, 200), (30, 422)] {
        let code = fixture.request_code().await;
        fixture
            .app
            .clock
            .advance_time(SignedDuration::from_mins(age_minutes));

        assert_eq!(fixture.confirm_reset(&code).await.status, expected_status);
    }
}

#[tokio::test]
async fn each_code_stops_working_after_five_wrong_attempts() {
    let fixture = ResetFixture::new().await;

    for (attempt_count, expected_status) in [(5, 422), (4, 200)] {
        let code = fixture.request_code().await;
        fixture.send_wrong_codes(attempt_count).await;

        assert_eq!(fixture.confirm_reset(&code).await.status, expected_status);
    }
}

#[tokio::test]
async fn new_code_replaces_the_earlier_one() {
    let fixture = ResetFixture::new().await;
    let earlier_code = fixture.request_code().await;

    fixture.request_code().await;

    assert_eq!(fixture.confirm_reset(&earlier_code).await.status, 422);
}

#[tokio::test]
async fn password_change_invalidates_the_code() {
    let fixture = ResetFixture::new().await;
    let code = fixture.request_code().await;

    change_password(&fixture.owner, TestOwner::PASSWORD, NEW_PASSWORD)
        .await
        .expect_success();

    assert_eq!(fixture.confirm_reset(&code).await.status, 422);
}

#[tokio::test]
async fn short_new_password_does_not_consume_the_code() {
    let fixture = ResetFixture::new().await;
    let code = fixture.request_code().await;

    let response = fixture.confirm_reset_with_password(&code, "1234567").await;

    assert_field_error(&response, "newPassword");
    assert_eq!(fixture.confirm_reset(&code).await.status, 200);
}

#[tokio::test]
async fn reset_clears_the_sign_in_limit() {
    let fixture = ResetFixture::new().await;
    let ResetFixture { app, owner, .. } = &fixture;
    fail_sign_ins(app, &owner.email, 10).await;
    let code = fixture.request_code().await;

    fixture.confirm_reset(&code).await.expect_success();

    assert_eq!(sign_in(app, &owner.email, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn sixth_request_in_an_hour_returns_429_for_any_email() {
    let ResetFixture { app, owner, .. } = ResetFixture::new().await;

    for email in [&owner.email, "unknown@example.com"] {
        for _ in 0..5 {
            request_reset(&app, email).await.expect_success();
        }

        request_reset(&app, email)
            .await
            .assert_error(429, "too_many_attempts");
    }
}
