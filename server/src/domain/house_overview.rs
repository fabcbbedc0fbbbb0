//! A house at a glance: its state, its next cleaning and its week.

use std::array;

use jiff::{Timestamp, ToSpan, civil::Date};
use serde::Serialize;
use utoipa::ToSchema;

use super::{enums::CleaningStatus, risk::CleaningFacts};

/// The week starts on the house's today.
pub const WEEK_DAY_COUNT: usize = 7;

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum HouseState {
    Occupied,
    NeedsCleaning,
    CleaningNow,
    Ready,
}

pub struct ReservedPeriod {
    pub checkin_date: Date,
    pub checkout_date: Date,
    pub checkin_at: Timestamp,
    pub checkout_at: Timestamp,
}

pub struct HouseTimeline {
    pub now: Timestamp,
    pub today: Date,
    /// Uncancelled cleanings by checkout, including the last one whose checkout has passed.
    pub cleanings: Vec<CleaningFacts>,
    pub reservations: Vec<ReservedPeriod>,
}

impl HouseTimeline {
    pub fn compute_state(&self) -> HouseState {
        if self.find_in_progress_index().is_some() {
            HouseState::CleaningNow
        } else if self.is_occupied() {
            HouseState::Occupied
        } else if self.find_outstanding_index().is_some() {
            HouseState::NeedsCleaning
        } else {
            HouseState::Ready
        }
    }

    /// The index in `cleanings` of the one that is being done, or is to be done first.
    pub fn find_next_cleaning_index(&self) -> Option<usize> {
        self.find_in_progress_index()
            .or_else(|| self.find_outstanding_index())
            .or_else(|| self.find_upcoming_index())
    }

    /// Index 0 is last night, and index 1 is tonight.
    pub fn list_occupied_nights(&self) -> [bool; WEEK_DAY_COUNT + 1] {
        array::from_fn(|index| {
            let date = self.today.saturating_add((index as i64 - 1).days());
            self.reservations
                .iter()
                .any(|period| (period.checkin_date..period.checkout_date).contains(&date))
        })
    }

    /// Today is 0. Returns `None` for a date outside the week.
    pub fn find_day_index(&self, date: Date) -> Option<usize> {
        self.today
            .series(1.day())
            .take(WEEK_DAY_COUNT)
            .position(|day| day == date)
    }

    fn is_occupied(&self) -> bool {
        self.reservations
            .iter()
            .any(|period| (period.checkin_at..period.checkout_at).contains(&self.now))
    }

    fn find_last_checkout_index(&self) -> Option<usize> {
        self.cleanings
            .iter()
            .rposition(|cleaning| cleaning.checkout_at <= self.now)
    }

    /// A cleaning that was never finished stops counting at the next checkout.
    fn find_in_progress_index(&self) -> Option<usize> {
        let first_index = self.find_last_checkout_index().unwrap_or(0);
        (first_index..self.cleanings.len())
            .find(|&index| self.cleanings[index].status == CleaningStatus::InProgress)
    }

    /// The last checkout's cleaning, if it has not started and the next guests have not arrived.
    fn find_outstanding_index(&self) -> Option<usize> {
        let index = self.find_last_checkout_index()?;
        let is_scheduled = self.cleanings[index].status == CleaningStatus::Scheduled;
        (is_scheduled && !self.is_occupied()).then_some(index)
    }

    fn find_upcoming_index(&self) -> Option<usize> {
        self.cleanings.iter().position(|cleaning| {
            cleaning.status == CleaningStatus::Scheduled && cleaning.checkout_at > self.now
        })
    }
}
