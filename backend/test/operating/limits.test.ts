import { expect, onTestFinished, test, vi } from 'vitest';
import { newLimits } from '../../app/services/limits.ts';

test('a visitor’s minute starts with their first request, and each call is counted apart', () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const limits = newLimits();
  const at = (seconds, call, visitor) => {
    vi.setSystemTime(seconds * 1000);
    const { current, ttl } = limits.countRequest(call, visitor);
    return [current, ttl / 1000];
  };
  expect(at(0, 'detail', 'anna')).toEqual([1, 60]);
  expect(at(50, 'detail', 'boris')).toEqual([1, 60]);
  expect(at(51, 'sign-in', 'boris')).toEqual([1, 60]);
  expect(at(60, 'detail', 'anna')).toEqual([1, 60]);
  expect(at(109, 'detail', 'boris')).toEqual([2, 1]);
  expect(at(110, 'detail', 'boris')).toEqual([1, 60]);
});
