use std::collections::HashMap;

use uuid::Uuid;

use crate::{
    api_types::{
        messages::Thread,
        pagination::{Page, PageQuery},
    },
    domain::session::Session,
    error::{AppResult, OrNotFound},
    models::{
        cleaners::find_cleaner,
        messages::{self, Message, threads},
    },
    state::AppState,
};

const DEFAULT_PAGE_SIZE: i64 = 30;

pub async fn list_threads(state: &AppState, reader: &Session) -> AppResult<Page<Thread>> {
    let rows = threads::list_threads(&state.pool, reader).await?;
    let cleaner_ids: Vec<_> = rows.iter().map(|row| row.cleaner_id).collect();
    let mut last_messages: HashMap<_, _> =
        threads::list_last_messages(&state.pool, reader.owner_id, &cleaner_ids)
            .await?
            .into_iter()
            .map(|message| (message.cleaner_id, message))
            .collect();
    let threads = rows.into_iter().map(|row| Thread {
        cleaner_id: row.cleaner_id,
        cleaner_name: row.cleaner_name,
        archived: row.archived,
        last_message: last_messages.remove(&row.cleaner_id),
        unread_count: row.unread_count,
    });
    Ok(Page::from_items(threads.collect()))
}

pub async fn list_messages(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    query: PageQuery,
) -> AppResult<Page<Message>> {
    let cursor = query.parse_cursor()?;
    let limit = query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let rows =
        messages::list_messages(&state.pool, owner_id, cleaner_id, cursor, limit + 1).await?;
    if rows.is_empty() {
        check_thread_exists(state, owner_id, cleaner_id).await?;
    }
    Ok(Page::from_rows(rows, limit, |message| {
        message.sequence_number.to_string()
    }))
}

pub async fn mark_thread_read(
    state: &AppState,
    reader: &Session,
    cleaner_id: Uuid,
) -> AppResult<()> {
    check_thread_exists(state, reader.owner_id, cleaner_id).await?;
    Ok(threads::mark_thread_read(&state.pool, reader, cleaner_id, state.now().into()).await?)
}

async fn check_thread_exists(state: &AppState, owner_id: Uuid, cleaner_id: Uuid) -> AppResult<()> {
    find_cleaner(&state.pool, owner_id, cleaner_id)
        .await?
        .or_not_found("cleaner")?;
    Ok(())
}
