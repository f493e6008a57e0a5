import { palette } from '@molaro/client/palette';
import type { DeviceNotifications } from '../../../src/services/deviceServices';
import { createTapMailbox } from '../../../src/services/tapMailbox';

const SHOWN_FOR_MS = 6000;

/** Shows each push as a banner at the top of the page. */
export function createBannerNotifications(): DeviceNotifications {
  const taps = createTapMailbox();
  const banner = document.createElement('button');
  banner.style.cssText = bannerStyle;
  let hideTimer: number | undefined;

  return {
    hasPermission: async () => true,
    requestPermission: async () => true,
    async createChannels() {},
    async display(push) {
      const title = document.createElement('div');
      title.style.fontFamily = 'Cairo-Bold';
      title.textContent = push.title;
      banner.replaceChildren(title, push.body);
      banner.onclick = () => {
        banner.remove();
        taps.deliver(push.data);
      };
      document.body.append(banner);
      window.clearTimeout(hideTimer);
      hideTimer = window.setTimeout(() => banner.remove(), SHOWN_FOR_MS);
    },
    onTap: taps.subscribe,
    async clear() {
      banner.remove();
      taps.clear();
    },
  };
}

const bannerStyle = `
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 10000;
  width: calc(100% - 16px);
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: ${palette.card};
  box-shadow: 0 4px 24px ${palette.scrim};
  color: ${palette.body};
  font: 14px/20px Cairo-Regular;
  text-align: left;
  cursor: pointer;
`;
