import { importRoutes } from '@haler/contract/imports';
import { expect } from 'vitest';
import { eventually } from '../../tools/programs';
import { allDocuments } from './haler';

/** More than two batches, so that a kill can fall between them. */
const ROWS = 520;

/** Imports sheets one step at a time. A kill after a step meets the reading or the saving. */
export function importInSteps(owner) {
  const numbers = [];
  const started = [];
  let uploaded;

  const leaves = (params, state) =>
    eventually(async () => {
      const view = await owner.call(importRoutes.get, { params });
      return view.state !== state && view;
    }, 300);

  async function upload() {
    const sheet = Array.from({ length: ROWS }, (_, i) => `OLD-${numbers.length + i + 1}`);
    numbers.push(...sheet);
    const bytes = [
      'Číslo;Datum;Odběratel;Popis;Základ;Sazba DPH;Uhrazeno',
      ...sheet.map((number, i) => `${number};2025-03-14;Firma ${i % 20};Překlad;1000;21;ano`),
    ].join('\r\n');
    const { id } = await owner.call(importRoutes.upload, { files: [{ name: 'old.csv', bytes }] });
    uploaded = { importId: id };
  }

  async function start() {
    const { version } = await leaves(uploaded, 'reading');
    await owner.call(importRoutes.start, { params: uploaded, body: { version } });
    started.push(uploaded);
    uploaded = undefined;
  }

  return {
    step: () => (uploaded ? start() : upload()),
    /** Checks that every row of every sheet arrived exactly once. */
    async finish() {
      if (uploaded) await start();
      for (const params of started) {
        expect(await leaves(params, 'running')).toMatchObject({
          state: 'done',
          counts: { imported: ROWS },
        });
      }
      const imported = (await allDocuments(owner)).filter(one => one.imported);
      expect(imported.map(one => one.number).sort()).toEqual(numbers.sort());
      expect(imported.filter(one => one.totalGross !== 121_000 || one.owed !== 0)).toEqual([]);
    },
  };
}
