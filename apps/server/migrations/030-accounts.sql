-- A deleted member's row stays, emptied, so that the other party's deals keep their references.
create table members (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  contact_email text,
  display_name text not null,
  needs_name boolean not null default false,
  country text,
  postcode text,
  town text,
  lat double precision,
  lng double precision,
  locale text not null default 'en',
  time_zone text not null default 'Europe/Berlin',
  email_alerts boolean not null default false,
  terms_accepted_at timestamptz,
  status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
  created_at timestamptz not null,
  deleted_at timestamptz,
  purged_at timestamptz
);
create unique index members_email on members (email) where status <> 'deleted';
create index members_awaiting_purge on members (deleted_at)
  where status = 'deleted' and purged_at is null;

create table identities (
  issuer text not null,
  subject text not null,
  member_id uuid not null references members,
  primary key (issuer, subject)
);
create index identities_member on identities (member_id);

-- By address, so that a moderator can be named before their first sign-in.
create table moderators (email text primary key);

create table blocks (
  blocker_id uuid not null references members,
  blocked_id uuid not null references members,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_blocked on blocks (blocked_id, blocker_id);

create table contact_codes (
  member_id uuid primary key references members,
  email text not null,
  code_hash text not null,
  attempts integer not null default 0,
  expires_at timestamptz not null
);

-- The built-in sign-in provider. Codes are stored only as keyed hashes, and tokens not at all.
create table sign_in_users (
  subject uuid primary key,
  email text not null unique,
  confirmed boolean not null default false,
  created_at timestamptz not null
);

create table sign_in_challenges (
  session_hash text primary key,
  subject uuid not null references sign_in_users on delete cascade,
  step text not null check (step in ('sign_up', 'confirmed', 'select', 'sign_in')),
  code_hash text,
  attempts integer not null default 0,
  expires_at timestamptz not null
);
create index sign_in_challenges_subject on sign_in_challenges (subject);

-- One row for each signed-in device. Its refresh token is replaced on every use.
create table sign_in_sessions (
  id uuid primary key,
  subject uuid not null references sign_in_users on delete cascade,
  generation integer not null default 0,
  signed_in_at timestamptz not null,
  refreshed_at timestamptz not null
);
create index sign_in_sessions_subject on sign_in_sessions (subject);
