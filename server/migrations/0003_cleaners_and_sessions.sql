CREATE TABLE cleaners (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
    display_name text NOT NULL,
    language language_tag NOT NULL,
    -- NULL before the first link and after a revocation.
    link_token_hash bytea UNIQUE,
    link_revoked boolean NOT NULL DEFAULT false,
    archived boolean NOT NULL DEFAULT false,
    last_seen_at timestamptz,
    created_at timestamptz NOT NULL,
    -- Foreign keys include owner_id, so that no row can reference another tenant's row.
    UNIQUE (owner_id, id)
);

CREATE TRIGGER publish_change
AFTER INSERT OR UPDATE OF display_name, language, link_token_hash, archived ON cleaners
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'id');

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    token_hash bytea NOT NULL UNIQUE,
    owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
    -- NULL in an owner's session.
    cleaner_id uuid,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id, cleaner_id) REFERENCES cleaners (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON sessions (owner_id, cleaner_id);

CREATE TRIGGER publish_change AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');
