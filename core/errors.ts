/** Every refusal that the API gives. Clients translate by the code. */
export const apiErrors = {
  malformed: { status: 400, message: 'The request is malformed' },
  not_signed_in: { status: 401, message: 'Sign in to continue' },
  wrong_credentials: { status: 401, message: 'Wrong email or password' },
  wrong_code: { status: 401, message: 'That code is wrong or has expired' },
  wrong_role: { status: 403, message: 'Your account cannot do this' },
  account_suspended: { status: 403, message: 'This account is suspended' },
  not_found: { status: 404, message: 'Not found' },
  slot_taken: { status: 409, message: 'Slot no longer available' },
  too_large: { status: 413, message: 'The request is too large' },

  role_fixed: {
    status: 422,
    message: 'An account keeps the role it chose first',
  },
  wrong_current_password: {
    status: 422,
    message: 'The current password is wrong',
  },
  address_not_found: {
    status: 422,
    message:
      'We could not find this address. Add the town or commune and its county',
  },
  not_a_slot: { status: 422, message: 'The dentist does not offer this time' },
  time_passed: { status: 422, message: 'This time has passed' },
  too_far_back: {
    status: 422,
    message: 'An appointment can start at most 24 hours ago',
  },
  too_far_ahead: {
    status: 422,
    message: 'You can book at most twelve months ahead',
  },
  too_many_pending: {
    status: 422,
    message:
      'You already have 3 pending requests. Wait for an answer or cancel one',
  },
  too_late_for_patient: {
    status: 422,
    message: 'The appointment starts in less than 2 hours. Contact the dentist',
  },
  already_started: {
    status: 422,
    message: 'The appointment has already started',
  },
  not_ended: { status: 422, message: 'The appointment has not ended yet' },
  wrong_status: {
    status: 422,
    message: 'The status of the appointment does not allow this',
  },
  stale_version: {
    status: 422,
    message: 'The appointment has changed. Refresh and try again',
  },
  move_pending: {
    status: 422,
    message: 'You have already asked to move this appointment',
  },
  earlier_times_off: {
    status: 422,
    message: 'This dentist does not offer earlier times',
  },
  offer_closed: { status: 422, message: 'This offer is no longer open' },
  list_full: {
    status: 422,
    message: 'This list is full. Remove an entry first',
  },
  account_deleted: {
    status: 422,
    message: 'This person has deleted their account',
  },
  conversation_blocked: {
    status: 422,
    message: 'This conversation is blocked',
  },

  too_often: { status: 429, message: 'Too many attempts. Try again later' },
  internal: { status: 500, message: 'Something went wrong on our side' },
  unavailable: {
    status: 503,
    message: 'Molaro is unavailable. Try again shortly',
  },
} as const;

export type ErrorCode = keyof typeof apiErrors;

/** What can be wrong with one field. An error's `fields` holds these codes. */
export const fieldProblems = {
  required: 'is required',
  invalid: 'is not valid',
  too_long: 'is too long',
  out_of_range: 'is out of range',
  invalid_characters: 'holds characters that cannot be stored',
  invalid_email: 'is not an email address',
  invalid_phone: 'is not a phone number such as +40 721 234 567',
  invalid_code: 'must be six digits',
  invalid_password: 'must be 8 to 128 characters',
  invalid_birth_year: 'must be a year from 1900 until now',
  invalid_date: 'must be a date such as 2027-02-01, from 2000 to 2099',
  invalid_instant:
    'must be an instant such as 2027-02-01T08:00:00Z, from 2000 to 2099',
  invalid_time: 'must be a time such as 09:30',
  invalid_slot_length: 'must be 15 to 120 minutes',
  invalid_visit_length: 'must give a length of 5 minutes to 12 hours',
  end_before_start: 'must come after the start',
  range_too_long: 'makes the range too long',
  overlapping_hours: 'overlaps other hours on that day',
} as const;

export type FieldProblem = keyof typeof fieldProblems;

export function isFieldProblem(code: string): code is FieldProblem {
  return code in fieldProblems;
}
