CREATE TABLE subscriptions (
  -- The store's identifier for the purchase. It is the key, so a receipt belongs to one account.
  transaction_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  product_id text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id);

-- Every source of Premium. A user is premium while one of their rows has not expired.
CREATE VIEW premium_entitlements AS
SELECT user_id, 'store' AS source, expires_at FROM subscriptions
UNION ALL
SELECT user_id, 'club', 'infinity' FROM club_memberships WHERE premium_granted;
