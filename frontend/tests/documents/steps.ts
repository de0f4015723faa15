import { act, fireEvent, screen } from '@testing-library/react-native';
import { adapters } from '../support/adapters';
import { createPickedFile } from './factories';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
  // Another press in the same instant would be a double tap.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function chooseFile(file = createPickedFile()) {
  jest.mocked(adapters.files.pickDocument).mockResolvedValue({ status: 'picked', file });
  await pressButton('Choose a file');
}

/** Picks a PDF in the open source sheet, and submits its details with `submitLabel`. */
export async function submitFile(submitLabel: string) {
  await chooseFile();
  fireEvent.press(await screen.findByRole('radio', { name: 'Lab result' }));
  await pressButton(submitLabel);
}

export function stubUpload(status: number, body: object) {
  return jest
    .mocked(adapters.files.uploadFile)
    .mockResolvedValue({ status, body: JSON.stringify(body) });
}
