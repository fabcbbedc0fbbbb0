//! Black-box tests of the HTTP API, each on its own PostgreSQL database.

mod accounts;
mod calendars;
mod cleaning_work;
mod houses;
mod http_layer;
mod isolation;
mod ledger;
mod logs;
mod messages;
mod multiple_processes;
mod notifications;
mod reports;
pub mod support;
