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

-- Unfinished jobs from a backup wait here until the next start has made their queues.
create table restored_jobs (
  name text not null,
  data jsonb,
  start_after timestamptz not null,
  singleton_key text
);

-- Has a row once the demo has put its invented members and ads into this store.
create table demo_mark (
  singleton boolean primary key default true check (singleton)
);
