import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { loadAppStores, loadHomeStores } from '@/store/loadStores';
import { clearPrompts, usePromptStore } from '@/store/promptStore';

import { useCalendarEvents, useCalendarOptIn } from './useCalendar';

const mockCalendar = { requestAccess: jest.fn(), listEvents: jest.fn() };

jest.mock('./useServices', () => ({ useServices: () => ({ calendar: mockCalendar }) }));
jest.mock('./useHome', () => ({ useHome: () => ({ timeZone: 'Europe/Rome' }) }));
jest.mock('./useSession', () => ({
  useSession: () => ({ id: 'session', demo: null }),
  useLink: () => 'live',
}));

const SPAN = { from: 0, to: 1000 };
const DENTIST = { id: '1', title: 'Dentist', start: 10, end: 20, allDay: false };
const REFUSAL = [{ text: expect.stringContaining('Calendar access is refused') }];

function renderCalendar() {
  const client = new QueryClient();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
  const { result } = renderHook(
    () => ({ ...useCalendarOptIn(), events: useCalendarEvents(SPAN) }),
    { wrapper },
  );
  return { result, client, optIn: () => act(() => result.current.setEnabled(true)) };
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockCalendar.listEvents.mockReset().mockResolvedValue([DENTIST]);
  clearPrompts();
  await AsyncStorage.clear();
  await Promise.all([loadAppStores(), loadHomeStores('home')]);
});

afterEach(() => jest.useRealTimers());

it('stays off, says why and reads nothing when access is refused', async () => {
  mockCalendar.requestAccess.mockResolvedValue(false);
  const { result, optIn } = renderCalendar();
  await optIn();

  expect(result.current).toMatchObject({ isEnabled: false, events: [] });
  expect(usePromptStore.getState().toasts).toMatchObject(REFUSAL);
  expect(mockCalendar.listEvents).not.toHaveBeenCalled();
});

it('turns itself off, and drops its events, when access is taken away later', async () => {
  mockCalendar.requestAccess.mockResolvedValue(true);
  const { result, client, optIn } = renderCalendar();
  await optIn();
  await waitFor(() => expect(result.current).toMatchObject({ isEnabled: true, events: [DENTIST] }));

  mockCalendar.listEvents.mockResolvedValue('denied');
  await act(() => client.refetchQueries());
  await waitFor(() => expect(result.current).toMatchObject({ isEnabled: false, events: [] }));
  expect(usePromptStore.getState().toasts).toMatchObject(REFUSAL);
});
