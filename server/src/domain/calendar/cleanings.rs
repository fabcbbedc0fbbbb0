//! Gives each checkout date one cleaning.

use std::collections::{BTreeMap, HashMap, HashSet, VecDeque};

use jiff::{Timestamp, civil::Date};
use uuid::Uuid;

use super::{
    Cleaning, PlanContext,
    occupancy::{Occupancy, OccupancyChange},
};
use crate::domain::enums::{CancellationSource, CleaningStatus};

pub fn update_cleanings(
    cleanings: &mut Vec<Cleaning>,
    occupancies: &OccupancyChange,
    context: &PlanContext,
) {
    move_or_cancel_cleanings(cleanings, occupancies, context);
    book_missing_cleanings(cleanings, occupancies, context);
    for cleaning in cleanings
        .iter_mut()
        .filter(|cleaning| is_changeable(cleaning, context))
    {
        let checkouts = occupancies.current.list_checkouts(cleaning.checkout_date);
        cleaning.reservation_id = select_reservation_id(checkouts, cleaning.reservation_id);
        if !cleaning.checkout_overridden {
            cleaning.checkout_at = resolve_checkout_at(cleaning.checkout_date, checkouts, context);
        }
    }
}

/// The index of the cleaning that counts for each date. A date has several when the owner added
/// one after a cancellation.
pub fn index_cleanings_by_date(cleanings: &[Cleaning]) -> BTreeMap<Date, usize> {
    let get_priority = |cleaning: &Cleaning| match cleaning.cancelled_by {
        None => 2,
        Some(CancellationSource::Owner) => 1,
        Some(CancellationSource::Sync) => 0,
    };
    let mut indexes = BTreeMap::new();
    for (index, cleaning) in cleanings.iter().enumerate() {
        let selected_index = indexes.entry(cleaning.checkout_date).or_insert(index);
        if get_priority(cleaning) > get_priority(&cleanings[*selected_index]) {
            *selected_index = index;
        }
    }
    indexes
}

/// A sync never moves or cancels a past, started or manual cleaning.
fn is_changeable(cleaning: &Cleaning, context: &PlanContext) -> bool {
    cleaning.status == CleaningStatus::Scheduled
        && cleaning.reservation_id.is_some()
        && cleaning.checkout_date >= context.today
}

/// A cleaning whose date has lost its checkouts follows one of their reservations to a date
/// without a cleaning. If there is none, it is cancelled.
fn move_or_cancel_cleanings(
    cleanings: &mut [Cleaning],
    occupancies: &OccupancyChange,
    context: &PlanContext,
) {
    let mut taken_dates: HashSet<_> = cleanings
        .iter()
        .map(|cleaning| cleaning.checkout_date)
        .collect();
    let mut added_dates = group_added_checkout_dates(occupancies, context.get_lookback_date());
    let mut take_free_date = |reservation_id: Uuid| {
        let dates = added_dates.get_mut(&reservation_id)?;
        std::iter::from_fn(|| dates.pop_front()).find(|date| taken_dates.insert(*date))
    };
    for cleaning in cleanings
        .iter_mut()
        .filter(|cleaning| is_changeable(cleaning, context))
    {
        let date = cleaning.checkout_date;
        if !occupancies.current.list_checkouts(date).is_empty() {
            continue;
        }
        let mut lost_checkouts = occupancies.previous.list_checkouts(date).iter();
        match lost_checkouts.find_map(|checkout| take_free_date(checkout.reservation.id)) {
            Some(new_date) => move_cleaning(cleaning, new_date),
            None => cancel_cleaning(cleaning),
        }
    }
}

/// By reservation id, the checkout dates that it gained, from `first_date` on.
fn group_added_checkout_dates(
    occupancies: &OccupancyChange,
    first_date: Date,
) -> HashMap<Uuid, VecDeque<Date>> {
    let mut groups: HashMap<Uuid, VecDeque<Date>> = HashMap::new();
    let dates = occupancies.current.list_checkout_dates();
    for date in dates.filter(|date| *date >= first_date) {
        for reservation_id in occupancies.list_added_checkouts(date) {
            groups.entry(reservation_id).or_default().push_back(date);
        }
    }
    groups
}

fn book_missing_cleanings(
    cleanings: &mut Vec<Cleaning>,
    occupancies: &OccupancyChange,
    context: &PlanContext,
) {
    let indexes = index_cleanings_by_date(cleanings);
    let dates = occupancies.current.list_checkout_dates();
    for date in dates.filter(|date| *date >= context.today) {
        let checkouts = occupancies.current.list_checkouts(date);
        match indexes.get(&date) {
            None => cleanings.push(build_cleaning(date, checkouts, context)),
            Some(&index) if should_restore(&cleanings[index], occupancies) => {
                restore_cleaning(&mut cleanings[index], checkouts, context);
            }
            Some(_) => {}
        }
    }
}

/// `cleaning` is on a date that has a checkout.
fn should_restore(cleaning: &Cleaning, occupancies: &OccupancyChange) -> bool {
    match cleaning.cancelled_by {
        None => false,
        Some(CancellationSource::Sync) => true,
        Some(CancellationSource::Owner) => occupancies
            .list_added_checkouts(cleaning.checkout_date)
            .any(|reservation_id| Some(reservation_id) != cleaning.reservation_id),
    }
}

fn build_cleaning(date: Date, checkouts: &[Occupancy], context: &PlanContext) -> Cleaning {
    Cleaning {
        // Time-ordered ids keep the inserts of a sync on a few index pages.
        id: Uuid::now_v7(),
        reservation_id: select_reservation_id(checkouts, None),
        cleaner_id: context.default_cleaner_id,
        checkout_date: date,
        checkout_at: resolve_checkout_at(date, checkouts, context),
        next_checkin_at: None,
        same_day: false,
        checkout_overridden: false,
        checkin_overridden: false,
        status: CleaningStatus::Scheduled,
        cancelled_by: None,
    }
}

fn move_cleaning(cleaning: &mut Cleaning, date: Date) {
    cleaning.checkout_date = date;
    cleaning.checkout_overridden = false;
    cleaning.checkin_overridden = false;
}

fn cancel_cleaning(cleaning: &mut Cleaning) {
    cleaning.status = CleaningStatus::Cancelled;
    cleaning.cancelled_by = Some(CancellationSource::Sync);
    cleaning.next_checkin_at = None;
    cleaning.checkin_overridden = false;
    cleaning.same_day = false;
}

fn restore_cleaning(cleaning: &mut Cleaning, checkouts: &[Occupancy], context: &PlanContext) {
    cleaning.status = CleaningStatus::Scheduled;
    cleaning.cancelled_by = None;
    cleaning.reservation_id = select_reservation_id(checkouts, None);
    cleaning.cleaner_id = cleaning.cleaner_id.or(context.default_cleaner_id);
}

/// Prefers a reservation with a code, which the claim kit prints, and then the current one.
fn select_reservation_id(checkouts: &[Occupancy], current_id: Option<Uuid>) -> Option<Uuid> {
    checkouts
        .iter()
        .map(|checkout| checkout.reservation)
        .max_by_key(|reservation| {
            let has_code = reservation.event.reservation_code.is_some();
            (has_code, Some(reservation.id) == current_id)
        })
        .map(|reservation| reservation.id)
}

fn resolve_checkout_at(date: Date, checkouts: &[Occupancy], context: &PlanContext) -> Timestamp {
    checkouts
        .iter()
        .filter_map(|checkout| checkout.period.explicit_checkout_at)
        .max()
        .unwrap_or_else(|| context.resolve_instant(date, context.default_checkout))
}
