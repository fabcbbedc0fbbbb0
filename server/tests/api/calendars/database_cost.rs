use std::{cell::Cell, sync::Once};

use tracing::{Event, Level, Subscriber};
use tracing_subscriber::{
    Layer,
    filter::Targets,
    layer::{Context, SubscriberExt},
};

use super::{
    feeds::{build_consecutive_reservations, build_event, build_range, build_reservation},
    fixture::CalendarFixture,
};

thread_local! {
    /// Each test runs its server on its own thread.
    static STATEMENT_COUNT: Cell<usize> = const { Cell::new(0) };
}

struct StatementCounter;

impl<S: Subscriber> Layer<S> for StatementCounter {
    fn on_event(&self, event: &Event, _context: Context<S>) {
        // Each new pooled connection applies its settings and looks up the enum types.
        let text = format!("{event:?}");
        let is_connection_setup = text.contains("random_page_cost") || text.contains("regtype");
        if !is_connection_setup {
            STATEMENT_COUNT.set(STATEMENT_COUNT.get() + 1);
        }
    }
}

/// The subscriber is global, because a thread without one can disable a callsite for all threads.
fn install_statement_counter() {
    static INSTALLATION: Once = Once::new();
    INSTALLATION.call_once(|| {
        let filter = Targets::new().with_target("sqlx::query", Level::DEBUG);
        let subscriber = tracing_subscriber::registry()
            .with(filter)
            .with(StatementCounter);
        tracing::subscriber::set_global_default(subscriber).unwrap();
    });
}

async fn count_first_sync_statements(event_count: usize) -> usize {
    install_statement_counter();
    let fixture = CalendarFixture::new().await;
    let feed = fixture.connect_feed(&[]).await;
    STATEMENT_COUNT.set(0);
    let connection = feed
        .sync_events(&build_consecutive_reservations(event_count))
        .await;
    assert_eq!(connection["reservationCount"], event_count);
    STATEMENT_COUNT.get()
}

/// `xmin` is the transaction that last wrote a row.
async fn list_row_versions(fixture: &CalendarFixture) -> Vec<(uuid::Uuid, String)> {
    sqlx::query_as(
        "SELECT id, xmin::text FROM reservations
         UNION ALL SELECT id, xmin::text FROM cleanings
         ORDER BY id",
    )
    .fetch_all(&fixture.app.state.pool)
    .await
    .unwrap()
}

#[tokio::test]
async fn statement_count_does_not_grow_with_the_event_count() {
    let expected_count = count_first_sync_statements(2).await;

    let statement_count = count_first_sync_statements(500).await;

    assert!(expected_count > 0);
    assert_eq!(statement_count, expected_count);
}

#[tokio::test]
async fn unchanged_sync_writes_no_reservation_or_cleaning() {
    let fixture = CalendarFixture::new().await;
    let timed_event = build_event(&["DTSTART:20310320T200000Z", "DTEND:20310322T140000Z"]);
    let _airbnb = fixture
        .connect_feed(&[build_reservation("a", "03-05", "03-08"), timed_event])
        .await;
    let _booking = fixture.connect_feed(&[build_range("03-02", "03-12")]).await;
    let expected_versions = list_row_versions(&fixture).await;

    fixture.run_job_after(30).await;

    assert_eq!(list_row_versions(&fixture).await, expected_versions);
}
