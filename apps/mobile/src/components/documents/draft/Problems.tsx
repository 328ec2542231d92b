import type { DraftProblem } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { Banner, Column } from '../../common';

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
            label:
              problem.code === 'advance_unusable'
                ? t('fixes.dropAdvances')
                : t(`fixes.${problem.fix}`),
            onPress: () => onFix(problem),
          }}
        />
      ))}
    </Column>
  );
}
