/** The system's keyboard, with the events and measures that React Native's native code sends. */
import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { settle } from './launchApp';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const KEYBOARD_HEIGHT = 300;
export const SYSTEM_BAR_HEIGHT = 24;

function emit(change, covered) {
  // ReactRootView.java leaves the navigation bar out of the height, and has no "will" events.
  const isAndroid = Platform.OS === 'android';
  const height = Math.max(0, covered - (isAndroid ? SYSTEM_BAR_HEIGHT : 0));
  const endCoordinates = { screenX: 0, screenY: WINDOW.height - covered, width: WINDOW.width, height };
  for (const moment of isAndroid ? ['Did'] : ['Will', 'Did'])
    DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates });
}

const hostOf = (node) => node.find(({ type }) => type === 'View');

let isOpen = false;

/** A field takes the focus. With the keyboard already open, iOS reports it again and Android does not. */
export const focusField = () =>
  settle(() => {
    for (const page of screen.UNSAFE_getAllByType(KeyboardAvoidingView))
      hostOf(page).props.onLayout({ persist() {}, nativeEvent: { layout: WINDOW } });
    if (!isOpen || Platform.OS === 'ios') emit('Show', KEYBOARD_HEIGHT);
    isOpen = true;
  });

export function closeKeyboard() {
  isOpen = false;
  emit('Hide', 0);
}

/** The room that the page or drawer around `node` leaves for the keyboard. */
export const roomUnder = (node) =>
  node.type === KeyboardAvoidingView
    ? (StyleSheet.flatten(hostOf(node).props.style).paddingBottom ?? 0)
    : roomUnder(node.parent);

beforeEach(closeKeyboard);
