import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import type { IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: (() => void) | undefined;
  isBusy?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  return <ActionButton variant="plain" isLabelHidden {...props} />;
}
