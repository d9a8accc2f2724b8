import type { FrontPhoto } from '../../products/facts';
import type { ProductCells } from '../files/productFields';

/** The dump gives the photo's number. The tab-separated export only has the address of its edited copy. */
const NAME = /^\d{1,6}$|(?<=\/)front(_[a-z]{2})?\.\d{1,6}(?=\.\w+\.jpg$)/;

export function readFrontPhoto({ frontPhoto, frontPhotoAngle }: ProductCells): FrontPhoto | undefined {
  const name = frontPhoto && NAME.exec(frontPhoto)?.[0];
  if (!name) return undefined;
  const angle = ((Number(frontPhotoAngle) % 360) + 360) % 360;
  return [90, 180, 270].includes(angle) ? { name, angle } : { name };
}
