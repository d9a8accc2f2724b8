import type { Motif } from './motifs';
import type { Shape } from './shapes';

export type Pack = [shape: Shape, motif: Motif, word: string, body: string, accent: string];

export const PACKS: Record<string, Pack> = {
  '9521234000013': ['box', 'biscuit', 'Sablés', '#c98632', '#7a4a21'],
  '9521234000020': ['jar', 'apricot', 'Compote', '#f5a03c', '#4f9d5d'],
  '9521234000037': ['jar', 'comb', 'Miel', '#b9701c', '#f2c037'],
  '9521234000044': ['tin', 'biscuit', 'Galettes', '#2f5fa8', '#e9b24a'],
  '9521234000051': ['box', 'chocolate', 'Dentelles', '#7b3f61', '#e6b36a'],
  '9521234000068': ['bottle', 'apple', 'Pomme', '#e8b93a', '#c8402f'],
  '9521234000075': ['jar', 'strawberry', 'Fraise', '#b92440', '#f08a9b'],
  '9521234000082': ['bar', 'comb', 'Pain d’épices', '#9c5322', '#f2c037'],
  '9521234000099': ['pot', 'drop', 'Yaourt', '#79b8e6', '#2f5fa8'],
  '9521234000105': ['carton', 'drop', 'Lait', '#3f86d1', '#bfe0f7'],
  '9521234000112': ['tin', 'flower', 'Camembert', '#d9a866', '#c8402f'],
  '9521234000129': ['tin', 'fish', 'Sardines', '#1f7f95', '#f2c037'],
  '9521234000136': ['jar', 'fish', 'Soupe', '#d9662f', '#1f5f85'],
  '9521234000143': ['bag', 'leaf', 'Lentilles', '#7c9a4c', '#40602a'],
  '9521234000150': ['bag', 'strawberry', 'Muesli', '#d9527a', '#7b2a4a'],
  '9521234000167': ['box', 'wheat', 'Coquillettes', '#2f6fb8', '#f2c037'],
  '9521234000174': ['bottle', 'grapes', 'Ormelles', '#4a1d33', '#a3304f'],
  '9521234000181': ['bar', 'chocolate', 'Noir 72 %', '#3f2a24', '#e0793c'],
  '9521234000198': ['jar', 'nut', 'À tartiner', '#5d3722', '#e0793c'],
  '9521234000204': ['flask', 'nut', 'Amande', '#6db79b', '#24654f'],
  '9521234000211': ['bar', 'lavender', 'Lavande', '#9a86d1', '#5b459c'],
  '9521234000228': ['pump', 'leaf', 'Verveine', '#a3c95a', '#4a7a2c'],
  '9521234000235': ['tube', 'nut', 'Karité', '#e9b27d', '#9c5322'],
  '9521234000242': ['pot', 'flower', 'Rose', '#f0a0b4', '#c24d72'],
  '9521234000259': ['tube', 'leaf', 'Menthe', '#4cc5bd', '#1b7570'],
  '9521234000266': ['tube', 'sun', 'SPF 50', '#ffb12e', '#e0602c'],
  '9521234000273': ['bag', 'sun', 'Chips', '#e5482f', '#ffd23f'],
  '9521234000280': ['bottle', 'lemon', 'Limonade', '#a9d98a', '#3f8f5a'],
  '9521234000297': ['jar', 'tomato', 'Tomate', '#d23c28', '#3f8f5a'],
};
