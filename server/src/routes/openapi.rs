use serde_json::json;
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        extensions::Extensions,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use super::build_api_router;
use crate::{domain::limits, error::ErrorBody};

#[derive(OpenApi)]
#[openapi(
    info(title = "Virada API"),
    servers((url = "/api/v1")),
    security(("bearerToken" = [])),
    components(schemas(ErrorBody))
)]
struct BaseDocument;

/// The content of `openapi.json`.
pub fn build_openapi_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(build_api_router(None).into_openapi());
    document.info.license = None;
    document.extensions = Some(build_limits_extension());
    let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearerToken", scheme);
    add_error_responses(&mut document);
    document
}

fn add_error_responses(document: &mut openapi::OpenApi) {
    let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let response = ResponseBuilder::new()
        .description("Error")
        .content("application/json", content)
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), response.clone().into());
        }
    }
}

fn build_limits_extension() -> Extensions {
    let limits = json!({
        "currencies": limits::CURRENCIES,
        "maxAmountCents": limits::MAX_AMOUNT_CENTS,
        "maxAreasPerHouse": limits::MAX_AREAS_PER_HOUSE,
        "maxChecklistItemsPerHouse": limits::MAX_CHECKLIST_ITEMS_PER_HOUSE,
        "maxConnectionsPerHouse": limits::MAX_CONNECTIONS_PER_HOUSE,
        "maxHousesPerOwner": limits::MAX_HOUSES_PER_OWNER,
        "maxNameLength": limits::MAX_NAME_LENGTH,
        "maxPasswordLength": limits::MAX_PASSWORD_LENGTH,
        "maxShortTextLength": limits::MAX_SHORT_TEXT_LENGTH,
        "maxSupplyItemsPerHouse": limits::MAX_SUPPLY_ITEMS_PER_HOUSE,
        "maxTextLength": limits::MAX_TEXT_LENGTH,
        "maxTodoInterval": limits::MAX_TODO_INTERVAL,
        "minPasswordLength": limits::MIN_PASSWORD_LENGTH,
        "resetCodeLength": limits::RESET_CODE_LENGTH,
    });
    Extensions::from_iter([("x-limits", limits)])
}
