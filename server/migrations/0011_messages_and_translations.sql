CREATE TYPE translation_status AS ENUM ('not_required', 'translated', 'failed');
CREATE TYPE user_role AS ENUM ('owner', 'cleaner');

-- A thread is the messages of one cleaner.
CREATE TABLE messages (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    owner_id uuid NOT NULL,
    cleaner_id uuid NOT NULL,
    sender_role user_role NOT NULL,
    text text NOT NULL,
    lang language_tag NOT NULL,
    translated_text text,
    translation_status translation_status NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    FOREIGN KEY (owner_id, cleaner_id) REFERENCES cleaners (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON messages (owner_id, cleaner_id, sequence_number);
CREATE INDEX ON messages (owner_id, cleaner_id) WHERE read_at IS NULL;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON messages
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

-- The translations of every text but messages. A row without translated_text is pending.
CREATE TABLE translations (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
    source_text text NOT NULL,
    -- A text can exceed the size limit of an index entry.
    source_hash text NOT NULL GENERATED ALWAYS AS (md5(source_text)) STORED,
    source_language language_tag NOT NULL,
    target_language language_tag NOT NULL,
    translated_text text,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    UNIQUE (owner_id, target_language, source_hash)
);

CREATE INDEX ON translations (next_attempt_at) WHERE translated_text IS NULL;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OF translated_text ON translations
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');
