use serde_json::Value;

use super::samples::{Sample, load_samples};

struct Operation {
    /// `<method> <path>`
    route: String,
    definition: Value,
}

impl Operation {
    /// A public operation overrides the document's security requirement.
    fn is_public(&self) -> bool {
        self.definition.get("security").is_some()
    }

    fn list_samples(&self) -> Vec<Sample> {
        let mut samples = load_samples();
        samples.retain(|sample| split_route(&sample.request) == split_route(&self.route));
        samples
    }
}

fn load_document() -> Value {
    serde_json::from_str(include_str!("../../../openapi.json")).unwrap()
}

fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, definitions) in load_document()["paths"].as_object().unwrap() {
        for (method, definition) in definitions.as_object().unwrap() {
            operations.push(Operation {
                route: format!("{} {path}", method.to_uppercase()),
                definition: definition.clone(),
            });
        }
    }
    operations
}

/// The segments before the query string, with `None` for each parameter.
fn split_route(route: &str) -> Vec<Option<&str>> {
    let path = route.split('?').next().unwrap();
    path.split('/')
        .map(|segment| (!segment.starts_with('{')).then_some(segment))
        .collect()
}

/// The JSON pointer of each UUID in a value of `schema`.
fn list_id_pointers(document: &Value, schema: &Value, pointer: &str) -> Vec<String> {
    if let Some(reference) = schema["$ref"].as_str() {
        return list_id_pointers(
            document,
            document.pointer(&reference[1..]).unwrap(),
            pointer,
        );
    }
    if schema["format"] == "uuid" {
        return vec![pointer.to_owned()];
    }
    let mut children = Vec::new();
    for keyword in ["allOf", "anyOf", "oneOf"] {
        for variant in schema[keyword].as_array().into_iter().flatten() {
            children.push((variant, pointer.to_owned()));
        }
    }
    for (name, property) in schema["properties"].as_object().into_iter().flatten() {
        children.push((property, format!("{pointer}/{name}")));
    }
    if let Some(items) = schema.get("items") {
        children.push((items, format!("{pointer}/0")));
    }
    children
        .iter()
        .flat_map(|(child, pointer)| list_id_pointers(document, child, pointer))
        .collect()
}

#[test]
fn only_health_and_the_ways_to_sign_in_are_public() {
    let operations = list_operations().into_iter().filter(Operation::is_public);

    let routes: Vec<_> = operations.map(|operation| operation.route).collect();

    let expected_routes = [
        "POST /cleaner-sessions",
        "GET /health",
        "POST /owner-sessions",
        "POST /owners",
        "POST /password-resets",
        "POST /password-resets/confirmation",
    ];
    assert_eq!(routes, expected_routes);
}

#[test]
fn every_other_operation_has_a_sample() {
    for operation in list_operations() {
        let is_covered = operation.is_public() || !operation.list_samples().is_empty();

        assert!(is_covered, "sample-requests.json lacks {}", operation.route);
    }
}

#[test]
fn every_id_in_a_query_string_has_a_placeholder() {
    for operation in list_operations() {
        let samples = operation.list_samples();
        let parameters = operation.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten();

        for parameter in parameters.filter(|parameter| {
            parameter["in"] == "query" && parameter["schema"]["format"] == "uuid"
        }) {
            let name = parameter["name"].as_str().unwrap();
            let has_placeholder = |sample: &Sample| sample.request.contains(&format!("{name}={{"));

            assert!(
                samples.iter().any(has_placeholder),
                "sample-requests.json lacks {name} of {}",
                operation.route
            );
        }
    }
}

#[test]
fn every_id_in_a_body_has_a_placeholder() {
    let document = load_document();
    for operation in list_operations() {
        let samples = operation.list_samples();
        let bodies = operation.definition["requestBody"]["content"]
            .as_object()
            .into_iter()
            .flatten();

        for pointer in bodies.flat_map(|(_, body)| list_id_pointers(&document, &body["schema"], ""))
        {
            let mut values = samples
                .iter()
                .filter_map(|sample| sample.body.pointer(&pointer)?.as_str());

            assert!(
                values.any(|value| value.starts_with('{')),
                "sample-requests.json lacks {pointer} of {}",
                operation.route
            );
        }
    }
}
