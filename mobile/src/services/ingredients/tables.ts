// Imported only by `loadTables.ts`: any other import would put the word tables in the app's first JavaScript.
export { explainAdditive, listAdditives, statedRoles } from '@scanner/domain/additives';
export { explainCosmetic, listCosmetics } from '@scanner/domain/cosmetics';
export {
  checkAvoided,
  findLabelConflicts,
  labelName,
  mergeAdditives,
  readIngredients,
  splitCosmetics,
} from '@scanner/domain/ingredients';
