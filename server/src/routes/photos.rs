mod upload_form;

use std::time::Duration;

use axum::{
    Json,
    extract::{DefaultBodyLimit, State},
    http::header,
    response::IntoResponse,
};
use tower_http::timeout::RequestBodyTimeoutLayer;
use utoipa_axum::routes;
use uuid::Uuid;

use self::upload_form::UploadForm;
use super::ApiRouter;
use crate::{
    api_types::{
        cleaning_work::WorkAcknowledgement,
        photos::{PhotoContentQuery, UploadPhotoRequest, UploadedPhoto},
    },
    domain::limits::MAX_PHOTO_BYTES,
    error::AppResult,
    extractors::{AuthenticatedCleaner, AuthenticatedUser, Path, ValidatedQuery},
    services::photos,
    state::AppState,
};

/// The file, plus room for the form's text parts and boundaries.
const MAX_UPLOAD_BODY_BYTES: usize = MAX_PHOTO_BYTES + 64 * 1024;
/// The longest gap between two chunks of the body. A slow upload that makes progress never fails.
const UPLOAD_IDLE_TIMEOUT: Duration = Duration::from_secs(20);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_photo_content))
        .routes(routes!(remove_photo))
}

pub fn build_upload_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(upload_photo))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BODY_BYTES))
        .layer(RequestBodyTimeoutLayer::new(UPLOAD_IDLE_TIMEOUT))
}

/// Stores a JPEG durably, then responds. A before or after photo starts the cleaning.
///
/// A repeated `id` returns the first upload.
#[utoipa::path(post, path = "/cleanings/{id}/photos",
    request_body(content = UploadPhotoRequest, content_type = "multipart/form-data"),
    responses((status = OK, body = UploadedPhoto)))]
async fn upload_photo(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    Path(id): Path<Uuid>,
    UploadForm(request): UploadForm,
) -> AppResult<Json<UploadedPhoto>> {
    photos::upload_photo(&state, cleaner.owner_id, cleaner.id, id, request)
        .await
        .map(Json)
}

/// Removes one of the cleaner's own photos, even if its upload has not arrived yet.
///
/// A stored photo cannot be removed once its Finish, report or purchase has arrived.
#[utoipa::path(delete, path = "/cleanings/{id}/photos/{photoId}",
    responses((status = OK, body = WorkAcknowledgement)))]
async fn remove_photo(
    State(state): State<AppState>,
    cleaner: AuthenticatedCleaner,
    Path((id, photo_id)): Path<(Uuid, Uuid)>,
) -> AppResult<Json<WorkAcknowledgement>> {
    photos::remove_photo(&state, cleaner.owner_id, cleaner.id, id, photo_id)
        .await
        .map(Json)
}

/// Returns the JPEG as it was uploaded, or a thumbnail of 480 pixels on its long edge.
#[utoipa::path(get, path = "/photos/{id}/content", params(PhotoContentQuery),
    responses((status = OK, content_type = "image/jpeg")))]
async fn get_photo_content(
    State(state): State<AppState>,
    AuthenticatedUser(session): AuthenticatedUser,
    Path(id): Path<Uuid>,
    ValidatedQuery(query): ValidatedQuery<PhotoContentQuery>,
) -> AppResult<impl IntoResponse> {
    let content = photos::load_photo_content(&state, &session, id, query.size).await?;
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        (
            header::CACHE_CONTROL,
            "private, max-age=31536000, immutable",
        ),
        (header::VARY, "authorization"),
    ];
    Ok((headers, content))
}
