import { defineConfig } from '@playwright/test';
import { previewConfig } from '../../dev/playwrightConfig';
import { STANDARD_PHONE, type Device } from './PhoneDriver';

export default defineConfig<object, { device: Device }>({
  ...previewConfig,
  testMatch: '*.scenarios.ts',
  timeout: 120_000,
  projects: [
    { name: 'standard', use: { device: STANDARD_PHONE } },
    { name: 'small', use: { device: { width: 375, height: 667, cornerRadius: 0, fontScale: 1 } } },
    { name: 'large-text', use: { device: { ...STANDARD_PHONE, fontScale: 2 } } },
    {
      name: 'landscape',
      grep: /@landscape/,
      use: { device: { ...STANDARD_PHONE, width: 852, height: 393 } },
    },
  ],
});
