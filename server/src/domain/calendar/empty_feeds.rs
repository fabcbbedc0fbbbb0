//! Protects cleanings from a provider that answers with an empty calendar during an outage.

use std::collections::HashSet;

use uuid::Uuid;

use super::{ConnectionFeed, HouseCalendar, PlanContext, plan_sync};

const MIN_UNEXPECTED_CANCELLATIONS: usize = 2;

/// The ids of the connections whose feed has no event and would cancel several cleanings. The
/// connections in `confirmed_ids` are exempt.
pub fn find_unexpectedly_empty(
    stored: &HouseCalendar,
    feeds: &[ConnectionFeed],
    confirmed_ids: &[Uuid],
    context: &PlanContext,
) -> Vec<Uuid> {
    let (mut accepted_feeds, empty_feeds): (Vec<_>, Vec<_>) =
        feeds.iter().copied().partition(|source| {
            source.feed.event_count > 0 || confirmed_ids.contains(&source.connection_id)
        });
    let mut rejected_ids = Vec::new();
    for empty_feed in empty_feeds {
        let cancelled_without = collect_cancelled_ids(stored, &accepted_feeds, context);
        accepted_feeds.push(empty_feed);
        let cancelled_with = collect_cancelled_ids(stored, &accepted_feeds, context);
        if cancelled_with.difference(&cancelled_without).count() >= MIN_UNEXPECTED_CANCELLATIONS {
            accepted_feeds.pop();
            rejected_ids.push(empty_feed.connection_id);
        }
    }
    rejected_ids
}

fn collect_cancelled_ids(
    stored: &HouseCalendar,
    feeds: &[ConnectionFeed],
    context: &PlanContext,
) -> HashSet<Uuid> {
    plan_sync(stored, feeds, context)
        .cleaning_changes
        .iter()
        .filter(|change| change.is_cancellation())
        .map(|change| change.current.id)
        .collect()
}
