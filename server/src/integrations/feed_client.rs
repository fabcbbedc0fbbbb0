//! Downloads calendar feeds. A feed URL is a secret, so a failure is reported as a code only.

mod address_policy;

use std::{error::Error, time::Duration};

use jiff::{SignedDuration, Timestamp, fmt::rfc2822::DateTimeParser};
use reqwest::{Client, Response, StatusCode, header::RETRY_AFTER, redirect};
use url::Url;

use crate::domain::calendar::{SyncError, SyncFailure};

pub use address_policy::AddressPolicy;

/// Covers the redirects and the body.
pub const FETCH_TIMEOUT: Duration = Duration::from_secs(15);
const MAX_REDIRECTS: usize = 5;
/// After decompression.
const MAX_FEED_BYTES: usize = 5 * 1024 * 1024;
/// One wrong `Retry-After` header must not stop a connection permanently.
const MAX_RETRY_DELAY: SignedDuration = SignedDuration::from_hours(24);
const USER_AGENT: &str = concat!("Virada/", env!("CARGO_PKG_VERSION"), " (calendar sync)");

pub struct FeedClient {
    http_client: Client,
    address_policy: AddressPolicy,
}

impl FeedClient {
    pub fn new(address_policy: AddressPolicy) -> anyhow::Result<Self> {
        Self::with_timeout(address_policy, FETCH_TIMEOUT)
    }

    pub fn with_timeout(address_policy: AddressPolicy, timeout: Duration) -> anyhow::Result<Self> {
        let http_client = Client::builder()
            .user_agent(USER_AGENT)
            .timeout(timeout)
            .referer(false)
            // A proxy would resolve host names itself, without the address policy.
            .no_proxy()
            .dns_resolver(address_policy)
            .redirect(build_redirect_policy(address_policy))
            .build()?;
        Ok(Self {
            http_client,
            address_policy,
        })
    }

    /// Returns the body of a 200 response.
    pub async fn fetch_body(&self, url: &Url, now: Timestamp) -> Result<Vec<u8>, SyncFailure> {
        if !self.address_policy.allows_url(url) {
            return Err(SyncError::AddressRefused.into());
        }
        let response = self
            .http_client
            .get(url.clone())
            .send()
            .await
            .map_err(classify_error)?;
        if response.status() != StatusCode::OK {
            return Err(SyncFailure {
                error: classify_status(response.status()),
                retry_at: parse_retry_after(&response, now),
            });
        }
        Ok(read_body(response).await?)
    }
}

fn build_redirect_policy(address_policy: AddressPolicy) -> redirect::Policy {
    redirect::Policy::custom(move |attempt| {
        if attempt.previous().len() > MAX_REDIRECTS {
            attempt.error(SyncError::TooManyRedirects)
        } else if !address_policy.allows_url(attempt.url()) {
            attempt.error(SyncError::AddressRefused)
        } else {
            attempt.follow()
        }
    })
}

async fn read_body(mut response: Response) -> Result<Vec<u8>, SyncError> {
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await.map_err(classify_error)? {
        if body.len() + chunk.len() > MAX_FEED_BYTES {
            return Err(SyncError::FeedTooLarge);
        }
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}

fn classify_error(error: reqwest::Error) -> SyncError {
    if error.is_timeout() {
        return SyncError::Timeout;
    }
    // reqwest wraps the errors of the resolver and the redirect policy.
    std::iter::successors(error.source(), |&cause| cause.source())
        .find_map(|cause| cause.downcast_ref().copied())
        .unwrap_or(SyncError::Unreachable)
}

fn classify_status(status: StatusCode) -> SyncError {
    match status.as_u16() {
        401 | 403 | 404 | 410 => SyncError::FeedNotFound,
        429 => SyncError::RateLimited,
        _ => SyncError::HttpError,
    }
}

/// The header holds a number of seconds or an HTTP date.
fn parse_retry_after(response: &Response, now: Timestamp) -> Option<Timestamp> {
    let value = response.headers().get(RETRY_AFTER)?.to_str().ok()?;
    let delay = match value.parse() {
        Ok(seconds) => SignedDuration::from_secs(seconds),
        Err(_) => DateTimeParser::new().parse_timestamp(value).ok()? - now,
    };
    Some(now + delay.clamp(SignedDuration::ZERO, MAX_RETRY_DELAY))
}
