//! The limit per client address on the routes that need no token. Each process counts on its own.

use std::{
    net::{IpAddr, Ipv6Addr, SocketAddr},
    num::NonZeroU32,
    sync::{Arc, Weak},
    time::Duration,
};

use axum::{
    extract::{ConnectInfo, Request, State},
    http::HeaderMap,
    middleware::{Next, from_fn_with_state},
    response::Response,
};
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use super::ApiRouter;
use crate::error::{AppError, AppResult, ErrorCode};

const EVICTION_INTERVAL: Duration = Duration::from_secs(60);
/// One subscriber controls a whole /64.
const IPV6_SUBNET_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

struct AddressLimit {
    limiter: DefaultKeyedRateLimiter<IpAddr>,
    requests_per_minute: NonZeroU32,
}

pub fn limit_requests_per_address(
    router: ApiRouter,
    requests_per_minute: Option<NonZeroU32>,
) -> ApiRouter {
    let Some(requests_per_minute) = requests_per_minute else {
        return router;
    };
    let limit = Arc::new(AddressLimit {
        limiter: RateLimiter::keyed(Quota::per_minute(requests_per_minute)),
        requests_per_minute,
    });
    tokio::spawn(evict_idle_addresses(Arc::downgrade(&limit)));
    router.route_layer(from_fn_with_state(limit, enforce_limit))
}

async fn enforce_limit(
    State(limit): State<Arc<AddressLimit>>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> AppResult<Response> {
    let key = match get_client_address(peer.ip(), request.headers()) {
        IpAddr::V6(address) => IpAddr::V6(address & IPV6_SUBNET_MASK),
        address => address,
    };
    if limit.limiter.check_key(&key).is_err() {
        let message = format!(
            "address exceeds requests_per_minute ({})",
            limit.requests_per_minute
        );
        return Err(AppError::new(ErrorCode::TooManyAttempts, message));
    }
    Ok(next.run(request).await)
}

/// Runs until the router is dropped.
async fn evict_idle_addresses(limit: Weak<AddressLimit>) {
    loop {
        tokio::time::sleep(EVICTION_INTERVAL).await;
        let Some(limit) = limit.upgrade() else { return };
        limit.limiter.retain_recent();
        limit.limiter.shrink_to_fit();
    }
}

/// A loopback or private peer is the HTTPS proxy. Any other peer could forge `X-Forwarded-For`.
fn get_client_address(peer_address: IpAddr, headers: &HeaderMap) -> IpAddr {
    let peer_address = peer_address.to_canonical();
    let is_proxy = match peer_address {
        IpAddr::V4(address) => address.is_loopback() || address.is_private(),
        IpAddr::V6(address) => address.is_loopback() || address.is_unique_local(),
    };
    match parse_forwarded_address(headers) {
        Some(forwarded_address) if is_proxy => forwarded_address.to_canonical(),
        _ => peer_address,
    }
}

/// The proxy appends the last entry. The client controls the earlier ones.
fn parse_forwarded_address(headers: &HeaderMap) -> Option<IpAddr> {
    let header = headers.get_all("x-forwarded-for").iter().next_back()?;
    let entries = String::from_utf8_lossy(header.as_bytes());
    entries.rsplit(',').next()?.trim().parse().ok()
}

// The API tests connect over loopback, so they cannot vary the peer's address.
#[cfg(test)]
mod tests {
    use super::*;

    const FORWARDED_ADDRESS: &str = "198.51.100.7";

    fn resolve_peer(peer_address: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", FORWARDED_ADDRESS.parse().unwrap());
        get_client_address(peer_address.parse().unwrap(), &headers).to_string()
    }

    #[test]
    fn header_from_a_public_peer_is_ignored() {
        for peer_address in ["203.0.113.9", "2001:db8::9"] {
            assert_eq!(resolve_peer(peer_address), peer_address);
        }
    }

    #[test]
    fn header_from_a_private_peer_is_used() {
        for peer_address in ["10.0.0.2", "::ffff:10.0.0.2", "fd00::2", "::1"] {
            assert_eq!(resolve_peer(peer_address), FORWARDED_ADDRESS);
        }
    }
}
