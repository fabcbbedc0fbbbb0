use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use utoipa::PartialSchema;
use virada_server::domain::{
    delivery::SCHEDULE_EVENTS,
    enums::NotificationEvent::{
        self, Attention, Booked, Message, Moved, Payment, PurchaseReviewed,
    },
    language::Language::{self, English, Portuguese},
    notification_text::{NotificationText, render_notification, render_summary},
    notifications::{AttentionReason, NotificationPayload},
};

use super::delivery_app::build_cleaning_payload;

/// 13:00 in New York, two hours after the checkout of `build_cleaning_payload`.
const CREATED_AT: &str = "2031-03-08T18:00:00Z";

/// Renders `build_cleaning_payload` with the JSON `fields` added.
fn render_text(event: NotificationEvent, fields: &Value, language: Language) -> NotificationText {
    let mut payload = json!(build_cleaning_payload());
    for (field_name, value) in fields.as_object().unwrap() {
        payload[field_name] = value.clone();
    }
    let payload: NotificationPayload = serde_json::from_value(payload).unwrap();
    render_notification(event, &payload, CREATED_AT.parse().unwrap(), language)
}

/// Reads the variants from the enum's schema, so that a new variant is tested too.
fn list_variants<T: DeserializeOwned + PartialSchema>() -> Vec<T> {
    serde_json::from_value(json!(T::schema())["enum"].take()).unwrap()
}

#[track_caller]
fn assert_text_in_both_languages(event: NotificationEvent, fields: Value) {
    let [english, portuguese] =
        [English, Portuguese].map(|language| render_text(event, &fields, language));
    assert_ne!(english.title, portuguese.title);
    assert!(
        event == Message || english.body != portuguese.body,
        "{english:?}"
    );
    for text in [
        english.title,
        english.body,
        portuguese.title,
        portuguese.body,
    ] {
        assert!(!text.contains("notifications."), "missing key: {text}");
        assert!(!text.contains("%{"), "unknown variable: {text}");
    }
}

#[test]
fn every_event_has_text_in_both_languages() {
    for event in list_variants::<NotificationEvent>() {
        assert_text_in_both_languages(event, json!({}));
    }
}

#[test]
fn every_attention_reason_has_text_in_both_languages() {
    for reason in list_variants::<AttentionReason>() {
        assert_text_in_both_languages(Attention, json!({ "reason": reason }));
    }
}

#[test]
fn report_title_names_its_type() {
    for (report_type, expected_title) in
        [("damage", "Damage reported"), ("repair", "Repair needed")]
    {
        let fields = json!({ "reason": "report_created", "reportType": report_type });

        assert_eq!(
            render_text(Attention, &fields, English).title,
            expected_title
        );
    }
}

#[test]
fn purchase_title_names_the_decision() {
    let cases = [
        ("approved", "Compra aprovada"),
        ("rejected", "Compra não aprovada"),
        ("pending", "Compra em análise de novo"),
    ];
    for (status, expected_title) in cases {
        let text = render_text(
            PurchaseReviewed,
            &json!({ "purchaseStatus": status }),
            Portuguese,
        );

        assert_eq!(text.title, expected_title);
    }
}

#[test]
fn overdue_start_says_what_is_known() {
    let fields = json!({
        "reason": "start_overdue",
        "lastSeenAt": "2031-03-08T10:42:00-05:00",
        "nextCheckinAt": "2031-03-08T16:00:00-05:00",
    });

    assert_eq!(
        render_text(Attention, &fields, English).body,
        "Harbor Cottage, Saturday, March 8, with Ana. No start received. \
         Her phone was last online at 10:42 AM. The next guest arrives at 4:00 PM."
    );
    assert_eq!(
        render_text(Attention, &fields, Portuguese).body,
        "Harbor Cottage, sábado, 8 de março, com Ana. Não chegou aviso de início. \
         O celular dela ficou online pela última vez às 10:42. O próximo hóspede chega às 16:00."
    );
}

#[test]
fn last_online_time_on_an_earlier_local_date_has_its_date() {
    let fields = json!({ "reason": "finish_overdue", "lastSeenAt": "2031-03-07T23:05:00-05:00" });

    let body = render_text(Attention, &fields, English).body;

    assert!(
        body.ends_with("Her phone was last online on March 7 at 11:05 PM."),
        "{body}"
    );
}

#[test]
fn alert_says_when_the_cleaner_was_never_online() {
    let body = render_text(Attention, &json!({ "reason": "undelivered" }), English).body;

    assert!(body.ends_with("She hasn't opened Virada yet."), "{body}");
}

#[test]
fn move_gives_the_new_and_the_previous_checkout() {
    let fields = json!({ "previousCheckoutAt": "2031-03-07T12:00:00-05:00" });

    assert_eq!(
        render_text(Moved, &fields, English).body,
        "Harbor Cottage: now on Saturday, March 8, from 11:00 AM. It was on March 7 at 12:00 PM."
    );
}

#[test]
fn move_of_only_the_checkin_says_that_the_checkout_is_unchanged() {
    let fields = json!({
        "previousCheckoutAt": "2031-03-08T11:00:00-05:00",
        "nextCheckinAt": "2031-03-08T14:00:00-05:00",
    });

    let text = render_text(Moved, &fields, English);

    assert_eq!(text.title, "Check-in time changed");
    assert_eq!(
        text.body,
        "Harbor Cottage, Saturday, March 8, still from 11:00 AM. The next guest arrives at 2:00 PM."
    );
}

#[test]
fn date_in_another_year_has_its_year() {
    let fields = json!({ "checkoutAt": "2032-01-04T00:30:00-05:00" });

    assert_eq!(
        render_text(Booked, &fields, English).body,
        "Harbor Cottage, Sunday, January 4, 2032, from 12:30 AM."
    );
}

#[test]
fn amount_uses_the_symbol_and_separators_of_the_language() {
    let cases = [
        (5, "USD", English, " $0.05 "),
        (99_999, "EUR", English, " €999.99 "),
        (100_000_000, "USD", English, " $1,000,000.00 "),
        (123_456, "BRL", Portuguese, " R$ 1.234,56 "),
        (12_345_600, "USD", Portuguese, " US$ 123.456,00 "),
        (1_250, "CHF", Portuguese, " CHF 12,50 "),
    ];
    for (amount_cents, currency, language, expected_amount) in cases {
        let fields = json!({ "amountCents": amount_cents, "currency": currency });

        let body = render_text(Payment, &fields, language).body;

        assert!(body.contains(expected_amount), "{body}");
    }
}

#[test]
fn template_syntax_in_user_text_is_not_expanded() {
    let body = render_text(Booked, &json!({ "houseName": "100%{time}" }), English).body;

    assert!(body.starts_with("100%{time}, Saturday"), "{body}");
}

#[test]
fn summary_counts_every_kind_of_schedule_event() {
    let text = render_summary(&SCHEDULE_EVENTS, &NotificationPayload::default(), English);

    assert_eq!(
        text.body,
        "1 new cleaning, 1 cleaning moved, 1 cleaning cancelled, 1 cleaning is now same-day."
    );
}
