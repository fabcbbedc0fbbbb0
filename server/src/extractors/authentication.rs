use axum::{
    extract::FromRequestParts,
    http::{header::AUTHORIZATION, request::Parts},
};
use uuid::Uuid;

use super::Path;
use crate::{
    domain::{language::Language, session::Session, token::Token},
    error::{AppError, AppResult, ErrorCode},
    services::sessions::authenticate_token,
    state::AppState,
};

/// A caller in either role.
pub struct AuthenticatedUser(pub Session);

pub struct AuthenticatedOwner {
    pub id: Uuid,
    pub session_id: Uuid,
    pub language: Language,
}

pub struct AuthenticatedCleaner {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub language: Language,
    session_id: Uuid,
}

impl AuthenticatedCleaner {
    pub fn to_session(&self) -> Session {
        Session {
            id: self.session_id,
            owner_id: self.owner_id,
            cleaner_id: Some(self.id),
            language: self.language,
        }
    }
}

/// The caller of a `/cleaners/{id}/...` route for both roles: that cleaner herself, or an owner.
/// Queries still filter by `session.owner_id`, since the cleaner may be another owner's.
pub struct CleanerScope {
    pub session: Session,
    pub cleaner_id: Uuid,
}

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let token = parse_bearer_token(parts)
            .ok_or_else(|| AppError::new(ErrorCode::Unauthorized, "bearer token is missing"))?;
        authenticate_token(state, &token).await.map(Self)
    }
}

impl FromRequestParts<AppState> for AuthenticatedOwner {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let AuthenticatedUser(session) =
            AuthenticatedUser::from_request_parts(parts, state).await?;
        if session.cleaner_id.is_some() {
            return Err(AppError::new(
                ErrorCode::Forbidden,
                "route requires the owner role",
            ));
        }
        Ok(Self {
            id: session.owner_id,
            session_id: session.id,
            language: session.language,
        })
    }
}

impl FromRequestParts<AppState> for AuthenticatedCleaner {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let AuthenticatedUser(session) =
            AuthenticatedUser::from_request_parts(parts, state).await?;
        let id = session.cleaner_id.ok_or_else(|| {
            AppError::new(ErrorCode::Forbidden, "route requires the cleaner role")
        })?;
        Ok(Self {
            id,
            owner_id: session.owner_id,
            language: session.language,
            session_id: session.id,
        })
    }
}

impl FromRequestParts<AppState> for CleanerScope {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let AuthenticatedUser(session) =
            AuthenticatedUser::from_request_parts(parts, state).await?;
        let Path(cleaner_id) = Path::<Uuid>::from_request_parts(parts, state).await?;
        if session
            .cleaner_id
            .is_some_and(|own_id| own_id != cleaner_id)
        {
            return Err(AppError::not_found("cleaner"));
        }
        Ok(Self {
            session,
            cleaner_id,
        })
    }
}

fn parse_bearer_token(parts: &Parts) -> Option<Token> {
    let (scheme, token) = parts
        .headers
        .get(AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then(|| token.into())
}
