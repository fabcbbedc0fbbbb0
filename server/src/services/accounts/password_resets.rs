use jiff::SignedDuration;
use rust_i18n::t;

use super::{
    attempt_limits::RESET_REQUEST_LIMIT, authentication::create_owner_session,
    passwords::replace_password,
};
use crate::{
    api_types::accounts::{ConfirmPasswordResetRequest, OwnerSession},
    domain::{
        language::Language,
        limits::RESET_CODE_LENGTH,
        notification_text::{Email, EmailContent, render_email},
    },
    error::{AppError, AppResult, ErrorCode},
    models::accounts::{
        attempt_counters::delete_counters,
        password_resets::{PasswordReset, claim_reset_attempt, consume_reset, upsert_reset},
    },
    state::AppState,
};

const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(30);
const MAX_CODE_ATTEMPTS: i32 = 5;

pub async fn request_password_reset(state: &AppState, email: &str) -> AppResult<()> {
    RESET_REQUEST_LIMIT.record_attempt(state, email).await?;
    let code = generate_code();
    // A fast hash of so few digits would be reversed at once.
    let code_hash = state.password_hasher.hash_password(code.clone()).await?;
    let expires_at = (state.now() + CODE_LIFETIME).into();
    if let Some(language) = upsert_reset(&state.pool, email, &code_hash, expires_at).await? {
        // In the background, so that the response time does not reveal that the account exists.
        tokio::spawn(send_reset_email(
            state.clone(),
            render_reset_email(email, language, &code),
        ));
    }
    Ok(())
}

pub async fn confirm_password_reset(
    state: &AppState,
    request: ConfirmPasswordResetRequest,
) -> AppResult<OwnerSession> {
    let reset = verify_code(state, &request.email, request.code).await?;
    let password_hash = state
        .password_hasher
        .hash_password(request.new_password)
        .await?;
    let mut transaction = state.pool.begin().await?;
    if !consume_reset(&mut *transaction, &reset).await? {
        return Err(build_invalid_code_error());
    }
    replace_password(&mut transaction, reset.owner_id, &password_hash, None).await?;
    delete_counters(&mut *transaction, &request.email).await?;
    let session = create_owner_session(state, &mut transaction, reset.owner_id).await?;
    transaction.commit().await?;
    Ok(session)
}

async fn verify_code(state: &AppState, email: &str, code: String) -> AppResult<PasswordReset> {
    let now = state.now().into();
    let reset = claim_reset_attempt(&state.pool, email, MAX_CODE_ATTEMPTS, now).await?;
    let code_hash = reset.as_ref().map(|reset| reset.code_hash.as_str());
    let is_verified = state
        .password_hasher
        .verify_password(code, code_hash)
        .await?;
    reset
        .filter(|_| is_verified)
        .ok_or_else(build_invalid_code_error)
}

/// One error for every cause, so that it does not reveal whether the account exists.
fn build_invalid_code_error() -> AppError {
    let message =
        format!("code is incorrect, used, expired or past max_code_attempts ({MAX_CODE_ATTEMPTS})");
    AppError::for_field(ErrorCode::InvalidResetCode, "code", message)
}

fn generate_code() -> String {
    (0..RESET_CODE_LENGTH)
        .map(|_| rand::random_range('0'..='9'))
        .collect()
}

fn render_reset_email(recipient: &str, language: Language, code: &str) -> Email {
    let locale = language.as_tag();
    let instructions = t!(
        "accounts.password_reset.instructions",
        locale = locale,
        minutes = CODE_LIFETIME.as_mins()
    );
    let content = EmailContent {
        language,
        subject: &t!("accounts.password_reset.subject", locale = locale),
        heading: &t!("accounts.password_reset.heading", locale = locale),
        paragraphs: &[&instructions],
        code: Some(code),
        footer: &t!("accounts.password_reset.footer", locale = locale),
    };
    render_email(recipient, &content)
}

/// Not retried, because the code is stored only as a hash. The owner requests another.
async fn send_reset_email(state: AppState, email: Email) {
    let Some(mailer) = &state.integrations.mailer else {
        tracing::warn!("cannot send a password reset email: SMTP_URL is not set");
        return;
    };
    if let Err(error) = mailer.send_email(&email).await {
        tracing::warn!(
            error = format!("{error:#}"),
            "cannot send a password reset email"
        );
    }
}
