import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

interface ExpandableSectionProps {
  title: string;
  /** The server sends only the first rows of this count. */
  totalCount: number;
  children: ReactElement[];
}

/** A section that shows its rows a page at a time, and nothing if it has none. */
export function ExpandableSection({
  title,
  totalCount,
  children,
}: ExpandableSectionProps): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (totalCount === 0) return null;

  const rows = children.slice(0, visibleCount);
  const footnote = t('roster.shownCount', { shownCount: rows.length, totalCount });
  return (
    <Section title={title} footnote={rows.length < totalCount ? footnote : undefined}>
      {rows}
      {rows.length < children.length && (
        <Row
          tone="info"
          title={t('roster.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
