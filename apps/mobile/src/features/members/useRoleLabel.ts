import { resolveAccessLevels, type AccessLevels } from '@workforce/domain/access';
import { findPresetName } from '@workforce/domain/members/presets';
import { useTranslation } from 'react-i18next';

interface PartialGrant {
  isOwner: boolean;
  accessLevels: Partial<AccessLevels>;
}

/** Returns a function that names the preset of a member or invitation, or calls it custom. */
export function useRoleLabel(): (grant: PartialGrant) => string {
  const { t } = useTranslation();
  return ({ isOwner, accessLevels }) => {
    const presetName = findPresetName({
      isOwner,
      accessLevels: resolveAccessLevels(accessLevels, isOwner),
    });
    return presetName ? t(`members.presets.${presetName}.name`) : t('members.customRole');
  };
}
