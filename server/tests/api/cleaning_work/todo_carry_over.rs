use serde_json::{Value, json};
use virada_server::jobs::todo_carry_over::carry_over_todos;

use super::fixture::map_field;
use crate::reports::CleaningFixture;

const LOCAL_MIDNIGHT: &str = "2031-03-02T00:00:00-05:00";

/// Today's cleaning has the to-do, and the next cleaning is on March 5.
async fn create_todo_and_next_cleaning() -> (CleaningFixture, Value) {
    let fixture = CleaningFixture::create().await;
    fixture.create_cleanings(&["2031-03-05"]).await;
    let todo = fixture.create_due_todo().await;
    (fixture, todo)
}

async fn run_job_at(fixture: &CleaningFixture, instant: &str) {
    fixture.app.clock.set_time(instant);
    carry_over_todos(&fixture.app.state).await.unwrap();
}

#[tokio::test]
async fn todo_left_undone_at_finish_carries_to_the_next_cleaning() {
    let (fixture, todo) = create_todo_and_next_cleaning().await;

    let detail = fixture.finish_with_uploads().await;

    assert_eq!(map_field(&detail["todos"], "done"), json!([false]));
    assert_eq!(fixture.list_planned_dates(&todo).await, ["2031-03-05"]);
}

#[tokio::test]
async fn unticked_todo_carries_to_the_next_cleaning() {
    let (fixture, todo) = create_todo_and_next_cleaning().await;
    fixture.send_todo_tick(&todo, true).await.expect_success();
    fixture.send_todo_tick(&todo, false).await.expect_success();

    fixture.finish_with_uploads().await;

    assert_eq!(fixture.list_planned_dates(&todo).await, ["2031-03-05"]);
}

#[tokio::test]
async fn todo_of_a_cancelled_cleaning_moves_to_the_next_cleaning() {
    let (fixture, todo) = create_todo_and_next_cleaning().await;

    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;

    assert_eq!(fixture.get_owner_detail().await["todos"], json!([]));
    assert_eq!(fixture.list_planned_dates(&todo).await, ["2031-03-05"]);
}

#[tokio::test]
async fn late_tick_on_a_cancelled_cleaning_takes_the_todo_off_the_next_cleaning() {
    let (fixture, todo) = create_todo_and_next_cleaning().await;
    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;

    fixture.send_todo_tick(&todo, true).await.expect_success();

    assert_eq!(
        map_field(&fixture.get_owner_detail().await["todos"], "done"),
        json!([true])
    );
    assert!(fixture.list_planned_dates(&todo).await.is_empty());
}

#[tokio::test]
async fn late_tick_on_a_reassigned_cleaning_survives_replanning() {
    let (fixture, todo) = create_todo_and_next_cleaning().await;
    fixture.reassign_cleaning().await;
    fixture.send_todo_tick(&todo, true).await.expect_success();

    fixture.create_cleanings(&["2031-03-03"]).await;

    assert_eq!(
        map_field(&fixture.get_owner_detail().await["todos"], "done"),
        json!([true])
    );
}

#[tokio::test]
async fn todo_of_a_cleaning_in_progress_is_not_planned_again() {
    let (fixture, todo) = create_todo_and_next_cleaning().await;
    fixture.set_tick(true).await;

    fixture.create_cleanings(&["2031-03-03"]).await;

    assert!(fixture.list_planned_dates(&todo).await.is_empty());
}

#[tokio::test]
async fn todo_of_a_skipped_cleaning_reaches_the_next_cleaning_at_local_midnight() {
    let (fixture, todo) = create_todo_and_next_cleaning().await;

    run_job_at(&fixture, "2031-03-01T23:59:00-05:00").await;
    let before_midnight = fixture.list_planned_dates(&todo).await;
    run_job_at(&fixture, LOCAL_MIDNIGHT).await;
    let at_midnight = fixture.list_planned_dates(&todo).await;

    assert_eq!(before_midnight, ["2031-03-01"]);
    assert_eq!(at_midnight, ["2031-03-01", "2031-03-05"]);
}

#[tokio::test]
async fn tick_that_arrives_the_next_day_undoes_the_carry_over() {
    let (fixture, todo) = create_todo_and_next_cleaning().await;
    run_job_at(&fixture, LOCAL_MIDNIGHT).await;

    fixture.send_todo_tick(&todo, true).await.expect_success();

    assert!(fixture.list_planned_dates(&todo).await.is_empty());
}
