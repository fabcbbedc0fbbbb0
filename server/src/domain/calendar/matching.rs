//! Pairs the events of a feed with the stored reservations of its connection, one to one.

use std::collections::{BTreeMap, HashMap, HashSet};

use super::ReservationEvent;

/// Returns, by index in `stored`, the index of the matching event. Both slices are sorted.
pub fn match_events(
    events: &[ReservationEvent],
    stored: &[&ReservationEvent],
    unreadable_uids: &HashSet<String>,
) -> HashMap<usize, usize> {
    let mut matcher = Matcher {
        events: events.iter().enumerate().collect(),
        stored: stored.iter().copied().enumerate().collect(),
        matches: HashMap::new(),
    };
    matcher.match_by_uid(unreadable_uids);
    // An unchanged event must not lose its reservation to another event that overlaps it.
    matcher.match_by_equal_dates();
    matcher
        .stored
        .retain(|_, reservation| !unreadable_uids.contains(&reservation.uid));
    matcher.match_by_overlap();
    matcher.matches
}

/// `events` and `stored` hold what is still unmatched, by index.
struct Matcher<'a> {
    events: BTreeMap<usize, &'a ReservationEvent>,
    stored: BTreeMap<usize, &'a ReservationEvent>,
    matches: HashMap<usize, usize>,
}

impl Matcher<'_> {
    fn match_by_uid(&mut self, unreadable_uids: &HashSet<String>) {
        let stored_by_uid = group_indexes(&self.stored, get_usable_uid);
        for (uid, event_indexes) in group_indexes(&self.events, get_usable_uid) {
            if event_indexes.len() > 1 || unreadable_uids.contains(uid) {
                continue;
            }
            let period = self.events[&event_indexes[0]].period;
            // An earlier feed may have repeated the UID, so prefer equal, then overlapping dates.
            let candidates = stored_by_uid.get(uid).into_iter().flatten();
            let closest_index = candidates.min_by_key(|index| {
                let stored_period = self.stored[index].period;
                (stored_period != period, !stored_period.overlaps(&period))
            });
            if let Some(&stored_index) = closest_index {
                self.record_match(stored_index, event_indexes[0]);
            }
        }
    }

    fn match_by_equal_dates(&mut self) {
        let get_dates =
            |event: &ReservationEvent| Some((event.period.get_dates(), event.ambiguous));
        let stored_by_dates = group_indexes(&self.stored, get_dates);
        for (dates, event_indexes) in group_indexes(&self.events, get_dates) {
            let stored_indexes = stored_by_dates.get(&dates).into_iter().flatten();
            for (&stored_index, event_index) in stored_indexes.zip(event_indexes) {
                self.record_match(stored_index, event_index);
            }
        }
    }

    fn match_by_overlap(&mut self) {
        let mut candidates = self.stored.clone().into_iter().peekable();
        for (event_index, event) in self.events.clone() {
            // A reservation that ends before this event also ends before every later event.
            let checkin_date = event.period.checkin_date;
            while candidates
                .next_if(|(_, stored)| stored.period.checkout_date <= checkin_date)
                .is_some()
            {}
            let overlapping =
                candidates.next_if(|(_, stored)| stored.period.overlaps(&event.period));
            if let Some((stored_index, _)) = overlapping {
                self.record_match(stored_index, event_index);
            }
        }
    }

    fn record_match(&mut self, stored_index: usize, event_index: usize) {
        self.stored.remove(&stored_index);
        self.events.remove(&event_index);
        self.matches.insert(stored_index, event_index);
    }
}

fn get_usable_uid(event: &ReservationEvent) -> Option<&str> {
    (!event.ambiguous && !event.uid.is_empty()).then_some(&event.uid)
}

/// Leaves out the events that have no key.
fn group_indexes<'a, Key: Ord>(
    events: &BTreeMap<usize, &'a ReservationEvent>,
    get_key: impl Fn(&'a ReservationEvent) -> Option<Key>,
) -> BTreeMap<Key, Vec<usize>> {
    let mut groups: BTreeMap<Key, Vec<usize>> = BTreeMap::new();
    for (&index, event) in events {
        if let Some(key) = get_key(event) {
            groups.entry(key).or_default().push(index);
        }
    }
    groups
}
