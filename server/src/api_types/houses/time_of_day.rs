use jiff::civil::Time;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const FORMAT: &str = "%H:%M";

/// A house-local time, as `HH:mm`.
#[derive(Clone, Copy, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, example = "11:00")]
pub struct TimeOfDay(pub Time);

impl TryFrom<String> for TimeOfDay {
    type Error = jiff::Error;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        Time::strptime(FORMAT, text).map(Self)
    }
}

impl From<TimeOfDay> for String {
    fn from(time: TimeOfDay) -> Self {
        time.0.strftime(FORMAT).to_string()
    }
}
