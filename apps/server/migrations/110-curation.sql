CREATE TABLE game_requests (
  id uuid PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members,
  title text NOT NULL,
  title_key text COLLATE "C" NOT NULL,
  platform_id text,
  status text NOT NULL CHECK (status IN ('open', 'added', 'declined')),
  game_id text REFERENCES games,
  reason text,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX game_requests_open ON game_requests (title_key, member_id) WHERE status = 'open';
CREATE INDEX game_requests_by_member ON game_requests (member_id, id);
CREATE INDEX game_requests_by_game ON game_requests (game_id);

-- Pictures that moderators uploaded, so that those which no game uses can be removed.
CREATE TABLE game_art (
  name text PRIMARY KEY,
  created_at timestamptz NOT NULL
);

-- Catalogue files that moderators uploaded. The file itself waits in the photo store.
CREATE TABLE catalogue_uploads (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  status text NOT NULL CHECK (status IN ('checking', 'checked', 'importing', 'imported', 'failed')),
  report jsonb,
  failure jsonb,
  created_at timestamptz NOT NULL
);

-- Where each source's next sync begins.
CREATE TABLE catalogue_syncs (
  source text PRIMARY KEY,
  bookmark jsonb NOT NULL
);
