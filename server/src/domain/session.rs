use uuid::Uuid;

use super::{enums::UserRole, language::Language};

/// The authenticated caller of a request, in either role.
#[derive(Clone, Copy, Debug)]
pub struct Session {
    pub id: Uuid,
    pub owner_id: Uuid,
    /// `None` in an owner's session.
    pub cleaner_id: Option<Uuid>,
    /// The caller's own language.
    pub language: Language,
}

impl Session {
    pub fn role(&self) -> UserRole {
        match self.cleaner_id {
            Some(_) => UserRole::Cleaner,
            None => UserRole::Owner,
        }
    }

    /// The id of the owner or cleaner who is calling.
    pub fn user_id(&self) -> Uuid {
        self.cleaner_id.unwrap_or(self.owner_id)
    }
}
