//! Limits per email. The counters are in PostgreSQL, so they hold across processes.

use jiff::SignedDuration;

use crate::{
    error::{AppError, AppResult, ErrorCode},
    models::accounts::attempt_counters::{get_attempt_count, increment_attempt_count},
    state::AppState,
};

pub const FAILED_SIGN_IN_LIMIT: AttemptLimit = AttemptLimit {
    action: "failed_sign_ins",
    max_attempts: 10,
    window: SignedDuration::from_mins(15),
};

/// Each request sends an email and allows new guesses at a code.
pub const RESET_REQUEST_LIMIT: AttemptLimit = AttemptLimit {
    action: "reset_requests",
    max_attempts: 5,
    window: SignedDuration::from_hours(1),
};

pub struct AttemptLimit {
    action: &'static str,
    max_attempts: i32,
    /// Starts at the first attempt.
    window: SignedDuration,
}

impl AttemptLimit {
    /// Fails when `email` has no attempt left.
    pub async fn check_remaining_attempts(&self, state: &AppState, email: &str) -> AppResult<()> {
        let attempt_count =
            get_attempt_count(&state.pool, email, self.action, state.now().into()).await?;
        self.check_attempt_count(attempt_count + 1)
    }

    /// Counts one attempt, and fails when that attempt exceeds the limit.
    pub async fn record_attempt(&self, state: &AppState, email: &str) -> AppResult<()> {
        let now = state.now();
        let expires_at = (now + self.window).into();
        let attempt_count =
            increment_attempt_count(&state.pool, email, self.action, now.into(), expires_at)
                .await?;
        self.check_attempt_count(attempt_count)
    }

    fn check_attempt_count(&self, attempt_count: i32) -> AppResult<()> {
        let Self {
            action,
            max_attempts,
            window,
        } = *self;
        if attempt_count > max_attempts {
            let message = format!("email exceeds max_{action} ({max_attempts} in {window:#})");
            return Err(AppError::new(ErrorCode::TooManyAttempts, message));
        }
        Ok(())
    }
}
