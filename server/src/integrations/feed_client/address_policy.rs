//! Keeps a feed URL, which any owner can choose, from reaching the server's own network.

use std::net::{IpAddr, Ipv4Addr, Ipv6Addr};

use reqwest::dns::{Addrs, Name, Resolve, Resolving};
use url::{Host, Url};

use crate::domain::calendar::SyncError;

/// Which addresses a feed may be fetched from.
#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub enum AddressPolicy {
    PublicOnly,
    PublicAndLoopback,
}

impl AddressPolicy {
    pub fn allows_address(self, address: IpAddr) -> bool {
        match address.to_canonical() {
            address if address.is_loopback() => self == Self::PublicAndLoopback,
            IpAddr::V4(address) => is_public_ipv4(address),
            IpAddr::V6(address) => is_public_ipv6(address),
        }
    }

    /// Checks an IP literal, for which reqwest skips the resolver. The resolver checks a host name.
    pub fn allows_url(self, url: &Url) -> bool {
        match url.host() {
            Some(Host::Domain(_)) => true,
            Some(Host::Ipv4(address)) => self.allows_address(address.into()),
            Some(Host::Ipv6(address)) => self.allows_address(address.into()),
            None => false,
        }
    }
}

/// The connection uses the addresses that were checked, so a second DNS answer cannot change them.
impl Resolve for AddressPolicy {
    fn resolve(&self, name: Name) -> Resolving {
        let policy = *self;
        Box::pin(async move {
            let addresses: Vec<_> = tokio::net::lookup_host((name.as_str(), 0))
                .await?
                .filter(|address| policy.allows_address(address.ip()))
                .collect();
            if addresses.is_empty() {
                return Err(SyncError::AddressRefused.into());
            }
            Ok(Box::new(addresses.into_iter()) as Addrs)
        })
    }
}

fn is_public_ipv4(address: Ipv4Addr) -> bool {
    let is_special_purpose = matches!(
        address.octets(),
        [0, ..] // "This network"
            | [100, 64..=127, ..] // Carrier-grade NAT
            | [192, 0, 0, _] // Protocol assignments
            | [198, 18..=19, ..] // Benchmarking
            | [224..=255, ..] // Multicast, reserved and broadcast
    );
    !(is_special_purpose
        || address.is_loopback()
        || address.is_private()
        || address.is_link_local()
        || address.is_documentation())
}

fn is_public_ipv6(address: Ipv6Addr) -> bool {
    match address.segments() {
        // NAT64 and 6to4 addresses embed an IPv4 address.
        [0x64, 0xff9b, 0, 0, 0, 0, high, low] | [0x2002, high, low, ..] => {
            is_public_ipv4(Ipv4Addr::from(u32::from(high) << 16 | u32::from(low)))
        }
        // Teredo and documentation.
        [0x2001, 0 | 0xdb8, ..] => false,
        // Global unicast.
        [0x2000..=0x3fff, ..] => true,
        _ => false,
    }
}
