import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

export const root = path.resolve(import.meta.dirname, '../..');

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** As in android/app/build.gradle and ios/compile-bundle.sh. */
const RELEASE_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];

function run(program: string, parameters: string[]): string {
  return execFileSync(program, parameters, { cwd: root, encoding: 'utf8' });
}

export function runReactNative(parameters: string[]): string {
  return run(process.execPath, [
    'node_modules/react-native/cli.js',
    ...parameters,
  ]);
}

/** Bundles and compiles as a release build does. Sources are relative to the repository. */
export function buildBundle(platform: Platform, folder: string) {
  const script = path.join(folder, `${platform}.js`);
  const bytecode = path.join(folder, `${platform}.hbc`);

  runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${path.join(folder, platform)}`,
  ]);
  run(
    `${root}/node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    ['-emit-binary', '-w', ...RELEASE_FLAGS, `-out=${bytecode}`, script],
  );

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${script}.map`, 'utf8'),
  );
  return {
    bytes: statSync(bytecode).size,
    sources: sourceMap.sources.map(source =>
      path.relative(root, source).replaceAll(path.sep, '/'),
    ),
  };
}
