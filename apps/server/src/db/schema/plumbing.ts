import type { ColumnType, Generated } from 'kysely';

/** Read as a value, written as JSON text. */
export type Json<Value> = ColumnType<Value, string, string>;

export interface PlumbingSchema {
  secrets: { name: string; value: string };
  jobs: {
    id: Generated<number>;
    kind: string;
    payload: Json<unknown>;
    dueAt: Date;
    attempts: Generated<number>;
  };
  rateLimits: { key: string; hits: number; resetsAt: Date };
}
