//! Replays each directory of `tests/fixtures/calendar-cases`.

use std::{collections::HashMap, fmt, fs, path::Path};

use serde::{
    Deserialize, Deserializer,
    de::{MapAccess, Visitor},
};
use serde_json::{Value, json};

use super::fixture::{CalendarFixture, TestConnection};
use crate::support::build_house_request;

#[derive(Deserialize)]
struct Case {
    house: HashMap<String, Value>,
    steps: Vec<Step>,
}

#[derive(Deserialize)]
struct Step {
    now: String,
    /// Connection names and file names, in the order of their syncs.
    #[serde(deserialize_with = "deserialize_entries")]
    feeds: Vec<(String, String)>,
    expected: Outcome,
}

#[derive(Debug, Deserialize, PartialEq)]
#[serde(rename_all = "camelCase")]
struct Outcome {
    connection_status: HashMap<String, Value>,
    cleanings: Vec<CleaningOutcome>,
    cleaner_events: Vec<String>,
}

#[derive(Debug, Deserialize, PartialEq)]
#[serde(rename_all = "camelCase")]
struct CleaningOutcome {
    checkout_at: String,
    next_checkin_at: Option<String>,
    same_day: bool,
    status: String,
}

async fn run_case(test_name: &str) {
    let directory = Path::new("tests/fixtures/calendar-cases").join(test_name.replace('_', "-"));
    let read_file = |name: &str| fs::read(directory.join(name)).unwrap();
    let case: Case = serde_json::from_slice(&read_file("case.json")).unwrap();
    let fixture = create_fixture(case.house).await;
    let mut connections: HashMap<String, TestConnection> = HashMap::new();

    for (step_index, mut step) in case.steps.into_iter().enumerate() {
        fixture.app.clock.set_time(&step.now);
        let previous_event_count = fixture.list_cleaner_events().await.len();
        let mut connection_status = HashMap::new();
        for (name, file_name) in step.feeds {
            if !connections.contains_key(&name) {
                connections.insert(name.clone(), fixture.connect_feed(&[]).await);
            }
            connections[&name]
                .server
                .serve_body(read_file(&file_name))
                .await;
            let status = connections[&name].sync_now().await["status"].take();
            connection_status.insert(name, status);
        }

        let mut cleaner_events = fixture
            .list_cleaner_events()
            .await
            .split_off(previous_event_count);
        cleaner_events.retain(|event| event != "same_day");
        cleaner_events.sort();
        step.expected.cleaner_events.sort();
        let outcome = Outcome {
            connection_status,
            cleanings: serde_json::from_value(json!(fixture.list_cleanings().await)).unwrap(),
            cleaner_events,
        };
        assert_eq!(outcome, step.expected, "step_index {step_index}");
    }
}

async fn create_fixture(house_fields: HashMap<String, Value>) -> CalendarFixture {
    let mut fixture = CalendarFixture::new().await;
    let mut request = build_house_request(Some(fixture.tenant.cleaner.id));
    request.as_object_mut().unwrap().extend(house_fields);
    fixture.tenant.house = fixture.tenant.owner.create_house(request).await;
    fixture
}

/// Reads an object's entries in file order. `serde_json::Map` would sort them.
fn deserialize_entries<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Vec<(String, String)>, D::Error> {
    struct EntriesVisitor;

    impl<'de> Visitor<'de> for EntriesVisitor {
        type Value = Vec<(String, String)>;

        fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
            formatter.write_str("an object of strings")
        }

        fn visit_map<A: MapAccess<'de>>(self, mut map: A) -> Result<Self::Value, A::Error> {
            std::iter::from_fn(|| map.next_entry().transpose()).collect()
        }
    }

    deserializer.deserialize_map(EntriesVisitor)
}

macro_rules! define_case_tests {
    ($($name:ident,)*) => {$(
        #[tokio::test]
        async fn $name() {
            run_case(stringify!($name)).await;
        }
    )*};
}

define_case_tests! {
    airbnb_dates_changed,
    airbnb_legacy_guest_names,
    airbnb_reserved_and_blocked,
    booking_closed_ranges,
    booking_merged_adjacent_reservations,
    booking_remainder_keeps_checkout,
    booking_reservation_before_closure,
    booking_start_date_advances,
    cancelled_status_and_unreadable_event,
    cross_feed_duplicate_ranges,
    daylight_saving_changes,
    floating_and_midnight_times,
    google_calendar_mixed_events,
    guesty_reservations_and_blocks,
    hospitable_utc_times,
    invalid_responses,
    lodgify_rotating_uids,
    malformed_text,
    missing_and_duplicate_uids,
    missing_end_and_duration,
    only_reservation_removed_then_restored,
    outlook_windows_timezones,
    past_reservations_removed,
    same_reservation_in_two_feeds,
    smoobu_marker_events,
    vrbo_reserved_blocked_tentative,
}
