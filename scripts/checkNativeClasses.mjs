// Fails when a class in the app's source does not compile to a native style, or
// when Yoga lays out a pair of classes differently from CSS. The preview reveals neither.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import cssInterop from 'react-native-css-interop/css-to-rn/index.js';
import { findClassLists } from './findClassLists.mjs';

const LAYOUT_CONFLICTS = [
  {
    patterns: [/^aspect-/, /^max-[wh]-/],
    message:
      'Yoga applies "aspect-*" before "max-*": move the maximum to a parent view',
  },
  {
    patterns: [/^shrink$/, /^grow$/],
    message:
      'Yoga sets the basis of a lone "shrink grow" child to 0, so its row never wraps: remove "shrink"',
  },
];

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

function listCompileErrors(classNames, ruleMaps) {
  return classNames.flatMap(className => {
    const error = ruleMaps
      .map(rules => getRuleError(rules.get(className)))
      .find(Boolean);
    return error ? [`"${className}" ${error}`] : [];
  });
}

function listLayoutErrors(classNames) {
  return LAYOUT_CONFLICTS.filter(({ patterns }) =>
    patterns.every(pattern => classNames.some(name => pattern.test(name))),
  ).map(conflict => conflict.message);
}

const ruleMaps = ['android', 'ios'].map(compileNativeRules);
const classLists = listSourceFiles().flatMap(filePath =>
  findClassLists(readFileSync(filePath, 'utf8')).map(classList => ({
    ...classList,
    filePath,
  })),
);
const errorMessages = classLists.flatMap(({ classNames, filePath, line }) =>
  [
    ...listCompileErrors(classNames, ruleMaps),
    ...listLayoutErrors(classNames),
  ].map(error => `${filePath}:${line}: ${error}`),
);

if (errorMessages.length > 0) {
  console.error(errorMessages.join('\n'));
  process.exitCode = 1;
} else {
  const classCount = new Set(classLists.flatMap(list => list.classNames)).size;
  console.log(`All ${classCount} classes compile to native styles.`);
}
