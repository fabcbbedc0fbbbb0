use std::collections::HashSet;

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// A house's checklist at one moment. Finish stores it as JSON, so a change to these structs needs
/// a migration. Archived areas and items are included, because work may still name them.
#[derive(Deserialize, Serialize)]
pub struct ChecklistSnapshot {
    pub areas: Vec<SnapshotArea>,
    pub reminders: Vec<CleaningReminder>,
}

#[derive(Deserialize, Serialize)]
pub struct SnapshotArea {
    pub id: Uuid,
    pub name: String,
    pub archived: bool,
    pub added_at: Timestamp,
    pub items: Vec<SnapshotItem>,
}

#[derive(Debug, Deserialize, Serialize)]
pub struct SnapshotItem {
    pub id: Uuid,
    pub text: String,
    pub archived: bool,
}

#[derive(Deserialize, Serialize, ToSchema)]
pub struct CleaningReminder {
    pub id: Uuid,
    pub text: String,
}

#[derive(Serialize, ToSchema)]
pub struct CleaningArea {
    pub id: Uuid,
    pub name: String,
    pub items: Vec<CleaningTask>,
}

/// A checklist item or a to-do, with its tick in one cleaning.
#[derive(Serialize, ToSchema)]
pub struct CleaningTask {
    pub id: Uuid,
    pub text: String,
    pub done: bool,
}

/// The work that one cleaning has received.
pub struct ChecklistProgress {
    pub done_item_ids: HashSet<Uuid>,
    pub photographed_area_ids: HashSet<Uuid>,
}

impl ChecklistSnapshot {
    pub fn contains_area(&self, area_id: Uuid) -> bool {
        self.areas.iter().any(|area| area.id == area_id)
    }

    /// Exempts from the Finish rule the areas that the cleaner's phone never received.
    pub fn archive_areas_added_after(&mut self, checklist_updated_at: Timestamp) {
        for area in &mut self.areas {
            area.archived |= area.added_at > checklist_updated_at;
        }
    }

    /// The Finish rule: every unarchived area needs an after photo.
    pub fn list_areas_without_after_photo(
        &self,
        after_photo_area_ids: &HashSet<Uuid>,
    ) -> Vec<&SnapshotArea> {
        self.areas
            .iter()
            .filter(|area| !area.archived && !after_photo_area_ids.contains(&area.id))
            .collect()
    }
}

/// Applies the ticks to the unarchived areas and items. With `include_archived_work`, archived
/// ones that have a tick or a photo are kept too.
pub fn build_cleaning_areas(
    areas: Vec<SnapshotArea>,
    progress: &ChecklistProgress,
    include_archived_work: bool,
) -> Vec<CleaningArea> {
    let is_visible =
        |archived: bool, has_work: bool| !archived || (include_archived_work && has_work);
    let mut cleaning_areas = Vec::new();
    for area in areas {
        let mut items = Vec::new();
        for SnapshotItem { id, text, archived } in area.items {
            let done = progress.done_item_ids.contains(&id);
            if is_visible(archived, done) {
                items.push(CleaningTask { id, text, done });
            }
        }
        let has_work =
            progress.photographed_area_ids.contains(&area.id) || items.iter().any(|item| item.done);
        if is_visible(area.archived, has_work) {
            cleaning_areas.push(CleaningArea {
                id: area.id,
                name: area.name,
                items,
            });
        }
    }
    cleaning_areas
}
