import { runExpo } from './lib/expo';

// The dev server keeps the routes' types up to date. This is Expo's way to write them without it.
runExpo(['customize', 'tsconfig.json']);
