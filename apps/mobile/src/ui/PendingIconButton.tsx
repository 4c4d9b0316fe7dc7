import type { ReactNode } from 'react';
import { useIsConnected } from '../device/hooks';
import type { Action } from './Button';
import { IconButton } from './IconButton';
import { usePendingPress } from './usePendingPress';

/** An icon button that makes a request. It shows a spinner meanwhile, and is disabled offline. */
export function PendingIconButton({ icon, label, onPress }: Required<Action>): ReactNode {
  const isConnected = useIsConnected();
  const { isPending, handlePress } = usePendingPress(onPress);
  return (
    <IconButton
      icon={icon}
      label={label}
      isDisabled={!isConnected}
      isLoading={isPending}
      onPress={() => void handlePress()}
    />
  );
}
