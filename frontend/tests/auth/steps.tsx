import { fireEvent, screen } from '@testing-library/react-native';
import { AuthNavigator } from '../../src/screens/auth/AuthNavigator';
import { stubRoute } from '../support/api';
import { createSession } from '../support/app';
import { renderWithProviders } from '../support/render';

export const PATIENT_TOKEN_RESPONSE = { ...createSession('patient'), invitedName: null };

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function openWelcome() {
  return renderWithProviders(<AuthNavigator />, { role: null });
}

/** Returns the stub of `POST /auth/code`. */
export async function openCodeEntry(email = 'name@example.com') {
  const requestCode = stubRoute('post', '/auth/code', undefined);
  await openWelcome();
  fillField('Email address', email);
  pressButton('Email me a code');
  await screen.findByLabelText('Sign-in code');
  return requestCode;
}
