import { readdirSync } from 'node:fs';
import path from 'node:path';
import manifest from '../../package.json';
import { root, runReactNative, type Platform } from './tools';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

export const nativeLibraries = Object.keys(manifest.dependencies).filter(
  name =>
    readdirSync(path.join(root, 'node_modules', name)).includes('android') &&
    name !== 'react-native',
);

export function autolinkingProblems(platform: Platform): string[] {
  const config: CliConfig = JSON.parse(
    runReactNative(['config', `--platform=${platform}`]),
  );
  return nativeLibraries
    .filter(name => !config.dependencies[name]?.platforms[platform])
    .map(name => `${name} is not autolinked`);
}
