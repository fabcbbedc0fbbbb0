mod sending;
mod threads;

pub use sending::send_message;
pub use threads::{list_messages, list_threads, mark_thread_read};
