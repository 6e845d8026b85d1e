import { DEFAULT_QUERY, Refusal } from '@kvartal/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { UnreachableError } from '../../../../mobile/services/http-client.ts';
import { createStandIn } from '../../../../mobile/services/stand-in/index.ts';

function troubled(trouble) {
  const standIn = createStandIn();
  standIn.setTrouble(trouble);
  return { standIn, api: standIn.connect(() => null) };
}

test('the stand-in fails the named calls, as many times as it is told', async () => {
  const { api } = troubled({ fail: true, calls: ['count'], times: 1 });
  expect((await api.search(DEFAULT_QUERY)).total).toBe(7);
  await expect(api.count(DEFAULT_QUERY)).rejects.toThrow(UnreachableError);
  expect((await api.count(DEFAULT_QUERY)).total).toBe(7);
});

test('the stand-in refuses until the trouble is ended', async () => {
  const refuse = new Refusal('forbidden', 'Not today');
  const { standIn, api } = troubled({ refuse });
  await expect(api.info()).rejects.toBe(refuse);
  await expect(api.basemap()).rejects.toBe(refuse);
  standIn.setTrouble(null);
  expect(await api.info()).toMatchObject({ demo: false, tiles: null });
});

test('the stand-in delays its answer', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const answered = vi.fn();
  troubled({ delayMs: 6000 }).api.info().then(answered);
  await vi.advanceTimersByTimeAsync(5999);
  expect(answered).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledOnce();
});
