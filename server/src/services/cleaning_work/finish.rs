use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    checklist::load_current_checklist, lock_assigned_cleaning, progress::build_work_payload,
};
use crate::{
    api_types::cleaning_work::{FinishCleaningRequest, FinishPhoto},
    domain::{
        cleaning_work::checklist::ChecklistSnapshot,
        enums::{CleaningStatus, NotificationEvent, PhotoPhase},
        notifications::{AttentionReason, NotificationBatch},
    },
    error::{AppError, AppResult, ErrorBody, ErrorCode, OrNotFound},
    models::{
        cleaning_work::{
            AssignedCleaning, checklist::freeze_texts, late_work::insert_late_finish, mark_finished,
        },
        notifications::insert_notifications,
        photos::{PhotoReference, insert_expected_photos, list_photos},
    },
    services::todos::recompute_todo_instances,
    state::AppState,
};

pub async fn finish_cleaning(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    cleaning_id: Uuid,
    request: FinishCleaningRequest,
) -> AppResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let (house, cleaning) =
        lock_assigned_cleaning(&mut transaction, owner_id, cleaner_id, cleaning_id).await?;
    let mut checklist = load_current_checklist(&mut transaction, owner_id, house.id).await?;
    if let Some(checklist_updated_at) = request.checklist_updated_at {
        checklist.archive_areas_added_after(checklist_updated_at.into());
    }
    record_listed_photos(&mut transaction, &cleaning, &checklist, &request.photos).await?;

    let payload = build_work_payload(&house, &cleaning);
    let mut batch = NotificationBatch::new(owner_id, now);
    if cleaning.is_work_late() {
        if insert_late_finish(&mut *transaction, &cleaning, request.finished_at).await? {
            batch.alert_owner(AttentionReason::LateFinish, payload);
        }
    } else if cleaning.status != CleaningStatus::Finished {
        require_after_photos(&mut transaction, &cleaning, &checklist).await?;
        mark_finished(
            &mut *transaction,
            &cleaning,
            house.fee_cents,
            request.finished_at,
            now.into(),
        )
        .await?;
        freeze_texts(&mut *transaction, &cleaning, &checklist).await?;
        recompute_todo_instances(&mut transaction, &house, now).await?;
        batch.notify_owner(NotificationEvent::Finished, payload);
    }
    insert_notifications(&mut transaction, &batch).await?;
    Ok(transaction.commit().await?)
}

async fn record_listed_photos(
    transaction: &mut PgConnection,
    cleaning: &AssignedCleaning,
    checklist: &ChecklistSnapshot,
    photos: &[FinishPhoto],
) -> AppResult<()> {
    let mut references = Vec::new();
    for photo in photos {
        if matches!(photo.phase, PhotoPhase::Evidence | PhotoPhase::Receipt) {
            continue;
        }
        let area_id = photo
            .area_id
            .filter(|area_id| checklist.contains_area(*area_id))
            .or_not_found("area")?;
        references.push(PhotoReference {
            id: photo.id,
            phase: photo.phase,
            area_id: Some(area_id),
            report_id: None,
            purchase_id: None,
        });
    }
    if !insert_expected_photos(transaction, cleaning, &references).await? {
        return Err(AppError::not_found("photo"));
    }
    Ok(())
}

/// Counts stored and expected photos alike.
async fn require_after_photos(
    transaction: &mut PgConnection,
    cleaning: &AssignedCleaning,
    checklist: &ChecklistSnapshot,
) -> AppResult<()> {
    let after_photo_area_ids = list_photos(transaction, cleaning.owner_id, &[cleaning.id])
        .await?
        .into_iter()
        .filter(|photo| photo.phase == PhotoPhase::After)
        .filter_map(|photo| photo.area_id)
        .collect();
    let areas = checklist.list_areas_without_after_photo(&after_photo_area_ids);
    if areas.is_empty() {
        return Ok(());
    }
    let area_names: Vec<_> = areas.iter().map(|area| area.name.as_str()).collect();
    Err(AppError::Rejected(ErrorBody {
        code: ErrorCode::AfterPhotosMissing,
        message: format!("areas without an after photo: {}", area_names.join(", ")),
        field_errors: areas
            .iter()
            .map(|area| (area.id.to_string(), area.name.clone()))
            .collect(),
    }))
}
