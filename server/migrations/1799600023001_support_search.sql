-- Up Migration

-- Punctuation separates words, so that each part of an email address or a reference is found.
CREATE FUNCTION remove_punctuation(content text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN regexp_replace(content, '[[:punct:]]', ' ', 'g');

CREATE FUNCTION to_search_vector(content text) RETURNS tsvector LANGUAGE sql IMMUTABLE
RETURN to_tsvector('simple', remove_punctuation(content));

-- Matches text with all the words, of which the last may be incomplete. NULL without any word.
CREATE FUNCTION to_search_query(search text) RETURNS tsquery LANGUAGE sql IMMUTABLE
RETURN (NULLIF(plainto_tsquery('simple', remove_punctuation(search))::text, '') || ':*')::tsquery;

-- With fastupdate, every search would also scan the list of entries that await a vacuum.
CREATE INDEX support_requests_search ON support_requests
  USING gin (to_search_vector(subject)) WITH (fastupdate = off);
CREATE INDEX support_messages_search ON support_messages
  USING gin (to_search_vector(body)) WITH (fastupdate = off);
CREATE INDEX users_search ON users
  USING gin (to_search_vector(display_name || ' ' || email)) WITH (fastupdate = off);
CREATE INDEX organisations_search ON organisations
  USING gin (to_search_vector(short_name)) WITH (fastupdate = off);

CREATE INDEX support_requests_queue ON support_requests (status, waiting_since, id)
  INCLUDE (user_id, closes_at);
