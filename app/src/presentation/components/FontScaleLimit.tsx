import { createContext, type PropsWithChildren } from 'react';

const MAX_FONT_SCALE = 1.4;

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the text size of a bar that does not scroll, so that it leaves room for the content. */
export function FontScaleLimit({ children }: PropsWithChildren): React.JSX.Element {
  return <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
