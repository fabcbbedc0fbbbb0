//! The scheduler, and one single-run function per job.

pub mod calendar_sync;
pub mod cleanup;
pub mod delivery;
pub mod evening_reminders;
pub mod risk_alerts;
pub mod scheduler;
pub mod todo_carry_over;
pub mod translations;
