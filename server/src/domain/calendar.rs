//! From a calendar feed to a house's cleanings. `docs/calendar-rules.md` states the rules.
//!
//! `parse_feed` reads a feed. `plan_sync` applies feeds to the stored reservations, derives the
//! periods in which guests occupy the house, and gives each checkout date one cleaning.

mod alerts;
mod classification;
mod cleaner_events;
mod cleanings;
mod connection_health;
mod empty_feeds;
mod event_times;
mod feed;
mod feed_url;
mod house_calendar;
mod ical;
mod matching;
mod next_checkin;
mod occupancy;
mod period;
mod plan;
mod provider;
mod reservations;
mod sync_error;

pub use connection_health::ConnectionHealth;
pub use empty_feeds::find_unexpectedly_empty;
pub use feed::{ConnectionFeed, Feed, ReservationEvent, parse_feed};
pub use feed_url::parse_feed_url;
pub use house_calendar::{Cleaning, HouseCalendar, PlanContext, Reservation};
pub use occupancy::MAX_AMBIGUOUS_NIGHTS;
pub use period::Period;
pub use plan::{SyncPlan, plan_sync};
pub use provider::detect_provider_name;
pub use sync_error::{SyncError, SyncFailure};
