import { fireEvent, screen } from '@testing-library/react-native';
import openApi from '../../../backend/openapi.json';
import { AccessHistoryScreen } from '../../src/screens/privacy/AccessHistoryScreen';
import { describeActivity, type Activity } from '../../src/screens/privacy/activities';
import type { Schemas } from '../../src/shared/api/types';
import { stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';

function createActivity(overrides: Partial<Activity>): Activity {
  const time = '2027-01-04T09:00:00Z';
  const defaults = { action: 'read', resource: 'document', isRefused: false } as const;
  return { ...defaults, entryCount: 1, firstAt: time, lastAt: time, ...overrides };
}

async function renderGroup(actorKind: Schemas['ActorKind'], activity: Partial<Activity> = {}) {
  const staffName = actorKind === 'doctor' ? 'Dr Helen Marsh' : null;
  const activities = [createActivity(activity)];
  const items = [{ id: 'group', day: '2027-01-04', actorKind, staffName, activities }];
  stubRoute('get', '/me/access-history', { items, nextCursor: null });
  await renderWithProviders(<AccessHistoryScreen />);
}

test('every action on every resource of the API is worded, permitted or refused', () => {
  const { AuditAction, AuditResource } = openApi.components.schemas;

  const descriptions = AuditResource.enum.flatMap((resource) =>
    AuditAction.enum.flatMap((action) =>
      [false, true].map((isRefused) =>
        describeActivity(createActivity({ action, resource, isRefused } as Partial<Activity>)),
      ),
    ),
  );

  expect(descriptions.filter((text) => !/^[A-Z][a-z’ -]+$/.test(text))).toEqual([]);
  expect(new Set(descriptions).size).toBe(descriptions.length);
});

test('opening the record names the person and what they opened', async () => {
  await renderGroup('doctor');

  expect(await screen.findByText('Dr Helen Marsh')).toBeOnTheScreen();
  expect(screen.getByText('Opened your documents')).toBeOnTheScreen();
  expect(screen.queryByText(/Did not open your record/)).toBeNull();
});

test('a name in a list is told apart from opening the record', async () => {
  await renderGroup('doctor', { resource: 'tasks' });

  expect(await screen.findByText('Saw your name in their task list')).toBeOnTheScreen();
  expect(screen.getByText('Doctor · Did not open your record')).toBeOnTheScreen();
});

test('a refusal is marked', async () => {
  await renderGroup('other_patient', { isRefused: true });

  expect(await screen.findByText('Tried to open your documents')).toBeOnTheScreen();
  expect(screen.getByText('Refused')).toBeOnTheScreen();
});

test('the patient’s own activity shows on request', async () => {
  await renderGroup('self');
  const row = await screen.findByRole('button', { name: /Show 1 activity/ });
  expect(screen.queryByText('Opened your documents')).toBeNull();

  fireEvent.press(row);

  expect(screen.getByText('Opened your documents')).toBeOnTheScreen();
});
