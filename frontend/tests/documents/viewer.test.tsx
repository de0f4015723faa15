import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DocumentScreen } from '../../src/screens/documents/DocumentScreen';
import {
  clampOffset,
  fitSize,
  getReadingScale,
  IDENTITY,
  zoomAround,
} from '../../src/screens/documents/zoom';
import { queryClient } from '../../src/shared/api/queryClient';
import { navigationRef } from '../../src/shared/navigation';
import { adapters } from '../support/adapters';
import { createApiError, stubRoute } from '../support/api';
import type { Role } from '../support/app';
import { renderWithProviders } from '../support/render';
import { renderApp } from '../support/renderApp';
import { createDocument } from './factories';
import { pressButton } from './steps';

const PAGE = { pageCount: 3, width: 300, height: 400, dataUri: 'data:image/jpeg;base64,' };

function renderViewer(role: Role = 'patient') {
  stubRoute('get', '/documents/{documentId}/metadata', createDocument());
  return renderWithProviders(<DocumentScreen />, { role, params: { documentId: 'document-1' } });
}

async function enterPassword(password: string) {
  fireEvent.changeText(await screen.findByLabelText('PDF password'), password);
  await pressButton('Open');
}

beforeEach(() => stubRoute('post', '/documents/{documentId}/render', PAGE));

test('goes to the chosen page', async () => {
  await renderViewer();

  await pressButton(/Go to a page/);
  fireEvent.press(screen.getByRole('radio', { name: '3' }));

  expect(await screen.findByLabelText('Blood test, page 3 of 3')).toBeOnTheScreen();
});

test('keeps the pager when one page is damaged', async () => {
  stubRoute('post', '/documents/{documentId}/render', ({ body }) =>
    body.pageNumber === 2 ? createApiError(422, 'file_damaged') : PAGE,
  );
  await renderViewer();
  await pressButton('Next page');
  await screen.findByText(/damaged or incomplete/);

  await pressButton('Next page');

  expect(await screen.findByLabelText('Blood test, page 3 of 3')).toBeOnTheScreen();
});

describe('a protected PDF', () => {
  beforeEach(async () => {
    stubRoute('post', '/documents/{documentId}/render', ({ body }) =>
      body.password === 'secret-1990' ? PAGE : createApiError(422, 'password_required'),
    );
    await renderViewer();
  });

  test('reports a wrong password', async () => {
    await enterPassword('wrong');

    expect(await screen.findByText(/didn’t open the file/)).toBeOnTheScreen();
  });

  test('opens without putting the password in the cache', async () => {
    await enterPassword('secret-1990');

    expect(await screen.findByLabelText('Blood test, page 1 of 3')).toBeOnTheScreen();
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('secret-1990');
  });
});

test('shares the original', async () => {
  await renderViewer();

  await pressButton('Share the original');

  await waitFor(() =>
    expect(adapters.files.downloadAndShareFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: expect.stringMatching(/\/documents\/document-1$/) }),
    ),
  );
});

test('renames the document', async () => {
  const edit = stubRoute('patch', '/documents/{documentId}', createDocument());
  await renderViewer();
  await pressButton('Edit document');

  fireEvent.changeText(screen.getByLabelText('Title'), 'Day 3 bloods');
  await pressButton('Save');

  await screen.findByText('Document updated');
  expect(edit.mock.lastCall?.[0].body).toEqual({ title: 'Day 3 bloods', category: 'lab' });
});

test('offers editing only to the uploader', async () => {
  await renderViewer('doctor');

  await screen.findByLabelText('Blood test, page 1 of 3');

  expect(screen.queryByRole('button', { name: 'Edit document' })).toBeNull();
});

test('deleting a document with an edited title goes back without a question', async () => {
  stubRoute('delete', '/documents/{documentId}', undefined);
  stubRoute('get', '/documents/{documentId}/metadata', createDocument());
  await renderApp('patient');
  await act(async () => navigationRef.navigate('Document', { documentId: 'document-1' }));
  await pressButton('Edit document');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Wrong file');

  await pressButton('Delete document');
  await pressButton('Delete');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Home'));
});

test('a pinch scales the page', async () => {
  await renderViewer();
  const page = await screen.findByTestId('document-page');

  fireGestureHandler(getByGestureTestId('viewer-pinch'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale: 2 },
    { state: State.END },
  ]);

  const transform = [{ translateX: 0 }, { translateY: 0 }, { scale: 2 }];
  await waitFor(() => expect(page).toHaveAnimatedStyle({ transform }));
});

test.each([
  ['an A4 page', 595 / 842, 2.5],
  ['a scrolling screenshot', 1 / 10, 8],
  ['a panorama', 10, 12.5],
])('the reading scale of %s with aspect ratio %d is %d', (_name, aspectRatio, expectedScale) => {
  const viewport = { width: 400, height: 500 };

  expect(getReadingScale(fitSize(aspectRatio, viewport, 0), viewport)).toBe(expectedScale);
});

test('zooming keeps the focused point in place', () => {
  expect(zoomAround(IDENTITY, 3, { x: 50, y: -20 }, 6)).toEqual({ scale: 3, x: -100, y: 40 });
});

test('panning stops at the edge of the page', () => {
  const size = { width: 300, height: 400 };

  expect(clampOffset({ scale: 2, x: 999, y: -999 }, size, size)).toMatchObject({ x: 150, y: -200 });
});
