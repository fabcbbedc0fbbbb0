//! Request and response structs: the source of the OpenAPI file.

pub mod accounts;
pub mod calendar_connections;
pub mod cleaners;
pub mod cleaning_work;
pub mod cleanings;
pub mod events;
pub mod fields;
pub mod houses;
pub mod ledger;
pub mod messages;
pub mod notifications;
pub mod pagination;
pub mod photos;
pub mod purchases;
pub mod reminders;
pub mod reports;
pub mod schedule;
pub mod supplies;
pub mod todos;
