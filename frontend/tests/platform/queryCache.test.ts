import { QueryObserver, type QueryFunction } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { invalidatePatientQueries, queryClient } from '../../src/shared/api/queryClient';
import { queryKeys } from '../../src/shared/api/queryKeys';
import { setLocked } from '../../src/shared/stores/activity';
import { device } from '../support/adapters';
import { createApiError, createNetworkError } from '../support/api';
import { launchServices, terminateApp } from '../support/app';

const PROFILE_KEY = queryKeys.patient('patient-1', 'profile');
const INVOICE_KEY = queryKeys.record('invoice', 'invoice-1');
const LIST_KEY = queryKeys.list('inbox');
const OTHER_PROFILE_KEY = queryKeys.patient('patient-2', 'profile');
const OTHER_INVOICE_KEY = queryKeys.record('invoice', 'invoice-2');

const getQueries = () => queryClient.getQueryCache().getAll();

async function failFetch(queryKey: readonly unknown[], error: Error) {
  const queryFn = () => Promise.reject(error);
  await expect(queryClient.fetchQuery({ queryKey, queryFn, staleTime: 0 })).rejects.toBe(error);
}

beforeEach(async () => {
  await launchServices('doctor');
  queryClient.setQueryData(PROFILE_KEY, 'profile');
  queryClient.setQueryData(INVOICE_KEY, { patientId: 'patient-1' });
  queryClient.setQueryData(LIST_KEY, 'list');
  queryClient.setQueryData(OTHER_PROFILE_KEY, 'other profile');
  queryClient.setQueryData(OTHER_INVOICE_KEY, { patientId: 'patient-2' });
});

test('invalidating a patient covers their queries, their records and the lists', async () => {
  await invalidatePatientQueries('patient-1');

  const invalidatedQueries = getQueries().filter((query) => query.state.isInvalidated);
  expect(invalidatedQueries.map((query) => query.queryKey)).toEqual([
    PROFILE_KEY,
    INVOICE_KEY,
    LIST_KEY,
  ]);
});

test.each([
  ['patient query', PROFILE_KEY],
  ['record', INVOICE_KEY],
])('a 403 for a %s evicts that patient only', async (_name, queryKey) => {
  await failFetch(queryKey, createApiError(403, 'no_access'));

  const queriesWithData = getQueries().filter((query) => query.state.data !== undefined);
  expect(queriesWithData.map((query) => query.queryKey)).toEqual([
    OTHER_PROFILE_KEY,
    OTHER_INVOICE_KEY,
  ]);
});

describe('a query that a screen observes during a 403', () => {
  function observeInvoice(queryFn: QueryFunction) {
    return new QueryObserver(queryClient, { queryKey: INVOICE_KEY, queryFn }).subscribe(() => {});
  }

  test('is evicted when the screen unmounts before its refetch ends', async () => {
    const unsubscribe = observeInvoice(() => new Promise(() => {}));
    await failFetch(PROFILE_KEY, createApiError(403, 'no_access'));

    unsubscribe();

    expect(queryClient.getQueryData(INVOICE_KEY)).toBeUndefined();
  });

  test('is kept when its refetch succeeds', async () => {
    const invoice = { patientId: 'patient-1', status: 'paid' };
    const unsubscribe = observeInvoice(() => invoice);
    await failFetch(PROFILE_KEY, createApiError(403, 'no_access'));
    await waitFor(() => expect(queryClient.getQueryData(INVOICE_KEY)).toEqual(invoice));

    unsubscribe();

    expect(queryClient.getQueryData(INVOICE_KEY)).toEqual(invoice);
  });
});

test('data whose refetch failed is still restored after a restart', async () => {
  await failFetch(PROFILE_KEY, createNetworkError());
  queryClient.setQueryData(LIST_KEY, 'saved last');
  await waitFor(() => expect(device.encryptedValues.get('query-cache')).toContain('saved last'));

  terminateApp();
  await launchServices();

  expect(queryClient.getQueryState(PROFILE_KEY)).toMatchObject({ data: 'profile', error: null });
});

test.each(['inactive', 'background'] as const)(
  'the latest data is restored when the app is terminated as soon as it is %s',
  async (appState) => {
    queryClient.setQueryData(LIST_KEY, 'saved last');

    device.setAppState(appState);
    terminateApp();
    await launchServices();

    expect(queryClient.getQueryData(LIST_KEY)).toBe('saved last');
  },
);

test('a query with persist: false is not saved', async () => {
  const queryKey = queryKeys.list('search');
  await queryClient.fetchQuery({ queryKey, queryFn: () => 'term', meta: { persist: false } });
  queryClient.setQueryData(LIST_KEY, 'saved last');

  await waitFor(() => expect(device.encryptedValues.get('query-cache')).toContain('saved last'));

  expect(device.encryptedValues.get('query-cache')).not.toContain('term');
});

test.each([
  ['locked', () => setLocked(true)],
  ['in the background', () => device.setAppState('background')],
])('nothing is fetched while the app is %s', (_name, deactivate) => {
  const queryFn = jest.fn(() => 'data');
  const observer = new QueryObserver(queryClient, { queryKey: queryKeys.list('tasks'), queryFn });
  deactivate();

  const unsubscribe = observer.subscribe(() => {});

  expect(observer.getCurrentResult().fetchStatus).toBe('paused');
  expect(queryFn).not.toHaveBeenCalled();
  unsubscribe();
});
