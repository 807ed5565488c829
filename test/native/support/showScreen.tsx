import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppFrame, UiProviders } from '@/components/shared';
import { StoreContext, UserContext } from '@/context/account';
import { BabyContext } from '@/context/baby';
import { createStoreClient } from '@/context/storeQueries';
import { SyncContext } from '@/context/sync';

/** Lets promises and timers run on. The test must use fake timers. */
export const passTime = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Renders one screen over a real store, for a parent whose phone holds all of the baby's data. */
export async function showScreen(element, store, baby) {
  render(
    <UiProviders>
      <StoreContext value={store}>
        <QueryClientProvider client={createStoreClient(store)}>
          <SyncContext value={{ offline: false, ensureRange: async () => true }}>
            <UserContext value={{ id: store.userId, units: 'metric' }}>
              <BabyContext value={baby}>
                <AppFrame>{element}</AppFrame>
              </BabyContext>
            </UserContext>
          </SyncContext>
        </QueryClientProvider>
      </StoreContext>
    </UiProviders>,
  );
  await passTime();
  await passTime();
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}
