pub mod claim_kit;
pub mod submission;

use uuid::Uuid;

use super::translations::load_translations;
use crate::{
    api_types::{
        pagination::{Page, PageQuery},
        reports::{ReportDetail, ReportPage, UpdateReportRequest},
    },
    domain::language::Language,
    error::{AppResult, OrNotFound},
    models::reports::{self, Report, ReportChanges, ReportFilter},
    state::AppState,
};

const DEFAULT_PAGE_SIZE: i64 = 30;

pub async fn list_reports(
    state: &AppState,
    reader_language: Language,
    filter: ReportFilter,
    page_query: PageQuery,
) -> AppResult<ReportPage> {
    let owner_id = filter.owner_id;
    let limit = page_query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let cursor_id = page_query.parse_cursor()?;
    let rows = reports::list_reports(&state.pool, filter, cursor_id, limit + 1).await?;
    let Page { items, next_cursor } = Page::from_rows(rows, limit, |row| row.id.to_string());
    let texts: Vec<_> = items.iter().flat_map(Report::list_source_texts).collect();
    let translations = load_translations(state, owner_id, reader_language, &texts).await?;
    Ok(ReportPage {
        items,
        next_cursor,
        translations,
    })
}

pub async fn get_report(
    state: &AppState,
    owner_id: Uuid,
    reader_language: Language,
    report_id: Uuid,
) -> AppResult<ReportDetail> {
    let report = reports::find_report(&state.pool, owner_id, report_id)
        .await?
        .or_not_found("report")?;
    let texts: Vec<_> = report.list_source_texts().collect();
    let translations = load_translations(state, owner_id, reader_language, &texts).await?;
    Ok(ReportDetail {
        report,
        translations,
    })
}

/// Changes nothing when the owner has no such report.
pub async fn update_report(
    state: &AppState,
    owner_id: Uuid,
    report_id: Uuid,
    request: UpdateReportRequest,
) -> AppResult<()> {
    let now = state.now().into();
    let changes = ReportChanges {
        status: request.status,
        report_type: request.report_type,
        read_at: request.read.then_some(now),
    };
    let mut transaction = state.pool.begin().await?;
    reports::update_report(&mut *transaction, owner_id, report_id, changes).await?;
    if request.read {
        reports::mark_report_alert_read(&mut *transaction, owner_id, report_id, now).await?;
    }
    transaction.commit().await?;
    Ok(())
}
