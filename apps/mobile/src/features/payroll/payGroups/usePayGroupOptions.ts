import type { DescribedOption } from '../../../ui/form/OptionSheet';
import { usePayGroups } from './queries';
import { usePayGroupFormatter } from './usePayGroupFormatter';

/** Empty while the company has only its main group, whose name then shows nowhere. */
export function usePayGroupOptions(): DescribedOption<string>[] {
  const { formatName, formatFrequency } = usePayGroupFormatter();
  const groups = usePayGroups().data ?? [];
  if (groups.length < 2) return [];
  return groups.map((group) => ({
    value: group.id,
    label: formatName(group),
    description: formatFrequency(group),
  }));
}

export function usePayGroupName(payGroupId: string | null | undefined): string | undefined {
  return usePayGroupOptions().find(({ value }) => value === payGroupId)?.label;
}
