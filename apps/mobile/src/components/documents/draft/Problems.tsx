import type { DraftProblem } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { Banner, Column } from '../../common';

const OWN_FIXES = ['advance_unusable', 'original_missing', 'original_not_tied'] as const;

interface Props {
  problems: readonly DraftProblem[];
  onFix: (problem: DraftProblem) => void;
}

export function Problems({ problems, onFix }: Props) {
  const { t } = useTranslation('documents');
  return (
    <Column gap="sm" testID="problems">
      {problems.map(problem => (
        <Banner
          key={problem.code}
          tone={problem.blocks ? 'bad' : 'warning'}
          message={problem.text}
          action={{
            label: t(`fixes.${OWN_FIXES.find(code => code === problem.code) ?? problem.fix}`),
            onPress: () => onFix(problem),
          }}
        />
      ))}
    </Column>
  );
}
