-- Up Migration

-- mime_type and size_bytes are the client's claim until the upload is complete and verified.
CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  file_name text NOT NULL,
  mime_type text NOT NULL
    CHECK (mime_type IN ('image/jpeg', 'image/png', 'image/heic', 'application/pdf')),
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  upload_state text NOT NULL DEFAULT 'pending'
    CHECK (upload_state IN ('pending', 'uploaded', 'failed')),
  storage_key text UNIQUE,
  created_at timestamptz NOT NULL,
  CHECK ((upload_state = 'uploaded') = (storage_key IS NOT NULL))
);

CREATE FUNCTION reject_attachment_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'An uploaded attachment is immutable: id=%', OLD.id;
END;
$$;

CREATE TRIGGER attachments_immutable BEFORE UPDATE ON attachments
  FOR EACH ROW WHEN (OLD.upload_state = 'uploaded') EXECUTE FUNCTION reject_attachment_update();

ALTER TABLE cost_items ADD COLUMN attachment_id uuid REFERENCES attachments;

CREATE INDEX cost_items_attachment ON cost_items (attachment_id);

-- A snapshot keeps every file that its claim lists under the key "attachmentIds", at any depth.
ALTER TABLE statement_snapshots ADD COLUMN attachment_ids jsonb
  GENERATED ALWAYS AS (jsonb_path_query_array(claim, 'strict $.**.attachmentIds[*]')) STORED;

CREATE INDEX statement_snapshots_attachments ON statement_snapshots USING gin (attachment_ids);
