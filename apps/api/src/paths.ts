import { join } from 'node:path';

// The same folder from src/ and from the bundle in dist/.
const packageDir = join(import.meta.dirname, '..');

export const MIGRATIONS_DIR = join(packageDir, 'migrations');
export const BUILT_WEB_DIR = join(packageDir, '../mobile/dist/web');
