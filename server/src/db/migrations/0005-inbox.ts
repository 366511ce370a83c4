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

create table "deviceTokens" (
  token text primary key,
  "sessionId" text not null unique references sessions on delete cascade,
  platform text not null,
  "updatedAt" bigint not null
);

create table threads (
  id text primary key,
  "providerId" text not null references providers,
  "facilityId" text not null references facilities,
  subject text not null,
  "lastMessageAt" bigint not null,
  "lastSenderRole" text not null,
  "unreadForProvider" integer not null
);
create index threads_by_time on threads ("lastMessageAt", id);
create index threads_by_provider on threads ("providerId", "lastMessageAt", id);
create index threads_by_facility on threads ("facilityId", "lastMessageAt", id);

create table messages (
  id text primary key,
  "threadId" text not null references threads,
  "providerId" text not null references providers,
  "facilityId" text not null references facilities,
  "senderRole" text not null,
  text text not null,
  "sentAt" bigint not null,
  "clientId" text
);
create index messages_by_thread on messages ("threadId", "sentAt", id);

create table feedback (
  id text primary key,
  "providerId" text not null references providers,
  "facilityId" text not null references facilities,
  type text not null,
  subject text not null,
  body text not null,
  status text not null,
  "adminReply" text,
  "createdAt" bigint not null
);
create index feedback_by_time on feedback ("createdAt", id);
create index feedback_by_status on feedback (status, "createdAt", id);
create index feedback_by_provider on feedback ("providerId", "createdAt", id);
create index feedback_by_facility on feedback ("facilityId", "createdAt", id);
create index feedback_by_facility_and_status on feedback ("facilityId", status, "createdAt", id);
`;
