import { codeRequestSchema, type CodeRequest } from '@workforce/domain/auth/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/useZodForm';
import { Section } from '../../ui/layout/Section';
import { EnterCodeRow } from './EnterCodeRow';
import { useAuthRequests } from './queries';

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>): ReactNode {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const { requestCode } = useAuthRequests();
  const form = useZodForm(codeRequestSchema, { email: route.params.email });

  async function sendCode({ email }: CodeRequest): Promise<void> {
    await requestCode(purpose, email);
    navigation.navigate('EnterCode', { sentTo: email });
  }

  return (
    <FormScreen
      title={t(`auth.${purpose}.title`)}
      form={form}
      submitLabel={t('auth.sendCode')}
      onSubmit={sendCode}
    >
      <Section footnote={t(`auth.${purpose}.hint`)}>
        <TextField form={form} name="email" kind="email" label={t('auth.email')} />
      </Section>
      <Section title={t('auth.noEmail')} footnote={t(`auth.${purpose}.noEmailHint`)}>
        <EnterCodeRow />
      </Section>
    </FormScreen>
  );
}
