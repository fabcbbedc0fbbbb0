use std::time::Duration;

use reqwest::{Method, Response};
use serde_json::Value;
use tokio::time::timeout;

use crate::support::ApiClient;

const READ_TIMEOUT: Duration = Duration::from_secs(10);

/// A client of `GET /events`.
pub struct EventStream {
    response: Response,
    buffer: String,
}

impl EventStream {
    /// Connects and consumes the initial `all` event.
    pub async fn connect(api: &ApiClient) -> Self {
        let response = api
            .build_request(Method::GET, "/events")
            .send()
            .await
            .unwrap();
        assert_eq!(response.headers()["content-type"], "text/event-stream");
        let mut stream = Self {
            response,
            buffer: String::new(),
        };
        assert_eq!(stream.read_resource().await.as_deref(), Some("all"));
        stream
    }

    /// Returns the resources that preceded `expected_resource`.
    pub async fn wait_for_resource(&mut self, expected_resource: &str) -> Vec<String> {
        let mut earlier_resources = Vec::new();
        loop {
            let resource = self.read_resource().await.expect("stream is open");
            if resource == expected_resource {
                return earlier_resources;
            }
            earlier_resources.push(resource);
        }
    }

    pub async fn wait_until_closed(&mut self) {
        while self.read_resource().await.is_some() {}
    }

    /// Returns `None` at the end of the stream.
    async fn read_resource(&mut self) -> Option<String> {
        loop {
            if let Some((event, remainder)) = self.buffer.split_once("\n\n") {
                let data: Value = serde_json::from_str(event.trim_start_matches("data:")).unwrap();
                self.buffer = remainder.to_owned();
                return Some(data["resource"].as_str().unwrap().to_owned());
            }
            let chunk = timeout(READ_TIMEOUT, self.response.chunk())
                .await
                .expect("stream sends an event or ends within READ_TIMEOUT")
                .unwrap()?;
            self.buffer.push_str(str::from_utf8(&chunk).unwrap());
        }
    }
}
