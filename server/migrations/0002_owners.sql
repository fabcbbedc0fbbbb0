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

-- An owner's current reset code. A new request replaces it.
CREATE TABLE password_resets (
    owner_id uuid PRIMARY KEY REFERENCES owners ON DELETE CASCADE,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- Emails without an account are counted too, so that a 429 does not reveal which have one.
CREATE TABLE attempt_counters (
    email_hash bytea NOT NULL,
    action text NOT NULL CHECK (action IN ('failed_sign_ins', 'reset_requests')),
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email_hash, action)
);

-- Deleted accounts that may still have files in the photo store. A row is deleted after the files.
CREATE TABLE pending_file_deletions (
    deleted_owner_id uuid PRIMARY KEY,
    -- An upload that began before the deletion can write its file until this instant.
    repeat_until timestamptz NOT NULL
);
