CREATE TYPE language_tag AS ENUM ('en', 'pt-BR');

CREATE TABLE owners (
    id uuid PRIMARY KEY,
    -- Trimmed and lowercase.
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    language language_tag NOT NULL,
    currency text NOT NULL,
    notify_prefs jsonb NOT NULL DEFAULT '{
        "finished": {"push": true, "email": false},
        "message": {"push": true, "email": false},
        "attention": {"push": true, "email": true}
    }',
    created_at timestamptz NOT NULL
);

CREATE TRIGGER publish_change AFTER UPDATE ON owners
FOR EACH ROW EXECUTE FUNCTION publish_row_change('id');
