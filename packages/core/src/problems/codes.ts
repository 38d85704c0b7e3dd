export const errorStatuses = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  women_only: 403,
  not_available: 403,
  chat_closed: 403,
  suspended: 403,
  email_unverified: 403,
  not_found: 404,
  profile_missing: 404,
  table_full: 409,
  overlap: 409,
  table_closed: 409,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;
