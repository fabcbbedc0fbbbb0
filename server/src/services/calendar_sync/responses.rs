//! Applies fetch responses to a house: to the state of its connections, and to its calendar.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{SyncTrigger, fetching::FetchResponse, planning};
use crate::{
    domain::{
        calendar::{
            ConnectionFeed, HouseCalendar, PlanContext, SyncError, find_unexpectedly_empty,
            plan_sync,
        },
        notifications::{AttentionReason, NotificationBatch, NotificationPayload},
    },
    error::AppResult,
    models::{
        calendar_sync::connections::{
            ConnectionState, list_connection_states, update_connection_state,
        },
        house_lock::{LockedHouse, lock_house},
        notifications::insert_notifications,
    },
    services::todos::recompute_todo_instances,
    state::AppState,
};

pub async fn apply_responses(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
    mut responses: Vec<FetchResponse>,
    trigger: SyncTrigger,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let house = lock_house(&mut transaction, owner_id, house_id).await?;
    let Some(house) = house.filter(|house| !house.archived) else {
        return Ok(());
    };
    let now = state.now();
    let mut notifications = NotificationBatch::new(owner_id, now);
    let stored_connections = list_connection_states(&mut transaction, house_id).await?;
    responses.retain(|response| is_latest_response(response, &stored_connections));

    if responses.iter().any(|response| response.result.is_ok()) {
        apply_feeds(
            &mut transaction,
            &house,
            &stored_connections,
            &mut responses,
            trigger,
            now,
            &mut notifications,
        )
        .await?;
    }

    let connections = record_responses(&stored_connections, &responses, now);
    for (mut connection, stored) in connections.into_iter().zip(&stored_connections) {
        alert_if_stale(&mut connection, &house, now, &mut notifications);
        if connection != *stored {
            update_connection_state(&mut transaction, &connection).await?;
        }
    }
    insert_notifications(&mut transaction, &notifications).await?;
    Ok(transaction.commit().await?)
}

/// Plans and stores the changes. The response of an unexpectedly empty feed becomes a failure.
async fn apply_feeds(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    stored_connections: &[ConnectionState],
    responses: &mut [FetchResponse],
    trigger: SyncTrigger,
    now: Timestamp,
    notifications: &mut NotificationBatch,
) -> AppResult<()> {
    // Which connections are stale depends on which responses succeed.
    let build_context = |responses: &[FetchResponse]| {
        let connections = record_responses(stored_connections, responses, now);
        planning::build_context(house, &connections, now)
    };
    let mut context = build_context(responses)?;
    let calendar = planning::load_calendar(transaction, house.id, &context).await?;
    if trigger == SyncTrigger::Schedule {
        reject_unexpectedly_empty(responses, stored_connections, &calendar, &context);
        context = build_context(responses)?;
    }
    let plan = plan_sync(&calendar, &list_feeds(responses), &context);
    planning::store_plan(transaction, house, &plan, &context, notifications).await?;
    if !plan.cleaning_changes.is_empty() {
        recompute_todo_instances(transaction, house, now).await?;
    }
    Ok(())
}

/// False when the connection was removed, or a later fetch of it was applied.
fn is_latest_response(response: &FetchResponse, connections: &[ConnectionState]) -> bool {
    connections.iter().any(|connection| {
        connection.id == response.connection_id
            && connection.applied_fetch_number < response.fetch_number
    })
}

fn list_feeds(responses: &[FetchResponse]) -> Vec<ConnectionFeed<'_>> {
    responses
        .iter()
        .filter_map(|response| {
            Some(ConnectionFeed {
                connection_id: response.connection_id,
                feed: &response.result.as_ref().ok()?.feed,
            })
        })
        .collect()
}

fn reject_unexpectedly_empty(
    responses: &mut [FetchResponse],
    connections: &[ConnectionState],
    calendar: &HouseCalendar,
    context: &PlanContext,
) {
    let confirmed_ids: Vec<_> = connections
        .iter()
        .filter(|connection| connection.health.is_empty_feed_confirmed(context.now))
        .map(|connection| connection.id)
        .collect();
    let rejected_ids =
        find_unexpectedly_empty(calendar, &list_feeds(responses), &confirmed_ids, context);
    for response in responses {
        if rejected_ids.contains(&response.connection_id) {
            response.result = Err(SyncError::UnexpectedlyEmpty.into());
        }
    }
}

/// The state of each connection after `responses`, in the order of `stored`.
fn record_responses(
    stored: &[ConnectionState],
    responses: &[FetchResponse],
    now: Timestamp,
) -> Vec<ConnectionState> {
    let mut connections = stored.to_vec();
    for connection in &mut connections {
        let Some(response) = responses
            .iter()
            .find(|response| response.connection_id == connection.id)
        else {
            continue;
        };
        connection.applied_fetch_number = response.fetch_number;
        match &response.result {
            Ok(fetched) => {
                connection.health.record_success(now);
                connection.block_count = fetched.feed.block_count;
                if let Some(provider_name) = &fetched.provider_name {
                    connection.provider_name.clone_from(provider_name);
                }
            }
            Err(failure) => connection.health.record_failure(*failure, now),
        }
    }
    connections
}

fn alert_if_stale(
    connection: &mut ConnectionState,
    house: &LockedHouse,
    now: Timestamp,
    notifications: &mut NotificationBatch,
) {
    if connection.health.is_stale(now) && !connection.health.failure_alerted {
        connection.health.failure_alerted = true;
        let payload = NotificationPayload {
            connection_id: Some(connection.id),
            provider_name: Some(connection.provider_name.clone()),
            ..house.build_house_payload()
        };
        notifications.alert_owner(AttentionReason::FeedFailing, payload);
    }
}
