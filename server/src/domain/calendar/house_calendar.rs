//! The state that the planner reads and changes.

use std::collections::BTreeSet;

use jiff::{
    Timestamp, ToSpan,
    civil::{Date, Time},
    tz::TimeZone,
};
use uuid::Uuid;

use super::ReservationEvent;
use crate::domain::enums::{CancellationSource, CleaningStatus};

/// As far back as a cleaner's schedule lists a scheduled cleaning.
const LOOKBACK_DAYS: i32 = 7;

/// A house's reservations and cleanings, from `PlanContext::get_lookback_date` or from its first
/// open cleaning, whichever is earlier.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct HouseCalendar {
    pub reservations: Vec<Reservation>,
    pub cleanings: Vec<Cleaning>,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Reservation {
    pub id: Uuid,
    pub connection_id: Uuid,
    pub event: ReservationEvent,
    /// The feed no longer lists it. Close to its checkout, that does not cancel it.
    pub missing_from_feed: bool,
    pub cancelled: bool,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Cleaning {
    pub id: Uuid,
    /// `None` for a manual cleaning.
    pub reservation_id: Option<Uuid>,
    pub cleaner_id: Option<Uuid>,
    pub checkout_date: Date,
    pub checkout_at: Timestamp,
    pub next_checkin_at: Option<Timestamp>,
    pub same_day: bool,
    pub checkout_overridden: bool,
    pub checkin_overridden: bool,
    pub status: CleaningStatus,
    pub cancelled_by: Option<CancellationSource>,
}

pub struct PlanContext {
    pub now: Timestamp,
    /// The house-local date of `now`.
    pub today: Date,
    pub time_zone: TimeZone,
    pub default_checkout: Time,
    pub default_checkin: Time,
    pub default_cleaner_id: Option<Uuid>,
    /// See `ConnectionHealth::is_stale`.
    pub stale_connection_ids: Vec<Uuid>,
}

impl HouseCalendar {
    pub fn list_uncancelled_reservations(&self) -> impl Iterator<Item = &Reservation> {
        self.reservations
            .iter()
            .filter(|reservation| !reservation.cancelled)
    }

    /// The dates of the uncancelled cleanings that a sync created.
    pub fn collect_known_checkout_dates(&self) -> BTreeSet<Date> {
        self.cleanings
            .iter()
            .filter(|cleaning| cleaning.reservation_id.is_some() && !cleaning.is_cancelled())
            .map(|cleaning| cleaning.checkout_date)
            .collect()
    }
}

impl Cleaning {
    pub fn is_cancelled(&self) -> bool {
        self.status == CleaningStatus::Cancelled
    }

    pub fn is_open(&self) -> bool {
        matches!(
            self.status,
            CleaningStatus::Scheduled | CleaningStatus::InProgress
        )
    }
}

impl PlanContext {
    /// The earliest date to which a cleaning can move.
    pub fn get_lookback_date(&self) -> Date {
        self.today.saturating_sub(LOOKBACK_DAYS.days())
    }

    /// `date` is a date of a reservation.
    pub(super) fn resolve_instant(&self, date: Date, time: Time) -> Timestamp {
        self.time_zone
            .to_timestamp(date.to_datetime(time))
            .expect("reservation dates are within SUPPORTED_YEARS")
    }
}
