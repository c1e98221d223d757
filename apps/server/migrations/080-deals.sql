-- Threads, offers and deal legs copy the game, platform and condition from their ad, so that
-- they still say what was agreed after the ad is edited or purged.

create table deals (
  id uuid primary key,
  kind text not null check (kind in ('sale', 'swap', 'ring')),
  status text not null check (status in ('open', 'completed', 'cancelled')),
  reason text,
  created_at timestamptz not null,
  ended_at timestamptz,
  check ((status = 'open') = (ended_at is null)),
  unique (id, status)
);

create table deal_parties (
  deal_id uuid not null references deals on delete cascade,
  member_id uuid not null references members,
  confirmation text not null check (confirmation in ('not_needed', 'awaited', 'given')),
  primary key (deal_id, member_id)
);
create index on deal_parties (member_id);

-- One game changing hands.
create table deal_legs (
  deal_id uuid not null,
  position integer not null,
  -- Follows the deal through the foreign key, so that the index below can see it.
  deal_status text not null,
  ad_id uuid references ads on delete set null,
  game_id text not null references games,
  platform_id text not null,
  condition text not null,
  giver_id uuid not null,
  receiver_id uuid not null,
  -- Both are paid by the receiver. Only a sale has a price.
  price_cents integer check (price_cents > 0),
  top_up_cents integer not null default 0 check (top_up_cents >= 0),
  handover text not null check (handover in ('in_person', 'cod')),
  delivery_cost_cents integer not null default 0 check (delivery_cost_cents >= 0),
  primary key (deal_id, position),
  check (giver_id <> receiver_id),
  foreign key (deal_id, deal_status) references deals (id, status)
    on update cascade on delete cascade,
  foreign key (deal_id, giver_id) references deal_parties on delete cascade,
  foreign key (deal_id, receiver_id) references deal_parties on delete cascade
);
create unique index one_deal_per_ad on deal_legs (ad_id) where deal_status <> 'cancelled';
create index on deal_legs (ad_id);
create index on deal_legs (game_id, platform_id);

create table ratings (
  id uuid primary key,
  deal_id uuid not null,
  deal_status text not null default 'completed' check (deal_status = 'completed'),
  rater_id uuid not null,
  rated_id uuid not null,
  stars integer not null check (stars between 1 and 5),
  comment text not null,
  created_at timestamptz not null,
  check (rater_id <> rated_id),
  unique (deal_id, rater_id, rated_id),
  foreign key (deal_id, deal_status) references deals (id, status) on delete cascade,
  foreign key (deal_id, rater_id) references deal_parties on delete cascade,
  foreign key (deal_id, rated_id) references deal_parties on delete cascade
);
create index on ratings (rated_id, created_at desc, id desc) include (stars);
create index on ratings (rater_id);

create table threads (
  id uuid primary key,
  ad_id uuid references ads on delete set null,
  buyer_id uuid not null references members,
  seller_id uuid not null references members,
  game_id text not null references games,
  platform_id text not null,
  condition text not null,
  last_position integer not null default 0,
  created_at timestamptz not null,
  check (buyer_id <> seller_id),
  unique (ad_id, buyer_id)
);
create index on threads (buyer_id);
create index on threads (seller_id);
create index on threads (game_id);

-- Each side's view of a thread. It appears with the thread's first entry.
create table thread_readers (
  thread_id uuid not null references threads on delete cascade,
  member_id uuid not null references members,
  role text not null check (role in ('buyer', 'seller')),
  active_at timestamptz not null,
  unread_messages integer not null,
  offer_news boolean not null,
  read_position integer not null default 0,
  -- Whether a mail has told of the unread messages. Reading them clears it.
  reminded boolean not null default false,
  primary key (thread_id, member_id)
);
create index on thread_readers (member_id, active_at desc, thread_id desc);
create index on thread_readers (member_id) where unread_messages > 0 or offer_news;

create table offers (
  id uuid primary key,
  thread_id uuid not null references threads on delete cascade,
  ad_id uuid references ads on delete set null,
  buyer_id uuid not null references members,
  seller_id uuid not null references members,
  author_id uuid not null,
  parent_offer_id uuid unique references offers on delete set null deferrable initially deferred,
  game_id text not null references games,
  platform_id text not null,
  condition text not null,
  type text not null check (type in ('buy', 'price', 'exchange')),
  amount_cents integer check (amount_cents > 0),
  offered_game_id text references games,
  offered_platform_id text,
  offered_condition text,
  offered_ad_id uuid references ads on delete set null,
  top_up_amount_cents integer check (top_up_amount_cents > 0),
  top_up_payer text check (top_up_payer in ('buyer', 'seller')),
  handover text not null check (handover in ('in_person', 'cod')),
  delivery_cost_cents integer not null check (delivery_cost_cents >= 0),
  status text not null check (
    status in ('pending', 'accepted', 'declined', 'countered', 'withdrawn', 'expired', 'cancelled')
  ),
  reason text,
  deal_id uuid unique references deals,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  check (buyer_id <> seller_id),
  check (author_id in (buyer_id, seller_id)),
  check ((type = 'exchange') = (amount_cents is null)),
  check ((type = 'exchange') = (offered_game_id is not null)),
  check ((top_up_amount_cents is null) = (top_up_payer is null)),
  check ((status in ('accepted', 'cancelled')) = (deal_id is not null))
);
create unique index one_pending_offer_per_buyer on offers (ad_id, buyer_id)
  where status = 'pending';
create unique index one_accepted_offer_per_ad on offers (ad_id) where status = 'accepted';
create index on offers (buyer_id, created_at desc, id desc);
create index on offers (seller_id, created_at desc, id desc);
create index on offers (thread_id, created_at desc, id desc);
create index on offers (seller_id, ad_id) where status = 'pending';
create index on offers (expires_at) where status = 'pending';
create index on offers (ad_id);
create index on offers (offered_ad_id) where offered_ad_id is not null;
create index on offers (game_id);
create index on offers (offered_game_id) where offered_game_id is not null;

-- A thread's timeline: what people write, the offers they make and what became of them.
create table messages (
  id uuid primary key,
  thread_id uuid not null references threads on delete cascade,
  position integer not null,
  kind text not null,
  sender_id uuid references members,
  -- An offer's message is the body of its entry.
  body text not null,
  hidden boolean not null default false,
  -- Chosen by the sender's device, so that sending again after a lost reply adds nothing.
  client_id uuid,
  offer_id uuid references offers on delete cascade,
  created_at timestamptz not null,
  check ((kind = 'text') = (offer_id is null)),
  unique (thread_id, position),
  unique (sender_id, client_id)
);
create index on messages (offer_id) where offer_id is not null;
