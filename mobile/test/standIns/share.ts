import { phone } from '../phone';

export default {
  sharedAction: 'sharedAction',
  dismissedAction: 'dismissedAction',
  async share(content) {
    phone.sharedMessages.push(content);
    return { action: 'sharedAction' };
  },
};
