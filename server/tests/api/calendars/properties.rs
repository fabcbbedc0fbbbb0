use std::collections::HashSet;

use jiff::{
    ToSpan,
    civil::{Date, date, time},
    tz::TimeZone,
};
use proptest::{collection::vec, prelude::*, sample::select, test_runner::RngSeed};
use uuid::Uuid;
use virada_server::domain::calendar::{
    Cleaning, ConnectionFeed, Feed, HouseCalendar, PlanContext, SyncPlan, parse_feed, plan_sync,
};

use super::feeds::{build_consecutive_reservations, build_event, build_feed, build_labelled_event};

const FIRST_DATE: Date = date(2031, 3, 1);

#[derive(Clone, Debug)]
struct SyncStep {
    today: Date,
    connection_id: Uuid,
    events: Vec<String>,
}

fn generate_event() -> impl Strategy<Value = String> {
    let summaries = select(&[
        "Reserved",
        "CLOSED - Not available",
        "Unavailable",
        "Blocked",
    ]);
    let night_counts = prop_oneof![8 => -1..8, 1 => 85..110];
    (summaries, "[a-f]?", 0..25, night_counts).prop_map(
        |(summary, uid, day_offset, night_count): (_, _, i32, i32)| {
            let format_date =
                |offset: i32| (FIRST_DATE + offset.days()).strftime("%m-%d").to_string();
            build_labelled_event(
                summary,
                &uid,
                &format_date(day_offset),
                &format_date(day_offset + night_count),
            )
        },
    )
}

/// Syncs of three connections, in date order.
fn generate_steps() -> impl Strategy<Value = Vec<SyncStep>> {
    let step = (0..15_i32, 0..3_u128, vec(generate_event(), 0..6)).prop_map(
        |(day_offset, connection_number, events)| SyncStep {
            today: FIRST_DATE + day_offset.days(),
            connection_id: Uuid::from_u128(connection_number),
            events,
        },
    );
    vec(step, 1..7).prop_map(|mut steps| {
        steps.sort_by_key(|step| step.today);
        steps
    })
}

fn generate_malformed_event() -> impl Strategy<Value = String> {
    const TIME: &str = "(;TZID=(Pacific/Kiritimati|\"|é))?:(0000|0001|2031|9998|9999)(0101|0230|1231)(T(000000|235960)Z?)?";
    let line = prop_oneof![
        3 => TIME.prop_map(|time| format!("DTSTART{time}")),
        2 => TIME.prop_map(|time| format!("DTEND{time}")),
        1 => "DURATION:-?PT?[0-9]{1,12}[WDHS]",
        1 => "(BEGIN|END):(VEVENT|VALARM|VCALENDAR)|SUMMARY:Unavailable",
        1 => "(UID|DESCRIPTION|)[;:=\"\\\\ ]{0,4}.{0,12}",
    ];
    vec(line, 0..8).prop_map(|lines| build_event(&[&lines.join("\r\n")]))
}

fn parse_events(events: &[String]) -> Feed {
    parse_feed(build_feed(events).as_bytes(), &TimeZone::UTC).unwrap_or_default()
}

fn plan_step(calendar: &HouseCalendar, step: &SyncStep) -> SyncPlan {
    let context = PlanContext {
        now: TimeZone::UTC
            .to_timestamp(step.today.at(12, 0, 0, 0))
            .unwrap(),
        today: step.today,
        time_zone: TimeZone::UTC,
        default_checkout: time(11, 0, 0, 0),
        default_checkin: time(16, 0, 0, 0),
        default_cleaner_id: None,
        stale_connection_ids: Vec::new(),
    };
    let feed = ConnectionFeed {
        connection_id: step.connection_id,
        feed: &parse_events(&step.events),
    };
    plan_sync(calendar, &[feed], &context)
}

fn apply_steps(steps: &[SyncStep]) -> HouseCalendar {
    steps
        .iter()
        .fold(HouseCalendar::default(), |calendar, step| {
            plan_step(&calendar, step).calendar
        })
}

fn build_first_step(events: Vec<String>) -> SyncStep {
    SyncStep {
        today: FIRST_DATE,
        connection_id: Uuid::nil(),
        events,
    }
}

fn remove_random_ids(calendar: HouseCalendar) -> Vec<Cleaning> {
    let cleanings = calendar.cleanings.into_iter();
    cleanings
        .map(|cleaning| Cleaning {
            id: Uuid::nil(),
            reservation_id: None,
            ..cleaning
        })
        .collect()
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(2031),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn arbitrary_bytes_cause_no_panic(bytes in vec(any::<u8>(), 0..400)) {
        let body = [b"BEGIN:VCALENDAR\nBEGIN:VEVENT\n", &bytes[..], b"\nEND:VCALENDAR"].concat();

        prop_assert!(parse_feed(&body, &TimeZone::UTC).is_ok());
    }

    #[test]
    fn malformed_events_cause_no_panic(events in vec(generate_malformed_event(), 0..6)) {
        apply_steps(&[build_first_step(events)]);
    }

    #[test]
    fn repeated_sync_changes_nothing(steps in generate_steps()) {
        let calendar = apply_steps(&steps);

        let plan = plan_step(&calendar, steps.last().unwrap());

        prop_assert_eq!(plan.calendar, calendar);
    }

    #[test]
    fn event_order_is_irrelevant(mut steps in generate_steps()) {
        let expected_cleanings = remove_random_ids(apply_steps(&steps));

        steps.iter_mut().for_each(|step| step.events.reverse());

        prop_assert_eq!(remove_random_ids(apply_steps(&steps)), expected_cleanings);
    }

    #[test]
    fn every_upcoming_checkout_has_a_cleaning(steps in generate_steps()) {
        let last_step = steps.last().unwrap();

        let cleaning_dates = apply_steps(&steps).collect_known_checkout_dates();

        for event in parse_events(&last_step.events).reservations {
            let date = event.period.checkout_date;
            prop_assert!(event.ambiguous || date < last_step.today || cleaning_dates.contains(&date));
        }
    }

    #[test]
    fn no_date_has_two_cleanings(steps in generate_steps()) {
        let cleanings = apply_steps(&steps).cleanings;

        let dates: HashSet<_> = cleanings.iter().map(|cleaning| cleaning.checkout_date).collect();
        prop_assert_eq!(dates.len(), cleanings.len());
    }
}

/// Splitting each range at each cleaning would make 25 million parts.
#[test]
fn feed_of_5000_ranges_over_5000_reservations_is_planned_in_linear_space() {
    let mut events = build_consecutive_reservations(5_000);
    events.extend(
        date(2050, 1, 1)
            .series(1.day())
            .take(5_000)
            .map(|end_date| {
                build_event(&[
                    "SUMMARY:Unavailable",
                    "DTSTART:20310310",
                    &format!("DTEND:{}", end_date.strftime("%Y%m%d")),
                ])
            }),
    );

    let calendar = apply_steps(&[build_first_step(events)]);

    assert_eq!(calendar.cleanings.len(), 5_000);
    assert_eq!(calendar.reservations.len(), 15_000);
}
