/** Stands where a figure, a date or a phone number is missing. */
export const NO_VALUE = '–';
