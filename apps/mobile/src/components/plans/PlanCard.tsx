import { PLAN_NAMES } from '@haler/contract/plans';
import { PLANS, PLAN_LIMITS, PLAN_TERMS, lowestPlanWith, type Plan } from '@haler/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { Card, Column, Pill, Row, Text } from '../common';

/** What a plan adds to the one below it, read from the table that the server enforces. */
export function PlanCard({
  plan,
  current,
  children,
}: {
  plan: Plan;
  current: boolean;
  children?: ReactNode;
}) {
  const { t } = useTranslation('plans');
  const { limits, features } = PLAN_TERMS[plan];
  const below = PLANS[PLANS.indexOf(plan) - 1];
  const lines = [
    ...PLAN_LIMITS.filter(limit => !below || PLAN_TERMS[below].limits[limit] !== limits[limit]).map(
      limit => `${t(`limits.${limit}`)}: ${limits[limit] ?? t('unlimited')}`,
    ),
    ...features.filter(one => lowestPlanWith(one) === plan).map(one => t(`features.${one}`)),
  ];
  return (
    <Card>
      <Row>
        <Text grow variant="heading" role="heading" aria-level={2}>
          {PLAN_NAMES[plan]}
        </Text>
        {current && <Pill tone="good" label={t('current')} />}
      </Row>
      <Text color="muted">{below ? t('adds', { plan: PLAN_NAMES[below] }) : t('basic')}</Text>
      <Column gap="xs">
        {lines.map(line => (
          <Row key={line} gap="sm">
            <Check size={16} color={colors.brand} />
            <Text grow>{line}</Text>
          </Row>
        ))}
      </Column>
      {children}
    </Card>
  );
}
