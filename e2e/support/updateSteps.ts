/** The steps of the feed, and the pushes that the stand-in has received. */
import { expect, type APIRequestContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { requestDevRoute } from './api';

interface ReceivedPush {
  text: string;
  data: Record<string, string>;
}

export async function postUpdate(api: APIRequestContext, patientId: string, fields: object = {}) {
  const data = {
    clientId: randomUUID(),
    title: 'Your plan',
    body: 'We start on Monday.',
    ...fields,
  };
  await expect(await api.post(`/patients/${patientId}/updates`, { data })).toBeOK();
}

/** Adds an AMH result of 15.7 pmol/L, and returns its id. */
export async function addResult(api: APIRequestContext, patientId: string): Promise<string> {
  const data = {
    id: randomUUID(),
    marker: 'AMH',
    value: '15.7',
    unit: 'pmol/L',
    takenOn: '2026-07-03',
  };
  await expect(await api.post(`/patients/${patientId}/hormone-results`, { data })).toBeOK();
  return data.id;
}

export function waitForTokenRegistration(page: Page) {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith('/me/push-token') && response.request().method() === 'PUT',
  );
}

export async function turnOnNotifications(page: Page): Promise<void> {
  await Promise.all([
    waitForTokenRegistration(page),
    page.getByRole('button', { name: 'Turn on' }).click(),
  ]);
}

export function listPushes(token: string): Promise<ReceivedPush[]> {
  return requestDevRoute(`/pushes?token=${token}`);
}

export async function waitForPush(token: string): Promise<ReceivedPush> {
  await expect.poll(() => listPushes(token)).not.toEqual([]);
  return (await listPushes(token))[0]!;
}
