import { once } from 'node:events';

import { runMain } from '../../scripts/lib/runMain';
import { startHub } from './harness/startHub';
import { ALARM_CODE } from './harness/testHome';

/** Where `npm start` serves the app. Further origins can be given as arguments. */
const DEV_ORIGINS = ['http://localhost:8081', 'http://127.0.0.1:8081'];

runMain(async () => {
  const hub = await startHub([...DEV_ORIGINS, ...process.argv.slice(2)]);
  console.log(`
Home Assistant is running with its demo devices. Ctrl+C stops it and deletes its data.

Address:         ${hub.url}
Token:           ${hub.token}
Non-admin token: ${hub.userToken}
Alarm code:      ${ALARM_CODE}
www folder:      ${hub.www}
`);
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await hub.stop();
});
