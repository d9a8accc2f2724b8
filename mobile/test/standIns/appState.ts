import { phone } from '../phone';

export default {
  get currentState() {
    return phone.appState;
  },
  addEventListener: (type, listener) => phone.subscribe(`appState:${type}`, listener),
};
