//! Pure functions only: no test here opens a connection.

use virada_server::{domain::calendar::parse_feed_url, integrations::feed_client::AddressPolicy};

fn is_allowed(policy: AddressPolicy, address: &str) -> bool {
    policy.allows_address(address.parse().unwrap())
}

#[test]
fn url_is_trimmed_and_webcal_becomes_https() {
    let url = parse_feed_url(" WebCal://calendar.example/feed.ics?s=AbC\n").unwrap();

    assert_eq!(url.as_str(), "https://calendar.example/feed.ics?s=AbC");
}

#[test]
fn url_without_a_web_scheme_or_a_host_is_invalid() {
    for text in [
        "",
        "calendar.example/feed.ics",
        "https://",
        "ftp://calendar.example",
        "file:///feed.ics",
    ] {
        assert_eq!(parse_feed_url(text), None, "{text}");
    }
}

#[test]
fn url_has_at_most_4000_characters() {
    let longest_url = format!("{:a<4000}", "https://calendar.example/");

    assert!(parse_feed_url(&longest_url).is_some());
    assert!(parse_feed_url(&format!("{longest_url}a")).is_none());
}

#[test]
fn production_refuses_addresses_that_are_not_public() {
    let addresses = [
        "0.0.0.0",
        "10.1.2.3",
        "100.64.0.1",
        "127.0.0.1",
        "169.254.0.1",
        "172.16.0.1",
        "172.31.255.255",
        "192.168.1.1",
        "224.0.0.1",
        "255.255.255.255",
        "::",
        "::1",
        "::ffff:10.1.2.3",
        "::ffff:127.0.0.1",
        "64:ff9b::a01:203",
        "2002:7f00:1::",
        "fd12::1",
        "fe80::1",
        "ff02::1",
    ];

    for address in addresses {
        assert!(!is_allowed(AddressPolicy::PublicOnly, address), "{address}");
    }
}

#[test]
fn production_allows_public_addresses() {
    for address in [
        "11.0.0.1",
        "100.128.0.1",
        "172.32.0.1",
        "2600::1",
        "64:ff9b::b00:1",
    ] {
        assert!(is_allowed(AddressPolicy::PublicOnly, address), "{address}");
    }
}

#[test]
fn development_adds_only_loopback() {
    assert!(is_allowed(AddressPolicy::PublicAndLoopback, "127.0.0.1"));
    assert!(is_allowed(AddressPolicy::PublicAndLoopback, "::1"));
    assert!(!is_allowed(AddressPolicy::PublicAndLoopback, "10.1.2.3"));
}

#[test]
fn ip_literal_is_checked_in_every_notation() {
    for url in [
        "http://127.1",
        "http://2130706433",
        "http://0x7f.0.0.1",
        "http://[::1]:8080",
    ] {
        assert!(
            !AddressPolicy::PublicOnly.allows_url(&url.parse().unwrap()),
            "{url}"
        );
    }
}
