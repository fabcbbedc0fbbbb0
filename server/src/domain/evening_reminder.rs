use jiff::{SignedDuration, Timestamp, tz::TimeZone};

const REMINDER_HOUR: i8 = 19;

/// From 19:00 to the end of the next day, which a daylight saving change can lengthen by 2 hours.
pub const MAX_REMINDER_LEAD_TIME: SignedDuration = SignedDuration::from_hours(5 + 24 + 2);

/// Whether `now` is between 19:00 and midnight, in `time_zone`, on the day before `checkout_at`.
pub fn is_reminder_due(checkout_at: Timestamp, time_zone: &TimeZone, now: Timestamp) -> bool {
    let local_now = time_zone.to_datetime(now);
    let checkout_date = time_zone.to_datetime(checkout_at).date();
    local_now.hour() >= REMINDER_HOUR && local_now.date().tomorrow().ok() == Some(checkout_date)
}
