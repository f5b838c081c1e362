-- Up Migration

ALTER TABLE partners ADD COLUMN version integer NOT NULL DEFAULT 1;
