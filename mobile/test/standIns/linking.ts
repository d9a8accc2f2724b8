import { phone } from '../phone';

export default {
  getInitialURL: async () => phone.launchUrl,
  addEventListener: (_type, listener) => phone.subscribe('link', listener),
  canOpenURL: async () => true,
  openURL: async (url) => void phone.openedPages.push(url),
  openSettings: async () => void phone.settingsOpened++,
};
