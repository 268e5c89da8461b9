/** 10:00 on Wednesday 2027-01-06 in Korea, so that no run crosses a Korean midnight. */
const START_TIME = '2027-01-06T01:00:00.000Z';

/** Starts the clock that the test server and the test workers share. Processes forked afterwards inherit it. */
export function startTestClock() {
  process.env.TEST_CLOCK_OFFSET_MS = String(Date.parse(START_TIME) - Date.now());
}

const getSystemTime = Date.now;

/** Returns the time of the test clock, in milliseconds since the epoch. */
export function getTestTime() {
  return getSystemTime() + Number(process.env.TEST_CLOCK_OFFSET_MS);
}
