//! When notifications share a push, and when a failed delivery is attempted again.

use std::collections::{HashMap, HashSet};

use jiff::{SignedDuration, Timestamp};

use super::{
    enums::{DeliveryChannel, NotificationEvent},
    notifications::NewNotification,
};

/// The push relay's limit for one request.
pub const MAX_DEVICES_PER_PUSH: i64 = 100;
/// The events that tell a cleaner of a change to her schedule.
pub const SCHEDULE_EVENTS: [NotificationEvent; 4] = [
    NotificationEvent::Booked,
    NotificationEvent::Moved,
    NotificationEvent::Cancelled,
    NotificationEvent::SameDay,
];

const MAX_UNSUMMARIZED_CLEANINGS: usize = 3;
const FIRST_RETRY_DELAY: SignedDuration = SignedDuration::from_mins(1);
const MAX_RETRY_DELAY: SignedDuration = SignedDuration::from_hours(1);
/// About 4 hours.
const MAX_PUSH_ATTEMPTS: i32 = 10;
/// About 24 hours.
const MAX_EMAIL_ATTEMPTS: i32 = 30;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum DeliveryOutcome {
    Sent,
    TransientFailure,
    PermanentFailure,
}

/// For each notification of a batch, whether a summary replaces its own push.
pub fn compute_summarized_flags(notifications: &[NewNotification]) -> Vec<bool> {
    let is_schedule_change = |row: &NewNotification| SCHEDULE_EVENTS.contains(&row.event);
    let mut cleaning_ids_by_cleaner: HashMap<_, HashSet<_>> = HashMap::new();
    for row in notifications.iter().filter(|row| is_schedule_change(row)) {
        let cleaning_ids = cleaning_ids_by_cleaner.entry(row.cleaner_id).or_default();
        cleaning_ids.insert(row.payload.cleaning_id);
    }
    notifications
        .iter()
        .map(|row| {
            is_schedule_change(row)
                && cleaning_ids_by_cleaner[&row.cleaner_id].len() > MAX_UNSUMMARIZED_CLEANINGS
        })
        .collect()
}

/// The time of the next attempt after `attempt_count` failed ones, or `None` after the last.
pub fn compute_retry_time(
    channel: DeliveryChannel,
    attempt_count: i32,
    now: Timestamp,
) -> Option<Timestamp> {
    let max_attempts = match channel {
        DeliveryChannel::Push => MAX_PUSH_ATTEMPTS,
        DeliveryChannel::Email => MAX_EMAIL_ATTEMPTS,
    };
    (attempt_count < max_attempts).then(|| {
        let delay = FIRST_RETRY_DELAY * 2_i32.pow(attempt_count as u32 - 1);
        now + delay.min(MAX_RETRY_DELAY)
    })
}
