use serde_json::json;

use super::{
    helpers::{assert_fields, get_house_card, start_cleaning},
    test_feed::TestFeed,
};
use crate::{
    cleaning_work::finish_cleaning,
    support::{get_id, spawn_app},
};

const RESERVATIONS: &[(&str, &str)] = &[("2031-03-01", "2031-03-03"), ("2031-03-05", "2031-03-08")];

#[tokio::test]
async fn house_without_reservations_or_cleanings_is_ready() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;

    let card = get_house_card(&tenant).await;

    assert_fields(&card, json!({ "state": "ready", "nextCleaning": null }));
}

#[tokio::test]
async fn house_is_occupied_from_checkin_to_checkout() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    TestFeed::connect(&tenant, RESERVATIONS).await;

    for (instant, expected_state) in [
        ("2031-03-01T15:59-05:00", "ready"),
        ("2031-03-01T16:00-05:00", "occupied"),
        ("2031-03-03T10:59-05:00", "occupied"),
        ("2031-03-03T11:00-05:00", "needs_cleaning"),
    ] {
        app.clock.set_time(instant);
        let card = get_house_card(&tenant).await;

        assert_eq!(card["state"], expected_state, "at {instant}");
    }
}

#[tokio::test]
async fn house_needs_cleaning_however_old_its_last_checkout_is() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let id = tenant.create_cleaning("2031-01-10").await;
    tenant.create_cleaning("2031-03-06").await;

    let card = get_house_card(&tenant).await;

    assert_eq!(card["state"], "needs_cleaning");
    assert_eq!(get_id(&card["nextCleaning"]), id);
}

#[tokio::test]
async fn started_cleaning_sets_cleaning_now_with_its_progress() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    start_cleaning(&tenant, tenant.create_cleaning("2031-03-01").await).await;

    let card = get_house_card(&tenant).await;

    assert_eq!(card["state"], "cleaning_now");
    let expected = json!({ "areaCount": 2, "photographedAreaCount": 1 });
    assert_fields(&card["nextCleaning"], expected);
}

#[tokio::test]
async fn house_is_ready_after_its_cleaning_is_finished() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let feed = TestFeed::connect(&tenant, RESERVATIONS).await;
    app.clock.set_time("2031-03-03T13:00-05:00");
    finish_cleaning(&tenant, feed.cleaning_ids[0]).await;

    let card = get_house_card(&tenant).await;

    assert_eq!(card["state"], "ready");
    assert_eq!(get_id(&card["nextCleaning"]), feed.cleaning_ids[1]);
}

#[tokio::test]
async fn missed_cleaning_is_not_next_after_the_following_checkin() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let feed = TestFeed::connect(&tenant, RESERVATIONS).await;
    app.clock.set_time("2031-03-05T16:00-05:00");

    let card = get_house_card(&tenant).await;

    assert_eq!(card["state"], "occupied");
    assert_eq!(get_id(&card["nextCleaning"]), feed.cleaning_ids[1]);
}

#[tokio::test]
async fn unfinished_cleaning_is_superseded_by_a_later_checkout() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    start_cleaning(&tenant, tenant.create_cleaning("2031-02-20").await).await;
    let id = tenant.create_cleaning("2031-02-28").await;

    let card = get_house_card(&tenant).await;

    assert_eq!(card["state"], "needs_cleaning");
    assert_eq!(get_id(&card["nextCleaning"]), id);
}
