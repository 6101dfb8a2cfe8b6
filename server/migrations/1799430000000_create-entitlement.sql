-- Up Migration
CREATE TABLE entitlement (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple's original transaction id, or the SHA-256 of Google's purchase token.
  payment_id text NOT NULL,
  install_id uuid NOT NULL,
  unlocked boolean NOT NULL,
  verified_at timestamptz NOT NULL,
  PRIMARY KEY (store, payment_id, install_id)
);

-- Down Migration
DROP TABLE entitlement;
