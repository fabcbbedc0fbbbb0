use std::sync::Mutex;

use jiff::{SignedDuration, Timestamp};
use virada_server::integrations::clock::Clock;

pub struct FakeClock(Mutex<Timestamp>);

impl FakeClock {
    pub fn new(instant: &str) -> Self {
        Self(Mutex::new(instant.parse().unwrap()))
    }

    pub fn set_time(&self, instant: &str) {
        *self.0.lock().unwrap() = instant.parse().unwrap();
    }

    pub fn advance_time(&self, duration: SignedDuration) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> Timestamp {
        *self.0.lock().unwrap()
    }
}
