//! Derives the periods in which guests occupy a house from the reservations of all its connections.

use std::collections::{BTreeMap, HashSet};

use jiff::civil::Date;
use uuid::Uuid;

use super::{
    HouseCalendar, Period, PlanContext, Reservation,
    period::{NightSet, split_periods},
};

/// An ambiguous range with more nights is a closure.
pub const MAX_AMBIGUOUS_NIGHTS: i32 = 90;

/// An unambiguous reservation, or a remainder of an ambiguous one.
#[derive(Clone, Copy)]
pub struct Occupancy<'a> {
    pub period: Period,
    pub reservation: &'a Reservation,
}

#[derive(Default)]
pub struct OccupancyIndex<'a> {
    by_checkin_date: BTreeMap<Date, Vec<Occupancy<'a>>>,
    by_checkout_date: BTreeMap<Date, Vec<Occupancy<'a>>>,
}

/// A house's occupancies before and after feeds were applied.
pub struct OccupancyChange<'a> {
    pub previous: OccupancyIndex<'a>,
    pub current: OccupancyIndex<'a>,
}

impl<'a> OccupancyChange<'a> {
    pub fn new(
        previous: &'a HouseCalendar,
        current: &'a HouseCalendar,
        context: &PlanContext,
    ) -> Self {
        Self {
            previous: derive_occupancies(previous, context),
            current: derive_occupancies(current, context),
        }
    }

    /// The ids of the reservations that end on `date` now, and did not before.
    pub fn list_added_checkouts(&self, date: Date) -> impl Iterator<Item = Uuid> {
        let get_id = |occupancy: &Occupancy| occupancy.reservation.id;
        let previous_ids: HashSet<_> = self
            .previous
            .list_checkouts(date)
            .iter()
            .map(get_id)
            .collect();
        let current_ids = self.current.list_checkouts(date).iter().map(get_id);
        current_ids.filter(move |id| !previous_ids.contains(id))
    }
}

impl<'a> OccupancyIndex<'a> {
    pub fn list_checkout_dates(&self) -> impl Iterator<Item = Date> {
        self.by_checkout_date.keys().copied()
    }

    pub fn list_checkouts(&self, date: Date) -> &[Occupancy<'a>] {
        self.by_checkout_date.get(&date).map_or(&[], Vec::as_slice)
    }

    /// The first check-in date on or after `date`, with the occupancies that begin on it.
    pub fn find_next_checkins(&self, date: Date) -> Option<(Date, &[Occupancy<'a>])> {
        let (checkin_date, occupancies) = self.by_checkin_date.range(date..).next()?;
        Some((*checkin_date, occupancies))
    }
}

fn derive_occupancies<'a>(
    calendar: &'a HouseCalendar,
    context: &PlanContext,
) -> OccupancyIndex<'a> {
    let (ambiguous, unambiguous): (Vec<_>, Vec<_>) = calendar
        .list_uncancelled_reservations()
        .map(|reservation| (reservation.event.period, reservation))
        .partition(|(_, reservation)| reservation.event.ambiguous);

    // Ambiguous ranges repeat the reservations of other providers. A reservation of a stale
    // connection may have been cancelled since, and must not hide the guest who replaced it.
    let repeated_nights: NightSet = unambiguous
        .iter()
        .filter(|(_, reservation)| {
            !context
                .stale_connection_ids
                .contains(&reservation.connection_id)
        })
        .map(|(period, _)| *period)
        .collect();
    let mut split_dates = calendar.collect_known_checkout_dates();
    split_dates.extend(repeated_nights.list_boundaries());
    let mut remainders = split_periods(ambiguous, &split_dates);
    remainders.retain(|(part, _)| {
        !repeated_nights.overlaps(part) && part.count_nights() <= MAX_AMBIGUOUS_NIGHTS
    });

    let mut index = OccupancyIndex::default();
    for (period, reservation) in unambiguous.into_iter().chain(remainders) {
        let occupancy = Occupancy {
            period,
            reservation,
        };
        index
            .by_checkin_date
            .entry(period.checkin_date)
            .or_default()
            .push(occupancy);
        index
            .by_checkout_date
            .entry(period.checkout_date)
            .or_default()
            .push(occupancy);
    }
    index
}
