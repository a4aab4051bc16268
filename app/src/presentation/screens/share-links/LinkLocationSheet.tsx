import type { ShareLink } from '@homestow/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { SheetRows } from '../../components/SheetRows';
import { SwitchRow } from '../../components/SwitchRow';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';

export function LinkLocationSheet({ link }: { link: ShareLink }): React.JSX.Element {
  const { t } = useTranslation();
  const { shareLinks } = useAccount();
  const { showError } = useOverlay();
  const [savedValue, setSavedValue] = useState(link.includeLocation);
  const update = useMutation({
    // Mutations of one scope run in order, so the last position of the switch is the one saved.
    scope: { id: link.id },
    mutationFn: (value: boolean) => shareLinks.setIncludeLocation(link.id, value),
    onSuccess: (_result, value) => setSavedValue(value),
    onError: showError,
  });
  const includeLocation = update.isPending ? update.variables : savedValue;

  return (
    <BottomSheet title={t('shareLinks.locationTitle')}>
      <SheetRows>
        <SwitchRow
          icon="map-marker-outline"
          title={t('shareLinks.location')}
          subtitle={t(includeLocation ? 'shareLinks.locationOn' : 'shareLinks.locationOff')}
          value={includeLocation}
          onValueChange={value => update.mutate(value)}
        />
      </SheetRows>
    </BottomSheet>
  );
}
