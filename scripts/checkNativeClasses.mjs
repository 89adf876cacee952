// Fails when a class in the app's source does not compile to a native style.
// A browser renders many such classes, so the preview does not reveal them.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import cssInterop from 'react-native-css-interop/css-to-rn/index.js';
import { findClassNames } from './findClassNames.mjs';

function listSourceFiles() {
  const filePaths = readdirSync('src', { recursive: true })
    .filter(fileName => /\.jsx?$/.test(fileName))
    .map(fileName => path.join('src', fileName));
  return ['App.jsx', ...filePaths];
}

/** Compiles global.css as Metro does for `platform`, and returns the rules by class name. */
function compileNativeRules(platform) {
  const css = execFileSync(
    process.execPath,
    [
      'node_modules/tailwindcss/lib/cli.js',
      '--input=global.css',
      '--no-autoprefixer',
    ],
    { env: { ...process.env, NATIVEWIND_OS: platform }, stdio: 'pipe' },
  );
  const { rules = {} } = cssInterop.cssToReactNativeRuntime(css, {
    ignorePropertyWarningRegex: ['^--tw-'],
    grouping: ['^group(/.*)?'],
  });
  return new Map(Object.entries(rules));
}

/** Returns why `rule` has no effect on a phone, or null when it compiled in full. */
function getRuleError(rule) {
  if (!rule) {
    return 'compiles to no native style';
  }
  const properties = (rule.warnings ?? []).map(warning => warning.property);
  return properties.length > 0
    ? `has no native equivalent for ${properties.join(', ')}`
    : null;
}

const ruleMaps = ['android', 'ios'].map(compileNativeRules);
const usages = listSourceFiles().flatMap(filePath =>
  findClassNames(readFileSync(filePath, 'utf8')).map(usage => ({
    ...usage,
    filePath,
  })),
);
const errorMessages = usages.flatMap(({ className, filePath, line }) => {
  const error = ruleMaps
    .map(rules => getRuleError(rules.get(className)))
    .find(Boolean);
  return error ? [`${filePath}:${line}: "${className}" ${error}`] : [];
});

if (errorMessages.length > 0) {
  console.error(errorMessages.join('\n'));
  process.exitCode = 1;
} else {
  const classCount = new Set(usages.map(usage => usage.className)).size;
  console.log(`All ${classCount} classes compile to native styles.`);
}
