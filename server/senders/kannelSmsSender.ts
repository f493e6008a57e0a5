import { withoutDiacritics } from '@molaro/core/text';
import { SEND_TIMEOUT, type SmsSender } from './senders';

/** Printable ASCII but for the backtick, all of which the GSM alphabet has. */
const GSM_TEXT = /^[\n -_a-~]*$/;

/** `gatewayUrl` is Kannel's `sendsms` address, with its user and password in the query. */
export function createKannelSmsSender(gatewayUrl: string): SmsSender {
  return {
    async send(phone, text) {
      // One diacritic would switch the message to UCS-2, which doubles its cost.
      const plainText = withoutDiacritics(text);
      const fitsGsm = GSM_TEXT.test(plainText);
      const url = new URL(gatewayUrl);
      url.searchParams.set('to', phone);
      url.searchParams.set('text', fitsGsm ? plainText : text);
      url.searchParams.set('charset', 'UTF-8');
      if (!fitsGsm) {
        url.searchParams.set('coding', '2');
      }

      const response = await fetch(url, {
        signal: AbortSignal.timeout(SEND_TIMEOUT),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw Object.assign(new Error('The SMS gateway refused'), {
          code: response.status,
        });
      }
    },
  };
}
