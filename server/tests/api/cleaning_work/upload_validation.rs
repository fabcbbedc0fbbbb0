use serde_json::json;
use sha2::{Digest, Sha256};
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
};
use virada_server::domain::limits::MAX_PHOTO_BYTES;

use super::helpers::build_jpeg;
use crate::{
    reports::CleaningFixture,
    support::{ApiResponse, merge_fields},
};

async fn send_kitchen_file(fixture: &CleaningFixture, file: &[u8]) -> ApiResponse {
    fixture
        .send_file(&fixture.build_photo("Kitchen", "after"), file)
        .await
}

fn build_padded_jpeg(byte_count: usize) -> Vec<u8> {
    let file = build_jpeg(8, 8);
    let padding = vec![0; byte_count - file.len()];
    [file, padding].concat()
}

#[tokio::test]
async fn file_that_is_not_a_jpeg_is_refused() {
    let fixture = CleaningFixture::create().await;

    for file in [&b""[..], b"\x89PNG\r\n\x1a\n", b"\xff\xd8\xff\xe0"] {
        let response = send_kitchen_file(&fixture, file).await;

        response.assert_error(422, "photo_not_jpeg");
    }
}

#[tokio::test]
async fn checksum_mismatch_is_refused_and_stores_nothing() {
    let fixture = CleaningFixture::create().await;
    let checksum = json!({ "sha256": "0".repeat(64) });
    let photo = merge_fields(fixture.build_photo("Kitchen", "after"), checksum);

    let response = fixture.send_photo(&photo).await;

    response.assert_error(422, "photo_checksum_mismatch");
    assert!(fixture.list_stored_keys().await.is_empty());
}

#[tokio::test]
async fn uppercase_checksum_is_accepted() {
    let fixture = CleaningFixture::create().await;
    let file = build_jpeg(8, 8);
    let checksum = json!({ "sha256": hex::encode_upper(Sha256::digest(&file)) });
    let photo = merge_fields(fixture.build_photo("Kitchen", "after"), checksum);

    let response = fixture.send_file(&photo, &file).await;

    response.expect_success();
}

#[tokio::test]
async fn file_is_limited_to_10_mb() {
    let fixture = CleaningFixture::create().await;

    let at_limit = send_kitchen_file(&fixture, &build_padded_jpeg(MAX_PHOTO_BYTES)).await;
    let past_limit = send_kitchen_file(&fixture, &build_padded_jpeg(MAX_PHOTO_BYTES + 1)).await;

    at_limit.expect_success();
    past_limit.assert_error(413, "photo_too_large");
}

#[tokio::test]
async fn body_past_the_route_limit_returns_photo_too_large() {
    let fixture = CleaningFixture::create().await;
    let file = build_padded_jpeg(MAX_PHOTO_BYTES + 64 * 1024);

    let response = send_kitchen_file(&fixture, &file).await;

    response.assert_error(413, "photo_too_large");
}

#[tokio::test]
async fn each_edge_is_limited_to_8192_pixels() {
    let fixture = CleaningFixture::create().await;

    let at_limit = send_kitchen_file(&fixture, &build_jpeg(8192, 1)).await;
    let too_wide = send_kitchen_file(&fixture, &build_jpeg(8193, 1)).await;
    let too_tall = send_kitchen_file(&fixture, &build_jpeg(1, 8193)).await;

    at_limit.expect_success();
    too_wide.assert_error(422, "photo_dimensions_exceeded");
    too_tall.assert_error(422, "photo_dimensions_exceeded");
}

#[tokio::test]
async fn each_phase_requires_its_subject_id() {
    let fixture = CleaningFixture::create().await;
    let cases = [
        ("before", "areaId"),
        ("evidence", "reportId"),
        ("receipt", "purchaseId"),
    ];

    for (phase, expected_field) in cases {
        let response = fixture.send_photo(&json!({ "phase": phase })).await;

        response.assert_error(422, "validation_failed");
        assert!(response.body["fieldErrors"][expected_field].is_string());
    }
}

#[tokio::test]
async fn area_of_another_tenant_returns_404() {
    let fixture = CleaningFixture::create().await;
    let other_house = fixture.app.create_tenant().await.house;
    let photo = json!({ "phase": "after", "areaId": other_house.request["areas"][0]["id"] });

    let response = fixture.send_photo(&photo).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn report_of_another_cleaner_returns_404() {
    let mut fixture = CleaningFixture::create().await;
    let report_id = fixture.create_report(json!({})).await;
    fixture.tenant.cleaner = fixture.reassign_cleaning().await;

    let response = fixture
        .send_photo(&json!({ "phase": "evidence", "reportId": report_id }))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn upload_from_an_unassigned_cleaner_returns_404_and_stores_nothing() {
    let mut fixture = CleaningFixture::create().await;
    fixture.tenant.cleaner = fixture.tenant.owner.create_cleaner().await;

    let response = send_kitchen_file(&fixture, &build_jpeg(8, 8)).await;

    response.assert_error(404, "not_found");
    assert!(fixture.list_stored_keys().await.is_empty());
}

#[tokio::test]
async fn body_that_is_not_multipart_returns_400() {
    let fixture = CleaningFixture::create().await;

    let response = fixture
        .tenant
        .cleaner
        .api
        .post(&fixture.build_path("/photos"), &json!({}))
        .await;

    response.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn interrupted_upload_is_a_transient_failure_and_stores_nothing() {
    let fixture = CleaningFixture::create().await;
    let address = fixture.app.origin.trim_start_matches("http://");
    let partial_request = format!(
        "POST /api/v1{} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=boundary\r\nContent-Length: 9000\r\n\r\n\
         --boundary\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\npartial",
        fixture.build_path("/photos"),
        fixture.tenant.cleaner.api.token.as_ref().unwrap(),
    );
    let mut connection = TcpStream::connect(address).await.unwrap();

    connection
        .write_all(partial_request.as_bytes())
        .await
        .unwrap();
    connection.shutdown().await.unwrap();

    let mut response = String::new();
    connection.read_to_string(&mut response).await.unwrap();
    assert!(response.starts_with("HTTP/1.1 408"), "{response}");
    assert!(fixture.list_stored_keys().await.is_empty());
}
