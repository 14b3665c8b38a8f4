// npm runs `prepare` when it packs the app or installs it from git, and both need the built app. It also runs
// it after every install in a checkout, which should stay quick.
const { execSync } = require('node:child_process');
const { realpathSync } = require('node:fs');
const { join, sep } = require('node:path');

const root = realpathSync(join(__dirname, '..'));
const packing = ['pack', 'publish'].includes(process.env.npm_command);
// npm's own project is somewhere else when this package is what is being installed.
const project = realpathSync(process.env.npm_config_local_prefix ?? root);
const installingElsewhere =
  process.env.npm_config_global === 'true' || !(project + sep).startsWith(root + sep);

if (packing || installingElsewhere) {
  // `npm pack` prints the archive's name on standard output, and scripts rely on that being all.
  execSync('npm run build --global=false', { cwd: root, stdio: ['ignore', process.stderr, process.stderr] });
}
