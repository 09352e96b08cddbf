import { act, fireEvent, screen } from '@testing-library/react-native';
import type { TestApp } from './TestApp';

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function fillField(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}

/** Chooses `value` in the `PickerField` named `label`. */
export async function pickOption(label: string, value: string) {
  const picker = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent(picker, 'valueChange', value);
  });
}

export async function openLink(app: TestApp, url: string) {
  await act(async () => app.services.links.receiveUrl(url));
  await app.settle();
}

export async function submitCredentials(
  buttonName: 'Sign in' | 'Create account',
  email: string,
  password: string,
) {
  await press(buttonName, 'tab');
  await fillField('Email', email);
  await fillField('Password', password);
  await press(buttonName);
}

export function findTabs() {
  return screen.findByRole('tab', { name: 'Library' });
}
