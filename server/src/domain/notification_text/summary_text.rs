use rust_i18n::t;

use super::{NotificationText, event_text::select_text_key};
use crate::domain::{
    delivery::SCHEDULE_EVENTS, enums::NotificationEvent, language::Language,
    notifications::NotificationPayload,
};

/// Counts `events` by kind: "Harbor Cottage: 4 new cleanings, 1 cleaning cancelled."
pub fn render_summary(
    events: &[NotificationEvent],
    payload: &NotificationPayload,
    language: Language,
) -> NotificationText {
    let locale = language.as_tag();
    let describe_count = |kind| {
        let count = events.iter().filter(|event| **event == kind).count();
        let plural_form = match count {
            0 => return None,
            1 => "one",
            _ => "other",
        };
        let text_key = select_text_key(kind, payload);
        let key = format!("notifications.summary.{text_key}_{plural_form}");
        Some(t!(&key, locale = locale, count = count).into_owned())
    };
    let counts: Vec<_> = SCHEDULE_EVENTS
        .into_iter()
        .filter_map(describe_count)
        .collect();
    let counts = counts.join(", ");
    NotificationText {
        title: t!("notifications.summary.title", locale = locale).into_owned(),
        body: match &payload.house_name {
            Some(house_name) => format!("{house_name}: {counts}."),
            None => format!("{counts}."),
        },
    }
}
