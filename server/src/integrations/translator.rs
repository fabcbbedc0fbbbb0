use std::{sync::Arc, time::Duration};

use anyhow::{Context, anyhow, ensure};
use async_trait::async_trait;
use reqwest::Client;
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use crate::{config::Config, domain::language::Language};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(5);

#[async_trait]
pub trait Translator: Send + Sync {
    async fn translate_text(
        &self,
        text: &str,
        source_language: Language,
        target_language: Language,
    ) -> anyhow::Result<String>;
}

pub fn create_translator(config: &Config) -> anyhow::Result<Option<Arc<dyn Translator>>> {
    let Some(mut endpoint) = config.translator_url.clone() else {
        return Ok(None);
    };
    endpoint
        .path_segments_mut()
        .map_err(|()| anyhow!("TRANSLATOR_URL must start with http:// or https://"))?
        .pop_if_empty()
        .push("translate");
    let http_client = Client::builder()
        .timeout(REQUEST_TIMEOUT)
        .no_proxy()
        .build()
        .context("cannot build the translator's HTTP client")?;
    Ok(Some(Arc::new(MTranServerClient {
        http_client,
        endpoint,
        api_key: config.translator_api_key.clone(),
    })))
}

struct MTranServerClient {
    http_client: Client,
    endpoint: Url,
    api_key: Option<String>,
}

#[derive(Deserialize)]
struct TranslateResponse {
    result: String,
}

impl MTranServerClient {
    async fn send_request(&self, body: &Value) -> reqwest::Result<TranslateResponse> {
        let mut request = self.http_client.post(self.endpoint.clone()).json(body);
        if let Some(api_key) = &self.api_key {
            request = request.bearer_auth(api_key);
        }
        request.send().await?.error_for_status()?.json().await
    }
}

#[async_trait]
impl Translator for MTranServerClient {
    async fn translate_text(
        &self,
        text: &str,
        source_language: Language,
        target_language: Language,
    ) -> anyhow::Result<String> {
        let body = json!({
            "from": get_language_code(source_language),
            "to": get_language_code(target_language),
            "text": text,
            "html": false,
            // Mozilla's models. The other tiers download theirs from Hugging Face.
            "model": "fast",
        });
        let response = self
            .send_request(&body)
            .await
            .map_err(reqwest::Error::without_url)?;
        let translated_text = response.result.trim();
        ensure!(!translated_text.is_empty(), "result is empty");
        // PostgreSQL would refuse the text, and with it the message or batch that it belongs to.
        ensure!(
            !translated_text.contains('\0'),
            "result contains a NUL character"
        );
        Ok(translated_text.to_owned())
    }
}

fn get_language_code(language: Language) -> &'static str {
    match language {
        Language::English => "en",
        Language::Portuguese => "pt",
    }
}
