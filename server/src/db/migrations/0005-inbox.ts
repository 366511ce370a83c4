export default `
create table notifications (
  id text primary key,
  "providerId" text not null references providers,
  "facilityId" text not null references facilities,
  kind text not null,
  "refType" text not null,
  "refId" text not null,
  title text not null,
  body text not null,
  "readAt" bigint,
  "createdAt" bigint not null
);
create index notifications_by_provider on notifications ("providerId", "createdAt", id);
create index notifications_unread on notifications ("providerId", "facilityId")
  where "readAt" is null;
`;
