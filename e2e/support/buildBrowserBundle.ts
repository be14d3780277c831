import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { BUNDLE_DIRECTORY, ROOT_DIRECTORY } from './paths';

const SOURCE_DIRECTORIES = ['src', 'dev', 'assets'];

function getModifiedTime(filePath: string) {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function isBundleCurrent() {
  const buildTime = getModifiedTime(path.join(BUNDLE_DIRECTORY, 'index.html'));
  const sourcePaths = SOURCE_DIRECTORIES.map((name) => path.join(ROOT_DIRECTORY, name))
    .flatMap((directory) =>
      ['.', ...readdirSync(directory, { recursive: true, encoding: 'utf8' })].map((name) => path.join(directory, name)),
    )
    .filter((sourcePath) => !sourcePath.startsWith(BUNDLE_DIRECTORY));
  return [...sourcePaths, path.join(ROOT_DIRECTORY, 'package-lock.json')].every(
    (sourcePath) => getModifiedTime(sourcePath) < buildTime,
  );
}

/** Exports dev/browser, unless no source file has changed since the last export. */
export default function buildBrowserBundle() {
  if (isBundleCurrent()) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--max-workers', '2', 'dev/browser'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
