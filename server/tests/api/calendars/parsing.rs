use std::fs;

use jiff::{civil::date, tz::TimeZone};
use virada_server::domain::calendar::{Feed, Period, SyncError, parse_feed};

use super::feeds::{build_consecutive_reservations, build_event, build_feed, build_reservation};

fn parse_body(body: impl AsRef<[u8]>) -> Result<Feed, SyncError> {
    parse_feed(body.as_ref(), &TimeZone::get("America/New_York").unwrap())
}

fn parse_period(lines: &[&str]) -> Period {
    parse_body(build_feed(&[build_event(lines)]))
        .unwrap()
        .reservations[0]
        .period
}

/// With `\n` line endings.
fn read_case_feed(path: &str) -> String {
    fs::read_to_string(format!("tests/fixtures/calendar-cases/{path}"))
        .unwrap()
        .replace("\r\n", "\n")
}

fn assert_same_feed_after(convert_text: impl Fn(&str) -> Vec<u8>) {
    let paths = [
        "airbnb-legacy-guest-names/airbnb-1.ics",
        "booking-closed-ranges/booking-1.ics",
        "google-calendar-mixed-events/google-1.ics",
        "missing-end-and-duration/direct-1.ics",
        "outlook-windows-timezones/outlook-1.ics",
    ];
    for path in paths {
        let text = read_case_feed(path);
        let expected_feed = parse_body(&text).unwrap();
        assert_eq!(parse_body(convert_text(&text)), Ok(expected_feed), "{path}");
    }
}

/// Lowercases the names of the property, its first parameter and a component.
fn lowercase_names(line: &str) -> String {
    if line.starts_with("BEGIN:") || line.starts_with("END:") {
        return line.to_lowercase();
    }
    let is_continuation = line.starts_with(' ');
    let name_length = line
        .find([':', '='])
        .filter(|_| !is_continuation)
        .unwrap_or(0);
    line[..name_length].to_lowercase() + &line[name_length..]
}

fn build_nested_feed(depth: usize) -> String {
    build_feed(&[
        "BEGIN:X-PART\r\n".repeat(depth - 1),
        "END:X-PART\r\n".repeat(depth - 1),
    ])
}

#[test]
fn line_endings_do_not_change_the_feed() {
    for line_ending in ["\r\n", "\r", "\r\r\n"] {
        assert_same_feed_after(|text| text.replace('\n', line_ending).into());
    }
}

#[test]
fn letter_case_of_names_does_not_change_the_feed() {
    assert_same_feed_after(|text| {
        text.split_inclusive('\n')
            .map(lowercase_names)
            .collect::<String>()
            .into()
    });
}

#[test]
fn byte_order_mark_does_not_change_the_feed() {
    assert_same_feed_after(|text| format!("\u{feff}{text}").into());
}

#[test]
fn utf16_with_a_byte_order_mark_does_not_change_the_feed() {
    assert_same_feed_after(|text| {
        format!("\u{feff}{text}")
            .encode_utf16()
            .flat_map(u16::to_le_bytes)
            .collect()
    });
}

#[test]
fn surrounding_blank_lines_do_not_change_the_feed() {
    assert_same_feed_after(|text| format!("\n  \n{text}\n \n").into());
}

#[test]
fn feed_has_at_most_10000_events() {
    let events = build_consecutive_reservations(10_001);

    assert_eq!(
        parse_body(build_feed(&events[1..]))
            .unwrap()
            .reservations
            .len(),
        10_000
    );
    assert_eq!(
        parse_body(build_feed(&events)),
        Err(SyncError::TooManyEvents)
    );
}

#[test]
fn components_nest_at_most_10_deep() {
    assert!(parse_body(build_nested_feed(10)).is_ok());
    assert_eq!(
        parse_body(build_nested_feed(11)),
        Err(SyncError::NestingTooDeep)
    );
    assert_eq!(
        parse_body(build_nested_feed(5_000)),
        Err(SyncError::NestingTooDeep)
    );
}

