export interface AuditTables {
  audit: {
    id: string;
    at: number;
    action: string;
    by: string;
    providerId: string | null;
    facilityId: string | null;
    detail: string;
  };
  /** The facilities that may read each entry, fixed when it was written. */
  auditReaders: {readerId: string; entryAt: number; entryId: string};
}
