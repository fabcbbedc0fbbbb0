use std::future::ready;

use futures_util::{Stream, StreamExt};
use tokio_stream::wrappers::BroadcastStream;

use super::change_broker::ChangeEvent;
use crate::{
    api_types::events::ResourceChange, domain::session::Session,
    models::sessions::is_session_active, state::AppState,
};

const SESSIONS_TABLE: &str = "sessions";
/// Tables that publish changes for the server's own use. No screen shows them.
const INTERNAL_TABLES: [&str; 2] = [SESSIONS_TABLE, "notification_deliveries"];

/// The changes that concern `session`, until it is deleted or the server shuts down.
pub fn stream_changes(state: AppState, session: Session) -> impl Stream<Item = ResourceChange> {
    let shutdown = state.shutdown.clone().cancelled_owned();
    let receiver = state.change_broker.subscribe_to_owner(session.owner_id);
    let events = BroadcastStream::new(receiver).map(|event| event.unwrap_or(ChangeEvent::Gap));
    // The first gap covers what happened before the subscription, a revocation included.
    tokio_stream::once(ChangeEvent::Gap)
        .chain(events)
        .filter(move |event| ready(is_event_visible(event, session)))
        .take_while(move |event| is_session_still_active(state.clone(), session, event.clone()))
        .filter_map(|event| ready(describe_change(event)))
        .take_until(shutdown)
}

/// A cleaner does not receive the changes of another cleaner.
fn is_event_visible(event: &ChangeEvent, session: Session) -> bool {
    match (event, session.cleaner_id) {
        (ChangeEvent::Row(change), Some(own_id)) => change.cleaner_id.is_none_or(|id| id == own_id),
        _ => true,
    }
}

async fn is_session_still_active(state: AppState, session: Session, event: ChangeEvent) -> bool {
    match event {
        ChangeEvent::Row(change) if change.table != SESSIONS_TABLE => true,
        // A database failure ends the stream too. The app reconnects and is authenticated again.
        _ => is_session_active(&state.pool, session.id)
            .await
            .unwrap_or(false),
    }
}

fn describe_change(event: ChangeEvent) -> Option<ResourceChange> {
    let resource = match event {
        ChangeEvent::Row(change) if INTERNAL_TABLES.contains(&change.table.as_str()) => {
            return None;
        }
        ChangeEvent::Row(change) => change.table,
        ChangeEvent::Gap => "all".to_owned(),
    };
    Some(ResourceChange { resource })
}
