pub mod claim_kit;

use super::{
    enums::{GuestCaused, ReportSeverity, ReportType},
    language::Language,
};

/// What the cleaner entered in the Report Helper.
#[derive(Debug)]
pub struct ReportAnswers {
    pub report_type: ReportType,
    /// `None` for a location outside the checklist.
    pub area: Option<String>,
    pub severity: ReportSeverity,
    pub guest_caused: GuestCaused,
    pub description: String,
    /// The cleaner's language.
    pub language: Language,
}

/// A report's title is the first line of its description.
pub fn extract_title(description: &str) -> &str {
    description.lines().next().unwrap_or_default().trim()
}
