//! Inspects the database through its catalog, so that a new table cannot escape a test.

use std::collections::BTreeMap;

use futures_util::TryStreamExt;
use sqlx::AssertSqlSafe;

use crate::support::TestApp;

/// The rows of every table, as sorted text.
pub async fn dump_tables(app: &TestApp) -> BTreeMap<String, Vec<String>> {
    let pool = &app.state.pool;
    let table_names: Vec<String> = sqlx::query_scalar(
        "SELECT quote_ident(tablename) FROM pg_tables
         WHERE schemaname = 'public' AND tablename <> '_sqlx_migrations'",
    )
    .fetch_all(pool)
    .await
    .unwrap();
    let mut tables = BTreeMap::new();
    for table_name in table_names {
        let query = format!("SELECT entry::text FROM {table_name} AS entry ORDER BY 1");
        let rows = sqlx::query_scalar(AssertSqlSafe(query))
            .fetch_all(pool)
            .await
            .unwrap();
        tables.insert(table_name, rows);
    }
    tables
}

pub async fn list_tables_containing(app: &TestApp, text: &str) -> Vec<String> {
    let mut tables = dump_tables(app).await;
    tables.retain(|_, rows| rows.iter().any(|row| row.contains(text)));
    tables.into_keys().collect()
}

pub async fn list_stored_files(app: &TestApp) -> Vec<String> {
    let objects = app.state.photo_store.list(None);
    let mut paths: Vec<_> = objects
        .map_ok(|object| object.location.to_string())
        .try_collect()
        .await
        .unwrap();
    paths.sort();
    paths
}

/// The tables that no chain of `NOT NULL` `ON DELETE CASCADE` foreign keys links to `owners`.
pub async fn list_tables_without_cascade(app: &TestApp) -> Vec<String> {
    sqlx::query_scalar(
        "WITH RECURSIVE cascading (oid) AS (
             SELECT 'owners'::regclass::oid
             UNION
             SELECT conrelid FROM pg_constraint JOIN cascading ON confrelid = cascading.oid
             WHERE confdeltype = 'c' AND NOT EXISTS (
                 SELECT FROM pg_attribute
                 WHERE attrelid = conrelid AND attnum = ANY (conkey) AND NOT attnotnull
             )
         )
         SELECT relname::text FROM pg_class
         WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
           AND relname <> '_sqlx_migrations' AND oid NOT IN (SELECT oid FROM cascading)
         ORDER BY relname",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap()
}
