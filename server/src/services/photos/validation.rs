use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::{
    api_types::photos::UploadPhotoRequest,
    domain::{
        cleaning_work::jpeg::read_dimensions, enums::PhotoPhase, limits::MAX_PHOTO_EDGE_PIXELS,
    },
    error::{AppError, AppResult, ErrorCode},
    models::photos::PhotoReference,
};

/// Requires the subject id of the request's phase, and ignores the other two.
pub fn build_photo_reference(request: &UploadPhotoRequest) -> AppResult<PhotoReference> {
    let mut reference = PhotoReference {
        id: request.id,
        phase: request.phase,
        area_id: None,
        report_id: None,
        purchase_id: None,
    };
    match request.phase {
        PhotoPhase::Before | PhotoPhase::After => {
            reference.area_id = Some(require_id(request.area_id, "areaId")?);
        }
        PhotoPhase::Evidence => {
            reference.report_id = Some(require_id(request.report_id, "reportId")?);
        }
        PhotoPhase::Receipt => {
            reference.purchase_id = Some(require_id(request.purchase_id, "purchaseId")?);
        }
    }
    Ok(reference)
}

fn require_id(id: Option<Uuid>, field_name: &str) -> AppResult<Uuid> {
    id.ok_or_else(|| {
        let message = format!("{field_name} is required for this phase");
        AppError::for_field(ErrorCode::ValidationFailed, field_name, message)
    })
}

/// Checks the digest, the format and the dimensions. Returns the digest in lowercase hexadecimal.
pub fn verify_file(file: &[u8], expected_sha256: &str) -> AppResult<String> {
    let sha256 = hex::encode(Sha256::digest(file));
    if !sha256.eq_ignore_ascii_case(expected_sha256) {
        let message = format!("sha256 differs from the digest of file ({sha256})");
        return Err(AppError::new(ErrorCode::PhotoChecksumMismatch, message));
    }
    let (width, height) = read_dimensions(file)
        .ok_or_else(|| AppError::new(ErrorCode::PhotoNotJpeg, "file is not a JPEG"))?;
    if width.max(height) > MAX_PHOTO_EDGE_PIXELS {
        let message = format!(
            "file ({width}x{height}) exceeds max_photo_edge_pixels ({MAX_PHOTO_EDGE_PIXELS})"
        );
        return Err(AppError::new(ErrorCode::PhotoDimensionsExceeded, message));
    }
    Ok(sha256)
}
