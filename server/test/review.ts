import { approveSubmission, listSubmissions } from '../src/review/decisions';

/** As the operator would, with everything that waits. */
export async function approveAll(server) {
  for (const { barcode } of await listSubmissions(server.db)) await approveSubmission(server.db, barcode);
}
