import { chatEndpoints } from './chatEndpoints';
import { listEndpoints } from './listEndpoints';
import { makerEndpoints } from './makerEndpoints';
import { productEndpoints } from './productEndpoints';
import { searchEndpoints } from './searchEndpoints';
import { shopperEndpoints } from './shopperEndpoints';

export const api = {
  ...productEndpoints,
  ...shopperEndpoints,
  ...searchEndpoints,
  ...listEndpoints,
  ...makerEndpoints,
  ...chatEndpoints,
};

export * from './endpoint';
export * from './errorCodes';
export * from './frames';
