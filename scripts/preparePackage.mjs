// npm runs `prepare` after every install, and before it packs a checkout or a git URL. Only
// packing needs the built site, and only then does npm set npm_package_resolved.
import { execSync } from 'node:child_process';

// `npm pack` prints the tarball's name on standard output, so the build reports elsewhere.
if (process.env.npm_package_resolved) execSync('npm run build:web', { stdio: [0, 2, 2] });
