use axum::{Json, extract::State};
use utoipa_axum::routes;
use uuid::Uuid;

use super::ApiRouter;
use crate::{
    api_types::{
        pagination::PageQuery,
        reports::{
            ClaimKit, CreateReportRequest, CreateReportSummaryRequest, ReportDetail, ReportPage,
            ReportQuery, ReportSummary, UpdateReportRequest,
        },
    },
    error::AppResult,
    extractors::{AuthenticatedCleaner, AuthenticatedOwner, Path, ValidatedJson, ValidatedQuery},
    models::reports::{Report, ReportFilter},
    services::reports::{self, claim_kit, submission},
    state::AppState,
};

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_report_summary))
        .routes(routes!(create_report))
        .routes(routes!(list_reports))
        .routes(routes!(get_report, update_report))
        .routes(routes!(get_claim_kit))
}

/// Summarizes a cleaner's answers in her language, for her confirmation. It stores nothing.
#[utoipa::path(post, path = "/report-summaries", request_body = CreateReportSummaryRequest,
    responses((status = OK, body = ReportSummary)))]
async fn create_report_summary(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    ValidatedJson(request): ValidatedJson<CreateReportSummaryRequest>,
) -> Json<ReportSummary> {
    let summary = submission::summarize_report(&state, cleaner.language, request).await;
    Json(ReportSummary { summary })
}

/// Reports a problem on a cleaning that was ever the caller's, and alerts the owner.
#[utoipa::path(post, path = "/cleanings/{id}/reports", request_body = CreateReportRequest,
    responses((status = OK, body = Report)))]
async fn create_report(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<CreateReportRequest>,
) -> AppResult<Json<Report>> {
    submission::create_report(
        &state,
        cleaner.owner_id,
        cleaner.id,
        cleaner.language,
        id,
        request,
    )
    .await
    .map(Json)
}

/// Lists the owner's reports, newest first.
#[utoipa::path(get, path = "/reports", params(ReportQuery, PageQuery),
    responses((status = OK, body = ReportPage)))]
async fn list_reports(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    ValidatedQuery(query): ValidatedQuery<ReportQuery>,
    ValidatedQuery(page_query): ValidatedQuery<PageQuery>,
) -> AppResult<Json<ReportPage>> {
    let filter = ReportFilter {
        owner_id: owner.id,
        report_type: query.report_type,
        house_id: query.house_id,
    };
    reports::list_reports(&state, owner.language, filter, page_query)
        .await
        .map(Json)
}

/// Returns a report with its photos to the owner. It does not mark the report read.
#[utoipa::path(get, path = "/reports/{id}", responses((status = OK, body = ReportDetail)))]
async fn get_report(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<Json<ReportDetail>> {
    reports::get_report(&state, owner.id, owner.language, id)
        .await
        .map(Json)
}

/// Changes a report's status or type, or marks it read.
#[utoipa::path(patch, path = "/reports/{id}", request_body = UpdateReportRequest,
    responses((status = OK, body = ReportDetail)))]
async fn update_report(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateReportRequest>,
) -> AppResult<Json<ReportDetail>> {
    reports::update_report(&state, owner.id, id, request).await?;
    reports::get_report(&state, owner.id, owner.language, id)
        .await
        .map(Json)
}

/// Gathers a report's stay and its before and after photos, from which the app builds the PDF.
#[utoipa::path(get, path = "/reports/{id}/claim-kit", responses((status = OK, body = ClaimKit)))]
async fn get_claim_kit(
    State(state): State<AppState>,
    owner: AuthenticatedOwner,
    Path(id): Path<Uuid>,
) -> AppResult<Json<ClaimKit>> {
    claim_kit::build_claim_kit(&state, owner.id, owner.language, id)
        .await
        .map(Json)
}
