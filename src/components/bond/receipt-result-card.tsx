import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReceiptCheck } from '@/api/generated';
import { describeFindings, type MatchText } from '@/components/bond/finding-text';
import { ReceiptSummary } from '@/components/bond/receipt-summary';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Illustration } from '@/components/ui/illustration';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { BondRules } from '@/queries/use-bond-rules';

type ReceiptResultCardProps = {
  check: ReceiptCheck;
  rules: BondRules;
  /** Makes the card a preview, which leaves the next steps to the screen that it opens. */
  onPress?: () => void;
};

function MatchRow({ match }: { match: MatchText }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={CircleCheck} color="lime700" />
      <Text color="gray600" style={styles.label}>
        {match.label}
      </Text>
      <Text weight="bold" align="right" style={styles.value}>
        {match.value}
      </Text>
    </Row>
  );
}

export function ReceiptResultCard({ check, rules, onPress }: ReceiptResultCardProps) {
  const { t } = useTranslation('bond');
  const { matches, problems } = describeFindings(check, rules, t);

  return (
    <Card onPress={onPress}>
      <Column gap="md">
        <Row gap="sm">
          <ReceiptSummary check={check} />
          {check.result === 'pending' && <Spinner />}
          {check.result === 'pass' && <Illustration name="receipt-check" width={96} />}
        </Row>
        {check.result !== 'pending' && <Divider />}
        {problems.map(({ code, isFailure, title, nextStep }) => (
          <Notice
            key={code}
            tone={isFailure ? 'danger' : 'warning'}
            icon={isFailure ? CircleX : CircleAlert}
            title={title}
            message={onPress ? undefined : nextStep}
          />
        ))}
        {matches.map((match) => (
          <MatchRow key={match.code} match={match} />
        ))}
        {check.result === 'pass' && (
          <Notice
            icon={ShieldAlert}
            message={t('result.notProof', { body: rules[check.state].lodgeBody })}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
