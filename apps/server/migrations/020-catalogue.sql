CREATE TABLE games (
  id text PRIMARY KEY,
  title text NOT NULL,
  title_key text COLLATE "C" NOT NULL,
  cover_url text,
  description text NOT NULL DEFAULT '',
  screenshot_urls jsonb NOT NULL DEFAULT '[]',
  video_urls jsonb NOT NULL DEFAULT '[]',
  aliases jsonb NOT NULL DEFAULT '[]',
  credits jsonb NOT NULL DEFAULT '[]',
  -- How well known the game is, from 0 to 100. It orders equally good matches.
  fame smallint NOT NULL DEFAULT 0,
  -- Who last wrote each field, so that an import never undoes a moderator's edit.
  origins jsonb NOT NULL DEFAULT '{}',
  -- Writers take turns, so revisions follow commit order: a process catches up by reading the
  -- games that are newer than those it has seen.
  revision integer NOT NULL
);
CREATE INDEX games_by_title_key ON games (title_key);
CREATE INDEX games_by_revision ON games (revision);

CREATE TABLE game_platforms (
  game_id text NOT NULL REFERENCES games ON DELETE CASCADE,
  platform_id text NOT NULL,
  release_year smallint,
  PRIMARY KEY (game_id, platform_id)
);

-- Which game each imported row went to: "igdb:3340", or for a row without an id what it said.
CREATE TABLE game_sources (
  ref text COLLATE "C" PRIMARY KEY,
  game_id text NOT NULL REFERENCES games ON DELETE CASCADE
);
CREATE INDEX game_sources_by_game ON game_sources (game_id);

-- The ids of merged games, which links and drafts still hold.
CREATE TABLE game_redirects (
  old_id text PRIMARY KEY,
  game_id text NOT NULL REFERENCES games ON DELETE CASCADE,
  revision integer NOT NULL
);
CREATE INDEX game_redirects_by_game ON game_redirects (game_id);

CREATE TABLE game_barcodes (
  barcode text PRIMARY KEY,
  game_id text NOT NULL REFERENCES games ON DELETE CASCADE,
  platform_id text,
  origin text NOT NULL CHECK (origin IN ('file', 'members', 'moderator'))
);
CREATE INDEX game_barcodes_by_game ON game_barcodes (game_id);
