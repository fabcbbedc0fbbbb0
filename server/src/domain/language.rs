use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Deserialize, Eq, Hash, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "language_tag")]
pub enum Language {
    #[serde(rename = "en")]
    #[sqlx(rename = "en")]
    English,
    #[serde(rename = "pt-BR")]
    #[sqlx(rename = "pt-BR")]
    Portuguese,
}

impl Language {
    /// The BCP 47 tag, which is also the name of the locale.
    pub fn as_tag(self) -> &'static str {
        match self {
            Self::English => "en",
            Self::Portuguese => "pt-BR",
        }
    }
}
