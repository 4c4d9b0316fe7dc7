import type { ReactNode } from 'react';
import { AmountGroup } from '../../../../ui/AmountLine';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { FileProgressBar } from '../../progress/FileProgressBar';
import { useSuaProgress } from '../queries';

/** Polls while it is mounted. */
export function SuaProgress(): ReactNode {
  const progress = useSuaProgress().data?.progress;
  return (
    <ScrollContent>
      <Section>
        <AmountGroup>
          <FileProgressBar progress={progress} />
        </AmountGroup>
      </Section>
    </ScrollContent>
  );
}
