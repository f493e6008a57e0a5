import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../chromium';
import { takePhoneScreenshots } from './phone/takePhoneScreenshots';
import { takeWebScreenshots } from './web/takeWebScreenshots';

// `npm run screenshots phone/search` takes only the scenes whose names hold that text.
const filter = process.argv[2] ?? '';
const browser = await chromium.launch(chromiumLaunchOptions());
const options = { browser, folder: 'screenshots', filter };

try {
  await takePhoneScreenshots(options);
  await takeWebScreenshots(options);
} finally {
  await browser.close();
}
