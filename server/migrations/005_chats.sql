CREATE TABLE chats (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  invite_id uuid NOT NULL UNIQUE REFERENCES invites,
  last_sequence int NOT NULL DEFAULT 0
);

CREATE TABLE messages (
  chat_id uuid NOT NULL REFERENCES chats,
  sequence int NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  request_id uuid NOT NULL,
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (chat_id, sequence),
  UNIQUE (sender_id, request_id)
);

CREATE TABLE chat_reads (
  user_id uuid NOT NULL REFERENCES users,
  chat_id uuid NOT NULL REFERENCES chats,
  last_read_sequence int NOT NULL,
  PRIMARY KEY (user_id, chat_id)
);
