CREATE TABLE houses (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
    name text NOT NULL,
    address text NOT NULL DEFAULT '',
    entry_notes text NOT NULL DEFAULT '',
    -- Queries convert with AT TIME ZONE, so a name that PostgreSQL lacks must fail on write.
    timezone text NOT NULL CHECK (timestamptz 'epoch' AT TIME ZONE timezone IS NOT NULL),
    default_checkout time NOT NULL,
    default_checkin time NOT NULL,
    fee_cents bigint NOT NULL CHECK (fee_cents >= 0),
    default_cleaner_id uuid,
    supply_items text[] NOT NULL DEFAULT '{}',
    checklist_updated_at timestamptz NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, id),
    FOREIGN KEY (owner_id, default_cleaner_id) REFERENCES cleaners (owner_id, id) ON DELETE CASCADE
);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON houses
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');

-- Areas and items are archived, never deleted: queued work may still name them.
CREATE TABLE checklist_areas (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    name text NOT NULL,
    sort_index integer NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    -- The house's checklist_updated_at of the edit that added this area.
    added_at timestamptz NOT NULL,
    UNIQUE (house_id, id),
    FOREIGN KEY (owner_id, house_id) REFERENCES houses (owner_id, id) ON DELETE CASCADE
);

CREATE TABLE checklist_items (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    area_id uuid NOT NULL,
    text text NOT NULL,
    sort_index integer NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    FOREIGN KEY (house_id, area_id) REFERENCES checklist_areas (house_id, id) ON DELETE CASCADE
);

CREATE INDEX ON checklist_items (house_id, area_id);
