//! The changes of a sync that the owner should check.

use std::collections::HashSet;

use uuid::Uuid;

use super::{
    Cleaning, ConnectionFeed, HouseCalendar, PlanContext,
    cleaner_events::CleaningChange,
    cleanings::index_cleanings_by_date,
    occupancy::{Occupancy, OccupancyChange},
    period::NightSet,
};
use crate::domain::{enums::CleaningStatus, notifications::AttentionReason};

#[derive(Debug)]
pub struct SyncAlert {
    pub reason: AttentionReason,
    pub cleaning: Cleaning,
}

pub fn list_alerts(
    stored: &HouseCalendar,
    planned: &HouseCalendar,
    cleaning_changes: &[CleaningChange],
    feeds: &[ConnectionFeed],
    context: &PlanContext,
) -> Vec<SyncAlert> {
    let occupancies = OccupancyChange::new(stored, planned, context);
    let extensions: Vec<_> = feeds
        .iter()
        .map(|feed| RangeExtension::new(stored, *feed))
        .collect();
    let booked_ids: HashSet<_> = cleaning_changes
        .iter()
        .filter(|change| change.is_booking())
        .map(|change| change.current.id)
        .collect();
    let cancelled_ids: HashSet<_> = planned
        .reservations
        .iter()
        .filter(|reservation| reservation.cancelled)
        .map(|reservation| reservation.id)
        .collect();

    let find_reason = |cleaning: &Cleaning| {
        let previous = occupancies.previous.list_checkouts(cleaning.checkout_date);
        let current = occupancies.current.list_checkouts(cleaning.checkout_date);
        if cleaning.status == CleaningStatus::InProgress {
            has_lost_checkout(previous, current)
                .then_some(AttentionReason::ReservationChangedDuringCleaning)
        } else if booked_ids.contains(&cleaning.id) {
            let is_gained = |checkout| {
                extensions
                    .iter()
                    .any(|extension| extension.contains(checkout))
            };
            current
                .iter()
                .any(is_gained)
                .then_some(AttentionReason::RangeExtended)
        } else {
            let has_begun =
                |checkout| is_cancelled_after_checkin(checkout, &cancelled_ids, context);
            (current.is_empty() && previous.iter().any(has_begun))
                .then_some(AttentionReason::StartedReservationCancelled)
        }
    };
    index_cleanings_by_date(&planned.cleanings)
        .into_values()
        .map(|index| planned.cleanings[index])
        .filter_map(|cleaning| find_reason(&cleaning).map(|reason| SyncAlert { reason, cleaning }))
        .collect()
}

/// The feeds list fewer reservations for a date than before, or no checkout any more. Ambiguous
/// ranges are not counted, because one appears whenever the reservation that it repeats is removed.
fn has_lost_checkout(previous: &[Occupancy], current: &[Occupancy]) -> bool {
    let is_listed = |checkout: &Occupancy| !checkout.reservation.missing_from_feed;
    let count_unambiguous = |checkouts: &[Occupancy]| {
        checkouts
            .iter()
            .filter(|checkout| is_listed(checkout) && !checkout.reservation.event.ambiguous)
            .count()
    };
    count_unambiguous(current) < count_unambiguous(previous)
        || (previous.iter().any(is_listed) && !current.iter().any(is_listed))
}

fn is_cancelled_after_checkin(
    occupancy: &Occupancy,
    cancelled_ids: &HashSet<Uuid>,
    context: &PlanContext,
) -> bool {
    let period = occupancy.period;
    let checkin_at = period
        .explicit_checkin_at
        .unwrap_or_else(|| context.resolve_instant(period.checkin_date, context.default_checkin));
    cancelled_ids.contains(&occupancy.reservation.id) && checkin_at <= context.now
}

/// The nights that one feed added to ambiguous ranges that were already stored.
struct RangeExtension {
    connection_id: Uuid,
    stored_nights: NightSet,
    /// Of the feed's ranges that overlap `stored_nights`.
    listed_nights: NightSet,
}

impl RangeExtension {
    fn new(
        stored: &HouseCalendar,
        ConnectionFeed {
            connection_id,
            feed,
        }: ConnectionFeed,
    ) -> Self {
        let stored_nights: NightSet = stored
            .list_uncancelled_reservations()
            .filter(|stored| stored.connection_id == connection_id && stored.event.ambiguous)
            .map(|stored| stored.event.period)
            .collect();
        let listed_nights = feed
            .reservations
            .iter()
            .filter(|event| event.ambiguous && stored_nights.overlaps(&event.period))
            .map(|event| event.period)
            .collect();
        Self {
            connection_id,
            stored_nights,
            listed_nights,
        }
    }

    fn contains(&self, checkout: &Occupancy) -> bool {
        let date = checkout.period.checkout_date;
        checkout.reservation.connection_id == self.connection_id
            && checkout.reservation.event.ambiguous
            && self.listed_nights.contains_night_before(date)
            && !self.stored_nights.contains_night_before(date)
    }
}
