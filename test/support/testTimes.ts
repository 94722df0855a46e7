/** `clockTime` ("07:30") on the date and at the UTC offset of TEST_NOW. */
export const getTestTimestamp = (clockTime) => `2027-06-01T${clockTime}:00+02:00`;

export const getTestInstantMs = (clockTime) => Date.parse(getTestTimestamp(clockTime));
