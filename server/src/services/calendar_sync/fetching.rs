use jiff::tz::TimeZone;
use uuid::Uuid;

use super::pms::fetch_pms_feed;
use crate::{
    domain::{
        calendar::{Feed, SyncError, SyncFailure, detect_provider_name, parse_feed},
        enums::ConnectionKind,
    },
    error::AppResult,
    models::calendar_sync::connections::FetchTarget,
    state::AppState,
};

pub struct FetchResponse {
    pub connection_id: Uuid,
    pub fetch_number: i64,
    pub result: Result<FetchedFeed, SyncFailure>,
}

pub struct FetchedFeed {
    pub feed: Feed,
    /// `None` keeps the connection's name.
    pub provider_name: Option<String>,
}

pub async fn fetch_connection(state: &AppState, target: FetchTarget) -> AppResult<FetchResponse> {
    let house_zone = TimeZone::get(&target.timezone)?;
    let result = match target.kind {
        ConnectionKind::Ical => fetch_ical_feed(state, &target.source, &house_zone).await,
        ConnectionKind::Pms => fetch_pms_feed(state, &target.source, &house_zone)
            .await
            .map(|feed| FetchedFeed {
                feed,
                provider_name: None,
            }),
    };
    let connection_id = target.connection_id;
    if let Err(failure) = &result {
        tracing::warn!(%connection_id, error = ?failure.error, "calendar fetch failed");
    }
    Ok(FetchResponse {
        connection_id,
        fetch_number: target.fetch_number,
        result,
    })
}

async fn fetch_ical_feed(
    state: &AppState,
    feed_url: &str,
    house_zone: &TimeZone,
) -> Result<FetchedFeed, SyncFailure> {
    let url = feed_url.parse().map_err(|_| SyncError::Unreachable)?;
    let body = state
        .integrations
        .feed_client
        .fetch_body(&url, state.now())
        .await?;
    let feed = parse_feed(&body, house_zone)?;
    let provider_name = Some(detect_provider_name(&url, &feed.product_id));
    Ok(FetchedFeed {
        feed,
        provider_name,
    })
}
