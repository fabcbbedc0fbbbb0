use std::sync::Arc;

use crate::config::Config;

pub trait ReportSummarizer: Send + Sync {}

pub fn create_report_summarizer(
    _config: &Config,
) -> anyhow::Result<Option<Arc<dyn ReportSummarizer>>> {
    Ok(None)
}
