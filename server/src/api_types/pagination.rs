use std::str::FromStr;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use crate::{
    domain::limits::MAX_PAGE_SIZE,
    error::{AppError, AppResult, ErrorCode},
};

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    #[validate(range(min = 1, max = MAX_PAGE_SIZE))]
    pub limit: Option<i64>,
}

impl PageQuery {
    pub fn parse_cursor<T: FromStr>(&self) -> AppResult<Option<T>> {
        self.cursor
            .as_deref()
            .map(str::parse)
            .transpose()
            .map_err(|_| {
                AppError::for_field(
                    ErrorCode::ValidationFailed,
                    "cursor",
                    "cursor is not a nextCursor of this list",
                )
            })
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// A bounded list, returned whole.
    pub fn from_items(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
        }
    }

    /// `rows` were selected with `LIMIT limit + 1`; the extra row shows that another page exists.
    pub fn from_rows(mut rows: Vec<T>, limit: i64, get_cursor: impl Fn(&T) -> String) -> Self {
        let has_next_page = rows.len() > limit as usize;
        rows.truncate(limit as usize);
        let next_cursor = rows.last().filter(|_| has_next_page).map(get_cursor);
        Self {
            items: rows,
            next_cursor,
        }
    }
}
