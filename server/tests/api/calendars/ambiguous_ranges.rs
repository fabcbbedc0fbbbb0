use super::{
    feeds::{build_labelled_event, build_range, build_reservation},
    fixture::CalendarFixture,
};

#[tokio::test]
async fn range_of_90_nights_gets_a_cleaning() {
    let fixture = CalendarFixture::new().await;
    let range = build_range("03-02", "05-31");

    fixture.connect_feed(&[range]).await;

    assert_eq!(fixture.list_statuses().await, ["05-31 scheduled"]);
}

#[tokio::test]
async fn range_of_91_nights_gets_no_cleaning() {
    let fixture = CalendarFixture::new().await;
    let range = build_range("03-02", "06-01");

    fixture.connect_feed(&[range]).await;

    assert!(fixture.list_statuses().await.is_empty());
}

#[tokio::test]
async fn uid_of_a_range_does_not_move_its_cleaning() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture
        .connect_feed(&[build_labelled_event("Unavailable", "a", "03-02", "03-05")])
        .await;

    feed.sync_events(&[build_labelled_event("Unavailable", "a", "03-20", "03-22")])
        .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 cancelled", "03-22 scheduled"]
    );
}

#[tokio::test]
async fn shortened_range_moves_its_cleaning() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[build_range("03-02", "03-08")]).await;

    feed.sync_events(&[build_range("03-02", "03-06")]).await;

    assert_eq!(fixture.list_statuses().await, ["03-06 scheduled"]);
}

#[tokio::test]
async fn range_dropped_two_days_before_its_checkout_is_cancelled() {
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[build_range("03-02", "03-05")]).await;
    fixture.app.clock.set_time("2031-03-03T12:00:00Z");

    feed.sync_events(&[]).await;

    assert_eq!(fixture.list_statuses().await, ["03-05 cancelled"]);
}

#[tokio::test]
async fn reservation_inside_a_range_leaves_a_remainder_on_each_side() {
    let fixture = CalendarFixture::new().await;
    let _booking = fixture.connect_feed(&[build_range("03-02", "03-12")]).await;

    fixture
        .connect_feed(&[build_reservation("a", "03-05", "03-08")])
        .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 scheduled", "03-08 scheduled", "03-12 scheduled"]
    );
}

#[tokio::test]
async fn remainder_moves_its_cleaning_when_the_other_feed_changes() {
    let fixture = CalendarFixture::new().await;
    let airbnb = fixture
        .connect_feed(&[build_reservation("a", "03-06", "03-09")])
        .await;
    let _booking = fixture.connect_feed(&[build_range("03-02", "03-09")]).await;

    airbnb
        .sync_events(&[build_reservation("a", "03-05", "03-09")])
        .await;

    assert_eq!(
        fixture.list_statuses().await,
        ["03-05 scheduled", "03-09 scheduled"]
    );
}

#[tokio::test]
async fn manual_cleaning_does_not_split_a_range() {
    let fixture = CalendarFixture::new().await;
    fixture.tenant.create_cleaning("2031-03-05").await;

    fixture.connect_feed(&[build_range("03-02", "03-08")]).await;

    let cleaning = fixture.get_first_cleaning().await;
    assert_eq!(cleaning["sameDay"], false);
}
