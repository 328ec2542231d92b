import { expenseRoutes, type ExpenseProposal } from '@haler/contract/expenses';
import { fileRoutes } from '@haler/contract/files';
import { useCallback, useEffect, useState } from 'react';
import { call, go, hasCode, isUnanswered, refreshAll, type LocalFile } from '..';

export type Reading = { file: LocalFile; fileId?: string } & (
  | { step: 'uploading' }
  | { step: 'reading' }
  | { step: 'read'; proposal: ExpenseProposal }
  | { step: 'failed'; error: unknown }
);

// A screen's parameters are text only, so a file dropped on the list waits here.
let dropped: LocalFile | undefined;

export function readOnNextScreen(file: LocalFile) {
  dropped = file;
  go.to('NewExpense');
}

/** Uploads a file and has it read. Nothing here saves an expense. */
export function useReading() {
  const [reading, setReading] = useState<Reading>();

  const read = useCallback(async (file: LocalFile, uploadedAs?: string) => {
    let fileId = uploadedAs;
    try {
      setReading({ step: 'uploading', file });
      fileId ??= (await call(fileRoutes.upload, { files: [file] })).id;
      setReading({ step: 'reading', file, fileId });
      setReading({
        step: 'read',
        file,
        fileId,
        proposal: await call(expenseRoutes.read, { body: { fileId } }),
      });
      void refreshAll();
    } catch (error) {
      // A file that does not open is no use as the original either.
      const useless = hasCode(error, 'paper_broken') || hasCode(error, 'paper_unsupported');
      setReading({ step: 'failed', file, fileId: useless ? undefined : fileId, error });
    }
  }, []);

  useEffect(() => {
    if (dropped) void read(dropped);
    dropped = undefined;
  }, [read]);

  /** The same file again if the fault was not the file's; otherwise back to choosing one. */
  function retry() {
    const passing =
      reading?.step === 'failed' &&
      (isUnanswered(reading.error) || hasCode(reading.error, 'reader_busy'));
    if (passing) void read(reading.file, reading.fileId);
    else setReading(undefined);
  }

  return { reading, read: (file: LocalFile) => read(file), retry };
}
