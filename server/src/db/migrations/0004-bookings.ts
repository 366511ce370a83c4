export default `
create table bookings (
  id text primary key,
  "providerId" text not null references providers,
  "facilityId" text not null references facilities,
  "patientName" text not null,
  "patientAge" integer not null,
  "patientSex" text not null,
  "patientPhone" text not null,
  "visitType" text not null,
  "startAt" bigint not null,
  "endAt" bigint not null,
  status text not null,
  "patientNotes" text not null,
  "staffNotes" text not null,
  "providerNote" text not null,
  "affectedBy" text,
  resolution text not null,
  "proposedStartAt" bigint,
  history text not null,
  "updatedAt" bigint not null
);
create index bookings_by_provider on bookings ("providerId", "startAt", id);
create index bookings_by_facility on bookings ("facilityId", "startAt", id);
create index bookings_by_start on bookings ("startAt", id);
create index affected_by_provider on bookings ("providerId", "startAt", id)
  where "affectedBy" is not null;
create index affected_by_facility on bookings ("facilityId", "startAt", id)
  where "affectedBy" is not null;
create index affected_by_start on bookings ("startAt", id)
  where "affectedBy" is not null;
create index affected_by_resolution on bookings (resolution, "startAt", id)
  where "affectedBy" is not null;
create index affected_to_decide on bookings ("facilityId", resolution, "startAt", id)
  where "affectedBy" is not null;
create index proposals_by_provider on bookings ("providerId", "proposedStartAt")
  where "proposedStartAt" is not null;

create table unavailability (
  id text primary key,
  "providerId" text not null references providers,
  "startAt" bigint not null,
  "endAt" bigint not null,
  "reasonCategory" text not null,
  note text not null,
  affected text not null,
  "endedAt" bigint,
  "createdAt" bigint not null
);
create index unavailability_by_provider on unavailability ("providerId", "createdAt", id);
create index unavailability_by_end on unavailability ("providerId", "endAt");
`;
