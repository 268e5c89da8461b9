import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useToday';

afterEach(() => jest.useRealTimers());

it('useToday changes at midnight in Korea', () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T14:59:59Z') });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe('2027-01-09');
});
