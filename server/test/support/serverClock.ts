/** 10:00 on 2027-03-10 in Korea. */
export const INITIAL_TIME = '2027-03-10T01:00:00.000Z';

let currentTime = INITIAL_TIME;

export const serverClock = { now: () => new Date(currentTime) };

/** Sets the server's clock until the end of the test. */
export function setTime(timestamp) {
  currentTime = timestamp;
}
