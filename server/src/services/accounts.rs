//! An owner's account, from sign-up to deletion.

mod attempt_limits;
mod authentication;
mod deletion;
mod password_resets;
mod passwords;
mod settings;

pub use authentication::{sign_in_owner, sign_up_owner};
pub use deletion::{attempt_file_deletion, delete_account};
pub use password_resets::{confirm_password_reset, request_password_reset};
pub use passwords::change_password;
pub use settings::update_settings;
