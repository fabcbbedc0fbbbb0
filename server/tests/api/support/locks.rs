use std::time::Duration;

use sqlx::PgPool;
use tokio::time::{interval, timeout};

const POLL_INTERVAL: Duration = Duration::from_millis(10);
const WAIT_TIMEOUT: Duration = Duration::from_secs(30);

/// Waits until `expected_count` statements of this database are waiting for a lock.
pub async fn wait_for_blocked_statements(pool: &PgPool, expected_count: i64) {
    let mut ticks = interval(POLL_INTERVAL);
    let polling = async {
        while count_blocked_statements(pool).await < expected_count {
            ticks.tick().await;
        }
    };
    timeout(WAIT_TIMEOUT, polling)
        .await
        .expect("statements block within WAIT_TIMEOUT");
}

async fn count_blocked_statements(pool: &PgPool) -> i64 {
    // A starting process waits for the advisory lock of another's migration check.
    sqlx::query_scalar(
        "SELECT count(*) FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'
           AND wait_event <> 'advisory'",
    )
    .fetch_one(pool)
    .await
    .unwrap()
}
