use uuid::Uuid;

use super::{lock_assigned_cleaning, progress::record_late_work};
use crate::{
    api_types::cleaning_work::{SetNotesRequest, WorkAcknowledgement},
    domain::language::Language,
    error::AppResult,
    models::cleaning_work::notes::upsert_notes,
    state::AppState,
};

pub async fn set_notes(
    state: &AppState,
    owner_id: Uuid,
    cleaner_id: Uuid,
    cleaning_id: Uuid,
    language: Language,
    SetNotesRequest { notes, occurred_at }: SetNotesRequest,
) -> AppResult<WorkAcknowledgement> {
    let mut transaction = state.pool.begin().await?;
    let (house, cleaning) =
        lock_assigned_cleaning(&mut transaction, owner_id, cleaner_id, cleaning_id).await?;
    let is_changed =
        upsert_notes(&mut *transaction, &cleaning, &notes, language, occurred_at).await?;
    if is_changed && cleaning.is_work_late() {
        record_late_work(&mut transaction, &house, &cleaning, state.now()).await?;
    }
    transaction.commit().await?;
    Ok(cleaning.into())
}
