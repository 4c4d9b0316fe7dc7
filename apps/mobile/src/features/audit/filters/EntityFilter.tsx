import { entityNames } from '@workforce/domain/audit/fields';
import type { AuditFilter } from '@workforce/domain/audit/schemas';
import type { Entity } from '@workforce/domain/entities';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/useFormatter';
import { FilterChip } from '../../../ui/FilterChip';
import { OptionSheet } from '../../../ui/form/OptionSheet';

const scopes = ['main', 'all'] as const;

export type EntityOption = (typeof scopes)[number] | Entity;

export function getEntityFilter(option: EntityOption): AuditFilter {
  if (option === 'main') return { excludeRoutine: true };
  return option === 'all' ? {} : { entity: option };
}

interface EntityFilterProps {
  option: EntityOption;
  onChange: (option: EntityOption) => void;
}

export function EntityFilter({ option, onChange }: EntityFilterProps): ReactNode {
  const { t } = useTranslation();
  const collator = new Intl.Collator(useLanguage());
  const [isOpen, setIsOpen] = useState(false);
  const scopeOptions = scopes.map((value) => ({
    value,
    label: t(`audit.scopes.${value}.name`),
    description: t(`audit.scopes.${value}.description`),
  }));
  const entityOptions = entityNames
    .map((value) => ({ value, label: t(`audit.entities.${value}.name`) }))
    .sort((first, second) => collator.compare(first.label, second.label));
  const options = [...scopeOptions, ...entityOptions];

  return (
    <>
      <FilterChip
        label={t('audit.entityLabel')}
        valueLabel={options.find(({ value }) => value === option)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('audit.entityTitle')}
          options={options}
          value={option}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
