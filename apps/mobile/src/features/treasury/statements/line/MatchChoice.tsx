import { isCharge } from '@workforce/domain/treasury/statements/lineAmounts';
import type { Suggestion } from '@workforce/domain/treasury/statements/matchSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../../i18n/useErrorTranslator';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { CertaintyChip } from '../CertaintyChip';
import { useSuggestionDescriber } from '../useSuggestionDescriber';
import type { LineProps } from './lineProps';
import { useCandidates } from './queries';

const FEE_OPTION: Suggestion = { match: { kind: 'fee' }, isSure: false };

interface MatchChoiceProps extends LineProps {
  selection: Suggestion | undefined;
  onSelect: (selection: Suggestion) => void;
}

function getMatchKey(suggestion: Suggestion | undefined): string {
  return JSON.stringify(suggestion?.match);
}

/** The matches that need no form: the suggestion, the records of the same amount, and a fee. */
export function MatchChoice({ selection, onSelect, ...lineProps }: MatchChoiceProps): ReactNode {
  const { line } = lineProps;
  const { t } = useTranslation();
  const { translateError } = useErrorTranslator();
  const describeSuggestion = useSuggestionDescriber(lineProps);
  const { data: candidates, error, refetch } = useCandidates(line.id);
  const alternatives = [
    ...(candidates?.items ?? []),
    ...(isCharge(line) ? [FEE_OPTION] : []),
  ].filter((option) => getMatchKey(option) !== getMatchKey(line.suggestion));
  const options = line.suggestion ? [line.suggestion, ...alternatives] : alternatives;

  return (
    <>
      {error && (
        <Notice
          tone="critical"
          message={translateError(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {options.length > 0 && (
        <Section title={t('statements.line.matchWith')}>
          {options.map((option) => (
            <Row
              key={getMatchKey(option)}
              {...describeSuggestion(option)}
              selection={{
                role: 'radio',
                isSelected: getMatchKey(option) === getMatchKey(selection),
              }}
              onPress={() => onSelect(option)}
            >
              {option === line.suggestion && <CertaintyChip isSure={option.isSure} />}
            </Row>
          ))}
        </Section>
      )}
    </>
  );
}