#[test]
fn missing_end_line_loses_no_event() {
    let body = build_feed(&build_consecutive_reservations(3)).replacen("END:VEVENT\r\n", "", 1);

    assert_eq!(parse_body(body).unwrap().reservations.len(), 3);
}

#[test]
fn raw_description_lines_are_not_read_as_properties() {
    let period = parse_period(&[
        "SUMMARY:Reserved",
        "DESCRIPTION:Notes",
        "Summary: Blocked",
        "Begin: 3 pm",
        "End: noon",
        "rrule",
        "DTSTART:20310302",
        "DTEND:20310305",
    ]);

    assert_eq!(period.checkout_date, date(2031, 3, 5));
}

#[test]
fn timed_event_without_an_end_is_one_night_to_the_default_checkout_time() {
    let period = parse_period(&["DTSTART:20310303T020000Z"]);

    let expected_period = Period {
        checkin_date: date(2031, 3, 2),
        checkout_date: date(2031, 3, 3),
        explicit_checkin_at: "2031-03-03T02:00:00Z".parse().ok(),
        explicit_checkout_at: None,
    };
    assert_eq!(period, expected_period);
}

#[test]
fn midnight_event_with_equal_dates_is_one_night() {
    let period = parse_period(&["DTSTART:20310302T000000Z", "DTEND:20310302T000000Z"]);

    assert_eq!(
        Some(period),
        Period::from_dates(date(2031, 3, 2), date(2031, 3, 3))
    );
}

#[test]
fn midnight_event_in_another_zone_has_the_dates_of_that_zone() {
    let period = parse_period(&[
        "DTSTART;TZID=Asia/Tokyo:20310302T000000",
        "DTEND;TZID=Asia/Tokyo:20310305T000000",
    ]);

    assert_eq!(
        Some(period),
        Period::from_dates(date(2031, 3, 2), date(2031, 3, 5))
    );
}

#[test]
fn date_only_start_and_timed_end_keep_the_explicit_checkout() {
    let period = parse_period(&["DTSTART:20310302", "DTEND:20310305T100000"]);

    assert_eq!(period.explicit_checkin_at, None);
    assert_eq!(
        period.explicit_checkout_at,
        "2031-03-05T15:00:00Z".parse().ok()
    );
}

#[test]
fn lowercase_time_and_duration_values_are_read() {
    let period = parse_period(&["DTSTART:20310302t200000z", "DURATION:p1dt19h"]);

    assert_eq!(
        period.explicit_checkout_at,
        "2031-03-04T15:00:00Z".parse().ok()
    );
}

#[test]
fn date_without_a_midnight_in_the_house_zone_takes_the_default_times() {
    // In Havana, daylight saving time begins at 00:00 on 9 March 2031.
    let house_zone = TimeZone::get("America/Havana").unwrap();
    let body = build_feed(&[build_reservation("a", "03-09", "03-09")]);

    let feed = parse_feed(body.as_bytes(), &house_zone).unwrap();

    assert_eq!(
        Some(feed.reservations[0].period),
        Period::from_dates(date(2031, 3, 9), date(2031, 3, 10))
    );
}

#[test]
fn airbnb_reservation_code_is_kept_from_both_formats() {
    let cases = [
        ("airbnb-dates-changed/airbnb-1.ics", "HMA018D61F"),
        ("airbnb-legacy-guest-names/airbnb-1.ics", "HMEF099A5E"),
    ];

    for (path, expected_code) in cases {
        let feed = parse_body(read_case_feed(path)).unwrap();
        assert_eq!(
            feed.reservations[0].reservation_code.as_deref(),
            Some(expected_code)
        );
    }
}

#[test]
fn guest_name_and_phone_number_are_dropped() {
    let feed = parse_body(read_case_feed("airbnb-legacy-guest-names/airbnb-1.ics")).unwrap();

    let feed_content = format!("{feed:?}");
    assert!(!feed_content.contains("Farrowby") && !feed_content.contains("555-0112"));
}
