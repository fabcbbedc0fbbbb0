//! The rules for a cleaning's checklist, notes and photo files.

pub mod checklist;
pub mod jpeg;
pub mod notes;

use uuid::Uuid;

use super::language::Language;

/// The owner or cleaner for whom a cleaning's detail is filtered and translated.
pub struct Viewer {
    pub owner_id: Uuid,
    /// `None` for the owner.
    pub cleaner_id: Option<Uuid>,
    pub language: Language,
}
