//! Which photos a claim kit offers, and which of them it preselects.

use uuid::Uuid;

use crate::domain::enums::PhotoPhase;

#[derive(Clone, Copy, Eq, PartialEq)]
pub enum KitSide {
    /// The area as the guest received it: photos of the previous finished cleaning.
    Before,
    /// The area as the guest left it: photos of the report's cleaning.
    After,
}

#[derive(Clone, Copy, Eq, PartialEq)]
pub enum PhotoSelection {
    Preselected,
    Optional,
    Excluded,
}

/// Classifies a photo other than the report's own evidence, which is always preselected.
/// A report without an area offers the photos of every area, and preselects none of them.
pub fn classify_photo(
    report_area_id: Option<Uuid>,
    side: KitSide,
    photo_area_id: Option<Uuid>,
    phase: PhotoPhase,
) -> PhotoSelection {
    match (side, phase) {
        (_, PhotoPhase::Evidence | PhotoPhase::Receipt) => PhotoSelection::Excluded,
        _ if report_area_id.is_none() => PhotoSelection::Optional,
        _ if photo_area_id != report_area_id => PhotoSelection::Excluded,
        (KitSide::Before, PhotoPhase::After) | (KitSide::After, PhotoPhase::Before) => {
            PhotoSelection::Preselected
        }
        _ => PhotoSelection::Optional,
    }
}
