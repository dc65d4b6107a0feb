const { execFileSync } = require('node:child_process');

module.exports = () => {
  const build = require.resolve('../../../../../scripts/build.mjs');
  execFileSync(process.execPath, [build, 'server'], { stdio: 'inherit' });
};
