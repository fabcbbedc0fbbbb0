use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;

#[derive(Clone)]
pub struct ApiClient {
    http_client: Client,
    base_url: String,
    pub token: Option<String>,
}

#[derive(Debug)]
#[must_use = "assert on the response"]
pub struct ApiResponse {
    pub status: u16,
    /// `Null` when the body is not JSON.
    pub body: Value,
}

impl ApiClient {
    pub fn new(origin: &str) -> Self {
        // Loading the system's root certificates would dominate a short test.
        let http_client = Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            http_client,
            base_url: format!("{origin}/api/v1"),
            token: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::from_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> ApiResponse {
        ApiResponse::from_request(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> ApiResponse {
        ApiResponse::from_request(self.build_request(Method::PUT, path).json(body)).await
    }

    pub async fn patch(&self, path: &str, body: &Value) -> ApiResponse {
        ApiResponse::from_request(self.build_request(Method::PATCH, path).json(body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::from_request(self.build_request(Method::DELETE, path)).await
    }

    /// The `items` of the list at `path`.
    pub async fn list_items(&self, path: &str) -> Vec<Value> {
        let page = self.get(path).await.expect_success();
        page["items"]
            .as_array()
            .expect("response has items")
            .clone()
    }
}

impl ApiResponse {
    pub async fn from_request(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            body: response.json().await.unwrap_or_default(),
        }
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "expected a 2xx status: {self:?}"
        );
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (expected_status, Some(expected_code)),
            "{self:?}"
        );
    }
}
