export const COMMON_PROBLEMS = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  outside_territory: 403,
  account_suspended: 403,
  not_found: 404,
  place_not_found: 404,
  too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
