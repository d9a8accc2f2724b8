import { useEffect } from 'react';

import { phone } from '../phone';

export const activateKeepAwakeAsync = async (tag = 'default') => void phone.keptAwake.add(tag);
export const deactivateKeepAwake = async (tag = 'default') => void phone.keptAwake.delete(tag);

export function useKeepAwake(tag) {
  useEffect(() => {
    activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  }, [tag]);
}
