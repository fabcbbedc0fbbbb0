//! Builders of iCalendar text, and a server for it. A date is `MM-DD` in 2031.

use wiremock::{Mock, MockServer, ResponseTemplate, matchers::any};

pub fn build_feed(events: &[String]) -> String {
    format!(
        "BEGIN:VCALENDAR\r\nVERSION:2.0\r\n{}END:VCALENDAR\r\n",
        events.concat()
    )
}

pub fn build_event(lines: &[&str]) -> String {
    format!("BEGIN:VEVENT\r\n{}\r\nEND:VEVENT\r\n", lines.join("\r\n"))
}

pub fn build_labelled_event(summary: &str, uid: &str, checkin: &str, checkout: &str) -> String {
    build_event(&[
        &format!("UID:{uid}"),
        &format!("DTSTART;VALUE=DATE:2031{}", checkin.replace('-', "")),
        &format!("DTEND;VALUE=DATE:2031{}", checkout.replace('-', "")),
        &format!("SUMMARY:{summary}"),
    ])
}

pub fn build_reservation(uid: &str, checkin: &str, checkout: &str) -> String {
    build_labelled_event("Reserved", uid, checkin, checkout)
}

/// A reservation without a summary. Its dates are `YYYY-MM-DD`.
pub fn build_dated_event(uid: usize, checkin: &str, checkout: &str) -> String {
    build_event(&[
        &format!("UID:{uid}"),
        &format!("DTSTART;VALUE=DATE:{}", checkin.replace('-', "")),
        &format!("DTEND;VALUE=DATE:{}", checkout.replace('-', "")),
    ])
}

/// An ambiguous range in Booking.com's format.
pub fn build_range(checkin: &str, checkout: &str) -> String {
    build_labelled_event("CLOSED - Not available", checkin, checkin, checkout)
}

/// One-night reservations in a row, from 10 March.
pub fn build_consecutive_reservations(count: usize) -> Vec<String> {
    let dates = jiff::civil::date(2031, 3, 10).series(jiff::Span::new().days(1));
    dates
        .take(count)
        .map(|date| {
            build_event(&[
                &format!("UID:{date}"),
                &format!("DTSTART:{}", date.strftime("%Y%m%d")),
            ])
        })
        .collect()
}

pub struct FeedServer {
    pub mock_server: MockServer,
    pub url: String,
}

impl FeedServer {
    pub async fn start(events: &[String]) -> Self {
        let mock_server = MockServer::builder().start().await;
        let url = format!("{}/feed.ics?secret=feed-secret", mock_server.uri());
        let server = Self { mock_server, url };
        server.serve_events(events).await;
        server
    }

    pub async fn serve_events(&self, events: &[String]) {
        self.serve_body(build_feed(events)).await;
    }

    pub async fn serve_body(&self, body: impl Into<Vec<u8>>) {
        self.serve_response(ResponseTemplate::new(200).set_body_bytes(body.into()))
            .await;
    }

    /// Also resets the request count.
    pub async fn serve_response(&self, response: ResponseTemplate) {
        self.mock_server.reset().await;
        Mock::given(any())
            .respond_with(response)
            .mount(&self.mock_server)
            .await;
    }

    pub async fn count_requests(&self) -> usize {
        self.mock_server.received_requests().await.unwrap().len()
    }
}
