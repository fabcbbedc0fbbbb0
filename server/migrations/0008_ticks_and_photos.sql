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
