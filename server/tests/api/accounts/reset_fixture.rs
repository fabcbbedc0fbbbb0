use std::sync::Arc;

use serde_json::json;
use virada_server::domain::notification_text::Email;

use super::{NEW_PASSWORD, request_reset};
use crate::{
    notifications::FakeMailer,
    support::{ApiResponse, TestApp, TestOwner, spawn_app_with},
};

/// An owner on a server that records its emails.
pub struct ResetFixture {
    pub app: TestApp,
    pub owner: TestOwner,
    pub mailer: Arc<FakeMailer>,
}

impl ResetFixture {
    pub async fn new() -> Self {
        let mailer = Arc::new(FakeMailer::default());
        let app = spawn_app_with(&[], |integrations| {
            integrations.mailer = Some(mailer.clone())
        })
        .await;
        let owner = app.create_owner().await;
        Self { app, owner, mailer }
    }

    pub async fn request_email(&self) -> Email {
        let email_count = self.mailer.list_emails().len();
        request_reset(&self.app, &self.owner.email)
            .await
            .expect_success();
        self.mailer
            .wait_for_emails(email_count + 1)
            .await
            .pop()
            .unwrap()
    }

    pub async fn request_code(&self) -> String {
        let email = self.request_email().await;
        let is_code = |line: &&str| line.len() == 6 && line.parse::<u32>().is_ok();
        email
            .text_body
            .lines()
            .find(is_code)
            .expect("text_body has a code")
            .to_owned()
    }

    pub async fn confirm_reset(&self, code: &str) -> ApiResponse {
        self.confirm_reset_with_password(code, NEW_PASSWORD).await
    }

    pub async fn confirm_reset_with_password(&self, code: &str, new_password: &str) -> ApiResponse {
        let request =
            json!({ "email": self.owner.email, "code": code, "newPassword": new_password });
        self.app
            .anonymous
            .post("/password-resets/confirmation", &request)
            .await
    }

    pub async fn send_wrong_codes(&self, attempt_count: usize) {
        for _ in 0..attempt_count {
            self.confirm_reset("wrong")
                .await
                .assert_error(422, "invalid_reset_code");
        }
    }
}
