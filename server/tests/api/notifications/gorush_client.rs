use std::time::Duration;

use serde_json::{Value, json};
use uuid::Uuid;
use virada_server::{
    domain::{
        enums::NotificationEvent,
        notifications::{NotificationPayload, PushDevice, PushPlatform},
    },
    integrations::push_gateway::{GorushGateway, PushGateway, PushMessage, PushReceipt},
};
use wiremock::{
    Mock, MockServer, ResponseTemplate,
    matchers::{method, path},
};

use super::delivery_app::spawn_delivery_app_with;

const TIMEOUT: Duration = Duration::from_secs(10);

async fn start_relay(response: ResponseTemplate) -> MockServer {
    let relay = MockServer::start().await;
    let mock = Mock::given(method("POST")).and(path("/api/push"));
    mock.respond_with(response).mount(&relay).await;
    relay
}

fn build_response(notification_count: usize, logs: Value) -> ResponseTemplate {
    let body = json!({ "success": "ok", "counts": notification_count, "logs": logs });
    ResponseTemplate::new(200).set_body_json(body)
}

/// Sends one message to an iPhone and an Android phone.
async fn send_message(relay: &MockServer, timeout: Duration) -> anyhow::Result<PushReceipt> {
    let build_device = |token: &str, platform| PushDevice {
        token: token.into(),
        platform,
    };
    let message = PushMessage {
        recipient_id: Uuid::nil(),
        event: NotificationEvent::Booked,
        payload: NotificationPayload::default(),
        title: "Title".into(),
        body: "Body".into(),
        devices: vec![
            build_device("ios-token", PushPlatform::Ios),
            build_device("android-token", PushPlatform::Android),
        ],
    };
    let gateway = GorushGateway::new(&relay.uri().parse().unwrap(), "app.virada", timeout).unwrap();
    gateway.send(&message).await
}

async fn read_request_body(relay: &MockServer) -> Value {
    relay.received_requests().await.unwrap()[0]
        .body_json()
        .unwrap()
}

#[tokio::test]
async fn request_has_one_notification_per_device_in_its_platform_format() {
    let relay = start_relay(build_response(2, json!([]))).await;

    send_message(&relay, TIMEOUT).await.unwrap();

    let data = json!({ "body": { "recipientId": Uuid::nil(), "event": "booked", "payload": {} } });
    let expected_body = json!({ "notifications": [
        {
            "notif_id": "0", "platform": 1, "tokens": ["ios-token"], "priority": "high",
            "title": "Title", "message": "Body", "data": data,
            "topic": "app.virada", "push_type": "alert", "sound": "default",
        },
        {
            "notif_id": "1", "platform": 2, "tokens": ["android-token"], "priority": "high",
            "title": "Title", "message": "Body", "data": data,
        },
    ] });
    assert_eq!(read_request_body(&relay).await, expected_body);
}

#[tokio::test]
async fn response_without_logs_accepts_every_device() {
    let relay = start_relay(build_response(2, json!([]))).await;

    let receipt = send_message(&relay, TIMEOUT).await.unwrap();

    assert_eq!(receipt.accepted_count, 2);
}

#[tokio::test]
async fn logged_failure_in_a_200_response_is_a_rejection() {
    let logs = json!([{ "notif_id": "0", "error": "TooManyRequests" }]);
    let relay = start_relay(build_response(2, logs)).await;

    let receipt = send_message(&relay, TIMEOUT).await.unwrap();

    assert_eq!(
        receipt,
        PushReceipt {
            accepted_count: 1,
            unregistered_tokens: vec![]
        }
    );
}

#[tokio::test]
async fn unregistered_device_is_identified_despite_its_masked_token() {
    for error in [
        "Unregistered",
        "NotRegistered",
        "Requested entity was not found.",
    ] {
        let logs = json!([{ "notif_id": "1", "token": "*************", "error": error }]);
        let relay = start_relay(build_response(2, logs)).await;

        let receipt = send_message(&relay, TIMEOUT).await.unwrap();

        assert_eq!(receipt.unregistered_tokens, ["android-token"], "{error}");
    }
}

#[tokio::test]
async fn unregistered_device_is_identified_by_token_without_a_notif_id() {
    let logs = json!([{ "token": "ios-token", "error": "Unregistered" }]);
    let relay = start_relay(build_response(2, logs)).await;

    let receipt = send_message(&relay, TIMEOUT).await.unwrap();

    assert_eq!(receipt.unregistered_tokens, ["ios-token"]);
}

#[tokio::test]
async fn notifications_that_the_relay_skipped_are_an_error() {
    let relay = start_relay(build_response(0, json!([]))).await;

    let error = send_message(&relay, TIMEOUT).await.unwrap_err();

    assert_eq!(
        error.to_string(),
        "push relay processed 0 of 2 notifications"
    );
}

#[tokio::test]
async fn error_status_is_an_error() {
    let relay = start_relay(ResponseTemplate::new(400)).await;

    let error = send_message(&relay, TIMEOUT).await.unwrap_err();

    assert!(error.downcast::<reqwest::Error>().unwrap().is_status());
}

#[tokio::test]
async fn malformed_response_is_an_error() {
    for body in ["<html>Welcome to nginx</html>", "{}", ""] {
        let relay = start_relay(ResponseTemplate::new(200).set_body_string(body)).await;

        let error = send_message(&relay, TIMEOUT).await.unwrap_err();

        assert!(
            error.downcast::<reqwest::Error>().unwrap().is_decode(),
            "{body}"
        );
    }
}

#[tokio::test]
async fn stalled_relay_times_out() {
    let relay = start_relay(build_response(2, json!([])).set_delay(TIMEOUT)).await;

    let error = send_message(&relay, Duration::from_millis(50))
        .await
        .unwrap_err();

    assert!(error.downcast::<reqwest::Error>().unwrap().is_timeout());
}

#[tokio::test]
async fn push_relay_url_selects_the_gorush_client() {
    let relay = start_relay(build_response(1, json!([]))).await;
    let app = spawn_delivery_app_with(&[("PUSH_RELAY_URL", &relay.uri())]).await;
    app.notify_owner().await;

    app.run_delivery_jobs().await;

    let body = read_request_body(&relay).await;
    assert_eq!(body["notifications"][0]["tokens"], json!(["owner-token"]));
}
