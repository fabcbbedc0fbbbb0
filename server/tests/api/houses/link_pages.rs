use reqwest::{Client, Response};
use serde_json::{Value, json};

use crate::support::{TestApp, spawn_app, spawn_app_with};

const APPLE_PATH: &str = "/.well-known/apple-app-site-association";
const ANDROID_PATH: &str = "/.well-known/assetlinks.json";

async fn get_page(app: &TestApp, path: &str) -> Response {
    let client = Client::builder().no_proxy().tls_certs_only([]).build();
    let url = format!("{}{path}", app.origin);
    client.unwrap().get(url).send().await.unwrap()
}

#[tokio::test]
async fn join_page_has_every_text_in_both_languages() {
    let app = spawn_app().await;

    let html = get_page(&app, "/join").await.text().await.unwrap();

    assert!(html.contains("Open the app") && html.contains("Abrir o app"));
    assert!(!html.contains("join."), "a locale key is missing: {html}");
}

#[tokio::test]
async fn join_page_links_only_to_configured_stores() {
    let store_url = "https://apps.example/virada";
    let app = spawn_app_with(&[("APP_STORE_URL", store_url)], |_| {}).await;

    let html = get_page(&app, "/join").await.text().await.unwrap();

    assert!(html.contains(store_url));
    assert!(!html.contains("Google Play"));
}

#[tokio::test]
async fn join_page_forbids_external_resources() {
    let app = spawn_app().await;

    let response = get_page(&app, "/join").await;

    let policy = &response.headers()["content-security-policy"];
    assert!(policy.to_str().unwrap().starts_with("default-src 'none'"));
}

#[tokio::test]
async fn apple_association_names_the_app_and_the_join_path() {
    let app = spawn_app_with(&[("APPLE_TEAM_ID", "TEAM123456")], |_| {}).await;

    let association: Value = get_page(&app, APPLE_PATH).await.json().await.unwrap();

    let details = &association["applinks"]["details"][0];
    assert_eq!(details["appIDs"], json!(["TEAM123456.app.virada"]));
    assert_eq!(details["components"], json!([{ "/": "/join" }]));
}

#[tokio::test]
async fn android_asset_links_name_the_package_and_its_certificates() {
    let variables = [("ANDROID_CERTIFICATE_FINGERPRINTS", "AA:01,BB:02")];
    let app = spawn_app_with(&variables, |_| {}).await;

    let statements: Value = get_page(&app, ANDROID_PATH).await.json().await.unwrap();

    let expected = json!({
        "namespace": "android_app",
        "package_name": "app.virada",
        "sha256_cert_fingerprints": ["AA:01", "BB:02"],
    });
    assert_eq!(statements[0]["target"], expected);
}

#[tokio::test]
async fn unconfigured_association_files_return_404() {
    let app = spawn_app().await;

    for path in [APPLE_PATH, ANDROID_PATH] {
        assert_eq!(get_page(&app, path).await.status(), 404);
    }
}
