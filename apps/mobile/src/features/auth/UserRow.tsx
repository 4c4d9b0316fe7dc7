import type { User } from '@workforce/domain/auth/schemas';
import { formatLoginName } from '@workforce/domain/auth/usernames';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Row } from '../../ui/layout/Row';

export function UserRow({ user, onPress }: { user: User; onPress?: () => void }): ReactNode {
  return (
    <Row
      leading={<Avatar name={user.displayName} size={48} />}
      title={user.displayName}
      subtitle={formatLoginName(user)}
      onPress={onPress}
    />
  );
}
