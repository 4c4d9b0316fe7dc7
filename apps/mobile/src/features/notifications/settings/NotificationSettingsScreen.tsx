import type { NotificationKind } from '@workforce/domain/notifications/kinds';
import {
  notificationSettingsSchema,
  type NotificationSettings,
} from '@workforce/domain/notifications/schemas';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SwitchRow } from '../../../ui/form/SwitchField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { useNotificationSettings, useSaveNotificationSettings } from '../queries';
import { useNotificationKinds } from '../useNotificationKinds';
import { PermissionNotice } from './PermissionNotice';
import { PlantChoiceRow } from './PlantChoiceRow';

function SettingsForm({ settings }: { settings: NotificationSettings }): ReactNode {
  const { t } = useTranslation();
  const kinds = useNotificationKinds();
  const saveSettings = useSaveNotificationSettings();
  const form = useZodForm(notificationSettingsSchema, settings);
  const { field: disabledKinds } = useController({ control: form.control, name: 'disabledKinds' });
  const { field: plantIds } = useController({ control: form.control, name: 'plantIds' });
  const otherKinds = kinds.filter((kind) => kind !== 'shiftSummary');
  // The form opens with cached settings, which another phone may have changed.
  useEffect(() => form.reset(settings, { keepDirtyValues: true }), [form, settings]);

  function renderSwitch(kind: NotificationKind): ReactNode {
    const otherDisabledKinds = disabledKinds.value.filter((other) => other !== kind);
    return (
      <SwitchRow
        key={kind}
        label={t(`notifications.kinds.${kind}`)}
        hint={t(`notifications.hints.${kind}`)}
        value={!disabledKinds.value.includes(kind)}
        onChange={(isEnabled) =>
          disabledKinds.onChange(isEnabled ? otherDisabledKinds : [...otherDisabledKinds, kind])
        }
      />
    );
  }

  return (
    <FormScreen title={t('notifications.title')} form={form} onSubmit={saveSettings.mutateAsync}>
      <PermissionNotice />
      {kinds.includes('shiftSummary') && (
        <Section>
          {renderSwitch('shiftSummary')}
          {!disabledKinds.value.includes('shiftSummary') && (
            <PlantChoiceRow plantIds={plantIds.value} onChange={plantIds.onChange} />
          )}
        </Section>
      )}
      <Section footnote={`${t('notifications.scope')} ${t('notifications.privacy')}`}>
        {otherKinds.map(renderSwitch)}
      </Section>
    </FormScreen>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  if (query.data) return <SettingsForm settings={query.data} />;
  return (
    <Screen title={t('notifications.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
