use jiff::tz::TimeZone;
use virada_server::domain::calendar::{detect_provider_name, parse_feed};

use super::feeds::{build_feed, build_labelled_event};

#[derive(Debug, PartialEq)]
enum EventClass {
    Reservation,
    AmbiguousRange,
    Block,
    Ignored,
}

/// The class of an event that begins on 2 March.
fn classify_event(product_id: &str, summary: &str, checkout: &str) -> EventClass {
    let event = build_labelled_event(summary, "a", "03-02", checkout);
    let body = build_feed(&[format!("PRODID:{product_id}\r\n"), event]);
    let feed = parse_feed(body.as_bytes(), &TimeZone::UTC).unwrap();
    match feed.reservations.first() {
        Some(event) if event.ambiguous => EventClass::AmbiguousRange,
        Some(_) => EventClass::Reservation,
        None if feed.block_count == 1 => EventClass::Block,
        None => EventClass::Ignored,
    }
}

const UNAVAILABLE_LABELS: [&str; 4] = [
    "Not available",
    "UNAVAILABLE",
    "Indisponible",
    "INDISPONÍVEL",
];

#[test]
fn block_label_matches_in_any_case_and_with_padding() {
    for summary in [
        "airbnb (not available)",
        " BLOCKED ",
        "Bloqueado",
        "Closed period",
    ] {
        assert_eq!(
            classify_event("Example", summary, "03-05"),
            EventClass::Block,
            "{summary}"
        );
    }
}

#[test]
fn label_inside_a_longer_summary_is_a_reservation() {
    for summary in [
        "Blocked for the Smiths",
        "Ann (not available by phone)",
        "Closed",
    ] {
        assert_eq!(
            classify_event("Airbnb", summary, "03-05"),
            EventClass::Reservation,
            "{summary}"
        );
    }
}

#[test]
fn unavailable_label_is_a_block_for_airbnb_and_homeaway() {
    for summary in UNAVAILABLE_LABELS {
        assert_eq!(
            classify_event("-//Airbnb Inc//EN", summary, "03-05"),
            EventClass::Block
        );
        assert_eq!(
            classify_event("-//HOMEAWAY.COM//EN", summary, "03-05"),
            EventClass::Block
        );
    }
}

#[test]
fn unavailable_label_is_ambiguous_for_other_providers() {
    for summary in UNAVAILABLE_LABELS {
        assert_eq!(
            classify_event("Example", summary, "03-05"),
            EventClass::AmbiguousRange
        );
    }
}

#[test]
fn check_in_summary_is_a_marker_for_at_most_one_night() {
    assert_eq!(
        classify_event("Example", "CHECK-IN Ann", "03-03"),
        EventClass::Ignored
    );
    assert_eq!(
        classify_event("Example", "CHECK-IN Ann", "03-04"),
        EventClass::Reservation
    );
}

#[test]
fn provider_name_comes_from_the_host_then_the_product_id() {
    let cases = [
        (
            "https://www.airbnb.example/a.ics",
            "-//Google Inc//EN",
            "Airbnb",
        ),
        (
            "https://calendar.example/a.ics",
            "-//admin.booking.com//EN",
            "Booking.com",
        ),
        (
            "https://calendar.example/a.ics",
            "-//Unknown//EN",
            "calendar.example",
        ),
    ];

    for (url, product_id, expected_name) in cases {
        assert_eq!(
            detect_provider_name(&url.parse().unwrap(), product_id),
            expected_name
        );
    }
}
