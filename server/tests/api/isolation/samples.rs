//! A sample is a valid request whose ids are placeholders for `PopulatedTenant::record_ids`:
//!
//! | Placeholder      | In the caller's own request | As a foreign id          |
//! | ---------------- | --------------------------- | ------------------------ |
//! | `{house}`        | The caller's house          | The foreign house: a 404 |
//! | `{new_house}`    | A new id                    | The foreign house: a 409 |
//! | `{listed_photo}` | A new id                    | The foreign photo: a 404 |

use std::{collections::BTreeMap, fmt};

use reqwest::{Method, header::CONTENT_TYPE};
use serde::Deserialize;
use serde_json::Value;
use uuid::Uuid;
use virada_server::domain::enums::UserRole;

use crate::{
    cleaning_work::{build_jpeg, build_upload_form},
    support::{ApiClient, PopulatedTenant, TestOwner},
};

#[derive(Deserialize)]
#[serde(deny_unknown_fields, rename_all = "camelCase")]
pub struct Sample {
    /// `<method> <path and query>`
    pub request: String,
    pub roles: Vec<UserRole>,
    #[serde(default)]
    pub body: Value,
    /// The placeholders for which an id of no record of the caller is valid, as in a list's filter.
    #[serde(default)]
    pub ignored_ids: Vec<String>,
}

pub struct SampleRequest<'a> {
    sample: &'a Sample,
    feed_url: &'a str,
    ids: BTreeMap<String, Uuid>,
    pub api: ApiClient,
}

pub struct SampleResponse {
    request: String,
    pub status: u16,
    pub body: String,
}

pub fn load_samples() -> Vec<Sample> {
    serde_json::from_str(include_str!("../../fixtures/sample-requests.json")).unwrap()
}

pub fn load_samples_for_role(role: UserRole) -> Vec<Sample> {
    let mut samples = load_samples();
    samples.retain(|sample| sample.roles.contains(&role));
    samples
}

fn get_record_name(placeholder: &str) -> &str {
    placeholder
        .trim_start_matches("new_")
        .trim_start_matches("listed_")
}

/// Whether `placeholder` names an existing record in the caller's own request.
pub fn is_reference(placeholder: &str) -> bool {
    get_record_name(placeholder) == placeholder
}

impl Sample {
    pub fn list_placeholders(&self) -> Vec<String> {
        format!("{} {}", self.request, self.body)
            .split('{')
            .filter_map(|text| Some(text.split_once('}')?.0.to_owned()))
            .filter(|name| name.starts_with(char::is_alphabetic))
            .collect()
    }

    /// The request of the tenant's owner or cleaner, with the tenant's own ids.
    pub fn build_request<'a>(
        &'a self,
        own: &'a PopulatedTenant,
        role: UserRole,
    ) -> SampleRequest<'a> {
        let mut ids = BTreeMap::new();
        for placeholder in self.list_placeholders() {
            let id = if is_reference(&placeholder) {
                own.record_ids[placeholder.as_str()]
            } else {
                Uuid::new_v4()
            };
            ids.insert(placeholder, id);
        }
        let api = match role {
            UserRole::Owner => own.tenant.owner.api.clone(),
            UserRole::Cleaner => own.tenant.cleaner.api.clone(),
        };
        SampleRequest {
            sample: self,
            feed_url: &own.connection.server.url,
            ids,
            api,
        }
    }
}

impl SampleRequest<'_> {
    pub fn set_foreign_id(&mut self, placeholder: &str, foreign: &PopulatedTenant) {
        let id = foreign.record_ids[get_record_name(placeholder)];
        self.ids.insert(placeholder.to_owned(), id);
    }

    pub async fn send(&self) -> SampleResponse {
        let (method, path) = self.sample.request.split_once(' ').unwrap();
        let method: Method = method.parse().unwrap();
        let is_upload = method == Method::POST && path.ends_with("/photos");
        let builder = self.api.build_request(method, &self.fill_template(path));
        let builder = match self
            .fill_template(&self.sample.body.to_string())
            .parse()
            .unwrap()
        {
            Value::Null => builder,
            fields if is_upload => builder.multipart(build_upload_form(&fields, &build_jpeg(8, 8))),
            body => builder.json(&body),
        };

        let response = builder.send().await.unwrap();
        let status = response.status().as_u16();
        let body = match response.headers().get(CONTENT_TYPE) {
            // The stream does not end. `messages::events` tests who receives each event.
            Some(content_type) if content_type == "text/event-stream" => String::new(),
            _ => response.text().await.unwrap(),
        };
        SampleResponse {
            request: self.sample.request.clone(),
            status,
            body,
        }
    }

    fn fill_template(&self, template: &str) -> String {
        let mut text = template
            .replace("$FEED_URL", self.feed_url)
            .replace("$PASSWORD", TestOwner::PASSWORD);
        for (placeholder, id) in &self.ids {
            text = text.replace(&format!("{{{placeholder}}}"), &id.to_string());
        }
        text
    }
}

impl SampleResponse {
    pub fn is_success(&self) -> bool {
        (200..300).contains(&self.status)
    }
}

impl fmt::Display for SampleResponse {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}: {} {}", self.request, self.status, self.body)
    }
}
