use jiff::Timestamp;
use rust_i18n::t;

use super::formatting::{TimeFormatter, format_amount};
use crate::domain::{language::Language, notifications::NotificationPayload};

/// Fills the templates of `locales/notifications.yml` with the values of one payload.
pub struct PayloadRenderer<'a> {
    payload: &'a NotificationPayload,
    created_at: Timestamp,
    language: Language,
    formatter: TimeFormatter,
}

impl<'a> PayloadRenderer<'a> {
    pub fn new(
        payload: &'a NotificationPayload,
        created_at: Timestamp,
        language: Language,
    ) -> Self {
        let time_zone = payload.load_time_zone();
        Self {
            payload,
            created_at,
            language,
            formatter: TimeFormatter {
                language,
                time_zone,
            },
        }
    }

    pub fn render_template(&self, key: &str) -> String {
        let Self {
            payload, formatter, ..
        } = self;
        let checkout_at = payload.checkout_at;
        let date = checkout_at.map(|instant| formatter.format_date(instant, self.created_at));
        let time = checkout_at.map(|instant| formatter.format_time(instant));
        let currency = payload.currency.as_deref().unwrap_or_default();
        let amount = payload
            .amount_cents
            .map(|amount_cents| format_amount(amount_cents, currency, self.language));
        t!(
            key,
            locale = self.language.as_tag(),
            date = date.unwrap_or_default(),
            time = time.unwrap_or_default(),
            amount = amount.unwrap_or_default(),
            house = payload.house_name.as_deref().unwrap_or_default(),
            actor = payload.actor_name.as_deref().unwrap_or_default(),
            provider = payload.provider_name.as_deref().unwrap_or_default(),
            text = payload.text.as_deref().unwrap_or_default(),
        )
        .into_owned()
    }

    pub fn describe_previous_checkout(&self) -> Option<String> {
        Some(self.describe_instant(
            "notifications.details.previous_checkout",
            self.payload.previous_checkout_at?,
            self.payload.checkout_at?,
        ))
    }

    pub fn describe_next_checkin(&self) -> Option<String> {
        Some(self.describe_instant(
            "notifications.details.next_checkin",
            self.payload.next_checkin_at?,
            self.payload.checkout_at?,
        ))
    }

    pub fn describe_last_seen(&self) -> String {
        match self.payload.last_seen_at {
            Some(instant) => {
                self.describe_instant("notifications.details.last_seen", instant, self.created_at)
            }
            None => self.render_template("notifications.details.never_seen"),
        }
    }

    fn describe_instant(&self, key: &str, instant: Timestamp, reference: Timestamp) -> String {
        let instant = self.formatter.format_instant(instant, reference);
        t!(key, locale = self.language.as_tag(), instant = instant).into_owned()
    }
}
