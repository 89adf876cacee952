// Builds each platform's release bundle into build/bundles, checks its modules
// and size, and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BUNDLE_BYTES = 4_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function runMetro({ platform, bundlePath, sourceMapPath }) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function findDevelopmentModules(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => path.relative('.', source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

/** Builds the bundle for `platform` and returns one message per failed check. */
function buildBundle(platform) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  mkdirSync(platformDirectory, { recursive: true });
  runMetro({ platform, bundlePath, sourceMapPath });
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {
      stdio: 'inherit',
    },
  );

  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatMegabytes(bundleBytes)} of JavaScript, ${formatMegabytes(bytecodeBytes)} of bytecode`,
  );

  const errors = findDevelopmentModules(sourceMapPath).map(
    source =>
      `${platform}: the bundle contains the development module ${source}`,
  );
  if (bundleBytes > MAX_BUNDLE_BYTES) {
    errors.push(
      `${platform}: the JavaScript exceeds ${formatMegabytes(MAX_BUNDLE_BYTES)}`,
    );
  }
  return errors;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
// Sequential, because loading Metro's config empties NativeWind's compiled styles.
const errorMessages = ['android', 'ios'].flatMap(buildBundle);
if (errorMessages.length > 0) {
  console.error(errorMessages.join('\n'));
  process.exitCode = 1;
}
