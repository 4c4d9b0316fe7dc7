import { countryNames } from '@workforce/domain/compliance/diot/countries';
import type { Language } from '@workforce/domain/language';
import { getComparisonKey } from '@workforce/domain/spreadsheets/cells';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/pagedQuery';
import { ALL_COMPANIES } from '../../../api/queryClient';
import { useLanguage } from '../../../i18n/useFormatter';
import { NoResults } from '../../../ui/query/EmptyState';
import {
  RecordSheet,
  type NamedRecord,
  type RecordChoiceProps,
} from '../../../ui/query/RecordSheet';

function searchCountries(search: string, language: Language): NamedRecord[] {
  const collator = new Intl.Collator(language);
  return Object.entries(countryNames)
    .map(([id, names]) => ({ id, name: names[language] }))
    .filter(({ id, name }) => getComparisonKey(id + name).includes(getComparisonKey(search)))
    .sort((first, second) => collator.compare(first.name, second.name));
}

export function CountrySheet(props: RecordChoiceProps<NamedRecord>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const query = usePagedQuery({
    queryKey: [ALL_COMPANIES, 'countries', { language, search }],
    meta: { entities: [] },
    fetchPage: async () => ({ items: searchCountries(search, language), nextCursor: null }),
  });
  return (
    <RecordSheet
      {...props}
      title={t('compliance.diot.fields.country')}
      query={query}
      emptyState={<NoResults />}
      getSubtitle={({ id }) => id}
      onSearch={setSearch}
    />
  );
}
