export * from './aisleOf';
export { type Aisle, aisle, AISLES } from './aisles';
export * from './findGrocery';
export * from './invitationLink';
export * from './entryRules';
export * from './lineIndex';
export * from './typedLine';
