import { queryClient } from '../../src/shared/api/queryClient';
import {
  addSentMessage,
  fetchOlderMessages,
  fetchThread,
  getThreadKey,
  refreshThreadHistory,
  type Thread,
} from '../../src/shared/offline/threadCache';
import { launchServices } from '../support/app';
import { createMessage, createMessages, FROM_DOCTOR, stubThread } from './support';

const READ_BY_DOCTOR = { readBy: { 'doctor-1': '2027-01-04T10:00:00Z' } };
const queryKey = getThreadKey('patient-1');

function refetchThread() {
  return queryClient.fetchQuery({
    queryKey,
    queryFn: ({ signal }) => fetchThread('patient-1', signal),
    staleTime: 0,
  });
}

beforeEach(() => launchServices('patient'));

test('a catch-up of several pages gives every message once, in order', async () => {
  const messages = createMessages(2);
  stubThread(messages, 3);
  await refetchThread();
  messages.push(...createMessages(12).slice(2));

  expect((await refetchThread()).messages).toEqual(messages);
});

test('the response to a send does not hide an earlier message that was not fetched', async () => {
  const messages = createMessages(1, READ_BY_DOCTOR);
  stubThread(messages);
  await refetchThread();
  const sentMessages = createMessages(40, READ_BY_DOCTOR).slice(2);
  messages.push(createMessage(1, FROM_DOCTOR), ...sentMessages);
  sentMessages.forEach((message) => addSentMessage('patient-1', message));

  expect((await refetchThread()).messages).toEqual(messages);
});

test('a catch-up does not fetch the read history again', async () => {
  const { list } = stubThread(createMessages(500, READ_BY_DOCTOR), 500);
  await refetchThread();

  await refetchThread();

  expect(list.mock.results[1]?.value.items).toHaveLength(20);
});

test('a history refresh adds a second reader to a message that a catch-up skips', async () => {
  const messages = createMessages(40, READ_BY_DOCTOR);
  stubThread(messages);
  await refetchThread();
  const readBy = { ...READ_BY_DOCTOR.readBy, 'coordinator-1': '2027-01-05T10:00:00Z' };
  messages[0] = createMessage(0, { readBy });

  await refreshThreadHistory('patient-1', new AbortController().signal);

  expect(queryClient.getQueryData<Thread>(queryKey)?.messages).toEqual(messages);
});

test('a catch-up updates the receipts of every message that was unread', async () => {
  const messages = createMessages(40);
  stubThread(messages);
  await refetchThread();
  messages.splice(0, 40, ...createMessages(40, READ_BY_DOCTOR));

  expect((await refetchThread()).messages).toEqual(messages);
});

test('an older page is added before the loaded messages and survives a catch-up', async () => {
  const messages = createMessages(5);
  stubThread(messages, 3);
  const { olderCursor } = await refetchThread();

  await fetchOlderMessages('patient-1', olderCursor!);
  await refetchThread();

  expect(queryClient.getQueryData<Thread>(queryKey)).toMatchObject({ messages, olderCursor: null });
});
