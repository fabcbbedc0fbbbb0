//! Black-box tests of the HTTP API, each on its own PostgreSQL database.

mod accounts;
mod calendars;
mod cleaning_work;
mod houses;
mod http_layer;
mod ledger;
mod messages;
mod notifications;
mod reports;
pub mod support;
