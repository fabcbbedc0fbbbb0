use super::ApiRouter;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
}

pub fn build_upload_router() -> ApiRouter {
    ApiRouter::new()
}
