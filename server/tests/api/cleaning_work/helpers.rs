//! Uploads and Finishes, for the tests of any module.

use image::{RgbImage, codecs::jpeg::JpegEncoder};
use jiff::{SignedDuration, Timestamp};
use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::support::{ApiClient, ApiResponse, START_TIME, Tenant, merge_fields};

pub fn encode_jpeg(image: &RgbImage) -> Vec<u8> {
    let mut file = Vec::new();
    JpegEncoder::new(&mut file).encode_image(image).unwrap();
    file
}

pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_jpeg(&RgbImage::new(width, height))
}

/// `fields` needs `phase` and its subject id. It may replace `id`, `takenAt`, `stampText` and
/// `sha256`.
pub fn build_upload_form(fields: &Value, file: &[u8]) -> Form {
    let default_fields = json!({
        "id": Uuid::new_v4(),
        "takenAt": START_TIME,
        "stampText": "Harbor Cottage 2031-03-01 07:00 EST",
        "sha256": hex::encode(Sha256::digest(file)),
    });
    let all_fields = merge_fields(default_fields, fields.clone());
    let mut form = Form::new().part("file", Part::bytes(file.to_vec()).file_name("photo.jpg"));
    for (name, value) in all_fields.as_object().unwrap() {
        form = form.text(name.clone(), value.as_str().unwrap().to_owned());
    }
    form
}

pub async fn send_upload(
    api: &ApiClient,
    cleaning_id: Uuid,
    fields: &Value,
    file: &[u8],
) -> ApiResponse {
    let form = build_upload_form(fields, file);
    let path = format!("/cleanings/{cleaning_id}/photos");
    ApiResponse::from_request(api.build_request(Method::POST, &path).multipart(form)).await
}

/// Uploads a small JPEG with `fields`, as in `build_upload_form`. Returns `{id, storageKey}`.
pub async fn upload_photo(api: &ApiClient, cleaning_id: Uuid, fields: Value) -> Value {
    send_upload(api, cleaning_id, &fields, &build_jpeg(8, 8))
        .await
        .expect_success()
}

/// Uploads an after photo of each area at checkout time, and finishes two hours later.
pub async fn finish_cleaning(tenant: &Tenant, cleaning_id: Uuid) -> Value {
    let api = &tenant.cleaner.api;
    let path = format!("/cleanings/{cleaning_id}");
    let cleaning = api.get(&path).await.expect_success();
    let checkout_at: Timestamp = cleaning["checkoutAt"].as_str().unwrap().parse().unwrap();
    for area in cleaning["areas"].as_array().unwrap() {
        let fields = json!({ "phase": "after", "areaId": area["id"], "takenAt": checkout_at });
        upload_photo(api, cleaning_id, fields).await;
    }
    let request =
        json!({ "finishedAt": checkout_at + SignedDuration::from_hours(2), "photos": [] });
    api.post(&format!("{path}/finish"), &request)
        .await
        .expect_success()
}
