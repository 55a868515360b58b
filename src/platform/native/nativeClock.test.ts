import { nativeClock } from './nativeClock';

afterEach(() => jest.restoreAllMocks());

test('follows the wall clock', () => {
  jest.spyOn(Date, 'now').mockReturnValue(1000);

  expect(nativeClock.getTimeMs()).toBe(1000);
});

test('takes monotonic time from the performance clock', () => {
  jest.spyOn(performance, 'now').mockReturnValue(42);

  expect(nativeClock.getMonotonicTimeMs()).toBe(42);
});
