import { bankRoutes, type BankAccountStatus, type ImportResult } from '@haler/contract/bank';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeError,
  hasCode,
  isUnanswered,
  pickFiles,
  useApiAction,
  type LocalFile,
} from '../../hooks';
import { Banner, Button, Column, OptionSheet, Text } from '../common';
import { accountName } from './AccountRow';

function Outcome({ result }: { result: ImportResult }) {
  const { t } = useTranslation('bank');
  const { duplicates, notBooked, addsUp, tellsSymbols } = result;
  const remarks = [
    duplicates > 0 && t('result.duplicates', { number: duplicates }),
    notBooked > 0 && t('result.notBooked', { number: notBooked }),
    !addsUp && t('result.gap'),
    !tellsSymbols && t('result.noSymbols'),
  ];
  return (
    <Banner
      tone={addsUp && tellsSymbols ? 'good' : 'warning'}
      title={t('result.title', result)}
      message={remarks.filter(Boolean).join(' ') || undefined}
    />
  );
}

/** The button, and what came of the last file. Both stay on the screen until the next upload. */
export function StatementUpload({ accounts }: { accounts: BankAccountStatus[] }) {
  const { t } = useTranslation('bank');
  const [files, setFiles] = useState<LocalFile[]>([]);
  const [choosing, setChoosing] = useState(false);
  const upload = useApiAction(bankRoutes.upload, { onError: error => !isUnanswered(error) });
  const { error } = upload;
  const needsAccount =
    hasCode(error, 'statement_which_account') || hasCode(error, 'statement_other_account');

  async function pick() {
    const picked = await pickFiles();
    if (picked.length === 0) return;
    setFiles(picked);
    upload.mutate({ files: picked, body: { checkAccount: 'true' } });
  }

  return (
    <Column gap="sm">
      <Button icon={Upload} label={t('upload.action')} busy={upload.isPending} onPress={pick} />
      {upload.isIdle && (
        <Text variant="caption" color="muted" align="center">
          {t('upload.formats')}
        </Text>
      )}
      {upload.data && <Outcome result={upload.data} />}
      {error && !isUnanswered(error) && (
        <Banner
          tone={needsAccount ? 'warning' : 'bad'}
          title={t('upload.refused')}
          message={describeError(error)}
          action={
            needsAccount && { label: t('upload.chooseAccount'), onPress: () => setChoosing(true) }
          }
        />
      )}
      <OptionSheet
        title={t('upload.chooseAccount')}
        visible={choosing}
        onClose={() => setChoosing(false)}
        options={accounts.map(account => ({
          value: account.id,
          label: accountName(account),
          hint: account.label ?? undefined,
        }))}
        value=""
        onChange={accountId => upload.mutate({ files, body: { accountId } })}
      />
    </Column>
  );
}
