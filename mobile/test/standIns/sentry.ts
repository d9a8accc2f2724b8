import { phone } from '../phone';

export const init = jest.fn();
export const wrap = (component) => component;
export const captureException = (error) => void phone.crashReports.push(error);
