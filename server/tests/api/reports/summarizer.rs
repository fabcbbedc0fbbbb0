//! The real summarizer client against a loopback server.

use std::{sync::Arc, time::Duration};

use serde_json::{Value, json};
use virada_server::{
    config::Config,
    integrations::report_summarizer::{ChatCompletionSummarizer, create_report_summarizer},
};
use wiremock::{
    Mock, MockServer, ResponseTemplate,
    matchers::{method, path},
};

use crate::support::{TestApp, spawn_app, spawn_app_with};

fn build_completion(content: Value, finish_reason: &str) -> ResponseTemplate {
    let choice = json!({ "message": { "content": content }, "finish_reason": finish_reason });
    ResponseTemplate::new(200).set_body_json(json!({ "choices": [choice] }))
}

/// The server expects exactly one request, so a retry fails the test.
async fn start_completion_server(response: ResponseTemplate) -> MockServer {
    let server = MockServer::start().await;
    Mock::given(method("POST"))
        .and(path("/v1/chat/completions"))
        .respond_with(response)
        .expect(1)
        .mount(&server)
        .await;
    server
}

async fn spawn_app_with_summarizer(url: &str) -> TestApp {
    let variables = [
        ("SUMMARIZER_URL", url),
        ("SUMMARIZER_MODEL", "test-model"),
        ("SUMMARIZER_API_KEY", "test-key"),
    ];
    spawn_app_with(&variables, |_| {}).await
}

async fn request_summary(app: &TestApp) -> Value {
    let cleaner = app.create_owner().await.create_cleaner().await;
    let request = json!({
        "type": "damage",
        "area": "Quarto",
        "severity": "unsafe",
        "guestCaused": "yes",
        "description": "Cabeceira rachada",
    });
    let response = cleaner.api.post("/report-summaries", &request).await;
    response.expect_success().get("summary").unwrap().clone()
}

async fn summarize_with_response(response: ResponseTemplate) -> Value {
    let server = start_completion_server(response).await;
    request_summary(&spawn_app_with_summarizer(&server.uri()).await).await
}

#[tokio::test]
async fn complete_answer_is_returned_trimmed() {
    let response = build_completion(json!("\nA cabeceira rachou. "), "stop");

    assert_eq!(
        summarize_with_response(response).await,
        "A cabeceira rachou."
    );
}

#[tokio::test]
async fn request_has_the_configured_model_and_key() {
    let server = start_completion_server(build_completion(json!("Resumo"), "stop")).await;

    request_summary(&spawn_app_with_summarizer(&server.uri()).await).await;

    let request = &server.received_requests().await.unwrap()[0];
    let body: Value = request.body_json().unwrap();
    assert_eq!(request.headers["authorization"], "Bearer test-key");
    assert_eq!(body["model"], "test-model");
    assert_eq!(body["temperature"], 0);
    assert_eq!(body["stream"], false);
    assert!(body["max_tokens"].is_u64());
}

#[tokio::test]
async fn prompt_has_the_answers_and_the_cleaners_language() {
    let server = start_completion_server(build_completion(json!("Resumo"), "stop")).await;

    request_summary(&spawn_app_with_summarizer(&server.uri()).await).await;

    let request = &server.received_requests().await.unwrap()[0];
    let prompt = request.body_json::<Value>().unwrap()["messages"].to_string();
    for expected in [
        "Brazilian Portuguese",
        "Quarto",
        "unsafe",
        "Cabeceira rachada",
    ] {
        assert!(prompt.contains(expected), "{expected} is missing: {prompt}");
    }
}

#[tokio::test]
async fn url_may_end_in_the_api_version() {
    let server = start_completion_server(build_completion(json!("Resumo"), "stop")).await;
    let app = spawn_app_with_summarizer(&format!("{}/v1/", server.uri())).await;

    assert_eq!(request_summary(&app).await, "Resumo");
}

#[tokio::test]
async fn truncated_answer_returns_null() {
    let response = build_completion(json!("A cabeceira"), "length");

    assert_eq!(summarize_with_response(response).await, Value::Null);
}

#[tokio::test]
async fn empty_answer_returns_null() {
    for content in [json!(" \n"), Value::Null] {
        let response = build_completion(content, "stop");

        assert_eq!(summarize_with_response(response).await, Value::Null);
    }
}

#[tokio::test]
async fn answer_that_a_report_cannot_store_returns_null() {
    for content in [json!("a".repeat(4001)), json!("a\0b")] {
        let response = build_completion(content, "stop");

        assert_eq!(summarize_with_response(response).await, Value::Null);
    }
}

#[tokio::test]
async fn malformed_body_returns_null() {
    for body in ["<html>Sign in</html>", r#"{"choices":[]}"#] {
        let response = ResponseTemplate::new(200).set_body_string(body);

        assert_eq!(summarize_with_response(response).await, Value::Null);
    }
}

#[tokio::test]
async fn error_status_returns_null() {
    let response = ResponseTemplate::new(500);

    assert_eq!(summarize_with_response(response).await, Value::Null);
}

#[tokio::test]
async fn timeout_returns_null() {
    let response = build_completion(json!("Resumo"), "stop").set_delay(Duration::from_secs(10));
    let server = start_completion_server(response).await;
    let url = server.uri().parse().unwrap();
    let timeout = Duration::from_secs(1);
    let summarizer = ChatCompletionSummarizer::new(&url, "test-model".to_owned(), None, timeout);
    let app = spawn_app_with(&[], |integrations| {
        integrations.report_summarizer = Some(Arc::new(summarizer.unwrap()));
    })
    .await;

    assert_eq!(request_summary(&app).await, Value::Null);
}

#[tokio::test]
async fn unconfigured_summarizer_returns_null() {
    let app = spawn_app().await;

    assert_eq!(request_summary(&app).await, Value::Null);
}

#[tokio::test]
async fn url_without_a_model_is_a_configuration_error() {
    let app = spawn_app().await;
    let config = Config {
        summarizer_url: Some(app.origin.parse().unwrap()),
        ..Config::clone(&app.state.config)
    };

    let error = create_report_summarizer(&config).err().unwrap();

    assert!(error.to_string().contains("SUMMARIZER_MODEL"));
}
