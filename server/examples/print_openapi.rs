//! Prints the OpenAPI document. `npm run generate:api` saves it as `openapi.json`.

fn main() -> anyhow::Result<()> {
    println!(
        "{}",
        virada_server::routes::build_openapi_document().to_pretty_json()?
    );
    Ok(())
}
