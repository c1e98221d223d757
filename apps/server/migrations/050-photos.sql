create table photos (
  id uuid primary key,
  owner_id uuid not null references members (id),
  width integer not null,
  height integer not null,
  created_at timestamptz(3) not null,
  -- When the sweep next looks at this photo. Null once it was found in use by an ad.
  sweep_at timestamptz(3)
);

create index photos_owner on photos (owner_id, created_at);
create index photos_sweep on photos (sweep_at) where sweep_at is not null;
