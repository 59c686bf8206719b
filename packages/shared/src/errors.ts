import type { Catalogue } from './i18n';

export type ErrorCode = keyof Catalogue['errors'];

export const errorStatus: Record<ErrorCode, number> = {
  invalid: 400,
  unreadable: 400,
  driver_required: 400,
  place_required: 400,
  unknown_zone: 400,
  customer_type_not_taken: 400,
  cash_short: 400,
  not_an_image: 400,
  approver_required: 400,
  unauthenticated: 401,
  wrong_code: 401,
  bad_signature: 401,
  forbidden: 403,
  approval_refused: 403,
  proof_required: 403,
  wrong_proof: 403,
  pin_too_new: 403,
  manager_too_new: 403,
  own_email: 403,
  own_item: 403,
  desk_may_not_validate: 403,
  pass_needs_manager: 403,
  not_found: 404,
  employee_not_found: 404,
  stale_version: 409,
  token_in_use: 409,
  illegal_move: 409,
  driver_unavailable: 409,
  site_inactive: 409,
  service_closed: 409,
  payment_due: 409,
  nothing_owed: 409,
  quote_changed: 409,
  already_paid: 409,
  reference_used: 409,
  refund_too_high: 409,
  bank_confirmed: 409,
  already_corrected: 409,
  already_closed: 409,
  already_continued: 409,
  already_exists: 409,
  key_reused: 409,
  too_many_photos: 409,
  no_payee: 409,
  email_in_use: 409,
  employee_code_in_use: 409,
  employee_ambiguous: 409,
  employee_codes_clash: 409,
  employees_listed_twice: 409,
  badge_in_use: 409,
  tenant_name_in_use: 409,
  already_validated: 409,
  not_covered: 409,
  tenant_limit_reached: 409,
  month_not_over: 409,
  paid_meanwhile: 409,
  tenant_not_at_site: 409,
  tenant_has_passes: 409,
  no_pass_price: 409,
  pass_overlaps: 409,
  pass_ended: 409,
  cards_off: 409,
  edit_clash: 409,
  has_open_vehicles: 409,
  not_erasable: 409,
  guest_erased: 409,
  tariff_in_use: 409,
  tariff_name_in_use: 409,
  price_too_high: 409,
  site_fixed: 409,
  currency_fixed: 409,
  last_manager: 409,
  organisation_required: 409,
  ticket_replaced: 410,
  too_large: 413,
  too_many_requests: 429,
  pin_locked: 429,
  internal: 500,
  unavailable: 503,
  mail_unavailable: 503,
  photos_unavailable: 503,
};

/** A message for each refused field, or the figures behind a refusal, such as the right total. */
export type ErrorDetails = Record<string, string | number>;

/** A rule said no. The API turns it into a failure envelope. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly errors?: ErrorDetails,
  ) {
    super(code);
  }
}

export interface Failure {
  success: false;
  code: ErrorCode;
  message: string;
  errors?: ErrorDetails;
}

export type Envelope<T> = { success: true; data: T } | Failure;
