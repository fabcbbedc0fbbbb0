use url::Url;

use crate::domain::limits::MAX_TEXT_LENGTH;

/// Accepts an `http`, `https` or `webcal` URL. `webcal` becomes `https`.
pub fn parse_feed_url(text: &str) -> Option<Url> {
    let text = text.trim();
    if text.chars().count() as u64 > MAX_TEXT_LENGTH {
        return None;
    }
    let (scheme, remainder) = text.split_once("://")?;
    let scheme = match scheme.to_ascii_lowercase().as_str() {
        "http" => "http",
        "https" | "webcal" => "https",
        _ => return None,
    };
    let mut url = Url::parse(&format!("{scheme}://{remainder}")).ok()?;
    url.set_fragment(None);
    Some(url)
}
