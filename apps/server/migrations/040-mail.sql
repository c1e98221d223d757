-- Mail that is still to be handed over. A row goes once it is sent or given up.
create table mail_outbox (
  id uuid primary key,
  kind text not null,
  member_id uuid references members on delete cascade,
  address text not null,
  locale text not null,
  -- Null for kinds that are written at the moment of sending.
  letter jsonb,
  -- Other members whose name or words the letter shows, so that their purge finds it.
  about uuid[] not null default '{}',
  -- Among mails that are due, a lower rank leaves first.
  rank smallint not null default 0,
  due_at timestamptz not null,
  attempts integer not null default 0,
  first_attempt_at timestamptz,
  -- An attempt ended without an answer, so the recipient may already have it.
  maybe_sent boolean not null default false
);
create index mail_outbox_due on mail_outbox (rank, due_at, id);
create index mail_outbox_member on mail_outbox (member_id);

create table mail_blocks (
  address text primary key,
  cause text not null check (cause in ('bounce', 'complaint', 'unsubscribe')),
  created_at timestamptz not null
);

create table mail_webhook_tokens (
  token text primary key,
  signed_at timestamptz not null
);

-- Filled only while the web inbox is on.
create table dev_inbox (
  id uuid primary key,
  address text not null,
  subject text not null,
  text text not null,
  html text not null,
  headers jsonb not null,
  about uuid[] not null,
  received_at timestamptz not null
);
create index dev_inbox_address on dev_inbox (address, id);

create table push_devices (
  token text primary key,
  member_id uuid not null references members on delete cascade,
  seen_at timestamptz not null
);
create index push_devices_member on push_devices (member_id);

create table push_outbox (
  id uuid primary key default gen_random_uuid(),
  token text not null references push_devices on delete cascade,
  title text not null,
  body text not null,
  path text not null,
  about uuid[] not null,
  queued_at timestamptz not null,
  due_at timestamptz not null
);
create index push_outbox_due on push_outbox (due_at);
create index push_outbox_token on push_outbox (token);

-- Expo reports most dead tokens later, in a receipt for the ticket.
create table push_tickets (
  id text primary key,
  token text not null references push_devices on delete cascade,
  sent_at timestamptz not null
);
create index push_tickets_token on push_tickets (token);
