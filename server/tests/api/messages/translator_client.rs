//! The real MTranServer client, against a loopback server.

use std::time::Duration;

use serde_json::{Value, json};
use wiremock::{
    Mock, MockServer, ResponseTemplate,
    matchers::{bearer_token, body_json, method, path},
};

use super::{create_participants, send_message};
use crate::support::spawn_app_with;

const TEXT: &str = "Please check the drain";

fn build_success_response() -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({ "result": "Por favor, confira o ralo" }))
}

/// Sends `TEXT` from an owner, on a server configured with `variables`.
async fn send_text(variables: &[(&str, &str)]) -> Value {
    let app = spawn_app_with(variables, |_| {}).await;
    let (owner, cleaner) = create_participants(&app).await;
    send_message(&owner.api, &cleaner, TEXT).await
}

async fn assert_original_is_delivered(response: ResponseTemplate) {
    let server = MockServer::start().await;
    Mock::given(path("/translate"))
        .respond_with(response)
        .expect(1)
        .mount(&server)
        .await;

    let message = send_text(&[("TRANSLATOR_URL", &server.uri())]).await;

    assert_eq!(message["text"], TEXT);
    assert_eq!(message["translatedText"], Value::Null);
    assert_eq!(message["translationStatus"], "failed");
}

#[tokio::test]
async fn client_sends_the_documented_request_and_uses_the_result() {
    let server = MockServer::start().await;
    let expected_body =
        json!({ "from": "en", "to": "pt", "text": TEXT, "html": false, "model": "fast" });
    Mock::given(method("POST"))
        .and(path("/translate"))
        .and(bearer_token("test-key"))
        .and(body_json(expected_body))
        .respond_with(build_success_response())
        .mount(&server)
        .await;

    let message = send_text(&[
        ("TRANSLATOR_URL", &server.uri()),
        ("TRANSLATOR_API_KEY", "test-key"),
    ])
    .await;

    assert_eq!(message["translatedText"], "Por favor, confira o ralo");
}

#[tokio::test]
async fn path_of_translator_url_is_kept() {
    let server = MockServer::start().await;
    Mock::given(path("/mtran/translate"))
        .respond_with(build_success_response())
        .mount(&server)
        .await;

    for base_path in ["/mtran", "/mtran/"] {
        let url = format!("{}{base_path}", server.uri());

        let message = send_text(&[("TRANSLATOR_URL", &url)]).await;

        assert_eq!(message["translationStatus"], "translated", "{base_path}");
    }
}

#[tokio::test]
async fn rejection_delivers_the_original() {
    for status in [400, 401, 413, 500] {
        let body = json!({ "result": "request failed" });
        assert_original_is_delivered(ResponseTemplate::new(status).set_body_json(body)).await;
    }
}

#[tokio::test]
async fn timeout_delivers_the_original() {
    assert_original_is_delivered(build_success_response().set_delay(Duration::from_secs(10))).await;
}

#[tokio::test]
async fn malformed_response_delivers_the_original() {
    for body in [
        "<html>",
        "{}",
        r#"{"result":" "}"#,
        r#"{"result":"a\u0000b"}"#,
    ] {
        assert_original_is_delivered(ResponseTemplate::new(200).set_body_string(body)).await;
    }
}
