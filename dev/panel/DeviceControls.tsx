import { millisecondsInDay } from 'date-fns/constants';
import type { PropsWithChildren, ReactElement } from 'react';
import type { PermissionName } from '../../src/services/permissions';
import { STORE_OUTCOMES } from '../../test/fakes/subscriptionStore';
import type { PreviewControls } from '../createPreviewControls';
import { createOptions, Select } from './Select';

const PERMISSION_NAMES: PermissionName[] = ['camera', 'microphone', 'libraryAdd', 'libraryManage'];
const NO_PREFERENCES = {
  isScreenReaderEnabled: false,
  isReduceMotionEnabled: false,
  isReduceTransparencyEnabled: false,
};

/** Sets the state of the phone and the store. */
export function DeviceControls({
  controls,
  children,
}: PropsWithChildren<{ controls: PreviewControls }>): ReactElement {
  const { accessibility, clock, fileStorage, lifecycle, permissions, subscriptionStore } =
    controls.services;

  /** A user leaves the app to change a system setting, and the app notices when it returns. */
  function changeInBackground<Target extends object>(
    target: Target,
    changes: Partial<Target>,
  ): void {
    lifecycle.setState('background');
    Object.assign(target, changes);
    lifecycle.setState('active');
  }

  return (
    <>
      <fieldset>
        <legend>Permissions</legend>
        {PERMISSION_NAMES.map((name) => (
          <Select
            key={name}
            label={name}
            options={createOptions(['granted', 'denied', 'undetermined'])}
            onChange={(status) => changeInBackground(permissions.statuses, { [name]: status })}
          />
        ))}
        <Select
          label="Answer to a prompt"
          options={createOptions(['granted', 'denied', 'unanswered'])}
          onChange={(promptAnswer) => Object.assign(permissions, { promptAnswer })}
        />
      </fieldset>
      <fieldset>
        <legend>Phone and store</legend>
        {children}
        <Select
          label="App state"
          options={createOptions(['active', 'inactive', 'background'])}
          onChange={(state) => lifecycle.setState(state)}
        />
        <Select
          label="Store outcome"
          options={createOptions(STORE_OUTCOMES)}
          onChange={(outcome) => Object.assign(subscriptionStore, { outcome })}
        />
        <Select
          label="Clock"
          options={{ Today: 0, 'In 11 days': 11, 'In 34 days': 34, 'In 369 days': 369 }}
          onChange={(days) => changeInBackground(clock, { offsetMs: days * millisecondsInDay })}
        />
        <Select
          label="Free space"
          options={{ '64 GB': 64e9, '150 MB': 150e6, None: 0 }}
          onChange={(freeSpaceBytes) => Object.assign(fileStorage, { freeSpaceBytes })}
        />
        <Select
          label="Accessibility"
          options={{
            None: NO_PREFERENCES,
            'Screen reader': { ...NO_PREFERENCES, isScreenReaderEnabled: true },
            'Reduce Motion': { ...NO_PREFERENCES, isReduceMotionEnabled: true },
            'Reduce Transparency': { ...NO_PREFERENCES, isReduceTransparencyEnabled: true },
          }}
          onChange={(preferences) => accessibility.preferences.setState(preferences)}
        />
        <button onClick={controls.launchApp}>Relaunch the app</button>
      </fieldset>
    </>
  );
}
