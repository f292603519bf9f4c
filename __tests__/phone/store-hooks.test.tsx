import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useAction } from '@/hooks/storage/use-action';
import { StoreContext } from '@/hooks/storage/use-store';
import { useStoreQuery } from '@/hooks/storage/use-store-query';
import { refreshQueries, storeQueries } from '@/services/storage/queries';
import { currentToast } from '@/services/ui/toasts';

import { anId, aReading, PROFILE, storeWithProfile } from '../support/records';

jest.mock('expo-router', () => ({
  useNavigation: () => ({ isFocused: () => true, addListener: () => () => {} }),
  useNavigationContainerRef: () => null,
}));

// A mutation's timer would outlive the file and keep Jest's worker from exiting.
jest.useFakeTimers();
beforeAll(() => onlineManager.setOnline(false));
beforeEach(() => storeQueries.clear());

/** Counts a profile's readings, and holds each answer back until `release`. */
async function renderCount() {
  const { store } = await storeWithProfile();
  store.subscribe(refreshQueries);
  const held = [];
  const useCount = (profileId) =>
    useStoreQuery({
      kinds: ['readings'],
      subject: ['count', profileId],
      async load({ readings }) {
        const { length } = await readings.live(profileId);
        await new Promise((resume) => held.push(resume));
        return length;
      },
    });
  const wrapper = ({ children }) => <StoreContext value={store}>{children}</StoreContext>;
  const hook = renderHook(useCount, { wrapper, initialProps: PROFILE.id });
  const whenRead = (count) => waitFor(() => expect(held).toHaveLength(count));
  const release = () => act(async () => held.splice(0).forEach((resume) => resume()));
  return { ...hook, store, whenRead, release };
}

test('offline, a write during the first load is not missed', async () => {
  const { result, store, whenRead, release } = await renderCount();
  await whenRead(1);
  await act(() => store.save({ readings: [aReading('2026-03-14 08:05')] }));
  await whenRead(2);
  await release();
  await waitFor(() => expect(result.current).toEqual({ status: 'ready', data: 1 }));
});

test("one person's result never shows while another's loads", async () => {
  const { result, rerender, whenRead, release } = await renderCount();
  await whenRead(1);
  await release();
  await waitFor(() => expect(result.current.status).toBe('ready'));
  rerender(anId());
  expect(result.current).toEqual({ status: 'loading' });
  await whenRead(1);
  await release();
});

test('offline, an action runs once for a double tap, shows its failure, and can be tried again', async () => {
  const work = jest.fn().mockRejectedValueOnce(new Error('full')).mockResolvedValue('done');
  const { result } = renderHook(() => useAction(work));
  const { run } = result.current;
  await act(async () => expect(await Promise.all([run(), run()])).toEqual([false, false]));
  expect(work).toHaveBeenCalledTimes(1);
  expect(currentToast.get()).toMatchObject({ isError: true, message: result.current.failure });

  await act(async () => expect(await run()).toBe(true));
  expect(result.current).toMatchObject({ isBusy: false, failure: null, result: 'done' });
});
