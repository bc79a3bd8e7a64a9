import { getPriority } from 'node:os';

import { serveJobs } from '../../src/platform/workers/serve';

serveJobs(async (job: string) => {
  if (job === 'spin') for (;;);
  if (job === 'throw') throw new Error('no such glyph');
  if (job === 'exit') process.exit(3);
  if (job === 'hoard') {
    const memory = new WebAssembly.Memory({ initial: 16_000 });
    new Uint8Array(memory.buffer).fill(1);
    for (;;);
  }
  await new Promise((resolve) => setTimeout(resolve, 60));
  return { pid: process.pid, priority: getPriority(), settings: Object.keys(process.env) };
});
