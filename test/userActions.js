import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

export async function pressElement(element) {
  await act(async () => fireEvent.press(element));
  await advanceTime();
}

const createPressAction = (role) => (name) => pressElement(screen.getByRole(role, { name }));

export const pressButton = createPressAction('button');
export const pressLink = createPressAction('link');
export const pressTab = createPressAction('tab');
export const pressRadio = createPressAction('radio');
export const pressSwitch = createPressAction('switch');

/** Replaces the text of the input labelled `label`. */
export async function fillField(label, text) {
  const input = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
  await act(async () => fireEvent.changeText(input, text));
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDate(label, value) {
  await pressButton(new RegExp(`^${label}, `));
  await fillField(`${label} picker`, value);
}

export async function swipeRowLeft(recordId) {
  const events = [{ translationX: 0 }, { translationX: -60 }, { translationX: -120 }];
  await act(async () => fireGestureHandler(getByGestureTestId(`swipe-${recordId}`), events));
  await advanceTime(300);
}
