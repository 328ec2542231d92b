import { readdirSync, existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const SCREENS = fileURLToPath(new URL('../../apps/mobile/src/screens', import.meta.url));
type Routes = Record<string, { screens?: Record<string, { path: string; tab?: object }> }>;

/** Runs the areas' own `routes.ts`, without their icons and screens, which need React Native. */
export async function registeredScreens() {
  const areas = readdirSync(SCREENS).filter(area => existsSync(`${SCREENS}/${area}/routes.ts`));
  const contents = areas.map(area => `export * as '${area}' from './${area}/routes';`).join('');
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: SCREENS },
    bundle: true,
    write: false,
    format: 'esm',
    plugins: [
      {
        name: 'routes-only',
        setup({ onResolve, onLoad }) {
          onResolve({ filter: /./ }, ({ path, kind }) =>
            kind === 'dynamic-import' || path.startsWith('lucide')
              ? { path, namespace: 'left-out' }
              : undefined,
          );
          onLoad({ filter: /./, namespace: 'left-out' }, () => ({ contents: 'export default 0' }));
        },
      },
    ],
  });
  const source = `data:text/javascript,${encodeURIComponent(outputFiles[0]?.text ?? '')}`;
  return Object.entries((await import(source)) as Record<string, Routes>).flatMap(
    ([area, routes]) =>
      Object.values(routes)
        .flatMap(({ screens = {} }) => Object.entries(screens))
        .map(([screen, { path, tab }]) => ({ area, screen, path, isTab: !!tab })),
  );
}
