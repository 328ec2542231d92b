// onnxruntime-node's install script downloads CUDA files that we never use, and fails without a
// network. A package cannot switch off its dependencies' scripts, so ours carries the runtime for
// this operating system itself.
import { cpSync, rmSync } from 'node:fs';

const from = new URL('../node_modules/onnxruntime-node/', import.meta.url);
const to = new URL('../dist/node_modules/onnxruntime-node/', import.meta.url);

rmSync(to, { recursive: true, force: true });
for (const part of ['package.json', 'dist', `bin/napi-v6/${process.platform}`]) {
  cpSync(new URL(part, from), new URL(part, to), { recursive: true });
}
