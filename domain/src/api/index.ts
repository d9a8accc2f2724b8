import { alternativeEndpoints } from './alternativeEndpoints';
import { chatEndpoints } from './chatEndpoints';
import { householdEndpoints } from './householdEndpoints';
import { listEndpoints } from './listEndpoints';
import { makerEndpoints } from './makerEndpoints';
import { offlineEndpoints } from './offlineEndpoints';
import { productEndpoints } from './productEndpoints';
import { recallEndpoints } from './recallEndpoints';
import { reviewEndpoints } from './reviewEndpoints';
import { searchEndpoints } from './searchEndpoints';
import { shopperEndpoints } from './shopperEndpoints';

export const api = {
  ...alternativeEndpoints,
  ...productEndpoints,
  ...shopperEndpoints,
  ...searchEndpoints,
  ...recallEndpoints,
  ...offlineEndpoints,
  ...listEndpoints,
  ...householdEndpoints,
  ...makerEndpoints,
  ...reviewEndpoints,
  ...chatEndpoints,
};

export * from './endpoint';
export * from './errorCodes';
export * from './frames';
export { LONGEST_RECALL_SEARCH, MOST_ALERTS_PER_PAGE } from './recallEndpoints';
