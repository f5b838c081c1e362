-- Up Migration

CREATE TABLE support_requests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  subject text NOT NULL,
  category text NOT NULL
    CHECK (category IN ('account', 'project', 'costs', 'reporting', 'other')),
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'awaitingUser', 'inProgress', 'resolved', 'closed')),
  app_version text NOT NULL,
  platform text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  -- Orders the queue. A user's follow-up to their own message leaves it unchanged.
  waiting_since timestamptz NOT NULL,
  resolved_at timestamptz,
  closes_at timestamptz,
  CHECK ((status = 'resolved') = (closes_at IS NOT NULL))
);

CREATE INDEX support_requests_user ON support_requests (user_id);
CREATE INDEX support_requests_closing ON support_requests (closes_at) WHERE closes_at IS NOT NULL;

-- A request's description is its first message.
CREATE TABLE support_messages (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  request_id uuid NOT NULL REFERENCES support_requests ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  from_agent boolean NOT NULL,
  is_information_request boolean NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL,
  CHECK (from_agent OR NOT is_information_request)
);

CREATE INDEX support_messages_request ON support_messages (request_id, sequence_number);

CREATE TABLE support_message_attachments (
  message_id uuid NOT NULL REFERENCES support_messages ON DELETE CASCADE,
  attachment_id uuid NOT NULL REFERENCES attachments,
  position integer NOT NULL,
  PRIMARY KEY (message_id, attachment_id)
);

CREATE INDEX support_message_attachments_attachment ON support_message_attachments (attachment_id);
