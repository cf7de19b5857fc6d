import path from 'node:path';

export const ROOT_DIR = path.resolve(__dirname, '../..');
export const APP_DIR = path.join(ROOT_DIR, 'apps/mobile');
export const DIST_DIR = path.join(APP_DIR, 'dist');
export const CACHE_DIR = path.join(ROOT_DIR, '.cache');
