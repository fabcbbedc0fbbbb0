//! The rows that a calendar sync reads and writes. Each function is at most one statement.

pub mod cleanings;
pub mod connections;
pub mod reservations;
pub mod schedules;

/// One column of `rows`, as an array parameter for `unnest`.
fn collect_column<Row, Value>(rows: &[Row], get_value: impl Fn(&Row) -> Value) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
