import type { LocalFile } from '..';

/** Whether a file is being dragged over the screen. Only a browser has that. */
export const useFileDrop = (_onDrop: (file: LocalFile) => void): boolean => false;
