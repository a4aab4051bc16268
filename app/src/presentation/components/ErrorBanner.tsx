import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { NoticeBanner } from './NoticeBanner';

/** The failure of a submitted form or a confirmed action. */
export function ErrorBanner({ text }: { text: string }): React.JSX.Element {
  useEffect(() => {
    // Only Android announces the banner's live region.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return <NoticeBanner tone="danger" icon="alert-circle-outline" title={text} />;
}
