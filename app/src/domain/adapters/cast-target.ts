import type { CastTargetInfo } from '@homestow/contract';

/** Shows photos on a TV. */
export interface CastTarget {
  list(): Promise<CastTargetInfo[]>;
  /** Sets the TV of the following `show` calls. */
  select(targetId: string): void;
  /** `photoUrl` is a `/files/{id}/image` path. Of overlapping calls, the last one stays on the TV. */
  show(photoUrl: string): Promise<void>;
}
