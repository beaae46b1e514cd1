-- Up Migration

CREATE TABLE users (
  id          uuid PRIMARY KEY,
  secret_hash bytea NOT NULL,
  first_name  text NOT NULL
);

-- One row for each direction. Each refers to the other, so a link is mutual or absent.
CREATE TABLE friendships (
  user_id   uuid REFERENCES users ON DELETE CASCADE,
  friend_id uuid CHECK (friend_id <> user_id),
  linked_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, friend_id) INCLUDE (linked_at),
  FOREIGN KEY (friend_id, user_id) REFERENCES friendships ON DELETE CASCADE
);

-- A used code stays until it expires or its link ends, so that its redeemer's retry succeeds.
CREATE TABLE invites (
  code        text COLLATE "C" PRIMARY KEY,
  created_by  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at  timestamptz NOT NULL,
  redeemed_by uuid,
  UNIQUE (created_by, redeemed_by),
  FOREIGN KEY (created_by, redeemed_by) REFERENCES friendships ON DELETE CASCADE
);
CREATE UNIQUE INDEX one_unused_invite ON invites (created_by) WHERE redeemed_by IS NULL;
CREATE INDEX ON invites (expires_at);

-- Notes in transit: at most one from each friend.
CREATE TABLE notes (
  recipient_id uuid,
  sender_id    uuid,
  event_id     uuid NOT NULL,
  sent_at      timestamptz NOT NULL,
  text         text NOT NULL,
  PRIMARY KEY (recipient_id, sender_id),
  FOREIGN KEY (recipient_id, sender_id) REFERENCES friendships ON DELETE CASCADE
);
CREATE INDEX ON notes (sent_at);

-- Down Migration

DROP TABLE notes, invites, friendships, users;
