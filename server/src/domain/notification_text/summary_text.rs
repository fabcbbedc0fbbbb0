use heck::ToSnakeCase;
use rust_i18n::t;

use super::NotificationText;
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
    let describe_count = |kind: NotificationEvent| {
        let count = events.iter().filter(|event| **event == kind).count();
        let plural_form = match count {
            0 => return None,
            1 => "one",
            _ => "other",
        };
        let event_name = format!("{kind:?}").to_snake_case();
        let key = format!("notifications.summary.{event_name}_{plural_form}");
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
