export default `
create table periods (
  id text primary key,
  "providerId" text not null references providers,
  "facilityId" text not null references facilities,
  "startDate" text not null,
  "endDate" text not null,
  weekdays text not null,
  "dailyStart" text not null,
  "dailyEnd" text not null,
  "slotMinutes" integer not null,
  "replacesId" text,
  status text not null,
  "reviewerReason" text,
  "endedFrom" text,
  "submittedAt" bigint,
  "decidedAt" bigint,
  "updatedAt" bigint not null,
  history text not null
);
create index periods_by_provider on periods ("providerId", "startDate", id);
create index periods_in_force on periods ("providerId", "endDate");
create index periods_by_start on periods ("startDate", id);
create index periods_by_status on periods (status, "startDate", id);
create index periods_by_facility on periods ("facilityId", "startDate", id);
create index periods_to_review on periods ("facilityId", status, "startDate", id);

-- Without these, SQLite looks for one doctor's periods among a whole facility's.
create index own_periods_by_facility on periods ("providerId", "facilityId", "startDate", id);
create index own_periods_by_status on periods ("providerId", status, "startDate", id);
create index own_periods_to_review on periods ("providerId", "facilityId", status, "startDate", id);
`;
