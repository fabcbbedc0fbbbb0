//! Loads the planner's input and stores its output, in a constant number of statements.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::{
        calendar::{ConnectionFeed, Feed, HouseCalendar, PlanContext, SyncPlan, plan_sync},
        enums::NotificationEvent,
        notifications::{NotificationBatch, NotificationPayload},
    },
    error::AppResult,
    models::{
        calendar_sync::{
            cleanings::{list_cleanings, upsert_cleanings},
            connections::{ConnectionState, list_connection_states},
            reservations::{list_reservations, upsert_reservations},
        },
        house_lock::LockedHouse,
    },
    services::todos::recompute_todo_instances,
};

/// Plans from the stored reservations, with no fetch, and recomputes the to-dos. Call it after a
/// change to a cleaning, or to the zone or default times, which `house` must already hold.
pub async fn replan_cleanings(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    now: Timestamp,
    notifications: &mut NotificationBatch,
) -> AppResult<()> {
    replan_with_feeds(transaction, house, &[], now, notifications).await
}

/// Removes a connection's reservations as an empty feed would.
pub async fn remove_reservations(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    connection_id: Uuid,
    now: Timestamp,
    notifications: &mut NotificationBatch,
) -> AppResult<()> {
    let empty_feed = ConnectionFeed {
        connection_id,
        feed: &Feed::default(),
    };
    replan_with_feeds(transaction, house, &[empty_feed], now, notifications).await
}

async fn replan_with_feeds(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    feeds: &[ConnectionFeed<'_>],
    now: Timestamp,
    notifications: &mut NotificationBatch,
) -> AppResult<()> {
    if house.archived {
        return Ok(());
    }
    let connections = list_connection_states(transaction, house.id).await?;
    let context = build_context(house, &connections, now)?;
    let calendar = load_calendar(transaction, house.id, &context).await?;
    let plan = plan_sync(&calendar, feeds, &context);
    store_plan(transaction, house, &plan, &context, notifications).await?;
    recompute_todo_instances(transaction, house, now).await
}

pub fn build_context(
    house: &LockedHouse,
    connections: &[ConnectionState],
    now: Timestamp,
) -> AppResult<PlanContext> {
    let time_zone = house.load_time_zone()?;
    Ok(PlanContext {
        now,
        today: time_zone.to_datetime(now).date(),
        time_zone,
        default_checkout: house.default_checkout.into(),
        default_checkin: house.default_checkin.into(),
        default_cleaner_id: house.default_cleaner_id,
        stale_connection_ids: connections
            .iter()
            .filter(|connection| connection.health.is_stale(now))
            .map(|connection| connection.id)
            .collect(),
    })
}

pub async fn load_calendar(
    transaction: &mut PgConnection,
    house_id: Uuid,
    context: &PlanContext,
) -> AppResult<HouseCalendar> {
    let lookback_date = context.get_lookback_date();
    let cleanings = list_cleanings(transaction, house_id, lookback_date.into()).await?;
    let first_date = cleanings.first().map_or(lookback_date, |first| {
        first.checkout_date.min(lookback_date)
    });
    let reservations = list_reservations(transaction, house_id, first_date.into()).await?;
    Ok(HouseCalendar {
        reservations,
        cleanings,
    })
}

pub async fn store_plan(
    transaction: &mut PgConnection,
    house: &LockedHouse,
    plan: &SyncPlan,
    context: &PlanContext,
    notifications: &mut NotificationBatch,
) -> AppResult<()> {
    let cleanings: Vec<_> = plan
        .cleaning_changes
        .iter()
        .map(|change| change.current)
        .collect();
    upsert_reservations(transaction, house, &plan.changed_reservations).await?;
    upsert_cleanings(transaction, house, &cleanings, context.now.into()).await?;
    add_notifications(house, plan, context, notifications);
    Ok(())
}

fn add_notifications(
    house: &LockedHouse,
    plan: &SyncPlan,
    context: &PlanContext,
    notifications: &mut NotificationBatch,
) {
    for change in &plan.cleaning_changes {
        let cleaning = change.current;
        let Some(cleaner_id) = cleaning.cleaner_id else {
            continue;
        };
        for event in change.list_cleaner_events(context.today) {
            let moved_from = change
                .previous
                .filter(|_| event == NotificationEvent::Moved);
            let payload = NotificationPayload {
                previous_checkout_at: moved_from.map(|previous| previous.checkout_at),
                next_checkin_at: cleaning.next_checkin_at,
                ..house.build_cleaning_payload(cleaning.id, cleaning.checkout_at)
            };
            notifications.notify_cleaner(cleaner_id, event, payload);
        }
    }
    for alert in &plan.alerts {
        let payload = house.build_cleaning_payload(alert.cleaning.id, alert.cleaning.checkout_at);
        notifications.alert_owner(alert.reason, payload);
    }
}
