use sqlx::PgConnection;
use uuid::Uuid;

use super::sessions::create_session;
use crate::{
    api_types::cleaners::{CleanerLink, CleanerSession},
    domain::token::Token,
    error::{AppError, AppResult, ErrorCode, OrNotFound},
    models::{cleaners, sessions},
    state::AppState,
};

/// Creates a link, which revokes the previous one.
pub async fn create_link(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
) -> AppResult<CleanerLink> {
    let link_token = Token::generate();
    let mut transaction = state.pool.begin().await?;
    replace_link_token(&mut transaction, owner_id, cleaner_id, Some(&link_token)).await?;
    transaction.commit().await?;

    let mut url = state.config.public_url.clone();
    url.set_path("join");
    // A fragment is not sent with a request, so the token reaches no access log.
    url.set_fragment(Some(link_token.expose_secret()));
    Ok(CleanerLink { url: url.into() })
}

pub async fn revoke_link(state: &AppState, owner_id: Uuid, cleaner_id: Uuid) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    replace_link_token(&mut transaction, owner_id, cleaner_id, None).await?;
    Ok(transaction.commit().await?)
}

/// Ends the current link and its sessions, and with them their event streams and push tokens.
pub async fn replace_link_token(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    cleaner_id: Uuid,
    link_token: Option<&Token>,
) -> AppResult<()> {
    if !cleaners::update_link_token(&mut *transaction, owner_id, cleaner_id, link_token).await? {
        return Err(AppError::not_found("cleaner"));
    }
    Ok(sessions::delete_cleaner_sessions(transaction, owner_id, cleaner_id).await?)
}

pub async fn exchange_link_token(
    state: &AppState,
    link_token: &Token,
) -> AppResult<CleanerSession> {
    let mut transaction = state.pool.begin().await?;
    let key = cleaners::lock_cleaner_by_link(&mut *transaction, link_token)
        .await?
        .ok_or_else(|| AppError::new(ErrorCode::InvalidLink, "linkToken is unknown or revoked"))?;
    let token = create_session(&mut *transaction, key.owner_id, Some(key.id), state.now()).await?;
    let cleaner = cleaners::find_cleaner(&mut *transaction, key.owner_id, key.id)
        .await?
        .or_not_found("cleaner")?;
    transaction.commit().await?;
    Ok(CleanerSession { token, cleaner })
}
