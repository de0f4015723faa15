import { useServerClockStore } from '../../src/shared/api/serverClock';
import { enqueueAnswer } from '../../src/shared/hooks/intake';
import { intakeOutbox } from '../../src/shared/offline/intakeOutbox';
import { device } from '../support/adapters';
import { launchServices, terminateApp } from '../support/app';
import { createIntake, createQuestion, stubIntake } from './support';

const HOUR_MS = 3_600_000;

function saveAnswer(questionId: string, value: string) {
  return enqueueAnswer('patient-1', createQuestion(questionId), value);
}

async function reconnect() {
  device.setConnected(true);
  await intakeOutbox.flush();
}

beforeEach(async () => {
  await launchServices('patient');
  device.setConnected(false);
});

afterEach(() => useServerClockStore.setState({ offsetMs: 0 }));

test('answers queued offline survive a restart and are sent once, in order', async () => {
  const { getSentValues } = stubIntake(createIntake([]));
  await saveAnswer('first', 'A');
  await saveAnswer('second', 'B');

  terminateApp();
  await launchServices();
  await reconnect();
  terminateApp();
  await launchServices();
  await intakeOutbox.flush();

  expect(getSentValues()).toEqual([
    ['first', 'A'],
    ['second', 'B'],
  ]);
});

test('only the latest queued edit of a question is sent', async () => {
  const { getSentValues } = stubIntake(createIntake([]));
  await saveAnswer('first', 'A');
  await saveAnswer('first', 'AB');

  await reconnect();

  expect(getSentValues()).toEqual([['first', 'AB']]);
});

test('a refused answer is kept and does not block the next one', async () => {
  const { getSentValues } = stubIntake(createIntake([]), ['first']);
  await saveAnswer('first', 'A');
  await saveAnswer('second', 'B');

  await reconnect();

  expect(getSentValues()).toContainEqual(['second', 'B']);
  expect(intakeOutbox.getItems()).toMatchObject([
    { status: 'refused', errorCode: 'invalid_answer', payload: { value: 'A' } },
  ]);
});

test('updatedAt is corrected by the offset to the server’s clock', async () => {
  const { getSentEdits } = stubIntake(createIntake([]));
  useServerClockStore.setState({ offsetMs: HOUR_MS });
  const earliestTime = Date.now() + HOUR_MS;
  await saveAnswer('first', 'A');

  await reconnect();

  expect(Date.parse(getSentEdits()[0]!.updatedAt)).toBeGreaterThanOrEqual(earliestTime);
});

test('no storage key names a question', async () => {
  await saveAnswer('pregnancy', 'A');

  const keys = [...device.encryptedValues.keys()].filter((key) => key.startsWith('outbox.'));
  expect(keys).toEqual([expect.not.stringContaining('pregnancy')]);
});
