use std::num::NonZeroU32;

use super::ApiRouter;

pub fn limit_requests_per_address(
    router: ApiRouter,
    _requests_per_minute: Option<NonZeroU32>,
) -> ApiRouter {
    router
}
