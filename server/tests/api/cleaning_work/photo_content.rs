use image::{GenericImageView, Rgb, RgbImage};
use reqwest::{Method, Response};
use sha2::{Digest, Sha256};

use super::helpers::{build_jpeg, encode_jpeg};
use crate::{reports::CleaningFixture, support::get_id};

/// A JPEG segment whose EXIF orientation (6) means "rotate 90 degrees clockwise".
const ROTATED_EXIF_SEGMENT: &[u8] =
    b"\xff\xe1\0\x22Exif\0\0MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

/// Uploads `file`, and requests its content as the owner.
async fn request_content(fixture: &CleaningFixture, file: &[u8], query: &str) -> Response {
    let photo = fixture.build_photo("Kitchen", "after");
    fixture.send_file(&photo, file).await.expect_success();
    let path = format!("/photos/{}/content{query}", get_id(&photo));
    let request = fixture.tenant.owner.api.build_request(Method::GET, &path);
    request.send().await.unwrap().error_for_status().unwrap()
}

async fn request_thumbnail(fixture: &CleaningFixture, file: &[u8]) -> Vec<u8> {
    let response = request_content(fixture, file, "?size=thumbnail").await;
    response.bytes().await.unwrap().into()
}

fn decode_dimensions(file: &[u8]) -> (u32, u32) {
    image::load_from_memory(file).unwrap().dimensions()
}

#[tokio::test]
async fn content_is_the_uploaded_file_unchanged() {
    let fixture = CleaningFixture::create().await;
    let file = build_jpeg(64, 48);

    let response = request_content(&fixture, &file, "").await;

    assert_eq!(response.headers()["content-type"], "image/jpeg");
    assert_eq!(response.bytes().await.unwrap(), file);
}

#[tokio::test]
async fn content_is_cacheable_only_by_the_client() {
    let fixture = CleaningFixture::create().await;

    let response = request_content(&fixture, &build_jpeg(8, 8), "").await;

    assert_eq!(
        response.headers()["cache-control"],
        "private, max-age=31536000, immutable"
    );
}

#[tokio::test]
async fn thumbnail_has_480_pixels_on_its_long_edge() {
    let fixture = CleaningFixture::create().await;

    let thumbnail = request_thumbnail(&fixture, &build_jpeg(1600, 100)).await;

    assert_eq!(decode_dimensions(&thumbnail), (480, 30));
}

#[tokio::test]
async fn thumbnail_of_a_small_photo_is_not_enlarged() {
    let fixture = CleaningFixture::create().await;

    let thumbnail = request_thumbnail(&fixture, &build_jpeg(64, 48)).await;

    assert_eq!(decode_dimensions(&thumbnail), (64, 48));
}

#[tokio::test]
async fn thumbnail_of_random_noise_is_under_20_kb() {
    let fixture = CleaningFixture::create().await;
    let noise = RgbImage::from_fn(480, 360, |x, y| {
        let digest = Sha256::digest((y * 480 + x).to_be_bytes());
        Rgb([digest[0], digest[1], digest[2]])
    });

    let thumbnail = request_thumbnail(&fixture, &encode_jpeg(&noise)).await;

    assert!(thumbnail.len() < 20_000, "{} bytes", thumbnail.len());
}

#[tokio::test]
async fn thumbnail_applies_the_exif_orientation() {
    let fixture = CleaningFixture::create().await;
    let file = build_jpeg(64, 48);
    let rotated_file = [&file[..2], ROTATED_EXIF_SEGMENT, &file[2..]].concat();

    let thumbnail = request_thumbnail(&fixture, &rotated_file).await;

    assert_eq!(decode_dimensions(&thumbnail), (48, 64));
}

#[tokio::test]
async fn thumbnail_is_stored_under_the_owner_id() {
    let fixture = CleaningFixture::create().await;

    request_thumbnail(&fixture, &build_jpeg(8, 8)).await;

    let stored_keys = fixture.list_stored_keys().await;
    let expected_prefix = format!("{}/", fixture.tenant.owner.id);
    assert_eq!(stored_keys.len(), 2);
    assert!(
        stored_keys
            .iter()
            .all(|key| key.starts_with(&expected_prefix))
    );
}
