mod prompt;

use std::{sync::Arc, time::Duration};

use anyhow::{Context, ensure};
use async_trait::async_trait;
use reqwest::{Client, redirect::Policy};
use serde::Deserialize;
use serde_json::json;
use url::Url;

use crate::{config::Config, domain::reports::ReportAnswers};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(12);
const MAX_COMPLETION_TOKENS: u32 = 300;

#[async_trait]
pub trait ReportSummarizer: Send + Sync {
    /// Returns what the owner needs to know, in `answers.language`.
    async fn summarize_report(&self, answers: &ReportAnswers) -> anyhow::Result<String>;
}

pub fn create_report_summarizer(
    config: &Config,
) -> anyhow::Result<Option<Arc<dyn ReportSummarizer>>> {
    let Some(base_url) = &config.summarizer_url else {
        return Ok(None);
    };
    let model = config
        .summarizer_model
        .clone()
        .context("SUMMARIZER_MODEL is required when SUMMARIZER_URL is set")?;
    let api_key = config.summarizer_api_key.clone();
    let summarizer = ChatCompletionSummarizer::new(base_url, model, api_key, REQUEST_TIMEOUT)?;
    Ok(Some(Arc::new(summarizer)))
}

/// A client of any OpenAI-compatible server. It does not retry, since the cleaner is waiting.
pub struct ChatCompletionSummarizer {
    http_client: Client,
    endpoint: Url,
    model: String,
    api_key: Option<String>,
}

#[derive(Deserialize)]
struct Completion {
    choices: Vec<Choice>,
}

#[derive(Deserialize)]
struct Choice {
    message: ChoiceMessage,
    finish_reason: String,
}

#[derive(Deserialize)]
struct ChoiceMessage {
    content: String,
}

impl ChatCompletionSummarizer {
    /// `base_url` may end in `/v1`, which is how many servers state their address.
    pub fn new(
        base_url: &Url,
        model: String,
        api_key: Option<String>,
        timeout: Duration,
    ) -> anyhow::Result<Self> {
        let base_path = base_url
            .path()
            .trim_end_matches('/')
            .trim_end_matches("/v1");
        let mut endpoint = base_url.clone();
        endpoint.set_path(&format!("{base_path}/v1/chat/completions"));
        let http_client = Client::builder()
            .no_proxy()
            .redirect(Policy::none())
            .timeout(timeout)
            .build()?;
        Ok(Self {
            http_client,
            endpoint,
            model,
            api_key,
        })
    }

    async fn request_completion(&self, answers: &ReportAnswers) -> reqwest::Result<Completion> {
        let mut request = self.http_client.post(self.endpoint.clone()).json(&json!({
            "model": self.model,
            "messages": [
                { "role": "system", "content": prompt::build_system_prompt(answers.language) },
                { "role": "user", "content": prompt::build_user_prompt(answers) },
            ],
            "temperature": 0,
            "max_tokens": MAX_COMPLETION_TOKENS,
            "stream": false,
        }));
        if let Some(api_key) = &self.api_key {
            request = request.bearer_auth(api_key);
        }
        request.send().await?.error_for_status()?.json().await
    }
}

#[async_trait]
impl ReportSummarizer for ChatCompletionSummarizer {
    async fn summarize_report(&self, answers: &ReportAnswers) -> anyhow::Result<String> {
        let completion = self
            .request_completion(answers)
            .await
            .map_err(reqwest::Error::without_url)?;
        let choice = completion.choices.first().context("choices is empty")?;
        let finish_reason = &choice.finish_reason;
        ensure!(
            finish_reason == "stop",
            "finish_reason is {finish_reason:?}, expected \"stop\""
        );
        let summary = choice.message.content.trim();
        ensure!(!summary.is_empty(), "message content is empty");
        Ok(summary.to_owned())
    }
}
