//! The fixture has a cleaning today, Saturday, March 1.

use serde_json::json;

use crate::reports::CleaningFixture;

#[tokio::test]
async fn once_goes_to_the_first_cleaning_on_or_after_its_date() {
    let fixture = CleaningFixture::create().await;
    fixture
        .create_cleanings(&["2031-03-05", "2031-03-09"])
        .await;

    let todo = fixture
        .create_todo(json!({ "type": "once", "date": "2031-03-02" }))
        .await;

    assert_eq!(fixture.list_planned_dates(&todo).await, ["2031-03-05"]);
    assert_eq!(todo["nextDate"], "2031-03-05");
}

#[tokio::test]
async fn once_moves_to_an_earlier_cleaning_that_is_added_later() {
    let fixture = CleaningFixture::create().await;
    fixture.create_cleanings(&["2031-03-09"]).await;
    let todo = fixture
        .create_todo(json!({ "type": "once", "date": "2031-03-02" }))
        .await;

    fixture.create_cleanings(&["2031-03-02"]).await;

    assert_eq!(fixture.list_planned_dates(&todo).await, ["2031-03-02"]);
}

#[tokio::test]
async fn once_that_was_done_is_completed_and_not_planned_again() {
    let fixture = CleaningFixture::create().await;
    let todo = fixture.create_due_todo().await;
    fixture.send_todo_tick(&todo, true).await.expect_success();
    fixture.finish_with_uploads().await;

    fixture.create_cleanings(&["2031-03-05"]).await;

    let todos = fixture
        .list_as_owner(&fixture.build_house_path("/todos"))
        .await;
    assert_eq!(todos[0]["completed"], true);
    assert!(todos[0]["nextDate"].is_null());
}

#[tokio::test]
async fn every_n_does_not_count_cancelled_cleanings() {
    let fixture = CleaningFixture::create().await;
    fixture
        .create_cleanings(&["2031-03-02", "2031-03-03", "2031-03-04", "2031-03-05"])
        .await;
    let todo = fixture
        .create_todo(json!({ "type": "everyN", "n": 2 }))
        .await;

    fixture.tenant.cancel_cleaning(fixture.cleaning_id).await;

    assert_eq!(
        fixture.list_planned_dates(&todo).await,
        ["2031-03-03", "2031-03-05"]
    );
}

#[tokio::test]
async fn every_n_does_not_count_cleanings_from_before_its_creation() {
    let fixture = CleaningFixture::create().await;
    fixture
        .create_cleanings(&["2031-02-27", "2031-03-02"])
        .await;

    let todo = fixture
        .create_todo(json!({ "type": "everyN", "n": 2 }))
        .await;

    assert_eq!(fixture.list_planned_dates(&todo).await, ["2031-03-02"]);
}

#[tokio::test]
async fn every_n_counts_from_the_cleaning_that_last_did_it() {
    let fixture = CleaningFixture::create().await;
    fixture
        .create_cleanings(&["2031-03-02", "2031-03-03"])
        .await;
    let todo = fixture
        .create_todo(json!({ "type": "everyN", "n": 2 }))
        .await;

    fixture.send_todo_tick(&todo, true).await.expect_success();

    assert_eq!(fixture.list_planned_dates(&todo).await, ["2031-03-03"]);
}

#[tokio::test]
async fn weekly_goes_once_to_the_first_cleaning_on_or_after_each_weekday() {
    let fixture = CleaningFixture::create().await;
    // The Mondays are March 3, 10, 17 and 24.
    fixture
        .create_cleanings(&["2031-03-03", "2031-03-09", "2031-03-25", "2031-03-26"])
        .await;

    let todo = fixture
        .create_todo(json!({ "type": "weekly", "weekday": 1 }))
        .await;

    assert_eq!(
        fixture.list_planned_dates(&todo).await,
        ["2031-03-03", "2031-03-25"]
    );
}

#[tokio::test]
async fn weekly_starts_on_the_house_local_date() {
    let fixture = CleaningFixture::create().await;
    fixture.app.clock.set_time("2031-03-01T22:00:00-05:00");

    let todo = fixture
        .create_todo(json!({ "type": "weekly", "weekday": 6 }))
        .await;

    assert_eq!(fixture.list_planned_dates(&todo).await, ["2031-03-01"]);
}

#[tokio::test]
async fn recurrence_is_validated_at_its_limits() {
    let fixture = CleaningFixture::create().await;
    let cases = [
        (json!({ "type": "everyN", "n": 0 }), 422),
        (json!({ "type": "everyN", "n": 1 }), 200),
        (json!({ "type": "everyN", "n": 100 }), 200),
        (json!({ "type": "everyN", "n": 101 }), 422),
        (json!({ "type": "weekly", "weekday": 0 }), 422),
        (json!({ "type": "weekly", "weekday": 7 }), 200),
        (json!({ "type": "weekly", "weekday": 8 }), 422),
        (json!({ "type": "once", "date": "0000-01-01" }), 200),
        (json!({ "type": "once", "date": "9999-12-31" }), 200),
        (json!({ "type": "once", "date": "2031-02-30" }), 422),
        (json!({ "type": "monthly" }), 422),
    ];

    for (recurrence, expected_status) in cases {
        let response = fixture.send_todo(json!({ "recurrence": recurrence })).await;

        assert_eq!(response.status, expected_status, "{recurrence}");
    }
}
