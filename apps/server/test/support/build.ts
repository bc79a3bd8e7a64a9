/** Workers and the command line run from dist/, so tests build them first. */
export async function setup() {
  await import('../../../../scripts/build-server.mjs');
}
