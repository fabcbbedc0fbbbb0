use std::collections::HashMap;

use super::{
    ConnectionFeed, HouseCalendar, PlanContext, Reservation,
    alerts::{SyncAlert, list_alerts},
    cleaner_events::CleaningChange,
    cleanings::update_cleanings,
    next_checkin::update_next_checkins,
    occupancy::OccupancyChange,
    reservations::apply_feed,
};

/// Bounds the work of one sync. The next sync would continue from the last pass.
const MAX_PASSES: usize = 8;

#[derive(Debug, Default)]
pub struct SyncPlan {
    /// The state after the sync.
    pub calendar: HouseCalendar,
    /// The new and the updated ones.
    pub changed_reservations: Vec<Reservation>,
    /// In order of checkout.
    pub cleaning_changes: Vec<CleaningChange>,
    pub alerts: Vec<SyncAlert>,
}

/// Plans the changes that `feeds` cause. A connection without a feed keeps its reservations.
pub fn plan_sync(
    stored: &HouseCalendar,
    feeds: &[ConnectionFeed],
    context: &PlanContext,
) -> SyncPlan {
    // Ambiguous ranges are split at the dates of cleanings, and cleanings are derived from the
    // parts. Iterating to a fixed point leaves nothing for a repeated sync to change.
    let mut calendar = stored.clone();
    for _ in 0..MAX_PASSES {
        let next_calendar = run_pass(&calendar, feeds, context);
        if next_calendar == calendar {
            break;
        }
        calendar = next_calendar;
    }
    if calendar == *stored {
        return SyncPlan {
            calendar,
            ..SyncPlan::default()
        };
    }
    let cleaning_changes = list_cleaning_changes(stored, &calendar);
    SyncPlan {
        changed_reservations: list_changed_reservations(stored, &calendar),
        alerts: list_alerts(stored, &calendar, &cleaning_changes, feeds, context),
        cleaning_changes,
        calendar,
    }
}

fn run_pass(
    previous: &HouseCalendar,
    feeds: &[ConnectionFeed],
    context: &PlanContext,
) -> HouseCalendar {
    let mut calendar = previous.clone();
    for feed in feeds {
        apply_feed(&mut calendar, *feed, context.today);
    }
    let occupancies = OccupancyChange::new(previous, &calendar, context);
    let mut cleanings = previous.cleanings.clone();
    update_cleanings(&mut cleanings, &occupancies, context);
    update_next_checkins(&mut cleanings, &occupancies, context);
    HouseCalendar {
        cleanings,
        ..calendar
    }
}

fn list_changed_reservations(stored: &HouseCalendar, planned: &HouseCalendar) -> Vec<Reservation> {
    let stored_by_id: HashMap<_, _> = stored
        .reservations
        .iter()
        .map(|reservation| (reservation.id, reservation))
        .collect();
    planned
        .reservations
        .iter()
        .filter(|reservation| stored_by_id.get(&reservation.id) != Some(reservation))
        .cloned()
        .collect()
}

fn list_cleaning_changes(stored: &HouseCalendar, planned: &HouseCalendar) -> Vec<CleaningChange> {
    let stored_by_id: HashMap<_, _> = stored
        .cleanings
        .iter()
        .map(|cleaning| (cleaning.id, *cleaning))
        .collect();
    let mut changes: Vec<_> = planned
        .cleanings
        .iter()
        .map(|&current| CleaningChange {
            previous: stored_by_id.get(&current.id).copied(),
            current,
        })
        .filter(|change| match change.previous {
            Some(previous) => previous != change.current,
            None => !change.current.is_cancelled(),
        })
        .collect();
    changes.sort_by_key(|change| change.current.checkout_at);
    changes
}
