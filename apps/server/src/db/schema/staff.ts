import type { ApprovalMode } from '@sdt/core';
import type { AuditAction, OfferStatus } from '@sdt/core/staff';
import type { Generated, Selectable } from 'kysely';

export interface StaffSchema {
  originalDrafts: {
    id: string;
    title: string;
    description: Generated<string>;
    themeId: string;
    venueId: string;
    startLocal: string;
    durationMin: number;
    seats: number;
    womenOnly: Generated<boolean>;
    approvalMode: ApprovalMode;
    repeatWeekly: Generated<boolean>;
  };
  hostOffers: { originalId: string; memberId: string; status: OfferStatus };
  auditLog: {
    id: Generated<number>;
    action: AuditAction;
    /** Null for the command line. */
    staffId: string | null;
    memberId: string | null;
    subject: string;
    note: string;
    createdAt: Date;
  };
}

export type DraftRow = Selectable<StaffSchema['originalDrafts']>;
