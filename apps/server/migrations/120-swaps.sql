create table shelf_items (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  game_id text not null references games,
  platform_id text not null,
  condition text,
  edition text,
  created_at timestamptz not null,
  unique (member_id, game_id, platform_id)
);
create index shelf_items_game on shelf_items (game_id);

-- What members say a barcode is, until it is learnt or a moderator decides.
create table barcode_votes (
  barcode text not null,
  member_id uuid not null references members,
  game_id text not null references games,
  platform_id text not null,
  primary key (barcode, member_id)
);
create index barcode_votes_member on barcode_votes (member_id);
create index barcode_votes_game on barcode_votes (game_id);

create table swap_settings (
  member_id uuid primary key references members,
  max_km integer not null
);

-- Whose ads, wishes or distance changed, and in which transaction. Each process keeps the want
-- graph in memory, and catches up by reading the rows that its last snapshot could not see.
create table swap_changes (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null,
  transaction_id xid8 not null default pg_current_xact_id(),
  created_at timestamptz not null
);
create index swap_changes_transaction on swap_changes (transaction_id);

-- A proposed direct swap or ring.
create table swap_proposals (
  id uuid primary key,
  ring_key text not null,
  proposer_id uuid not null references members,
  status text not null check (status in ('proposed', 'agreed', 'completed', 'dissolved')),
  reason text,
  deal_id uuid unique references deals on delete set null,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  check ((status = 'dissolved') = (reason is not null))
);
create unique index one_open_proposal_per_ring on swap_proposals (ring_key)
  where status in ('proposed', 'agreed');
create index swap_proposals_proposer on swap_proposals (proposer_id);
create index swap_proposals_expiry on swap_proposals (expires_at) where status = 'proposed';

-- The terms are copied from the ads, so that members accept exactly what they were shown.
create table swap_legs (
  proposal_id uuid not null references swap_proposals on delete cascade,
  position integer not null,
  ad_id uuid references ads on delete set null,
  game_id text not null references games,
  platform_id text not null,
  condition text not null,
  value_cents integer,
  giver_id uuid not null references members,
  receiver_id uuid not null references members,
  handover text not null check (handover in ('in_person', 'cod')),
  distance_km integer not null,
  delivery_cost_cents integer not null,
  top_up_cents integer not null,
  accepted boolean not null,
  -- Why the ad no longer stands behind this leg. Written under the ad's lock alone.
  lapse text,
  primary key (proposal_id, position),
  unique (giver_id, proposal_id)
);
create index swap_legs_ad on swap_legs (ad_id);
create index swap_legs_game on swap_legs (game_id);
create index swap_legs_receiver on swap_legs (receiver_id);

-- The matches found for a member's digests, so that each is told once.
create table swap_announcements (
  member_id uuid not null references members,
  ring_key text not null,
  rank integer not null,
  digest_id uuid,
  created_at timestamptz not null,
  primary key (member_id, ring_key)
);
