import { NativeModules } from 'react-native';

test('react-native-health exposes methods that are on the prototype of its native module', () => {
  const isAvailable = jest.fn();
  NativeModules.AppleHealthKit = Object.create({ isAvailable });
  expect(jest.requireActual('react-native-health').isAvailable).toBe(isAvailable);
});
