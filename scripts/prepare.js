// npm runs `prepare` when it packs the app or installs it from git, and both need the built app. It also runs
// it after every install in a checkout, which should stay quick.
const { execSync } = require('node:child_process');
const { existsSync, mkdirSync, realpathSync, unlinkSync } = require('node:fs');
const { basename, join, sep } = require('node:path');
const { name } = require('../package.json');

const { env } = process;
const root = realpathSync(join(__dirname, '..'));
const packing = ['pack', 'publish'].includes(env.npm_command);
const global = env.npm_config_global === 'true';
// npm's own project is somewhere else when this package is what is being installed.
const asDependency = !(realpathSync(env.npm_config_local_prefix ?? root) + sep).startsWith(root + sep);
// From git, npm first installs the clone's own packages, and runs `prepare` again afterwards.
const firstOfTwoRuns = Boolean(env._PACOTE_NO_PREPARE_);

// In a global install that first step wrongly links npm's temporary clone into place, and the app would be
// deleted along with the clone.
function undoLinkToClone() {
  const target = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), name);
  if (basename(root).startsWith('git-clone') && existsSync(target) && realpathSync(target) === root) {
    unlinkSync(target);
    mkdirSync(target);
  }
}

if (!firstOfTwoRuns && (packing || global || asDependency)) {
  if (global) undoLinkToClone();
  // `npm pack` prints the archive's name on standard output, and scripts rely on that being all.
  execSync('npm run build --global=false', { cwd: root, stdio: ['ignore', process.stderr, process.stderr] });
}
