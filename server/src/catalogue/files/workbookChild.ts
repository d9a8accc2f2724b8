import readExcelFile from 'read-excel-file/node';

import { CHILD_EXIT, MAX_CHILD_BYTES } from './workbookLimits';

// An archive can understate its size, and what it unpacks to lies outside the heap that Node limits.
setInterval(() => {
  if (process.memoryUsage.rss() > MAX_CHILD_BYTES) process.exit(CHILD_EXIT.tooLarge);
}, 20).unref();

const sheets = await readExcelFile(process.argv[2] ?? '').catch(() => process.exit(CHILD_EXIT.unreadable));
process.stdout.write(JSON.stringify(sheets));
