import type { ReactNode } from 'react';
import type { PagedQuery } from '../../api/pagedQuery';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { Sheet } from '../layout/Sheet';
import { Toolbar } from '../layout/Toolbar';
import { SearchField } from '../SearchField';
import { PagedList } from './PagedList';

export interface NamedRecord {
  id: string;
  name: string;
}

/** The props of a feature's own sheet, such as `PlantSheet`. */
export interface RecordChoiceProps<Item> {
  selectedId: string | null | undefined;
  /** Adds a first option that selects null, such as "All plants". */
  nullLabel?: string;
  onSelect: (item: Item | null) => void;
  onClose: () => void;
}

interface RecordSheetProps<Item> extends RecordChoiceProps<Item> {
  title: string;
  query: PagedQuery<Item>;
  emptyState: ReactNode;
  getSubtitle?: (item: Item) => string;
  onSearch: (search: string) => void;
}

/** A searchable choice of one record. */
export function RecordSheet<Item extends NamedRecord>(props: RecordSheetProps<Item>): ReactNode {
  const {
    title,
    query,
    emptyState,
    selectedId,
    nullLabel,
    getSubtitle,
    onSearch,
    onSelect,
    onClose,
  } = props;

  function selectItem(item: Item | null): void {
    onSelect(item);
    onClose();
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <Toolbar>
        <SearchField onSearch={onSearch} />
      </Toolbar>
      <PagedList
        query={query}
        emptyState={emptyState}
        header={
          nullLabel && (
            <Section>
              <Row
                title={nullLabel}
                selection={{ role: 'radio', isSelected: !selectedId }}
                onPress={() => selectItem(null)}
              />
            </Section>
          )
        }
        renderRow={(item) => (
          <Row
            title={item.name}
            subtitle={getSubtitle?.(item)}
            selection={{ role: 'radio', isSelected: item.id === selectedId }}
            onPress={() => selectItem(item)}
          />
        )}
      />
    </Sheet>
  );
}
