//! The cleaner's side of a report: its summary, then the report itself.

use uuid::Uuid;

use crate::{
    api_types::reports::{CreateReportRequest, CreateReportSummaryRequest},
    domain::{
        enums::PhotoPhase,
        language::Language,
        limits::MAX_TEXT_LENGTH,
        notifications::{AttentionReason, NotificationBatch, NotificationPayload},
        reports::{ReportAnswers, extract_title},
    },
    error::{AppError, AppResult, OrNotFound},
    models::{
        cleaning_work::AssignedCleaning,
        house_lock::LockedHouse,
        notifications::insert_notifications,
        photos::{PhotoReference, insert_expected_photos},
        reports::{self, NewReport, Report},
    },
    services::cleaning_work::lock_assigned_cleaning,
    state::AppState,
};

/// Returns `None` when the summarizer is not configured or fails.
pub async fn summarize_report(
    state: &AppState,
    language: Language,
    request: CreateReportSummaryRequest,
) -> Option<String> {
    let summarizer = state.integrations.report_summarizer.as_ref()?;
    let answers = ReportAnswers {
        report_type: request.report_type,
        area: request.area,
        severity: request.severity,
        guest_caused: request.guest_caused,
        description: request.description,
        language,
    };
    let summary = summarizer
        .summarize_report(&answers)
        .await
        .inspect_err(|error| tracing::warn!(error = format!("{error:#}"), "summarizer failed"))
        .ok()?;
    // The app sends the summary back with the report, where an invalid one would cause a 422.
    let is_storable = summary.chars().count() as u64 <= MAX_TEXT_LENGTH && !summary.contains('\0');
    is_storable.then_some(summary)
}

pub async fn create_report(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    language: Language,
    cleaning_id: Uuid,
    request: CreateReportRequest,
) -> AppResult<Report> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let (house, cleaning) =
        lock_assigned_cleaning(&mut transaction, owner_id, cleaner_id, cleaning_id).await?;
    let area_name = match request.area_id {
        Some(area_id) => {
            let name = reports::find_area_name(&mut *transaction, house.id, area_id).await?;
            Some(name.or_not_found("area")?)
        }
        None => None,
    };
    let new_report = NewReport {
        id: request.id,
        owner_id,
        house_id: house.id,
        cleaning_id,
        cleaner_id,
        report_type: request.report_type,
        area_id: request.area_id,
        area_name,
        severity: request.severity,
        guest_caused: request.guest_caused,
        description: &request.description,
        summary: request.summary.as_deref().filter(|text| !text.is_empty()),
        language,
        occurred_at: request.occurred_at,
        received_at: now.into(),
    };
    if reports::insert_report(&mut *transaction, new_report).await? {
        let evidence = list_evidence(&request);
        if !insert_expected_photos(&mut *transaction, &cleaning, &evidence).await? {
            return Err(AppError::not_found("photo"));
        }
        let mut batch = NotificationBatch::new(owner_id, now);
        let payload = build_alert_payload(&house, &cleaning, &request);
        batch.alert_owner(AttentionReason::ReportCreated, payload);
        insert_notifications(&mut transaction, &batch).await?;
    }
    transaction.commit().await?;

    reports::find_report(&state.pool, owner_id, request.id)
        .await?
        .filter(|report| report.cleaner_id == cleaner_id && report.cleaning_id == cleaning_id)
        .ok_or_else(AppError::id_conflict)
}

fn list_evidence(request: &CreateReportRequest) -> Vec<PhotoReference> {
    let build_reference = |&id| PhotoReference {
        id,
        phase: PhotoPhase::Evidence,
        area_id: None,
        report_id: Some(request.id),
        purchase_id: None,
    };
    request.photo_ids.iter().map(build_reference).collect()
}

fn build_alert_payload(
    house: &LockedHouse,
    cleaning: &AssignedCleaning,
    request: &CreateReportRequest,
) -> NotificationPayload {
    NotificationPayload {
        cleaner_id: Some(cleaning.cleaner_id),
        actor_name: Some(cleaning.cleaner_name.clone()),
        report_id: Some(request.id),
        report_type: Some(request.report_type),
        text: Some(extract_title(&request.description).to_owned()),
        ..house.build_cleaning_payload(cleaning.id, cleaning.checkout_at.to_jiff())
    }
}
