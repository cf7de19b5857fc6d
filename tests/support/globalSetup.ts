import { buildWeb } from '../../scripts/lib/webBuild';

export default buildWeb;
