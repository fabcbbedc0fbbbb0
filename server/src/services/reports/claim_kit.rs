use uuid::Uuid;

use crate::{
    api_types::reports::ClaimKit,
    domain::{
        language::Language,
        reports::claim_kit::{KitSide, PhotoSelection, classify_photo},
    },
    error::{AppResult, OrNotFound},
    models::{
        photos::{Photo, list_photos},
        reports::{Report, claim_kit::get_claim_context, find_report},
    },
    services::translations::load_translations,
    state::AppState,
};

#[derive(Default)]
struct KitPhotos {
    before: Vec<Photo>,
    after: Vec<Photo>,
    preselected_ids: Vec<Uuid>,
    pending_count: usize,
}

pub async fn build_claim_kit(
    state: &AppState,
    owner_id: Uuid,
    reader_language: Language,
    report_id: Uuid,
) -> AppResult<ClaimKit> {
    let mut report = find_report(&state.pool, owner_id, report_id)
        .await?
        .or_not_found("report")?;
    // Platforms reject AI-written evidence.
    report.summary = None;
    let context = get_claim_context(&state.pool, owner_id, report.cleaning_id).await?;
    let mut cleaning_ids = vec![report.cleaning_id];
    cleaning_ids.extend(context.previous_cleaning_id);
    let cleaning_photos = list_photos(&state.pool, owner_id, &cleaning_ids).await?;
    let photos = select_kit_photos(&report, &cleaning_photos);
    let texts: Vec<_> = report.list_source_texts().collect();
    let translations = load_translations(state, owner_id, reader_language, &texts).await?;
    Ok(ClaimKit {
        report,
        address: context.address,
        owner_name: context.owner_name,
        checkin_date: context.checkin_date,
        checkout_date: context.checkout_date,
        reservation_code: context.reservation_code,
        provider_name: context.provider_name,
        previous_finished_at: context.previous_finished_at,
        before_photos: photos.before,
        after_photos: photos.after,
        preselected_photo_ids: photos.preselected_ids,
        pending_photo_count: photos.pending_count,
        translations,
    })
}

/// `cleaning_photos` are those of the report's cleaning and of the previous finished one.
fn select_kit_photos(report: &Report, cleaning_photos: &[Photo]) -> KitPhotos {
    let mut kit_photos = KitPhotos::default();
    for photo in &report.photos {
        kit_photos.add_photo(photo, KitSide::After, PhotoSelection::Preselected);
    }
    for selection in [PhotoSelection::Preselected, PhotoSelection::Optional] {
        for photo in cleaning_photos {
            let side = if photo.cleaning_id == report.cleaning_id {
                KitSide::After
            } else {
                KitSide::Before
            };
            if classify_photo(report.area_id, side, photo.area_id, photo.phase) == selection {
                kit_photos.add_photo(photo, side, selection);
            }
        }
    }
    kit_photos
}

impl KitPhotos {
    fn add_photo(&mut self, photo: &Photo, side: KitSide, selection: PhotoSelection) {
        if photo.storage_key.is_none() {
            self.pending_count += 1;
            return;
        }
        if selection == PhotoSelection::Preselected {
            self.preselected_ids.push(photo.id);
        }
        match side {
            KitSide::Before => self.before.push(photo.clone()),
            KitSide::After => self.after.push(photo.clone()),
        }
    }
}
