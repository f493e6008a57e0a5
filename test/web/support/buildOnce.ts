import { buildWebClient } from './buildWebClient';

/** Playwright's global set-up. The workers find the build through the environment. */
export default async function buildOnce() {
  const { webRoot, remove } = await buildWebClient();
  process.env.WEB_ROOT = webRoot;
  return remove;
}
