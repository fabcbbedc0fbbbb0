use jiff::Timestamp;

use super::{NotificationText, payload_renderer::PayloadRenderer};
use crate::domain::{
    enums::{NotificationEvent as Event, PurchaseStatus, ReportType},
    language::Language,
    notifications::{AttentionReason as Reason, NotificationPayload},
};

/// The text that the notification list, the push and the email share.
pub fn render_notification(
    event: Event,
    payload: &NotificationPayload,
    created_at: Timestamp,
    language: Language,
) -> NotificationText {
    let renderer = PayloadRenderer::new(payload, created_at, language);
    let text_key = select_text_key(event, payload);
    let mut sentences = vec![renderer.render_template(&format!("notifications.{text_key}.body"))];
    if event == Event::Moved && has_checkout_changed(payload) {
        sentences.extend(renderer.describe_previous_checkout());
    }
    if is_cleaner_possibly_offline(payload.reason) {
        sentences.push(renderer.describe_last_seen());
    }
    if is_cleaning_pending(event, payload.reason) {
        sentences.extend(renderer.describe_next_checkin());
    }
    NotificationText {
        title: renderer.render_template(&format!("notifications.{text_key}.title")),
        body: sentences.join(" "),
    }
}

fn select_text_key(event: Event, payload: &NotificationPayload) -> &'static str {
    match event {
        Event::Booked => "booked",
        Event::Moved if has_checkout_changed(payload) => "moved",
        Event::Moved => "checkin_moved",
        Event::Cancelled => "cancelled",
        Event::Reminder => "reminder",
        Event::SameDay => "same_day",
        Event::Payment => "payment",
        Event::Message => "message",
        Event::Finished => "finished",
        Event::PurchaseReviewed => match payload.purchase_status {
            Some(PurchaseStatus::Approved) => "purchase_approved",
            Some(PurchaseStatus::Rejected) => "purchase_rejected",
            Some(PurchaseStatus::Pending) | None => "purchase_reopened",
        },
        Event::Attention => match payload.reason {
            Some(reason) => select_attention_key(reason, payload.report_type),
            None => "attention",
        },
    }
}

fn select_attention_key(reason: Reason, report_type: Option<ReportType>) -> &'static str {
    match reason {
        Reason::ReportCreated if report_type == Some(ReportType::Damage) => "damage_reported",
        Reason::ReportCreated => "repair_reported",
        Reason::PurchasePending => "purchase_pending",
        Reason::FeedFailing => "feed_failing",
        Reason::ReservationChangedDuringCleaning => "reservation_changed_during_cleaning",
        Reason::StartedReservationCancelled => "started_reservation_cancelled",
        Reason::RangeExtended => "range_extended",
        Reason::LateWork => "late_work",
        Reason::LateFinish => "late_finish",
        Reason::Declined => "declined",
        Reason::Unassigned => "unassigned",
        Reason::Undelivered => "undelivered",
        Reason::StartOverdue => "start_overdue",
        Reason::FinishOverdue => "finish_overdue",
    }
}

fn has_checkout_changed(payload: &NotificationPayload) -> bool {
    payload.previous_checkout_at != payload.checkout_at
}

fn is_cleaner_possibly_offline(reason: Option<Reason>) -> bool {
    matches!(
        reason,
        Some(Reason::Undelivered | Reason::StartOverdue | Reason::FinishOverdue)
    )
}

/// Whether the cleaning remains to be done, so that the next check-in is its deadline.
fn is_cleaning_pending(event: Event, reason: Option<Reason>) -> bool {
    matches!(
        event,
        Event::Booked | Event::Moved | Event::Reminder | Event::SameDay
    ) || matches!(reason, Some(Reason::Declined | Reason::Unassigned))
        || is_cleaner_possibly_offline(reason)
}
