-- Kept only so that it can be revoked. A row can precede its platform identity, during sign-up.
create table apple_authorizations (
  subject text primary key,
  client_id text not null,
  refresh_token text not null
);
