import type { ShareLink } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/AppContext';
import { LinkLocationSheet } from './LinkLocationSheet';

export function useLinkActions(link: ShareLink): SheetAction[] {
  const { t } = useTranslation();
  const { clipboard, shareSheet } = useServices().adapters;
  const { shareLinks } = useAccount();
  const { openSheet, showError, showMessage } = useOverlay();
  const isDisabled = useIsReadOnly();

  return [
    {
      icon: 'content-copy',
      label: t('shareLinks.copy'),
      onPress: () => {
        clipboard.copyText(link.url);
        showMessage(t('shareLinks.copied'));
      },
    },
    {
      icon: 'export-variant',
      label: t('shareLinks.shareAgain'),
      isDisabled,
      onPress: () => shareSheet.shareUrl(link.url).catch(showError),
    },
    {
      icon: link.includeLocation ? 'map-marker' : 'map-marker-off-outline',
      label: t('shareLinks.locationTitle'),
      isDisabled,
      onPress: () => openSheet(<LinkLocationSheet link={link} />),
    },
    {
      icon: 'link-variant-off',
      label: t('shareLinks.revoke'),
      isDestructive: true,
      isDisabled,
      onPress: () =>
        openSheet(
          <ConfirmSheet
            title={t('shareLinks.revokeTitle')}
            message={t('shareLinks.revokeText')}
            confirmLabel={t('shareLinks.revokeConfirm')}
            onConfirm={() => shareLinks.revokeLink(link.id)}
          />,
        ),
    },
  ];
}
