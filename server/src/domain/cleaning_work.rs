//! The rules for a cleaning's checklist, notes and photo files.

pub mod checklist;
pub mod jpeg;
pub mod notes;
