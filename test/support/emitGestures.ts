import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTimers } from './renderApp';
import { flushPromises } from './storageServices';

const START_EVENT = { scale: 1, translationX: 0, translationY: 0 };

/** Sends a screen reader's swipe up or down to the adjustable control `label`. */
export async function adjustControl(label: string | RegExp, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers(0);
}

/** Begins, updates and ends the touch gesture `testId`, with the values of `event`. */
export async function emitTouchGesture(testId: string, event: Record<string, number>) {
  // Gesture Handler applies a render's callbacks in a real `setImmediate`.
  await act(flushPromises);
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [START_EVENT, START_EVENT, event, event]),
  );
  await advanceTimers(0);
  await advanceTimers(400);
}

/** Turns Shot Detail's page. */
export function swipeLeft() {
  return emitTouchGesture('page-swipe', { translationX: -300, velocityX: 0 });
}
