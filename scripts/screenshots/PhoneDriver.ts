import type { Page } from '@playwright/test';
import type { DemoPose } from '../../dev/camera/demoScene';
import type { Size } from '../../src/domain/geometry';
import type { Seed } from '../../test/fakes/seedServices';

export interface Device extends Size {
  cornerRadius: number;
  fontScale: number;
}

export const STANDARD_PHONE: Device = { width: 393, height: 852, cornerRadius: 55, fontScale: 1 };
export const START_TIME = new Date(2027, 0, 9, 9, 41);
const TRANSITION_DURATION_MS = 500;
const TIMER_STEP_MS = 100;
const RENDER_DELAY_MS = 10;

/** Operates the preview. Its clock is paused: time passes only in `advanceTimers`. */
export class PhoneDriver {
  /** In `page.evaluate`, `window.preview` holds the services and inputs. */
  constructor(readonly page: Page) {}

  async resetPhone({ width, height }: Device): Promise<void> {
    await this.page.clock.setSystemTime(START_TIME);
    await this.page.evaluate(async (isLandscape) => {
      const preview = await window.resetPreview();
      preview.services.deviceRotation.setState(isLandscape ? 270 : 0);
      await preview.injectDemoScene('neutral');
    }, width > height);
  }

  /** Writes `seed` and migrates the database, without starting the app. */
  async seedServices(seed: Seed): Promise<void> {
    await this.page.evaluate((value) => window.preview.seedServices(value), seed);
  }

  async launchApp(seed: Seed = {}): Promise<void> {
    await this.seedServices(seed);
    await this.page.evaluate(() => window.preview.launchApp());
    await this.page.getByRole('button').first().waitFor({ state: 'attached' });
    await this.advanceTimers(TRANSITION_DURATION_MS);
  }

  /** Advances in steps, so that React renders between timers as it does in real time. */
  async advanceTimers(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
      await this.page.clock.runFor(Math.min(TIMER_STEP_MS, durationMs - elapsedMs));
      await this.page.waitForTimeout(RENDER_DELAY_MS);
    }
  }

  async pressControl(
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button',
  ): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).first().click();
    await this.advanceTimers(TRANSITION_DURATION_MS);
  }

  async openTab(name: 'Camera' | 'Gallery' | 'Settings'): Promise<void> {
    await this.pressControl(name, 'tab');
  }

  async showPose(pose: DemoPose, durationMs: number): Promise<void> {
    await this.page.evaluate((value) => window.preview.injectDemoScene(value), pose);
    await this.advanceTimers(durationMs);
  }

  async changeScene(changes: { subjectScale?: number; lightLevel?: number }): Promise<void> {
    await this.page.evaluate(
      (value) => void Object.assign(window.preview.videoSource, value),
      changes,
    );
  }
}
