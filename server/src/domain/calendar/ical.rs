//! Reads the properties that a sync uses from iCalendar text.
//!
//! The `icalendar` crate parses each content line. Its component parser is not used, because it
//! recurses without a limit and rejects a whole feed for one malformed line.

use icalendar::parser::{Property, unfold};

use super::SyncError;

const MAX_FEED_EVENTS: usize = 10_000;
/// `VCALENDAR` is at depth 1.
const MAX_COMPONENT_DEPTH: usize = 10;

#[derive(Default)]
pub struct IcalDocument {
    pub product_id: String,
    pub events: Vec<IcalEvent>,
}

#[derive(Default)]
pub struct IcalEvent {
    pub uid: Option<String>,
    pub summary: Option<String>,
    pub description: Option<String>,
    pub status: Option<String>,
    pub start: Option<IcalTime>,
    pub end: Option<IcalTime>,
    pub duration: Option<String>,
    pub is_recurring: bool,
}

pub struct IcalTime {
    pub value: String,
    pub time_zone_id: Option<String>,
}

struct OpenComponent<'a> {
    name: &'a str,
    /// For a `VEVENT`, its index in `IcalDocument::events`.
    event_index: Option<usize>,
}

pub fn parse_document(body: &[u8]) -> Result<IcalDocument, SyncError> {
    let text = decode_text(body);
    if !is_complete_calendar(&text) {
        return Err(SyncError::InvalidFeed);
    }
    let mut document = IcalDocument::default();
    let mut stack: Vec<OpenComponent> = Vec::new();
    for line in text.lines() {
        if let Some(name) = parse_delimiter(line, "BEGIN") {
            let is_event = name.eq_ignore_ascii_case("VEVENT");
            let event_index = is_event.then(|| document.add_event()).transpose()?;
            stack.push(OpenComponent { name, event_index });
            if stack.len() > MAX_COMPONENT_DEPTH {
                return Err(SyncError::NestingTooDeep);
            }
        } else if let Some(name) = parse_delimiter(line, "END") {
            let index = stack
                .iter()
                .rposition(|open| open.name.eq_ignore_ascii_case(name));
            stack.truncate(index.unwrap_or(stack.len()));
        } else if let Some(property) = parse_property(line) {
            if let Some(event_index) = stack.last().and_then(|open| open.event_index) {
                document.events[event_index].add_property(&property);
            } else if stack.len() == 1 && property.name.as_str().eq_ignore_ascii_case("PRODID") {
                document.product_id = property.val.to_string();
            }
        }
    }
    Ok(document)
}

/// Returns unfolded, non-empty lines separated by `\n`.
fn decode_text(body: &[u8]) -> String {
    let (text, _, _) = encoding_rs::UTF_8.decode(body);
    let text = text.replace('\0', "");
    let lines: Vec<_> = text
        .trim()
        .split(['\r', '\n'])
        .filter(|line| !line.is_empty())
        .collect();
    unfold(&lines.join("\n"))
}

fn is_complete_calendar(text: &str) -> bool {
    let is_calendar_delimiter = |line: Option<&str>, keyword| {
        line.and_then(|line| parse_delimiter(line, keyword))
            .is_some_and(|name| name.eq_ignore_ascii_case("VCALENDAR"))
    };
    is_calendar_delimiter(text.lines().next(), "BEGIN")
        && is_calendar_delimiter(text.lines().next_back(), "END")
}

/// The component name of a `<keyword>:<name>` line.
fn parse_delimiter<'a>(line: &'a str, keyword: &str) -> Option<&'a str> {
    let (prefix, name) = line.trim_end().split_once(':')?;
    let is_delimiter = prefix.eq_ignore_ascii_case(keyword)
        && !name.is_empty()
        && name
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || byte == b'-');
    is_delimiter.then_some(name)
}

fn parse_property(line: &str) -> Option<Property<'_>> {
    // The crate would read a line without a colon as a property without a value.
    line.contains(':').then(|| Property::try_from(line).ok())?
}

impl IcalDocument {
    /// Returns the index of the new event.
    fn add_event(&mut self) -> Result<usize, SyncError> {
        if self.events.len() == MAX_FEED_EVENTS {
            return Err(SyncError::TooManyEvents);
        }
        self.events.push(IcalEvent::default());
        Ok(self.events.len() - 1)
    }
}

impl IcalEvent {
    fn add_property(&mut self, property: &Property) {
        match property.name.as_str().to_ascii_uppercase().as_str() {
            "UID" => set_once(&mut self.uid, read_text(property)),
            "SUMMARY" => set_once(&mut self.summary, read_text(property)),
            "DESCRIPTION" => set_once(&mut self.description, read_text(property)),
            "STATUS" => set_once(&mut self.status, read_text(property)),
            "DTSTART" => set_once(&mut self.start, read_time(property)),
            "DTEND" => set_once(&mut self.end, read_time(property)),
            "DURATION" => set_once(&mut self.duration, read_text(property)),
            "RRULE" | "RECURRENCE-ID" => self.is_recurring = true,
            _ => {}
        }
    }
}

/// The first value wins, because a raw line break in a description can imitate a property.
fn set_once<T>(field: &mut Option<T>, value: T) {
    field.get_or_insert(value);
}

fn read_text(property: &Property) -> String {
    property.val.as_str().trim().to_owned()
}

fn read_time(property: &Property) -> IcalTime {
    let time_zone_id = property
        .params
        .iter()
        .find(|parameter| parameter.key.as_str().eq_ignore_ascii_case("TZID"))
        .and_then(|parameter| parameter.val.as_ref())
        .map(|value| value.as_str().trim().to_owned());
    IcalTime {
        value: read_text(property),
        time_zone_id,
    }
}
