const MAX_BYTES = 5_000_000;
const NOT_FOR_PHONES =
  /^(dev|test|bench|server|web)\/|node_modules\/react-native-web\//;

export function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

export function bundleProblems(bundle: {
  bytes: number;
  sources: string[];
}): string[] {
  const problems = bundle.sources
    .filter(source => NOT_FOR_PHONES.test(source))
    .map(source => `the bundle contains ${source}`);
  if (!bundle.sources.includes('index.js')) {
    problems.push('the source map does not list index.js');
  }
  if (bundle.bytes > MAX_BYTES) {
    problems.push(`the bundle is over ${formatMegabytes(MAX_BYTES)}`);
  }
  return problems;
}
