use jiff_sqlx::ToSqlx;

use super::translations::load_translations;
use crate::{
    api_types::{
        notifications::Notification,
        pagination::{Page, PageQuery},
    },
    domain::{
        language::Language, notification_text::render_notification, notifications::PushDevice,
        session::Session,
    },
    error::AppResult,
    models::{
        notifications::{self, NotificationRow},
        push_tokens,
    },
    state::AppState,
};

const DEFAULT_PAGE_SIZE: i64 = 50;

pub async fn list_notifications(
    state: &AppState,
    session: &Session,
    query: &PageQuery,
) -> AppResult<Page<Notification>> {
    let cursor = query.parse_cursor()?.unwrap_or(i64::MAX);
    let limit = query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let rows = notifications::list_notifications(&state.pool, session, cursor, limit + 1).await?;
    let Page {
        mut items,
        next_cursor,
    } = Page::from_rows(rows, limit, |row| row.sequence_number.to_string());
    translate_quoted_texts(state, session, &mut items).await?;
    let items = items
        .into_iter()
        .map(|row| build_notification(row, session.language))
        .collect();
    Ok(Page { items, next_cursor })
}

pub async fn register_device(
    state: &AppState,
    session: &Session,
    device: &PushDevice,
) -> AppResult<()> {
    push_tokens::upsert_push_token(&state.pool, session, device, state.now().to_sqlx()).await?;
    // Every push carries its tokens, so the request succeeds even when the gateway is down.
    if let Some(gateway) = &state.integrations.push_gateway
        && let Err(error) = gateway.register(session.user_id(), device).await
    {
        tracing::warn!("push gateway did not register the device: {error:#}");
    }
    Ok(())
}

/// Replaces a cleaner's words with their stored translation, where there is one.
async fn translate_quoted_texts(
    state: &AppState,
    session: &Session,
    rows: &mut [NotificationRow],
) -> AppResult<()> {
    let texts: Vec<_> = rows
        .iter()
        .filter_map(|row| row.payload.text.as_deref().zip(row.text_language))
        .collect();
    let translations = load_translations(state, session.owner_id, session.language, &texts).await?;
    for text in rows.iter_mut().filter_map(|row| row.payload.text.as_mut()) {
        if let Some(translation) = translations.get_translation(text) {
            *text = translation.to_owned();
        }
    }
    Ok(())
}

fn build_notification(row: NotificationRow, language: Language) -> Notification {
    let text = render_notification(row.event, &row.payload, row.created_at.to_jiff(), language);
    Notification {
        id: row.id,
        event: row.event,
        payload: row.payload.0,
        title: text.title,
        body: text.body,
        created_at: row.created_at,
        read_at: row.read_at,
    }
}
