//! The short-lived records of sign-in, password reset and account deletion.

pub mod attempt_counters;
pub mod file_deletions;
pub mod password_resets;
