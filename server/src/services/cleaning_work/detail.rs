//! One response holds everything that the phone needs to do a cleaning offline.

use uuid::Uuid;

use super::{checklist::load_current_checklist, house_access::load_house_access};
use crate::{
    api_types::cleaning_work::CleaningDetail,
    domain::{
        cleaning_work::{
            checklist::{ChecklistProgress, build_cleaning_areas},
            notes::merge_notes,
        },
        enums::{CleaningStatus, PhotoPhase},
        language::Language,
        session::Session,
        translations::TranslationMap,
    },
    error::{AppResult, OrNotFound},
    models::{
        cleaning_work::{
            detail::{find_detail_row, list_sources},
            late_work::list_late_work,
            notes::list_notes,
        },
        cleanings::find_cleaning,
        photos::{Photo, list_photos},
        purchases::{Purchase, list_cleaning_purchases},
        reports::{Report, list_cleaning_reports, list_unresolved_reports},
        supplies::list_needed_supplies,
        todos::instances::list_cleaning_todos,
    },
    services::translations::load_translations,
    state::AppState,
};

pub async fn load_cleaning_detail(
    state: &AppState,
    viewer: &Session,
    cleaning_id: Uuid,
) -> AppResult<CleaningDetail> {
    let (pool, owner_id) = (&state.pool, viewer.owner_id);
    let row = find_detail_row(pool, viewer, cleaning_id)
        .await?
        .or_not_found("cleaning")?;
    let summary = find_cleaning(pool, owner_id, cleaning_id)
        .await?
        .or_not_found("cleaning")?;
    let house_id = summary.house_id;
    let checklist = match row.frozen_checklist {
        Some(checklist) => checklist.0,
        None => load_current_checklist(&mut *pool.acquire().await?, owner_id, house_id).await?,
    };
    let photos = list_readable_photos(state, viewer, cleaning_id).await?;
    let progress = ChecklistProgress {
        done_item_ids: row.done_item_ids.into_iter().collect(),
        photographed_area_ids: photos.iter().filter_map(|photo| photo.area_id).collect(),
    };
    // Until Finish, the cleaner's phone requires an after photo for every area that it receives.
    let include_archived_work =
        viewer.cleaner_id.is_none() || summary.status == CleaningStatus::Finished;
    let (notes, notes_language) = merge_notes(
        &list_notes(pool, viewer, cleaning_id).await?,
        viewer.language,
    );
    let needed_supplies = list_needed_supplies(pool, house_id).await?;

    let mut detail = CleaningDetail {
        summary,
        notes,
        checklist_updated_at: row.checklist_updated_at,
        areas: build_cleaning_areas(checklist.areas, &progress, include_archived_work),
        reminders: checklist.reminders,
        todos: list_cleaning_todos(pool, owner_id, cleaning_id).await?,
        photos,
        reports: list_cleaning_reports(pool, owner_id, cleaning_id).await?,
        purchases: list_cleaning_purchases(pool, owner_id, cleaning_id, viewer.cleaner_id).await?,
        supply_items: row.supply_items,
        needed_supplies: needed_supplies
            .iter()
            .map(|flag| flag.item.clone())
            .collect(),
        late_work: list_late_work(pool, viewer, cleaning_id).await?,
        entry_notes: None,
        open_reports: Vec::new(),
        previous_photos: Vec::new(),
        sources: Vec::new(),
        paid_cleaner_ids: Vec::new(),
        translations: TranslationMap::default(),
    };
    if let Some(cleaner_id) = viewer.cleaner_id {
        add_house_information(state, viewer, cleaner_id, row.entry_notes, &mut detail).await?;
    } else {
        detail.entry_notes = Some(row.entry_notes);
        detail.sources = list_sources(pool, &detail.summary).await?;
        detail.paid_cleaner_ids = row.paid_cleaner_ids;
    }

    let mut texts = list_source_texts(&detail, row.owner_language);
    texts.push((&detail.notes, notes_language));
    texts.extend(
        needed_supplies
            .iter()
            .map(|flag| (flag.item.as_str(), flag.language)),
    );
    detail.translations = load_translations(state, owner_id, viewer.language, &texts).await?;
    Ok(detail)
}

async fn list_readable_photos(
    state: &AppState,
    viewer: &Session,
    cleaning_id: Uuid,
) -> AppResult<Vec<Photo>> {
    let mut photos = list_photos(&state.pool, viewer.owner_id, &[cleaning_id]).await?;
    if let Some(cleaner_id) = viewer.cleaner_id {
        photos.retain(|photo| photo.phase != PhotoPhase::Receipt || photo.cleaner_id == cleaner_id);
    }
    Ok(photos)
}

/// Adds what a cleaner reads only while she has a current cleaning at the house.
async fn add_house_information(
    state: &AppState,
    viewer: &Session,
    cleaner_id: Uuid,
    entry_notes: String,
    detail: &mut CleaningDetail,
) -> AppResult<()> {
    let (pool, owner_id, now) = (&state.pool, viewer.owner_id, state.now());
    let cleaning = &detail.summary;
    let Some(access) =
        load_house_access(pool, cleaner_id, cleaning.house_id, &cleaning.timezone, now).await?
    else {
        return Ok(());
    };
    detail.entry_notes = Some(entry_notes);
    detail.open_reports =
        list_unresolved_reports(pool, owner_id, cleaning.house_id, cleaning.id).await?;
    if let Some(previous_id) = access.last_finished_cleaning_id
        && previous_id != cleaning.id
    {
        let mut photos = list_photos(pool, owner_id, &[previous_id]).await?;
        photos.retain(|photo| photo.phase == PhotoPhase::After && photo.storage_key.is_some());
        detail.previous_photos = photos;
    }
    Ok(())
}

/// The owner's instructions, the reports and the purchases. Entry notes are never translated.
fn list_source_texts(detail: &CleaningDetail, owner_language: Language) -> Vec<(&str, Language)> {
    let mut instructions = Vec::new();
    for area in &detail.areas {
        instructions.push(&area.name);
        instructions.extend(area.items.iter().map(|item| &item.text));
    }
    instructions.extend(detail.reminders.iter().map(|reminder| &reminder.text));
    instructions.extend(detail.todos.iter().map(|todo| &todo.text));
    instructions.extend(&detail.supply_items);
    let reports = detail.reports.iter().chain(&detail.open_reports);
    instructions
        .into_iter()
        .map(|text| (text.as_str(), owner_language))
        .chain(reports.flat_map(Report::list_source_texts))
        .chain(detail.purchases.iter().map(Purchase::get_source_text))
        .collect()
}
