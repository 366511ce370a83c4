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
`;
