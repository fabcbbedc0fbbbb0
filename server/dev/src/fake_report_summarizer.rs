use async_trait::async_trait;
use virada_server::{
    domain::{
        enums::{GuestCaused, ReportSeverity, ReportType},
        language::Language,
        reports::ReportAnswers,
    },
    integrations::report_summarizer::ReportSummarizer,
};

/// Builds a sentence from the answers.
pub struct FakeReportSummarizer;

#[async_trait]
impl ReportSummarizer for FakeReportSummarizer {
    async fn summarize_report(&self, answers: &ReportAnswers) -> anyhow::Result<String> {
        let select_text = |english, portuguese| match answers.language {
            Language::English => english,
            Language::Portuguese => portuguese,
        };
        let report_type = match answers.report_type {
            ReportType::Damage => select_text("Damage", "Dano"),
            ReportType::Repair => select_text("Repair needed", "Precisa de conserto"),
        };
        let severity = match answers.severity {
            ReportSeverity::Cosmetic => select_text("It is only cosmetic", "É só aparência"),
            ReportSeverity::Functional => select_text("It affects use", "Atrapalha o uso"),
            ReportSeverity::Unsafe => select_text("It is unsafe", "É perigoso"),
        };
        let cause = match answers.guest_caused {
            GuestCaused::Yes => select_text("and guests caused it", "e foram os hóspedes"),
            GuestCaused::No => {
                select_text("and guests did not cause it", "e não foram os hóspedes")
            }
            GuestCaused::Unsure => select_text("and the cause is unknown", "e não se sabe a causa"),
        };
        let title = answers
            .description
            .lines()
            .next()
            .unwrap_or_default()
            .trim_end_matches('.');
        Ok(format!("{report_type}: {title}. {severity}, {cause}."))
    }
}
