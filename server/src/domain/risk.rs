//! Whether a cleaning is at risk. The Houses banner and the `attention` alerts both use
//! `find_risks`.

use jiff::{
    SignedDuration, Timestamp,
    civil::{Date, Time, time},
    tz::TimeZone,
};
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    enums::{CleaningStatus, ConfirmationStatus},
    notifications::AttentionReason,
};

/// Only a declined cleaning is at risk earlier than this before its checkout.
pub const UNASSIGNED_LEAD_TIME: SignedDuration = SignedDuration::from_hours(72);
/// On the day before the checkout, in house time.
const DELIVERY_DEADLINE: Time = time(20, 0, 0, 0);
const START_LEAD_TIME: SignedDuration = SignedDuration::from_hours(3);
const START_GRACE_PERIOD: SignedDuration = SignedDuration::from_mins(30);
const FINISH_LEAD_TIME: SignedDuration = SignedDuration::from_mins(30);
const FINISH_PERIOD_WITHOUT_CHECKIN: SignedDuration = SignedDuration::from_hours(48);
/// A cleaning that nobody closes stops being a risk this long after the next check-in or, with no
/// next guest, after its checkout.
pub const RISK_RETENTION: SignedDuration = SignedDuration::from_hours(96);

#[derive(Clone, Copy, Debug, Eq, Hash, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum RiskReason {
    Declined,
    Unassigned,
    Undelivered,
    StartOverdue,
    FinishOverdue,
}

impl From<RiskReason> for AttentionReason {
    fn from(reason: RiskReason) -> Self {
        match reason {
            RiskReason::Declined => Self::Declined,
            RiskReason::Unassigned => Self::Unassigned,
            RiskReason::Undelivered => Self::Undelivered,
            RiskReason::StartOverdue => Self::StartOverdue,
            RiskReason::FinishOverdue => Self::FinishOverdue,
        }
    }
}

#[derive(Clone, Copy, Debug)]
pub struct CleaningFacts {
    pub status: CleaningStatus,
    pub confirmation_status: ConfirmationStatus,
    /// It has a cleaner, and her link is not revoked.
    pub is_assigned: bool,
    pub checkout_date: Date,
    pub checkout_at: Timestamp,
    pub next_checkin_at: Option<Timestamp>,
}

/// The cleaning's risks at `now`: why nobody will come, then the last deadline its cleaner missed.
pub fn find_risks(
    cleaning: &CleaningFacts,
    time_zone: &TimeZone,
    now: Timestamp,
) -> Vec<RiskReason> {
    let is_open = matches!(
        cleaning.status,
        CleaningStatus::Scheduled | CleaningStatus::InProgress
    );
    let retention_start = cleaning.next_checkin_at.unwrap_or(cleaning.checkout_at);
    if !is_open || now.duration_since(retention_start) >= RISK_RETENTION {
        return Vec::new();
    }
    let risks = [
        find_assignment_risk(cleaning, now),
        find_deadline_risk(cleaning, time_zone, now),
    ];
    risks.into_iter().flatten().collect()
}

fn find_assignment_risk(cleaning: &CleaningFacts, now: Timestamp) -> Option<RiskReason> {
    if cleaning.status == CleaningStatus::Scheduled
        && cleaning.confirmation_status == ConfirmationStatus::Declined
    {
        return Some(RiskReason::Declined);
    }
    let is_imminent = now.duration_until(cleaning.checkout_at) <= UNASSIGNED_LEAD_TIME;
    (is_imminent && !cleaning.is_assigned).then_some(RiskReason::Unassigned)
}

fn find_deadline_risk(
    cleaning: &CleaningFacts,
    time_zone: &TimeZone,
    now: Timestamp,
) -> Option<RiskReason> {
    if !cleaning.is_assigned {
        return None;
    }
    if is_finish_overdue(cleaning, now) {
        return Some(RiskReason::FinishOverdue);
    }
    if cleaning.status == CleaningStatus::InProgress {
        return None;
    }
    if is_start_overdue(cleaning, now) {
        return Some(RiskReason::StartOverdue);
    }
    is_delivery_overdue(cleaning, time_zone, now).then_some(RiskReason::Undelivered)
}

fn is_finish_overdue(cleaning: &CleaningFacts, now: Timestamp) -> bool {
    match cleaning.next_checkin_at {
        Some(checkin_at) => {
            now >= cleaning.checkout_at && now.duration_until(checkin_at) <= FINISH_LEAD_TIME
        }
        None => now.duration_since(cleaning.checkout_at) >= FINISH_PERIOD_WITHOUT_CHECKIN,
    }
}

fn is_start_overdue(cleaning: &CleaningFacts, now: Timestamp) -> bool {
    now.duration_since(cleaning.checkout_at) >= START_GRACE_PERIOD
        && cleaning
            .next_checkin_at
            .is_some_and(|checkin_at| now.duration_until(checkin_at) <= START_LEAD_TIME)
}

fn is_delivery_overdue(cleaning: &CleaningFacts, time_zone: &TimeZone, now: Timestamp) -> bool {
    let previous_date = cleaning.checkout_date.yesterday().unwrap_or(Date::MIN);
    cleaning.confirmation_status == ConfirmationStatus::Undelivered
        && time_zone.to_datetime(now) >= previous_date.to_datetime(DELIVERY_DEADLINE)
}
