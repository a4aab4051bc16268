import { useStore } from 'zustand';
import { useViewerStore } from '../../providers/ViewerProvider';
import { Gallery } from './gallery/Gallery';

export function ViewerScreen(): React.ReactNode {
  const sequence = useStore(useViewerStore(), state => state.sequence);
  return sequence && <Gallery sequence={sequence} />;
}
