import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

export async function pressElement(element) {
  // The handler's promise is not awaited, because it can depend on a fake timer.
  await act(async () => {
    fireEvent.press(element);
  });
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

/** A list renders only its first rows until it has a layout, which Jest never computes. */
export async function revealListRows() {
  for (const list of screen.UNSAFE_queryAllByType(FlatList)) {
    const { onLayout, onContentSizeChange } = list.findByType(ScrollView).props;
    await act(async () => {
      onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } });
      onContentSizeChange(390, 844);
    });
  }
  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) await advanceTime(100);
}
