export { expect } from '@playwright/test';
export * from './accessibility';
export * from './browser';
export * from './fixtures';
export * from './flows';
export * from './gestures';
export * from './pixels';
export * from './seededHub';
export * from './ribbon';
