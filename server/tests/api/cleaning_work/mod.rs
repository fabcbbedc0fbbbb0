mod finish;
mod helpers;

pub use helpers::{finish_cleaning, upload_photo};
