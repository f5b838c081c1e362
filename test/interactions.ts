import { fireEvent, screen, within } from '@testing-library/react-native';
import { FAKE_SIGN_IN_CODE } from '../dev/fakeServer/handlers/accounts';
import { advanceTime } from './renderApp';

type TextMatch = string | RegExp;
type Scope = Pick<typeof screen, 'findByRole'>;

export async function pressControl(role: string, name: TextMatch, scope: Scope = screen) {
  fireEvent.press(await scope.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: TextMatch): Promise<void> {
  return pressControl('button', name);
}

/** Presses a button of the open bottom sheet, where the screen behind it has one with that name. */
export async function pressSheetButton(name: TextMatch): Promise<void> {
  const [sheet] = screen.UNSAFE_getAllByProps({ role: 'dialog' }).slice(-1);
  await pressControl('button', name, sheet ? within(sheet) : screen);
}

export async function fillField(label: TextMatch, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function selectOption(fieldLabel: string, optionLabel: TextMatch): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}, `));
  await pressControl('radio', optionLabel);
}

export async function selectDate(fieldLabel: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}, `));
  await fillField('Chosen date', date);
}

/** From the Sign-in screen. */
export async function signInWithCode(email: string, code = FAKE_SIGN_IN_CODE): Promise<void> {
  await fillField('Work email', email);
  await pressButton('Sign in');
  await fillField('Sign-in code', code);
  await pressButton('Continue');
}
