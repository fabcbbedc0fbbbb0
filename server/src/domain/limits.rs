//! Input limits. The OpenAPI file publishes them as `x-limits`, and the app's forms use the copy
//! generated from it. Lengths count characters.

pub const MIN_PASSWORD_LENGTH: u64 = 8;
pub const MAX_PASSWORD_LENGTH: u64 = 128;
pub const MAX_EMAIL_LENGTH: u64 = 254;
/// Names of people, houses, areas and supply items.
pub const MAX_NAME_LENGTH: u64 = 60;
/// Checklist items and addresses.
pub const MAX_SHORT_TEXT_LENGTH: u64 = 200;
/// Messages, notes, descriptions, reminders and to-dos.
pub const MAX_TEXT_LENGTH: u64 = 4_000;
pub const MAX_AMOUNT_CENTS: i64 = 100_000_000;
pub const MAX_HOUSES_PER_OWNER: i64 = 500;
pub const MAX_CONNECTIONS_PER_HOUSE: i64 = 10;
pub const MAX_AREAS_PER_HOUSE: u64 = 50;
pub const MAX_CHECKLIST_ITEMS_PER_HOUSE: u64 = 500;
pub const MAX_SUPPLY_ITEMS_PER_HOUSE: u64 = 100;
pub const MAX_TODO_INTERVAL: u32 = 100;
pub const MAX_PAGE_SIZE: i64 = 200;
pub const MAX_JSON_BODY_BYTES: usize = 256 * 1024;
pub const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;
pub const MAX_PHOTO_EDGE_PIXELS: u32 = 8_192;
pub const RESET_CODE_LENGTH: u64 = 6;

/// The ISO 4217 currencies on offer. Each has two decimals.
pub const CURRENCIES: &[&str] = &[
    "USD", "BRL", "EUR", "GBP", "CAD", "AUD", "NZD", "MXN", "ARS", "COP", "PEN", "UYU", "CHF",
    "SEK", "NOK", "DKK", "PLN", "CZK", "ZAR", "AED",
];
