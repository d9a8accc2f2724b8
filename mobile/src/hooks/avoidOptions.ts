import { ALLERGENS } from '@scanner/domain';
import { AVOID_GROUPS } from '@scanner/domain/ingredients/choices';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { AvoidOption } from '../types/avoid';
import { joinDetails } from '../utils/productText';
import { usePreferences } from './appServices';
import { useIngredientTables } from './contents';

/** Everything that can be avoided by name, in the app's language. */
export function useAvoidOptions(): AvoidOption[] {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const tables = useIngredientTables();

  return useMemo(
    () => [
      ...ALLERGENS.map((key): AvoidOption => ({ list: 'allergens', key, name: t(`allergen.${key}`) })),
      ...AVOID_GROUPS.map((key): AvoidOption => ({ list: 'groups', key, name: t(`avoidGroup.${key}`) })),
      ...(tables?.listAdditives(language) ?? []).map(({ code, name }): AvoidOption => ({
        list: 'additives',
        key: code,
        name: joinDetails(code, name),
      })),
      ...(tables?.listCosmetics(language) ?? []).map(({ key, name, plainName }): AvoidOption => ({
        list: 'cosmetics',
        key,
        name: joinDetails(name, plainName),
      })),
    ],
    [t, language, tables],
  );
}
