-- Up Migration

-- A user receives every topic that has no row here.
CREATE TABLE email_opt_outs (
  user_id uuid NOT NULL REFERENCES users,
  topic text NOT NULL CHECK (topic IN ('returnedItems', 'reminders', 'weeklyDigest')),
  PRIMARY KEY (user_id, topic)
);

-- The first day of the latest interval (a day for reminders, a week for the digest) in which the
-- topic was handled for the user.
CREATE TABLE email_throttles (
  user_id uuid NOT NULL REFERENCES users,
  topic text NOT NULL CHECK (topic IN ('reminders', 'weeklyDigest')),
  interval_start date NOT NULL,
  PRIMARY KEY (user_id, topic)
);

-- History selects events by a prefix of entity_id, which is an index range only in byte order.
ALTER TABLE audit_events ALTER entity_id TYPE text COLLATE "C";
