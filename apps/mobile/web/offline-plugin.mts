import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Plugin } from 'vite';
import { APP_SECTIONS } from '../../../packages/contract/src/app-links/index.ts';

/** Writes the service worker with the list of this build's files. */
export const offlinePlugin = (source: string): Plugin => ({
  name: 'haler-offline',
  generateBundle(_, bundle) {
    // A PDF needs the server anyway, so its large viewer is left out.
    const files = Object.keys(bundle)
      .filter(name => /^assets\/(?!pdf[.-])/.test(name))
      .map(name => `/${name}`);
    const version = createHash('sha256').update(files.join()).digest('hex').slice(0, 12);
    const build = JSON.stringify({ version, files, sections: APP_SECTIONS });
    this.emitFile({
      type: 'asset',
      fileName: 'service-worker.js',
      source: `const BUILD = ${build};\n${readFileSync(source, 'utf8')}`,
    });
  },
});
