use super::ApiRouter;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
}
