import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SectionScreen } from '../../src/screens/intake/SectionScreen';
import type { Intake } from '../../src/shared/hooks/intake';
import { intakeOutbox } from '../../src/shared/offline/intakeOutbox';
import { device } from '../support/adapters';
import { stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { createAnswers, createIntake, createQuestion, createSection, stubIntake } from './support';

const name = createQuestion('Name');
const allergic = createQuestion('Allergic', { type: 'yesno' });

async function renderSection(intake: Intake, refusedIds?: string[]) {
  const server = stubIntake(intake, refusedIds);
  await renderWithProviders(<SectionScreen />, { params: { sectionId: 'Main' } });
  await screen.findByText('Saved');
  return server;
}

function getQueuedValues() {
  return intakeOutbox.getItems().map(({ payload }) => payload.kind === 'answer' && payload.value);
}

/** Offline, a saved answer stays in the outbox, where the test reads it. */
async function renderOffline(intake: Intake) {
  await renderSection(intake);
  act(() => device.setConnected(false));
}

test('text is saved one second after the last edit', async () => {
  await renderOffline(createIntake([name]));

  fireEvent.changeText(screen.getByLabelText('Name'), 'P');
  act(() => jest.advanceTimersByTime(900));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pat');
  act(() => jest.advanceTimersByTime(999));
  expect(getQueuedValues()).toEqual([]);

  act(() => jest.advanceTimersByTime(1));
  expect(getQueuedValues()).toEqual(['Pat']);
});

test.each([
  ['on blur', () => fireEvent(screen.getByLabelText('Name'), 'blur')],
  ['when the app goes to the background', () => act(() => device.setAppState('background'))],
  ['when the screen closes', () => screen.unmount()],
])('text is saved at once %s', async (_, leaveField) => {
  await renderOffline(createIntake([name]));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pat');

  leaveField();

  expect(getQueuedValues()).toEqual(['Pat']);
});

test('the header does not say Saved while typed text waits', async () => {
  await renderSection(createIntake([name]));

  fireEvent.changeText(screen.getByLabelText('Name'), 'Pat');

  expect(screen.getByText('Saving')).toBeOnTheScreen();
});

test('the header says Saving offline, then Saved with the answer still shown', async () => {
  await renderOffline(createIntake([allergic]));

  fireEvent.press(screen.getByRole('radio', { name: 'No' }));
  expect(screen.getByText('Saving offline')).toBeOnTheScreen();
  act(() => device.setConnected(true));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
});

test('Saved is announced after an answer has been sent', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderSection(createIntake([allergic]));

  fireEvent.press(screen.getByRole('radio', { name: 'No' }));

  await waitFor(() => expect(announce.mock.calls).toEqual([['Saved']]));
});

test('an edit is newer than the answer that it replaces when the clock is behind', async () => {
  const answers = { Allergic: { value: true, updatedAt: '2199-01-01T00:00:00.000Z' } };
  const { getSentEdits } = await renderSection(createIntake([allergic], { answers }));

  fireEvent.press(screen.getByRole('radio', { name: 'No' }));

  await waitFor(() => expect(getSentEdits()[0]?.updatedAt).toBe('2199-01-01T00:00:00.001Z'));
});

test('an answer reveals its follow-up question while offline', async () => {
  const visibleWhen = { questionId: 'Allergic', values: [true] };
  await renderOffline(createIntake([allergic, createQuestion('Details', { visibleWhen })]));
  expect(screen.queryByText('Details')).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: 'Yes' }));

  expect(screen.getByText('Details')).toBeOnTheScreen();
});

test.each([
  [['A', 'B'], 'None', ['None']],
  [['None'], 'B', ['B']],
  [['B'], 'A', ['A', 'B']],
  [['A'], 'A', null],
])('with %j chosen, a tap on %s gives %j', async (choices, option, expectedValue) => {
  const options = ['A', 'B', 'None'];
  const question = createQuestion('History', {
    type: 'multi',
    options,
    exclusiveOptions: ['None'],
  });
  await renderOffline(createIntake([question], { answers: createAnswers({ History: choices }) }));

  fireEvent.press(screen.getByRole('checkbox', { name: option }));

  expect(getQueuedValues()).toEqual([expectedValue]);
});

test('a number out of range stays in view with its error', async () => {
  await renderOffline(createIntake([createQuestion('Height', { type: 'number', max: 275 })]));

  fireEvent.changeText(screen.getByLabelText('Height'), '1700');
  fireEvent(screen.getByLabelText('Height'), 'blur');

  expect(screen.getByText('Enter 275 or less.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1700')).toBeOnTheScreen();
  expect(getQueuedValues()).toEqual([null]);
});

test('a refused answer is shown with its question until it is discarded', async () => {
  await renderSection(createIntake([allergic]), ['Allergic']);

  fireEvent.press(screen.getByRole('radio', { name: 'Yes' }));

  expect(await screen.findByText('This change wasn’t saved')).toBeOnTheScreen();
  expect(screen.getAllByText('Allergic')).toHaveLength(2);
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('Next section skips a hidden section', async () => {
  const visibleWhen = { questionId: 'Allergic', values: [true] };
  const sections = [
    createSection('Main', [allergic]),
    { ...createSection('Hidden', [createQuestion('Details')]), visibleWhen },
    createSection('Last', [name]),
  ];
  await renderSection(createIntake([], { sections }));

  fireEvent.press(screen.getByRole('button', { name: 'Next section' }));

  expect(await screen.findByText('Section 2 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

describe('earlier treatments', () => {
  const url = '/patients/{patientId}/prior-treatments/{treatmentId}';
  const content = { type: 'IUI', year: 2019, clinicCountry: 'IN', outcome: '' } as const;
  const question = createQuestion('Treated', { type: 'yesno', collectsPriorTreatments: true });

  async function openTreatment() {
    const answers = createAnswers({ Treated: true });
    const priorTreatments = [{ id: 'treatment-1', ...content }];
    await renderSection(createIntake([question], { answers, priorTreatments }));
    fireEvent.press(screen.getByText('IUI · 2019'));
    await screen.findByText('Edit treatment');
  }

  function saveYear(year: string) {
    fireEvent.changeText(screen.getByLabelText('Year'), year);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  }

  test('an edit replaces the treatment', async () => {
    const save = stubRoute('put', url, undefined);
    await openTreatment();

    saveYear('2018');

    expect(await screen.findByText('IUI · 2018')).toBeOnTheScreen();
    await waitFor(() => expect(save).toHaveBeenCalled());
    expect(save.mock.lastCall?.[0]).toMatchObject({
      path: { treatmentId: 'treatment-1' },
      body: { ...content, year: 2018 },
    });
  });

  test('a future year is refused beside the field', async () => {
    await openTreatment();

    saveYear('2999');

    expect(await screen.findByText(/^Enter a year from 1960/)).toBeOnTheScreen();
  });

  test('a confirmed removal deletes the treatment', async () => {
    const remove = stubRoute('delete', url, undefined);
    await openTreatment();

    fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
    await screen.findByText('Remove this treatment?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1)!);

    await waitFor(() => expect(remove).toHaveBeenCalledTimes(1));
    expect(screen.queryByText('IUI · 2019')).toBeNull();
  });
});
