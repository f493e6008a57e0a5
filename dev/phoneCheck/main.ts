import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { autolinkingProblems, nativeLibraries } from './autolinking';
import { bundleProblems, formatMegabytes } from './bundleProblems';
import { buildBundle, platforms, root } from './tools';

const folder = path.join(root, 'build/phone');
mkdirSync(folder, { recursive: true });

for (const platform of platforms) {
  const bundle = buildBundle(platform, folder);
  console.log(
    `${platform}: ${formatMegabytes(bundle.bytes)} of Hermes bytecode, ${bundle.sources.length} modules, ${nativeLibraries.length} native libraries`,
  );

  for (const problem of [
    ...bundleProblems(bundle),
    ...autolinkingProblems(platform),
  ]) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
