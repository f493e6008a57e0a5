import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import './support/app';

// Jest loads the app and starts a server for each file that it runs, which takes longer than the
// file's tests. So those in screens/ run as one. To run one of them: npx jest screens -t '^booking'
for (const file of readdirSync(join(__dirname, 'screens'))) {
  const [area, extension] = file.split('.test.');
  if (extension) {
    describe(area, () => {
      jest.requireActual(`./screens/${file}`);
    });
  }
}
