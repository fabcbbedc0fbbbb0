mod content;
mod removal;
mod upload;
mod validation;

pub use content::load_photo_content;
pub use removal::remove_photo;
pub use upload::upload_photo;
