import { systemClock } from './clock';
import { createChangeScheduler } from './createChangeScheduler';

const LOCAL_EVENT = { topic: 'orders', deviceId: 'local' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createScheduler({ isSending = false } = {}) {
  const queue = { isSending };
  const invalidateChanged = jest.fn();
  const scheduleChanges = createChangeScheduler({
    deviceId: 'local',
    clock: systemClock,
    isSending: () => queue.isSending,
    invalidateChanged,
  });
  return { queue, invalidateChanged, scheduleChanges };
}

it('invalidates once for 50 local events that are 100 ms apart', () => {
  const { invalidateChanged, scheduleChanges } = createScheduler();

  for (let index = 0; index < 50; index++) {
    scheduleChanges([LOCAL_EVENT]);
    jest.advanceTimersByTime(100);
  }
  jest.advanceTimersByTime(300);

  expect(invalidateChanged).toHaveBeenCalledTimes(1);
});

it('defers a local event while the queue is sending', () => {
  const { invalidateChanged, scheduleChanges } = createScheduler({ isSending: true });

  scheduleChanges([LOCAL_EVENT]);
  jest.advanceTimersByTime(5000);

  expect(invalidateChanged).not.toHaveBeenCalled();
});

it('passes a deferred event once the queue is idle', () => {
  const { queue, invalidateChanged, scheduleChanges } = createScheduler({ isSending: true });
  scheduleChanges([LOCAL_EVENT]);
  jest.advanceTimersByTime(5000);

  queue.isSending = false;
  jest.advanceTimersByTime(300);

  expect(invalidateChanged).toHaveBeenCalledWith([LOCAL_EVENT]);
});

it.each([
  ['another device', { topic: 'orders', deviceId: 'remote' }],
  ['a customer', { topic: 'orders' }],
])('passes an event of %s at once while the queue is sending', (_, event) => {
  const { invalidateChanged, scheduleChanges } = createScheduler({ isSending: true });

  scheduleChanges([event]);

  expect(invalidateChanged).toHaveBeenCalledWith([event]);
});
