//! Pure rules, without I/O or the current time.

pub mod calendar;
pub mod cleaning_work;
pub mod delivery;
pub mod enums;
pub mod evening_reminder;
pub mod house_defaults;
pub mod house_overview;
pub mod language;
pub mod ledger;
pub mod limits;
pub mod notification_text;
pub mod notifications;
pub mod reports;
pub mod risk;
pub mod session;
pub mod todos;
pub mod token;
pub mod translations;
