//! Keeps `next_checkin_at` and `same_day` current on every scheduled or in-progress cleaning.

use jiff::{Timestamp, civil::Date};

use super::{
    Cleaning, PlanContext,
    occupancy::{OccupancyChange, OccupancyIndex},
};

pub fn update_next_checkins(
    cleanings: &mut [Cleaning],
    occupancies: &OccupancyChange,
    context: &PlanContext,
) {
    for cleaning in cleanings.iter_mut().filter(|cleaning| cleaning.is_open()) {
        let date = cleaning.checkout_date;
        let overridden_at = cleaning
            .next_checkin_at
            .filter(|_| cleaning.checkin_overridden)
            .and_then(|instant| resolve_override(instant, date, occupancies, context));
        cleaning.checkin_overridden = overridden_at.is_some();
        cleaning.next_checkin_at =
            overridden_at.or_else(|| find_next_checkin_at(date, &occupancies.current, context));
        cleaning.same_day = cleaning
            .next_checkin_at
            .is_some_and(|instant| context.time_zone.to_datetime(instant).date() == date);
    }
}

fn find_next_checkin_at(
    checkout_date: Date,
    occupancies: &OccupancyIndex,
    context: &PlanContext,
) -> Option<Timestamp> {
    let (date, checkins) = occupancies.find_next_checkins(checkout_date)?;
    let explicit_at = checkins
        .iter()
        .filter_map(|checkin| checkin.period.explicit_checkin_at)
        .min();
    Some(explicit_at.unwrap_or_else(|| context.resolve_instant(date, context.default_checkin)))
}

/// The owner overrides a time of day, and its date follows the next check-in. An override on a
/// date where no feed had a check-in is an arrival that only the owner knows, so it is unchanged.
fn resolve_override(
    overridden_at: Timestamp,
    checkout_date: Date,
    occupancies: &OccupancyChange,
    context: &PlanContext,
) -> Option<Timestamp> {
    let find_date = |index: &OccupancyIndex| Some(index.find_next_checkins(checkout_date)?.0);
    let overridden = context.time_zone.to_datetime(overridden_at);
    let next_date = find_date(&occupancies.current);
    let is_from_feed = find_date(&occupancies.previous) == Some(overridden.date());
    if is_from_feed || next_date.is_some_and(|date| date < overridden.date()) {
        next_date.map(|date| context.resolve_instant(date, overridden.time()))
    } else {
        Some(overridden_at)
    }
}
