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
}
