-- A deleted reminder is archived, so that a replayed request does not create it again.
CREATE TABLE reminders (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    text text NOT NULL,
    active boolean NOT NULL DEFAULT true,
    archived boolean NOT NULL DEFAULT false,
    FOREIGN KEY (owner_id, house_id) REFERENCES houses (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON reminders (house_id);

CREATE TRIGGER publish_insert AFTER INSERT ON reminders
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');

CREATE TRIGGER publish_update AFTER UPDATE ON reminders
FOR EACH ROW WHEN (OLD.* IS DISTINCT FROM NEW.*) EXECUTE FUNCTION publish_row_change('owner_id');

-- To-dos are archived, never deleted: queued work may still name them.
CREATE TABLE todos (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    text text NOT NULL,
    recurrence jsonb NOT NULL,
    -- The house-local date on which the recurrence was set or resumed.
    start_date date NOT NULL,
    active boolean NOT NULL DEFAULT true,
    archived boolean NOT NULL DEFAULT false,
    FOREIGN KEY (owner_id, house_id) REFERENCES houses (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON todos (house_id);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON todos
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');

CREATE TABLE todo_instances (
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    todo_id uuid NOT NULL REFERENCES todos ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    done boolean NOT NULL DEFAULT false,
    -- The cleaning's checkout date when the to-do was ticked as done.
    done_on date,
    ticked_by uuid,
    -- The phone's time of the last tick.
    ticked_at timestamptz,
    -- The house was replanned after the cleaning's date passed without a Finish.
    carried_over boolean NOT NULL DEFAULT false,
    -- NULL until Finish copies the to-do's text.
    frozen_text text,
    CHECK (done = (done_on IS NOT NULL)),
    PRIMARY KEY (cleaning_id, todo_id)
);

CREATE INDEX ON todo_instances (todo_id, done_on);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON todo_instances
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');
