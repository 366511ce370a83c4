export default `
create table changes (
  "providerId" text not null references providers,
  kind text not null,
  "recordId" text not null,
  revision bigint not null,
  primary key ("providerId", kind, "recordId")
);
create index changes_by_revision on changes ("providerId", revision);

create table replays (
  "callerId" text not null,
  "clientId" text not null,
  "requestHash" text not null,
  reply text not null,
  "createdAt" bigint not null,
  primary key ("callerId", "clientId")
);
create index replays_by_age on replays ("createdAt");
`;
