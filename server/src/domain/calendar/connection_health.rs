use jiff::{SignedDuration, Timestamp};

use super::{SyncError, SyncFailure};

const STALE_AFTER: SignedDuration = SignedDuration::from_hours(6);
const EMPTY_FEED_CONFIRMED_AFTER: SignedDuration = SignedDuration::from_hours(12);

/// The outcome of a connection's recent syncs.
#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct ConnectionHealth {
    /// The last successful sync.
    pub last_sync_at: Option<Timestamp>,
    pub last_error: Option<SyncError>,
    pub failing_since: Option<Timestamp>,
    /// The first of an unbroken series of `UnexpectedlyEmpty` errors.
    pub empty_since: Option<Timestamp>,
    pub retry_at: Option<Timestamp>,
    /// The owner has had the `feed_failing` alert for the current failure.
    pub failure_alerted: bool,
}

impl ConnectionHealth {
    pub fn record_success(&mut self, now: Timestamp) {
        *self = Self {
            last_sync_at: Some(now),
            ..Self::default()
        };
    }

    pub fn record_failure(&mut self, failure: SyncFailure, now: Timestamp) {
        let is_empty = failure.error == SyncError::UnexpectedlyEmpty;
        self.last_error = Some(failure.error);
        self.failing_since.get_or_insert(now);
        self.empty_since = is_empty.then_some(self.empty_since.unwrap_or(now));
        self.retry_at = failure.retry_at;
    }

    /// The connection has failed for so long that its reservations may be out of date.
    pub fn is_stale(&self, now: Timestamp) -> bool {
        self.failing_since
            .is_some_and(|since| now - since >= STALE_AFTER)
    }

    pub fn is_empty_feed_confirmed(&self, now: Timestamp) -> bool {
        self.empty_since
            .is_some_and(|since| now - since >= EMPTY_FEED_CONFIRMED_AFTER)
    }
}
