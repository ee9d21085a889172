import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, View } from 'react-native';

import { createHttpApi } from '@tumwell/frontend/adapters/api';

import { createPremiumPorts } from '../support/assistantApp';
import { expectText, pressControls, renderApp } from '../support/nativeApp';

beforeEach(() => jest.useFakeTimers());

test('the chat composer moves above the keyboard', async () => {
  await renderApp(createPremiumPorts());
  await pressControls('More', 'AI chat');
  const page = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View).children[0];
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  const endCoordinates = { screenX: 0, screenY: 508, width: 390, height: 336 };
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

  await act(async () => fireEvent(page, 'layout', { nativeEvent: { layout }, persist: jest.fn() }));
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));

  expect(within(page).getByLabelText('Your question')).toBeOnTheScreen();
  expect(page).toHaveStyle({ paddingBottom: 336 });
}, 180_000);

test.each([
  ['Log meal', 'Photo'],
  ['Log meal', 'Barcode'],
  ['More', 'AI chat'],
  ['More', 'Reports'],
])('without an API URL, %s > %s explains that there is no server', async (...controlNames) => {
  await renderApp({ ...createPremiumPorts(), api: createHttpApi(undefined) });

  await pressControls(...controlNames);

  await expectText(/built without a server address/);
});
