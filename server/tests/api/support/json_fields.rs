use serde_json::Value;

/// Returns `base` with its fields replaced by those of `overrides`.
pub fn merge_fields(mut base: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        base[name] = value.clone();
    }
    base
}

/// The value of `field_name` in each record.
pub fn list_field_values(records: &[Value], field_name: &str) -> Vec<Value> {
    records
        .iter()
        .map(|record| record[field_name].clone())
        .collect()
}

/// `list_field_values` as a JSON array.
pub fn collect_field(records: &[Value], field_name: &str) -> Value {
    list_field_values(records, field_name).into()
}
