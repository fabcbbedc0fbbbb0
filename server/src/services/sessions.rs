use jiff::{SignedDuration, Timestamp};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::{
    domain::{session::Session, token::Token},
    error::{AppError, AppResult, ErrorCode},
    models::{cleaners, sessions},
    state::AppState,
};

/// `last_seen_at` is shown to the minute, so most requests need not write it.
const LAST_SEEN_PRECISION: SignedDuration = SignedDuration::from_mins(1);

pub async fn create_session(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Option<Uuid>,
    now: Timestamp,
) -> AppResult<Token> {
    let token = Token::generate();
    sessions::insert_session(executor, &token, owner_id, cleaner_id, now.into()).await?;
    Ok(token)
}

/// Resolves a bearer token, and records that a cleaner's phone is online.
pub async fn authenticate_token(state: &AppState, token: &Token) -> AppResult<Session> {
    let row = sessions::find_session(&state.pool, token)
        .await?
        .ok_or_else(|| {
            AppError::new(
                ErrorCode::Unauthorized,
                "bearer token is unknown or revoked",
            )
        })?;
    let now = state.now();
    let is_last_seen_stale = row
        .cleaner_last_seen_at
        .is_none_or(|seen_at| now.duration_since(seen_at.into()) >= LAST_SEEN_PRECISION);
    if let Some(cleaner_id) = row.cleaner_id
        && is_last_seen_stale
    {
        cleaners::update_last_seen(&state.pool, cleaner_id, now.into()).await?;
    }
    Ok(Session {
        id: row.id,
        owner_id: row.owner_id,
        cleaner_id: row.cleaner_id,
        language: row.language,
    })
}
