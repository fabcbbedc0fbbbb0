//! Decides which scheduled cleanings get a to-do.

use jiff::{ToSpan, civil::Date};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::enums::CleaningStatus;

#[derive(Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum Recurrence {
    /// The first cleaning on or after `date`.
    Once { date: Date },
    /// Every `n`th cleaning since the to-do was last done.
    EveryN { n: u32 },
    /// The first cleaning on or after each `weekday`: 1 is Monday and 7 is Sunday.
    Weekly { weekday: i8 },
}

#[derive(Clone, Copy, Debug)]
pub struct TodoSchedule {
    pub todo_id: Uuid,
    pub recurrence: Recurrence,
    /// The date on which the recurrence was set or resumed.
    pub start_date: Date,
    pub last_done_on: Option<Date>,
}

/// A cleaning that is not cancelled.
#[derive(Clone, Debug)]
pub struct CandidateCleaning {
    pub id: Uuid,
    pub checkout_date: Date,
    pub status: CleaningStatus,
    /// The to-dos that it has now.
    pub todo_ids: Vec<Uuid>,
}

impl Recurrence {
    /// Whether this is a "once" that was done. Moving its date past `last_done_on` reopens it.
    pub fn is_completed(self, last_done_on: Option<Date>) -> bool {
        matches!(self, Self::Once { date } if last_done_on >= Some(date))
    }
}

impl TodoSchedule {
    /// The earliest checkout date that counts toward the next occurrence, if there is one.
    fn find_period_start(&self) -> Option<Date> {
        match (self.recurrence, self.last_done_on) {
            (recurrence, last_done_on) if recurrence.is_completed(last_done_on) => None,
            (Recurrence::Once { date }, _) => Some(date),
            (_, None) => Some(self.start_date),
            (Recurrence::EveryN { .. }, Some(done_on)) => done_on.tomorrow().ok(),
            (Recurrence::Weekly { .. }, Some(done_on)) => {
                Some(done_on.tomorrow().ok()?.max(self.start_date))
            }
        }
    }
}

/// Returns the ids of the scheduled cleanings that get the to-do. `cleanings` is in date order.
///
/// A to-do stays due until it is done, so one left undone carries to the next cleaning. The plan
/// assumes that an unfinished cleaning will do its to-dos, unless its date is before `today`.
pub fn plan_todo_instances(
    mut schedule: TodoSchedule,
    cleanings: &[CandidateCleaning],
    today: Date,
) -> Vec<Uuid> {
    let mut planned_ids = Vec::new();
    let mut cleaning_count = 0;
    for cleaning in cleanings {
        let date = cleaning.checkout_date;
        let Some(period_start) = schedule.find_period_start().filter(|start| *start <= date) else {
            continue;
        };
        cleaning_count += 1;
        let is_due = match schedule.recurrence {
            Recurrence::Once { .. } => true,
            Recurrence::EveryN { n } => cleaning_count >= n,
            Recurrence::Weekly { weekday } => contains_weekday(period_start, date, weekday),
        };
        let is_planned = is_due && cleaning.status == CleaningStatus::Scheduled;
        let is_in_progress = cleaning.status == CleaningStatus::InProgress
            && cleaning.todo_ids.contains(&schedule.todo_id);
        if is_planned {
            planned_ids.push(cleaning.id);
        }
        if (is_planned || is_in_progress) && date >= today {
            schedule.last_done_on = Some(date);
            cleaning_count = 0;
        }
    }
    planned_ids
}

fn contains_weekday(first_date: Date, last_date: Date, weekday: i8) -> bool {
    first_date
        .series(1.day())
        .take_while(|date| *date <= last_date)
        .any(|date| date.weekday().to_monday_one_offset() == weekday)
}
