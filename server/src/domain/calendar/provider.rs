use url::Url;

/// A lowercase keyword of a host name or `PRODID`, and the provider that it identifies.
const PROVIDERS: &[(&str, &str)] = &[
    ("airbnb", "Airbnb"),
    ("vrbo", "Vrbo"),
    ("homeaway", "Vrbo"),
    (".booking.com", "Booking.com"),
    ("google", "Google Calendar"),
    ("outlook", "Outlook"),
    ("microsoft", "Outlook"),
    ("icloud", "iCloud"),
    ("guesty", "Guesty"),
    ("hospitable", "Hospitable"),
    ("hostaway", "Hostaway"),
    ("lodgify", "Lodgify"),
    ("ownerrez", "OwnerRez"),
    ("smoobu", "Smoobu"),
];

/// The provider that the URL's host names, else the one that `product_id` names, else the host.
pub fn detect_provider_name(feed_url: &Url, product_id: &str) -> String {
    let host = feed_url.host_str().unwrap_or_default();
    find_provider_name(host)
        .or_else(|| find_provider_name(product_id))
        .unwrap_or(host)
        .to_owned()
}

fn find_provider_name(text: &str) -> Option<&'static str> {
    let text = text.to_lowercase();
    PROVIDERS
        .iter()
        .find(|(keyword, _)| text.contains(keyword))
        .map(|(_, name)| *name)
}
