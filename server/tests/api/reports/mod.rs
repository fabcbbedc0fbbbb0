mod claim_kit_details;
mod claim_kit_photos;
mod fixture;
mod inbox;
mod shopping_list;
mod submission;
mod summarizer;
mod supply_flags;

pub use fixture::{CleaningFixture, finish_without_uploads};
