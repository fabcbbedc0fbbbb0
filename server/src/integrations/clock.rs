use jiff::{Timestamp, Unit};

pub trait Clock: Send + Sync {
    fn now(&self) -> Timestamp;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Rounded to PostgreSQL's precision, so that a stored instant equals the one that was read.
    fn now(&self) -> Timestamp {
        Timestamp::now()
            .round(Unit::Microsecond)
            .expect("the current time is in range")
    }
}
