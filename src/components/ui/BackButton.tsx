import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonVariant } from './IconButton';
import { navigateBack } from './navigation';

type BackButtonProps = { onPress?: () => void; variant?: IconButtonVariant };

export function BackButton({ onPress = navigateBack, variant }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('actions.back')} onPress={onPress} variant={variant} />;
}
