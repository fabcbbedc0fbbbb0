-- Publishes "<table> <owner id> [<cleaner id>]" on the row_changes channel.
-- The trigger's arguments name the owner id column and, where the row has one, the cleaner id
-- column. Both versions of an updated row are published, so a reassignment reaches both cleaners.
-- PostgreSQL delivers equal payloads of one transaction once.
CREATE FUNCTION publish_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    row_version jsonb;
BEGIN
    FOREACH row_version IN ARRAY ARRAY[to_jsonb(OLD), to_jsonb(NEW)] LOOP
        CONTINUE WHEN row_version IS NULL;
        PERFORM pg_notify(
            'row_changes',
            concat_ws(' ', TG_TABLE_NAME, row_version ->> TG_ARGV[0], row_version ->> TG_ARGV[1])
        );
    END LOOP;
    RETURN NULL;
END
$$;

-- Publishes the same payloads once per INSERT statement, for the tables into which a sync inserts
-- thousands of rows. The trigger names its transition table inserted_rows.
CREATE FUNCTION publish_inserted_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('row_changes', concat_ws(' ', TG_TABLE_NAME, owner_id, cleaner_id))
    FROM inserted_rows GROUP BY owner_id, cleaner_id;
    RETURN NULL;
END
$$;
