CREATE TABLE checklist_ticks (
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    item_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    cleaner_id uuid NOT NULL,
    done boolean NOT NULL,
    -- The phone's time.
    ticked_at timestamptz NOT NULL,
    PRIMARY KEY (cleaning_id, item_id)
);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON checklist_ticks
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

CREATE TYPE photo_phase AS ENUM ('before', 'after', 'evidence', 'receipt');

-- A row without storage_key is an expected photo: a Finish, report or purchase has listed it, and
-- its bytes have not arrived. report_id and purchase_id are not foreign keys, because the bytes
-- may also arrive first.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    cleaner_id uuid NOT NULL,
    phase photo_phase NOT NULL,
    area_id uuid,
    report_id uuid,
    purchase_id uuid,
    taken_at timestamptz,
    stamp_text text,
    sha256 text,
    storage_key text,
    uploaded_at timestamptz
);

CREATE INDEX ON photos (cleaning_id);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON photos
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

-- Tombstones: a removal may arrive before the upload that it cancels.
CREATE TABLE removed_photos (
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    cleaner_id uuid NOT NULL,
    photo_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    -- Kept so that a retry deletes the object when the first attempt could not.
    storage_key text,
    PRIMARY KEY (cleaning_id, cleaner_id, photo_id)
);

-- One row per cleaner, so that after a reassignment neither overwrites the other's notes.
CREATE TABLE cleaning_notes (
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    cleaner_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    text text NOT NULL,
    -- The cleaner's language when she sent the text.
    language language_tag NOT NULL,
    -- The phone's time.
    written_at timestamptz NOT NULL,
    PRIMARY KEY (cleaning_id, cleaner_id)
);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON cleaning_notes
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

-- The cleaners whose work arrived after a cancellation or reassignment.
CREATE TABLE late_work (
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    cleaner_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    -- The phone's time of her Finish, if she sent one.
    finished_at timestamptz,
    PRIMARY KEY (cleaning_id, cleaner_id)
);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON late_work
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

-- The house's areas, items and reminders as they were at Finish.
CREATE TABLE checklist_snapshots (
    cleaning_id uuid PRIMARY KEY REFERENCES cleanings ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    checklist jsonb NOT NULL
);
