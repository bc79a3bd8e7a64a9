import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const packageRoot = dirname(
  createRequire(import.meta.url).resolve('makerspace-learning-companion/package.json'),
);

/** A file of this package, whether it runs from source, from dist/ or from an installed tarball. */
export function packagePath(...segments: string[]): string {
  return join(packageRoot, ...segments);
}
