CREATE TYPE report_type AS ENUM ('damage', 'repair');
CREATE TYPE report_severity AS ENUM ('cosmetic', 'functional', 'unsafe');
CREATE TYPE guest_caused AS ENUM ('yes', 'no', 'unsure');
CREATE TYPE report_status AS ENUM ('open', 'acknowledged', 'resolved');

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    cleaner_id uuid NOT NULL,
    report_type report_type NOT NULL,
    -- Both NULL for a location outside the checklist.
    area_id uuid,
    area_name text,
    severity report_severity NOT NULL,
    guest_caused guest_caused NOT NULL,
    description text NOT NULL,
    summary text,
    -- The cleaner's language when she sent the report.
    language language_tag NOT NULL,
    status report_status NOT NULL DEFAULT 'open',
    read_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE INDEX ON reports (owner_id, created_at);
CREATE INDEX ON reports (cleaning_id);
CREATE INDEX ON reports (house_id) WHERE status <> 'resolved';

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON reports
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');

CREATE TYPE supply_state AS ENUM ('needed', 'bought');

CREATE TABLE supply_flags (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    item text NOT NULL,
    -- NULL for an item that the owner added.
    flagged_by uuid,
    state supply_state NOT NULL DEFAULT 'needed',
    -- A removed flag is archived, so that a replayed request does not create it again.
    archived boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id, house_id) REFERENCES houses (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON supply_flags (owner_id, house_id);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON supply_flags
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');
