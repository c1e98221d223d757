-- Everything that is said about one target, up to the decision that closes it.
create table moderation_cases (
  id uuid primary key,
  target_type text not null check (target_type in ('ad', 'member', 'message')),
  target_id uuid not null,
  ad_id uuid references ads on delete set null,
  subject_id uuid not null references members,
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  evidence jsonb not null,
  held_for text[] not null default '{}',
  created_at timestamptz(3) not null,
  -- When it was opened, and afterwards when it was last decided. The queue is in this order.
  changed_at timestamptz(3) not null
);
create unique index moderation_cases_open on moderation_cases (target_id) where status = 'open';
create index moderation_cases_queue on moderation_cases (status, changed_at, id);
create index moderation_cases_ad on moderation_cases (ad_id);
create index moderation_cases_subject on moderation_cases (subject_id);

create table reports (
  id uuid primary key,
  case_id uuid not null references moderation_cases on delete cascade,
  reporter_id uuid references members,
  -- A visitor's address, kept only until they are told the outcome.
  visitor_email text,
  locale text not null,
  reason text not null,
  note text,
  created_at timestamptz(3) not null,
  unique (case_id, reporter_id),
  unique (case_id, visitor_email)
);
create index reports_reporter on reports (reporter_id);

create table moderation_log (
  id uuid primary key,
  action text not null,
  moderator_id uuid not null references members,
  subject_id uuid references members,
  target_type text,
  target_id uuid,
  reason text not null,
  created_at timestamptz(3) not null
);
create index moderation_log_order on moderation_log (created_at, id);
create index moderation_log_moderator on moderation_log (moderator_id);
create index moderation_log_subject on moderation_log (subject_id);

create table listed_words (
  id uuid primary key,
  word text not null,
  pattern text not null unique
);
