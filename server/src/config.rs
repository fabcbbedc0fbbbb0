use std::net::SocketAddr;

use anyhow::Context;
use serde::Deserialize;
use url::Url;

/// Each field is read from the environment variable of the same name; `.env.example` describes them.
#[derive(Clone, Deserialize)]
pub struct Config {
    pub database_url: String,
    #[serde(default = "get_default_bind_address")]
    pub bind_address: SocketAddr,
    pub public_url: Url,
    pub photo_store_url: Url,
    pub smtp_url: Option<String>,
    pub mail_from: Option<String>,
    pub push_relay_url: Option<Url>,
    pub translator_url: Option<Url>,
    pub translator_api_key: Option<String>,
    pub summarizer_url: Option<Url>,
    pub summarizer_api_key: Option<String>,
    pub summarizer_model: Option<String>,
    /// The iOS bundle identifier and the Android package name.
    #[serde(default = "get_default_application_id")]
    pub application_id: String,
    pub apple_team_id: Option<String>,
    #[serde(default)]
    pub android_certificate_fingerprints: Vec<String>,
    pub app_store_url: Option<Url>,
    pub play_store_url: Option<Url>,
}

impl Config {
    /// A variable with an empty value counts as unset.
    pub fn from_variables(
        variables: impl IntoIterator<Item = (String, String)>,
    ) -> anyhow::Result<Self> {
        envy::from_iter(variables.into_iter().filter(|(_, value)| !value.is_empty()))
            .context("invalid configuration")
    }
}

fn get_default_bind_address() -> SocketAddr {
    SocketAddr::from(([127, 0, 0, 1], 3000))
}

fn get_default_application_id() -> String {
    "app.virada".to_owned()
}
