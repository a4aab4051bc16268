import { useState } from 'react';
import { useStore } from 'zustand';
import { isPhotoOrVideo } from '../../../domain/file-category';
import type { FileSequence } from '../../../infrastructure/services/file-sequence';
import { useFileUpdates } from '../../hooks/useFileUpdates';
import { useViewerStore } from '../../providers/ViewerProvider';
import { DocumentViewer } from './document/DocumentViewer';
import { Gallery } from './gallery/Gallery';
import { useCloseWhenEmpty } from './useCloseWhenEmpty';

function SequenceViewer({ sequence }: { sequence: FileSequence }): React.ReactNode {
  const { files, currentIndex, removal } = useStore(sequence.store);
  const file = files[currentIndex];
  useFileUpdates(file?.id, sequence);
  useFileUpdates(removal?.fileItemId, sequence);
  useCloseWhenEmpty(!file);
  if (!file) {
    return null;
  }
  return isPhotoOrVideo(file) ? (
    <Gallery sequence={sequence} file={file} />
  ) : (
    <DocumentViewer file={file} />
  );
}

export function ViewerScreen(): React.ReactNode {
  // The sequence is read once, so that a second Viewer on the stack does not replace it.
  const [sequence] = useState(useViewerStore().getState().sequence);
  return sequence && <SequenceViewer sequence={sequence} />;
}
