import { AppState } from 'react-native';
import { createLifecycle } from './lifecycle';

jest.mock('react-native', () => ({
  AppState: { currentState: 'unknown', addEventListener: jest.fn() },
}));

test('treats the unknown state at launch as inactive', () => {
  expect(createLifecycle().getState()).toBe('inactive');
});

test.each(['active', 'background'])('follows a change to %s', (state) => {
  const lifecycle = createLifecycle();

  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange(state);

  expect(lifecycle.getState()).toBe(state);
});
