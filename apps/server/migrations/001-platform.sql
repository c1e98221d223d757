create extension if not exists pg_trgm;
create extension if not exists cube;

-- Generated keys live here so that every process and every backup has them.
create table secrets (
  name text primary key,
  value text not null
);

-- Unlogged: counters are rewritten all the time and are not worth a disk sync.
create unlogged table rate_counters (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);
