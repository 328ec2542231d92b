import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { LocalFile } from '..';
import { toLocalFile } from '../../services/device/files.web';

export function useFileDrop(onDrop: (file: LocalFile) => void): boolean {
  const focused = useIsFocused();
  const [dragging, setDragging] = useState(false);
  const take = useEffectEvent(onDrop);
  useEffect(() => {
    if (!focused) return;
    const listening = new AbortController();
    const on = (name: 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void) =>
      window.addEventListener(
        name,
        event => {
          if (!event.dataTransfer?.types.includes('Files')) return;
          // Or the browser would leave the app to show the file.
          event.preventDefault();
          handle(event);
        },
        listening,
      );
    on('dragover', () => setDragging(true));
    on('dragleave', event => event.relatedTarget ?? setDragging(false));
    on('drop', event => {
      setDragging(false);
      const file = event.dataTransfer?.files[0];
      if (file) take(toLocalFile(file));
    });
    return () => listening.abort();
  }, [focused]);
  return dragging;
}
