-- Keys use the "C" collation so that an ordinary index serves a search by prefix.
CREATE TABLE postcodes (
  country text NOT NULL,
  key text COLLATE "C" NOT NULL,
  postcode text NOT NULL,
  town text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (country, key)
);

-- One row for each spelling of a town. Built-in towns have no postcode; imported ones have the
-- postcode that tells them from their namesakes.
CREATE TABLE towns (
  country text NOT NULL,
  key text COLLATE "C" NOT NULL,
  town text NOT NULL,
  postcode text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  population integer NOT NULL
);
CREATE INDEX towns_by_key ON towns (country, key);

CREATE TABLE place_countries (
  country text PRIMARY KEY,
  postcodes text NOT NULL CHECK (postcodes IN ('all', 'central'))
);
