//! Bookings arrive, move and are cancelled in random order through a real feed, and the planned
//! to-dos are compared with a direct computation of each rule.

use jiff::{
    ToSpan,
    civil::{Date, date},
};
use proptest::{
    collection::vec, prelude::*, sample::Index, strategy::ValueTree, test_runner::TestRunner,
};
use serde_json::{Value, json};
use virada_server::domain::todos::Recurrence;

use super::booking_feed::{Booking, BookingFeed};
use crate::{
    reports::CleaningFixture,
    support::{START_TIME, get_id},
};

const CASE_COUNT: usize = 30;
const START_DATE: Date = date(2031, 3, 1);

#[derive(Clone, Debug)]
enum Step {
    Book { days_ahead: i32 },
    Move { index: Index, days_ahead: i32 },
    Cancel { index: Index },
    FinishNextCleaning { is_todo_done: bool },
}

fn generate_step() -> impl Strategy<Value = Step> {
    prop_oneof![
        4 => (1..25).prop_map(|days_ahead| Step::Book { days_ahead }),
        2 => (any::<Index>(), 1..25)
            .prop_map(|(index, days_ahead)| Step::Move { index, days_ahead }),
        1 => any::<Index>().prop_map(|index| Step::Cancel { index }),
        1 => any::<bool>().prop_map(|is_todo_done| Step::FinishNextCleaning { is_todo_done }),
    ]
}

fn generate_recurrence() -> impl Strategy<Value = Recurrence> {
    prop_oneof![
        (0..20).prop_map(|offset: i32| Recurrence::Once {
            date: START_DATE + offset.days()
        }),
        (1..4u32).prop_map(|n| Recurrence::EveryN { n }),
        (1..=7i8).prop_map(|weekday| Recurrence::Weekly { weekday }),
    ]
}

struct History {
    today: Date,
    bookings: Vec<Booking>,
    last_done_on: Option<Date>,
    finished_count_since_done: usize,
}

/// Moves the clock to the next cleaning and finishes it. She can tick only a to-do that it has.
async fn finish_next_cleaning(
    fixture: &mut CleaningFixture,
    history: &mut History,
    todo: &Value,
    is_todo_done: bool,
) {
    let cleanings = fixture.list_scheduled_cleanings().await;
    let Some(cleaning) = cleanings.first() else {
        return;
    };
    fixture.cleaning_id = get_id(cleaning);
    fixture
        .app
        .clock
        .set_time(cleaning["checkoutAt"].as_str().unwrap());
    history.today = parse_checkout_date(cleaning);
    history
        .bookings
        .retain(|booking| booking.checkout_date > history.today);
    history.finished_count_since_done += 1;
    if is_todo_done && cleaning["todoCount"] == 1 {
        fixture.send_todo_tick(todo, true).await.expect_success();
        history.last_done_on = Some(history.today);
        history.finished_count_since_done = 0;
    }
    fixture
        .send_finish(json!({ "photos": fixture.build_after_photos() }))
        .await
        .expect_success();
}

async fn run_steps(fixture: &mut CleaningFixture, todo: &Value, steps: &[Step]) -> History {
    let feed = BookingFeed::connect(&fixture.tenant).await;
    let mut history = History {
        today: START_DATE,
        bookings: Vec::new(),
        last_done_on: None,
        finished_count_since_done: 0,
    };
    for (uid, step) in steps.iter().enumerate() {
        let (today, booking_count) = (history.today, history.bookings.len());
        match *step {
            Step::Move { .. } | Step::Cancel { .. } if booking_count == 0 => continue,
            Step::Book { days_ahead } => {
                let checkout_date = today + days_ahead.days();
                history.bookings.push(Booking { uid, checkout_date });
            }
            Step::Move { index, days_ahead } => {
                history.bookings[index.index(booking_count)].checkout_date =
                    today + days_ahead.days();
            }
            Step::Cancel { index } => {
                history.bookings.remove(index.index(booking_count));
            }
            Step::FinishNextCleaning { is_todo_done } => {
                finish_next_cleaning(fixture, &mut history, todo, is_todo_done).await;
            }
        }
        feed.sync_bookings(&history.bookings).await;
    }
    history
}

fn compute_expected_dates(
    recurrence: Recurrence,
    history: &History,
    dates: &[Date],
) -> Vec<String> {
    let find_first_from = |due_date: Date| dates.iter().find(|date| **date >= due_date);
    let mut expected_dates: Vec<_> = match recurrence {
        Recurrence::Once { .. } if history.last_done_on.is_some() => Vec::new(),
        Recurrence::Once { date } => find_first_from(date).into_iter().collect(),
        Recurrence::EveryN { n } => {
            let first_index = (n as usize - 1).saturating_sub(history.finished_count_since_done);
            dates.iter().skip(first_index).step_by(n as usize).collect()
        }
        Recurrence::Weekly { weekday } => START_DATE
            .series(1.day())
            .filter(|date| date.weekday().to_monday_one_offset() == weekday)
            .filter(|date| Some(*date) > history.last_done_on)
            .map_while(find_first_from)
            .collect(),
    };
    expected_dates.dedup();
    expected_dates.into_iter().map(Date::to_string).collect()
}

fn parse_checkout_date(cleaning: &Value) -> Date {
    cleaning["checkoutDate"].as_str().unwrap().parse().unwrap()
}

#[tokio::test]
async fn todos_follow_their_recurrence_under_random_booking_changes() {
    let mut fixture = CleaningFixture::create().await;
    let mut runner = TestRunner::deterministic();
    let strategy = (generate_recurrence(), vec(generate_step(), 4..20));

    for _ in 0..CASE_COUNT {
        let (recurrence, steps) = strategy.new_tree(&mut runner).unwrap().current();
        fixture.app.clock.set_time(START_TIME);
        fixture.tenant = fixture.app.create_tenant().await;
        let todo = fixture.create_todo(json!(recurrence)).await;

        let history = run_steps(&mut fixture, &todo, &steps).await;

        let cleanings = fixture.list_scheduled_cleanings().await;
        let dates: Vec<_> = cleanings.iter().map(parse_checkout_date).collect();
        assert_eq!(
            fixture.list_planned_dates(&todo).await,
            compute_expected_dates(recurrence, &history, &dates),
            "{recurrence:?} after {steps:?}"
        );
    }
}
