export default `
create table facilities (
  id text primary key,
  name text not null,
  type text not null,
  timezone text not null
);

create table providers (
  id text primary key,
  username text unique,
  email text unique,
  "fullName" text not null,
  specialty text not null,
  "licenseNumber" text not null,
  phone text not null,
  languages text not null,
  "verifiedFields" text not null,
  "passwordHash" text not null,
  "temporaryUntil" bigint,
  "disabledAt" bigint,
  revision bigint not null default 0,
  "reloadBefore" bigint not null default 0
);

create table authorizations (
  "providerId" text not null references providers,
  "facilityId" text not null references facilities,
  "withdrawnAt" bigint,
  primary key ("providerId", "facilityId")
);
create index authorizations_by_facility on authorizations ("facilityId", "providerId");

create table keys (
  id text primary key,
  "facilityId" text not null references facilities,
  name text not null,
  role text not null,
  "secretHash" text not null unique,
  "createdAt" bigint not null
);

create table sessions (
  id text primary key,
  "providerId" text not null references providers,
  "deviceName" text not null,
  temporary integer not null,
  "createdAt" bigint not null,
  "lastUsedAt" bigint not null,
  "expiresAt" bigint not null,
  "endedAt" bigint
);
create index sessions_by_provider on sessions ("providerId", "expiresAt");

create table "tokenPairs" (
  "accessHash" text primary key,
  "refreshHash" text not null unique,
  "sessionId" text not null references sessions,
  "parentHash" text,
  "accessExpiresAt" bigint not null,
  "retiredAt" bigint
);
create index token_pairs_by_session on "tokenPairs" ("sessionId", "retiredAt");
create index token_pairs_by_age on "tokenPairs" ("accessExpiresAt");

create table "signInWaits" (
  "identifierHash" text not null,
  address text not null,
  failures integer not null,
  "lastFailedAt" bigint not null,
  primary key ("identifierHash", address)
);
create index sign_in_waits_by_age on "signInWaits" ("lastFailedAt");

create table "signInFailures" (
  "identifierHash" text not null,
  at bigint not null
);
create index sign_in_failures_by_identifier on "signInFailures" ("identifierHash", at);
create index sign_in_failures_by_age on "signInFailures" (at);

create table "knownAddresses" (
  "providerId" text not null references providers,
  address text not null,
  "signedInAt" bigint not null,
  primary key ("providerId", address)
);
create index known_addresses_by_age on "knownAddresses" ("signedInAt");

create table "resetCodes" (
  id text primary key,
  "providerId" text not null references providers,
  "codeHash" text not null,
  "triesLeft" integer not null,
  "createdAt" bigint not null
);
create index reset_codes_by_provider on "resetCodes" ("providerId", "createdAt");

create table audit (
  id text primary key,
  at bigint not null,
  action text not null,
  "by" text not null,
  "providerId" text,
  "facilityId" text,
  detail text not null
);
create index audit_by_time on audit (at, id);
create index audit_by_provider on audit ("providerId", at, id);

create table "auditReaders" (
  "readerId" text not null,
  "entryAt" bigint not null,
  "entryId" text not null,
  primary key ("readerId", "entryAt", "entryId")
);
`;
