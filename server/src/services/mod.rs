//! Use cases: a transaction, a rule, a side effect.

pub mod accounts;
pub mod calendar_connections;
pub mod calendar_sync;
pub mod change_broker;
pub mod cleaner_links;
pub mod cleaners;
pub mod cleaning_work;
pub mod cleanings;
pub mod delivery;
pub mod events;
pub mod houses;
pub mod ledger;
pub mod messages;
pub mod notifications;
pub mod password_hasher;
pub mod photos;
pub mod purchases;
pub mod reminders;
pub mod reports;
pub mod risk_alerts;
pub mod schedule;
pub mod sessions;
pub mod supplies;
pub mod todos;
pub mod translations;
