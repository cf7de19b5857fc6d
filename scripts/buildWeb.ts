import { runMain } from './lib/runMain';
import { buildWeb } from './lib/webBuild';

runMain(async () => {
  await buildWeb();
  console.log('The site is in apps/mobile/dist.');
});
