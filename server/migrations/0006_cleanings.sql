CREATE TYPE cleaning_status AS ENUM ('scheduled', 'in_progress', 'finished', 'cancelled');
CREATE TYPE cancellation_source AS ENUM ('sync', 'owner');
CREATE TYPE confirmation_status AS ENUM ('undelivered', 'delivered', 'confirmed', 'declined');

CREATE TABLE cleanings (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    -- NULL for a cleaning that the owner added by hand.
    reservation_id uuid,
    cleaner_id uuid,
    -- The house-local date of checkout_at.
    checkout_date date NOT NULL,
    checkout_at timestamptz NOT NULL,
    next_checkin_at timestamptz,
    same_day boolean NOT NULL DEFAULT false,
    checkout_overridden boolean NOT NULL DEFAULT false,
    checkin_overridden boolean NOT NULL DEFAULT false,
    status cleaning_status NOT NULL DEFAULT 'scheduled',
    cancelled_by cancellation_source,
    confirmation_status confirmation_status NOT NULL DEFAULT 'undelivered',
    -- The date changed while the cleaning belonged to its current cleaner.
    date_changed boolean NOT NULL DEFAULT false,
    started_at timestamptz,
    finished_at timestamptz,
    -- The server's time of the Finish. started_at and finished_at are the phone's.
    finish_received_at timestamptz,
    -- NULL until Finish freezes the house's fee.
    fee_cents bigint,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'cancelled') = (cancelled_by IS NOT NULL)),
    CHECK ((status = 'finished') = (fee_cents IS NOT NULL)),
    FOREIGN KEY (owner_id, house_id) REFERENCES houses (owner_id, id) ON DELETE CASCADE,
    FOREIGN KEY (owner_id, cleaner_id) REFERENCES cleaners (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON cleanings (house_id, checkout_date);
CREATE INDEX ON cleanings (cleaner_id, checkout_at);
CREATE INDEX ON cleanings (owner_id, checkout_at);
CREATE INDEX ON cleanings (checkout_at) WHERE status IN ('scheduled', 'in_progress');
-- Lets the risk job skip the past cleanings that nobody finished.
CREATE INDEX ON cleanings (coalesce(next_checkin_at, checkout_at), checkout_at)
WHERE status IN ('scheduled', 'in_progress');
-- These cleanings are listed whatever their date.
CREATE INDEX ON cleanings (owner_id, house_id)
WHERE status = 'in_progress' OR (status = 'scheduled' AND confirmation_status = 'declined');
-- A cleaner's current cleanings: scheduled, in progress or finished today.
CREATE INDEX ON cleanings (house_id, cleaner_id) WHERE status IN ('scheduled', 'in_progress');
CREATE INDEX ON cleanings (cleaner_id, finish_received_at) WHERE finish_received_at IS NOT NULL;

CREATE TRIGGER publish_insert AFTER INSERT ON cleanings REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION publish_inserted_rows();

CREATE TRIGGER publish_change AFTER UPDATE OR DELETE ON cleanings
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

-- Every cleaner that a cleaning has had. Work that arrives late is accepted from any of them.
CREATE TABLE cleaning_assignments (
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    cleaner_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    PRIMARY KEY (cleaning_id, cleaner_id)
);

-- The risks of a cleaning that its owner has been alerted to.
CREATE TABLE risk_alerts (
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    reason text NOT NULL CHECK (
        reason IN ('declined', 'unassigned', 'undelivered', 'start_overdue', 'finish_overdue')
    ),
    owner_id uuid NOT NULL,
    PRIMARY KEY (cleaning_id, reason)
);

-- The rules below are triggers so that they hold for every statement that writes a cleaning.
CREATE FUNCTION record_cleaning_assignment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO cleaning_assignments (cleaning_id, cleaner_id, owner_id)
    VALUES (NEW.id, NEW.cleaner_id, NEW.owner_id)
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;

CREATE TRIGGER record_assignment AFTER UPDATE OF cleaner_id ON cleanings
FOR EACH ROW WHEN (NEW.cleaner_id IS NOT NULL) EXECUTE FUNCTION record_cleaning_assignment();

-- Once per statement, because a sync inserts thousands of cleanings.
CREATE FUNCTION record_initial_assignments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO cleaning_assignments (cleaning_id, cleaner_id, owner_id)
    SELECT id, cleaner_id, owner_id FROM inserted_rows WHERE cleaner_id IS NOT NULL;
    RETURN NULL;
END
$$;

CREATE TRIGGER record_initial_assignments
AFTER INSERT ON cleanings REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION record_initial_assignments();

CREATE FUNCTION reset_cleaning_confirmation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.confirmation_status := 'undelivered';
    NEW.date_changed := NEW.cleaner_id IS NOT DISTINCT FROM OLD.cleaner_id
        AND NEW.checkout_date <> OLD.checkout_date;
    -- A risk may alert again once its cause is reset. Only a new date resets an overdue cleaning.
    DELETE FROM risk_alerts
    WHERE cleaning_id = NEW.id AND (
        NEW.checkout_date <> OLD.checkout_date OR reason NOT IN ('start_overdue', 'finish_overdue')
    );
    RETURN NEW;
END
$$;

CREATE TRIGGER reset_confirmation BEFORE UPDATE ON cleanings
FOR EACH ROW
WHEN (
    NEW.checkout_date <> OLD.checkout_date
    OR NEW.cleaner_id IS DISTINCT FROM OLD.cleaner_id
    OR (OLD.status = 'cancelled' AND NEW.status <> 'cancelled')
)
EXECUTE FUNCTION reset_cleaning_confirmation();
