import { APP_PATH } from '@scanner/domain';

import { writeCameraVideo } from './camera';
import { launchChromium } from './chromium';
import { guardNetwork } from './network';

/**
 * A browser of its own, opened at `path` (null for nowhere yet). `camera` is a barcode, a photo file or
 * 'denied'; without it the camera works and sees nothing. Any other option is one of Playwright's context.
 */
export async function startPhone(serverUrl, video, options = {}) {
  const { camera, path = `${APP_PATH}/`, timezone = 'Europe/Paris', ...contextOptions } = options;
  const denied = camera === 'denied';
  await writeCameraVideo(video, denied ? undefined : camera);

  const browser = await launchChromium(video);
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: timezone,
    colorScheme: 'dark',
    hasTouch: true,
    // Its requests would pass the guard unseen.
    serviceWorkers: 'block',
    // A page reloaded in airplane mode has no address of its own, and must ask before its socket reaches loopback.
    permissions: ['local-network-access', 'clipboard-read', 'clipboard-write', ...(denied ? [] : ['camera'])],
    ...contextOptions,
  });
  const network = await guardNetwork(context, serverUrl);
  await context.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.soundsPlayed = [];
    HTMLAudioElement.prototype.play = function () {
      window.soundsPlayed.push(/([\w-]+)[^/]*$/.exec(this.src)?.[1]);
      return play.call(this);
    };
  });
  const page = await context.newPage();
  if (path !== null) await page.goto(path);

  return {
    page,
    context,
    ...network,
    /** Changes what the camera sees: a barcode, a photo file, or nothing. */
    showToCamera: (subject = undefined) => writeCameraVideo(video, subject),
    /** Names such as 'classic', since the page was loaded. */
    soundsPlayed: () => page.evaluate(() => window.soundsPlayed),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    close: async () => {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
      await browser.close();
    },
  };
}
