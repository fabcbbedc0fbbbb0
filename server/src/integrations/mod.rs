//! A trait and the real client for each external system.

pub mod clock;
pub mod feed_client;
pub mod mailer;
pub mod photo_store;
pub mod pms_adapter;
pub mod push_gateway;
pub mod report_summarizer;
pub mod translator;

use std::{num::NonZeroU32, sync::Arc};

use tower_http::cors::CorsLayer;

use crate::config::Config;

/// Everything that an entry point chooses. `None` means that the system is not configured.
pub struct Integrations {
    pub clock: Arc<dyn clock::Clock>,
    pub feed_client: feed_client::FeedClient,
    pub pms_adapter: Option<Arc<dyn pms_adapter::PmsAdapter>>,
    pub push_gateway: Option<Arc<dyn push_gateway::PushGateway>>,
    pub mailer: Option<Arc<dyn mailer::Mailer>>,
    pub translator: Option<Arc<dyn translator::Translator>>,
    pub report_summarizer: Option<Arc<dyn report_summarizer::ReportSummarizer>>,
    pub cors: Option<CorsLayer>,
    /// Requests per minute that one address may send to the routes that need no token.
    pub address_rate_limit: Option<NonZeroU32>,
}

impl Integrations {
    /// The production clients of the systems that `config` names.
    pub fn from_config(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            clock: Arc::new(clock::SystemClock),
            feed_client: feed_client::FeedClient::new(feed_client::AddressPolicy::PublicOnly)?,
            pms_adapter: None,
            push_gateway: push_gateway::create_push_gateway(config)?,
            mailer: mailer::create_mailer(config)?,
            translator: translator::create_translator(config)?,
            report_summarizer: report_summarizer::create_report_summarizer(config)?,
            cors: None,
            address_rate_limit: NonZeroU32::new(60),
        })
    }
}
