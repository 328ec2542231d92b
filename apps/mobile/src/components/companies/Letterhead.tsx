import { companyRoutes, type Company } from '@haler/contract/companies';
import { fileRoutes } from '@haler/contract/files';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { pickFiles, useApiAction, useApiQuery } from '../../hooks';
import { colors, radius, space } from '../../theme';
import { Button, Column, Row, Text } from '../common';

/** A sketch of an invoice's top with the logo and colour, and the buttons that change the logo. */
export function Letterhead({
  company: { name, logoFileId },
  color,
}: {
  company: Company;
  color: string;
}) {
  const { t } = useTranslation(['companies', 'common']);
  const logo = useApiQuery(
    fileRoutes.download,
    { params: { fileId: logoFileId ?? '' } },
    { enabled: !!logoFileId },
  ).data;
  const set = useApiAction(companyRoutes.setLogo, { success: t('common:saved') });
  const remove = useApiAction(companyRoutes.removeLogo);

  async function chooseLogo() {
    const files = await pickFiles({ kinds: ['image'] });
    if (files.length > 0) set.mutate({ files });
  }

  return (
    <>
      <Column accessible role="img" aria-label={t('looks.preview')} style={styles.paper}>
        <Row justify="space-between">
          {logo ? (
            <Image
              source={{ uri: logo.uri }}
              resizeMode="contain"
              aria-hidden
              style={styles.logo}
            />
          ) : (
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
          )}
          <Text variant="title">{t('looks.invoice')}</Text>
        </Row>
        <View style={[styles.band, { backgroundColor: color }]} />
        {(['70%', '45%'] as const).map(width => (
          <View key={width} style={[styles.line, { width }]} />
        ))}
      </Column>
      <Row gap="sm" wrap>
        <Button
          small
          variant="tinted"
          icon={ImagePlus}
          label={t(logoFileId ? 'looks.changeLogo' : 'looks.addLogo')}
          busy={set.isPending}
          onPress={chooseLogo}
        />
        {logoFileId && (
          <Button
            small
            variant="secondary"
            label={t('looks.removeLogo')}
            busy={remove.isPending}
            onPress={() => remove.mutate({})}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  logo: { width: 96, height: 48 },
  band: { height: 28, borderRadius: radius.sm },
  line: { height: 8, borderRadius: radius.full, backgroundColor: colors.field },
});
