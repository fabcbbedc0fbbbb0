//! What makes a cleaner's https link open the app. These routes are outside the API.

use anyhow::Context;
use askama::Template;
use axum::{
    Json, Router,
    extract::State,
    http::header,
    response::{Html, IntoResponse},
    routing::get,
};
use rust_i18n::t;
use serde_json::{Value, json};
use url::Url;

use crate::{
    domain::language::Language,
    error::{AppError, AppResult, OrNotFound},
    state::AppState,
};

/// The page's URL holds a link token, so the page may load nothing and send nothing.
const JOIN_PAGE_POLICY: &str = "default-src 'none'; style-src 'unsafe-inline'; \
    script-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/join", get(get_join_page))
        .route(
            "/.well-known/apple-app-site-association",
            get(get_apple_association),
        )
        .route("/.well-known/assetlinks.json", get(get_android_asset_links))
}

#[derive(Template)]
#[template(path = "join.html")]
struct JoinPage<'a> {
    locales: [JoinLocale; 2],
    app_store_url: Option<&'a Url>,
    play_store_url: Option<&'a Url>,
}

struct JoinLocale {
    tag: &'static str,
}

impl JoinLocale {
    fn get_text(&self, key: &str) -> String {
        t!(format!("join.{key}"), locale = self.tag).into_owned()
    }
}

/// Shown when the link opens in a browser. It holds both languages, and its script picks one.
async fn get_join_page(State(state): State<AppState>) -> AppResult<impl IntoResponse> {
    let page = JoinPage {
        locales: [Language::English, Language::Portuguese].map(|language| JoinLocale {
            tag: language.as_tag(),
        }),
        app_store_url: state.config.app_store_url.as_ref(),
        play_store_url: state.config.play_store_url.as_ref(),
    };
    let headers = [
        (header::CONTENT_SECURITY_POLICY, JOIN_PAGE_POLICY),
        (header::REFERRER_POLICY, "no-referrer"),
    ];
    Ok((
        headers,
        Html(page.render().context("cannot render join.html")?),
    ))
}

/// Lets iOS open `/join` in the app (universal links).
async fn get_apple_association(State(state): State<AppState>) -> AppResult<Json<Value>> {
    let config = &state.config;
    let team_id = config
        .apple_team_id
        .as_ref()
        .or_not_found("APPLE_TEAM_ID")?;
    Ok(Json(json!({
        "applinks": {
            "details": [{
                "appIDs": [format!("{team_id}.{}", config.application_id)],
                "components": [{ "/": "/join" }],
            }],
        },
    })))
}

/// Lets Android open this host's links in the app (App Links).
async fn get_android_asset_links(State(state): State<AppState>) -> AppResult<Json<Value>> {
    let config = &state.config;
    if config.android_certificate_fingerprints.is_empty() {
        return Err(AppError::not_found("ANDROID_CERTIFICATE_FINGERPRINTS"));
    }
    Ok(Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": config.application_id,
            "sha256_cert_fingerprints": config.android_certificate_fingerprints,
        },
    }])))
}
