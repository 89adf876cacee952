import * as fc from 'fast-check';
import backupV1 from '../fixtures/backup-v1.json';
import { buildBackupText } from './backups';

const BOUNDARY_VALUES = [
  undefined,
  null,
  true,
  false,
  0,
  1,
  -1,
  0.5,
  90,
  1e21,
  '',
  ' ',
  '__proto__',
  'constructor',
  'x'.repeat(201),
  '00:00',
  '23:59',
  '24:00',
  '2000-01-01',
  '2199-12-31',
  '2027-02-30',
  '2000-01-01T00:00:00Z',
  '2199-12-31T23:59:59Z',
  '2027-03-01T12:00:00+99:99',
  'running',
  'paused',
  'done',
  'open',
  [],
  [null],
  {},
];

function listPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

/** Returns the JSON `text` with `value` at `path`. A path that no longer exists changes nothing. */
export function applyMutation(text, { path, value }) {
  const root = JSON.parse(text);
  const parent = path.slice(0, -1).reduce((node, key) => node?.[key], root);
  if (typeof parent === 'object' && parent !== null) {
    parent[path.at(-1)] = value;
  }
  return JSON.stringify(root);
}

/** Replaces or removes one value of the version 1 backup, at any depth. */
export const mutationArbitrary = fc.record({
  path: fc.constantFrom(...listPaths(backupV1)),
  value: fc.constantFrom(...BOUNDARY_VALUES),
});

const validText = buildBackupText();
const offsetArbitrary = fc.nat(validText.length - 1);

/** The version 1 backup with one value mutated, one character replaced, or its end cut off. */
export const mutatedTextArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: mutationArbitrary.map(mutation =>
      applyMutation(validText, mutation),
    ),
  },
  fc
    .tuple(offsetArbitrary, fc.string({ maxLength: 1 }))
    .map(
      ([offset, character]) =>
        validText.slice(0, offset) + character + validText.slice(offset + 1),
    ),
  offsetArbitrary.map(offset => validText.slice(0, offset)),
);
