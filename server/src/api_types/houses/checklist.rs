use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::{
    api_types::fields::trim_text,
    domain::limits::{MAX_CHECKLIST_ITEMS_PER_HOUSE, MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH},
    models::checklists::{ChecklistArea, ChecklistItem},
};

// validator requires `Serialize` of the elements of a validated list.
#[derive(Deserialize, Serialize, ToSchema, Validate)]
pub struct ChecklistAreaRequest {
    /// An existing area keeps its id.
    pub id: Uuid,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    #[validate(nested)]
    pub items: Vec<ChecklistItemRequest>,
}

#[derive(Deserialize, Serialize, ToSchema, Validate)]
pub struct ChecklistItemRequest {
    /// An existing item keeps its id.
    pub id: Uuid,
    #[serde(deserialize_with = "trim_text")]
    #[validate(length(min = 1, max = MAX_SHORT_TEXT_LENGTH))]
    pub text: String,
}

impl From<&ChecklistAreaRequest> for ChecklistArea {
    fn from(area: &ChecklistAreaRequest) -> Self {
        let items = area.items.iter().map(|item| ChecklistItem {
            id: item.id,
            text: item.text.clone(),
        });
        Self {
            id: area.id,
            name: area.name.clone(),
            items: items.collect(),
        }
    }
}

/// The rules that span areas: the item limit and unique ids.
pub fn validate_checklist(areas: &[ChecklistAreaRequest]) -> Result<(), ValidationError> {
    let items: Vec<_> = areas.iter().flat_map(|area| &area.items).collect();
    if items.len() as u64 > MAX_CHECKLIST_ITEMS_PER_HOUSE {
        let mut error = ValidationError::new("item count");
        error.add_param("max".into(), &MAX_CHECKLIST_ITEMS_PER_HOUSE);
        return Err(error);
    }
    let area_ids: HashSet<_> = areas.iter().map(|area| area.id).collect();
    let item_ids: HashSet<_> = items.iter().map(|item| item.id).collect();
    if area_ids.len() < areas.len() || item_ids.len() < items.len() {
        return Err(ValidationError::new("duplicate id"));
    }
    Ok(())
}
