//! Decides what a calendar event stands for.

use super::{Period, ical::IcalEvent};

#[derive(Clone, Copy, Eq, PartialEq)]
pub enum EventClass {
    Reservation,
    /// Guests or closed dates: the provider labels both alike.
    AmbiguousRange,
    /// Dates closed without a guest.
    Block,
    /// A cancelled or recurring event, an appointment, or a check-in or check-out marker.
    Ignored,
}

pub fn classify_event(event: &IcalEvent, period: &Period, product_id: &str) -> EventClass {
    let summary = to_lowercase(&event.summary);
    let night_count = period.count_nights();
    let is_marker =
        night_count == 1 && (summary.starts_with("check-in") || summary.starts_with("check-out"));
    let is_cancelled = to_lowercase(&event.status) == "cancelled";
    if is_cancelled || event.is_recurring || night_count == 0 || is_marker {
        return EventClass::Ignored;
    }
    match summary.as_str() {
        "airbnb (not available)" | "blocked" | "bloqueado" | "closed period" => EventClass::Block,
        "not available" | "unavailable" | "indisponible" | "indisponível" => {
            if has_distinct_guest_labels(product_id) {
                EventClass::Block
            } else {
                EventClass::AmbiguousRange
            }
        }
        // `_an_` is Guesty's tag for an advance-notice block.
        "blocked by guesty" if to_lowercase(&event.uid).contains("_an_") => EventClass::Block,
        "blocked by guesty" | "closed - not available" => EventClass::AmbiguousRange,
        _ => EventClass::Reservation,
    }
}

/// Airbnb and Vrbo never label their own guests as "unavailable".
fn has_distinct_guest_labels(product_id: &str) -> bool {
    let product_id = product_id.to_lowercase();
    product_id.contains("airbnb") || product_id.contains("homeaway")
}

fn to_lowercase(property: &Option<String>) -> String {
    property.as_deref().unwrap_or_default().to_lowercase()
}
