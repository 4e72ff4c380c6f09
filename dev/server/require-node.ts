// Imported before anything else, since an older Node fails obscurely as the server's modules load.
const OLDEST = '20.19';

if (process.versions.node.localeCompare(OLDEST, 'en', { numeric: true }) < 0) {
  console.error(`Midfoot needs Node ${OLDEST} or later, and this is ${process.versions.node}.`);
  process.exit(1);
}
