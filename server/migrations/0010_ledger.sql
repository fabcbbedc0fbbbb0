CREATE TYPE purchase_status AS ENUM ('pending', 'approved', 'rejected');

CREATE TABLE purchases (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    cleaner_id uuid NOT NULL,
    description text NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    currency text NOT NULL,
    status purchase_status NOT NULL DEFAULT 'pending',
    reviewed_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE INDEX ON purchases (owner_id, cleaner_id);
CREATE INDEX ON purchases (cleaning_id);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON purchases
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

CREATE TABLE payments (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    cleaner_id uuid NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    paid_on date NOT NULL,
    note text NOT NULL,
    voided_at timestamptz,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id, cleaner_id) REFERENCES cleaners (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON payments (owner_id, cleaner_id);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON payments
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

CREATE TABLE extra_fees (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    cleaner_id uuid NOT NULL,
    -- The cancelled or reassigned cleaning that this fee pays for.
    cleaning_id uuid,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    earned_on date NOT NULL,
    note text NOT NULL,
    voided_at timestamptz,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id, cleaner_id) REFERENCES cleaners (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON extra_fees (owner_id, cleaner_id);
CREATE UNIQUE INDEX extra_fees_one_per_cleaning ON extra_fees (cleaning_id, cleaner_id)
WHERE voided_at IS NULL;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON extra_fees
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');
