use jiff::{Timestamp, tz::TimeZone};
use rust_i18n::t;

use crate::domain::language::Language;

/// Formats instants in a house's time zone.
pub struct TimeFormatter {
    pub language: Language,
    pub time_zone: TimeZone,
}

impl TimeFormatter {
    /// "4:00 PM" or "16:00".
    pub fn format_time(&self, instant: Timestamp) -> String {
        let pattern = t!("formats.time", locale = self.language.as_tag());
        let local_time = self.time_zone.to_datetime(instant);
        local_time.strftime(pattern.as_bytes()).to_string()
    }

    /// "Saturday, March 8", with the year when it differs from that of `reference`.
    pub fn format_date(&self, instant: Timestamp, reference: Timestamp) -> String {
        let get_year = |instant| self.time_zone.to_datetime(instant).year();
        if get_year(instant) == get_year(reference) {
            self.format_pattern("formats.date", instant)
        } else {
            self.format_pattern("formats.date_with_year", instant)
        }
    }

    /// "at 4:00 PM", or "on March 9 at 4:00 PM" when the date differs from that of `reference`.
    pub fn format_instant(&self, instant: Timestamp, reference: Timestamp) -> String {
        let get_date = |instant| self.time_zone.to_datetime(instant).date();
        if get_date(instant) == get_date(reference) {
            self.format_pattern("formats.at_time", instant)
        } else {
            self.format_pattern("formats.on_date_at_time", instant)
        }
    }

    fn format_pattern(&self, key: &str, instant: Timestamp) -> String {
        let locale = self.language.as_tag();
        let date = self.time_zone.to_datetime(instant).date();
        let weekday_key = format!("formats.weekday_{}", date.weekday().to_monday_one_offset());
        let month_key = format!("formats.month_{}", date.month());
        t!(
            key,
            locale = locale,
            weekday = t!(&weekday_key, locale = locale),
            day = date.day(),
            month = t!(&month_key, locale = locale),
            year = date.year(),
            time = self.format_time(instant),
        )
        .into_owned()
    }
}

/// "$1,234.56" or "US$ 1.234,56". `amount_cents` is not negative.
pub fn format_amount(amount_cents: i64, currency: &str, language: Language) -> String {
    let (group_separator, decimal_separator) = match language {
        Language::English => (',', '.'),
        Language::Portuguese => ('.', ','),
    };
    let mut units = (amount_cents / 100).to_string();
    for index in (1..units.len()).rev().skip(2).step_by(3) {
        units.insert(index, group_separator);
    }
    let key = match currency {
        "USD" => "formats.amount_usd",
        "BRL" => "formats.amount_brl",
        "EUR" => "formats.amount_eur",
        "GBP" => "formats.amount_gbp",
        _ => "formats.amount",
    };
    let number = format!("{units}{decimal_separator}{:02}", amount_cents % 100);
    t!(
        key,
        locale = language.as_tag(),
        currency = currency,
        number = number
    )
    .into_owned()
}

/// Replaces what follows the first `max_length` characters with an ellipsis.
pub fn truncate_text(text: &str, max_length: usize) -> String {
    match text.char_indices().nth(max_length) {
        Some((byte_index, _)) => format!("{}…", text[..byte_index].trim_end()),
        None => text.to_owned(),
    }
}
